from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, lock_request
from coolside.core.errors import InvalidInputError
from coolside.media.service import attach_photos
from coolside.models.service_request import Outcome, RequestStatus, ServiceRequest
from coolside.payments.gateway import PaymentGateway
from coolside.payments.service import run_due_gateway_calls
from coolside.service_requests.assignment import assign_request
from coolside.service_requests.cancellation import cancel_request
from coolside.service_requests.schemas import StatusUpdate
from coolside.transitions.service import apply_transition, is_repeated_transition
from coolside.transitions.table import check_transition


async def change_status(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    request_id: UUID,
    body: StatusUpdate,
    actor: Actor,
) -> None:
    service_request = await lock_request(session, request_id=request_id, actor=actor)
    is_repeated = await is_repeated_transition(session, service_request, body.status, actor=actor)
    if is_repeated and body.engineer_id in (None, service_request.engineer_id):
        return
    check_transition(service_request.status, body.status, actor.role)

    match body.status:
        case RequestStatus.ASSIGNED:
            await assign_request(
                session, service_request, engineer_id=body.engineer_id, actor=actor
            )
        case RequestStatus.COMPLETED:
            await complete_request(session, service_request, body=body, actor=actor)
        case RequestStatus.CANCELLED:
            await cancel_request(session, service_request, actor=actor)
        case _:
            await apply_transition(session, service_request, body.status, actor=actor)
    await session.commit()

    if body.status is RequestStatus.CANCELLED:
        await run_due_gateway_calls(session, gateway, request_id=request_id)


async def complete_request(
    session: AsyncSession, service_request: ServiceRequest, *, body: StatusUpdate, actor: Actor
) -> None:
    if not body.work_notes:
        raise InvalidInputError("status=completed requires work_notes")
    await attach_photos(
        session, keys=body.after_photo_keys, request_id=service_request.id, uploader_id=actor.id
    )
    service_request.work_notes = body.work_notes
    service_request.after_photo_keys = body.after_photo_keys
    service_request.outcome = body.outcome
    service_request.needs_follow_up = body.outcome is not Outcome.RESOLVED
    await apply_transition(session, service_request, RequestStatus.COMPLETED, actor=actor)
