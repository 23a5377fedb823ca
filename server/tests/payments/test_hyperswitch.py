import asyncio
import json
from datetime import UTC, datetime
from uuid import UUID, uuid4

import httpx
import pytest

from coolside.payments.gateway import GatewayError, InvalidWebhookError
from tests.fakes.hyperswitch import build_error_response, build_signed_event
from tests.payments.helpers import build_order

PAYMENT = {"payment_id": "pay_1", "amount": 1200, "currency": "INR"}


async def create_refund(gateway):
    return await gateway.create_refund(
        refund_id=uuid4(), payment_reference="pay_1", amount=1200, currency="INR"
    )


async def test_checkout_is_created_as_a_payment_link(
    hyperswitch_gateway, hyperswitch, respx_mock, time_machine
):
    time_machine.move_to(datetime(2027, 4, 12, 10, 0, tzinfo=UTC), tick=False)
    expires_at = datetime(2027, 4, 12, 10, 30, tzinfo=UTC)

    await hyperswitch_gateway.create_checkout(
        build_order(payment_id=UUID(int=1), expires_at=expires_at)
    )

    assert json.loads(respx_mock.calls.last.request.content) == {
        "payment_id": "00000000000000000000000000000001",
        "profile_id": "pro_1",
        "amount": 1200,
        "currency": "INR",
        "description": "Coolside · CS-10482",
        "payment_link": True,
        "return_url": "https://api.test/payments/return",
        "session_expiry": 1800,
    }


async def test_state_is_read_with_force_sync(hyperswitch_gateway, respx_mock):
    route = respx_mock.get().respond(json={**PAYMENT, "status": "processing"})

    await hyperswitch_gateway.get_checkout_state("pay_1")

    assert route.calls.last.request.url == "https://hyperswitch.test/payments/pay_1?force_sync=true"


@pytest.mark.parametrize(
    "status", ["requires_merchant_action", "requires_capture", "conflicted", "review", "unknown"]
)
async def test_status_that_is_not_final_is_processing(hyperswitch_gateway, respx_mock, status):
    respx_mock.get().respond(json={**PAYMENT, "status": status})

    assert (await hyperswitch_gateway.get_checkout_state("pay_1")).status == "processing"


async def test_partial_capture_reports_the_amount_received(hyperswitch_gateway, respx_mock):
    body = {**PAYMENT, "status": "partially_captured", "amount_received": 800}
    respx_mock.get().respond(json=body)

    state = await hyperswitch_gateway.get_checkout_state("pay_1")

    assert (state.status, state.amount) == ("paid", 800)


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (build_error_response(200, "IE_00"), "status_code=200, code=IE_00"),
        (build_error_response(401, "IR_01"), "status_code=401, code=IR_01"),
        (httpx.Response(502, html="<h1>Bad Gateway</h1>"), "status_code=502"),
        (httpx.Response(200, json={}), "status_code=200 is not a PaymentResponse"),
    ],
)
async def test_response_without_a_payment_raises_gateway_error(
    hyperswitch_gateway, respx_mock, response, expected_message
):
    respx_mock.get().mock(response)

    with pytest.raises(GatewayError, match=expected_message):
        await hyperswitch_gateway.get_checkout_state("pay_1")


async def test_call_without_a_response_times_out(hyperswitch_gateway, respx_mock, monkeypatch):
    monkeypatch.setattr("coolside.payments.hyperswitch.client.CALL_TIMEOUT_SECONDS", 0.01)
    respx_mock.get().mock(side_effect=lambda _: asyncio.Event().wait())

    with pytest.raises(GatewayError, match="cause=TimeoutError"):
        await hyperswitch_gateway.get_checkout_state("pay_1")


async def test_refund_under_review_is_pending(hyperswitch_gateway, respx_mock):
    respx_mock.post().respond(json={"refund_id": "ref_1", "status": "review"})

    assert await create_refund(hyperswitch_gateway) == "pending"


@pytest.mark.parametrize(
    ("status_code", "code"), [(400, "HE_03"), (422, "IR_05"), (400, "IR_12"), (400, "IR_14")]
)
async def test_refused_refund_is_failed(hyperswitch_gateway, respx_mock, status_code, code):
    respx_mock.post().mock(build_error_response(status_code, code))
    respx_mock.get().mock(build_error_response(404, "HE_02"))

    assert await create_refund(hyperswitch_gateway) == "failed"


@pytest.mark.parametrize("status_code", [422, 500])
async def test_refund_is_not_failed_by_a_busy_or_broken_router(
    hyperswitch_gateway, respx_mock, status_code
):
    respx_mock.post().mock(build_error_response(status_code, "HE_00"))
    respx_mock.get().mock(build_error_response(404, "HE_02"))

    with pytest.raises(GatewayError, match="code=HE_00"):
        await create_refund(hyperswitch_gateway)


async def test_refund_recorded_despite_an_http_200_error_keeps_its_status(
    hyperswitch_gateway, respx_mock
):
    respx_mock.post().mock(build_error_response(200, "IE_00"))
    respx_mock.get().respond(json={"refund_id": "ref_1", "status": "review"})

    assert await create_refund(hyperswitch_gateway) == "pending"


def test_event_about_no_payment_is_ignored(hyperswitch_gateway):
    body, headers = build_signed_event({"type": "payout_details", "object": {"payout_id": "po_1"}})

    assert hyperswitch_gateway.parse_webhook(body, headers) is None


def test_signature_that_is_not_ascii_is_refused(hyperswitch_gateway):
    with pytest.raises(InvalidWebhookError):
        hyperswitch_gateway.parse_webhook(b"{}", {"x-webhook-signature-512": "é"})
