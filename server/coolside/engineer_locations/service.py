from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, lock_request
from coolside.core.errors import ConflictError
from coolside.core.events import Location, LocationChangedEvent, publish_event
from coolside.core.schemas import Coordinates
from coolside.core.settings import Settings
from coolside.models.engineer_location import EngineerLocation
from coolside.models.service_request import RequestStatus, ServiceRequest
from coolside.realtime.publishing import publish_request_change


class NotSharingLocationError(ConflictError):
    code = "not_sharing_location"


async def share_location(session: AsyncSession, *, request_id: UUID, actor: Actor) -> None:
    service_request = await lock_request(session, request_id=request_id, actor=actor)
    if service_request.status is not RequestStatus.ON_THE_WAY:
        raise NotSharingLocationError(
            f"request_id={request_id} has status={service_request.status}"
        )
    await start_sharing(session, service_request)
    await publish_request_change(session, service_request)
    await session.commit()


async def start_sharing(session: AsyncSession, service_request: ServiceRequest) -> None:
    """Make `service_request` the one job that its engineer's position is served for."""
    previous_request = await session.scalar(
        select(ServiceRequest)
        .join(EngineerLocation)
        .where(EngineerLocation.engineer_id == service_request.engineer_id)
    )
    if previous_request is service_request:
        return
    if previous_request is not None:
        await publish_request_change(session, previous_request)
    values = {"request_id": service_request.id, "lat": None, "lng": None, "at": None}
    await session.execute(
        insert(EngineerLocation)
        .values(engineer_id=service_request.engineer_id, **values)
        .on_conflict_do_update(index_elements=[EngineerLocation.engineer_id], set_=values)
    )


async def stop_sharing(session: AsyncSession, service_request: ServiceRequest) -> None:
    await session.execute(
        delete(EngineerLocation).where(EngineerLocation.request_id == service_request.id)
    )


async def report_location(
    session: AsyncSession, settings: Settings, *, body: Coordinates, actor: Actor
) -> None:
    location = Location(lat=body.lat, lng=body.lng, at=settings.get_local_time())
    result = await session.execute(
        update(EngineerLocation)
        .where(
            EngineerLocation.engineer_id == actor.id,
            EngineerLocation.request_id == ServiceRequest.id,
        )
        .values(**dict(location))
        .returning(EngineerLocation.request_id, ServiceRequest.customer_id)
        .execution_options(synchronize_session=False)
    )
    job = result.first()
    if job is None:
        raise NotSharingLocationError(f"engineer_id={actor.id} shares with no job")
    event = LocationChangedEvent(request_id=job.request_id, engineer_id=actor.id, location=location)
    await publish_event(session, event, user_ids=[job.customer_id], includes_office=True)
    await session.commit()
