"""Proposes an engineer for each of a day's jobs, and applies what the dispatcher confirms."""

import asyncio
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, lock_request
from coolside.core.errors import ConflictError, NotFoundError
from coolside.core.pagination import PageQuery
from coolside.core.settings import Settings
from coolside.dispatch.board import IS_ENGINEER_OFF, IS_UNASSIGNED, select_jobs
from coolside.dispatch.ranking import distribute_visits
from coolside.dispatch.schedules import build_visit, load_schedules
from coolside.dispatch.schemas import (
    MAX_ASSIGNMENT_COUNT,
    Assignment,
    AssignmentBatch,
    AssignmentBatchResult,
    AssignmentProposal,
    DispatchJob,
    ProposedAssignment,
)
from coolside.models.service_request import RequestStatus, ServiceRequest
from coolside.service_requests.assignment import (
    NotAnEngineerError,
    assign_request,
    change_engineer,
)
from coolside.service_requests.summaries import OPEN_JOB_ORDER


async def propose_assignments(
    session: AsyncSession, settings: Settings, *, day: date
) -> AssignmentProposal:
    """Cover the jobs of `day` that are unassigned or whose engineer is off. Nothing is written."""
    statement = select_jobs(settings.get_local_time()).where(
        ServiceRequest.date == day, IS_UNASSIGNED | IS_ENGINEER_OFF
    )
    page = await OPEN_JOB_ORDER.fetch_page(
        session, statement, DispatchJob, PageQuery(limit=MAX_ASSIGNMENT_COUNT)
    )
    schedules = await load_schedules(session, settings, day=day)
    if not schedules:
        return AssignmentProposal(assignments=[], has_remaining_jobs=bool(page.items))

    visits = [
        build_visit(settings, job.start_time, job.end_time, job.property.lat, job.property.lng)
        for job in page.items
    ]
    fits = await asyncio.to_thread(distribute_visits, schedules, visits)
    return AssignmentProposal(
        assignments=[
            ProposedAssignment(job=job, engineer=fit)
            for job, fit in zip(page.items, fits, strict=True)
        ],
        has_remaining_jobs=page.next_cursor is not None,
    )


async def apply_assignments(
    session: AsyncSession, settings: Settings, *, body: AssignmentBatch, actor: Actor
) -> AssignmentBatchResult:
    """Commit each assignment separately, so that one outdated job does not block the others."""
    skipped_request_ids = []
    for assignment in body.assignments:
        try:
            await apply_assignment(session, settings, assignment, actor=actor)
            await session.commit()
        except (ConflictError, NotAnEngineerError, NotFoundError):
            await session.rollback()
            skipped_request_ids.append(assignment.request_id)
    return AssignmentBatchResult(
        assigned_count=len(body.assignments) - len(skipped_request_ids),
        skipped_request_ids=skipped_request_ids,
    )


async def apply_assignment(
    session: AsyncSession, settings: Settings, assignment: Assignment, *, actor: Actor
) -> None:
    service_request = await lock_request(session, request_id=assignment.request_id, actor=actor)
    engineer_id = assignment.engineer_id
    if (
        service_request.engineer_id == engineer_id
        and service_request.status is not RequestStatus.CANCELLED
    ):
        return
    check_request_unchanged(service_request, assignment)
    if not assignment.can_overlap:
        await check_no_overlap(session, settings, service_request, assignment)
    if service_request.engineer_id is None:
        await assign_request(session, service_request, engineer_id=engineer_id, actor=actor)
    else:
        await change_engineer(session, service_request, engineer_id=engineer_id, actor=actor)


def check_request_unchanged(service_request: ServiceRequest, assignment: Assignment) -> None:
    expected_state = (assignment.expected_slot_id, assignment.expected_engineer_id)
    if (service_request.slot_id, service_request.engineer_id) != expected_state:
        raise ConflictError(
            f"request_id={service_request.id} now has slot_id={service_request.slot_id}, "
            f"engineer_id={service_request.engineer_id}"
        )


async def check_no_overlap(
    session: AsyncSession,
    settings: Settings,
    service_request: ServiceRequest,
    assignment: Assignment,
) -> None:
    engineer_id = assignment.engineer_id
    schedules = await load_schedules(
        session, settings, day=service_request.date, engineer_id=engineer_id
    )
    if any(
        schedule.count_overlaps(service_request.start_time, service_request.end_time)
        for schedule in schedules
    ):
        raise ConflictError(
            f"engineer_id={engineer_id} is busy during request_id={service_request.id}"
        )
