import pytest

from coolside.models.user import Role
from dev.simulated_engineers import move_engineers
from tests.factories import create_service_request, create_user
from tests.helpers import get_json, post_status


@pytest.fixture
def start_trip(session, create_client):
    """Return a function that puts a new engineer with `subject` on the way to 12.97, 77.64."""

    async def start_engineer_trip(subject):
        engineer = await create_user(session, role=Role.ENGINEER, auth_subject=f"test:{subject}")
        job = await create_service_request(session, status="assigned", engineer=engineer)
        await post_status(await create_client(engineer), job.id, "on_the_way")
        return job

    return start_engineer_trip


async def test_simulated_engineer_is_halfway_at_half_the_steps(
    session, settings, dispatcher_client, start_trip
):
    job = await start_trip("engineer-3")

    await move_engineers(session, settings, remaining_fraction=0.5)

    location = (await get_json(dispatcher_client, f"/requests/{job.id}/location"))["location"]
    assert (location["lat"], location["lng"]) == pytest.approx((12.9625, 77.632))


async def test_engineer_with_a_test_login_is_not_simulated(
    session, settings, dispatcher_client, start_trip
):
    job = await start_trip("engineer")

    await move_engineers(session, settings, remaining_fraction=0.5)

    assert await get_json(dispatcher_client, f"/requests/{job.id}/location") == {"location": None}
