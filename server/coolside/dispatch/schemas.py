import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from coolside.core.pagination import PageQuery
from coolside.core.schemas import ApiModel, CalendarDate, ClockTime, Period
from coolside.models.service_request import RequestStatus
from coolside.service_requests.schemas import ServiceRequestSummary
from coolside.users.schemas import EngineerRead

MAX_ASSIGNMENT_COUNT = 100


class JobQueue(StrEnum):
    """Jobs that wait for the office, whichever date the board shows."""

    OVERDUE = "overdue"
    ENGINEER_OFF = "engineer_off"
    FOLLOW_UP = "follow_up"


class DispatchJobQuery(PageQuery):
    date: CalendarDate | None = None
    status: Annotated[list[RequestStatus], Field(max_length=len(RequestStatus))] = []
    queue: JobQueue | None = None
    engineer_id: UUID | None = None


class DispatchJob(ServiceRequestSummary):
    is_late: Annotated[bool, Field(description="The slot has ended and work has not started.")]
    is_engineer_off: bool
    needs_follow_up: bool


class JobQueueSummary(ApiModel):
    queue: JobQueue
    job_count: int
    first_jobs: list[DispatchJob]


class BoardCounts(ApiModel):
    unassigned: int
    assigned: int
    active: int
    done: int


class BoardSummary(ApiModel):
    counts: BoardCounts
    queues: Annotated[list[JobQueueSummary], Field(description="Only those that have jobs.")]
    max_count: Annotated[int, Field(description="Counting stops at one more than this.")]
    unassigned_dates: list[dt.date]


class EngineerFit(EngineerRead):
    """How one job fits among an engineer's other jobs that day."""

    job_count: int
    is_busy: Annotated[bool, Field(description="Another job overlaps the slot.")]
    distance_meters: Annotated[
        int, Field(description="From the nearest other job or, with none, from the office.")
    ]
    booked_start_times: list[ClockTime]


class EngineerRanking(ApiModel):
    engineers: Annotated[
        list[EngineerFit], Field(description="Best first, without the job's current engineer.")
    ]
    absent_engineers: list[EngineerRead]
    start_times: Annotated[list[ClockTime], Field(description="Of all the slots that day.")]


class ProposedAssignment(ApiModel):
    job: DispatchJob
    engineer: EngineerFit


class AssignmentProposal(ApiModel):
    assignments: list[ProposedAssignment]
    has_remaining_jobs: Annotated[
        bool, Field(description="The proposal is full, or no engineer works that day.")
    ]


class Assignment(ApiModel):
    request_id: UUID
    engineer_id: UUID
    expected_slot_id: UUID
    expected_engineer_id: UUID | None
    can_overlap: Annotated[bool, Field(description="The dispatcher accepted a busy engineer.")]


class AssignmentBatch(ApiModel):
    assignments: Annotated[list[Assignment], Field(min_length=1, max_length=MAX_ASSIGNMENT_COUNT)]


class AssignmentBatchResult(ApiModel):
    assigned_count: int
    skipped_request_ids: list[UUID]


class TimeOffPeriod(Period):
    max_day_count = 90

    engineer_id: UUID


class TimeOffRead(ApiModel):
    engineer_id: UUID
    engineer_name: str
    date: dt.date
    open_job_count: int
    can_reduce_capacity: bool
    is_capacity_reduced: bool


class CapacityReduction(ApiModel):
    reduced_slot_count: int
