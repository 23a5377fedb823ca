from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from coolside.auth.dependencies import AnyActor, EngineerActor, OfficeActor
from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.pagination import FullPageQuery, Page
from coolside.core.schemas import Coordinates
from coolside.engineer_locations import queries, service
from coolside.engineer_locations.schemas import (
    EngineerLocationRead,
    LocationSharing,
    LocationSharingUpdate,
    RequestLocation,
)

router = APIRouter(tags=["locations"])


@router.post("/engineer/location", status_code=204)
async def report_location(
    body: Coordinates, actor: EngineerActor, session: DatabaseSession, settings: AppSettings
) -> None:
    await service.report_location(session, settings, body=body, actor=actor)


@router.get("/engineer/location-sharing")
async def get_location_sharing(actor: EngineerActor, session: DatabaseSession) -> LocationSharing:
    return await queries.get_location_sharing(session, actor=actor)


@router.put("/engineer/location-sharing", status_code=204)
async def share_location(
    body: LocationSharingUpdate, actor: EngineerActor, session: DatabaseSession
) -> None:
    await service.share_location(session, request_id=body.request_id, actor=actor)


@router.get("/requests/{id}/location")
async def get_request_location(
    id: UUID, actor: AnyActor, session: DatabaseSession
) -> RequestLocation:
    return await queries.get_request_location(session, request_id=id, actor=actor)


@router.get("/engineer-locations")
async def list_engineer_locations(
    query: Annotated[FullPageQuery, Query()], actor: OfficeActor, session: DatabaseSession
) -> Page[EngineerLocationRead]:
    return await queries.list_engineer_locations(session, query=query)
