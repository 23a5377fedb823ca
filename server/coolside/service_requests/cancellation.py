from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.background import process_due_rows
from coolside.core.database import lock_record
from coolside.models.service_request import CancellationReason, RequestStatus, ServiceRequest
from coolside.payments.amounts_due import withdraw_amounts_due
from coolside.payments.gateway import PaymentGateway
from coolside.payments.reconciliation import reconcile_open_checkouts
from coolside.payments.refunds import refund_cancelled_request
from coolside.payments.service import run_due_gateway_calls
from coolside.payments.timeouts import TimeLimitedGateway
from coolside.service_requests.follow_ups import unlink_follow_up
from coolside.transitions.service import apply_transition


def get_cancellation_reason(actor: Actor | None) -> CancellationReason:
    if actor is None:
        return CancellationReason.PAYMENT_TIMEOUT
    return CancellationReason.OFFICE if actor.is_office else CancellationReason.CUSTOMER


async def cancel_request(
    session: AsyncSession, service_request: ServiceRequest, *, actor: Actor | None
) -> None:
    """The caller holds the request's lock, commits, and then calls `run_due_gateway_calls`."""
    if service_request.follow_up_of_id is not None:
        await unlink_follow_up(session, original_id=service_request.follow_up_of_id)
    service_request.cancellation_reason = get_cancellation_reason(actor)
    await withdraw_amounts_due(session, service_request)
    await refund_cancelled_request(session, service_request)
    await apply_transition(session, service_request, RequestStatus.CANCELLED, actor=actor)


async def expire_unpaid_requests(session: AsyncSession, gateway: PaymentGateway) -> None:
    await process_due_rows(
        session,
        id_column=ServiceRequest.id,
        due_column=ServiceRequest.expiry_due_at,
        process_row=partial(expire_request, session, TimeLimitedGateway(gateway)),
    )


async def expire_request(session: AsyncSession, gateway: PaymentGateway, request_id: UUID) -> None:
    await reconcile_open_checkouts(session, gateway, request_id=request_id)
    service_request = await lock_record(session, ServiceRequest, request_id)
    if service_request.status is RequestStatus.PENDING_PAYMENT:
        await cancel_request(session, service_request, actor=None)
    await session.commit()
    await run_due_gateway_calls(session, gateway, request_id=request_id)
