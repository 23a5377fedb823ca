from datetime import time

import pytest

from coolside.core.clock import get_current_time
from tests.factories import create_service_request, create_slot, get_firm_date
from tests.helpers import get_error, get_json

SLOT_BODY = {"date": "2030-05-18", "startTime": "09:00", "endTime": "11:00", "capacity": 3}


async def list_slot_ids(client, **parameters):
    return [slot["id"] for slot in (await get_json(client, "/slots", **parameters))["items"]]


async def test_slots_are_listed_by_date_then_start_time(session, customer_client):
    third = await create_slot(session, date=get_firm_date(3), start_time=time(8))
    second = await create_slot(session, date=get_firm_date(2), start_time=time(10))
    first = await create_slot(session, date=get_firm_date(2), start_time=time(9))

    assert await list_slot_ids(customer_client) == [str(slot.id) for slot in (first, second, third)]


async def test_cursor_continues_the_slot_list(session, customer_client):
    await create_slot(session, start_time=time(9))
    second = await create_slot(session, start_time=time(10))

    cursor = (await get_json(customer_client, "/slots", limit=1))["nextCursor"]

    assert await list_slot_ids(customer_client, cursor=cursor) == [str(second.id)]


async def test_date_filters_are_inclusive(session, customer_client):
    _, slot, _ = [await create_slot(session, date=get_firm_date(offset)) for offset in (2, 3, 4)]

    actual_ids = await list_slot_ids(customer_client, fromDate=slot.date, toDate=slot.date)

    assert actual_ids == [str(slot.id)]


async def test_customer_is_not_offered_a_full_slot(session, customer_client):
    await create_slot(session, capacity=1, booked=1)

    assert await list_slot_ids(customer_client, isBookable=False) == []


@pytest.mark.parametrize(("day_offset", "expected_count"), [(-1, 0), (30, 1), (31, 0)])
async def test_customer_is_offered_only_the_booking_window(
    session, customer_client, day_offset, expected_count
):
    await create_slot(session, date=get_firm_date(day_offset))

    assert len(await list_slot_ids(customer_client, fromDate=get_firm_date(-7))) == expected_count


@pytest.mark.parametrize(("is_bookable", "expected_count"), [(False, 1), (True, 0)])
async def test_office_list_has_a_full_slot_unless_filtered(
    session, dispatcher_client, is_bookable, expected_count
):
    await create_slot(session, capacity=1, booked=1)

    assert len(await list_slot_ids(dispatcher_client, isBookable=is_bookable)) == expected_count


async def test_created_slot_has_no_bookings(manager_client):
    slot_id = (await manager_client.post("/slots", json=SLOT_BODY)).json()["id"]

    assert await get_json(manager_client, f"/slots/{slot_id}") == {
        "id": slot_id,
        "booked": 0,
        **SLOT_BODY,
    }


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"endTime": "09:00"}, "invalid_time_range"),
        ({"endTime": "08:00"}, "invalid_time_range"),
        ({"startTime": "09:00:30"}, "invalid_input"),
        ({"startTime": "09:00Z"}, "invalid_input"),
        ({"capacity": -1}, "invalid_input"),
    ],
)
async def test_create_slot_returns_422_for_invalid_fields(manager_client, fields, expected_code):
    assert get_error(await manager_client.post("/slots", json=SLOT_BODY | fields)) == (
        422,
        expected_code,
    )


async def test_create_slot_returns_409_for_the_same_date_and_times(manager_client):
    await manager_client.post("/slots", json=SLOT_BODY)

    assert get_error(await manager_client.post("/slots", json=SLOT_BODY)) == (409, "slot_duplicate")


async def test_capacity_can_be_lowered_to_booked(session, manager_client):
    slot = await create_slot(session, capacity=5, booked=2)

    response = await manager_client.patch(f"/slots/{slot.id}", json={"capacity": 2})

    assert response.json()["capacity"] == 2


async def test_capacity_cannot_go_below_booked(session, manager_client):
    slot = await create_slot(session, capacity=5, booked=2)

    response = await manager_client.patch(f"/slots/{slot.id}", json={"capacity": 1})

    assert get_error(response) == (409, "capacity_below_booked")


@pytest.mark.parametrize(
    "fields", [{"date": "2100-01-01"}, {"startTime": "08:00"}, {"endTime": "12:00"}]
)
async def test_slot_with_bookings_cannot_be_moved(session, manager_client, fields):
    slot = await create_slot(session, booked=1)

    response = await manager_client.patch(f"/slots/{slot.id}", json=fields)

    assert get_error(response) == (409, "slot_has_bookings")


async def test_unchanged_times_are_not_a_move(session, manager_client):
    slot = await create_slot(session, booked=1)

    response = await manager_client.patch(
        f"/slots/{slot.id}", json=SLOT_BODY | {"date": str(slot.date)}
    )

    assert response.status_code == 200


async def test_slot_with_bookings_cannot_be_deleted(session, manager_client):
    slot = await create_slot(session, booked=1)

    assert get_error(await manager_client.delete(f"/slots/{slot.id}")) == (409, "slot_has_bookings")


async def test_slot_with_only_a_cancelled_request_can_be_deleted(session, manager_client):
    service_request = await create_service_request(session, status="cancelled")

    (await manager_client.delete(f"/slots/{service_request.slot_id}")).raise_for_status()

    assert await list_slot_ids(manager_client) == []


async def test_deleted_slot_cannot_be_edited(session, manager_client):
    slot = await create_slot(session, deleted_at=get_current_time())

    response = await manager_client.patch(f"/slots/{slot.id}", json={"capacity": 9})

    assert get_error(response) == (404, "not_found")


async def test_closed_date_offers_no_slots(session, manager_client, customer_client):
    slot = await create_slot(session)

    await manager_client.put(f"/closed-dates/{slot.date}")

    assert await list_slot_ids(customer_client) == []


async def test_closed_date_keeps_its_bookings(session, manager_client):
    slot = await create_slot(session)
    await create_service_request(session, slot=slot)

    await manager_client.put(f"/closed-dates/{slot.date}")

    page = await get_json(manager_client, "/closed-dates")
    assert page["items"] == [{"date": str(slot.date), "booked": 1}]


async def test_reopened_date_offers_its_slots_again(session, manager_client, customer_client):
    slot = await create_slot(session)
    (await manager_client.put(f"/closed-dates/{slot.date}")).raise_for_status()

    await manager_client.delete(f"/closed-dates/{slot.date}")

    assert await list_slot_ids(customer_client) == [str(slot.id)]
