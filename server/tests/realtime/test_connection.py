import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import text

from coolside.core.events import NOTIFY_STATEMENT
from coolside.realtime.publishing import publish_request_change
from tests.factories import create_service_request, create_session_token
from tests.realtime.sockets import (
    RECEIVE_TIMEOUT_SECONDS,
    collect_events,
    connect_socket,
    receive_close_code,
    receive_event,
    send_token,
)


@pytest.fixture
async def customer_token(session, settings, customer):
    return await create_session_token(session, settings, customer)


async def sign_out(client, token):
    response = await client.delete("/auth/session", headers={"Authorization": f"Bearer {token}"})
    response.raise_for_status()


async def demote_user(manager_client, user):
    response = await manager_client.put(f"/users/{user.id}/role", json={"role": "customer"})
    response.raise_for_status()


async def publish_new_request(session, customer=None):
    """Return the event that the sockets receive."""
    service_request = await create_service_request(session, customer=customer)
    await publish_request_change(session, service_request)
    await session.commit()
    return {"type": "request_changed", "requestId": str(service_request.id)}


async def disconnect_listener(session):
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )


async def test_invalid_token_closes_the_socket_with_4401(worker_address):
    websocket = await send_token(worker_address, "not-a-token")

    assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["not json", "{}", b"\x00", '{"token": "\\ud800"}'])
async def test_malformed_first_message_closes_the_socket_with_4401(worker_address, message):
    websocket = await connect_socket(worker_address)

    await websocket.send(message)

    assert await receive_close_code(websocket) == 4401


async def test_oversized_message_closes_the_socket_with_1009(worker_address):
    websocket = await send_token(worker_address, "x" * 5000)

    assert await receive_close_code(websocket) == 1009


async def test_socket_that_sends_no_token_is_closed(app, monkeypatch):
    monkeypatch.setattr("coolside.realtime.socket.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    client_messages = asyncio.Queue()
    client_messages.put_nowait({"type": "websocket.connect"})
    send = AsyncMock()

    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        await app({"type": "websocket", "path": "/events"}, client_messages.get, send)

    send.assert_awaited_with({"type": "websocket.close", "code": 4000, "reason": ""})


async def test_ping_leaves_the_socket_open(session, open_socket, customer):
    websocket = await open_socket(customer)
    await websocket.send('{"type": "ping"}')

    expected_event = await publish_new_request(session, customer)

    assert await receive_event(websocket) == expected_event


async def test_sign_out_closes_the_socket(anonymous_client, open_socket, customer, customer_token):
    websocket = await open_socket(customer, customer_token)

    await sign_out(anonymous_client, customer_token)

    assert await receive_event(websocket) == {"type": "account_changed"}
    assert await receive_close_code(websocket) == 4000


async def test_signed_out_token_is_refused_with_4401(
    anonymous_client, worker_address, customer_token
):
    await sign_out(anonymous_client, customer_token)

    websocket = await send_token(worker_address, customer_token)

    assert await receive_close_code(websocket) == 4401


async def test_role_change_closes_the_socket(manager_client, open_socket, dispatcher):
    websocket = await open_socket(dispatcher)

    await demote_user(manager_client, dispatcher)

    assert await receive_event(websocket) == {"type": "account_changed"}
    assert await receive_close_code(websocket) == 4000


async def test_demoted_dispatcher_reconnects_without_the_office_events(
    session, settings, manager_client, open_socket, dispatcher
):
    token = await create_session_token(session, settings, dispatcher)
    await demote_user(manager_client, dispatcher)
    websocket = await open_socket(dispatcher, token)

    await publish_new_request(session)

    assert await collect_events(session, websocket, dispatcher) == []


async def test_deletion_request_closes_the_sockets_of_other_sessions(
    customer_client, open_socket, customer
):
    websocket = await open_socket(customer)

    (await customer_client.post("/me/deletion", json={})).raise_for_status()

    assert await receive_close_code(websocket) == 4000


async def test_eleventh_socket_of_a_user_is_refused_with_4429(
    worker_address, open_socket, customer, customer_token
):
    for _ in range(10):
        await open_socket(customer, customer_token)

    websocket = await send_token(worker_address, customer_token)

    assert await receive_close_code(websocket) == 4429


async def test_closed_sockets_do_not_count_toward_the_limit(
    worker_address, open_socket, customer, customer_token
):
    for _ in range(10):
        await (await open_socket(customer, customer_token)).close()

    async with await send_token(worker_address, customer_token) as websocket:
        assert await receive_event(websocket) == {"type": "ready"}


async def test_listener_disconnection_closes_the_sockets(session, open_socket, customer):
    websocket = await open_socket(customer)

    await disconnect_listener(session)

    assert await receive_close_code(websocket) == 4000


async def test_events_resume_after_the_listener_reconnects(session, open_socket, customer):
    first_websocket = await open_socket(customer)
    await disconnect_listener(session)
    await receive_close_code(first_websocket)
    websocket = await open_socket(customer)

    expected_event = await publish_new_request(session, customer)

    assert await receive_event(websocket) == expected_event


async def test_malformed_payload_does_not_interrupt_delivery(session, open_socket, customer):
    websocket = await open_socket(customer)
    await session.execute(NOTIFY_STATEMENT, {"payload": "not json"})

    expected_event = await publish_new_request(session, customer)

    assert await receive_event(websocket) == expected_event
