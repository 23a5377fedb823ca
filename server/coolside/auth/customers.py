from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, check_customer_access
from coolside.core.database import lock_record
from coolside.core.errors import ConflictError, InvalidInputError
from coolside.models.service_request import ServiceRequest
from coolside.models.user import Role, User


class DeletionPendingError(ConflictError):
    code = "deletion_pending"


class NotACustomerError(InvalidInputError):
    code = "not_a_customer"


def check_no_deletion_request(user: User) -> None:
    if user.deletion_requested_at is not None:
        raise DeletionPendingError(f"user_id={user.id} has requested deletion")


async def lock_customer(session: AsyncSession, *, customer_id: UUID, actor: Actor) -> User:
    """Authorize a write to a customer's records, and serialize it with all the others."""
    check_customer_access(actor, customer_id)
    customer = await lock_record(session, User, customer_id)
    if customer.role is not Role.CUSTOMER:
        raise NotACustomerError(f"user_id={customer_id} has role={customer.role}")
    check_no_deletion_request(customer)
    return customer


async def lock_customer_requests(
    session: AsyncSession, *, customer_id: UUID
) -> list[ServiceRequest]:
    """Lock the newest first, as the cancellation of a follow-up does with its original."""
    service_requests = await session.scalars(
        select(ServiceRequest)
        .where(ServiceRequest.customer_id == customer_id)
        .order_by(ServiceRequest.number.desc())
        .with_for_update(key_share=True)
    )
    return list(service_requests)
