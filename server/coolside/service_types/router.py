from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from coolside.auth.dependencies import AnyActor, ManagerActor
from coolside.core.dependencies import DatabaseSession
from coolside.core.idempotency import OptionalIdempotencyKey
from coolside.core.pagination import FullPageQuery, Page
from coolside.service_types import service
from coolside.service_types.schemas import ServiceTypeCreate, ServiceTypeRead, ServiceTypeUpdate

router = APIRouter(tags=["service-types"])


@router.get("/service-types")
async def list_service_types(
    query: Annotated[FullPageQuery, Query()], actor: AnyActor, session: DatabaseSession
) -> Page[ServiceTypeRead]:
    return await service.list_service_types(session, query=query, actor=actor)


@router.post("/service-types", status_code=201)
async def create_service_type(
    body: ServiceTypeCreate,
    actor: ManagerActor,
    session: DatabaseSession,
    idempotency_key: OptionalIdempotencyKey = None,
) -> ServiceTypeRead:
    return await service.create_service_type(
        session, body=body, idempotency_key=idempotency_key, actor=actor
    )


@router.get("/service-types/{id}")
async def get_service_type(id: UUID, actor: AnyActor, session: DatabaseSession) -> ServiceTypeRead:
    return await service.get_service_type(session, service_type_id=id, actor=actor)


@router.patch("/service-types/{id}")
async def update_service_type(
    id: UUID, body: ServiceTypeUpdate, actor: ManagerActor, session: DatabaseSession
) -> ServiceTypeRead:
    return await service.update_service_type(session, service_type_id=id, body=body)
