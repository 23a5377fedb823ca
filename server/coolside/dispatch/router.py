from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from coolside.auth.dependencies import OfficeActor
from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.pagination import Page, PageQuery
from coolside.core.schemas import CalendarDate
from coolside.dispatch import auto_assignment, board, capacity, schedules, time_off
from coolside.dispatch.schemas import (
    AssignmentBatch,
    AssignmentBatchResult,
    AssignmentProposal,
    BoardSummary,
    CapacityReduction,
    DispatchJob,
    DispatchJobQuery,
    EngineerRanking,
    TimeOffPeriod,
    TimeOffRead,
)

router = APIRouter(tags=["dispatch"])


@router.get("/dispatch/summary")
async def get_board_summary(
    actor: OfficeActor,
    session: DatabaseSession,
    settings: AppSettings,
    date: CalendarDate | None = None,
) -> BoardSummary:
    return await board.get_summary(session, settings, day=date)


@router.get("/dispatch/jobs")
async def list_dispatch_jobs(
    query: Annotated[DispatchJobQuery, Query()],
    actor: OfficeActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> Page[DispatchJob]:
    return await board.list_jobs(session, settings, query=query)


@router.get("/dispatch/jobs/{id}/ranking")
async def get_engineer_ranking(
    id: UUID, actor: OfficeActor, session: DatabaseSession, settings: AppSettings
) -> EngineerRanking:
    return await schedules.rank_engineers(session, settings, request_id=id)


@router.get("/dispatch/proposal")
async def get_assignment_proposal(
    date: CalendarDate, actor: OfficeActor, session: DatabaseSession, settings: AppSettings
) -> AssignmentProposal:
    return await auto_assignment.propose_assignments(session, settings, day=date)


@router.post("/dispatch/assignments")
async def apply_assignments(
    body: AssignmentBatch, actor: OfficeActor, session: DatabaseSession, settings: AppSettings
) -> AssignmentBatchResult:
    return await auto_assignment.apply_assignments(session, settings, body=body, actor=actor)


@router.get("/time-off")
async def list_time_off(
    query: Annotated[PageQuery, Query()],
    actor: OfficeActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> Page[TimeOffRead]:
    return await time_off.list_time_off(session, settings, query=query)


@router.post("/time-off", status_code=201)
async def add_time_off(
    body: TimeOffPeriod, actor: OfficeActor, session: DatabaseSession, settings: AppSettings
) -> Page[TimeOffRead]:
    return await time_off.add_time_off(session, settings, period=body)


@router.post("/time-off/capacity-reduction")
async def reduce_capacity(
    body: TimeOffPeriod, actor: OfficeActor, session: DatabaseSession
) -> CapacityReduction:
    return await capacity.reduce_capacity(session, period=body)


@router.delete("/engineers/{id}/time-off/{date}", status_code=204)
async def remove_time_off(
    id: UUID,
    date: CalendarDate,
    actor: OfficeActor,
    session: DatabaseSession,
    to_date: Annotated[CalendarDate | None, Query(alias="toDate")] = None,
) -> None:
    """Remove the day `date`, or every day from `date` through `toDate`."""
    await time_off.remove_time_off(session, engineer_id=id, from_date=date, to_date=to_date or date)
