from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.auth.customers import check_no_deletion_request
from coolside.auth.schemas import UserRead
from coolside.core.database import count_rows, get_record, lock_record
from coolside.core.errors import ConflictError
from coolside.core.events import AccountChangedEvent, publish_event
from coolside.models.service_request import OPEN_STATUSES, ServiceRequest
from coolside.models.user import Role, User
from coolside.users.schemas import ProfileUpdate

MANAGER_LOCK_ID = 2


class LastManagerError(ConflictError):
    code = "last_manager"


class EngineerHasOpenJobsError(ConflictError):
    code = "engineer_has_open_jobs"


class UserHasNoAccountError(ConflictError):
    code = "user_has_no_account"


async def get_profile(session: AsyncSession, *, actor: Actor) -> UserRead:
    return UserRead.model_validate(await get_record(session, User, actor.id))


async def update_profile(session: AsyncSession, *, body: ProfileUpdate, actor: Actor) -> UserRead:
    user = await lock_record(session, User, actor.id)
    check_no_deletion_request(user)
    body.apply_to(user)
    await session.commit()
    return UserRead.model_validate(user)


async def change_role(session: AsyncSession, *, user_id: UUID, role: Role) -> UserRead:
    user = await lock_record(session, User, user_id)
    if user.auth_subject is None:
        raise UserHasNoAccountError(f"user_id={user_id} has no auth_subject")
    if role is not Role.CUSTOMER:
        check_no_deletion_request(user)
    if user.role is not role:
        await check_role_removable(session, user)
        user.role = role
        await publish_event(session, AccountChangedEvent(), user_ids=[user.id])
        await session.commit()
    return UserRead.model_validate(user)


async def check_role_removable(session: AsyncSession, user: User) -> None:
    """Refuse to leave the firm without a manager, or a job without its engineer."""
    if user.role is Role.MANAGER:
        await check_other_manager_exists(session, user_id=user.id)
    open_job_count = await count_rows(
        session, ServiceRequest.engineer_id == user.id, ServiceRequest.status.in_(OPEN_STATUSES)
    )
    if open_job_count:
        raise EngineerHasOpenJobsError(f"user_id={user.id} has open_job_count={open_job_count}")


async def check_other_manager_exists(session: AsyncSession, *, user_id: UUID) -> None:
    # Without the lock, two managers could each demote the other at the same time.
    await session.execute(select(func.pg_advisory_xact_lock(MANAGER_LOCK_ID)))
    other_manager_count = await count_rows(
        session, User.role == Role.MANAGER, User.id != user_id, User.deletion_requested_at.is_(None)
    )
    if not other_manager_count:
        raise LastManagerError(f"user_id={user_id} is the last manager")
