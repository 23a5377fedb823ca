from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.database import count_rows, lock_record
from coolside.core.errors import ConflictError
from coolside.models.service_request import Outcome, RequestStatus, ServiceRequest
from coolside.realtime.publishing import publish_request_change


class FollowUpNotAllowedError(ConflictError):
    code = "follow_up_not_allowed"


async def link_follow_up(session: AsyncSession, *, original_id: UUID, property_id: UUID) -> None:
    original = await lock_record(session, ServiceRequest, original_id)
    if original.status is not RequestStatus.COMPLETED or original.property_id != property_id:
        raise FollowUpNotAllowedError(
            f"request_id={original_id} is not a completed request at property_id={property_id}"
        )
    if await count_rows(
        session,
        ServiceRequest.follow_up_of_id == original_id,
        ServiceRequest.cancellation_reason.is_(None),
    ):
        raise FollowUpNotAllowedError(f"request_id={original_id} already has a follow-up")
    original.needs_follow_up = False
    await publish_request_change(session, original)


async def unlink_follow_up(session: AsyncSession, *, original_id: UUID) -> None:
    """Put an unresolved request back on the dispatch board when its follow-up is cancelled."""
    original = await lock_record(session, ServiceRequest, original_id)
    original.needs_follow_up = original.outcome is not Outcome.RESOLVED
    await publish_request_change(session, original)


async def dismiss_follow_up(session: AsyncSession, *, request_id: UUID) -> None:
    service_request = await lock_record(session, ServiceRequest, request_id)
    service_request.needs_follow_up = False
    await publish_request_change(session, service_request)
    await session.commit()
