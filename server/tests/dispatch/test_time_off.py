import pytest

from coolside.models.user import TimeOff
from tests.dispatch.helpers import build_period, delete_period, list_days, remove_day
from tests.factories import get_firm_date, save_record
from tests.helpers import get_error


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


async def test_removal_with_to_date_keeps_only_the_later_days(dispatcher_client, engineer, day):
    period = build_period(engineer, day, 3)
    await dispatcher_client.post("/time-off", json=period)

    await delete_period(dispatcher_client, build_period(engineer, day, 2))

    assert [item["date"] for item in await list_days(dispatcher_client)] == [period["toDate"]]


async def test_removal_keeps_another_engineers_days(dispatcher_client, other_engineer, day, period):
    await dispatcher_client.post("/time-off", json=build_period(other_engineer, day))

    await delete_period(dispatcher_client, period)

    assert [item["engineerName"] for item in await list_days(dispatcher_client)] == ["Divya Nair"]


async def test_removal_returns_422_when_to_date_is_earlier(dispatcher_client, engineer, day):
    response = await delete_period(dispatcher_client, build_period(engineer, day, 0))

    assert get_error(response) == (422, "invalid_input")
