"""An amount due is a request's total or one extra charge.

The request's lock guards all of its payments and refunds, so every caller here holds it.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.clock import get_current_time
from coolside.core.database import count_rows, lock_record
from coolside.core.errors import ConflictError, NotFoundError
from coolside.models.extra_charge import PAYABLE_CHARGE_STATUSES, ExtraCharge, ExtraChargeStatus
from coolside.models.notification import NotificationKind
from coolside.models.payment import Payment, PaymentStatus
from coolside.models.service_request import RequestStatus, ServiceRequest
from coolside.notifications.service import notify_customer, notify_engineer
from coolside.realtime.publishing import publish_request_change
from coolside.transitions.service import apply_transition


class AlreadyPaidError(ConflictError):
    code = "already_paid"


class NotPayableError(ConflictError):
    code = "not_payable"


@dataclass(frozen=True)
class AmountDue:
    service_request: ServiceRequest
    extra_charge: ExtraCharge | None
    is_paid: bool

    @property
    def id(self) -> UUID:
        return (self.extra_charge or self.service_request).id

    @property
    def total(self) -> int:
        return (self.extra_charge or self.service_request).total

    @property
    def is_cancelled(self) -> bool:
        if self.extra_charge and self.extra_charge.status not in PAYABLE_CHARGE_STATUSES:
            return True
        return self.service_request.status is RequestStatus.CANCELLED


async def get_amount_due(
    session: AsyncSession, service_request: ServiceRequest, extra_charge_id: UUID | None
) -> AmountDue:
    extra_charge = None
    if extra_charge_id is not None:
        extra_charge = await lock_record(session, ExtraCharge, extra_charge_id)
        if extra_charge.request_id != service_request.id:
            raise NotFoundError(
                f"request_id={service_request.id} has no extra_charge_id={extra_charge_id}"
            )
    applied_count = await count_rows(
        session,
        Payment.amount_due_id == (extra_charge_id or service_request.id),
        Payment.is_applied,
    )
    return AmountDue(service_request, extra_charge, is_paid=applied_count > 0)


def check_payable(amount_due: AmountDue) -> None:
    if amount_due.is_cancelled:
        raise NotPayableError(f"amount_due_id={amount_due.id} is cancelled")
    if amount_due.total == 0:
        raise NotPayableError(f"amount_due_id={amount_due.id} has total=0")
    if amount_due.is_paid:
        raise AlreadyPaidError(f"amount_due_id={amount_due.id} is already paid")


def build_payment(amount_due: AmountDue) -> Payment:
    return Payment(
        request_id=amount_due.service_request.id,
        extra_charge_id=amount_due.extra_charge.id if amount_due.extra_charge else None,
        amount=amount_due.total,
        currency=amount_due.service_request.currency,
    )


async def apply_payment(session: AsyncSession, amount_due: AmountDue, payment: Payment) -> None:
    """Settle `amount_due` with the captured `payment`."""
    service_request = amount_due.service_request
    payment.is_applied = True
    await expire_checkouts(session, service_request, amount_due_id=amount_due.id)
    if amount_due.extra_charge is None:
        await apply_transition(session, service_request, RequestStatus.PENDING, actor=None)
        return
    amount_due.extra_charge.status = ExtraChargeStatus.APPROVED
    amount_due.extra_charge.is_due = False
    await notify_customer(session, service_request, NotificationKind.CHARGE_PAID, payment.amount)
    await notify_engineer(
        session, service_request, NotificationKind.JOB_CHARGE_PAID, payment.amount
    )
    await publish_request_change(session, service_request)


async def withdraw_amounts_due(session: AsyncSession, service_request: ServiceRequest) -> None:
    """Stop asking for money: expire every checkout and withdraw the unpaid extra charges."""
    await expire_checkouts(session, service_request)
    await session.execute(
        update(ExtraCharge)
        .where(ExtraCharge.request_id == service_request.id, ExtraCharge.is_due)
        .values(status=ExtraChargeStatus.WITHDRAWN, is_due=False)
    )


async def expire_checkouts(
    session: AsyncSession, service_request: ServiceRequest, *, amount_due_id: UUID | None = None
) -> None:
    """Expire the unpaid checkouts of one amount due, or of all when `amount_due_id` is None.

    The next reconciliation closes them at the provider.
    """
    statement = select(Payment).where(
        Payment.request_id == service_request.id,
        Payment.status.in_([PaymentStatus.CREATED, PaymentStatus.FAILED]),
    )
    if amount_due_id is not None:
        statement = statement.where(Payment.amount_due_id == amount_due_id)
    now = get_current_time()
    for payment in await session.scalars(statement.execution_options(populate_existing=True)):
        if payment.status is PaymentStatus.CREATED:
            payment.status = PaymentStatus.EXPIRED
        payment.expires_at = min(payment.expires_at, now)
        payment.reconcile_due_at = now if payment.provider_session_id else None
