from datetime import timedelta

import pytest

from coolside.core.clock import get_current_time
from coolside.models.payment import CheckoutStatus
from coolside.service_requests.cancellation import expire_unpaid_requests
from tests.factories import create_service_request
from tests.helpers import open_checkout


@pytest.fixture
async def job(session, customer):
    return await create_service_request(session, customer=customer, status="pending_payment")


@pytest.fixture
async def return_from_checkout(gateway, job, customer_client, anonymous_client):
    """Return a function that sets the provider's status, and returns the HTML of the page."""
    session_id = (await open_checkout(customer_client, job.id))["providerSessionId"]

    async def get_page(checkout_status):
        gateway.set_checkout_status(session_id, checkout_status)
        return (await anonymous_client.get(gateway.get_checkout(session_id).order.return_url)).text

    return get_page


@pytest.mark.parametrize(
    ("checkout_status", "expected_title"),
    [
        (CheckoutStatus.PAID, "Payment received"),
        (CheckoutStatus.FAILED, "Payment did not go through"),
        (CheckoutStatus.OPEN, "We are checking your payment"),
    ],
)
async def test_page_shows_the_providers_state(
    return_from_checkout, checkout_status, expected_title
):
    assert f"<h1>{expected_title}</h1>" in await return_from_checkout(checkout_status)


@pytest.mark.parametrize(
    ("checkout_status", "expected_title"),
    [
        (CheckoutStatus.PAID, "We are refunding this payment"),
        (CheckoutStatus.PROCESSING, "We are checking your payment"),
        (CheckoutStatus.EXPIRED, "This payment link has expired"),
    ],
)
async def test_page_shows_the_providers_state_after_the_request_expires(
    session, gateway, return_from_checkout, time_machine, checkout_status, expected_title
):
    time_machine.move_to(get_current_time() + timedelta(minutes=31))
    await expire_unpaid_requests(session, gateway)

    assert f"<h1>{expected_title}</h1>" in await return_from_checkout(checkout_status)


async def test_page_claims_no_result_while_the_gateway_is_unreachable(
    gateway, return_from_checkout
):
    gateway.is_available = False

    page = await return_from_checkout(CheckoutStatus.PAID)

    assert "<h1>We are checking your payment</h1>" in page


async def test_page_shows_the_amount_and_the_reference(job, return_from_checkout):
    assert f"₹7 · {job.reference}" in await return_from_checkout(CheckoutStatus.PAID)
