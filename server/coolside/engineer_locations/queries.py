from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, get_request
from coolside.core.clock import get_current_time
from coolside.core.pagination import FullPageQuery, Keyset, Page
from coolside.core.sql import build_json_object, get_schema_columns
from coolside.engineer_locations.schemas import (
    EngineerLocationRead,
    LocationSharing,
    RequestLocation,
)
from coolside.models.engineer_location import EngineerLocation
from coolside.models.property import Property
from coolside.models.service_request import ServiceRequest

ENGINEER_ORDER = Keyset(EngineerLocation.engineer_id)
MAX_LOCATION_AGE = timedelta(seconds=120)


def build_recent_condition() -> ColumnElement[bool]:
    return EngineerLocation.at > get_current_time() - MAX_LOCATION_AGE


async def get_request_location(
    session: AsyncSession, *, request_id: UUID, actor: Actor
) -> RequestLocation:
    await get_request(session, request_id=request_id, actor=actor)
    location = await session.scalar(
        select(EngineerLocation).where(
            EngineerLocation.request_id == request_id, build_recent_condition()
        )
    )
    return RequestLocation.model_validate({"location": location})


async def get_location_sharing(session: AsyncSession, *, actor: Actor) -> LocationSharing:
    destination = build_json_object(lat=Property.lat, lng=Property.lng)
    result = await session.execute(
        select(EngineerLocation.request_id, destination.label("destination"))
        .join_from(EngineerLocation, ServiceRequest)
        .join(Property)
        .where(EngineerLocation.engineer_id == actor.id)
    )
    return LocationSharing.model_validate({"job": result.first()})


async def list_engineer_locations(
    session: AsyncSession, *, query: FullPageQuery
) -> Page[EngineerLocationRead]:
    columns = get_schema_columns(EngineerLocation, EngineerLocationRead)
    statement = select(*columns.values()).where(build_recent_condition())
    return await ENGINEER_ORDER.fetch_page(session, statement, EngineerLocationRead, query)
