from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.auth.customers import lock_customer
from coolside.core.database import lock_record
from coolside.core.idempotency import derive_record_id, is_repeated_create
from coolside.customers.link_codes import revoke_link_code
from coolside.customers.queries import get_customer
from coolside.customers.schemas import CustomerCreate, CustomerRead, CustomerUpdate
from coolside.models.user import User


async def create_customer(
    session: AsyncSession, *, body: CustomerCreate, idempotency_key: str | None, actor: Actor
) -> CustomerRead:
    """Create the record of a caller. A household can share a phone number, so it is not unique."""
    await lock_record(session, User, actor.id)
    customer_id = derive_record_id(actor.id, idempotency_key)
    if not await is_repeated_create(session, User, customer_id, dict(body)):
        session.add(User(id=customer_id, **dict(body)))
        await session.commit()
    return await get_customer(session, customer_id=customer_id)


async def update_customer(
    session: AsyncSession, *, customer_id: UUID, body: CustomerUpdate, actor: Actor
) -> CustomerRead:
    customer = await lock_customer(session, customer_id=customer_id, actor=actor)
    previous_phone = customer.phone
    body.apply_to(customer)
    if customer.phone != previous_phone:
        # The code was sent to the previous number, which may be a stranger's.
        await revoke_link_code(session, customer_id=customer_id)
    await session.commit()
    return await get_customer(session, customer_id=customer_id)
