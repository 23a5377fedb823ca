from tests.helpers import get_booked_count
from tests.payments.helpers import (
    get_checkout_status,
    get_detail,
    set_checkout_status,
    sum_balances,
)


async def test_request_is_held_for_30_minutes(customer_client, service_request, run_tasks_after):
    await run_tasks_after(minutes=29)

    assert (await get_detail(customer_client, service_request.id))["status"] == "pending_payment"


async def test_unpaid_request_is_cancelled(customer_client, service_request, run_tasks_after):
    await run_tasks_after(minutes=30)

    detail = await get_detail(customer_client, service_request.id)
    assert (detail["status"], detail["cancellationReason"]) == ("cancelled", "payment_timeout")


async def test_expiry_releases_the_slot(session, service_request, run_tasks_after):
    await run_tasks_after(minutes=30)

    assert await get_booked_count(session, service_request.slot_id) == 0


async def test_expiry_closes_the_checkout(gateway, open_payment, run_tasks_after):
    await run_tasks_after(minutes=30)

    assert get_checkout_status(gateway, open_payment) == "expired"


async def test_unreported_payment_prevents_expiry(
    gateway, customer_client, service_request, open_payment, run_tasks_after
):
    set_checkout_status(gateway, open_payment, "paid")

    await run_tasks_after(minutes=30)

    assert (await get_detail(customer_client, service_request.id))["status"] == "pending"


async def test_request_expires_during_an_outage(
    gateway, customer_client, service_request, open_payment, run_tasks_after
):
    gateway.is_available = False

    await run_tasks_after(minutes=30)

    assert (await get_detail(customer_client, service_request.id))["status"] == "cancelled"


async def test_payment_that_an_outage_hid_from_expiry_is_refunded(
    gateway, open_payment, run_tasks_after
):
    set_checkout_status(gateway, open_payment, "paid")
    gateway.is_available = False
    await run_tasks_after(minutes=30)
    gateway.is_available = True

    await run_tasks_after(seconds=15)

    assert sum_balances(gateway, open_payment) == 0
