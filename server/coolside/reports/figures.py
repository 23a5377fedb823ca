from collections.abc import Mapping
from datetime import date

from sqlalchemy import ColumnElement, Date, Integer, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.pagination import AnySelect
from coolside.models.service_request import ServiceRequest
from coolside.reports.definitions import (
    IS_FIRST_VISIT,
    IS_JOB_DONE,
    IS_ON_TIME,
    IS_RESOLVED,
    REVENUE_ENTRIES,
    REVENUE_STATEMENT,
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
MAX_INDEX_LOOKUP_DAY_COUNT = 31


def build_completion_condition(period: ReportPeriod) -> ColumnElement[bool]:
    return build_period_condition(ServiceRequest.completed_at, period.from_date, period.to_date)


def select_job_figures(period: ReportPeriod) -> AnySelect:
    """Select one row for each engineer, and one with no `engineer_id` for the totals."""
    resolution_rate = func.avg(cast(IS_RESOLVED, Integer)).filter(IS_FIRST_VISIT)
    return (
        select(
            ServiceRequest.engineer_id,
            select_user_name(ServiceRequest.engineer_id).label("engineer_name"),
            func.count().filter(IS_JOB_DONE).label("done_job_count"),
            func.count().filter(~IS_JOB_DONE).label("missed_visit_count"),
            func.avg(cast(IS_ON_TIME, Integer)).label("on_time_rate"),
            resolution_rate.label("first_visit_resolution_rate"),
            func.avg(ServiceRequest.rating).label("average_rating"),
            func.count(ServiceRequest.rating).label("rating_count"),
        )
        .where(build_completion_condition(period))
        .group_by(func.rollup(ServiceRequest.engineer_id))
        .order_by("engineer_name")
    )


def select_revenue(period: ReportPeriod) -> AnySelect:
    """Select one row for each engineer, and one for each date."""
    completion_date = cast(ServiceRequest.completed_at, Date)
    statement = (
        select(ServiceRequest.engineer_id, completion_date.label("date"))
        .where(build_completion_condition(period))
        .group_by(func.grouping_sets(ServiceRequest.engineer_id, completion_date))
    )
    # The join reads every payment ever made, which is faster than lookups only for a long period.
    if period.day_count <= MAX_INDEX_LOOKUP_DAY_COUNT:
        return statement.add_columns(func.sum(REVENUE_STATEMENT.scalar_subquery()).label("revenue"))
    return statement.add_columns(func.sum(REVENUE_ENTRIES.c.amount).label("revenue")).join(
        REVENUE_ENTRIES, REVENUE_ENTRIES.c.request_id == ServiceRequest.id
    )


async def get_report(session: AsyncSession, *, period: ReportPeriod) -> Report:
    revenue_rows = (await session.execute(select_revenue(period))).all()
    revenue_by_date = {row.date: int(row.revenue) for row in revenue_rows if row.date}
    revenue_by_engineer_id = {row.engineer_id: row.revenue for row in revenue_rows if not row.date}

    rows = await session.execute(select_job_figures(period))
    figures_by_engineer_id = {row.engineer_id: row._asdict() for row in rows}
    totals = ReportFigures(
        **figures_by_engineer_id.pop(None), revenue=sum(revenue_by_date.values())
    )
    engineers = [
        EngineerFigures(**figures, revenue=revenue_by_engineer_id.get(engineer_id, 0))
        for engineer_id, figures in figures_by_engineer_id.items()
    ]
    is_daily = period.day_count <= MAX_DAILY_POINT_COUNT
    interval = ReportInterval.DAY if is_daily else ReportInterval.MONTH
    return Report(
        from_date=period.from_date,
        to_date=period.to_date,
        totals=totals,
        interval=interval,
        revenue_series=build_revenue_series(period, interval, revenue_by_date),
        engineers=sorted(engineers, key=lambda figures: figures.revenue, reverse=True),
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
