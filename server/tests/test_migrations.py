from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from coolside.models.base import Base


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrations_match_the_models(database):
    async with database.engine.connect() as connection:
        assert await connection.run_sync(list_schema_differences) == []
