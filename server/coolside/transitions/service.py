from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.contracts.visits import record_completed_visit
from coolside.core.clock import get_current_time
from coolside.engineer_locations.service import start_sharing, stop_sharing
from coolside.models.service_request import RequestStatus, ServiceRequest, StatusEvent
from coolside.realtime.publishing import publish_request_change
from coolside.slots.availability import release_slot
from coolside.transitions.notifications import notify_of_transition
from coolside.transitions.table import check_transition


async def apply_transition(
    session: AsyncSession,
    service_request: ServiceRequest,
    to_status: RequestStatus,
    *,
    actor: Actor | None,
) -> None:
    """The only writer of `status`. The caller holds the request's lock and commits."""
    check_transition(service_request.status, to_status, actor.role if actor else None)
    session.add(
        StatusEvent(
            request_id=service_request.id,
            from_status=service_request.status,
            to_status=to_status,
            by_user_id=actor.id if actor else None,
        )
    )
    service_request.status = to_status
    service_request.expiry_due_at = None
    await apply_status_effects(session, service_request)
    await notify_of_transition(session, service_request)
    await publish_request_change(session, service_request)


async def apply_status_effects(session: AsyncSession, service_request: ServiceRequest) -> None:
    match service_request.status:
        case RequestStatus.ON_THE_WAY:
            await start_sharing(session, service_request)
        case RequestStatus.IN_PROGRESS:
            service_request.started_at = get_current_time()
            await stop_sharing(session, service_request)
        case RequestStatus.COMPLETED:
            service_request.completed_at = get_current_time()
            if service_request.contract_id is not None:
                await record_completed_visit(session, contract_id=service_request.contract_id)
        case RequestStatus.CANCELLED:
            await release_slot(session, slot_id=service_request.slot_id)


async def is_repeated_transition(
    session: AsyncSession,
    service_request: ServiceRequest,
    to_status: RequestStatus,
    *,
    actor: Actor,
) -> bool:
    """Whether `actor` made the request's last transition, and it was to `to_status`."""
    if service_request.status is not to_status:
        return False
    last_user_id = await session.scalar(
        select(StatusEvent.by_user_id).where(
            StatusEvent.request_id == service_request.id, StatusEvent.to_status == to_status
        )
    )
    return last_user_id == actor.id
