from datetime import timedelta

import pytest

from coolside.adapters import GatewaySettings
from coolside.core.clock import get_current_time
from tests.factories import create_service_request
from tests.fakes.hyperswitch import API_KEY, BASE_URL, WEBHOOK_KEY, FakeHyperswitch
from tests.helpers import open_checkout, pay_request
from tests.payments.helpers import run_payment_tasks


@pytest.fixture
async def service_request(session, customer):
    """It starts unpaid, with a total of 700 and 30 minutes to pay."""
    return await create_service_request(session, customer=customer, status="pending_payment")


@pytest.fixture
async def open_payment(customer_client, service_request):
    return await open_checkout(customer_client, service_request.id)


@pytest.fixture
async def paid_payment(customer_client, gateway, service_request):
    return await pay_request(customer_client, gateway, service_request.id)


@pytest.fixture
def run_tasks_after(database, gateway, time_machine):
    async def advance_time_and_run_tasks(**duration):
        time_machine.move_to(get_current_time() + timedelta(**duration))
        await run_payment_tasks(database, gateway)

    return advance_time_and_run_tasks


@pytest.fixture
def hyperswitch(respx_mock):
    provider = FakeHyperswitch()
    respx_mock.route(url__startswith=BASE_URL).mock(side_effect=provider.handle_request)
    return provider


@pytest.fixture(scope="session")
def hyperswitch_gateway():
    """The adapter keeps no state and is slow to load its certificates, so tests share one."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("PAYMENT_GATEWAY", "coolside.payments.hyperswitch:create_gateway")
        monkeypatch.setenv("HYPERSWITCH_BASE_URL", BASE_URL)
        monkeypatch.setenv("HYPERSWITCH_API_KEY", API_KEY)
        monkeypatch.setenv("HYPERSWITCH_WEBHOOK_KEY", WEBHOOK_KEY)
        monkeypatch.setenv("HYPERSWITCH_PROFILE_ID", "pro_1")
        return GatewaySettings().payment_gateway()
