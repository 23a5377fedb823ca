import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from coolside.models.service_request import ServiceRequest
from coolside.service_requests.cancellation import expire_unpaid_requests
from tests.account_deletion.helpers import erase_account
from tests.factories import create_service_request
from tests.helpers import get_error, list_records, open_checkout, post_status
from tests.payments.helpers import post_manual_payment

APP_TIMEOUT_SECONDS = 15
GATEWAY_METHOD_NAMES = ("create_checkout", "get_checkout_state", "get_refund_status")


@pytest.fixture
def hang_gateway(gateway, monkeypatch):
    """Return a function that makes `gateway` stop answering, and shortens `timeout_path`."""

    async def wait_forever(*_):
        await asyncio.Event().wait()

    def replace_methods(timeout_path="coolside.payments.dependencies.ROUTE_TIMEOUT_SECONDS"):
        monkeypatch.setattr(timeout_path, 0.1)
        hanging_call = AsyncMock(side_effect=wait_forever)
        for name in GATEWAY_METHOD_NAMES:
            setattr(gateway, name, hanging_call)
        return hanging_call

    return replace_methods


async def test_checkout_returns_503_when_the_gateway_hangs(
    customer_client, service_request, hang_gateway
):
    hang_gateway()

    response = await customer_client.post(f"/requests/{service_request.id}/payments")

    assert get_error(response) == (503, "gateway_unavailable")


async def test_cancel_answers_with_a_pending_refund_when_the_gateway_hangs(
    customer_client, service_request, paid_payment, hang_gateway
):
    hang_gateway()

    detail = (await post_status(customer_client, service_request.id, "cancelled")).json()

    assert (detail["status"], detail["refund"]["status"]) == ("cancelled", "pending")


async def test_cash_is_recorded_when_the_gateway_hangs(
    dispatcher_client, service_request, open_payment, hang_gateway
):
    hang_gateway()

    assert (await post_manual_payment(dispatcher_client, service_request.id)).status_code == 201


async def test_one_run_expires_every_request_after_a_single_timeout(
    session, gateway, customer, customer_client, hang_gateway, time_machine
):
    for _ in range(3):
        unpaid = await create_service_request(session, customer=customer, status="pending_payment")
        await open_checkout(customer_client, unpaid.id)
    hanging_call = hang_gateway("coolside.payments.timeouts.CALL_TIMEOUT_SECONDS")
    time_machine.move_to(unpaid.payment_expires_at + timedelta(seconds=1))

    await expire_unpaid_requests(session, gateway)

    assert len(await list_records(session, ServiceRequest, status="cancelled")) == 3
    assert hanging_call.await_count == 1


async def test_erasure_answers_when_the_gateway_hangs(
    customer, manager_client, paid_payment, hang_gateway
):
    hang_gateway()

    async with asyncio.timeout(APP_TIMEOUT_SECONDS):
        response = await erase_account(manager_client, customer)

    assert response.status_code == 204
