"""Saves the database's rows and the fake gateway's files, so that a test can return to them."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from coolside.models.base import Base
from tests.databases import delete_test_rows


async def save_state(database, directory):
    """Return a function that restores `database`, and the JSON files under `directory`."""
    contents_by_path = {path: path.read_bytes() for path in directory.rglob("*.json")}
    async with database.engine.connect() as connection:
        rows_by_table = {
            table: await read_rows(connection, table) for table in Base.metadata.sorted_tables
        }

    async def restore_state():
        await restore_rows(database, rows_by_table)
        restore_files(directory, contents_by_path)

    return restore_state


async def read_rows(connection, table):
    columns = [column for column in table.columns if column.computed is None]
    return [row._asdict() for row in await connection.execute(select(*columns))]


async def restore_rows(database, rows_by_table):
    await delete_test_rows(database)
    async with database.engine.begin() as connection:
        for table, rows in rows_by_table.items():
            if rows:
                # The built-in service types were not deleted.
                await connection.execute(insert(table).on_conflict_do_nothing(), rows)


def restore_files(directory, contents_by_path):
    for path in directory.rglob("*.json"):
        path.unlink()
    for path, content in contents_by_path.items():
        path.write_bytes(content)
