"""Opens and reads the WebSockets of an API worker."""

import asyncio
import json
from contextlib import suppress
from uuid import uuid4

from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from coolside.core.events import ContractChangedEvent, publish_event
from dev.processes import POLL_INTERVAL_SECONDS

STARTUP_TIMEOUT_SECONDS = 60
RECEIVE_TIMEOUT_SECONDS = 15


def connect_socket(address):
    return connect(f"ws://{address}/events", open_timeout=STARTUP_TIMEOUT_SECONDS, proxy=None)


async def send_token(address, token):
    websocket = await connect_socket(address)
    await websocket.send(json.dumps({"token": token}))
    return websocket


async def subscribe_to_events(address, token):
    """Reconnect, as the app does, until the worker's listener is connected."""
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while True:
            websocket = await send_token(address, token)
            with suppress(ConnectionClosed):
                assert await receive_event(websocket) == {"type": "ready"}
                return websocket
            assert websocket.close_code == 4000
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def receive_event(websocket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())


async def collect_events(session, websocket, user):
    """Return every event committed so far. Events keep their order, so a sentinel ends the list."""
    sentinel = ContractChangedEvent(contract_id=uuid4())
    await publish_event(session, sentinel, user_ids=[user.id])
    await session.commit()
    events = []
    while (event := await receive_event(websocket)) != sentinel.model_dump(mode="json"):
        events.append(event)
    return events


async def receive_close_code(websocket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        await websocket.wait_closed()
    return websocket.close_code
