import asyncio
from datetime import time, timedelta

import pytest
from sqlalchemy import text

from coolside.models.slot import Slot
from coolside.models.user import TimeOff
from coolside.slots.template import fill_booking_window
from tests.factories import create_service_request, create_slot, get_firm_date, save_record
from tests.helpers import get_error, get_json, list_records, post_status
from tests.locks import run_until_blocked


def build_period(engineer, day, day_count=1):
    to_date = day + timedelta(days=day_count - 1)
    return {"engineerId": str(engineer.id), "fromDate": str(day), "toDate": str(to_date)}


@pytest.fixture
async def period(dispatcher_client, engineer, day):
    """One saved day off."""
    period = build_period(engineer, day)
    await dispatcher_client.post("/time-off", json=period)
    return period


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


async def remove_day(client, engineer, day):
    (await client.delete(f"/engineers/{engineer.id}/time-off/{day}")).raise_for_status()


async def list_days(client):
    return (await get_json(client, "/time-off"))["items"]


async def list_capacities(client, day):
    page = await get_json(client, "/slots", fromDate=day, toDate=day)
    return [slot["capacity"] for slot in page["items"]]


async def test_added_period_returns_each_day_with_its_open_jobs(
    dispatcher_client, create_job, engineer, day
):
    await create_job(engineer=engineer)
    await create_job(engineer=engineer, status="completed")

    response = await dispatcher_client.post("/time-off", json=build_period(engineer, day, 3))

    assert [item["openJobCount"] for item in response.json()["items"]] == [1, 0, 0]


async def test_overlapping_period_adds_only_the_missing_days(
    dispatcher_client, engineer, day, period
):
    await dispatcher_client.post("/time-off", json=build_period(engineer, day, 2))

    assert len(await list_days(dispatcher_client)) == 2


@pytest.mark.parametrize(("day_count", "expected_status"), [(0, 422), (90, 201), (91, 422)])
async def test_period_lasts_from_1_to_90_days(
    dispatcher_client, engineer, day, day_count, expected_status
):
    body = build_period(engineer, day, day_count)

    assert (await dispatcher_client.post("/time-off", json=body)).status_code == expected_status


async def test_period_in_the_past_returns_422(dispatcher_client, engineer):
    body = build_period(engineer, get_firm_date(-1))

    response = await dispatcher_client.post("/time-off", json=body)

    assert get_error(response) == (422, "time_off_in_past")


async def test_period_for_a_customer_returns_422(dispatcher_client, customer, day):
    response = await dispatcher_client.post("/time-off", json=build_period(customer, day))

    assert get_error(response) == (422, "not_an_engineer")


async def test_list_omits_past_days(session, dispatcher_client, engineer):
    await save_record(session, TimeOff(engineer_id=engineer.id, date=get_firm_date(-1)))

    assert await list_days(dispatcher_client) == []


async def test_removed_day_leaves_the_list(dispatcher_client, engineer, day, period):
    await remove_day(dispatcher_client, engineer, day)

    assert await list_days(dispatcher_client) == []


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
