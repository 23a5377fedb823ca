import pytest

from coolside.models.engineer_location import EngineerLocation
from coolside.models.user import Role, TimeOff
from tests.factories import create_service_request, create_user, save_record
from tests.helpers import get_error, get_json, list_notification_kinds, list_records, post_status


@pytest.fixture
async def new_engineer(session):
    return await create_user(session, name="Imran Shah", role=Role.ENGINEER)


@pytest.fixture
async def job(session, customer, engineer):
    return await create_service_request(
        session, status="assigned", customer=customer, engineer=engineer
    )


async def put_engineer(client, job, engineer):
    return await client.put(f"/requests/{job.id}/engineer", json={"engineerId": str(engineer.id)})


@pytest.mark.parametrize("status", ["assigned", "on_the_way", "in_progress"])
async def test_reassign_changes_the_engineer_and_keeps_the_status(
    session, dispatcher_client, new_engineer, status
):
    job = await create_service_request(session, status=status)

    detail = (await put_engineer(dispatcher_client, job, new_engineer)).json()

    assert (detail["engineerName"], detail["status"]) == ("Imran Shah", status)


@pytest.mark.parametrize("status", ["pending", "completed", "cancelled"])
async def test_reassign_returns_409_without_an_open_assignment(
    session, dispatcher_client, new_engineer, status
):
    job = await create_service_request(session, status=status)

    response = await put_engineer(dispatcher_client, job, new_engineer)

    assert get_error(response) == (409, "not_reassignable")


async def test_customer_timeline_has_the_new_engineers_first_name(
    customer_client, dispatcher_client, job, new_engineer
):
    await put_engineer(dispatcher_client, job, new_engineer)

    [event] = (await get_json(customer_client, f"/requests/{job.id}"))["scheduleEvents"]

    assert (event["kind"], event["engineerName"]) == ("reassigned", "Imran")


async def test_reassign_notifies_the_customer_and_both_engineers(
    session, customer, engineer, dispatcher_client, job, new_engineer
):
    await put_engineer(dispatcher_client, job, new_engineer)

    assert await list_notification_kinds(session, customer) == ["reassigned"]
    assert await list_notification_kinds(session, engineer) == ["job_removed"]
    assert await list_notification_kinds(session, new_engineer) == ["job_assigned"]


async def test_previous_engineer_loses_access_after_reassignment(
    dispatcher_client, engineer_client, job, new_engineer
):
    await put_engineer(dispatcher_client, job, new_engineer)

    assert get_error(await engineer_client.get(f"/requests/{job.id}")) == (403, "forbidden")


async def test_reassign_on_the_way_leaves_no_engineer_tracked(
    session, dispatcher_client, engineer_client, job, new_engineer
):
    (await post_status(engineer_client, job.id, "on_the_way")).raise_for_status()

    await put_engineer(dispatcher_client, job, new_engineer)

    assert await list_records(session, EngineerLocation) == []


async def test_reassign_to_the_same_engineer_writes_nothing(dispatcher_client, job, engineer):
    assert (await put_engineer(dispatcher_client, job, engineer)).json()["scheduleEvents"] == []


async def test_reassign_returns_409_when_engineer_has_time_off(
    session, dispatcher_client, job, new_engineer
):
    await save_record(session, TimeOff(engineer_id=new_engineer.id, date=job.date))

    response = await put_engineer(dispatcher_client, job, new_engineer)

    assert get_error(response) == (409, "engineer_off")


async def test_reassign_returns_422_when_user_is_not_an_engineer(dispatcher_client, job, manager):
    response = await put_engineer(dispatcher_client, job, manager)

    assert get_error(response) == (422, "not_an_engineer")
