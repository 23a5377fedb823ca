from unittest.mock import ANY

import httpx
import pytest

from coolside.models.notification import Notification
from coolside.models.user import Role
from coolside.realtime.publishing import publish_request_change
from tests.factories import create_service_request, create_session_token, create_user
from tests.helpers import list_records, post_status
from tests.production import run_api_worker
from tests.realtime.sockets import (
    STARTUP_TIMEOUT_SECONDS,
    collect_events,
    receive_event,
)

POSITION = {"lat": 12.95, "lng": 77.62}


@pytest.fixture
async def job(session, customer, engineer):
    return await create_service_request(
        session, status="assigned", customer=customer, engineer=engineer
    )


@pytest.fixture
async def shared_job(job, engineer_client):
    (await post_status(engineer_client, job.id, "on_the_way")).raise_for_status()
    return job


async def report_position(engineer_client):
    (await engineer_client.post("/engineer/location", json=POSITION)).raise_for_status()


def build_request_event(job):
    return {"type": "request_changed", "requestId": str(job.id)}


async def test_event_caused_on_one_worker_reaches_a_socket_on_another(
    session, settings, open_socket, customer, engineer, job, tmp_path
):
    websocket = await open_socket(customer)
    token = await create_session_token(session, settings, engineer)

    with run_api_worker(settings, log_directory=tmp_path) as other_address:
        async with httpx.AsyncClient(
            base_url=f"http://{other_address}",
            headers={"Authorization": f"Bearer {token}"},
            timeout=STARTUP_TIMEOUT_SECONDS,
            trust_env=False,
        ) as client:
            (await post_status(client, job.id, "on_the_way")).raise_for_status()

    assert build_request_event(job) in await collect_events(session, websocket, customer)


async def test_rolled_back_transaction_sends_nothing(session, database, open_socket, customer, job):
    websocket = await open_socket(customer)

    async with database.open_session() as other_session:
        await publish_request_change(other_session, job)
        await other_session.rollback()

    assert await collect_events(session, websocket, customer) == []


async def test_transition_announces_the_notification_to_the_customer(
    session, open_socket, customer, engineer_client, job
):
    websocket = await open_socket(customer)

    await post_status(engineer_client, job.id, "on_the_way")

    [notification] = await list_records(session, Notification, user_id=customer.id)
    assert await collect_events(session, websocket, customer) == [
        {"type": "notification_created", "notificationId": str(notification.id)},
        build_request_event(job),
    ]


@pytest.mark.parametrize("role", ["engineer", "dispatcher", "manager"])
async def test_transition_reaches_the_staff_of_the_job(
    session, open_socket, engineer, dispatcher, manager, engineer_client, job, role
):
    user = {"engineer": engineer, "dispatcher": dispatcher, "manager": manager}[role]
    websocket = await open_socket(user)

    await post_status(engineer_client, job.id, "on_the_way")

    assert await collect_events(session, websocket, user) == [build_request_event(job)]


@pytest.mark.parametrize("role", ["customer", "dispatcher"])
async def test_position_reaches_the_customer_and_the_office(
    open_socket, customer, dispatcher, engineer, engineer_client, shared_job, role
):
    websocket = await open_socket({"customer": customer, "dispatcher": dispatcher}[role])

    await report_position(engineer_client)

    assert await receive_event(websocket) == {
        "type": "location_changed",
        "requestId": str(shared_job.id),
        "engineerId": str(engineer.id),
        "location": {"lat": 12.95, "lng": 77.62, "at": ANY},
    }


@pytest.mark.parametrize("role", [Role.CUSTOMER, Role.ENGINEER])
async def test_unrelated_user_receives_no_event_and_no_position(
    session, open_socket, engineer_client, job, role
):
    unrelated_user = await create_user(session, role=role)
    websocket = await open_socket(unrelated_user)

    await post_status(engineer_client, job.id, "on_the_way")
    await report_position(engineer_client)

    assert await collect_events(session, websocket, unrelated_user) == []


async def test_customer_receives_no_position_once_the_engineer_leaves_for_another_job(
    session, open_socket, customer, engineer, engineer_client, shared_job
):
    next_job = await create_service_request(session, status="assigned", engineer=engineer)
    websocket = await open_socket(customer)

    await post_status(engineer_client, next_job.id, "on_the_way")
    await report_position(engineer_client)

    assert await collect_events(session, websocket, customer) == [build_request_event(shared_job)]


async def test_reassignment_reaches_the_previous_engineer(
    session, open_socket, engineer, dispatcher_client, job
):
    next_engineer = await create_user(session, role=Role.ENGINEER)
    websocket = await open_socket(engineer)

    await dispatcher_client.put(
        f"/requests/{job.id}/engineer", json={"engineerId": str(next_engineer.id)}
    )

    assert build_request_event(job) in await collect_events(session, websocket, engineer)


@pytest.mark.parametrize(
    ("path", "body"),
    [("/units/{unit_id}", {"brand": "Voltas"}), ("/properties/{property_id}", {"label": "Shop"})],
)
async def test_edit_of_a_jobs_unit_or_property_reaches_its_engineer(
    session, open_socket, engineer, customer_client, job, path, body
):
    websocket = await open_socket(engineer)

    url = path.format(unit_id=job.unit_ids[0], property_id=job.property_id)
    (await customer_client.patch(url, json=body)).raise_for_status()

    assert await collect_events(session, websocket, engineer) == [build_request_event(job)]
