from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from coolside.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.database.open_session() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
# The "function" scope returns the connection before the response is written to a slow client.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def use_autocommit(session: DatabaseSession) -> None:
    """Save a busy route the BEGIN and ROLLBACK round trips. The route must not write or lock."""
    await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
