from sqlalchemy import and_, or_
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.pagination import FullPageQuery, Page
from coolside.core.settings import Settings
from coolside.models.service_request import (
    UNDERWAY_STATUSES,
    WAITING_STATUSES,
    RequestStatus,
    ServiceRequest,
)
from coolside.service_requests.schemas import ServiceRequestSummary
from coolside.service_requests.summaries import OPEN_JOB_ORDER, select_summaries


async def list_map_jobs(
    session: AsyncSession, settings: Settings, *, query: FullPageQuery, actor: Actor
) -> Page[ServiceRequestSummary]:
    today = settings.get_local_date()
    statement = select_summaries(actor.role).where(
        or_(
            ServiceRequest.status.in_(UNDERWAY_STATUSES),
            and_(ServiceRequest.status.in_(WAITING_STATUSES), ServiceRequest.date <= today),
            and_(ServiceRequest.status == RequestStatus.COMPLETED, ServiceRequest.date == today),
        )
    )
    return await OPEN_JOB_ORDER.fetch_page(session, statement, ServiceRequestSummary, query)
