from datetime import timedelta

import pytest

from coolside.core.clock import get_current_time
from tests.factories import create_service_request
from tests.helpers import (
    build_booking_body,
    get_error,
    get_json,
    list_notification_kinds,
    open_checkout,
    pay_request,
    post_booking,
    post_status,
    post_webhook,
)
from tests.payments.helpers import (
    get_checkout_status,
    get_detail,
    list_statuses,
    post_decision,
    post_manual_payment,
    post_withdrawal,
    set_checkout_status,
    sum_balances,
)


@pytest.fixture
async def open_payment(engineer_client, job, charge_id):
    return await open_checkout(engineer_client, job.id, extraChargeId=charge_id)


@pytest.fixture
async def pay_on_site_request_id(session, dispatcher_client):
    body = await build_booking_body(session, isPaidOnSite=True)
    return (await post_booking(dispatcher_client, body)).raise_for_status().json()["id"]


async def list_unpaid_totals(client):
    return [item["total"] for item in (await get_json(client, "/extra-charges"))["items"]]


async def test_paying_approves_a_proposed_charge(gateway, customer_client, job, charge_id):
    await pay_request(customer_client, gateway, job.id, extraChargeId=charge_id)

    [charge] = (await get_detail(customer_client, job.id))["extraCharges"]
    assert (charge["status"], charge["isPaid"]) == ("approved", True)


async def test_charge_has_its_own_payment_and_leaves_the_total(
    gateway, customer_client, job, charge_id
):
    payment = await pay_request(customer_client, gateway, job.id, extraChargeId=charge_id)

    assert (payment["amount"], (await get_detail(customer_client, job.id))["total"]) == (600, 700)


async def test_payment_notifies_the_engineer(
    session, gateway, engineer, customer_client, job, charge_id
):
    await pay_request(customer_client, gateway, job.id, extraChargeId=charge_id)

    assert await list_notification_kinds(session, engineer) == ["job_charge_paid"]


async def test_engineer_records_cash_for_a_charge(engineer_client, job, charge_id):
    payment = (await post_manual_payment(engineer_client, job.id, extraChargeId=charge_id)).json()

    assert (payment["status"], payment["recordedByName"]) == ("paid", "Arun")


async def test_charge_of_another_request_returns_404(session, customer, customer_client, charge_id):
    other_request = await create_service_request(session, customer=customer)

    response = await customer_client.post(
        f"/requests/{other_request.id}/payments", json={"extraChargeId": charge_id}
    )

    assert get_error(response) == (404, "not_found")


async def test_link_older_than_three_days_is_replaced(
    customer_client, job, charge_id, open_payment, time_machine
):
    time_machine.move_to(get_current_time() + timedelta(days=3))

    await open_checkout(customer_client, job.id, extraChargeId=charge_id)

    assert await list_statuses(customer_client, job.id, "payments") == ["expired", "created"]


async def test_decline_closes_the_checkout(gateway, customer_client, charge_id, open_payment):
    await post_decision(customer_client, charge_id, "declined")

    assert get_checkout_status(gateway, open_payment) == "expired"


async def test_withdrawal_closes_the_checkout(gateway, engineer_client, charge_id, open_payment):
    await post_withdrawal(engineer_client, charge_id)

    assert get_checkout_status(gateway, open_payment) == "expired"


async def test_withdrawal_returns_409_after_an_unreported_payment(
    gateway, engineer_client, charge_id, open_payment
):
    set_checkout_status(gateway, open_payment, "paid")

    assert get_error(await post_withdrawal(engineer_client, charge_id)) == (409, "already_paid")


async def test_payment_of_a_withdrawn_charge_is_refunded(
    gateway, engineer_client, charge_id, open_payment
):
    await post_withdrawal(engineer_client, charge_id)

    set_checkout_status(gateway, open_payment, "paid")
    await post_webhook(engineer_client, gateway, open_payment)

    assert sum_balances(gateway, open_payment) == 0


async def test_office_sees_who_owes_an_unpaid_charge(dispatcher_client, job, charge_id):
    [item] = (await get_json(dispatcher_client, "/extra-charges"))["items"]

    assert (item["customerName"], item["reference"]) == ("Meera Rao", job.reference)


async def test_approved_charge_stays_listed(customer_client, dispatcher_client, charge_id):
    await post_decision(customer_client, charge_id, "approved")

    assert await list_unpaid_totals(dispatcher_client) == [600]


async def test_declined_charge_is_not_listed(customer_client, dispatcher_client, charge_id):
    await post_decision(customer_client, charge_id, "declined")

    assert await list_unpaid_totals(dispatcher_client) == []


async def test_paid_charge_is_not_listed(dispatcher_client, job, charge_id):
    await post_manual_payment(dispatcher_client, job.id, extraChargeId=charge_id)

    assert await list_unpaid_totals(dispatcher_client) == []


async def test_pay_on_site_quote_is_listed(dispatcher_client, pay_on_site_request_id):
    assert await list_unpaid_totals(dispatcher_client) == [700]


async def test_quote_of_a_cancelled_request_is_not_listed(
    dispatcher_client, pay_on_site_request_id
):
    await post_status(dispatcher_client, pay_on_site_request_id, "cancelled")

    assert await list_unpaid_totals(dispatcher_client) == []


async def test_cancel_refunds_a_prepaid_quote(gateway, dispatcher_client, pay_on_site_request_id):
    [charge] = (await get_detail(dispatcher_client, pay_on_site_request_id))["extraCharges"]
    payment = await pay_request(
        dispatcher_client, gateway, pay_on_site_request_id, extraChargeId=charge["id"]
    )

    await post_status(dispatcher_client, pay_on_site_request_id, "cancelled")

    assert sum_balances(gateway, payment) == 0
