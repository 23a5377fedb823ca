import pytest

from coolside.core.clock import get_current_time
from coolside.models.property import Property, Unit
from tests.factories import (
    create_contract,
    create_property,
    create_service_request,
    create_unit,
    get_firm_date,
)
from tests.helpers import build_booking_body, get_error, get_json, list_records, post_booking


@pytest.mark.parametrize(
    "status", ["pending_payment", "pending", "assigned", "on_the_way", "in_progress"]
)
async def test_record_with_an_open_request_cannot_be_deleted(
    session, customer_client, unit, record_path, status
):
    await create_service_request(session, unit=unit, status=status)

    assert get_error(await customer_client.delete(record_path)) == (409, "has_open_requests")


async def test_unit_can_be_deleted_while_another_has_an_open_request(
    session, customer, customer_client
):
    site = await create_property(session, owner=customer)
    idle_unit, requested_unit = [await create_unit(session, site=site) for _ in range(2)]
    await create_service_request(session, unit=requested_unit)

    assert (await customer_client.delete(f"/units/{idle_unit.id}")).status_code == 204


async def test_record_under_contract_cannot_be_deleted_on_its_last_day(
    session, customer, customer_client, unit, record_path
):
    await create_contract(session, customer=customer, units=[unit], end_date=get_firm_date())

    assert get_error(await customer_client.delete(record_path)) == (409, "under_contract")


async def test_record_under_an_expired_contract_can_be_deleted(
    session, customer, customer_client, unit, record_path
):
    await create_contract(session, customer=customer, units=[unit], end_date=get_firm_date(-1))

    assert (await customer_client.delete(record_path)).status_code == 204


async def test_unit_under_a_cancelled_contract_is_soft_deleted(
    session, customer, customer_client, unit, record_path
):
    await create_contract(session, customer=customer, units=[unit], cancelled_at=get_current_time())

    await customer_client.delete(record_path)

    [stored_unit] = await list_records(session, Unit)
    assert stored_unit.deleted_at is not None


async def test_unit_without_history_is_removed(session, customer_client, record_path):
    await customer_client.delete(record_path)

    assert await list_records(session, Unit) == []


@pytest.mark.parametrize("unit_count", [0, 2])
async def test_property_without_history_is_removed(session, customer, customer_client, unit_count):
    site = await create_property(session, owner=customer)
    for _ in range(unit_count):
        await create_unit(session, site=site)

    await customer_client.delete(f"/properties/{site.id}")

    assert await list_records(session, Property) == []


async def test_soft_deleted_record_returns_404(session, customer_client, unit, record_path):
    await create_service_request(session, unit=unit, status="completed")

    await customer_client.delete(record_path)

    assert get_error(await customer_client.get(record_path)) == (404, "not_found")


@pytest.mark.parametrize("status", ["completed", "cancelled"])
async def test_past_request_still_shows_a_deleted_record(
    session, customer_client, unit, record_path, status
):
    past_request = await create_service_request(session, unit=unit, status=status)

    (await customer_client.delete(record_path)).raise_for_status()

    detail = await get_json(customer_client, f"/requests/{past_request.id}")
    assert (detail["property"]["label"], detail["units"][0]["roomLabel"]) == ("Home", "Living room")


async def test_soft_deleted_record_cannot_be_booked(session, customer_client, unit, record_path):
    await create_service_request(session, unit=unit, status="completed")
    await customer_client.delete(record_path)

    response = await post_booking(customer_client, await build_booking_body(session, units=[unit]))

    assert get_error(response) == (422, "invalid_units")
