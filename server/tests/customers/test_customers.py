import pytest

from coolside.core.clock import get_current_time
from tests.factories import create_user
from tests.helpers import get_error, get_json

CALLER = {"name": "Farah Khan", "phone": "+919845098765"}


async def test_created_customer_has_no_account(dispatcher_client):
    created = (await dispatcher_client.post("/customers", json=CALLER)).json()

    customer = await get_json(dispatcher_client, f"/customers/{created['id']}")

    assert (customer["name"], customer["hasAccount"]) == ("Farah Khan", False)


async def test_create_with_an_accounts_phone_makes_a_separate_record(dispatcher_client, customer):
    response = await dispatcher_client.post("/customers", json=CALLER | {"phone": customer.phone})

    assert response.json()["id"] != str(customer.id)


@pytest.mark.parametrize(("field", "value"), [("name", "   "), ("phone", "98450 98765")])
async def test_create_with_an_invalid_field_names_it(dispatcher_client, field, value):
    response = await dispatcher_client.post("/customers", json=CALLER | {field: value})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


async def test_update_changes_only_the_sent_fields(dispatcher_client, customer):
    response = await dispatcher_client.patch(
        f"/customers/{customer.id}", json={"phone": "+442079460123"}
    )

    assert (response.json()["name"], response.json()["phone"]) == ("Meera Rao", "+442079460123")


async def test_update_of_a_staff_member_returns_422(dispatcher_client, manager):
    response = await dispatcher_client.patch(f"/customers/{manager.id}", json={"name": "Other"})

    assert get_error(response) == (422, "not_a_customer")


async def test_get_of_a_staff_member_returns_404(dispatcher_client, manager):
    assert (await dispatcher_client.get(f"/customers/{manager.id}")).status_code == 404


async def test_get_of_an_erased_customer_returns_404(session, dispatcher_client):
    erased_customer = await create_user(session, erased_at=get_current_time())

    assert (await dispatcher_client.get(f"/customers/{erased_customer.id}")).status_code == 404
