from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, lock_request
from coolside.core.errors import ConflictError
from coolside.models.service_request import RequestStatus
from coolside.realtime.publishing import publish_request_change
from coolside.service_requests.schemas import RatingCreate


class NotRateableError(ConflictError):
    code = "not_rateable"


async def rate_request(
    session: AsyncSession, *, request_id: UUID, body: RatingCreate, actor: Actor
) -> None:
    service_request = await lock_request(session, request_id=request_id, actor=actor)
    comment = body.comment or None
    if (service_request.rating, service_request.rating_comment) == (body.rating, comment):
        return
    if service_request.status is not RequestStatus.COMPLETED or service_request.rating is not None:
        raise NotRateableError(
            f"request_id={request_id} has status={service_request.status}, "
            f"rating={service_request.rating}"
        )
    service_request.rating = body.rating
    service_request.rating_comment = comment
    await publish_request_change(session, service_request)
    await session.commit()
