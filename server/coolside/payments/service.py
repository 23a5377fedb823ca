from collections.abc import Mapping
from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, get_request, lock_request
from coolside.core.clock import get_current_time
from coolside.core.database import get_record
from coolside.core.errors import ForbiddenError
from coolside.models.payment import Payment, PaymentStatus, Refund
from coolside.models.user import Role
from coolside.payments.amounts_due import (
    AmountDue,
    apply_payment,
    build_payment,
    check_payable,
    get_amount_due,
)
from coolside.payments.gateway import GatewayError, PaymentGateway
from coolside.payments.queries import get_payment
from coolside.payments.reconciliation import (
    reconcile_due_payments,
    reconcile_open_checkouts,
    reconcile_payment,
)
from coolside.payments.refunds import submit_due_refunds
from coolside.payments.schemas import ManualPaymentCreate, PaymentRead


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


async def lock_amount_due(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    request_id: UUID,
    extra_charge_id: UUID | None,
    actor: Actor,
) -> AmountDue:
    """Reconcile the request's checkouts, then lock it and return the amount due."""
    await check_payment_access(
        session, request_id=request_id, extra_charge_id=extra_charge_id, actor=actor
    )
    await reconcile_open_checkouts(session, gateway, request_id=request_id)
    service_request = await lock_request(session, request_id=request_id, actor=actor)
    return await get_amount_due(session, service_request, extra_charge_id)


async def record_manual_payment(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    request_id: UUID,
    body: ManualPaymentCreate,
    actor: Actor,
) -> PaymentRead:
    amount_due = await lock_amount_due(
        session, gateway, request_id=request_id, extra_charge_id=body.extra_charge_id, actor=actor
    )
    check_payable(amount_due)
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
