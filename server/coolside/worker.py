"""The production Celery processes: `python -m coolside.worker worker` and `... beat`."""

import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime

import structlog
import typer
from celery import Celery, signals

from coolside.adapters import create_production_adapters
from coolside.core.database import Database
from coolside.core.logging import configure_logging
from coolside.core.settings import Settings, exit_on_invalid_settings
from coolside.tasks import PeriodicTask, build_periodic_tasks

TASK_NAME = "coolside.run_periodic_task"

logger = structlog.get_logger()
cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


async def run_task(settings: Settings, task: PeriodicTask) -> None:
    # A pooled connection belongs to one event loop, and each run has its own loop.
    async with Database(settings, is_pooled=False).open_session() as session:
        await task.function(session, *task.arguments)


def create_celery_app(settings: Settings, tasks: Sequence[PeriodicTask]) -> Celery:
    tasks_by_name = {task.function.__name__: task for task in tasks}

    def run_periodic_task(name: str) -> None:
        try:
            asyncio.run(run_task(settings, tasks_by_name[name]))
        except Exception:
            # Celery would log the exception's message, which can quote personal data.
            logger.exception("task_failed", task=name)

    app = Celery("coolside", broker=settings.redis_url)
    app.task(run_periodic_task, name=TASK_NAME, shared=False)
    app.conf.update(
        beat_schedule={
            name: {
                "task": TASK_NAME,
                "args": [name],
                "schedule": task.interval_seconds,
                # Beat keeps no state, so every task is due when it starts.
                "last_run_at": datetime.fromtimestamp(0, UTC),
                # A later run does the same work, so messages need not outlive an outage.
                "options": {"expires": task.interval_seconds},
            }
            for name, task in tasks_by_name.items()
        },
        beat_scheduler="celery.beat:Scheduler",
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        task_ignore_result=True,
        worker_concurrency=8,
        worker_enable_remote_control=False,
        worker_pool="threads",
    )
    return app


def create_production_celery_app() -> Celery:
    signals.setup_logging.connect(lambda **_: configure_logging(), weak=False)
    with exit_on_invalid_settings():
        settings = Settings()
        adapters = create_production_adapters(settings)
    return create_celery_app(settings, build_periodic_tasks(settings, adapters))


@cli.command("worker")
def start_worker() -> None:
    """Run background tasks. Any number of these processes can run."""
    create_production_celery_app().Worker(quiet=True).start()


@cli.command("beat")
def start_beat() -> None:
    """Schedule the periodic tasks. One process is enough."""
    create_production_celery_app().Beat(quiet=True).run()


if __name__ == "__main__":
    cli()
