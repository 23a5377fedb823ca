from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from coolside.auth.dependencies import CustomerOrOfficeActor
from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.idempotency import OptionalIdempotencyKey
from coolside.core.pagination import Page
from coolside.properties import queries, service
from coolside.properties.schemas import (
    PropertyCreate,
    PropertyQuery,
    PropertyRead,
    PropertyUpdate,
    UnitCreate,
    UnitQuery,
    UnitRead,
    UnitUpdate,
)

router = APIRouter(tags=["properties"])


@router.get("/properties")
async def list_properties(
    query: Annotated[PropertyQuery, Query()], actor: CustomerOrOfficeActor, session: DatabaseSession
) -> Page[PropertyRead]:
    return await queries.list_properties(session, query=query, actor=actor)


@router.post("/properties", status_code=201)
async def create_property(
    body: PropertyCreate,
    actor: CustomerOrOfficeActor,
    session: DatabaseSession,
    idempotency_key: OptionalIdempotencyKey = None,
) -> PropertyRead:
    property_id = await service.create_property(
        session, body=body, idempotency_key=idempotency_key, actor=actor
    )
    return await queries.get_property(session, property_id=property_id, actor=actor)


@router.get("/properties/{id}")
async def get_property(
    id: UUID, actor: CustomerOrOfficeActor, session: DatabaseSession
) -> PropertyRead:
    return await queries.get_property(session, property_id=id, actor=actor)


@router.patch("/properties/{id}")
async def update_property(
    id: UUID, body: PropertyUpdate, actor: CustomerOrOfficeActor, session: DatabaseSession
) -> PropertyRead:
    await service.update_property(session, property_id=id, body=body, actor=actor)
    return await queries.get_property(session, property_id=id, actor=actor)


@router.delete("/properties/{id}", status_code=204)
async def delete_property(
    id: UUID, actor: CustomerOrOfficeActor, session: DatabaseSession, settings: AppSettings
) -> None:
    await service.delete_property(session, settings, property_id=id, actor=actor)


@router.get("/units")
async def list_units(
    query: Annotated[UnitQuery, Query()], actor: CustomerOrOfficeActor, session: DatabaseSession
) -> Page[UnitRead]:
    return await queries.list_units(session, query=query, actor=actor)


@router.post("/units", status_code=201)
async def create_unit(
    body: UnitCreate,
    actor: CustomerOrOfficeActor,
    session: DatabaseSession,
    idempotency_key: OptionalIdempotencyKey = None,
) -> UnitRead:
    unit_id = await service.create_unit(
        session, body=body, idempotency_key=idempotency_key, actor=actor
    )
    return await queries.get_unit(session, unit_id=unit_id, actor=actor)


@router.get("/units/{id}")
async def get_unit(id: UUID, actor: CustomerOrOfficeActor, session: DatabaseSession) -> UnitRead:
    return await queries.get_unit(session, unit_id=id, actor=actor)


@router.patch("/units/{id}")
async def update_unit(
    id: UUID, body: UnitUpdate, actor: CustomerOrOfficeActor, session: DatabaseSession
) -> UnitRead:
    await service.update_unit(session, unit_id=id, body=body, actor=actor)
    return await queries.get_unit(session, unit_id=id, actor=actor)


@router.delete("/units/{id}", status_code=204)
async def delete_unit(
    id: UUID, actor: CustomerOrOfficeActor, session: DatabaseSession, settings: AppSettings
) -> None:
    await service.delete_unit(session, settings, unit_id=id, actor=actor)
