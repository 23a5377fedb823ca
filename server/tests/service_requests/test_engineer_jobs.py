from datetime import datetime, time, timedelta

import pytest

from tests.factories import FIRM_TIME_ZONE, create_service_request, create_slot, get_firm_date
from tests.helpers import get_json


@pytest.fixture
def create_job(session, engineer):
    async def create_own_job(day_offset, status="assigned", **fields):
        slot = await create_slot(session, date=get_firm_date(day_offset))
        return await create_service_request(
            session, status=status, engineer=engineer, slot=slot, **fields
        )

    return create_own_job


async def list_job_references(client, **parameters):
    page = await get_json(client, "/engineer/jobs", **parameters)
    return [item["reference"] for item in page["items"]]


async def test_open_jobs_start_with_the_overdue_ones(engineer_client, create_job):
    upcoming, overdue, due_today = [await create_job(day_offset) for day_offset in (3, -1, 0)]

    references = await list_job_references(engineer_client)

    assert references == [overdue.reference, due_today.reference, upcoming.reference]


@pytest.mark.parametrize("status", ["completed", "cancelled"])
async def test_open_jobs_omit_closed_jobs(engineer_client, create_job, status):
    await create_job(0, status)

    assert await list_job_references(engineer_client) == []


async def test_open_jobs_omit_other_engineers_jobs(session, engineer_client):
    await create_service_request(session, status="assigned")

    assert await list_job_references(engineer_client) == []


async def test_open_job_equals_its_detail(engineer_client, create_job):
    job = await create_job(0)

    page = await get_json(engineer_client, "/engineer/jobs")

    assert page["items"] == [await get_json(engineer_client, f"/requests/{job.id}")]


async def test_open_jobs_continue_from_the_cursor(engineer_client, create_job):
    await create_job(0)
    last_job = await create_job(1)

    cursor = (await get_json(engineer_client, "/engineer/jobs", limit=1))["nextCursor"]

    assert await list_job_references(engineer_client, cursor=cursor) == [last_job.reference]


async def test_overdue_jobs_count_as_due(engineer_client, create_job):
    for day_offset in (-1, 0, 1):
        await create_job(day_offset)

    counts = await get_json(engineer_client, "/engineer/job-counts")

    assert counts == {"dueCount": 2, "completedTodayCount": 0, "upcomingCount": 1}


async def test_completed_count_starts_at_the_firms_midnight(engineer_client, create_job):
    midnight = datetime.combine(get_firm_date(), time.min, FIRM_TIME_ZONE)
    await create_job(-1, "completed", completed_at=midnight - timedelta(seconds=1))
    await create_job(-1, "completed", completed_at=midnight)

    counts = await get_json(engineer_client, "/engineer/job-counts")

    assert counts == {"dueCount": 0, "completedTodayCount": 1, "upcomingCount": 0}


async def test_counts_omit_other_engineers_jobs(session, engineer_client):
    await create_service_request(session, status="assigned")
    await create_service_request(session, status="completed")

    counts = await get_json(engineer_client, "/engineer/job-counts")

    assert counts == {"dueCount": 0, "completedTodayCount": 0, "upcomingCount": 0}
