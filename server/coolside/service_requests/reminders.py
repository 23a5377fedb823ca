from datetime import time, timedelta

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.background import isolate_row_failure
from coolside.core.clock import get_current_time
from coolside.core.settings import Settings
from coolside.models.notification import NotificationKind
from coolside.models.service_request import WAITING_STATUSES, ServiceRequest
from coolside.notifications.service import notify_customer

REMINDER_TIME = time(18)


async def send_visit_reminders(session: AsyncSession, settings: Settings) -> None:
    """From REMINDER_TIME on, remind each customer once of tomorrow's visit."""
    now = settings.get_local_time()
    if now.time() < REMINDER_TIME:
        return
    is_due = and_(
        ServiceRequest.date == now.date() + timedelta(days=1),
        ServiceRequest.status.in_(WAITING_STATUSES),
        ServiceRequest.reminded_at.is_(None),
    )
    for request_id in list(await session.scalars(select(ServiceRequest.id).where(is_due))):
        async with isolate_row_failure(session, work_name="visit_reminder", row_id=request_id):
            await send_visit_reminder(session, is_due & (ServiceRequest.id == request_id))


async def send_visit_reminder(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    # The conditional UPDATE skips a request that another worker reminded, or that has moved.
    service_request = await session.scalar(
        update(ServiceRequest)
        .where(condition)
        .values(reminded_at=get_current_time())
        .returning(ServiceRequest)
    )
    if service_request is not None:
        await notify_customer(session, service_request, NotificationKind.VISIT_REMINDER)
    await session.commit()
