from datetime import UTC, datetime

import pytest

from coolside.models.service_request import Outcome
from tests.factories import (
    build_unit,
    create_property,
    create_service_request,
    create_unit,
    save_records,
)
from tests.helpers import get_error, get_json

STUDY_UNIT = {
    "brand": "LG",
    "unitType": "cassette",
    "capacityTons": 1.5,
    "roomLabel": "Study",
    "notes": None,
}


async def post_unit(client, site, **fields):
    return await client.post("/units", json={"propertyId": str(site.id), **STUDY_UNIT, **fields})


async def list_room_labels(client, **parameters):
    return [item["roomLabel"] for item in (await get_json(client, "/units", **parameters))["items"]]


async def test_created_unit_has_never_been_serviced(session, customer, customer_client):
    site = await create_property(session, owner=customer)

    actual = (await post_unit(customer_client, site)).json()

    assert actual == {
        "id": actual["id"],
        "propertyId": str(site.id),
        "lastServicedDate": None,
        **STUDY_UNIT,
    }


@pytest.mark.parametrize("fields", [{"unitType": "fan"}, {"capacityTons": 0}, {"roomLabel": ""}])
async def test_create_unit_returns_422_for_invalid_fields(
    session, customer, customer_client, fields
):
    site = await create_property(session, owner=customer)

    assert get_error(await post_unit(customer_client, site, **fields)) == (422, "invalid_input")


async def test_create_unit_returns_409_with_200_units(session, customer, customer_client):
    site = await create_property(session, owner=customer)
    await save_records(session, [build_unit(site) for _ in range(200)])

    assert get_error(await post_unit(customer_client, site)) == (409, "record_limit")


async def test_create_unit_returns_403_at_another_customers_property(session, customer_client):
    other_site = await create_property(session)

    assert get_error(await post_unit(customer_client, other_site)) == (403, "forbidden")


async def test_create_unit_returns_404_at_a_deleted_property(session, customer, customer_client):
    site = await create_property(session, owner=customer, deleted_at=datetime.now(UTC))

    assert get_error(await post_unit(customer_client, site)) == (404, "not_found")


async def test_unfiltered_list_has_the_units_of_every_own_property(
    session, customer, customer_client
):
    await create_unit(session, owner=customer, room_label="Study")
    await create_unit(session, owner=customer, room_label="Shop floor")
    await create_unit(session, room_label="Neighbour's room")

    assert await list_room_labels(customer_client) == ["Study", "Shop floor"]


async def test_list_filters_units_by_property(session, customer, customer_client):
    unit = await create_unit(session, owner=customer, room_label="Study")
    await create_unit(session, owner=customer, room_label="Shop floor")

    assert await list_room_labels(customer_client, propertyId=unit.property_id) == ["Study"]


async def test_update_unit_cannot_move_it_to_another_property(session, customer, customer_client):
    unit = await create_unit(session, owner=customer)
    other_site = await create_property(session)
    body = {"roomLabel": "Nursery", "propertyId": str(other_site.id)}

    await customer_client.patch(f"/units/{unit.id}", json=body)

    assert await list_room_labels(customer_client, propertyId=unit.property_id) == ["Nursery"]


@pytest.mark.parametrize(
    ("outcome", "expected_date"),
    [
        (Outcome.RESOLVED, "2026-01-16"),
        (Outcome.FOLLOW_UP_REQUIRED, "2026-01-16"),
        (Outcome.NO_ACCESS, None),
        (Outcome.CUSTOMER_CANCELLED, None),
    ],
)
async def test_last_serviced_date_is_the_firms_date_of_a_visit_with_work(
    session, customer, customer_client, outcome, expected_date
):
    unit = await create_unit(session, owner=customer)
    after_midnight_in_kolkata = datetime(2026, 1, 15, 19, tzinfo=UTC)
    await create_service_request(
        session,
        unit=unit,
        status="completed",
        outcome=outcome,
        completed_at=after_midnight_in_kolkata,
    )

    assert (await get_json(customer_client, f"/units/{unit.id}"))[
        "lastServicedDate"
    ] == expected_date
