"""Commands for the server's operator: `python -m coolside.cli`."""

import asyncio
from typing import Annotated

import typer
from sqlalchemy import NullPool, String, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from coolside.core.database import build_driver_url, exit_on_connection_error
from coolside.core.errors import ConflictError
from coolside.core.migrations import migrate_database
from coolside.core.settings import DatabaseSettings, exit_on_invalid_settings
from coolside.models.user import Role, User
from coolside.users.service import change_role

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def load_database_url() -> str:
    with exit_on_invalid_settings():
        return DatabaseSettings().database_url


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL up to this release."""
    database_url = load_database_url()
    with exit_on_connection_error(database_url):
        migrate_database(database_url)
    typer.echo("The database is up to date.")


@cli.command("promote-manager")
def promote_manager(
    account: Annotated[str, typer.Argument(help="The account's verified email, or its user id.")],
) -> None:
    """Give the manager role to an account that has signed in."""
    database_url = load_database_url()
    with exit_on_connection_error(database_url):
        asyncio.run(assign_manager_role(database_url, account.strip().lower()))
    typer.echo("The account is now a manager.")


async def assign_manager_role(database_url: str, account: str) -> None:
    engine = create_async_engine(build_driver_url(database_url), poolclass=NullPool)
    async with AsyncSession(engine, expire_on_commit=False) as session:
        is_match = (func.lower(User.email) == account) | (cast(User.id, String) == account)
        statement = select(User.id).where(is_match, User.auth_subject.is_not(None))
        user_ids = (await session.scalars(statement)).all()
        if not user_ids:
            raise SystemExit("No account matches ACCOUNT. Sign in to the app with it first.")
        if len(user_ids) > 1:
            choices = ", ".join(map(str, user_ids))
            raise SystemExit(f"Several accounts match ACCOUNT. Pass one of user_ids={choices}.")
        try:
            await change_role(session, user_id=user_ids[0], role=Role.MANAGER)
        except ConflictError as error:
            raise SystemExit(f"Cannot promote ACCOUNT: {error}.") from None


if __name__ == "__main__":
    cli()
