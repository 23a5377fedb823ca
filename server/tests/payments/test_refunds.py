import pytest

from coolside.models.payment import RefundStatus
from tests.helpers import get_error, get_json, list_notification_kinds, post_status
from tests.payments.helpers import list_statuses, post_manual_payment, sum_balances


@pytest.fixture
def cancel_request(customer_client, service_request):
    """Return a function that cancels the request and returns its refund."""

    async def post_cancellation():
        response = await post_status(customer_client, service_request.id, "cancelled")
        [refund] = response.raise_for_status().json()["refunds"]
        return refund

    return post_cancellation


@pytest.fixture
async def failed_refund(gateway, paid_payment, cancel_request):
    gateway.new_refund_status = RefundStatus.FAILED
    refund = await cancel_request()
    gateway.new_refund_status = RefundStatus.SUCCEEDED
    return refund


@pytest.fixture
async def pending_refund(gateway, paid_payment, cancel_request):
    gateway.new_refund_status = RefundStatus.PENDING
    return await cancel_request()


@pytest.fixture
async def cash_refund(dispatcher_client, service_request, cancel_request):
    await post_manual_payment(dispatcher_client, service_request.id)
    return await cancel_request()


async def test_customer_is_told_of_the_refund(session, customer, paid_payment, cancel_request):
    await cancel_request()

    assert await list_notification_kinds(session, customer) == ["booked", "cancelled", "refunded"]


async def test_refund_is_pending_during_an_outage(gateway, paid_payment, cancel_request):
    gateway.is_available = False

    assert (await cancel_request())["status"] == "pending"


async def test_refund_is_retried_after_an_outage(
    gateway, paid_payment, cancel_request, run_tasks_after
):
    gateway.is_available = False
    await cancel_request()
    gateway.is_available = True

    await run_tasks_after(seconds=15)

    assert sum_balances(gateway, paid_payment) == 0


async def test_refund_with_a_lost_response_is_not_repeated(
    gateway, customer_client, service_request, paid_payment, cancel_request, run_tasks_after
):
    gateway.is_losing_responses = True
    await cancel_request()

    await run_tasks_after(seconds=15)

    assert await list_statuses(customer_client, service_request.id, "refunds") == ["succeeded"]
    assert len(gateway.list_refunds()) == 1


@pytest.mark.parametrize(
    ("provider_status", "expected_payment_status"),
    [("pending", "paid"), ("failed", "paid"), ("succeeded", "refunded")],
)
async def test_payment_is_refunded_only_when_the_provider_confirms(
    gateway,
    customer_client,
    service_request,
    pending_refund,
    run_tasks_after,
    provider_status,
    expected_payment_status,
):
    gateway.finish_pending_refunds(RefundStatus(provider_status))

    await run_tasks_after(seconds=15)

    statuses = await list_statuses(customer_client, service_request.id, "payments")
    assert statuses == [expected_payment_status]


async def test_manager_sees_a_failed_refund(manager_client, failed_refund):
    [item] = (await get_json(manager_client, "/refunds"))["items"]

    assert (item["status"], item["amount"], item["customerName"]) == ("failed", 700, "Meera Rao")


async def test_settled_refund_is_not_listed(manager_client, paid_payment, cancel_request):
    await cancel_request()

    assert (await get_json(manager_client, "/refunds"))["items"] == []


async def test_repeated_retry_of_a_failed_refund_refunds_once(
    gateway, manager_client, failed_refund
):
    await manager_client.post(f"/refunds/{failed_refund['id']}/retry")
    await manager_client.post(f"/refunds/{failed_refund['id']}/retry")

    assert sorted(refund.status for refund in gateway.list_refunds()) == ["failed", "succeeded"]


async def test_failed_refund_that_was_paid_by_hand_is_not_sent_again(
    gateway, manager_client, failed_refund
):
    await manager_client.post(f"/refunds/{failed_refund['id']}/confirmation")

    await manager_client.post(f"/refunds/{failed_refund['id']}/retry")

    assert [refund.status for refund in gateway.list_refunds()] == ["failed"]


async def test_confirmation_returns_409_while_the_provider_has_the_refund(
    manager_client, pending_refund
):
    response = await manager_client.post(f"/refunds/{pending_refund['id']}/confirmation")

    assert get_error(response) == (409, "refund_in_progress")


async def test_cash_refund_waits_for_a_manager(
    customer_client, service_request, cash_refund, run_tasks_after
):
    await run_tasks_after(hours=2)

    assert await list_statuses(customer_client, service_request.id, "refunds") == ["pending"]


async def test_confirmation_of_a_cash_refund_marks_the_payment_refunded(
    manager_client, service_request, cash_refund
):
    await manager_client.post(f"/refunds/{cash_refund['id']}/confirmation")

    assert await list_statuses(manager_client, service_request.id, "payments") == ["refunded"]
