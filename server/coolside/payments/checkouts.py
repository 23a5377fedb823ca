"""Opens the hosted checkout of an amount due."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.background import MIN_RETRY_DELAY
from coolside.core.clock import get_current_time
from coolside.core.database import count_rows, lock_record, release_connection
from coolside.core.errors import ConflictError
from coolside.core.settings import Settings
from coolside.models.payment import CheckoutStatus, Payment, PaymentStatus
from coolside.models.service_request import ServiceRequest
from coolside.payments.amounts_due import (
    AmountDue,
    NotPayableError,
    build_payment,
    check_payable,
    expire_checkouts,
    get_amount_due,
)
from coolside.payments.gateway import CheckoutOrder, PaymentGateway
from coolside.payments.queries import get_payment
from coolside.payments.schemas import PaymentRead
from coolside.payments.service import lock_amount_due, run_due_gateway_calls

EXTRA_CHARGE_CHECKOUT_DURATION = timedelta(days=3)


class PaymentInProgressError(ConflictError):
    code = "payment_in_progress"


async def open_checkout(
    session: AsyncSession,
    settings: Settings,
    gateway: PaymentGateway,
    *,
    request_id: UUID,
    extra_charge_id: UUID | None,
    actor: Actor,
) -> PaymentRead:
    """Return the open Payment of an amount due, creating it and its checkout if needed."""
    amount_due = await lock_amount_due(
        session, gateway, request_id=request_id, extra_charge_id=extra_charge_id, actor=actor
    )
    check_payable(amount_due)
    await check_no_processing_payment(session, amount_due)
    payment = await find_or_create_open_payment(session, amount_due)
    await session.commit()
    if payment.checkout_url is None:
        await run_due_gateway_calls(session, gateway, request_id=request_id)
        await attach_checkout(session, settings, gateway, amount_due.service_request, payment)
    return await get_payment(session, payment_id=payment.id)


async def check_no_processing_payment(session: AsyncSession, amount_due: AmountDue) -> None:
    processing_count = await count_rows(
        session,
        Payment.request_id == amount_due.service_request.id,
        Payment.amount_due_id == amount_due.id,
        Payment.checkout_status == CheckoutStatus.PROCESSING,
    )
    if processing_count > 0:
        raise PaymentInProgressError(f"amount_due_id={amount_due.id} has a processing payment")


async def find_or_create_open_payment(session: AsyncSession, amount_due: AmountDue) -> Payment:
    now = get_current_time()
    deadline = (
        now + EXTRA_CHARGE_CHECKOUT_DURATION
        if amount_due.extra_charge
        else amount_due.service_request.payment_expires_at
    )
    if deadline is None or deadline <= now:
        raise NotPayableError(f"amount_due_id={amount_due.id} passed deadline={deadline}")

    payment = await session.scalar(
        select(Payment).where(
            Payment.request_id == amount_due.service_request.id,
            Payment.amount_due_id == amount_due.id,
            Payment.status == PaymentStatus.CREATED,
            Payment.expires_at > now,
            # A checkout that was left during 3-D Secure no longer shows its payment form.
            Payment.checkout_status.is_distinct_from(CheckoutStatus.AUTHENTICATING),
        )
    )
    if payment is None:
        await expire_checkouts(session, amount_due.service_request, amount_due_id=amount_due.id)
        payment = build_payment(amount_due)
        payment.expires_at = deadline
        session.add(payment)
    return payment


async def attach_checkout(
    session: AsyncSession,
    settings: Settings,
    gateway: PaymentGateway,
    service_request: ServiceRequest,
    payment: Payment,
) -> None:
    order = CheckoutOrder(
        payment_id=payment.id,
        amount=payment.amount,
        currency=payment.currency,
        description=f"{settings.firm_name} · {service_request.reference}",
        return_url=f"{settings.public_base_url}/payments/return?paymentId={payment.id}",
        expires_at=payment.expires_at,
    )
    async with release_connection(session):
        checkout = await gateway.create_checkout(order)
    service_request = await lock_record(session, ServiceRequest, service_request.id)
    payment = await lock_record(session, Payment, payment.id)
    if payment.provider_session_id is None:
        payment.provider_session_id = checkout.session_id
        payment.checkout_url = checkout.url
        payment.checkout_status = CheckoutStatus.OPEN
        payment.reconcile_due_at = get_current_time() + MIN_RETRY_DELAY
    amount_due = await get_amount_due(session, service_request, payment.extra_charge_id)
    await session.commit()
    # The link is withheld when the amount was paid or cancelled during the gateway call.
    check_payable(amount_due)
