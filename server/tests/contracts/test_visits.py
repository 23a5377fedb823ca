import asyncio
from collections import Counter
from datetime import date, datetime

import pytest

from coolside.core.clock import get_current_time
from tests.factories import (
    FIRM_TIME_ZONE,
    create_contract,
    create_service_request,
    create_slot,
    create_unit,
    create_user,
    get_firm_date,
)
from tests.helpers import build_booking_body, get_error, get_json, post_booking, post_status


async def test_contract_visit_is_free_and_pending(customer_client, add_contract, build_visit_body):
    body = await build_visit_body(await add_contract())

    visit = (await post_booking(customer_client, body)).json()

    assert (visit["total"], visit["status"]) == (0, "pending")


async def test_standard_service_under_a_contract_has_no_visit_charge(
    session, unit, customer_client, add_contract
):
    body = await build_booking_body(
        session, units=[unit], contractId=str((await add_contract()).id)
    )

    quote = (await customer_client.post("/quotes", json=body)).json()

    assert [line["amount"] for line in quote["priceLines"]] == [500, 0]


async def test_office_schedules_a_visit_for_the_customer(
    customer, dispatcher_client, add_contract, build_visit_body
):
    body = await build_visit_body(await add_contract())

    assert (await post_booking(dispatcher_client, body)).json()["customerId"] == str(customer.id)


async def test_completing_a_visit_uses_it(
    session, unit, engineer, engineer_client, customer_client, add_contract
):
    contract = await add_contract(visits_used=1)
    visit = await create_service_request(
        session, status="in_progress", unit=unit, engineer=engineer, contract_id=contract.id
    )

    await post_status(engineer_client, visit.id, "completed", workNotes="Cleaned the filters.")

    detail = await get_json(customer_client, f"/contracts/{contract.id}")
    assert (detail["visitsUsed"], detail["openVisitCount"]) == (2, 0)


async def test_cancelled_visit_can_be_scheduled_again(
    customer_client, add_contract, build_visit_body
):
    body = await build_visit_body(await add_contract(visits_included=1))
    visit = (await post_booking(customer_client, body)).json()
    await post_status(customer_client, visit["id"], "cancelled")

    assert (await post_booking(customer_client, body)).status_code == 201


async def test_concurrent_scheduling_cannot_exceed_the_visits(
    customer_client, add_contract, build_visit_body
):
    contract = await add_contract(visits_included=4, visits_used=2)
    bodies = [await build_visit_body(contract) for _ in range(10)]

    responses = await asyncio.gather(*(post_booking(customer_client, body) for body in bodies))

    assert Counter(response.status_code for response in responses) == {201: 2, 409: 8}


async def test_visit_is_refused_when_all_are_used(customer_client, add_contract, build_visit_body):
    body = await build_visit_body(await add_contract(visits_included=4, visits_used=4))

    assert get_error(await post_booking(customer_client, body)) == (409, "no_visits_left")


async def test_visit_is_refused_when_contract_expired(
    customer_client, add_contract, build_visit_body
):
    body = await build_visit_body(await add_contract(end_date=get_firm_date(-1)))

    assert get_error(await post_booking(customer_client, body)) == (409, "contract_inactive")


async def test_visit_is_refused_when_contract_is_cancelled(
    customer_client, add_contract, build_visit_body
):
    body = await build_visit_body(await add_contract(cancelled_at=get_current_time()))

    assert get_error(await post_booking(customer_client, body)) == (409, "contract_inactive")


async def test_visit_is_refused_for_an_uncovered_unit(
    session, customer, customer_client, add_contract, build_visit_body
):
    other_unit = await create_unit(session, owner=customer)
    body = await build_visit_body(await add_contract(), units=[other_unit])

    assert get_error(await post_booking(customer_client, body)) == (409, "units_not_covered")


async def test_visit_is_refused_on_another_customers_contract(
    session, unit, customer_client, build_visit_body
):
    contract = await create_contract(session, customer=await create_user(session), units=[unit])

    response = await post_booking(customer_client, await build_visit_body(contract))

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("slot_date", "expected_code"),
    [(date(2028, 5, 31), None), (date(2028, 6, 1), "outside_contract_period")],
)
async def test_one_year_contract_covers_its_last_day_and_not_the_next(
    session,
    customer,
    create_client,
    add_contract,
    build_visit_body,
    time_machine,
    slot_date,
    expected_code,
):
    time_machine.move_to(datetime(2028, 5, 20, 12, tzinfo=FIRM_TIME_ZONE))
    contract = await add_contract(start_date=date(2027, 6, 1), end_date=date(2028, 5, 31))
    body = await build_visit_body(contract, slot=await create_slot(session, date=slot_date))

    response = await post_booking(await create_client(customer), body)

    assert response.json().get("code") == expected_code


async def test_visit_cannot_be_rescheduled_past_the_period(
    session, customer_client, add_contract, build_visit_body
):
    body = await build_visit_body(await add_contract(end_date=get_firm_date(5)))
    visit = (await post_booking(customer_client, body)).json()
    slot = await create_slot(session, date=get_firm_date(6))

    response = await customer_client.put(
        f"/requests/{visit['id']}/slot", json={"slotId": str(slot.id)}
    )

    assert get_error(response) == (409, "outside_contract_period")
