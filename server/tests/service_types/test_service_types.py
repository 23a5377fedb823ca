import pytest

from coolside.core.translations import Locale
from coolside.models.service_type import ServiceKind, ServiceType
from coolside.service_types.names import translate_service_name
from coolside.service_types.pricing import calculate_price
from coolside.service_types.service import get_built_in_service_type
from tests.factories import create_service_type
from tests.helpers import get_error, get_json

DEEP_CLEAN = {"name": "Deep clean", "basePrice": 69900, "visitCharge": 0, "illustration": "clean"}


async def list_service_names(client):
    return {item["name"] for item in (await get_json(client, "/service-types"))["items"]}


@pytest.mark.parametrize(
    ("is_under_contract", "expected_amounts", "expected_total"),
    [(False, [1000, 200], 1200), (True, [1000, 0], 1000)],
)
def test_price_includes_the_visit_charge_unless_under_contract(
    is_under_contract, expected_amounts, expected_total
):
    service_type = ServiceType(name="AC repair", base_price=500, visit_charge=200)

    quote = calculate_price(
        service_type, unit_count=2, is_under_contract=is_under_contract, currency="INR"
    )

    assert [line.amount for line in quote.price_lines] == expected_amounts
    assert quote.total == expected_total


@pytest.mark.parametrize(
    ("kind", "expected_name"),
    [(ServiceKind.FOLLOW_UP, "Visite de suivi"), (ServiceKind.STANDARD, "Follow-up visit")],
)
def test_only_a_built_in_name_is_translated(kind, expected_name):
    service_type = ServiceType(name="Follow-up visit", kind=kind)

    assert translate_service_name(service_type, Locale("fr")) == expected_name


async def test_created_service_type_is_offered_to_customers(manager_client, customer_client):
    created = (await manager_client.post("/service-types", json=DEEP_CLEAN)).json()

    actual = await get_json(customer_client, f"/service-types/{created['id']}")

    assert actual == {"id": created["id"], "active": True, "kind": "standard", **DEEP_CLEAN}


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "  "},
        {"name": "x" * 61},
        {"basePrice": -1},
        {"basePrice": 19.99},
        {"visitCharge": 10**10 + 1},
    ],
    ids=["blank name", "long name", "negative price", "major units", "price over the limit"],
)
async def test_create_service_type_returns_422_for_invalid_fields(manager_client, fields):
    response = await manager_client.post("/service-types", json=DEEP_CLEAN | fields)

    assert get_error(response) == (422, "invalid_input")


async def test_update_service_type_keeps_omitted_fields(session, manager_client):
    service_type = await create_service_type(session, visit_charge=200)

    response = await manager_client.patch(
        f"/service-types/{service_type.id}", json={"basePrice": 900}
    )

    assert (response.json()["basePrice"], response.json()["visitCharge"]) == (900, 200)


async def test_update_service_type_returns_422_for_a_null_price(session, manager_client):
    service_type = await create_service_type(session)

    response = await manager_client.patch(
        f"/service-types/{service_type.id}", json={"basePrice": None}
    )

    assert get_error(response) == (422, "invalid_input")


async def test_built_in_service_type_cannot_be_edited(session, manager_client):
    service_type = await get_built_in_service_type(session, ServiceKind.CONTRACT_VISIT)

    response = await manager_client.patch(
        f"/service-types/{service_type.id}", json={"basePrice": 900}
    )

    assert get_error(response) == (409, "service_type_built_in")


async def test_customer_list_omits_inactive_and_office_only_types(session, customer_client):
    await create_service_type(session, name="AC repair")
    await create_service_type(session, name="Gas refill", active=False)

    assert await list_service_names(customer_client) == {"AC repair", "Contract visit"}


async def test_office_list_has_every_service_type(session, dispatcher_client):
    await create_service_type(session, name="Gas refill", active=False)

    assert await list_service_names(dispatcher_client) == {
        "Contract visit",
        "Follow-up visit",
        "Gas refill",
        "Pay on site",
    }


async def test_inactive_service_type_returns_404_to_a_customer(session, customer_client):
    service_type = await create_service_type(session, active=False)

    response = await customer_client.get(f"/service-types/{service_type.id}")

    assert get_error(response) == (404, "not_found")
