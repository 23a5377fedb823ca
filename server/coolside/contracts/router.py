from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from coolside.auth.dependencies import CustomerOrOfficeActor, ManagerActor
from coolside.contracts import queries, service
from coolside.contracts.queries import get_contract_detail
from coolside.contracts.schemas import (
    ContractCreate,
    ContractDetail,
    ContractQuery,
    ContractRead,
    ContractUpdate,
)
from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.idempotency import OptionalIdempotencyKey
from coolside.core.pagination import Page

router = APIRouter(tags=["contracts"])


@router.get("/contracts")
async def list_contracts(
    query: Annotated[ContractQuery, Query()],
    actor: CustomerOrOfficeActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> Page[ContractRead]:
    return await queries.list_contracts(session, settings, query=query, actor=actor)


@router.post("/contracts", status_code=201)
async def create_contract(
    body: ContractCreate,
    actor: ManagerActor,
    session: DatabaseSession,
    settings: AppSettings,
    idempotency_key: OptionalIdempotencyKey = None,
) -> ContractDetail:
    contract_id = await service.create_contract(
        session, body=body, idempotency_key=idempotency_key, actor=actor
    )
    return await get_contract_detail(session, settings, contract_id=contract_id, actor=actor)


@router.get("/contracts/{id}")
async def get_contract(
    id: UUID, actor: CustomerOrOfficeActor, session: DatabaseSession, settings: AppSettings
) -> ContractDetail:
    return await get_contract_detail(session, settings, contract_id=id, actor=actor)


@router.patch("/contracts/{id}")
async def update_contract(
    id: UUID,
    body: ContractUpdate,
    actor: ManagerActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> ContractDetail:
    await service.update_contract(session, contract_id=id, body=body, actor=actor)
    return await get_contract_detail(session, settings, contract_id=id, actor=actor)


@router.post("/contracts/{id}/cancellation", status_code=204)
async def cancel_contract(id: UUID, actor: ManagerActor, session: DatabaseSession) -> None:
    await service.cancel_contract(session, contract_id=id, actor=actor)


@router.post("/contracts/{id}/renewal")
async def renew_contract(
    id: UUID, actor: ManagerActor, session: DatabaseSession, settings: AppSettings
) -> ContractDetail:
    renewal_id = await service.renew_contract(session, settings, contract_id=id, actor=actor)
    return await get_contract_detail(session, settings, contract_id=renewal_id, actor=actor)
