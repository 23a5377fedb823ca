from collections.abc import Mapping
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, get_request, lock_request
from coolside.core.background import MIN_RETRY_DELAY
from coolside.core.clock import get_current_time
from coolside.core.database import get_record, lock_record, release_connection
from coolside.core.errors import ForbiddenError
from coolside.core.settings import Settings
from coolside.models.payment import Payment, PaymentStatus, Refund
from coolside.models.service_request import ServiceRequest
from coolside.models.user import Role
from coolside.payments.amounts_due import (
    AmountDue,
    NotPayableError,
    apply_payment,
    build_payment,
    check_payable,
    expire_checkouts,
    get_amount_due,
)
from coolside.payments.gateway import CheckoutOrder, GatewayError, PaymentGateway
from coolside.payments.queries import get_payment
from coolside.payments.reconciliation import (
    reconcile_due_payments,
    reconcile_open_checkouts,
    reconcile_payment,
)
from coolside.payments.refunds import submit_due_refunds
from coolside.payments.schemas import ManualPaymentCreate, PaymentRead

EXTRA_CHARGE_CHECKOUT_DURATION = timedelta(days=3)


async def run_due_gateway_calls(
    session: AsyncSession, gateway: PaymentGateway, *, request_id: UUID
) -> None:
    """Submit the refunds and close the checkouts that a commit made due. Tasks retry failures."""
    await submit_due_refunds(session, gateway, Refund.request_id == request_id)
    await reconcile_due_payments(session, gateway, Payment.request_id == request_id)


async def check_payment_access(
    session: AsyncSession, *, request_id: UUID, extra_charge_id: UUID | None, actor: Actor
) -> None:
    await get_request(session, request_id=request_id, actor=actor)
    if actor.role is Role.ENGINEER and extra_charge_id is None:
        raise ForbiddenError(f"role={actor.role} may access only payments of extra charges")


async def lock_payable_amount(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    request_id: UUID,
    extra_charge_id: UUID | None,
    actor: Actor,
) -> AmountDue:
    await check_payment_access(
        session, request_id=request_id, extra_charge_id=extra_charge_id, actor=actor
    )
    await reconcile_open_checkouts(session, gateway, request_id=request_id)
    service_request = await lock_request(session, request_id=request_id, actor=actor)
    amount_due = await get_amount_due(session, service_request, extra_charge_id)
    check_payable(amount_due)
    return amount_due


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
    amount_due = await lock_payable_amount(
        session, gateway, request_id=request_id, extra_charge_id=extra_charge_id, actor=actor
    )
    payment = await find_or_create_open_payment(session, amount_due)
    await session.commit()
    if payment.checkout_url is None:
        await run_due_gateway_calls(session, gateway, request_id=request_id)
        await attach_checkout(session, settings, gateway, amount_due.service_request, payment)
    return await get_payment(session, payment_id=payment.id)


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
    await lock_record(session, ServiceRequest, service_request.id)
    payment = await lock_record(session, Payment, payment.id)
    if payment.provider_session_id is None:
        payment.provider_session_id = checkout.session_id
        payment.checkout_url = checkout.url
        payment.reconcile_due_at = get_current_time() + MIN_RETRY_DELAY
    await session.commit()


async def record_manual_payment(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    request_id: UUID,
    body: ManualPaymentCreate,
    actor: Actor,
) -> PaymentRead:
    amount_due = await lock_payable_amount(
        session, gateway, request_id=request_id, extra_charge_id=body.extra_charge_id, actor=actor
    )
    payment = build_payment(amount_due)
    payment.status = PaymentStatus.PAID
    payment.method = body.method
    payment.recorded_by_id = actor.id
    payment.paid_at = get_current_time()
    session.add(payment)
    await apply_payment(session, amount_due, payment)
    await session.commit()
    await run_due_gateway_calls(session, gateway, request_id=request_id)
    return await get_payment(session, payment_id=payment.id)


async def refresh_payment(
    session: AsyncSession, gateway: PaymentGateway, *, payment_id: UUID, actor: Actor
) -> PaymentRead:
    """Reconcile and return a Payment. While the gateway is down, return the stored state."""
    payment = await get_record(session, Payment, payment_id)
    await check_payment_access(
        session, request_id=payment.request_id, extra_charge_id=payment.extra_charge_id, actor=actor
    )
    with suppress(GatewayError):
        await reconcile_payment(session, gateway, payment_id)
        await run_due_gateway_calls(session, gateway, request_id=payment.request_id)
    return await get_payment(session, payment_id=payment_id)


async def handle_webhook(
    session: AsyncSession, gateway: PaymentGateway, *, body: bytes, headers: Mapping[str, str]
) -> None:
    session_id = gateway.parse_webhook(body, headers)
    if session_id is None:
        return
    payment = await session.scalar(select(Payment).where(Payment.provider_session_id == session_id))
    if payment is not None:
        await reconcile_payment(session, gateway, payment.id)
        await run_due_gateway_calls(session, gateway, request_id=payment.request_id)
