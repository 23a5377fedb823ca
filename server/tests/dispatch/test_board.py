from datetime import datetime, time

import pytest
import time_machine

from coolside.dispatch import board
from coolside.models.service_request import RequestStatus
from coolside.models.user import TimeOff
from tests.factories import FIRM_TIME_ZONE, get_firm_date, save_record
from tests.helpers import get_json


async def list_jobs(client, **parameters):
    return (await get_json(client, "/dispatch/jobs", **parameters))["items"]


async def list_references(client, **parameters):
    return [job["reference"] for job in await list_jobs(client, **parameters)]


async def get_queue_counts(client):
    summary = await get_json(client, "/dispatch/summary")
    return {queue["queue"]: queue["jobCount"] for queue in summary["queues"]}


async def test_counters_group_the_statuses_of_one_date(dispatcher_client, create_job, day):
    for status in RequestStatus:
        await create_job(status=status)
    await create_job(date=get_firm_date(5))

    summary = await get_json(dispatcher_client, "/dispatch/summary", date=day)

    assert summary["counts"] == {"unassigned": 1, "assigned": 1, "active": 2, "done": 1}


async def test_counters_without_a_date_cover_all_dates(dispatcher_client, create_job):
    await create_job(date=get_firm_date(1))
    await create_job(date=get_firm_date(5))

    assert (await get_json(dispatcher_client, "/dispatch/summary"))["counts"]["unassigned"] == 2


async def test_counting_stops_after_the_maximum(monkeypatch, dispatcher_client, create_job):
    monkeypatch.setattr(board, "MAX_COUNT", 1)
    for _ in range(3):
        await create_job()

    assert (await get_json(dispatcher_client, "/dispatch/summary"))["counts"]["unassigned"] == 2


async def test_summary_lists_each_date_with_unassigned_jobs(dispatcher_client, create_job, day):
    await create_job()
    await create_job()
    await create_job(status="assigned", date=get_firm_date(5))

    summary = await get_json(dispatcher_client, "/dispatch/summary")

    assert summary["unassignedDates"] == [day.isoformat()]


async def test_jobs_of_a_date_and_status_are_in_time_order(dispatcher_client, create_job, day):
    await create_job(number=1, hour=14)
    await create_job(number=2, hour=9)
    await create_job(status="assigned")
    await create_job(date=get_firm_date(5))

    references = await list_references(dispatcher_client, date=day, status="pending")

    assert references == ["CS-2", "CS-1"]


@pytest.mark.parametrize(
    ("status", "expected_references"),
    [("pending", ["CS-1", "CS-2"]), ("completed", ["CS-2", "CS-1"])],
)
async def test_all_dates_start_at_the_earliest_open_job_or_the_latest_closed_job(
    dispatcher_client, create_job, status, expected_references
):
    await create_job(number=1, status=status, date=get_firm_date(-9))
    await create_job(number=2, status=status, date=get_firm_date(-3))

    assert await list_references(dispatcher_client, status=status) == expected_references


async def test_open_jobs_continue_from_the_cursor(dispatcher_client, create_job):
    await create_job(number=1, hour=11)
    await create_job(number=2, hour=9)
    await create_job(number=3, hour=9)
    page = await get_json(dispatcher_client, "/dispatch/jobs", status="pending", limit=1)

    references = await list_references(
        dispatcher_client, status="pending", cursor=page["nextCursor"]
    )

    assert references == ["CS-3", "CS-1"]


async def test_jobs_are_filtered_by_engineer(
    dispatcher_client, create_job, engineer, other_engineer
):
    await create_job(number=1, engineer=engineer)
    await create_job(number=2, engineer=other_engineer)

    assert await list_references(dispatcher_client, engineerId=engineer.id) == ["CS-1"]


@pytest.mark.parametrize(
    ("status", "local_time", "expected_is_late"),
    [
        ("assigned", time(10, 59), False),
        ("pending", time(11, 1), True),
        ("assigned", time(11, 1), True),
        ("on_the_way", time(11, 1), True),
        ("in_progress", time(11, 1), False),
        ("cancelled", time(11, 1), False),
    ],
)
async def test_job_is_late_when_its_slot_ends_before_work_starts(
    dispatcher_client, create_job, day, status, local_time, expected_is_late
):
    await create_job(status=status, hour=9)

    with time_machine.travel(datetime.combine(day, local_time, FIRM_TIME_ZONE)):
        [job] = await list_jobs(dispatcher_client)

    assert job["isLate"] is expected_is_late


async def test_overdue_queue_has_the_unfinished_jobs_of_earlier_days(dispatcher_client, create_job):
    for status in RequestStatus:
        await create_job(status=status, date=get_firm_date(-1))
    await create_job()

    jobs = await list_jobs(dispatcher_client, queue="overdue")

    assert [job["status"] for job in jobs] == ["pending", "assigned", "on_the_way", "in_progress"]


async def test_summary_counts_a_queue_and_includes_its_first_two_jobs(
    dispatcher_client, create_job
):
    for number in (1, 2, 3):
        await create_job(number=number, date=get_firm_date(-number))

    [queue] = (await get_json(dispatcher_client, "/dispatch/summary"))["queues"]

    assert queue["jobCount"] == 3
    assert [job["reference"] for job in queue["firstJobs"]] == ["CS-3", "CS-2"]


async def test_only_open_jobs_on_the_engineers_day_off_are_flagged(
    session, dispatcher_client, create_job, day, engineer, other_engineer
):
    await create_job(number=1, engineer=engineer)
    await create_job(engineer=engineer, status="completed")
    await create_job(engineer=engineer, date=get_firm_date(5))
    await create_job(engineer=other_engineer)
    await save_record(session, TimeOff(engineer_id=engineer.id, date=day))

    jobs = await list_jobs(dispatcher_client)

    assert [job["reference"] for job in jobs if job["isEngineerOff"]] == ["CS-1"]
    assert await get_queue_counts(dispatcher_client) == {"engineer_off": 1}


async def test_unresolved_job_is_in_the_follow_up_queue(dispatcher_client, create_job):
    await create_job(status="completed", outcome="no_access", needs_follow_up=True)
    await create_job(status="completed")

    assert await get_queue_counts(dispatcher_client) == {"follow_up": 1}


async def test_dismissed_job_leaves_the_follow_up_queue(dispatcher_client, create_job):
    job = await create_job(status="completed", outcome="no_access", needs_follow_up=True)

    await dispatcher_client.post(f"/requests/{job.id}/follow-up-dismissal")

    assert await get_queue_counts(dispatcher_client) == {}
