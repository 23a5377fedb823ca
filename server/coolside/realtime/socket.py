import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from starlette.types import ASGIApp, Receive, Scope, Send

from coolside.auth.actor import Actor
from coolside.auth.service import authenticate_token
from coolside.core.errors import RateLimitError, UnauthorizedError, UnavailableError
from coolside.core.schemas import ApiModel
from coolside.realtime.hub import CloseCode, EventHub, Subscriber

AUTHENTICATION_TIMEOUT_SECONDS = 5


class AuthenticationMessage(ApiModel):
    token: str


class EventSocketMiddleware:
    """Serves the /events WebSocket ahead of routing, whose frames each open socket would keep."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket" and scope["path"] == "/events":
            await stream_events(WebSocket(scope, receive, send))
        else:
            await self._app(scope, receive, send)


async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_events(websocket)
        except (TimeoutError, UnavailableError, OperationalError):
            await websocket.close(CloseCode.RECONNECT)
        except (UnauthorizedError, ValidationError):
            await websocket.close(CloseCode.UNAUTHORIZED)
        except RateLimitError:
            await websocket.close(CloseCode.TOO_MANY_SOCKETS)


async def serve_events(websocket: WebSocket) -> None:
    hub: EventHub = websocket.app.state.event_hub
    token = await receive_token(websocket)
    subscriber = hub.subscribe(await authenticate_socket(websocket, token))
    disconnection = asyncio.create_task(wait_for_disconnection(websocket))
    disconnection.add_done_callback(lambda _: hub.unsubscribe(subscriber))
    try:
        # A sign-out or role change just before `subscribe` sent its event to no one.
        if await authenticate_socket(websocket, token) == subscriber.actor:
            await forward_messages(websocket, subscriber)
        if not disconnection.done():
            await websocket.close(CloseCode.RECONNECT)
    finally:
        disconnection.cancel()


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationMessage.model_validate_json(message.get("text") or "").token


async def wait_for_disconnection(websocket: WebSocket) -> None:
    """Discard the client's pings, which it sends only to detect a dead connection."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def authenticate_socket(websocket: WebSocket, token: str) -> Actor:
    async with websocket.app.state.database.open_session() as session:
        return await authenticate_token(session, websocket.app.state.settings, token=token)


async def forward_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    await websocket.send_json({"type": "ready"})
    while (message := await subscriber.messages.get()) is not None:
        await websocket.send_text(message)
