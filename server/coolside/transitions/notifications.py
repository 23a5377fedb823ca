from sqlalchemy.ext.asyncio import AsyncSession

from coolside.models.notification import NotificationKind
from coolside.models.service_request import (
    CancellationReason,
    Outcome,
    RequestStatus,
    ServiceRequest,
)
from coolside.notifications.service import notify_customer, notify_engineer, notify_office

KINDS_BY_OUTCOME = {
    Outcome.RESOLVED: NotificationKind.COMPLETED,
    Outcome.FOLLOW_UP_REQUIRED: NotificationKind.FOLLOW_UP_REQUIRED,
    Outcome.NO_ACCESS: NotificationKind.NO_ACCESS,
    Outcome.CUSTOMER_CANCELLED: NotificationKind.CALLED_OFF_ON_SITE,
}


async def notify_of_transition(session: AsyncSession, service_request: ServiceRequest) -> None:
    is_expired = service_request.cancellation_reason is CancellationReason.PAYMENT_TIMEOUT
    match service_request.status:
        case RequestStatus.PENDING:
            await notify_customer(session, service_request, NotificationKind.BOOKED)
            await notify_office(session, service_request, NotificationKind.JOB_CREATED)
        case RequestStatus.ASSIGNED:
            await notify_customer(session, service_request, NotificationKind.ASSIGNED)
            await notify_engineer(session, service_request, NotificationKind.JOB_ASSIGNED)
        case RequestStatus.ON_THE_WAY:
            await notify_customer(session, service_request, NotificationKind.ON_THE_WAY)
        case RequestStatus.IN_PROGRESS:
            await notify_customer(session, service_request, NotificationKind.IN_PROGRESS)
        case RequestStatus.COMPLETED:
            kind = KINDS_BY_OUTCOME[service_request.outcome or Outcome.RESOLVED]
            await notify_customer(session, service_request, kind)
        case RequestStatus.CANCELLED if is_expired:
            await notify_customer(session, service_request, NotificationKind.EXPIRED)
        case RequestStatus.CANCELLED:
            await notify_customer(session, service_request, NotificationKind.CANCELLED)
            await notify_engineer(session, service_request, NotificationKind.JOB_CANCELLED)
            await notify_office(session, service_request, NotificationKind.JOB_CANCELLED)
