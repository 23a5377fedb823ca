from datetime import date
from itertools import chain
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.errors import InvalidInputError
from coolside.core.pagination import FullPageQuery, Keyset, Page, PageQuery
from coolside.core.settings import Settings
from coolside.dispatch.capacity import (
    IS_REDUCIBLE,
    build_time_off_condition,
    lock_time_off,
    restore_capacity,
)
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
    engineer_id, from_date, to_date = period.engineer_id, period.from_date, period.to_date
    if from_date < settings.get_local_date():
        raise TimeOffInPastError(f"from_date={from_date} is before the current date")
    if await session.scalar(ENGINEER_STATEMENT.where(User.id == engineer_id)) is None:
        raise NotAnEngineerError(f"engineer_id={engineer_id} is not an active engineer")
    await session.execute(
        insert(TimeOff).on_conflict_do_nothing(),
        [{"engineer_id": engineer_id, "date": day} for day in period.list_dates()],
    )
    await publish_job_changes(session, engineer_id, from_date, to_date)
    await session.commit()
    statement = TIME_OFF_STATEMENT.where(build_time_off_condition(engineer_id, from_date, to_date))
    return await DATE_ORDER.fetch_page(session, statement, TimeOffRead, FullPageQuery())


async def remove_time_off(
    session: AsyncSession, *, engineer_id: UUID, from_date: date, to_date: date
) -> None:
    if to_date < from_date:
        raise InvalidInputError(f"to_date={to_date} is before from_date={from_date}")
    is_in_period = build_time_off_condition(engineer_id, from_date, to_date)
    await lock_time_off(session, is_in_period)
    slot_id_lists = await session.scalars(
        delete(TimeOff).where(is_in_period).returning(TimeOff.reduced_slot_ids)
    )
    await restore_capacity(session, slot_ids=list(chain.from_iterable(slot_id_lists)))
    await publish_job_changes(session, engineer_id, from_date, to_date)
    await session.commit()


async def publish_job_changes(
    session: AsyncSession, engineer_id: UUID, from_date: date, to_date: date
) -> None:
    """Make open dispatch boards refetch the jobs whose `is_engineer_off` has changed."""
    service_requests = await session.scalars(
        select(ServiceRequest).where(
            ServiceRequest.engineer_id == engineer_id,
            ServiceRequest.status.in_(REASSIGNABLE_STATUSES),
            ServiceRequest.date.between(from_date, to_date),
        )
    )
    for service_request in service_requests.all():
        await publish_request_change(session, service_request)
