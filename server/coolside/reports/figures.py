from collections.abc import Mapping
from datetime import date

from sqlalchemy import Date, Integer, cast, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.pagination import AnySelect
from coolside.models.service_request import ServiceRequest
from coolside.reports.definitions import (
    IS_FIRST_VISIT,
    IS_JOB_DONE,
    IS_ON_TIME,
    IS_RESOLVED,
    REVENUE,
    build_period_condition,
)
from coolside.reports.schemas import (
    EngineerFigures,
    Report,
    ReportFigures,
    ReportInterval,
    ReportPeriod,
    RevenuePoint,
)
from coolside.users.queries import select_user_name

MAX_DAILY_POINT_COUNT = 31


def select_figures(period: ReportPeriod) -> AnySelect:
    """Select one row for each engineer, one for each date, and one with neither for the totals."""
    completion_date = cast(ServiceRequest.completed_at, Date)
    revenue = func.coalesce(func.sum(REVENUE), 0).label("revenue")
    resolution_rate = func.avg(cast(IS_RESOLVED, Integer)).filter(IS_FIRST_VISIT)
    return (
        select(
            ServiceRequest.engineer_id,
            select_user_name(ServiceRequest.engineer_id).label("engineer_name"),
            completion_date.label("date"),
            revenue,
            func.count().filter(IS_JOB_DONE).label("done_job_count"),
            func.count().filter(~IS_JOB_DONE).label("missed_visit_count"),
            func.avg(cast(IS_ON_TIME, Integer)).label("on_time_rate"),
            resolution_rate.label("first_visit_resolution_rate"),
            func.avg(ServiceRequest.rating).label("average_rating"),
            func.count(ServiceRequest.rating).label("rating_count"),
        )
        .where(
            build_period_condition(ServiceRequest.completed_at, period.from_date, period.to_date)
        )
        .group_by(func.grouping_sets(ServiceRequest.engineer_id, completion_date, tuple_()))
        .order_by(revenue.desc(), "engineer_name")
    )


async def get_report(session: AsyncSession, *, period: ReportPeriod) -> Report:
    rows = (await session.execute(select_figures(period))).all()
    [totals] = [row for row in rows if row.engineer_id is None and row.date is None]
    is_daily = period.day_count <= MAX_DAILY_POINT_COUNT
    interval = ReportInterval.DAY if is_daily else ReportInterval.MONTH
    revenue_by_date = {row.date: int(row.revenue) for row in rows if row.date}
    return Report(
        from_date=period.from_date,
        to_date=period.to_date,
        totals=ReportFigures.model_validate(totals),
        interval=interval,
        revenue_series=build_revenue_series(period, interval, revenue_by_date),
        engineers=[EngineerFigures.model_validate(row) for row in rows if row.engineer_id],
    )


def build_revenue_series(
    period: ReportPeriod, interval: ReportInterval, revenue_by_date: Mapping[date, int]
) -> list[RevenuePoint]:
    """Return a point for every interval of `period`, including those with no revenue."""
    points: dict[date, RevenuePoint] = {}
    for day in period.list_dates():
        start_date = day if interval is ReportInterval.DAY else day.replace(day=1)
        point = points.setdefault(start_date, RevenuePoint(date=start_date, revenue=0))
        point.revenue += revenue_by_date.get(day, 0)
    return list(points.values())
