from math import dist

import pytest

from coolside.core.clock import get_current_time
from coolside.dispatch.ranking import convert_to_point
from coolside.models.property import Property
from coolside.models.user import Role, TimeOff
from tests.factories import create_user, get_firm_date, save_record
from tests.helpers import get_json


async def get_ranking(client, job):
    return await get_json(client, f"/dispatch/jobs/{job.id}/ranking")


async def list_ranked_names(client, job):
    return [engineer["name"] for engineer in (await get_ranking(client, job))["engineers"]]


async def test_free_engineer_ranks_before_a_nearer_busy_one(
    dispatcher_client, create_job, engineer, other_engineer
):
    await create_job(engineer=engineer, hour=9, distance_km=1)
    await create_job(engineer=other_engineer, hour=14, distance_km=20)
    job = await create_job(hour=9)

    assert await list_ranked_names(dispatcher_client, job) == ["Divya Nair", "Arun Kumar"]


async def test_nearer_engineer_ranks_before_one_with_fewer_jobs(
    dispatcher_client, create_job, engineer, other_engineer
):
    await create_job(engineer=engineer, hour=11, distance_km=5)
    await create_job(engineer=other_engineer, hour=11, distance_km=9)
    await create_job(engineer=other_engineer, hour=14, distance_km=1)
    job = await create_job(hour=9)

    assert await list_ranked_names(dispatcher_client, job) == ["Divya Nair", "Arun Kumar"]


async def test_fewer_jobs_decide_between_similar_distances(
    dispatcher_client, create_job, engineer, other_engineer
):
    await create_job(engineer=engineer, hour=11, distance_km=1)
    await create_job(engineer=engineer, hour=14, distance_km=1)
    await create_job(engineer=other_engineer, hour=11, distance_km=1.03)
    job = await create_job(hour=9)

    assert await list_ranked_names(dispatcher_client, job) == ["Divya Nair", "Arun Kumar"]


async def test_fit_describes_the_engineers_other_jobs_that_day(
    dispatcher_client, create_job, engineer
):
    await create_job(engineer=engineer, hour=14, distance_km=6.8)
    await create_job(engineer=engineer, hour=11, distance_km=1.1)
    await create_job(engineer=engineer, hour=9, status="cancelled")
    await create_job(engineer=engineer, hour=9, date=get_firm_date(5))

    [fit] = (await get_ranking(dispatcher_client, await create_job(hour=9)))["engineers"]

    assert fit == {
        "id": str(engineer.id),
        "name": "Arun Kumar",
        "jobCount": 2,
        "isBusy": False,
        "distanceMeters": 1100,
        "bookedStartTimes": ["11:00", "14:00"],
    }


@pytest.mark.parametrize(("hour", "expected_is_busy"), [(7, False), (8, True), (11, False)])
async def test_engineer_is_busy_only_when_the_slots_overlap(
    dispatcher_client, create_job, engineer, hour, expected_is_busy
):
    await create_job(engineer=engineer, hour=hour)

    [fit] = (await get_ranking(dispatcher_client, await create_job(hour=9)))["engineers"]

    assert fit["isBusy"] is expected_is_busy


async def test_distance_without_other_jobs_is_from_the_office(
    dispatcher_client, create_job, engineer
):
    [fit] = (await get_ranking(dispatcher_client, await create_job(distance_km=3)))["engineers"]

    assert fit["distanceMeters"] == 3000


async def test_job_of_an_erased_account_is_still_counted(
    session, dispatcher_client, create_job, engineer
):
    completed_job = await create_job(engineer=engineer, status="completed")
    site = await session.get_one(Property, completed_job.property_id)
    site.lat = site.lng = None
    await session.commit()

    [fit] = (await get_ranking(dispatcher_client, await create_job()))["engineers"]

    assert fit["jobCount"] == 1


async def test_engineer_who_is_off_is_listed_as_absent(
    session, dispatcher_client, create_job, day, engineer, other_engineer
):
    await save_record(session, TimeOff(engineer_id=engineer.id, date=day))

    ranking = await get_ranking(dispatcher_client, await create_job())

    assert [item["name"] for item in ranking["engineers"]] == ["Divya Nair"]
    assert [item["name"] for item in ranking["absentEngineers"]] == ["Arun Kumar"]


async def test_engineer_pending_deletion_is_not_ranked(session, dispatcher_client, create_job):
    await create_user(session, role=Role.ENGINEER, deletion_requested_at=get_current_time())

    assert await list_ranked_names(dispatcher_client, await create_job()) == []


async def test_current_engineer_is_not_ranked_for_reassignment(
    dispatcher_client, create_job, engineer, other_engineer
):
    job = await create_job(engineer=engineer)

    assert await list_ranked_names(dispatcher_client, job) == ["Divya Nair"]


async def test_ranking_lists_the_start_times_of_the_day(dispatcher_client, create_job):
    await create_job(hour=14)
    await create_job(hour=16, date=get_firm_date(5))

    ranking = await get_ranking(dispatcher_client, await create_job(hour=9))

    assert ranking["startTimes"] == ["09:00", "14:00"]


def test_distance_across_the_antimeridian_is_short():
    distance_meters = dist(convert_to_point(60, 179.99), convert_to_point(60, -179.99))

    assert round(distance_meters) == 1112
