from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, lock_request
from coolside.core.database import count_rows
from coolside.core.errors import ConflictError, InvalidInputError
from coolside.engineer_locations.service import stop_sharing
from coolside.models.notification import NotificationKind
from coolside.models.service_request import (
    UNDERWAY_STATUSES,
    RequestStatus,
    ScheduleEventKind,
    ServiceRequest,
)
from coolside.models.user import Role, TimeOff, User
from coolside.notifications.service import notify_customer, notify_engineer
from coolside.realtime.publishing import publish_request_change
from coolside.service_requests.rescheduling import build_schedule_event
from coolside.transitions.service import apply_transition

REASSIGNABLE_STATUSES = (RequestStatus.ASSIGNED, *UNDERWAY_STATUSES)


class NotAnEngineerError(InvalidInputError):
    code = "not_an_engineer"


class EngineerOffError(ConflictError):
    code = "engineer_off"


class NotReassignableError(ConflictError):
    code = "not_reassignable"


async def check_engineer_available(
    session: AsyncSession, service_request: ServiceRequest, engineer_id: UUID
) -> None:
    # FOR SHARE makes a concurrent role change wait, so that it sees this job.
    engineer = await session.get(
        User, engineer_id, with_for_update={"read": True}, populate_existing=True
    )
    if not engineer or engineer.role is not Role.ENGINEER or engineer.deletion_requested_at:
        raise NotAnEngineerError(f"engineer_id={engineer_id} is not an active engineer")
    day = service_request.date
    if await count_rows(session, TimeOff.engineer_id == engineer_id, TimeOff.date == day):
        raise EngineerOffError(f"engineer_id={engineer_id} has time off on date={day}")


async def assign_request(
    session: AsyncSession,
    service_request: ServiceRequest,
    *,
    engineer_id: UUID | None,
    actor: Actor,
) -> None:
    """The caller holds the request's lock and commits."""
    if engineer_id is None:
        raise InvalidInputError("status=assigned requires engineer_id")
    await check_engineer_available(session, service_request, engineer_id)
    service_request.engineer_id = engineer_id
    await apply_transition(session, service_request, RequestStatus.ASSIGNED, actor=actor)


async def reassign_request(
    session: AsyncSession, *, request_id: UUID, engineer_id: UUID, actor: Actor
) -> None:
    service_request = await lock_request(session, request_id=request_id, actor=actor)
    await change_engineer(session, service_request, engineer_id=engineer_id, actor=actor)
    await session.commit()


async def change_engineer(
    session: AsyncSession, service_request: ServiceRequest, *, engineer_id: UUID, actor: Actor
) -> None:
    """The caller holds the request's lock and commits."""
    if service_request.status not in REASSIGNABLE_STATUSES:
        raise NotReassignableError(
            f"request_id={service_request.id} has status={service_request.status}"
        )
    previous_engineer_id = service_request.engineer_id
    if engineer_id == previous_engineer_id:
        return
    await check_engineer_available(session, service_request, engineer_id)

    await stop_sharing(session, service_request)
    await notify_engineer(session, service_request, NotificationKind.JOB_REMOVED)
    service_request.engineer_id = engineer_id
    session.add(build_schedule_event(service_request, ScheduleEventKind.REASSIGNED, actor))
    await notify_engineer(session, service_request, NotificationKind.JOB_ASSIGNED)
    await notify_customer(session, service_request, NotificationKind.REASSIGNED)
    await publish_request_change(
        session, service_request, previous_engineer_id=previous_engineer_id
    )
