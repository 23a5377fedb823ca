"""The lists and counters of the dispatch board."""

from datetime import date, datetime

from sqlalchemy import ColumnElement, ScalarSelect, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.pagination import AnySelect, Keyset, Page
from coolside.core.settings import Settings
from coolside.dispatch.schemas import (
    BoardCounts,
    BoardSummary,
    DispatchJob,
    DispatchJobQuery,
    JobQueue,
    JobQueueSummary,
)
from coolside.models.service_request import (
    OPEN_STATUSES,
    UNDERWAY_STATUSES,
    WAITING_STATUSES,
    RequestStatus,
    ServiceRequest,
)
from coolside.models.user import Role, TimeOff
from coolside.service_requests.assignment import REASSIGNABLE_STATUSES
from coolside.service_requests.schemas import RequestOrder
from coolside.service_requests.summaries import OPEN_JOB_ORDER, REQUEST_ORDERS, select_summaries

MAX_COUNT = 999
QUEUE_PREVIEW_SIZE = 2

NOT_STARTED_STATUSES = (*WAITING_STATUSES, RequestStatus.ON_THE_WAY)
UNFINISHED_STATUSES = (*NOT_STARTED_STATUSES, RequestStatus.IN_PROGRESS)
COUNTER_STATUSES = {
    "unassigned": (RequestStatus.PENDING,),
    "assigned": (RequestStatus.ASSIGNED,),
    "active": UNDERWAY_STATUSES,
    "done": (RequestStatus.COMPLETED,),
}

IS_UNASSIGNED = ServiceRequest.status == RequestStatus.PENDING
IS_ENGINEER_OFF = ServiceRequest.status.in_(REASSIGNABLE_STATUSES) & exists().where(
    TimeOff.engineer_id == ServiceRequest.engineer_id, TimeOff.date == ServiceRequest.date
)


def select_jobs(local_time: datetime) -> AnySelect:
    """Select the fields of DispatchJob."""
    has_slot_ended = ServiceRequest.date + ServiceRequest.end_time < local_time.replace(tzinfo=None)
    return select_summaries(Role.DISPATCHER).add_columns(
        (ServiceRequest.status.in_(NOT_STARTED_STATUSES) & has_slot_ended).label("is_late"),
        IS_ENGINEER_OFF.label("is_engineer_off"),
        ServiceRequest.needs_follow_up,
    )


def build_queue_condition(queue: JobQueue, today: date) -> ColumnElement[bool]:
    match queue:
        case JobQueue.OVERDUE:
            return ServiceRequest.status.in_(UNFINISHED_STATUSES) & (ServiceRequest.date < today)
        case JobQueue.ENGINEER_OFF:
            return IS_ENGINEER_OFF & (ServiceRequest.date >= today)
        case JobQueue.FOLLOW_UP:
            return ServiceRequest.needs_follow_up == true()


async def list_jobs(
    session: AsyncSession, settings: Settings, *, query: DispatchJobQuery
) -> Page[DispatchJob]:
    local_time = settings.get_local_time()
    statement = select_jobs(local_time)
    if query.date:
        statement = statement.where(ServiceRequest.date == query.date)
    if query.status:
        statement = statement.where(ServiceRequest.status.in_(query.status))
    if query.queue:
        statement = statement.where(build_queue_condition(query.queue, local_time.date()))
    if query.engineer_id:
        statement = statement.where(ServiceRequest.engineer_id == query.engineer_id)
    return await choose_order(query).fetch_page(session, statement, DispatchJob, query)


def choose_order(query: DispatchJobQuery) -> Keyset:
    """A list that reaches back through the firm's whole history starts at its latest job."""
    has_closed_jobs = not query.status or not set(query.status) <= set(OPEN_STATUSES)
    is_history = has_closed_jobs and not query.date and not query.queue
    return REQUEST_ORDERS[RequestOrder.LATEST] if is_history else OPEN_JOB_ORDER


def select_capped_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    rows = select(ServiceRequest.status).where(*conditions).limit(MAX_COUNT + 1)
    return select(func.count()).select_from(rows.subquery()).scalar_subquery()


async def count_jobs(session: AsyncSession, day: date | None) -> BoardCounts:
    is_on_day = ServiceRequest.date == day if day else true()
    counts = [
        select_capped_count(is_on_day, ServiceRequest.status.in_(statuses)).label(name)
        for name, statuses in COUNTER_STATUSES.items()
    ]
    return BoardCounts.model_validate((await session.execute(select(*counts))).one())


async def summarize_queues(session: AsyncSession, settings: Settings) -> list[JobQueueSummary]:
    today = settings.get_local_date()
    result = await session.execute(
        select(*(select_capped_count(build_queue_condition(queue, today)) for queue in JobQueue))
    )
    summaries = []
    for queue, job_count in zip(JobQueue, result.one(), strict=True):
        if job_count:
            query = DispatchJobQuery(queue=queue, limit=QUEUE_PREVIEW_SIZE)
            jobs = (await list_jobs(session, settings, query=query)).items
            summaries.append(JobQueueSummary(queue=queue, job_count=job_count, first_jobs=jobs))
    return summaries


async def get_summary(
    session: AsyncSession, settings: Settings, *, day: date | None
) -> BoardSummary:
    unassigned_dates = await session.scalars(
        select(ServiceRequest.date).where(IS_UNASSIGNED).distinct().order_by(ServiceRequest.date)
    )
    return BoardSummary(
        counts=await count_jobs(session, day),
        queues=await summarize_queues(session, settings),
        max_count=MAX_COUNT,
        unassigned_dates=list(unassigned_dates),
    )
