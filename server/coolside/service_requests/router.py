from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from coolside.auth.dependencies import (
    AnyActor,
    CustomerActor,
    CustomerOrOfficeActor,
    EngineerActor,
    OfficeActor,
)
from coolside.core.dependencies import AppSettings, DatabaseSession, use_autocommit
from coolside.core.idempotency import IdempotencyKey
from coolside.core.pagination import Page, PageQuery
from coolside.payments.dependencies import AppGateway
from coolside.service_requests import (
    assignment,
    booking,
    engineer_jobs,
    follow_ups,
    quotes,
    ratings,
    rescheduling,
    status,
    summaries,
)
from coolside.service_requests.detail import get_request_detail
from coolside.service_requests.schemas import (
    EngineerChange,
    JobCounts,
    QuoteCreate,
    RatingCreate,
    ServiceRequestCreate,
    ServiceRequestDetail,
    ServiceRequestQuery,
    ServiceRequestSummary,
    SlotChange,
    StatusUpdate,
)
from coolside.service_types.pricing import Quote

router = APIRouter(tags=["requests"])


@router.post("/quotes")
async def create_quote(
    body: QuoteCreate, actor: CustomerOrOfficeActor, session: DatabaseSession, settings: AppSettings
) -> Quote:
    return (await quotes.quote_work(session, settings, body=body, actor=actor)).quote


@router.get(
    "/requests", response_model=Page[ServiceRequestSummary], dependencies=[Depends(use_autocommit)]
)
async def list_requests(
    query: Annotated[ServiceRequestQuery, Query()], actor: AnyActor, session: DatabaseSession
) -> Response:
    return await summaries.list_requests(session, query=query, actor=actor)


@router.post("/requests", status_code=201)
async def create_request(
    body: ServiceRequestCreate,
    idempotency_key: IdempotencyKey,
    actor: CustomerOrOfficeActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> ServiceRequestDetail:
    request_id = await booking.create_request(
        session, settings, body=body, idempotency_key=idempotency_key, actor=actor
    )
    return await get_request_detail(session, settings, request_id=request_id, actor=actor)


@router.get("/requests/{id}", dependencies=[Depends(use_autocommit)])
async def get_request(
    id: UUID, actor: AnyActor, session: DatabaseSession, settings: AppSettings
) -> ServiceRequestDetail:
    return await get_request_detail(session, settings, request_id=id, actor=actor)


@router.post("/requests/{id}/status")
async def change_request_status(
    id: UUID,
    body: StatusUpdate,
    actor: AnyActor,
    session: DatabaseSession,
    settings: AppSettings,
    gateway: AppGateway,
) -> ServiceRequestDetail:
    await status.change_status(session, gateway, request_id=id, body=body, actor=actor)
    return await get_request_detail(session, settings, request_id=id, actor=actor)


@router.put("/requests/{id}/slot")
async def reschedule_request(
    id: UUID,
    body: SlotChange,
    actor: CustomerOrOfficeActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> ServiceRequestDetail:
    await rescheduling.reschedule_request(
        session, settings, request_id=id, slot_id=body.slot_id, actor=actor
    )
    return await get_request_detail(session, settings, request_id=id, actor=actor)


@router.put("/requests/{id}/engineer")
async def reassign_request(
    id: UUID,
    body: EngineerChange,
    actor: OfficeActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> ServiceRequestDetail:
    await assignment.reassign_request(
        session, request_id=id, engineer_id=body.engineer_id, actor=actor
    )
    return await get_request_detail(session, settings, request_id=id, actor=actor)


@router.post("/requests/{id}/rating", status_code=204)
async def rate_request(
    id: UUID, body: RatingCreate, actor: CustomerActor, session: DatabaseSession
) -> None:
    await ratings.rate_request(session, request_id=id, body=body, actor=actor)


@router.post("/requests/{id}/follow-up-dismissal", status_code=204)
async def dismiss_follow_up(id: UUID, actor: OfficeActor, session: DatabaseSession) -> None:
    await follow_ups.dismiss_follow_up(session, request_id=id)


@router.get("/engineer/jobs")
async def list_open_jobs(
    query: Annotated[PageQuery, Query()],
    actor: EngineerActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> Page[ServiceRequestDetail]:
    """In schedule order. Each item is a full detail, which the app caches for offline use."""
    return await engineer_jobs.list_open_jobs(session, settings, query=query, actor=actor)


@router.get("/engineer/job-counts")
async def get_job_counts(
    actor: EngineerActor, session: DatabaseSession, settings: AppSettings
) -> JobCounts:
    return await engineer_jobs.count_jobs(session, settings, actor=actor)
