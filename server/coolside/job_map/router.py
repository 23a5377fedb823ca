from typing import Annotated

from fastapi import APIRouter, Query

from coolside.auth.dependencies import OfficeActor
from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.pagination import FullPageQuery, Page
from coolside.job_map import queries
from coolside.service_requests.schemas import ServiceRequestSummary

router = APIRouter(tags=["dispatch"])


@router.get("/map/jobs")
async def list_map_jobs(
    query: Annotated[FullPageQuery, Query()],
    actor: OfficeActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> Page[ServiceRequestSummary]:
    """List today's confirmed jobs, the overdue ones, and those under way on any date."""
    return await queries.list_map_jobs(session, settings, query=query, actor=actor)
