import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Any, TypeVar
from uuid import UUID

import psycopg
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import URL, NullPool, SQLColumnExpression, func, make_url, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from coolside.core.errors import NotFoundError, UnavailableError
from coolside.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

RecordT = TypeVar("RecordT")


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class PoolPermit:
    """One session's right to a pooled connection.

    SQLAlchemy's pool starves some callers under overload; the semaphore admits them in order.
    """

    def __init__(self, semaphore: asyncio.Semaphore) -> None:
        self._semaphore = semaphore
        self._is_held = False

    async def acquire(self) -> None:
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                self._is_held = await self._semaphore.acquire()
        except TimeoutError:
            raise UnavailableError(
                f"no database connection became free: timeout_seconds={POOL_TIMEOUT_SECONDS}"
            ) from None

    def release(self) -> None:
        if self._is_held:
            self._is_held = False
            self._semaphore.release()


class Database:
    def __init__(self, settings: Settings, *, is_pooled: bool = True) -> None:
        pool_options: dict[str, Any] = (
            {"pool_size": settings.database_pool_size, "max_overflow": 0, "pool_pre_ping": True}
            if is_pooled
            else {"poolclass": NullPool}
        )
        self.engine = create_async_engine(
            build_driver_url(settings.database_url),
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                # Timestamps are read in the firm's zone, so the app displays them unconverted.
                "options": f"-c TimeZone={settings.time_zone.key} -c jit=off",
            },
            hide_parameters=True,
            **pool_options,
        )
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that rolls back whatever the caller has not committed."""
        permit = PoolPermit(self._semaphore)
        await permit.acquire()
        try:
            async with AsyncSession(
                self.engine, expire_on_commit=False, info={"permit": permit}
            ) as session:
                yield session
        finally:
            permit.release()


@asynccontextmanager
async def release_connection(session: AsyncSession) -> AsyncIterator[None]:
    """Give up the connection of `session` during a slow external call.

    Uncommitted work is rolled back and loaded records are detached, so read them again afterwards.
    """
    permit: PoolPermit = session.info["permit"]
    await session.close()
    permit.release()
    try:
        yield
    finally:
        await permit.acquire()


async def count_rows(session: AsyncSession, *conditions: SQLColumnExpression[bool]) -> int:
    return (await session.execute(select(func.count()).where(*conditions))).scalar_one()


async def get_record(session: AsyncSession, model: type[RecordT], record_id: UUID) -> RecordT:
    record = await session.get(model, record_id)
    if record is None:
        raise NotFoundError(f"{model.__name__} id={record_id} does not exist")
    return record


async def lock_record(session: AsyncSession, model: type[RecordT], record_id: UUID) -> RecordT:
    """Read the current row FOR NO KEY UPDATE.

    To avoid deadlocks, lock in this order: customer, service request, payment, contract, slots.
    """
    record = await session.get(
        model, record_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if record is None:
        raise NotFoundError(f"{model.__name__} id={record_id} does not exist")
    return record


@contextmanager
def exit_on_connection_error(database_url: str) -> Iterator[None]:
    """End a command with one message, instead of a traceback, when PostgreSQL refuses it."""
    try:
        yield
    except (OperationalError, psycopg.OperationalError, InsufficientPrivilege) as error:
        cause = str(getattr(error, "orig", error)).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL at DATABASE_URL={make_url(database_url)} ({cause}). "
            "Start PostgreSQL and create your role with `sudo -u postgres createuser --createdb "
            "$USER`, or set DATABASE_URL to a running server."
        ) from None
