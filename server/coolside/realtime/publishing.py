from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.events import RequestChangedEvent, publish_event
from coolside.models.service_request import ServiceRequest


async def publish_request_change(
    session: AsyncSession,
    service_request: ServiceRequest,
    *,
    previous_engineer_id: UUID | None = None,
) -> None:
    """Tell everyone who can see `service_request`, or just could, to refetch it."""
    await publish_event(
        session,
        RequestChangedEvent(request_id=service_request.id),
        user_ids=[service_request.customer_id, service_request.engineer_id, previous_engineer_id],
        includes_office=True,
    )
