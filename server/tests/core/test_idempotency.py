"""The creates whose Idempotency-Key is optional."""

import asyncio

import pytest

from tests.helpers import get_error

KEY_HEADERS = {"Idempotency-Key": "key-1"}
CHANGED_FIELDS = {
    "/contracts": {"visitsIncluded": 2},
    "/customers": {"name": "Omar Khan"},
    "/properties": {"label": "Office"},
    "/service-types": {"basePrice": 900},
    "/units": {"brand": "Voltas"},
}

pytestmark = pytest.mark.parametrize("path", CHANGED_FIELDS)


@pytest.fixture
def body(customer, unit, path):
    bodies = {
        "/contracts": {
            "customerId": str(customer.id),
            "unitIds": [str(unit.id)],
            "startDate": "2027-06-01",
            "visitsIncluded": 4,
        },
        "/customers": {"name": "Leela Nair", "phone": "+919845000001"},
        "/properties": {
            "ownerId": str(customer.id),
            "label": "Shop",
            "addressText": "2 Market Road",
            "lat": 12.971598765432101,
            "lng": 77.64,
        },
        "/service-types": {"name": "Gas refill", "basePrice": 800, "visitCharge": 200},
        "/units": {
            "propertyId": str(unit.property_id),
            "brand": "Daikin",
            "unitType": "split",
            "roomLabel": "Study",
        },
    }
    return bodies[path]


async def create_record(client, path, body, headers=None):
    return (await client.post(path, json=body, headers=headers)).raise_for_status().json()["id"]


async def test_concurrent_creates_with_one_key_return_one_record(manager_client, path, body):
    record_ids = await asyncio.gather(
        *(create_record(manager_client, path, body, KEY_HEADERS) for _ in range(5))
    )

    assert len(set(record_ids)) == 1


async def test_key_with_another_body_returns_409(manager_client, path, body):
    await create_record(manager_client, path, body, KEY_HEADERS)

    response = await manager_client.post(
        path, json=body | CHANGED_FIELDS[path], headers=KEY_HEADERS
    )

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_creates_without_a_key_return_separate_records(manager_client, path, body):
    record_ids = {await create_record(manager_client, path, body) for _ in range(2)}

    assert len(record_ids) == 2
