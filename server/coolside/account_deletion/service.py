from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.auth.service import revoke_sessions
from coolside.core.clock import get_current_time
from coolside.core.database import lock_record
from coolside.models.user import User
from coolside.users.service import check_role_removable


async def request_deletion(session: AsyncSession, *, actor: Actor) -> None:
    user = await lock_record(session, User, actor.id)
    await check_role_removable(session, user)
    user.deletion_requested_at = user.deletion_requested_at or get_current_time()
    await revoke_sessions(session, user_id=user.id)
    await session.commit()


async def withdraw_deletion(session: AsyncSession, *, actor: Actor) -> None:
    user = await lock_record(session, User, actor.id)
    if user.erased_at is None:
        user.deletion_requested_at = None
    await session.commit()
