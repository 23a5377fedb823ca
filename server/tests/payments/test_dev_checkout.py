"""The test checkout page and its result route, which only the development API serves."""

import pytest

from coolside.app import create_app
from dev.router import router
from tests.payments.helpers import list_statuses


@pytest.fixture(scope="module")
def shared_app(shared_app, base_settings):
    dev_app = create_app(base_settings, adapters=None)
    dev_app.state.database = shared_app.state.database
    dev_app.include_router(router)
    return dev_app


async def test_page_redirects_to_the_return_url(anonymous_client, open_payment):
    response = await anonymous_client.post(open_payment["checkoutUrl"], data={"status": "paid"})

    expected_url = f"http://api.test/payments/return?paymentId={open_payment['id']}"
    assert response.headers["location"] == expected_url


@pytest.mark.parametrize(("has_webhook", "expected_status"), [(True, "paid"), (False, "created")])
async def test_result_reaches_the_api_only_with_a_webhook(
    customer_client, service_request, open_payment, has_webhook, expected_status
):
    body = {"status": "paid", "sendWebhook": has_webhook}

    await customer_client.post(f"{open_payment['checkoutUrl']}/result", json=body)

    assert await list_statuses(customer_client, service_request.id, "payments") == [expected_status]


async def test_result_of_a_closed_checkout_is_a_late_payment(
    customer_client, service_request, open_payment, run_tasks_after
):
    await run_tasks_after(minutes=30)

    await customer_client.post(f"{open_payment['checkoutUrl']}/result", json={"status": "paid"})

    assert await list_statuses(customer_client, service_request.id, "payments") == ["refunded"]
