"""Removes a user's personal data. Requests and payments keep their amounts and dates."""

from uuid import UUID

from sqlalchemy import Select, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.clock import get_current_time
from coolside.models.extra_charge import ExtraCharge
from coolside.models.media import Media
from coolside.models.notification import Notification, NotificationKind
from coolside.models.payment import Payment, Refund
from coolside.models.property import Property, Unit
from coolside.models.service_request import ServiceRequest
from coolside.models.user import TimeOff, User, get_first_name
from coolside.payments.queries import IS_REFUND_UNSETTLED


def select_request_ids(customer_id: UUID) -> Select[UUID]:
    return select(ServiceRequest.id).where(ServiceRequest.customer_id == customer_id)


async def erase_user(session: AsyncSession, user: User) -> None:
    await erase_properties(session, user.id)
    await erase_requests(session, user.id)
    if user.name:
        await delete_notifications_about_engineer(session, user)
    await session.execute(delete(Notification).where(Notification.user_id == user.id))
    await session.execute(delete(TimeOff).where(TimeOff.engineer_id == user.id))

    is_own_upload = (Media.uploader_id == user.id) & Media.request_id.is_(None)
    await session.execute(
        update(Media)
        .where(is_own_upload | Media.request_id.in_(select_request_ids(user.id)))
        .values(deletion_due_at=get_current_time())
    )
    user.name = user.phone = ""
    user.email = user.auth_subject = user.push_token = None
    user.erased_at = get_current_time()


async def erase_properties(session: AsyncSession, owner_id: UUID) -> None:
    property_ids = await session.scalars(
        update(Property)
        .where(Property.owner_id == owner_id)
        .values(
            label="",
            address_text="",
            lat=None,
            lng=None,
            access_notes=None,
            contact_name=None,
            contact_phone=None,
            deleted_at=get_current_time(),
        )
        .returning(Property.id)
    )
    await session.execute(
        update(Unit)
        .where(Unit.property_id.in_(property_ids.all()))
        .values(brand="", room_label="", notes=None, deleted_at=get_current_time())
    )


async def erase_requests(session: AsyncSession, customer_id: UUID) -> None:
    await session.execute(
        update(ServiceRequest)
        .where(ServiceRequest.customer_id == customer_id)
        .values(
            description="",
            body_hash="",
            work_notes=None,
            rating_comment=None,
            photo_keys=[],
            after_photo_keys=[],
            needs_follow_up=False,
        )
    )
    charges = await session.scalars(
        select(ExtraCharge).where(ExtraCharge.request_id.in_(select_request_ids(customer_id)))
    )
    for charge in charges:
        charge.note = None
        charge.lines = [line | {"label": ""} for line in charge.lines]


async def delete_notifications_about_engineer(session: AsyncSession, user: User) -> None:
    """Other users' notifications name the engineer of a job, including one later reassigned."""
    current_job_ids = select(ServiceRequest.id).filter_by(engineer_id=user.id)
    assigned_job_ids = select(Notification.request_id).filter_by(
        user_id=user.id, kind=NotificationKind.JOB_ASSIGNED
    )
    text = Notification.title + Notification.body
    await session.execute(
        delete(Notification).where(
            Notification.request_id.in_(current_job_ids.union(assigned_job_ids)),
            text.contains(get_first_name(user.name), autoescape=True),
        )
    )


async def clear_provider_references(session: AsyncSession) -> None:
    """Unlink erased customers' payments from the provider once no money can still move."""
    erased_request_ids = (
        select(ServiceRequest.id)
        .join(User, User.id == ServiceRequest.customer_id)
        .where(User.erased_at.is_not(None))
    )
    # A late capture commits with its refund, so refunds are checked after the lock is held.
    payment_ids = await session.scalars(
        select(Payment.id)
        .where(
            Payment.request_id.in_(erased_request_ids),
            Payment.provider_session_id.is_not(None),
            Payment.reconcile_due_at.is_(None),
        )
        .with_for_update(skip_locked=True)
    )
    has_unsettled_refund = exists().where(Refund.payment_id == Payment.id, IS_REFUND_UNSETTLED)
    await session.execute(
        update(Payment)
        .where(Payment.id.in_(payment_ids.all()), ~has_unsettled_refund)
        .values(provider_session_id=None, provider_reference=None, checkout_url=None)
    )
    await session.commit()
