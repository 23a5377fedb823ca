from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from coolside.auth.dependencies import CustomerActor, EngineerActor, OfficeActor, StaffActor
from coolside.core.dependencies import DatabaseSession
from coolside.core.idempotency import IdempotencyKey
from coolside.core.pagination import Page, PageQuery
from coolside.extra_charges import queries, service
from coolside.extra_charges.schemas import ExtraChargeCreate, ExtraChargeDecision, UnpaidCharge
from coolside.payments.dependencies import AppGateway
from coolside.payments.schemas import ExtraChargeRead

router = APIRouter(tags=["extra-charges"])


@router.post("/requests/{id}/extra-charges", status_code=201)
async def propose_extra_charge(
    id: UUID,
    body: ExtraChargeCreate,
    idempotency_key: IdempotencyKey,
    actor: EngineerActor,
    session: DatabaseSession,
) -> ExtraChargeRead:
    extra_charge_id = await service.propose_charge(
        session, request_id=id, body=body, idempotency_key=idempotency_key, actor=actor
    )
    return await queries.get_extra_charge(session, extra_charge_id=extra_charge_id)


@router.get("/extra-charges")
async def list_unpaid_charges(
    query: Annotated[PageQuery, Query()], actor: OfficeActor, session: DatabaseSession
) -> Page[UnpaidCharge]:
    return await queries.list_unpaid_charges(session, query=query)


@router.post("/extra-charges/{id}/decision", status_code=204)
async def decide_extra_charge(
    id: UUID,
    body: ExtraChargeDecision,
    actor: CustomerActor,
    session: DatabaseSession,
    gateway: AppGateway,
) -> None:
    await service.change_charge_status(
        session, gateway, extra_charge_id=id, status=body.status, actor=actor
    )


@router.post("/extra-charges/{id}/withdrawal", status_code=204)
async def withdraw_extra_charge(
    id: UUID, actor: StaffActor, session: DatabaseSession, gateway: AppGateway
) -> None:
    await service.withdraw_charge(session, gateway, extra_charge_id=id, actor=actor)
