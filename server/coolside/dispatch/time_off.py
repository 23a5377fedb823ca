from datetime import date
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.errors import InvalidInputError
from coolside.core.pagination import FullPageQuery, Keyset, Page, PageQuery
from coolside.core.settings import Settings
from coolside.dispatch.capacity import IS_REDUCIBLE, build_period_condition, restore_capacity
from coolside.dispatch.schemas import TimeOffPeriod, TimeOffRead
from coolside.models.service_request import ServiceRequest
from coolside.models.user import TimeOff, User
from coolside.realtime.publishing import publish_request_change
from coolside.service_requests.assignment import REASSIGNABLE_STATUSES, NotAnEngineerError
from coolside.users.queries import ENGINEER_STATEMENT

DATE_ORDER = Keyset(TimeOff.date, User.search_name, TimeOff.engineer_id)

OPEN_JOB_COUNT = select(func.count()).where(
    ServiceRequest.engineer_id == TimeOff.engineer_id,
    ServiceRequest.status.in_(REASSIGNABLE_STATUSES),
    ServiceRequest.date == TimeOff.date,
)

TIME_OFF_STATEMENT = select(
    TimeOff.engineer_id,
    TimeOff.date,
    User.name.label("engineer_name"),
    OPEN_JOB_COUNT.label("open_job_count"),
    exists().where(IS_REDUCIBLE).label("can_reduce_capacity"),
    (func.cardinality(TimeOff.reduced_slot_ids) > 0).label("is_capacity_reduced"),
).join_from(TimeOff, User)


class TimeOffInPastError(InvalidInputError):
    code = "time_off_in_past"


async def list_time_off(
    session: AsyncSession, settings: Settings, *, query: PageQuery
) -> Page[TimeOffRead]:
    statement = TIME_OFF_STATEMENT.where(TimeOff.date >= settings.get_local_date())
    return await DATE_ORDER.fetch_page(session, statement, TimeOffRead, query)


async def add_time_off(
    session: AsyncSession, settings: Settings, *, period: TimeOffPeriod
) -> Page[TimeOffRead]:
    """Add the days of `period` that are missing, and return all of its days."""
    engineer_id = period.engineer_id
    if period.from_date < settings.get_local_date():
        raise TimeOffInPastError(f"from_date={period.from_date} is before the current date")
    if await session.scalar(ENGINEER_STATEMENT.where(User.id == engineer_id)) is None:
        raise NotAnEngineerError(f"engineer_id={engineer_id} is not an active engineer")
    days = period.list_dates()
    await session.execute(
        insert(TimeOff).on_conflict_do_nothing(),
        [{"engineer_id": engineer_id, "date": day} for day in days],
    )
    await publish_job_changes(session, engineer_id=engineer_id, days=days)
    await session.commit()
    statement = TIME_OFF_STATEMENT.where(build_period_condition(period))
    return await DATE_ORDER.fetch_page(session, statement, TimeOffRead, FullPageQuery())


async def remove_time_off(session: AsyncSession, *, engineer_id: UUID, day: date) -> None:
    reduced_slot_ids = await session.scalar(
        delete(TimeOff)
        .filter_by(engineer_id=engineer_id, date=day)
        .returning(TimeOff.reduced_slot_ids)
    )
    await restore_capacity(session, slot_ids=reduced_slot_ids or [])
    await publish_job_changes(session, engineer_id=engineer_id, days=[day])
    await session.commit()


async def publish_job_changes(
    session: AsyncSession, *, engineer_id: UUID, days: list[date]
) -> None:
    """Make open dispatch boards refetch the jobs whose `is_engineer_off` has changed."""
    jobs = await session.scalars(
        select(ServiceRequest).where(
            ServiceRequest.engineer_id == engineer_id,
            ServiceRequest.status.in_(REASSIGNABLE_STATUSES),
            ServiceRequest.date.in_(days),
        )
    )
    for job in jobs.all():
        await publish_request_change(session, job)
