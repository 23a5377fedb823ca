"""What every PaymentGateway must do.

To check another adapter, add the names of two fixtures to GATEWAY_FIXTURES: the adapter, and a
fake of its provider that has the test controls of FakePaymentGateway.
"""

import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from coolside.core.clock import get_current_time
from coolside.models.payment import CheckoutStatus, RefundStatus
from coolside.payments.gateway import GatewayError, InvalidWebhookError
from tests.payments.helpers import build_order

GATEWAY_FIXTURES = {
    "fake": {"adapter": "gateway", "provider": "gateway"},
    "hyperswitch": {"adapter": "hyperswitch_gateway", "provider": "hyperswitch"},
}


@pytest.fixture(params=GATEWAY_FIXTURES)
def fixture_names(request):
    return GATEWAY_FIXTURES[request.param]


@pytest.fixture
def provider(request, fixture_names):
    return request.getfixturevalue(fixture_names["provider"])


@pytest.fixture
def adapter(request, fixture_names, provider):
    return request.getfixturevalue(fixture_names["adapter"])


@pytest.fixture
async def session_id(adapter):
    return (await adapter.create_checkout(build_order(amount=1200))).session_id


@pytest.fixture
async def refund_arguments(adapter, provider, session_id):
    """Pay the checkout, and return every argument of `create_refund` but the amount."""
    provider.set_checkout_status(session_id, CheckoutStatus.PAID)
    state = await adapter.get_checkout_state(session_id)
    return {"refund_id": uuid4(), "payment_reference": state.payment_reference, "currency": "INR"}


async def test_new_checkout_has_a_web_address(adapter):
    checkout = await adapter.create_checkout(build_order())

    assert checkout.url.startswith(("http://", "https://"))


@pytest.mark.parametrize(("amount", "currency"), [(120_000, "INR"), (19_000, "JPY"), (1250, "KWD")])
async def test_new_checkout_is_open_for_the_amount_in_minor_units(adapter, amount, currency):
    checkout = await adapter.create_checkout(build_order(amount=amount, currency=currency))

    state = await adapter.get_checkout_state(checkout.session_id)

    assert (state.status, state.amount, state.currency) == ("open", amount, currency)


async def test_repeated_payment_id_returns_the_same_checkout(adapter):
    order = build_order()

    assert await adapter.create_checkout(order) == await adapter.create_checkout(order)


async def test_checkout_opens_seconds_before_the_deadline(adapter):
    order = build_order(expires_at=get_current_time() + timedelta(seconds=5))

    checkout = await adapter.create_checkout(order)

    assert (await adapter.get_checkout_state(checkout.session_id)).status == "open"


async def test_adapter_works_on_another_event_loop(adapter, session_id):
    state = await asyncio.to_thread(asyncio.run, adapter.get_checkout_state(session_id))

    assert state.status == "open"


@pytest.mark.parametrize("status", ["authenticating", "processing", "paid", "failed", "expired"])
async def test_state_follows_the_provider(adapter, provider, session_id, status):
    provider.set_checkout_status(session_id, CheckoutStatus(status))

    assert (await adapter.get_checkout_state(session_id)).status == status


async def test_state_of_an_unknown_checkout_raises_gateway_error(adapter):
    with pytest.raises(GatewayError):
        await adapter.get_checkout_state("unknown")


async def test_repeated_expiry_leaves_the_checkout_expired(adapter, session_id):
    await adapter.expire_checkout(session_id)
    await adapter.expire_checkout(session_id)

    assert (await adapter.get_checkout_state(session_id)).status == "expired"


@pytest.mark.parametrize("status", ["processing", "paid"])
async def test_expiry_does_not_hide_money(adapter, provider, session_id, status):
    provider.set_checkout_status(session_id, CheckoutStatus(status))

    await adapter.expire_checkout(session_id)

    assert (await adapter.get_checkout_state(session_id)).status == status


@pytest.mark.parametrize("status", list(RefundStatus))
async def test_refund_status_follows_the_provider(adapter, provider, refund_arguments, status):
    provider.new_refund_status = status

    assert await adapter.create_refund(amount=1200, **refund_arguments) == status
    assert await adapter.get_refund_status(refund_arguments["refund_id"]) == status


@pytest.mark.parametrize(("amount", "expected_balance"), [(1200, 0), (200, 1000)])
async def test_repeated_refund_id_refunds_once(
    adapter, provider, session_id, refund_arguments, amount, expected_balance
):
    await adapter.create_refund(amount=amount, **refund_arguments)

    status = await adapter.create_refund(amount=amount, **refund_arguments)

    assert (status, provider.get_balance(session_id)) == ("succeeded", expected_balance)


async def test_refund_above_the_balance_fails(adapter, refund_arguments):
    assert await adapter.create_refund(amount=1201, **refund_arguments) == "failed"


async def test_refund_with_a_lost_response_is_found_by_its_id(adapter, provider, refund_arguments):
    provider.is_losing_responses = True

    with pytest.raises(GatewayError):
        await adapter.create_refund(amount=1200, **refund_arguments)

    assert await adapter.get_refund_status(refund_arguments["refund_id"]) == "succeeded"


async def test_status_of_an_unknown_refund_is_none(adapter):
    assert await adapter.get_refund_status(uuid4()) is None


async def test_every_call_raises_gateway_error_during_an_outage(
    adapter, provider, session_id, refund_arguments
):
    provider.is_available = False

    results = await asyncio.gather(
        adapter.create_checkout(build_order()),
        adapter.get_checkout_state(session_id),
        adapter.expire_checkout(session_id),
        adapter.create_refund(amount=1200, **refund_arguments),
        adapter.get_refund_status(uuid4()),
        return_exceptions=True,
    )

    assert [type(result) for result in results] == [GatewayError] * 5


async def test_signed_webhook_names_its_checkout(adapter, provider, session_id):
    assert adapter.parse_webhook(*provider.build_webhook(session_id)) == session_id


async def test_webhook_with_a_changed_body_is_refused(adapter, provider, session_id):
    body, headers = provider.build_webhook(session_id)

    with pytest.raises(InvalidWebhookError):
        adapter.parse_webhook(body + b" ", headers)


async def test_unsigned_webhook_is_refused(adapter, provider, session_id):
    body, _ = provider.build_webhook(session_id)

    with pytest.raises(InvalidWebhookError):
        adapter.parse_webhook(body, {})
