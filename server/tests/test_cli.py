import asyncio
import os

import psycopg
import pytest
from typer.testing import CliRunner

from coolside.cli import cli
from coolside.core.clock import get_current_time
from coolside.models.user import Role, User
from dev.databases import create_database_if_missing, drop_database, replace_database_name
from tests.factories import create_user
from tests.helpers import list_records


async def run_command(database_url, *arguments):
    # A command starts its own event loop, so it cannot run on the test's thread.
    return await asyncio.to_thread(
        CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url}
    )


@pytest.fixture
def unused_database_url(settings):
    database_url = replace_database_name(settings.database_url, f"coolside_cli_{os.getpid()}")
    yield database_url
    drop_database(database_url)


async def test_migrate_prepares_an_empty_database(unused_database_url):
    create_database_if_missing(unused_database_url)

    await run_command(unused_database_url, "migrate")

    with psycopg.connect(unused_database_url) as connection:
        assert connection.execute("SELECT count(*) FROM service_types").fetchone() == (3,)


async def test_migrate_succeeds_on_a_current_database(settings):
    assert (await run_command(settings.database_url, "migrate")).exit_code == 0


async def test_migrate_names_the_variable_when_the_database_is_missing(unused_database_url):
    result = await run_command(unused_database_url, "migrate")

    assert result.exit_code == 1
    assert "Cannot use PostgreSQL at DATABASE_URL=" in result.output


async def test_promote_manager_finds_the_email_in_any_case(session, settings):
    user = await create_user(session, email="Owner@example.com")

    await run_command(settings.database_url, "promote-manager", " owner@Example.com ")

    assert await list_records(session, User, role=Role.MANAGER) == [user]


async def test_promote_manager_accepts_a_user_id(session, settings):
    user = await create_user(session, email=None)

    await run_command(settings.database_url, "promote-manager", str(user.id))

    assert await list_records(session, User, role=Role.MANAGER) == [user]


@pytest.mark.usefixtures("customer")
async def test_promote_manager_fails_for_an_unknown_account(settings):
    result = await run_command(settings.database_url, "promote-manager", "nobody@example.com")

    assert result.exit_code == 1
    assert "Sign in to the app with it first" in result.output


async def test_promote_manager_lists_the_ids_when_accounts_share_an_email(session, settings):
    users = [await create_user(session, email="owner@example.com") for _ in range(2)]

    result = await run_command(settings.database_url, "promote-manager", "owner@example.com")

    assert all(str(user.id) in result.output for user in users)
    assert await list_records(session, User, role=Role.MANAGER) == []


async def test_promote_manager_explains_a_refusal(session, settings):
    user = await create_user(session, deletion_requested_at=get_current_time())

    result = await run_command(settings.database_url, "promote-manager", user.email)

    assert result.output == f"Cannot promote ACCOUNT: user_id={user.id} has requested deletion.\n"
