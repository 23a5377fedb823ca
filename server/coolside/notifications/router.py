from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from coolside.auth.dependencies import AnyActor
from coolside.core.dependencies import DatabaseSession
from coolside.core.pagination import Page, PageQuery
from coolside.notifications import inbox
from coolside.notifications.schemas import NotificationRead, UnreadCount

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], actor: AnyActor, session: DatabaseSession
) -> Page[NotificationRead]:
    return await inbox.list_notifications(session, query=query, actor=actor)


@router.get("/notifications/unread-count")
async def get_unread_count(actor: AnyActor, session: DatabaseSession) -> UnreadCount:
    """Count the caller's unread notifications, up to 100."""
    return await inbox.count_unread(session, actor=actor)


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(actor: AnyActor, session: DatabaseSession) -> None:
    await inbox.mark_all_read(session, actor=actor)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(id: UUID, actor: AnyActor, session: DatabaseSession) -> None:
    await inbox.mark_read(session, notification_id=id, actor=actor)
