import asyncio
from datetime import time, timedelta

import pytest
from sqlalchemy import text

from coolside.models.slot import Slot
from coolside.slots.template import fill_booking_window
from tests.dispatch.helpers import build_period, delete_period, list_days, remove_day
from tests.factories import create_service_request, create_slot
from tests.helpers import get_json, list_records, post_status
from tests.locks import run_until_blocked


@pytest.fixture
async def reduced_template_slot(manager_client, day, period):
    """The weekly template gives it a capacity of 4, and the day off lowers that to 3."""
    await save_template(manager_client, day, capacity=4)
    await reduce_capacity(manager_client, period)


async def save_template(client, day, *, capacity):
    entry = {
        "weekday": day.weekday(),
        "startTime": "09:00",
        "endTime": "11:00",
        "capacity": capacity,
    }
    (await client.put("/slot-template", json={"entries": [entry]})).raise_for_status()


async def reduce_capacity(client, period):
    response = await client.post("/time-off/capacity-reduction", json=period)
    response.raise_for_status()


async def list_capacities(client, day):
    page = await get_json(client, "/slots", fromDate=day, toDate=day)
    return [slot["capacity"] for slot in page["items"]]


async def test_added_day_offers_a_reduction_without_applying_it(
    session, dispatcher_client, engineer, day
):
    await create_slot(session, date=day, capacity=4)

    response = await dispatcher_client.post("/time-off", json=build_period(engineer, day))

    assert response.json()["items"][0]["canReduceCapacity"] is True
    assert await list_capacities(dispatcher_client, day) == [4]


async def test_reduction_lowers_each_slot_by_one_but_not_below_booked(
    session, dispatcher_client, day, period
):
    await create_slot(session, date=day, capacity=4, booked=1)
    await create_slot(session, date=day, capacity=4, booked=4, start_time=time(10))

    await reduce_capacity(dispatcher_client, period)

    assert await list_capacities(dispatcher_client, day) == [3, 4]


async def test_reduction_ignores_days_without_time_off(session, dispatcher_client, engineer, day):
    await create_slot(session, date=day, capacity=4)

    await reduce_capacity(dispatcher_client, build_period(engineer, day))

    assert await list_capacities(dispatcher_client, day) == [4]


async def test_reduced_day_offers_no_further_reduction(session, dispatcher_client, day, period):
    await create_slot(session, date=day, capacity=4)

    await reduce_capacity(dispatcher_client, period)

    [item] = await list_days(dispatcher_client)
    assert (item["isCapacityReduced"], item["canReduceCapacity"]) == (True, False)


async def test_concurrent_retries_reduce_once(session, dispatcher_client, day, period):
    await create_slot(session, date=day, capacity=9)

    await asyncio.gather(*(reduce_capacity(dispatcher_client, period) for _ in range(5)))

    assert await list_capacities(dispatcher_client, day) == [8]


async def test_each_absent_engineer_reduces_the_capacity(
    session, dispatcher_client, other_engineer, day, period
):
    await create_slot(session, date=day, capacity=4)
    other_period = build_period(other_engineer, day)
    await dispatcher_client.post("/time-off", json=other_period)

    await asyncio.gather(
        reduce_capacity(dispatcher_client, period), reduce_capacity(dispatcher_client, other_period)
    )

    assert await list_capacities(dispatcher_client, day) == [2]


async def test_weekly_template_preserves_a_reduction(
    session, settings, manager_client, day, reduced_template_slot
):
    await fill_booking_window(session, settings)

    assert await list_capacities(manager_client, day) == [3]


async def test_concurrent_cancellation_preserves_a_reduction(
    database, session, manager_client, day, period
):
    await save_template(manager_client, day, capacity=4)
    [slot] = await list_records(session, Slot, date=day)
    job = await create_service_request(session, slot=slot)
    # The reduction writes this table last, after it has locked the slot.
    await session.execute(text("LOCK TABLE time_off IN SHARE MODE"))

    reduction = await run_until_blocked(database, reduce_capacity(manager_client, period))
    cancellation = await run_until_blocked(
        database, post_status(manager_client, job.id, "cancelled")
    )
    await session.rollback()
    await asyncio.gather(reduction, cancellation)

    assert await list_capacities(manager_client, day) == [3]


async def test_reduced_slot_follows_a_template_change(manager_client, day, reduced_template_slot):
    await save_template(manager_client, day, capacity=6)

    assert await list_capacities(manager_client, day) == [5]


async def test_removal_restores_the_current_template_capacity(
    manager_client, engineer, day, reduced_template_slot
):
    await save_template(manager_client, day, capacity=0)

    await remove_day(manager_client, engineer, day)

    assert await list_capacities(manager_client, day) == [0]


async def test_repeated_removal_restores_only_the_reduced_slots_once(
    session, dispatcher_client, engineer, day, period
):
    await create_slot(session, date=day, capacity=4)
    await create_slot(session, date=day, capacity=4, booked=4, start_time=time(10))
    await reduce_capacity(dispatcher_client, period)

    await remove_day(dispatcher_client, engineer, day)
    await remove_day(dispatcher_client, engineer, day)

    assert await list_capacities(dispatcher_client, day) == [4, 4]


async def test_removal_with_to_date_restores_every_day(session, dispatcher_client, engineer, day):
    await create_slot(session, date=day, capacity=4)
    await create_slot(session, date=day + timedelta(days=1), capacity=4)
    period = build_period(engineer, day, 2)
    await dispatcher_client.post("/time-off", json=period)
    await reduce_capacity(dispatcher_client, period)

    await delete_period(dispatcher_client, period)

    assert [slot.capacity for slot in await list_records(session, Slot)] == [4, 4]
