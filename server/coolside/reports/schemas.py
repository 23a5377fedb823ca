import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from coolside.core.schemas import ApiModel, Period


class ReportPeriod(Period):
    max_day_count = 366


class ReportInterval(StrEnum):
    DAY = "day"
    MONTH = "month"


class ReportFigures(ApiModel):
    """Over the visits completed in the period. A rate with no visit to count is null."""

    revenue: Annotated[int, Field(description="What was paid for the visits, less its refunds.")]
    done_job_count: Annotated[int, Field(description="Outcome resolved or follow_up_required.")]
    missed_visit_count: Annotated[int, Field(description="Every other outcome.")]
    on_time_rate: Annotated[float | None, Field(description="Started by the end of the slot.")]
    first_visit_resolution_rate: Annotated[
        float | None,
        Field(description="Of the done jobs that are not follow-ups: resolved, with no follow-up."),
    ]
    average_rating: float | None
    rating_count: int


class EngineerFigures(ReportFigures):
    engineer_id: UUID
    engineer_name: Annotated[str, Field(description="Empty after the account is erased.")]


class RevenuePoint(ApiModel):
    date: Annotated[dt.date, Field(description="The first day of the interval.")]
    revenue: int


class Report(ReportPeriod):
    totals: ReportFigures
    interval: ReportInterval
    revenue_series: list[RevenuePoint]
    engineers: Annotated[list[EngineerFigures], Field(description="Highest revenue first.")]


class ExportKind(StrEnum):
    JOBS = "jobs"
    PAYMENTS = "payments"


class ExportCreate(ReportPeriod):
    kind: ExportKind


class ExportClaims(ExportCreate):
    """The content of an export link's token."""

    user_id: UUID


class ExportLink(ApiModel):
    url: str


class FirmOverview(ApiModel):
    has_service_types: bool
    has_slots: bool
    has_engineers: bool
    ending_contract_count: int
    refund_to_review_count: Annotated[int, Field(description="Failed, or to be returned by hand.")]
    unpaid_charge_count: int
    deletion_request_count: int
