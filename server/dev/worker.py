"""The development Celery worker, with beat in the same command."""

import time
from collections.abc import Callable
from contextlib import suppress

import psycopg
from celery import signals
from celery.beat import EmbeddedService
from kombu.utils.url import maybe_sanitize_url
from redis import Redis, RedisError

from coolside.core.settings import exit_on_invalid_settings
from coolside.tasks import build_periodic_tasks
from coolside.worker import create_celery_app
from dev.adapters import create_dev_adapters
from dev.logging import configure_console_logging
from dev.settings import DevSettings

CONNECT_TIMEOUT_SECONDS = 2
POLL_INTERVAL_SECONDS = 1


def is_redis_reachable(redis_url: str) -> bool:
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS) as client:
            return bool(client.ping())
    except RedisError:
        return False


def is_database_migrated(database_url: str) -> bool:
    try:
        with psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS) as connection:
            return connection.execute("SELECT 1 FROM alembic_version").rowcount > 0
    except psycopg.Error:
        return False


def wait_for_dependency(is_ready: Callable[[], bool], *, message: str) -> None:
    if not is_ready():
        print(message, flush=True)
    while not is_ready():
        time.sleep(POLL_INTERVAL_SECONDS)


def print_ready_message(**_: object) -> None:
    print("Background jobs are running.", flush=True)


def start_worker() -> None:
    configure_console_logging()
    with exit_on_invalid_settings():
        settings = DevSettings()
    wait_for_dependency(
        lambda: is_redis_reachable(settings.redis_url),
        message=f"Cannot reach Redis at REDIS_URL={maybe_sanitize_url(settings.redis_url)}. "
        "Start Redis, or set REDIS_URL to a running server. "
        "The app works meanwhile; background jobs wait.",
    )
    wait_for_dependency(
        lambda: is_database_migrated(settings.database_url),
        message="Waiting for the database, which `npm run dev:server` creates.",
    )
    app = create_celery_app(settings, build_periodic_tasks(settings, create_dev_adapters(settings)))
    signals.worker_ready.connect(print_ready_message)
    # EmbeddedService ignores `beat_scheduler`, and its default scheduler writes state files.
    EmbeddedService(app, thread=True, scheduler_cls=app.conf.beat_scheduler).start()
    app.Worker(quiet=True, redirect_stdouts=False).start()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        start_worker()
