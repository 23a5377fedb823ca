from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from coolside.auth.dependencies import AnyActor, ManagerActor, StaffActor
from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.idempotency import IdempotencyKey
from coolside.core.pagination import Page, PageQuery
from coolside.payments import checkouts, manager_refunds, queries, service
from coolside.payments.dependencies import AppGateway
from coolside.payments.schemas import (
    ManualPaymentCreate,
    PaymentCreate,
    PaymentRead,
    RefundCreate,
    UnsettledRefund,
)

router = APIRouter(tags=["payments"])


async def read_raw_body(request: Request) -> bytes:
    return await request.body()


@router.post("/requests/{id}/payments")
async def open_checkout(
    id: UUID,
    actor: AnyActor,
    session: DatabaseSession,
    settings: AppSettings,
    gateway: AppGateway,
    body: PaymentCreate | None = None,
) -> PaymentRead:
    """Return the open Payment of the request's total or of an extra charge, or create one."""
    extra_charge_id = body.extra_charge_id if body else None
    return await checkouts.open_checkout(
        session, settings, gateway, request_id=id, extra_charge_id=extra_charge_id, actor=actor
    )


@router.post("/requests/{id}/manual-payments", status_code=201)
async def record_manual_payment(
    id: UUID,
    body: ManualPaymentCreate,
    actor: StaffActor,
    session: DatabaseSession,
    gateway: AppGateway,
) -> PaymentRead:
    return await service.record_manual_payment(
        session, gateway, request_id=id, body=body, actor=actor
    )


@router.post("/payments/webhook", status_code=204)
async def receive_payment_webhook(
    request: Request,
    body: Annotated[bytes, Depends(read_raw_body)],
    session: DatabaseSession,
    gateway: AppGateway,
) -> None:
    await service.handle_webhook(session, gateway, body=body, headers=request.headers)


@router.get("/payments/{id}")
async def get_payment(
    id: UUID, actor: AnyActor, session: DatabaseSession, gateway: AppGateway
) -> PaymentRead:
    """Read the provider's state, apply it, and return the Payment."""
    return await service.refresh_payment(session, gateway, payment_id=id, actor=actor)


@router.post("/payments/{id}/refunds", status_code=204)
async def create_refund(
    id: UUID,
    body: RefundCreate,
    idempotency_key: IdempotencyKey,
    actor: ManagerActor,
    session: DatabaseSession,
    gateway: AppGateway,
) -> None:
    await manager_refunds.create_refund(
        session,
        gateway,
        payment_id=id,
        amount=body.amount,
        idempotency_key=idempotency_key,
        actor=actor,
    )


@router.get("/refunds")
async def list_unsettled_refunds(
    query: Annotated[PageQuery, Query()], actor: ManagerActor, session: DatabaseSession
) -> Page[UnsettledRefund]:
    return await queries.list_unsettled_refunds(session, query=query)


@router.post("/refunds/{id}/retry", status_code=204)
async def retry_refund(
    id: UUID, actor: ManagerActor, session: DatabaseSession, gateway: AppGateway
) -> None:
    await manager_refunds.retry_refund(session, gateway, refund_id=id)


@router.post("/refunds/{id}/confirmation", status_code=204)
async def confirm_refund(id: UUID, actor: ManagerActor, session: DatabaseSession) -> None:
    await manager_refunds.confirm_refund(session, refund_id=id, actor=actor)
