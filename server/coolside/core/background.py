"""Background work is derived from rows: a timestamp column says when a row is next due."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from typing import Any

import structlog
from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from coolside.core.clock import get_current_time

LEASE_DURATION = timedelta(seconds=60)
MAX_RUN_DURATION = timedelta(seconds=10)
MIN_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=1)

logger = structlog.get_logger()


def calculate_retry_time(first_attempt_at: datetime) -> datetime:
    """Back off exponentially: wait a quarter of the time since `first_attempt_at`."""
    now = get_current_time()
    return now + min(max((now - first_attempt_at) / 4, MIN_RETRY_DELAY), MAX_RETRY_DELAY)


@asynccontextmanager
async def isolate_row_failure(
    session: AsyncSession, *, work_name: str, row_id: object
) -> AsyncIterator[None]:
    """Log and roll back any exception, so that the caller continues with its next row."""
    try:
        yield
    except Exception:
        logger.exception("row_failed", work_name=work_name, row_id=str(row_id))
        await session.close()


async def process_due_rows(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    id_column: InstrumentedAttribute[Any],
    due_column: InstrumentedAttribute[datetime | None],
    process_row: Callable[[Any], Awaitable[object]],
    max_duration: timedelta = MAX_RUN_DURATION,
) -> None:
    """Call `process_row` with the id of each row whose `due_column` has passed.

    A row is claimed by moving `due_column` forward by LEASE_DURATION, so other workers skip it,
    and it falls due again if this one fails or is killed. `process_row` must clear or set the
    column, and commit. `max_duration` keeps one slow dependency from occupying every worker.
    """
    started_at = get_current_time()
    next_row_id = (
        select(id_column)
        .where(due_column <= started_at, *conditions)
        .order_by(due_column)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
        .correlate(None)
        .scalar_subquery()
    )
    while get_current_time() - started_at < max_duration:
        row_id = await session.scalar(
            update(id_column.class_)
            .where(id_column == next_row_id)
            .values({due_column: get_current_time() + LEASE_DURATION})
            .returning(id_column)
        )
        await session.commit()
        if row_id is None:
            return
        async with isolate_row_failure(session, work_name=str(due_column), row_id=row_id):
            await process_row(row_id)
