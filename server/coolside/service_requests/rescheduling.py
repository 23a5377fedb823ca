from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, lock_request
from coolside.contracts.visits import check_visit_date
from coolside.core.clock import get_current_time
from coolside.core.database import get_record
from coolside.core.errors import ConflictError
from coolside.core.settings import Settings
from coolside.models.notification import NotificationKind
from coolside.models.service_request import (
    UPCOMING_STATUSES,
    RequestStatus,
    ScheduleEvent,
    ScheduleEventKind,
    ServiceRequest,
)
from coolside.models.slot import Slot
from coolside.models.user import Role
from coolside.notifications.service import notify_customer, notify_engineer
from coolside.realtime.publishing import publish_request_change
from coolside.slots.availability import swap_slots

CUSTOMER_RESCHEDULE_NOTICE = timedelta(hours=2)


class NotReschedulableError(ConflictError):
    code = "not_reschedulable"


def can_reschedule(status: RequestStatus, *, starts_at: datetime, actor: Actor) -> bool:
    if status not in UPCOMING_STATUSES:
        return False
    has_notice = starts_at - get_current_time() >= CUSTOMER_RESCHEDULE_NOTICE
    return actor.is_office or (actor.role is Role.CUSTOMER and has_notice)


async def reschedule_request(
    session: AsyncSession, settings: Settings, *, request_id: UUID, slot_id: UUID, actor: Actor
) -> None:
    service_request = await lock_request(session, request_id=request_id, actor=actor)
    status = service_request.status
    if slot_id == service_request.slot_id and status in UPCOMING_STATUSES:
        return
    starts_at = datetime.combine(
        service_request.date, service_request.start_time, settings.time_zone
    )
    if not can_reschedule(status, starts_at=starts_at, actor=actor):
        raise NotReschedulableError(
            f"request_id={request_id} has status={status}, starts_at={starts_at.isoformat()}"
        )
    if service_request.contract_id is not None:
        slot = await get_record(session, Slot, slot_id)
        await check_visit_date(
            session, contract_id=service_request.contract_id, visit_date=slot.date
        )

    new_slot = await swap_slots(
        session, settings, old_slot_id=service_request.slot_id, new_slot_id=slot_id, actor=actor
    )
    service_request.set_slot(new_slot)
    session.add(build_schedule_event(service_request, ScheduleEventKind.RESCHEDULED, actor))
    await notify_customer(session, service_request, NotificationKind.RESCHEDULED)
    await notify_engineer(session, service_request, NotificationKind.JOB_RESCHEDULED)
    await publish_request_change(session, service_request)
    await session.commit()


def build_schedule_event(
    service_request: ServiceRequest, kind: ScheduleEventKind, actor: Actor
) -> ScheduleEvent:
    return ScheduleEvent(
        request_id=service_request.id,
        kind=kind,
        by_user_id=actor.id,
        engineer_id=service_request.engineer_id,
        date=service_request.date,
        start_time=service_request.start_time,
        end_time=service_request.end_time,
    )
