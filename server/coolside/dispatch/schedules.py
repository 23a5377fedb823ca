"""Reads the engineers' schedules for a day, and ranks them for one job."""

from datetime import date, time
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.database import get_record
from coolside.core.settings import Settings
from coolside.dispatch.ranking import EngineerSchedule, Visit, convert_to_point, rank_schedules
from coolside.dispatch.schemas import EngineerRanking
from coolside.models.property import Property
from coolside.models.service_request import RequestStatus, ServiceRequest
from coolside.models.slot import Slot
from coolside.models.user import TimeOff, User
from coolside.service_requests.summaries import IS_REQUESTED_PROPERTY
from coolside.users.queries import ENGINEER_STATEMENT
from coolside.users.schemas import EngineerRead

ENGINEERS_BY_NAME = ENGINEER_STATEMENT.order_by(User.search_name, User.id)

# With a join, the planner hashes every property to find those of one day's jobs.
VISIT_STATEMENT = select(
    ServiceRequest.engineer_id,
    ServiceRequest.start_time,
    ServiceRequest.end_time,
    select(Property.lat).where(IS_REQUESTED_PROPERTY).label("lat"),
    select(Property.lng).where(IS_REQUESTED_PROPERTY).label("lng"),
).where(ServiceRequest.status != RequestStatus.CANCELLED)


def build_absence_condition(day: date) -> ColumnElement[bool]:
    return exists().where(TimeOff.engineer_id == User.id, TimeOff.date == day)


def build_visit(
    settings: Settings, start_time: time, end_time: time, lat: float | None, lng: float | None
) -> Visit:
    if lat is None or lng is None:
        # The property of an erased account has no coordinates.
        lat, lng = settings.firm_lat, settings.firm_lng
    return Visit(start_time, end_time, convert_to_point(lat, lng))


async def load_schedules(
    session: AsyncSession, settings: Settings, *, day: date, engineer_id: UUID | None = None
) -> list[EngineerSchedule]:
    """Return the schedule of each engineer who works on `day`, or only that of `engineer_id`."""
    statement = ENGINEERS_BY_NAME.where(~build_absence_condition(day))
    if engineer_id is not None:
        statement = statement.where(User.id == engineer_id)
    engineers = await session.execute(statement)
    office_point = convert_to_point(settings.firm_lat, settings.firm_lng)
    schedules = {row.id: EngineerSchedule(row.id, row.name, office_point) for row in engineers}
    rows = await session.execute(
        VISIT_STATEMENT.where(ServiceRequest.date == day, ServiceRequest.engineer_id.in_(schedules))
    )
    for row in rows:
        visit = build_visit(settings, row.start_time, row.end_time, row.lat, row.lng)
        schedules[row.engineer_id].visits.append(visit)
    return list(schedules.values())


async def rank_engineers(
    session: AsyncSession, settings: Settings, *, request_id: UUID
) -> EngineerRanking:
    service_request = await get_record(session, ServiceRequest, request_id)
    site = await get_record(session, Property, service_request.property_id)
    visit = build_visit(
        settings, service_request.start_time, service_request.end_time, site.lat, site.lng
    )
    day = service_request.date
    schedules = await load_schedules(session, settings, day=day)
    absent_engineers = await session.execute(ENGINEERS_BY_NAME.where(build_absence_condition(day)))
    start_times = await session.scalars(
        select(Slot.start_time).filter_by(date=day, deleted_at=None).distinct()
    )
    return EngineerRanking(
        engineers=[
            schedule.describe_fit(visit)
            for schedule in rank_schedules(schedules, visit)
            if schedule.engineer_id != service_request.engineer_id
        ],
        absent_engineers=[EngineerRead.model_validate(row) for row in absent_engineers],
        start_times=sorted(start_times),
    )
