"""Real Celery processes on the Redis server that REDIS_URL names, under their own key prefix."""

import signal
import socket
from contextlib import ExitStack
from dataclasses import replace
from uuid import uuid4

import psycopg
import pytest
from celery.beat import EmbeddedService
from redis import Redis

from coolside.core.clock import get_current_time
from coolside.tasks import PeriodicTask, build_periodic_tasks
from coolside.worker import TASK_NAME, create_celery_app
from dev.databases import replace_database_name
from dev.processes import build_environment, build_module_command, run_process, wait_until
from tests.factories import create_service_request
from tests.production import PRODUCTION_VARIABLES


@pytest.fixture(autouse=True)
def isolate_redis_keys(settings):
    settings.redis_key_prefix = f"coolside_test_{uuid4().hex}:"
    yield
    with Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}*"):
            client.delete(key)


@pytest.fixture(autouse=True)
def enable_interrupts():
    """A shell's background job ignores SIGINT, and the processes it starts would inherit that."""
    previous_handler = signal.signal(signal.SIGINT, signal.default_int_handler)
    yield
    signal.signal(signal.SIGINT, previous_handler)


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "worker.log"


@pytest.fixture
def start_module(settings, log_path):
    with ExitStack() as stack:

        def start_process(*arguments, **variables):
            environment = build_environment(settings, **variables)
            command = build_module_command(*arguments)
            return stack.enter_context(
                run_process(command, log_path=log_path, environment=environment)
            )

        yield start_process


@pytest.fixture
def expiry_beat(settings, adapters):
    """Beat, scheduling the expiry of unpaid requests at its start and then hourly."""
    tasks = [
        replace(task, interval_seconds=3600)
        for task in build_periodic_tasks(settings, adapters)
        if task.function.__name__ == "expire_unpaid_requests"
    ]
    app = create_celery_app(settings, tasks)
    beat = EmbeddedService(app, thread=True, scheduler_cls=app.conf.beat_scheduler)
    beat.start()
    yield
    beat.stop()


@pytest.fixture
def closed_redis_url():
    """A port that is bound and not listening refuses every connection."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"redis://127.0.0.1:{bound_socket.getsockname()[1]}"


def get_request_status(settings):
    with psycopg.connect(settings.database_url) as connection:
        return connection.execute("SELECT status FROM service_requests").fetchone()[0]


async def test_production_worker_runs_the_task_that_beat_sends_at_its_start(
    session, settings, start_module, expiry_beat
):
    await create_service_request(
        session, status="pending_payment", expiry_due_at=get_current_time()
    )

    start_module("coolside.worker", "worker", **PRODUCTION_VARIABLES)
    wait_until(lambda: get_request_status(settings) != "pending_payment")

    assert get_request_status(settings) == "cancelled"


def test_task_failure_does_not_reach_celerys_log(settings):
    async def fail_with_personal_data(session):
        raise ValueError("name=Meera Rao")

    app = create_celery_app(settings, [PeriodicTask(fail_with_personal_data, [], 15)])

    assert app.tasks[TASK_NAME].apply(["fail_with_personal_data"]).state == "SUCCESS"


def test_dev_worker_waits_for_redis(start_module, log_path, closed_redis_url):
    start_module("dev.worker", redis_url=closed_redis_url)
    wait_until(log_path.read_text)

    assert log_path.read_text().startswith(f"Cannot reach Redis at REDIS_URL={closed_redis_url}")


def test_dev_worker_waits_for_a_missing_database_until_interrupted(
    settings, start_module, log_path
):
    database_url = replace_database_name(settings.database_url, "coolside_test_missing")
    process = start_module("dev.worker", database_url=database_url)
    wait_until(log_path.read_text)

    process.send_signal(signal.SIGINT)

    assert process.wait(timeout=20) == 0
    assert log_path.read_text() == "Waiting for the database, which `npm run dev:server` creates.\n"


def test_running_dev_worker_stops_when_interrupted(start_module, log_path):
    process = start_module("dev.worker")
    wait_until(lambda: "Background jobs are running." in log_path.read_text())

    process.send_signal(signal.SIGINT)

    assert process.wait(timeout=20) == 0
    assert "Traceback" not in log_path.read_text()
