from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from coolside.auth.dependencies import AnyActor, CustomerOrOfficeActor, ManagerActor, OfficeActor
from coolside.core.dependencies import AppSettings, DatabaseSession, use_autocommit
from coolside.core.pagination import FullPageQuery, Page
from coolside.core.schemas import CalendarDate
from coolside.slots import queries, service, template
from coolside.slots.schemas import (
    ClosedDateRead,
    SlotCreate,
    SlotQuery,
    SlotRead,
    SlotTemplate,
    SlotUpdate,
)

router = APIRouter(tags=["slots"])


@router.get("/slots", response_model=Page[SlotRead], dependencies=[Depends(use_autocommit)])
async def list_slots(
    query: Annotated[SlotQuery, Query()],
    actor: CustomerOrOfficeActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> Response:
    return await queries.list_slots(session, settings, query=query, actor=actor)


@router.post("/slots", status_code=201)
async def create_slot(body: SlotCreate, actor: ManagerActor, session: DatabaseSession) -> SlotRead:
    return await service.create_slot(session, body=body)


@router.get("/slots/{id}")
async def get_slot(id: UUID, actor: AnyActor, session: DatabaseSession) -> SlotRead:
    return await service.get_slot(session, slot_id=id)


@router.patch("/slots/{id}")
async def update_slot(
    id: UUID, body: SlotUpdate, actor: ManagerActor, session: DatabaseSession
) -> SlotRead:
    return await service.update_slot(session, slot_id=id, body=body)


@router.delete("/slots/{id}", status_code=204)
async def delete_slot(id: UUID, actor: ManagerActor, session: DatabaseSession) -> None:
    await service.delete_slot(session, slot_id=id)


@router.get("/slot-template")
async def get_slot_template(actor: ManagerActor, session: DatabaseSession) -> SlotTemplate:
    return await template.get_template(session)


@router.put("/slot-template", status_code=204)
async def save_slot_template(
    body: SlotTemplate, actor: ManagerActor, session: DatabaseSession, settings: AppSettings
) -> None:
    await template.save_template(session, settings, body=body)


@router.get("/closed-dates")
async def list_closed_dates(
    query: Annotated[FullPageQuery, Query()],
    actor: OfficeActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> Page[ClosedDateRead]:
    return await queries.list_closed_dates(session, settings, query=query)


@router.put("/closed-dates/{date}", status_code=204)
async def close_date(date: CalendarDate, actor: ManagerActor, session: DatabaseSession) -> None:
    await service.close_date(session, day=date)


@router.delete("/closed-dates/{date}", status_code=204)
async def reopen_date(date: CalendarDate, actor: ManagerActor, session: DatabaseSession) -> None:
    await service.reopen_date(session, day=date)
