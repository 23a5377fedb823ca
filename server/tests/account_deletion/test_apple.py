from urllib.parse import parse_qsl

import httpx
import jwt
import pytest
from joserfc.jwk import ECKey
from pydantic import SecretStr

from tests.helpers import get_json

TOKEN_URL = "https://appleid.apple.com/auth/token"
REVOKE_URL = "https://appleid.apple.com/auth/revoke"
SIGNING_KEY = ECKey.generate_key("P-256")


@pytest.fixture
def apple(settings, respx_mock):
    settings.apple_team_id = "TEAM123456"
    settings.apple_key_id = "KEY1234567"
    settings.apple_private_key = SecretStr(SIGNING_KEY.as_pem(private=True).decode())
    respx_mock.post(TOKEN_URL, name="token").respond(json={"refresh_token": "refresh-1"})
    respx_mock.post(REVOKE_URL, name="revoke").respond(200)
    return respx_mock


async def request_deletion(client):
    return await client.post("/me/deletion", json={"appleAuthorizationCode": "code-1"})


def get_form(route):
    return dict(parse_qsl(route.calls.last.request.content.decode()))


async def test_deletion_request_exchanges_the_authorization_code(apple, customer_client):
    await request_deletion(customer_client)

    form = get_form(apple["token"])
    assert (form["code"], form["grant_type"]) == ("code-1", "authorization_code")


async def test_deletion_request_revokes_the_refresh_token(apple, customer_client):
    await request_deletion(customer_client)

    form = get_form(apple["revoke"])
    assert (form["token"], form["token_type_hint"]) == ("refresh-1", "refresh_token")


async def test_client_secret_is_signed_with_the_configured_key(apple, customer_client):
    await request_deletion(customer_client)

    secret = jwt.decode_complete(
        get_form(apple["revoke"])["client_secret"],
        SIGNING_KEY.as_pem(private=False),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
        issuer="TEAM123456",
        subject="app.coolside.mobile",
    )
    assert secret["header"]["kid"] == "KEY1234567"


async def test_apple_is_not_called_without_a_code(apple, customer_client):
    await customer_client.post("/me/deletion")

    assert apple.calls.call_count == 0


@pytest.mark.parametrize(
    ("route_name", "failure"),
    [
        ("token", httpx.Response(400, json={"error": "invalid_grant"})),
        ("token", httpx.Response(200, text="<html>")),
        ("token", httpx.ConnectTimeout),
        ("revoke", httpx.Response(503)),
    ],
)
async def test_apple_failure_does_not_block_the_request(
    apple, customer_client, manager_client, route_name, failure
):
    apple[route_name].side_effect = [failure]

    response = await request_deletion(customer_client)

    assert response.status_code == 204
    assert len((await get_json(manager_client, "/deletion-requests"))["items"]) == 1


@pytest.mark.usefixtures("apple")
async def test_missing_apple_key_does_not_block_the_request(settings, customer_client):
    settings.apple_private_key = SecretStr("")

    assert (await request_deletion(customer_client)).status_code == 204
