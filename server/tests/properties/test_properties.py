import pytest

from tests.factories import (
    build_property,
    create_property,
    create_service_request,
    create_unit,
    save_records,
)
from tests.helpers import get_error, get_json

HOME = {"label": "Home", "addressText": "14 Lake View Road", "lat": 12.97, "lng": 77.64}


async def list_labels(client, **parameters):
    return [
        item["label"] for item in (await get_json(client, "/properties", **parameters))["items"]
    ]


async def test_created_property_belongs_to_the_customer(customer, customer_client):
    body = HOME | {
        "accessNotes": "Second floor",
        "contactName": "林小雨",
        "contactPhone": "+919845000111",
    }

    actual = (await customer_client.post("/properties", json=body)).json()

    assert actual == {"id": actual["id"], "ownerId": str(customer.id), "unitCount": 0, **body}


@pytest.mark.parametrize(
    "fields",
    [
        {"label": "x" * 41},
        {"addressText": " \n"},
        {"lat": None},
        {"lng": 181},
        {"contactPhone": "98450"},
    ],
    ids=["long label", "blank address", "no pin", "longitude", "phone"],
)
async def test_create_property_returns_422_for_invalid_fields(customer_client, fields):
    assert get_error(await customer_client.post("/properties", json=HOME | fields)) == (
        422,
        "invalid_input",
    )


async def test_create_property_returns_409_with_200_properties(session, customer, customer_client):
    await save_records(session, [build_property(customer) for _ in range(200)])

    assert get_error(await customer_client.post("/properties", json=HOME)) == (409, "record_limit")


async def test_office_creates_a_property_for_a_customer(
    customer, customer_client, dispatcher_client
):
    await dispatcher_client.post("/properties", json=HOME | {"ownerId": str(customer.id)})

    assert await list_labels(customer_client) == ["Home"]


async def test_office_cannot_create_a_property_without_an_owner(dispatcher_client):
    assert get_error(await dispatcher_client.post("/properties", json=HOME)) == (
        422,
        "not_a_customer",
    )


async def test_customer_cannot_create_a_property_for_another(session, customer_client):
    other_site = await create_property(session)

    response = await customer_client.post(
        "/properties", json=HOME | {"ownerId": str(other_site.owner_id)}
    )

    assert get_error(response) == (403, "forbidden")


async def test_list_has_only_the_customers_properties(session, customer, customer_client):
    await create_property(session, owner=customer, label="Studio")
    await create_property(session, label="Neighbour")

    assert await list_labels(customer_client) == ["Studio"]


@pytest.mark.parametrize("path", ["/properties", "/units"])
async def test_list_returns_403_for_another_owner(session, customer_client, path):
    other_site = await create_property(session)

    response = await customer_client.get(path, params={"ownerId": other_site.owner_id})

    assert get_error(response) == (403, "forbidden")


async def test_unit_count_omits_deleted_units(session, customer, customer_client):
    site = await create_property(session, owner=customer)
    await create_unit(session, site=site)
    await create_unit(session, site=site, deleted_at=site.created_at)

    assert (await get_json(customer_client, f"/properties/{site.id}"))["unitCount"] == 1


async def test_update_clears_null_fields_and_keeps_omitted_ones(session, customer, customer_client):
    site = await create_property(
        session, owner=customer, access_notes="Gate 2", contact_name="Ravi"
    )

    actual = (
        await customer_client.patch(f"/properties/{site.id}", json={"accessNotes": None})
    ).json()

    assert (actual["accessNotes"], actual["contactName"]) == (None, "Ravi")


@pytest.mark.parametrize("status", ["on_the_way", "in_progress"])
@pytest.mark.parametrize("fields", [{"addressText": "9 Hill Road"}, {"lat": 13.1}])
async def test_customer_cannot_move_a_property_during_a_visit(
    session, customer, customer_client, status, fields
):
    visit = await create_service_request(session, customer=customer, status=status)

    response = await customer_client.patch(f"/properties/{visit.property_id}", json=fields)

    assert get_error(response) == (409, "address_locked")


async def test_customer_can_move_a_property_before_the_engineer_leaves(
    session, customer, customer_client
):
    visit = await create_service_request(session, customer=customer, status="assigned")

    response = await customer_client.patch(f"/properties/{visit.property_id}", json={"lat": 13.1})

    assert response.json()["lat"] == 13.1


async def test_customer_can_edit_access_notes_during_a_visit(session, customer, customer_client):
    visit = await create_service_request(session, customer=customer, status="on_the_way")
    body = HOME | {"accessNotes": "Gate 2"}

    response = await customer_client.patch(f"/properties/{visit.property_id}", json=body)

    assert response.json()["accessNotes"] == "Gate 2"


async def test_office_can_move_a_property_during_a_visit(session, dispatcher_client):
    visit = await create_service_request(session, status="on_the_way")

    response = await dispatcher_client.patch(f"/properties/{visit.property_id}", json={"lat": 13.1})

    assert response.json()["lat"] == 13.1
