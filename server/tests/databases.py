"""The database that the tests of one pytest process share."""

import psycopg
from sqlalchemy import text

from coolside.core.migrations import migrate_database
from coolside.models.base import Base
from dev.databases import create_database_if_missing, drop_database

# The built-in service types come from a migration, so they outlive each test.
DELETE_STATEMENTS = [
    f"DELETE FROM {table.name}"
    + (" WHERE kind = 'standard'" if table.name == "service_types" else "")
    for table in reversed(Base.metadata.sorted_tables)
]
# PostgreSQL plans a procedure's statements once per connection, instead of once per test.
CLEANUP_PROCEDURE = (
    "CREATE PROCEDURE delete_test_rows() LANGUAGE plpgsql "
    f"AS $$ BEGIN {'; '.join(DELETE_STATEMENTS)}; END $$"
)


def create_test_database(database_url):
    drop_database(database_url)
    create_database_if_missing(database_url)
    migrate_database(database_url)
    with psycopg.connect(database_url) as connection:
        connection.execute(CLEANUP_PROCEDURE)
        connection.execute(f"ALTER DATABASE {connection.info.dbname} SET synchronous_commit = off")


async def delete_test_rows(database):
    async with database.engine.begin() as connection:
        await connection.execute(text("CALL delete_test_rows()"))
