from datetime import timedelta
from unittest.mock import ANY

import pytest

from coolside.core.clock import get_current_time
from coolside.models.engineer_location import EngineerLocation
from coolside.models.user import Role
from tests.factories import create_service_request, create_user
from tests.helpers import get_error, get_json, list_records, post_status

EXPECTED_LOCATION = {"lat": 12.95, "lng": 77.62, "at": ANY}


async def post_position(client, **fields):
    return await client.post("/engineer/location", json={"lat": 12.95, "lng": 77.62, **fields})


async def put_sharing(client, job):
    return await client.put("/engineer/location-sharing", json={"requestId": str(job.id)})


async def get_location(client, job):
    return (await get_json(client, f"/requests/{job.id}/location"))["location"]


@pytest.fixture
async def job(session, customer, engineer):
    return await create_service_request(
        session, status="assigned", customer=customer, engineer=engineer
    )


@pytest.fixture
async def tracked_job(job, engineer_client):
    """On the way, with one reported position."""
    (await post_status(engineer_client, job.id, "on_the_way")).raise_for_status()
    (await post_position(engineer_client)).raise_for_status()
    return job


@pytest.fixture
async def next_engineer_client(session, create_client, dispatcher_client, tracked_job):
    """The client of the engineer to whom `tracked_job` has been reassigned."""
    next_engineer = await create_user(session, role=Role.ENGINEER)
    response = await dispatcher_client.put(
        f"/requests/{tracked_job.id}/engineer", json={"engineerId": str(next_engineer.id)}
    )
    response.raise_for_status()
    return await create_client(next_engineer)


@pytest.fixture
async def second_job(session, engineer, engineer_client, tracked_job):
    """Another customer's job, for which the engineer left after `tracked_job`."""
    second_job = await create_service_request(session, status="assigned", engineer=engineer)
    (await post_status(engineer_client, second_job.id, "on_the_way")).raise_for_status()
    return second_job


async def test_engineer_shares_with_no_job_before_on_the_way(engineer_client, job):
    assert await get_json(engineer_client, "/engineer/location-sharing") == {"job": None}


async def test_on_the_way_starts_sharing_with_that_job(engineer_client, tracked_job):
    assert await get_json(engineer_client, "/engineer/location-sharing") == {
        "job": {"requestId": str(tracked_job.id), "destination": {"lat": 12.97, "lng": 77.64}}
    }


async def test_position_is_refused_before_on_the_way(engineer_client, job):
    assert get_error(await post_position(engineer_client)) == (409, "not_sharing_location")


async def test_location_is_null_before_the_first_position(customer_client, engineer_client, job):
    await post_status(engineer_client, job.id, "on_the_way")

    assert await get_location(customer_client, job) is None


async def test_job_can_start_without_any_position(engineer_client, job):
    await post_status(engineer_client, job.id, "on_the_way")

    response = await post_status(engineer_client, job.id, "in_progress")

    assert response.json()["status"] == "in_progress"


async def test_customer_gets_the_latest_position(customer_client, engineer_client, tracked_job):
    await post_position(engineer_client, lat=12.96)

    assert await get_location(customer_client, tracked_job) == EXPECTED_LOCATION | {"lat": 12.96}


@pytest.mark.parametrize(
    ("age_seconds", "expected_location"), [(100, EXPECTED_LOCATION), (121, None)]
)
async def test_position_is_served_for_120_seconds(
    time_machine, customer_client, tracked_job, age_seconds, expected_location
):
    time_machine.move_to(get_current_time() + timedelta(seconds=age_seconds))

    assert await get_location(customer_client, tracked_job) == expected_location


@pytest.mark.parametrize("role", [Role.CUSTOMER, Role.ENGINEER])
async def test_position_is_forbidden_to_an_unrelated_user(
    session, create_client, tracked_job, role
):
    client = await create_client(await create_user(session, role=role))

    response = await client.get(f"/requests/{tracked_job.id}/location")

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("fields", [{"lat": 90.1}, {"lng": -180.1}, {"lat": None}, {"lat": "NaN"}])
async def test_invalid_coordinates_return_422(engineer_client, tracked_job, fields):
    response = await post_position(engineer_client, **fields)

    assert response.status_code == 422


async def test_start_deletes_the_position(session, engineer_client, tracked_job):
    await post_status(engineer_client, tracked_job.id, "in_progress")

    assert await list_records(session, EngineerLocation) == []


async def test_reassignment_deletes_the_position(session, next_engineer_client):
    assert await list_records(session, EngineerLocation) == []


async def test_previous_engineer_is_refused_after_reassignment(
    engineer_client, next_engineer_client
):
    assert get_error(await post_position(engineer_client)) == (409, "not_sharing_location")


async def test_previous_engineer_cannot_resume_sharing(
    engineer_client, tracked_job, next_engineer_client
):
    assert get_error(await put_sharing(engineer_client, tracked_job)) == (403, "forbidden")


async def test_next_engineer_is_not_tracked_until_they_share(next_engineer_client):
    assert await get_json(next_engineer_client, "/engineer/location-sharing") == {"job": None}


async def test_next_engineer_is_tracked_after_they_share(
    customer_client, tracked_job, next_engineer_client
):
    await put_sharing(next_engineer_client, tracked_job)

    await post_position(next_engineer_client)

    assert await get_location(customer_client, tracked_job) == EXPECTED_LOCATION


async def test_sharing_is_refused_for_a_job_that_is_not_on_the_way(engineer_client, job):
    assert get_error(await put_sharing(engineer_client, job)) == (409, "not_sharing_location")


async def test_sharing_again_with_the_same_job_keeps_the_position(
    customer_client, engineer_client, tracked_job
):
    (await put_sharing(engineer_client, tracked_job)).raise_for_status()

    assert await get_location(customer_client, tracked_job) == EXPECTED_LOCATION


async def test_position_is_served_only_for_the_job_chosen_last(
    dispatcher_client, engineer_client, tracked_job, second_job
):
    await post_position(engineer_client)

    assert await get_location(dispatcher_client, tracked_job) is None
    assert await get_location(dispatcher_client, second_job) == EXPECTED_LOCATION


async def test_second_job_does_not_get_a_position_from_the_first_trip(
    dispatcher_client, second_job
):
    assert await get_location(dispatcher_client, second_job) is None


async def test_office_lists_each_recent_position(dispatcher_client, engineer, tracked_job):
    page = await get_json(dispatcher_client, "/engineer-locations")

    assert page["items"] == [
        EXPECTED_LOCATION | {"engineerId": str(engineer.id), "requestId": str(tracked_job.id)}
    ]


async def test_office_list_omits_a_stale_position(time_machine, dispatcher_client, tracked_job):
    time_machine.move_to(get_current_time() + timedelta(seconds=121))

    assert (await get_json(dispatcher_client, "/engineer-locations"))["items"] == []
