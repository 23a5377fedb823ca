"""Creating refunds, and carrying them through the gateway."""

from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.background import calculate_retry_time, process_due_rows
from coolside.core.clock import get_current_time
from coolside.core.database import get_record, lock_record, release_connection
from coolside.models.notification import NotificationKind
from coolside.models.payment import (
    Payment,
    PaymentMethod,
    PaymentStatus,
    Refund,
    RefundReason,
    RefundStatus,
)
from coolside.models.service_request import ServiceRequest
from coolside.notifications.service import notify_customer
from coolside.payments.gateway import GatewayError, PaymentGateway
from coolside.realtime.publishing import publish_request_change

logger = structlog.get_logger()


def build_refund(payment: Payment, *, amount: int, reason: RefundReason) -> Refund:
    """The gateway refunds an online payment. A manager confirms the refund of a manual one."""
    is_online = payment.method is PaymentMethod.ONLINE
    return Refund(
        payment_id=payment.id,
        request_id=payment.request_id,
        amount=amount,
        reason=reason,
        attempt_due_at=get_current_time() if is_online else None,
    )


async def sum_refunds(
    session: AsyncSession, payment: Payment, *conditions: ColumnElement[bool]
) -> int:
    total = await session.scalar(
        select(func.sum(Refund.amount)).where(Refund.payment_id == payment.id, *conditions)
    )
    return int(total or 0)


async def refund_cancelled_request(session: AsyncSession, service_request: ServiceRequest) -> None:
    payments = await session.scalars(
        select(Payment).where(Payment.request_id == service_request.id, Payment.is_applied)
    )
    for payment in payments:
        session.add(build_refund(payment, amount=payment.amount, reason=RefundReason.CANCELLATION))


async def lock_refund(session: AsyncSession, refund_id: UUID) -> Refund:
    refund = await get_record(session, Refund, refund_id)
    await lock_record(session, ServiceRequest, refund.request_id)
    return await lock_record(session, Refund, refund_id)


async def submit_due_refunds(
    session: AsyncSession, gateway: PaymentGateway, *conditions: ColumnElement[bool]
) -> None:
    await process_due_rows(
        session,
        *conditions,
        id_column=Refund.id,
        due_column=Refund.attempt_due_at,
        process_row=partial(submit_refund, session, gateway),
    )


async def submit_refund(session: AsyncSession, gateway: PaymentGateway, refund_id: UUID) -> None:
    submitted_refund = await get_record(session, Refund, refund_id)
    payment = await get_record(session, Payment, submitted_refund.payment_id)
    async with release_connection(session):
        status = await request_provider_refund(gateway, submitted_refund, payment)

    refund = await lock_refund(session, refund_id)
    is_same_attempt = refund.provider_refund_id == submitted_refund.provider_refund_id
    if refund.status is RefundStatus.PENDING and is_same_attempt:
        if status is RefundStatus.PENDING:
            refund.attempt_due_at = calculate_retry_time(refund.created_at)
        else:
            await finish_refund(session, refund, status)
    await session.commit()


async def request_provider_refund(
    gateway: PaymentGateway, refund: Refund, payment: Payment
) -> RefundStatus:
    if payment.provider_reference is None:
        return RefundStatus.FAILED
    try:
        # An earlier attempt may have reached the provider and lost its response.
        if status := await gateway.get_refund_status(refund.provider_refund_id):
            return status
        return await gateway.create_refund(
            refund_id=refund.provider_refund_id,
            payment_reference=payment.provider_reference,
            amount=refund.amount,
            currency=payment.currency,
        )
    except GatewayError as error:
        logger.warning("refund_postponed", refund_id=str(refund.id), cause=str(error))
        return RefundStatus.PENDING


async def finish_refund(session: AsyncSession, refund: Refund, status: RefundStatus) -> None:
    service_request = await get_record(session, ServiceRequest, refund.request_id)
    refund.status = status
    refund.attempt_due_at = None
    await publish_request_change(session, service_request)
    if status is not RefundStatus.SUCCEEDED:
        return

    refund.refunded_at = get_current_time()
    payment = await lock_record(session, Payment, refund.payment_id)
    refunded_amount = await sum_refunds(session, payment, Refund.status == RefundStatus.SUCCEEDED)
    if refunded_amount == payment.amount:
        payment.status = PaymentStatus.REFUNDED
    # The customer was told about the refund of an unapplied payment when the money arrived.
    if payment.is_applied:
        await notify_customer(session, service_request, NotificationKind.REFUNDED, refund.amount)
