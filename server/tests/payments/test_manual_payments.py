from tests.factories import create_service_request
from tests.helpers import get_error, post_webhook
from tests.payments.helpers import (
    get_checkout_status,
    get_detail,
    post_manual_payment,
    set_checkout_status,
    sum_balances,
)


async def test_manual_payment_books_the_request(dispatcher_client, service_request):
    await post_manual_payment(dispatcher_client, service_request.id)

    assert (await get_detail(dispatcher_client, service_request.id))["status"] == "pending"


async def test_manual_payment_names_who_took_it(dispatcher_client, service_request):
    await post_manual_payment(dispatcher_client, service_request.id, method="transfer")

    [payment] = (await get_detail(dispatcher_client, service_request.id))["payments"]
    assert (payment["method"], payment["recordedByName"]) == ("transfer", "Kavya")


async def test_manual_payment_closes_the_shared_link(
    gateway, dispatcher_client, service_request, open_payment
):
    await post_manual_payment(dispatcher_client, service_request.id)

    assert get_checkout_status(gateway, open_payment) == "expired"


async def test_second_manual_payment_returns_409(dispatcher_client, service_request):
    await post_manual_payment(dispatcher_client, service_request.id)

    response = await post_manual_payment(dispatcher_client, service_request.id)

    assert get_error(response) == (409, "already_paid")


async def test_manual_payment_returns_409_after_an_unreported_online_payment(
    gateway, dispatcher_client, service_request, open_payment
):
    set_checkout_status(gateway, open_payment, "paid")

    response = await post_manual_payment(dispatcher_client, service_request.id)

    assert get_error(response) == (409, "already_paid")


async def test_online_payment_that_completes_after_cash_is_refunded(
    gateway, dispatcher_client, service_request, open_payment
):
    set_checkout_status(gateway, open_payment, "processing")
    await post_manual_payment(dispatcher_client, service_request.id)

    set_checkout_status(gateway, open_payment, "paid")
    await post_webhook(dispatcher_client, gateway, open_payment)

    assert sum_balances(gateway, open_payment) == 0


async def test_manual_payment_returns_409_for_an_expired_request(
    dispatcher_client, service_request, run_tasks_after
):
    await run_tasks_after(minutes=30)

    response = await post_manual_payment(dispatcher_client, service_request.id)

    assert get_error(response) == (409, "not_payable")


async def test_engineer_cannot_record_a_payment_of_the_total(session, engineer, engineer_client):
    job = await create_service_request(session, engineer=engineer, status="in_progress")

    assert get_error(await post_manual_payment(engineer_client, job.id)) == (403, "forbidden")


async def test_online_method_cannot_be_recorded(dispatcher_client, service_request):
    response = await post_manual_payment(dispatcher_client, service_request.id, method="online")

    assert response.status_code == 422


async def test_manual_payment_returns_409_for_a_request_with_no_price(session, dispatcher_client):
    free_request = await create_service_request(session, total=0)

    response = await post_manual_payment(dispatcher_client, free_request.id)

    assert get_error(response) == (409, "not_payable")
