"""Runs the production entry points on loopback, for tests, the benchmark and the recovery test."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx
from pydantic import SecretStr

from coolside.core.settings import Settings

BUILD_DIRECTORY = Path(__file__).parents[2] / "build"
POLL_INTERVAL_SECONDS = 0.1
HTTP_CLIENT = httpx.Client(trust_env=False)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def wait_until(condition: Callable[[], bool], *, timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition={condition} is false: timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)


def is_responding(url: str) -> bool:
    try:
        return HTTP_CLIENT.get(url).is_success
    except httpx.TransportError:
        return False


def build_environment(settings: Settings, **variables: object) -> dict[str, str]:
    """Return an environment from which a production process reads `settings` and `variables`."""
    values = dict(settings) | variables
    return dict(os.environ) | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in values.items()
    }


def build_module_command(*arguments: str) -> list[str]:
    return [sys.executable, "-m", *arguments]


@contextmanager
def run_process(
    command: list[str], *, log_path: Path, environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` until the block ends, and then kill it and its children."""
    log_path.parent.mkdir(parents=True, exist_ok=True)
    with (
        log_path.open("w") as log,
        subprocess.Popen(
            command, env=environment, stdout=log, stderr=log, process_group=0
        ) as process,
    ):
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
