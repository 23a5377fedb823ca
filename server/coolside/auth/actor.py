from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.database import get_record, lock_record
from coolside.core.errors import ForbiddenError
from coolside.models.service_request import ServiceRequest
from coolside.models.user import Role

DISPATCH_ROLES = (Role.DISPATCHER, Role.MANAGER)


@dataclass(frozen=True)
class Actor:
    """The signed-in user on whose behalf a use case runs."""

    id: UUID
    role: Role
    # None when a signed link stands in for the session.
    session_id: UUID | None = None

    @property
    def is_office(self) -> bool:
        return self.role in DISPATCH_ROLES


def check_customer_access(actor: Actor, customer_id: UUID) -> None:
    """Allow the customer and the office."""
    if not actor.is_office and actor.id != customer_id:
        raise ForbiddenError(f"user_id={actor.id} may not access another customer's records")


def check_request_access(actor: Actor, service_request: ServiceRequest) -> None:
    """Allow the request's customer, its assigned engineer and the office."""
    is_engineer = actor.role is Role.ENGINEER
    allowed_id = service_request.engineer_id if is_engineer else service_request.customer_id
    if not actor.is_office and actor.id != allowed_id:
        raise ForbiddenError(f"user_id={actor.id} may not access request_id={service_request.id}")


async def get_request(session: AsyncSession, *, request_id: UUID, actor: Actor) -> ServiceRequest:
    service_request = await get_record(session, ServiceRequest, request_id)
    check_request_access(actor, service_request)
    return service_request


async def lock_request(session: AsyncSession, *, request_id: UUID, actor: Actor) -> ServiceRequest:
    service_request = await lock_record(session, ServiceRequest, request_id)
    check_request_access(actor, service_request)
    return service_request
