from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Path, Query, Request

from coolside.account_deletion import queries, service
from coolside.account_deletion.apple import revoke_apple_token
from coolside.account_deletion.schemas import DeletionCreate, DeletionRequest
from coolside.auth.dependencies import AnyActor, ManagerActor
from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.pagination import Page, PageQuery
from coolside.media.dependencies import AppMediaStore
from coolside.payments.dependencies import AppGateway

UserId = Annotated[UUID, Path(alias="userId")]

router = APIRouter(tags=["account-deletion"])


@router.post("/me/deletion", status_code=204)
async def request_deletion(
    actor: AnyActor,
    session: DatabaseSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
    body: DeletionCreate | None = None,
) -> None:
    await service.request_deletion(session, user_id=actor.id)
    if body and (code := body.apple_authorization_code):
        background_tasks.add_task(revoke_apple_token, settings, authorization_code=code)


@router.delete("/me/deletion", status_code=204)
async def withdraw_deletion(actor: AnyActor, session: DatabaseSession) -> None:
    await service.withdraw_deletion(session, user_id=actor.id)


@router.get("/deletion-requests")
async def list_deletion_requests(
    query: Annotated[PageQuery, Query()],
    actor: ManagerActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> Page[DeletionRequest]:
    return await queries.list_deletion_requests(session, settings, query=query)


@router.put("/deletion-requests/{userId}", status_code=204)
async def queue_deletion(user_id: UserId, actor: ManagerActor, session: DatabaseSession) -> None:
    """Queue a deletion that someone asked for by mail or phone."""
    await service.request_deletion(session, user_id=user_id)


@router.delete("/deletion-requests/{userId}", status_code=204)
async def dequeue_deletion(user_id: UserId, actor: ManagerActor, session: DatabaseSession) -> None:
    """Withdraw a deletion for someone who asks for that by mail or phone."""
    await service.withdraw_deletion(session, user_id=user_id)


@router.post("/deletion-requests/{userId}/process", status_code=204)
async def process_deletion(
    user_id: UserId,
    request: Request,
    actor: ManagerActor,
    session: DatabaseSession,
    settings: AppSettings,
    gateway: AppGateway,
    store: AppMediaStore,
) -> None:
    sender = request.app.state.adapters.mail_sender
    await service.process_deletion(
        session, settings, gateway, store, sender, user_id=user_id, actor=actor
    )
