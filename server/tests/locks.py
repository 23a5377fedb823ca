"""Orders the calls of a race test by the locks that they wait for."""

import asyncio

from sqlalchemy import text

BLOCK_TIMEOUT_SECONDS = 30
BLOCKED_COUNT_STATEMENT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def count_blocked_connections(database):
    async with database.open_session() as session:
        return await session.scalar(BLOCKED_COUNT_STATEMENT)


async def run_until_blocked(database, call):
    """Start `call`, and return its task once it waits for a lock or has finished."""
    initial_count = await count_blocked_connections(database)
    task = asyncio.create_task(call)
    async with asyncio.timeout(BLOCK_TIMEOUT_SECONDS):
        while True:
            if task.done() or await count_blocked_connections(database) > initial_count:
                return task


async def run_race(database, locked_records, *contenders):
    """Queue `contenders` in order behind `locked_records`, release them, and return the results."""
    async with database.open_session() as session:
        for record in locked_records:
            await session.get(type(record), record.id, with_for_update={"key_share": True})
        tasks = [await run_until_blocked(database, contender) for contender in contenders]
    return await asyncio.gather(*tasks)
