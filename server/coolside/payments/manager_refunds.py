"""The manager's actions on refunds."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.clock import get_current_time
from coolside.core.database import get_record, lock_record
from coolside.core.errors import ConflictError
from coolside.core.idempotency import derive_record_id, is_repeated_create
from coolside.models.payment import Payment, Refund, RefundReason, RefundStatus
from coolside.models.service_request import RequestStatus, ServiceRequest
from coolside.payments.gateway import PaymentGateway
from coolside.payments.refunds import build_refund, finish_refund, lock_refund, sum_refunds
from coolside.payments.service import run_due_gateway_calls
from coolside.realtime.publishing import publish_request_change


class NotRefundableError(ConflictError):
    code = "not_refundable"


class RefundTooLargeError(ConflictError):
    code = "refund_too_large"


class RefundInProgressError(ConflictError):
    code = "refund_in_progress"


async def create_refund(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    payment_id: UUID,
    amount: int,
    idempotency_key: str,
    actor: Actor,
) -> None:
    payment = await get_record(session, Payment, payment_id)
    service_request = await lock_record(session, ServiceRequest, payment.request_id)
    refund_id = derive_record_id(actor.id, idempotency_key)
    fields = {"payment_id": payment_id, "amount": amount}
    if await is_repeated_create(session, Refund, refund_id, fields):
        return
    if service_request.status is not RequestStatus.COMPLETED or not payment.is_applied:
        raise NotRefundableError(f"payment_id={payment_id} did not pay for a completed request")
    # A failed refund is still owed, so it counts.
    remainder = payment.amount - await sum_refunds(session, payment)
    if amount > remainder:
        raise RefundTooLargeError(f"amount={amount} exceeds remainder={remainder}")

    refund = build_refund(payment, amount=amount, reason=RefundReason.GOODWILL)
    refund.id = refund_id
    session.add(refund)
    await publish_request_change(session, service_request)
    await session.commit()
    await run_due_gateway_calls(session, gateway, request_id=payment.request_id)


async def retry_refund(session: AsyncSession, gateway: PaymentGateway, *, refund_id: UUID) -> None:
    refund = await lock_refund(session, refund_id)
    if refund.status is not RefundStatus.FAILED:
        return
    refund.status = RefundStatus.PENDING
    refund.provider_refund_id = uuid4()
    refund.attempt_due_at = get_current_time()
    service_request = await get_record(session, ServiceRequest, refund.request_id)
    await publish_request_change(session, service_request)
    await session.commit()
    await run_due_gateway_calls(session, gateway, request_id=refund.request_id)


async def confirm_refund(session: AsyncSession, *, refund_id: UUID, actor: Actor) -> None:
    """Record that the firm returned the money itself: a manual payment, or a failed refund."""
    refund = await lock_refund(session, refund_id)
    if refund.attempt_due_at is not None:
        raise RefundInProgressError(f"refund_id={refund_id} is pending at the gateway")
    if refund.status is not RefundStatus.SUCCEEDED:
        refund.confirmed_by_id = actor.id
        await finish_refund(session, refund, RefundStatus.SUCCEEDED)
        await session.commit()
