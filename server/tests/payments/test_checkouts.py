import asyncio
from datetime import timedelta

import pytest

from tests.factories import (
    create_property,
    create_service_request,
    create_service_type,
    create_unit,
)
from tests.helpers import (
    build_booking_body,
    get_error,
    get_json,
    open_checkout,
    pay_request,
    post_booking,
)
from tests.payments.helpers import (
    get_checkout_status,
    get_detail,
    list_statuses,
    post_manual_payment,
    set_checkout_status,
    sum_balances,
)


@pytest.fixture
def checkout_path(service_request):
    return f"/requests/{service_request.id}/payments"


async def test_checkout_is_for_the_total_until_the_deadline(gateway, service_request, open_payment):
    order = gateway.get_checkout(open_payment["providerSessionId"]).order

    assert (order.amount, order.currency) == (700, "INR")
    assert order.expires_at == service_request.payment_expires_at


async def test_gateway_receives_whole_yen(session, settings, gateway, customer, customer_client):
    settings.currency = "JPY"
    site = await create_property(session, owner=customer)
    body = await build_booking_body(
        session,
        units=[await create_unit(session, site=site) for _ in range(2)],
        service_type=await create_service_type(session, base_price=8000, visit_charge=3000),
    )
    request_id = (await post_booking(customer_client, body)).json()["id"]

    payment = await open_checkout(customer_client, request_id)

    order = gateway.get_checkout(payment["providerSessionId"]).order
    assert (order.amount, order.currency) == (19000, "JPY")


async def test_concurrent_calls_share_one_checkout(customer_client, service_request):
    payments = await asyncio.gather(
        *(open_checkout(customer_client, service_request.id) for _ in range(5))
    )

    assert len({payment["checkoutUrl"] for payment in payments}) == 1


async def test_retry_after_a_lost_gateway_response_reuses_the_payment(
    gateway, customer_client, service_request, checkout_path
):
    gateway.is_losing_responses = True
    await customer_client.post(checkout_path)
    gateway.is_losing_responses = False

    await open_checkout(customer_client, service_request.id)

    assert await list_statuses(customer_client, service_request.id, "payments") == ["created"]


async def test_retry_after_a_decline_charges_once(
    gateway, customer_client, service_request, open_payment
):
    set_checkout_status(gateway, open_payment, "failed")

    second_payment = await pay_request(customer_client, gateway, service_request.id)

    statuses = await list_statuses(customer_client, service_request.id, "payments")
    assert statuses == ["failed", "paid"]
    assert sum_balances(gateway, open_payment, second_payment) == 700


async def test_retry_closes_the_declined_checkout(
    gateway, customer_client, service_request, open_payment
):
    set_checkout_status(gateway, open_payment, "failed")

    await open_checkout(customer_client, service_request.id)

    assert get_checkout_status(gateway, open_payment) == "expired"


async def test_checkout_left_during_authentication_is_replaced(
    gateway, customer_client, service_request, open_payment
):
    set_checkout_status(gateway, open_payment, "authenticating")

    await open_checkout(customer_client, service_request.id)

    statuses = await list_statuses(customer_client, service_request.id, "payments")
    assert statuses == ["expired", "created"]


async def test_replaced_checkout_that_is_authenticated_later_books_the_request(
    gateway, customer_client, service_request, open_payment, run_tasks_after
):
    set_checkout_status(gateway, open_payment, "authenticating")
    await open_checkout(customer_client, service_request.id)
    set_checkout_status(gateway, open_payment, "paid")

    await run_tasks_after(minutes=31)

    assert (await get_detail(customer_client, service_request.id))["status"] == "pending"


async def test_checkout_returns_409_while_a_payment_is_processing(
    gateway, customer_client, open_payment, checkout_path
):
    set_checkout_status(gateway, open_payment, "processing")

    assert get_error(await customer_client.post(checkout_path)) == (409, "payment_in_progress")


async def test_retry_returns_409_when_the_declined_checkout_was_paid_after_all(
    gateway, customer_client, open_payment, checkout_path
):
    set_checkout_status(gateway, open_payment, "failed")
    await get_json(customer_client, f"/payments/{open_payment['id']}")
    set_checkout_status(gateway, open_payment, "paid")

    assert get_error(await customer_client.post(checkout_path)) == (409, "already_paid")


async def test_link_is_withheld_when_cash_is_recorded_during_its_creation(
    gateway, customer_client, dispatcher_client, service_request, checkout_path
):
    create_checkout = gateway.create_checkout

    async def record_cash_and_create_checkout(order):
        await post_manual_payment(dispatcher_client, service_request.id)
        return await create_checkout(order)

    gateway.create_checkout = record_cash_and_create_checkout

    assert get_error(await customer_client.post(checkout_path)) == (409, "already_paid")


async def test_checkout_returns_409_after_the_deadline(
    customer_client, service_request, checkout_path, time_machine
):
    time_machine.move_to(service_request.payment_expires_at + timedelta(seconds=1))

    assert get_error(await customer_client.post(checkout_path)) == (409, "not_payable")


async def test_checkout_returns_503_during_an_outage(gateway, customer_client, checkout_path):
    gateway.is_available = False

    assert get_error(await customer_client.post(checkout_path)) == (503, "gateway_unavailable")


async def test_checkout_returns_403_for_another_customers_request(session, customer_client):
    other_request = await create_service_request(session, status="pending_payment")

    response = await customer_client.post(f"/requests/{other_request.id}/payments")

    assert get_error(response) == (403, "forbidden")
