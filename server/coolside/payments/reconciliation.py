"""Reads the provider's state of a checkout and applies it once."""

from contextlib import suppress
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.background import calculate_retry_time, process_due_rows
from coolside.core.clock import get_current_time
from coolside.core.database import get_record, lock_record, release_connection
from coolside.models.notification import NotificationKind
from coolside.models.payment import CheckoutStatus, Payment, PaymentStatus, RefundReason
from coolside.models.service_request import ServiceRequest
from coolside.notifications.service import notify_customer
from coolside.payments.amounts_due import AmountDue, apply_payment, get_amount_due
from coolside.payments.gateway import CheckoutState, GatewayError, PaymentGateway
from coolside.payments.refunds import build_refund
from coolside.realtime.publishing import publish_request_change

# A new checkout is polled without backoff for this long.
ACTIVE_POLLING_DURATION = timedelta(minutes=30)
LATE_PAYMENT_WINDOW = timedelta(hours=24)
# A gateway error can hide captured money, so it is retried for much longer.
GATEWAY_ERROR_WINDOW = timedelta(days=30)
# Closing a checkout in these statuses may not stop the money, so it is polled instead.
IN_PROGRESS_STATUSES = (CheckoutStatus.AUTHENTICATING, CheckoutStatus.PROCESSING)

logger = structlog.get_logger()


async def reconcile_payment(
    session: AsyncSession, gateway: PaymentGateway, payment_id: UUID
) -> None:
    payment = await get_record(session, Payment, payment_id)
    if payment.provider_session_id is None or payment.paid_at is not None:
        return
    async with release_connection(session):
        state = await gateway.get_checkout_state(payment.provider_session_id)
        can_be_paid = state.status in (CheckoutStatus.OPEN, CheckoutStatus.FAILED)
        if can_be_paid and payment.expires_at <= get_current_time():
            await gateway.expire_checkout(payment.provider_session_id)

    service_request = await lock_record(session, ServiceRequest, payment.request_id)
    payment = await lock_record(session, Payment, payment_id)
    if payment.paid_at is None and state.status is CheckoutStatus.PAID:
        await record_capture(session, service_request, payment, state)
    elif payment.paid_at is None:
        await record_unpaid_state(session, service_request, payment, state)
    await session.commit()


async def record_capture(
    session: AsyncSession, service_request: ServiceRequest, payment: Payment, state: CheckoutState
) -> None:
    amount_due = await get_amount_due(session, service_request, payment.extra_charge_id)
    payment.status = PaymentStatus.PAID
    payment.checkout_status = state.status
    payment.amount = state.amount
    payment.currency = state.currency
    payment.provider_reference = state.payment_reference
    payment.paid_at = get_current_time()
    payment.reconcile_due_at = None

    refund_reason = find_refund_reason(amount_due, state)
    if refund_reason is None:
        await apply_payment(session, amount_due, payment)
        return
    session.add(build_refund(payment, amount=payment.amount, reason=refund_reason))
    await notify_customer(
        session, service_request, NotificationKind.PAYMENT_RETURNED, state.amount, state.currency
    )
    await publish_request_change(session, service_request)


def find_refund_reason(amount_due: AmountDue, state: CheckoutState) -> RefundReason | None:
    if amount_due.is_cancelled:
        return RefundReason.LATE_PAYMENT
    if amount_due.is_paid:
        return RefundReason.DUPLICATE_PAYMENT
    if (state.amount, state.currency) != (amount_due.total, amount_due.service_request.currency):
        return RefundReason.AMOUNT_MISMATCH
    return None


async def record_unpaid_state(
    session: AsyncSession, service_request: ServiceRequest, payment: Payment, state: CheckoutState
) -> None:
    previous_statuses = (payment.status, payment.checkout_status)
    payment.checkout_status = state.status
    payment.reconcile_due_at = calculate_next_reconciliation(payment, LATE_PAYMENT_WINDOW)
    if payment.status is PaymentStatus.CREATED:
        if state.status is CheckoutStatus.FAILED:
            payment.status = PaymentStatus.FAILED
        elif state.status is CheckoutStatus.EXPIRED or payment.expires_at <= get_current_time():
            payment.status = PaymentStatus.EXPIRED
    if (payment.status, payment.checkout_status) != previous_statuses:
        await publish_request_change(session, service_request)


def calculate_next_reconciliation(payment: Payment, window: timedelta) -> datetime | None:
    """Return None once `window` has passed since the checkout expired.

    An abandoned authentication may never end, so only PROCESSING extends `window`.
    """
    is_window_over = get_current_time() > payment.expires_at + window
    if is_window_over and payment.checkout_status is not CheckoutStatus.PROCESSING:
        return None
    return calculate_retry_time(
        min(payment.expires_at, payment.created_at + ACTIVE_POLLING_DURATION)
    )


async def reconcile_open_checkouts(
    session: AsyncSession, gateway: PaymentGateway, *, request_id: UUID
) -> None:
    """Look for a payment that no webhook reported, before acting on the request as unpaid.

    A gateway error does not stop the caller: money that is found later is refunded.
    """
    payment_ids = await session.scalars(
        select(Payment.id)
        .where(
            Payment.request_id == request_id,
            Payment.status.in_([PaymentStatus.CREATED, PaymentStatus.FAILED])
            | Payment.checkout_status.in_(IN_PROGRESS_STATUSES),
        )
        .order_by(Payment.created_at.desc())
    )
    for payment_id in payment_ids.all():
        with suppress(GatewayError):
            await reconcile_payment(session, gateway, payment_id)


async def reconcile_due_payments(
    session: AsyncSession, gateway: PaymentGateway, *conditions: ColumnElement[bool]
) -> None:
    await process_due_rows(
        session,
        *conditions,
        id_column=Payment.id,
        due_column=Payment.reconcile_due_at,
        process_row=partial(poll_payment, session, gateway),
    )


async def poll_payment(session: AsyncSession, gateway: PaymentGateway, payment_id: UUID) -> None:
    try:
        await reconcile_payment(session, gateway, payment_id)
    except GatewayError as error:
        logger.warning("reconciliation_failed", payment_id=str(payment_id), cause=str(error))
        await postpone_reconciliation(session, payment_id)


async def postpone_reconciliation(session: AsyncSession, payment_id: UUID) -> None:
    payment = await lock_record(session, Payment, payment_id)
    # A concurrent reconciliation may have ended the polling.
    if payment.reconcile_due_at is not None:
        payment.reconcile_due_at = calculate_next_reconciliation(payment, GATEWAY_ERROR_WINDOW)
        if payment.reconcile_due_at is None:
            logger.error("reconciliation_abandoned", payment_id=str(payment_id))
    await session.commit()
