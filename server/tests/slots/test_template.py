import asyncio
from datetime import datetime

import pytest

from coolside.slots.template import fill_booking_window
from tests.factories import FIRM_TIME_ZONE
from tests.helpers import build_booking_body, get_error, get_json, post_booking, post_status

TUESDAY, WEDNESDAY, THURSDAY = 1, 2, 3
FIRST_TUESDAY = "2027-04-13"


@pytest.fixture(autouse=True)
def start_on_monday(time_machine):
    time_machine.move_to(datetime(2027, 4, 12, 8, tzinfo=FIRM_TIME_ZONE))


def build_entry(**fields):
    return {"weekday": TUESDAY, "startTime": "09:00", "endTime": "11:00", "capacity": 3} | fields


async def put_template(client, *entries):
    return await client.put("/slot-template", json={"entries": entries})


async def list_slot_dates(client):
    return [slot["date"] for slot in (await get_json(client, "/slots"))["items"]]


async def list_tuesday_slots(client):
    page = await get_json(client, "/slots", toDate=FIRST_TUESDAY)
    return [(slot["startTime"], slot["capacity"]) for slot in page["items"]]


async def book_slot(session, office_client, slot_id):
    body = await build_booking_body(session, isPaidOnSite=True) | {"slotId": slot_id}
    return (await post_booking(office_client, body)).raise_for_status().json()["id"]


@pytest.fixture
async def slot_id(manager_client):
    """The first slot of a template with Tuesdays from 09:00 to 11:00 and a capacity of 3."""
    (await put_template(manager_client, build_entry())).raise_for_status()
    return (await get_json(manager_client, "/slots"))["items"][0]["id"]


@pytest.fixture
async def added_slot_id(manager_client):
    """A slot added by hand on the first Tuesday, from 09:00 to 11:00, with a capacity of 1."""
    response = await manager_client.post("/slots", json=build_entry(date=FIRST_TUESDAY, capacity=1))
    return response.raise_for_status().json()["id"]


async def test_template_is_returned_in_weekday_order(manager_client):
    await put_template(manager_client, build_entry(weekday=THURSDAY), build_entry())

    template = await get_json(manager_client, "/slot-template")

    assert template["entries"] == [build_entry(), build_entry(weekday=THURSDAY)]


async def test_saving_fills_the_window_through_day_30(manager_client):
    await put_template(manager_client, build_entry(weekday=WEDNESDAY))

    expected_dates = ["2027-04-14", "2027-04-21", "2027-04-28", "2027-05-05", "2027-05-12"]
    assert await list_slot_dates(manager_client) == expected_dates


async def test_concurrent_tasks_add_the_new_last_day_once(
    database, settings, manager_client, time_machine
):
    await put_template(manager_client, build_entry(weekday=THURSDAY))
    time_machine.move_to(datetime(2027, 4, 13, 0, 5, tzinfo=FIRM_TIME_ZONE))

    async def run_task():
        async with database.open_session() as session:
            await fill_booking_window(session, settings)

    await asyncio.gather(*(run_task() for _ in range(5)))

    expected_dates = ["2027-04-15", "2027-04-22", "2027-04-29", "2027-05-06", "2027-05-13"]
    assert await list_slot_dates(manager_client) == expected_dates


async def test_new_capacity_applies_to_existing_slots(manager_client, slot_id):
    await put_template(manager_client, build_entry(capacity=6))

    assert await list_tuesday_slots(manager_client) == [("09:00", 6)]


async def test_new_times_replace_slots_without_bookings(manager_client, slot_id):
    await put_template(manager_client, build_entry(startTime="10:00"))

    assert await list_tuesday_slots(manager_client) == [("10:00", 3)]


async def test_restored_entry_restores_its_slots(manager_client, slot_id):
    await put_template(manager_client)

    await put_template(manager_client, build_entry())

    assert await list_tuesday_slots(manager_client) == [("09:00", 3)]


async def test_slot_edited_by_hand_is_preserved(manager_client, slot_id):
    await manager_client.patch(f"/slots/{slot_id}", json={"startTime": "08:00", "capacity": 1})

    await put_template(manager_client, build_entry(capacity=6))

    assert await list_tuesday_slots(manager_client) == [("08:00", 1)]


async def test_slot_deleted_by_hand_is_not_created_again(
    session, settings, manager_client, slot_id
):
    await manager_client.delete(f"/slots/{slot_id}")

    await fill_booking_window(session, settings)

    assert await list_tuesday_slots(manager_client) == []


async def test_slot_added_by_hand_is_not_duplicated(manager_client, added_slot_id):
    await put_template(manager_client, build_entry())

    assert await list_tuesday_slots(manager_client) == [("09:00", 1)]


async def test_slot_added_and_deleted_by_hand_is_not_created_again(
    session, settings, manager_client, added_slot_id
):
    await put_template(manager_client, build_entry())
    await manager_client.delete(f"/slots/{added_slot_id}")

    await fill_booking_window(session, settings)

    assert await list_tuesday_slots(manager_client) == []


async def test_slot_added_and_moved_by_hand_is_not_created_again(
    session, settings, manager_client, added_slot_id
):
    await put_template(manager_client, build_entry())
    await manager_client.patch(f"/slots/{added_slot_id}", json={"startTime": "08:00"})

    await fill_booking_window(session, settings)

    assert await list_tuesday_slots(manager_client) == [("08:00", 1)]


async def test_dropped_slot_keeps_capacity_only_for_its_bookings(session, manager_client, slot_id):
    await book_slot(session, manager_client, slot_id)

    await put_template(manager_client)

    assert await list_tuesday_slots(manager_client) == [("09:00", 1)]


async def test_cancellation_does_not_reopen_a_dropped_slot(
    session, manager_client, customer_client, slot_id
):
    request_id = await book_slot(session, manager_client, slot_id)
    await put_template(manager_client)

    (await post_status(manager_client, request_id, "cancelled")).raise_for_status()

    assert await list_tuesday_slots(customer_client) == []


async def test_cancellation_keeps_the_template_capacity(session, manager_client, slot_id):
    request_id = await book_slot(session, manager_client, slot_id)

    (await post_status(manager_client, request_id, "cancelled")).raise_for_status()

    assert await list_tuesday_slots(manager_client) == [("09:00", 3)]


@pytest.mark.parametrize(
    ("entries", "expected_code"),
    [
        ([build_entry(endTime="08:00")], "invalid_time_range"),
        ([build_entry(weekday=7)], "invalid_input"),
        ([build_entry(), build_entry(capacity=1)], "invalid_input"),
    ],
    ids=["end before start", "unknown weekday", "duplicate times"],
)
async def test_invalid_template_returns_422(manager_client, entries, expected_code):
    assert get_error(await put_template(manager_client, *entries)) == (422, expected_code)
