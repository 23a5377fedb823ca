"""Writes notifications in the recipient's language, inside the caller's transaction.

Their text never contains a customer's details, so staff inboxes hold nothing to erase.
"""

from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import DISPATCH_ROLES
from coolside.core.clock import get_current_time
from coolside.core.database import get_record
from coolside.core.events import NotificationCreatedEvent, publish_event
from coolside.core.translations import format_day, format_money, format_time_range, load_catalog
from coolside.models.notification import Notification, NotificationKind
from coolside.models.service_request import ServiceRequest
from coolside.models.service_type import ServiceType
from coolside.models.user import Role, User, get_first_name
from coolside.service_types.names import translate_service_name


async def notify_user(
    session: AsyncSession,
    user: User,
    kind: NotificationKind,
    values: Mapping[str, str],
    *,
    request_id: UUID | None = None,
    contract_id: UUID | None = None,
) -> None:
    if user.erased_at is not None:
        return
    texts = load_catalog(user.locale, "notifications")[kind]
    is_mailed = user.email is not None and user.role in (Role.CUSTOMER, Role.ENGINEER)
    notification = Notification(
        id=uuid4(),
        user_id=user.id,
        request_id=request_id,
        contract_id=contract_id,
        kind=kind,
        title=texts["title"].format_map(values),
        body=texts["body"].format_map(values),
        mail_due_at=get_current_time() if is_mailed else None,
    )
    session.add(notification)
    event = NotificationCreatedEvent(notification_id=notification.id)
    await publish_event(session, event, user_ids=[user.id])


async def notify_about_request(
    session: AsyncSession,
    service_request: ServiceRequest,
    kind: NotificationKind,
    *,
    recipients: Sequence[User],
    amount: int = 0,
    currency: str | None = None,
) -> None:
    service_type = await get_record(
        session,
        ServiceType,
        service_request.quoted_service_type_id or service_request.service_type_id,
    )
    engineer_name = ""
    if service_request.engineer_id is not None:
        engineer = await get_record(session, User, service_request.engineer_id)
        engineer_name = get_first_name(engineer.name)
    # The previous engineer of a job may no longer open it.
    request_id = None if kind is NotificationKind.JOB_REMOVED else service_request.id

    for user in recipients:
        locale = user.locale
        values = {
            "reference": service_request.reference,
            "service": translate_service_name(service_type, locale),
            "engineer": engineer_name or load_catalog(locale, "common")["unnamed_engineer"],
            "day": format_day(service_request.date, locale),
            "time": format_time_range(service_request.start_time, service_request.end_time, locale),
            "amount": format_money(amount, currency or service_request.currency, locale),
        }
        await notify_user(session, user, kind, values, request_id=request_id)


async def notify_customer(
    session: AsyncSession,
    service_request: ServiceRequest,
    kind: NotificationKind,
    amount: int = 0,
    currency: str | None = None,
) -> None:
    customer = await get_record(session, User, service_request.customer_id)
    await notify_about_request(
        session, service_request, kind, recipients=[customer], amount=amount, currency=currency
    )


async def notify_engineer(
    session: AsyncSession, service_request: ServiceRequest, kind: NotificationKind, amount: int = 0
) -> None:
    if service_request.engineer_id is None:
        return
    engineer = await get_record(session, User, service_request.engineer_id)
    await notify_about_request(session, service_request, kind, recipients=[engineer], amount=amount)


async def notify_office(
    session: AsyncSession, service_request: ServiceRequest, kind: NotificationKind
) -> None:
    office_users = await session.scalars(select(User).where(User.role.in_(DISPATCH_ROLES)))
    await notify_about_request(session, service_request, kind, recipients=office_users.all())
