import asyncio
from datetime import timedelta

import pytest

from coolside.core.background import process_due_rows
from coolside.core.clock import get_current_time
from coolside.models.media import Media
from tests.factories import save_record


@pytest.fixture(autouse=True)
async def due_rows(session, customer):
    for key in ("a", "b", "c"):
        media = Media(key=key, uploader_id=customer.id, deletion_due_at=get_current_time())
        await save_record(session, media)


async def run_worker(database, *, failing_key=None):
    processed_keys = []

    async def process_row(key):
        if key == failing_key:
            raise RuntimeError(f"key={key} fails")
        processed_keys.append(key)

    async with database.open_session() as session:
        await process_due_rows(
            session, id_column=Media.key, due_column=Media.deletion_due_at, process_row=process_row
        )
    return processed_keys


async def test_failing_row_does_not_block_the_others(database):
    assert await run_worker(database, failing_key="a") == ["b", "c"]


async def test_two_workers_process_each_row_once(database):
    first_keys, second_keys = await asyncio.gather(run_worker(database), run_worker(database))

    assert sorted(first_keys + second_keys) == ["a", "b", "c"]


async def test_failed_row_is_due_again_after_its_lease(database, time_machine):
    await run_worker(database, failing_key="a")
    time_machine.move_to(get_current_time() + timedelta(seconds=61))

    assert "a" in await run_worker(database)
