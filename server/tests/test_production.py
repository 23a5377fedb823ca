import httpx
import pytest

from coolside.adapters import create_production_adapters
from coolside.app import create_app
from coolside.core.settings import Settings, exit_on_invalid_settings
from dev.identity import issue_identity_token
from dev.processes import build_environment
from tests.helpers import get_error
from tests.production import PRODUCTION_VARIABLES


@pytest.fixture(autouse=True)
def production_environment(settings, monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name, value in build_environment(settings, **PRODUCTION_VARIABLES).items():
        monkeypatch.setenv(name, value)


def create_app_from_environment():
    with exit_on_invalid_settings():
        settings = Settings()
        return create_app(settings, create_production_adapters(settings))


@pytest.fixture
async def production_client(database):
    app = create_app_from_environment()
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://api.test"
    ) as client:
        yield client
    await app.state.database.engine.dispose()


async def test_production_has_no_dev_route(production_client):
    response = await production_client.post("/dev/identity-tokens", json={"subject": "manager"})

    assert response.status_code == 404


async def test_production_refuses_the_test_providers_token(production_client):
    body = {"identityToken": issue_identity_token("manager")}

    response = await production_client.post("/auth/session", json=body)

    assert get_error(response) == (401, "invalid_identity_token")


@pytest.mark.parametrize("name", ["SECRET_KEY", "CURRENCY", "TIME_ZONE", "PAYMENT_GATEWAY"])
def test_production_refuses_to_start_without_a_required_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_app_from_environment()


def test_production_refuses_to_start_with_an_address_that_cannot_send_mail(monkeypatch):
    monkeypatch.setenv("FIRM_EMAIL", "Coolside <care@coolside.example>")

    with pytest.raises(SystemExit, match="FIRM_EMAIL: String should match"):
        create_app_from_environment()
