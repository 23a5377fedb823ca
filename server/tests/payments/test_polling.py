"""The periodic task that reconciles the payments that no webhook reported."""

from datetime import timedelta

import pytest

from coolside.core.clock import get_current_time
from coolside.models.payment import Payment
from tests.helpers import list_records
from tests.payments.helpers import get_detail, list_statuses, set_checkout_status, sum_balances


async def get_next_poll_time(session):
    [payment] = await list_records(session, Payment)
    return payment.reconcile_due_at


async def test_periodic_task_finds_a_payment_whose_webhook_was_lost(
    gateway, customer_client, service_request, open_payment, run_tasks_after
):
    set_checkout_status(gateway, open_payment, "paid")

    await run_tasks_after(seconds=15)

    assert (await get_detail(customer_client, service_request.id))["status"] == "pending"


async def test_unreported_payment_within_24_hours_of_expiry_is_refunded(
    gateway, customer_client, service_request, open_payment, run_tasks_after
):
    await run_tasks_after(minutes=31)
    await run_tasks_after(hours=23)
    set_checkout_status(gateway, open_payment, "paid")

    await run_tasks_after(minutes=61)

    assert await list_statuses(customer_client, service_request.id, "payments") == ["refunded"]


async def test_polling_ends_24_hours_after_expiry(session, open_payment, run_tasks_after):
    await run_tasks_after(minutes=31)

    await run_tasks_after(hours=24)

    assert await get_next_poll_time(session) is None


async def test_payment_that_processes_for_days_is_refunded(gateway, open_payment, run_tasks_after):
    set_checkout_status(gateway, open_payment, "processing")
    await run_tasks_after(days=3)
    set_checkout_status(gateway, open_payment, "paid")

    await run_tasks_after(minutes=61)

    assert sum_balances(gateway, open_payment) == 0


@pytest.mark.parametrize(("outage_minutes", "expected_delay_minutes"), [(70, 10), (600, 60)])
async def test_polling_backs_off_while_the_gateway_fails(
    session, gateway, open_payment, run_tasks_after, outage_minutes, expected_delay_minutes
):
    gateway.is_available = False

    await run_tasks_after(minutes=outage_minutes)

    delay = await get_next_poll_time(session) - get_current_time()
    assert round(delay / timedelta(minutes=1)) == expected_delay_minutes


async def test_payment_that_an_outage_hid_for_29_days_is_refunded(
    gateway, open_payment, run_tasks_after
):
    set_checkout_status(gateway, open_payment, "paid")
    gateway.is_available = False
    await run_tasks_after(days=29)
    gateway.is_available = True

    await run_tasks_after(minutes=61)

    assert sum_balances(gateway, open_payment) == 0


async def test_polling_ends_after_30_days_of_gateway_errors(
    session, gateway, open_payment, run_tasks_after
):
    gateway.is_available = False

    await run_tasks_after(days=30, minutes=31)

    assert await get_next_poll_time(session) is None
