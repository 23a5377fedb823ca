from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.contracts.visits import check_visit_allowed
from coolside.core.database import get_record
from coolside.core.errors import ConflictError, ForbiddenError, InvalidInputError
from coolside.core.settings import Settings
from coolside.models.service_type import ServiceKind, ServiceType
from coolside.properties.queries import InvalidUnitsError, get_unit_owners
from coolside.service_requests.schemas import QuoteCreate
from coolside.service_types.pricing import Quote, calculate_price
from coolside.service_types.service import CUSTOMER_KINDS


class ServiceUnavailableError(ConflictError):
    code = "service_unavailable"


@dataclass(frozen=True)
class QuotedWork:
    customer_id: UUID
    property_id: UUID
    quote: Quote


async def quote_work(
    session: AsyncSession, settings: Settings, *, body: QuoteCreate, actor: Actor
) -> QuotedWork:
    """Check that `actor` may book `body`, and price it."""
    owner_ids_by_property_id = await get_unit_owners(session, unit_ids=body.unit_ids, actor=actor)
    if len(owner_ids_by_property_id) > 1:
        raise InvalidUnitsError(f"unit_ids span property_count={len(owner_ids_by_property_id)}")
    [(property_id, customer_id)] = owner_ids_by_property_id.items()

    service_type = await get_record(session, ServiceType, body.service_type_id)
    check_service_type(service_type, body, actor)
    if body.contract_id is not None:
        await check_visit_allowed(
            session,
            contract_id=body.contract_id,
            customer_id=customer_id,
            unit_ids=body.unit_ids,
            today=settings.get_local_date(),
        )
    quote = calculate_price(
        service_type,
        unit_count=len(body.unit_ids),
        is_under_contract=body.contract_id is not None,
        currency=settings.currency,
    )
    return QuotedWork(customer_id=customer_id, property_id=property_id, quote=quote)


def check_service_type(service_type: ServiceType, body: QuoteCreate, actor: Actor) -> None:
    kind = service_type.kind
    is_follow_up = body.follow_up_of_id is not None
    if not actor.is_office and (kind not in CUSTOMER_KINDS or is_follow_up):
        raise ForbiddenError(f"role={actor.role} may not book kind={kind} or a follow-up")
    if not service_type.active:
        raise ServiceUnavailableError(f"service_type_id={service_type.id} is inactive")
    if kind is ServiceKind.PAY_ON_SITE:
        raise InvalidInputError(f"kind={kind} is booked with is_paid_on_site and the quoted type")
    if kind is ServiceKind.CONTRACT_VISIT and body.contract_id is None:
        raise InvalidInputError(f"kind={kind} requires contract_id")
    if is_follow_up != (kind is ServiceKind.FOLLOW_UP):
        raise InvalidInputError("follow_up_of_id and kind=follow_up require each other")
    if is_follow_up and body.contract_id is not None:
        raise InvalidInputError("a follow-up cannot have contract_id")
