from coolside.core.clock import get_current_time
from coolside.models.user import Role, User
from tests.factories import create_user
from tests.helpers import get_error, get_json, list_records


async def list_names(client, path, **parameters):
    return [item["name"] for item in (await get_json(client, path, **parameters))["items"]]


async def test_profile_update_normalizes_the_spaces_of_a_name(customer_client):
    await customer_client.patch("/me", json={"name": "  मीरा \n राव "})

    assert (await get_json(customer_client, "/me"))["name"] == "मीरा राव"


async def test_profile_update_with_a_null_name_returns_422(customer_client):
    response = await customer_client.patch("/me", json={"name": None})

    assert get_error(response) == (422, "invalid_input")


async def test_profile_update_cannot_change_the_role(customer_client):
    await customer_client.patch("/me", json={"role": "manager"})

    assert (await get_json(customer_client, "/me"))["role"] == "customer"


async def test_profile_update_keeps_an_omitted_push_token(session, customer, customer_client):
    await customer_client.patch("/me", json={"pushToken": "token-1"})

    await customer_client.patch("/me", json={"locale": "fr"})

    [user] = await list_records(session, User, id=customer.id)
    assert user.push_token == "token-1"


async def test_users_are_filtered_by_role(manager_client, customer, engineer):
    names = await list_names(manager_client, "/users", role=["engineer", "manager"])

    assert names == ["Arun Kumar", "Rohan Desai"]


async def test_user_is_found_by_email_in_any_case(session, manager_client):
    await create_user(session, name="Imran Shah", email="i.shah@example.org")

    assert await list_names(manager_client, "/users", search="I.Shah@Example") == ["Imran Shah"]


async def test_user_search_omits_callers_without_an_account(session, manager_client):
    await create_user(session, name="Farah Khan", auth_subject=None)

    assert await list_names(manager_client, "/users", search="Farah") == []


async def test_engineer_list_omits_accounts_pending_deletion(session, dispatcher_client, engineer):
    await create_user(session, role=Role.ENGINEER, deletion_requested_at=get_current_time())

    assert await list_names(dispatcher_client, "/engineers") == ["Arun Kumar"]
