from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from coolside.auth.dependencies import CustomerActor, OfficeActor
from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.idempotency import OptionalIdempotencyKey
from coolside.core.pagination import Page
from coolside.customers import link_codes, queries, service
from coolside.customers.schemas import (
    AccountLinkCreate,
    CustomerCreate,
    CustomerQuery,
    CustomerRead,
    CustomerSearchResult,
    CustomerUpdate,
    LinkCodeRead,
)

router = APIRouter(tags=["customers"])


@router.get("/customers")
async def list_customers(
    query: Annotated[CustomerQuery, Query()], actor: OfficeActor, session: DatabaseSession
) -> Page[CustomerSearchResult]:
    return await queries.list_customers(session, query=query)


@router.post("/customers", status_code=201)
async def create_customer(
    body: CustomerCreate,
    actor: OfficeActor,
    session: DatabaseSession,
    idempotency_key: OptionalIdempotencyKey = None,
) -> CustomerRead:
    return await service.create_customer(
        session, body=body, idempotency_key=idempotency_key, actor=actor
    )


@router.get("/customers/{id}")
async def get_customer(id: UUID, actor: OfficeActor, session: DatabaseSession) -> CustomerRead:
    return await queries.get_customer(session, customer_id=id)


@router.patch("/customers/{id}")
async def update_customer(
    id: UUID, body: CustomerUpdate, actor: OfficeActor, session: DatabaseSession
) -> CustomerRead:
    return await service.update_customer(session, customer_id=id, body=body, actor=actor)


@router.post("/customers/{id}/link-code", status_code=201)
async def create_link_code(
    id: UUID, actor: OfficeActor, session: DatabaseSession, settings: AppSettings
) -> LinkCodeRead:
    return await link_codes.create_link_code(session, settings, customer_id=id, actor=actor)


@router.post("/me/link", status_code=204)
async def link_account(
    body: AccountLinkCreate, actor: CustomerActor, session: DatabaseSession, settings: AppSettings
) -> None:
    await link_codes.link_account(session, settings, code=body.code, actor=actor)
