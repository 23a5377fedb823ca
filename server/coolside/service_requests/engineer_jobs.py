"""The signed-in engineer's own jobs."""

from datetime import datetime, time

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.pagination import Page, PageQuery
from coolside.core.settings import Settings
from coolside.models.service_request import OPEN_STATUSES, ServiceRequest
from coolside.service_requests.detail import list_request_details
from coolside.service_requests.schemas import (
    JobCounts,
    RequestOrder,
    ServiceRequestDetail,
    ServiceRequestQuery,
)

IS_OPEN = ServiceRequest.status.in_(OPEN_STATUSES)


async def list_open_jobs(
    session: AsyncSession, settings: Settings, *, query: PageQuery, actor: Actor
) -> Page[ServiceRequestDetail]:
    open_jobs_query = ServiceRequestQuery(
        order=RequestOrder.SCHEDULE, status=list(OPEN_STATUSES), **dict(query)
    )
    return await list_request_details(session, settings, query=open_jobs_query, actor=actor)


async def count_jobs(session: AsyncSession, settings: Settings, *, actor: Actor) -> JobCounts:
    today = settings.get_local_date()
    is_done_today = ServiceRequest.completed_at >= datetime.combine(
        today, time.min, settings.time_zone
    )
    result = await session.execute(
        select(
            func.count().filter(IS_OPEN, ServiceRequest.date <= today).label("due_count"),
            func.count().filter(is_done_today).label("completed_today_count"),
            func.count().filter(IS_OPEN, ServiceRequest.date > today).label("upcoming_count"),
        ).where(ServiceRequest.engineer_id == actor.id, IS_OPEN | is_done_today)
    )
    return JobCounts.model_validate(result.one())
