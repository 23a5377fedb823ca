"""The development Celery worker, with beat in the same command."""

import time
from contextlib import suppress

from celery.beat import EmbeddedService
from kombu.utils.url import maybe_sanitize_url
from redis import Redis, RedisError

from coolside.tasks import build_periodic_tasks
from coolside.worker import create_celery_app
from dev.adapters import create_dev_adapters
from dev.logging import configure_console_logging
from dev.settings import DevSettings

REDIS_POLL_INTERVAL_SECONDS = 2


def is_redis_reachable(redis_url: str) -> bool:
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=2) as client:
            return bool(client.ping())
    except RedisError:
        return False


def wait_for_redis(redis_url: str) -> None:
    if is_redis_reachable(redis_url):
        return
    print(
        f"Cannot reach Redis at REDIS_URL={maybe_sanitize_url(redis_url)}. Start Redis, or set "
        "REDIS_URL to a running server. The app works meanwhile; background jobs wait.",
        flush=True,
    )
    while not is_redis_reachable(redis_url):
        time.sleep(REDIS_POLL_INTERVAL_SECONDS)


def start_worker() -> None:
    configure_console_logging()
    settings = DevSettings()
    wait_for_redis(settings.redis_url)
    app = create_celery_app(settings, build_periodic_tasks(settings, create_dev_adapters(settings)))
    print("Background jobs are running.", flush=True)
    EmbeddedService(app, thread=True).start()
    app.Worker(quiet=True, redirect_stdouts=False).start()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        start_worker()
