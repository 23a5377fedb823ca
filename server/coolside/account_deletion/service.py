from email.message import EmailMessage
from uuid import UUID

import structlog
from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.account_deletion.erasure import (
    clear_provider_references,
    erase_user,
)
from coolside.account_deletion.queries import BLOCKING_STATUSES
from coolside.auth.actor import Actor
from coolside.auth.customers import lock_customer_requests
from coolside.auth.service import revoke_sessions
from coolside.core.clock import get_current_time
from coolside.core.database import lock_record, release_connection
from coolside.core.errors import ConflictError
from coolside.core.events import AccountChangedEvent, DeletionQueueChangedEvent, publish_event
from coolside.core.settings import Settings
from coolside.core.translations import load_catalog
from coolside.media.service import delete_due_media
from coolside.media.store import MediaStore
from coolside.models.contract import Contract, build_active_condition
from coolside.models.service_request import WAITING_STATUSES
from coolside.models.user import LinkCode, User
from coolside.notifications.mail import build_message
from coolside.notifications.mail_sender import MailSender
from coolside.payments.amounts_due import withdraw_amounts_due
from coolside.payments.gateway import PaymentGateway
from coolside.payments.service import run_due_gateway_calls
from coolside.service_requests.cancellation import cancel_request
from coolside.slots.availability import lock_slots
from coolside.users.service import check_role_removable

logger = structlog.get_logger()


class DeletionNotRequestedError(ConflictError):
    code = "deletion_not_requested"


class DeletionBlockedError(ConflictError):
    code = "deletion_blocked"


async def publish_queue_change(session: AsyncSession) -> None:
    await publish_event(session, DeletionQueueChangedEvent(), user_ids=[], includes_office=True)


async def request_deletion(session: AsyncSession, *, user_id: UUID) -> None:
    user = await lock_record(session, User, user_id)
    await check_role_removable(session, user)
    user.deletion_requested_at = user.deletion_requested_at or get_current_time()
    await revoke_sessions(session, user_id=user.id)
    # Linking would delete the user's record, and this request with it.
    await session.execute(delete(LinkCode).where(LinkCode.customer_id == user.id))
    await publish_queue_change(session)
    await session.commit()


async def withdraw_deletion(session: AsyncSession, *, user_id: UUID) -> None:
    user = await lock_record(session, User, user_id)
    if user.deletion_requested_at is None or user.erased_at is not None:
        return
    user.deletion_requested_at = None
    await publish_event(session, AccountChangedEvent(), user_ids=[user_id])
    await publish_queue_change(session)
    await session.commit()


async def process_deletion(
    session: AsyncSession,
    settings: Settings,
    gateway: PaymentGateway,
    store: MediaStore,
    sender: MailSender,
    *,
    user_id: UUID,
    actor: Actor,
) -> None:
    user = await lock_record(session, User, user_id)
    if user.deletion_requested_at is None:
        raise DeletionNotRequestedError(f"user_id={user_id} has not requested deletion")
    if user.erased_at is not None:
        return
    await check_role_removable(session, user)
    confirmation = build_confirmation(settings, user) if user.email else None
    cancelled_request_ids = await close_requests(session, customer_id=user_id, actor=actor)
    await session.execute(
        update(Contract)
        .where(Contract.customer_id == user_id, build_active_condition(settings.get_local_date()))
        .values(cancelled_at=get_current_time())
    )
    await revoke_sessions(session, user_id=user_id)
    await erase_user(session, user)
    await publish_queue_change(session)
    await session.commit()

    await delete_due_media(session, store)
    for request_id in cancelled_request_ids:
        await run_due_gateway_calls(session, gateway, request_id=request_id)
    await clear_provider_references(session)
    if confirmation is not None:
        await send_confirmation(session, sender, confirmation)


async def close_requests(session: AsyncSession, *, customer_id: UUID, actor: Actor) -> list[UUID]:
    """Cancel the upcoming requests and stop asking for money. Return the cancelled ids."""
    service_requests = await lock_customer_requests(session, customer_id=customer_id)
    for service_request in service_requests:
        if service_request.status in BLOCKING_STATUSES:
            raise DeletionBlockedError(
                f"request_id={service_request.id} has status={service_request.status}"
            )
        await withdraw_amounts_due(session, service_request)
    visits = [item for item in service_requests if item.status in WAITING_STATUSES]
    await lock_slots(session, [visit.slot_id for visit in visits])
    for visit in visits:
        await cancel_request(session, visit, actor=actor)
    return [visit.id for visit in visits]


def build_confirmation(settings: Settings, user: User) -> EmailMessage:
    texts = load_catalog(user.locale, "common")["account_erased"]
    return build_message(
        settings, message_id=user.id, recipient=user, title=texts["title"], body=texts["body"]
    )


async def send_confirmation(
    session: AsyncSession, sender: MailSender, message: EmailMessage
) -> None:
    """The address is no longer stored, so a failed message cannot be retried."""
    try:
        async with release_connection(session):
            await sender.send_message(message)
    except OSError:
        logger.exception("deletion_confirmation_failed")
