"""Each contender has its own connection, and queues behind a lock that the test holds."""

from copy import copy
from datetime import time

import pytest

from coolside.service_requests.cancellation import expire_request
from tests.factories import create_service_request, create_slot
from tests.helpers import get_booked_count, post_status, post_webhook
from tests.locks import run_race
from tests.payments.helpers import get_detail, set_checkout_status, sum_balances


async def expire_during_outage(database, gateway, request_id):
    """Expiry cannot see the payment, so only the lock orders it against the webhook."""
    unreachable_gateway = copy(gateway)
    unreachable_gateway.is_available = False
    async with database.open_session() as session:
        await expire_request(session, unreachable_gateway, request_id)


@pytest.fixture
def get_outcome(session, gateway, customer_client, service_request, run_tasks_after):
    async def settle_and_read_outcome(payment):
        await run_tasks_after(minutes=2)
        detail = await get_detail(customer_client, service_request.id)
        return {
            "transitions": [event["to"] for event in detail["statusEvents"]],
            "booked": await get_booked_count(session, service_request.slot_id),
            "balance": sum_balances(gateway, payment),
        }

    return settle_and_read_outcome


async def test_payment_that_wins_against_expiry_keeps_the_booking(
    database, gateway, anonymous_client, service_request, open_payment, get_outcome
):
    set_checkout_status(gateway, open_payment, "paid")

    await run_race(
        database,
        [service_request],
        post_webhook(anonymous_client, gateway, open_payment),
        expire_during_outage(database, gateway, service_request.id),
    )

    expected_outcome = {"transitions": ["pending"], "booked": 1, "balance": 700}
    assert await get_outcome(open_payment) == expected_outcome


async def test_payment_that_loses_against_expiry_is_refunded(
    database, gateway, anonymous_client, service_request, open_payment, get_outcome
):
    set_checkout_status(gateway, open_payment, "paid")

    _, webhook_response = await run_race(
        database,
        [service_request],
        expire_during_outage(database, gateway, service_request.id),
        post_webhook(anonymous_client, gateway, open_payment),
    )

    expected_outcome = {"transitions": ["cancelled"], "booked": 0, "balance": 0}
    assert webhook_response.status_code == 204
    assert await get_outcome(open_payment) == expected_outcome


@pytest.mark.parametrize(
    ("statuses", "expected_booked", "expected_balance"),
    [(["cancelled", "on_the_way"], 0, 0), (["on_the_way", "cancelled"], 1, 700)],
)
async def test_only_the_first_of_cancel_and_on_the_way_applies(
    database,
    engineer,
    customer_client,
    dispatcher_client,
    engineer_client,
    service_request,
    paid_payment,
    get_outcome,
    statuses,
    expected_booked,
    expected_balance,
):
    request_id = service_request.id
    await post_status(dispatcher_client, request_id, "assigned", engineerId=str(engineer.id))
    clients = {"cancelled": customer_client, "on_the_way": engineer_client}

    responses = await run_race(
        database,
        [service_request],
        *(post_status(clients[status], request_id, status) for status in statuses),
    )

    assert [response.status_code for response in responses] == [200, 409]
    assert await get_outcome(paid_payment) == {
        "transitions": ["pending", "assigned", statuses[0]],
        "booked": expected_booked,
        "balance": expected_balance,
    }


async def test_two_cancels_release_and_refund_once(
    database, customer_client, dispatcher_client, service_request, paid_payment, get_outcome
):
    responses = await run_race(
        database,
        [service_request],
        post_status(customer_client, service_request.id, "cancelled"),
        post_status(dispatcher_client, service_request.id, "cancelled"),
    )

    expected_outcome = {"transitions": ["pending", "cancelled"], "booked": 0, "balance": 0}
    assert [response.status_code for response in responses] == [200, 409]
    assert await get_outcome(paid_payment) == expected_outcome


async def test_two_opposite_reschedules_do_not_deadlock(database, session, dispatcher_client):
    morning = await create_slot(session)
    afternoon = await create_slot(session, start_time=time(14), end_time=time(16))
    first = await create_service_request(session, slot=morning)
    second = await create_service_request(session, slot=afternoon)

    responses = await run_race(
        database,
        [morning, afternoon],
        dispatcher_client.put(f"/requests/{first.id}/slot", json={"slotId": str(afternoon.id)}),
        dispatcher_client.put(f"/requests/{second.id}/slot", json={"slotId": str(morning.id)}),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert [await get_booked_count(session, slot.id) for slot in (morning, afternoon)] == [1, 1]
