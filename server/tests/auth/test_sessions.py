import asyncio
from datetime import timedelta

from coolside.core.clock import get_current_time
from coolside.models.user import User
from dev.identity import issue_identity_token
from tests.helpers import get_error, list_records


async def post_session(client, subject="meera", **fields):
    body = {"identityToken": issue_identity_token(subject), **fields}
    return await client.post("/auth/session", json=body)


async def test_first_sign_in_creates_a_customer_without_a_name(anonymous_client):
    user = (await post_session(anonymous_client, locale="fr")).json()["user"]

    assert (user["role"], user["name"], user["locale"]) == ("customer", "", "fr")


async def test_concurrent_first_sign_ins_create_one_user(session, anonymous_client):
    await asyncio.gather(*(post_session(anonymous_client) for _ in range(5)))

    assert len(await list_records(session, User)) == 1


async def test_session_token_authenticates_its_user(anonymous_client):
    created = (await post_session(anonymous_client)).json()

    headers = {"Authorization": f"Bearer {created['token']}"}

    assert (await anonymous_client.get("/me", headers=headers)).json() == created["user"]


async def test_invalid_identity_token_returns_401(anonymous_client):
    response = await post_session(anonymous_client, identityToken="not a token")

    assert get_error(response) == (401, "invalid_identity_token")


async def test_identity_token_is_not_a_session_token(anonymous_client):
    headers = {"Authorization": f"Bearer {issue_identity_token('meera')}"}

    assert (await anonymous_client.get("/me", headers=headers)).status_code == 401


async def test_sign_out_ends_only_that_session(create_client, customer):
    phone_client, tablet_client = await create_client(customer), await create_client(customer)

    await phone_client.delete("/auth/session")

    assert (await phone_client.get("/me")).status_code == 401
    assert (await tablet_client.get("/me")).status_code == 200


async def test_sign_out_clears_the_push_token(session, customer_client):
    (await customer_client.patch("/me", json={"pushToken": "token"})).raise_for_status()

    await customer_client.delete("/auth/session")

    assert [user.push_token for user in await list_records(session, User)] == [None]


async def test_session_expires_after_90_days(customer_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=90, minutes=1))

    assert get_error(await customer_client.get("/me")) == (401, "unauthorized")


async def test_failed_sign_ins_count_toward_the_rate_limit(settings, anonymous_client):
    settings.sign_in_attempts_per_minute = 2
    for _ in range(2):
        await post_session(anonymous_client, identityToken="not a token")

    assert get_error(await post_session(anonymous_client)) == (429, "rate_limited")


async def test_sign_in_rate_limit_resets_after_a_minute(settings, anonymous_client, time_machine):
    settings.sign_in_attempts_per_minute = 1
    await post_session(anonymous_client)
    time_machine.move_to(get_current_time() + timedelta(seconds=61))

    assert (await post_session(anonymous_client)).status_code == 200
