from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.database import get_record
from coolside.core.errors import ForbiddenError
from coolside.core.pagination import Keyset, Page, PageQuery
from coolside.core.sql import get_schema_columns
from coolside.models.notification import Notification
from coolside.notifications.schemas import NotificationRead, UnreadCount

MAX_UNREAD_COUNT = 100
NEWEST_FIRST = Keyset(Notification.sent_at, Notification.id, is_descending=True)


async def list_notifications(
    session: AsyncSession, *, query: PageQuery, actor: Actor
) -> Page[NotificationRead]:
    columns = get_schema_columns(Notification, NotificationRead)
    statement = select(*columns.values()).where(Notification.user_id == actor.id)
    return await NEWEST_FIRST.fetch_page(session, statement, NotificationRead, query)


async def count_unread(session: AsyncSession, *, actor: Actor) -> UnreadCount:
    unread = (
        select(Notification.id)
        .where(Notification.user_id == actor.id, ~Notification.read)
        .limit(MAX_UNREAD_COUNT)
    )
    result = await session.execute(select(func.count()).select_from(unread.subquery()))
    return UnreadCount(count=result.scalar_one())


async def mark_read(session: AsyncSession, *, notification_id: UUID, actor: Actor) -> None:
    notification = await get_record(session, Notification, notification_id)
    if notification.user_id != actor.id:
        raise ForbiddenError(f"user_id={actor.id} may not access notification_id={notification_id}")
    notification.read = True
    await session.commit()


async def mark_all_read(session: AsyncSession, *, actor: Actor) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == actor.id, ~Notification.read)
        .values(read=True)
    )
    await session.commit()
