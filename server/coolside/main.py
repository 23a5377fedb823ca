"""The production API: `python -m coolside.main`."""

import gc
from typing import Any

import uvicorn
from fastapi import FastAPI

from coolside.adapters import create_production_adapters
from coolside.app import create_app
from coolside.core.logging import configure_logging
from coolside.core.settings import (
    ListenSettings,
    Settings,
    exit_on_invalid_settings,
)

UVICORN_OPTIONS: dict[str, Any] = {
    "access_log": False,
    # Longer than the idle timeouts of clients and proxies, which would reuse a closing connection.
    "timeout_keep_alive": 75,
    "log_config": None,
    "server_header": False,
    "timeout_graceful_shutdown": 20,
    "ws_max_size": 4096,
    # Compression doubles the memory of each socket.
    "ws_per_message_deflate": False,
}


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    app = create_app(settings, create_production_adapters(settings))
    # Otherwise each full collection scans every imported object, which stalls all requests.
    gc.freeze()
    return app


def serve_app(factory_path: str, **uvicorn_options: Any) -> None:
    settings = ListenSettings()
    uvicorn.run(
        factory_path,
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        workers=settings.api_worker_count,
        **UVICORN_OPTIONS | uvicorn_options,
    )


if __name__ == "__main__":
    with exit_on_invalid_settings():
        create_production_app()
    serve_app("coolside.main:create_production_app")
