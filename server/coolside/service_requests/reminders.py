from datetime import time, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.settings import Settings
from coolside.models.notification import NotificationKind
from coolside.models.service_request import RequestStatus, ServiceRequest
from coolside.notifications.service import notify_customer

REMINDER_TIME = time(18)


async def send_visit_reminders(session: AsyncSession, settings: Settings) -> None:
    """From REMINDER_TIME on, remind each customer once of tomorrow's visit."""
    now = settings.get_local_time()
    if now.time() < REMINDER_TIME:
        return
    next_request = (
        select(ServiceRequest)
        .where(
            ServiceRequest.date == now.date() + timedelta(days=1),
            ServiceRequest.status.in_([RequestStatus.PENDING, RequestStatus.ASSIGNED]),
            ServiceRequest.reminded_at.is_(None),
        )
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while service_request := await session.scalar(next_request):
        service_request.reminded_at = now
        await notify_customer(session, service_request, NotificationKind.VISIT_REMINDER)
        await session.commit()
