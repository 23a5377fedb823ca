from collections.abc import Mapping
from secrets import token_hex
from time import perf_counter

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars, clear_contextvars

from coolside.core.error_handlers import build_error_response
from coolside.core.errors import ApiError

MAX_BODY_BYTES = 64 * 1024

logger = structlog.get_logger()


class AccessLogMiddleware:
    """Logs each HTTP request under an id that the response carries in `X-Request-Id`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        http_request_id = token_hex(8)
        clear_contextvars()
        bind_contextvars(http_request_id=http_request_id)
        start_seconds = perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"].append((b"x-request-id", http_request_id.encode()))
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("unhandled_error")
            if status_code is None:
                error = ApiError(f"unhandled error: http_request_id={http_request_id}")
                await build_error_response(error)(scope, receive, send_with_request_id)

        # The route's template is logged because a URL can contain search text or a signature.
        logger.info(
            "http_request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status_code=status_code,
            duration_ms=round((perf_counter() - start_seconds) * 1000, 1),
        )


class BodyLimitMiddleware:
    """Refuses an oversized body before it is buffered, in the API's error format."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        max_bytes = self._max_bytes_by_path.get(scope["path"], MAX_BODY_BYTES)
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            # While it reads a body, FastAPI turns every other exception type into a 400.
            if size_bytes > max_bytes:
                raise HTTPException(413, f"size_bytes={size_bytes} exceeds max_bytes={max_bytes}")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", "0")))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
