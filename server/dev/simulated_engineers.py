"""Reports positions for the demo engineers who have no test login, so the demo's maps are live."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from itertools import cycle

from fastapi import FastAPI
from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.database import Database
from coolside.core.schemas import Coordinates
from coolside.core.settings import Settings
from coolside.engineer_locations.queries import get_location_sharing
from coolside.engineer_locations.service import NotSharingLocationError, report_location
from coolside.models.user import User
from dev.identity import PROVIDER_NAME

STEP_INTERVAL_SECONDS = 5
STEP_COUNT = 120

# The start of each engineer's trip, in degrees from the job.
START_OFFSETS = {
    "engineer-3": Coordinates(lat=-0.015, lng=-0.016),
    "engineer-4": Coordinates(lat=0.019, lng=-0.012),
}


@asynccontextmanager
async def simulate_engineers(app: FastAPI) -> AsyncIterator[None]:
    simulation = asyncio.create_task(repeat_trips(app.state.database, app.state.settings))
    yield
    simulation.cancel()
    await asyncio.wait([simulation])


async def repeat_trips(database: Database, settings: Settings) -> None:
    for remaining_step_count in cycle(range(STEP_COUNT, 0, -1)):
        # A reassignment or a restart of PostgreSQL skips one step.
        with suppress(NotSharingLocationError, OperationalError):
            async with database.open_session() as session:
                await move_engineers(session, settings, remaining_step_count / STEP_COUNT)
        await asyncio.sleep(STEP_INTERVAL_SECONDS)


async def move_engineers(
    session: AsyncSession, settings: Settings, remaining_fraction: float
) -> None:
    for subject, offset in START_OFFSETS.items():
        auth_subject = f"{PROVIDER_NAME}:{subject}"
        engineer = await session.scalar(select(User).where(User.auth_subject == auth_subject))
        if engineer is None:
            continue
        actor = Actor(id=engineer.id, role=engineer.role)
        job = (await get_location_sharing(session, actor=actor)).job
        if job is not None:
            position = Coordinates(
                lat=job.destination.lat + offset.lat * remaining_fraction,
                lng=job.destination.lng + offset.lng * remaining_fraction,
            )
            await report_location(session, settings, body=position, actor=actor)
