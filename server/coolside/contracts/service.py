from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.auth.customers import lock_customer
from coolside.contracts.schemas import ContractCreate, ContractUpdate
from coolside.contracts.visits import (
    ContractInactiveError,
    build_open_visit_condition,
    publish_contract_change,
)
from coolside.core.clock import get_current_time
from coolside.core.database import count_rows, get_record, lock_record
from coolside.core.errors import ConflictError, InvalidInputError
from coolside.core.idempotency import derive_record_id, is_repeated_create
from coolside.core.settings import Settings
from coolside.models.contract import Contract
from coolside.models.property import Unit
from coolside.models.service_request import ServiceRequest
from coolside.properties.queries import InvalidUnitsError, get_unit_owners


class InvalidPeriodError(InvalidInputError):
    code = "invalid_period"


class TooFewVisitsError(ConflictError):
    code = "too_few_visits"


class OpenVisitOutsidePeriodError(ConflictError):
    code = "open_visit_outside_period"


class OpenVisitNotCoveredError(ConflictError):
    code = "open_visit_not_covered"


class HasOpenVisitsError(ConflictError):
    code = "has_open_visits"


def calculate_end_date(start_date: date) -> date:
    """Return the last day of the year that begins on `start_date`."""
    first_of_month = date(start_date.year + 1, start_date.month, 1)
    return first_of_month + timedelta(days=start_date.day - 2)


async def lock_contract(session: AsyncSession, *, contract_id: UUID, actor: Actor) -> Contract:
    contract = await get_record(session, Contract, contract_id)
    await lock_customer(session, customer_id=contract.customer_id, actor=actor)
    return await lock_record(session, Contract, contract_id)


async def create_contract(
    session: AsyncSession, *, body: ContractCreate, idempotency_key: str | None, actor: Actor
) -> UUID:
    await lock_customer(session, customer_id=body.customer_id, actor=actor)
    terms = dict(body) | {"end_date": body.end_date or calculate_end_date(body.start_date)}
    contract_id = derive_record_id(actor.id, idempotency_key)
    if await is_repeated_create(session, Contract, contract_id, terms):
        return contract_id
    return await save_contract(session, Contract(id=contract_id, **terms), actor)


async def update_contract(
    session: AsyncSession, *, contract_id: UUID, body: ContractUpdate, actor: Actor
) -> None:
    contract = await lock_contract(session, contract_id=contract_id, actor=actor)
    if contract.cancelled_at is not None:
        raise ContractInactiveError(f"contract_id={contract_id} is cancelled")
    previous_end_date = contract.end_date
    body.apply_to(contract)
    if contract.end_date != previous_end_date:
        contract.end_reminded_at = None
    await save_contract(session, contract, actor)


async def cancel_contract(session: AsyncSession, *, contract_id: UUID, actor: Actor) -> None:
    contract = await lock_contract(session, contract_id=contract_id, actor=actor)
    if open_visit_count := await count_rows(session, build_open_visit_condition(contract_id)):
        raise HasOpenVisitsError(
            f"contract_id={contract_id} has open_visit_count={open_visit_count}"
        )
    contract.cancelled_at = contract.cancelled_at or get_current_time()
    # The contract that this one renewed can be renewed again.
    contract.renewed_from_id = None
    await publish_contract_change(session, contract)
    await session.commit()


async def renew_contract(
    session: AsyncSession, settings: Settings, *, contract_id: UUID, actor: Actor
) -> UUID:
    """Return the id of the next year's contract, creating it on the first call."""
    contract = await lock_contract(session, contract_id=contract_id, actor=actor)
    if renewal_id := await session.scalar(
        select(Contract.id).filter_by(renewed_from_id=contract_id)
    ):
        return renewal_id
    if contract.cancelled_at is not None:
        raise ContractInactiveError(f"contract_id={contract_id} is cancelled")
    unit_ids = await session.scalars(
        select(Unit.id).where(Unit.id.in_(contract.unit_ids), Unit.deleted_at.is_(None))
    )
    start_date = max(contract.end_date + timedelta(days=1), settings.get_local_date())
    renewal = Contract(
        customer_id=contract.customer_id,
        unit_ids=list(unit_ids),
        start_date=start_date,
        end_date=calculate_end_date(start_date),
        visits_included=contract.visits_included,
        visits_used=0,
        renewed_from_id=contract_id,
    )
    return await save_contract(session, renewal, actor)


async def save_contract(session: AsyncSession, contract: Contract, actor: Actor) -> UUID:
    # Unchecked values would break a table constraint if a query flushed them.
    with session.no_autoflush:
        await check_terms(session, contract, actor)
    session.add(contract)
    await session.flush()
    await check_open_visits(session, contract)
    await publish_contract_change(session, contract)
    await session.commit()
    return contract.id


async def check_terms(session: AsyncSession, contract: Contract, actor: Actor) -> None:
    if contract.end_date < contract.start_date:
        raise InvalidPeriodError(
            f"end_date={contract.end_date} is before start_date={contract.start_date}"
        )
    check_visit_count(contract, open_visit_count=0)
    owner_ids = await get_unit_owners(session, unit_ids=contract.unit_ids, actor=actor)
    if set(owner_ids.values()) != {contract.customer_id}:
        raise InvalidUnitsError(f"unit_ids must be units of customer_id={contract.customer_id}")


def check_visit_count(contract: Contract, *, open_visit_count: int) -> None:
    if contract.visits_used + open_visit_count > contract.visits_included:
        raise TooFewVisitsError(
            f"visits_included={contract.visits_included} is below "
            f"visits_used={contract.visits_used} plus open_visit_count={open_visit_count}"
        )


async def check_open_visits(session: AsyncSession, contract: Contract) -> None:
    statement = select(ServiceRequest).where(build_open_visit_condition(contract.id))
    open_visits = (await session.scalars(statement)).all()
    check_visit_count(contract, open_visit_count=len(open_visits))
    for visit in open_visits:
        if not contract.start_date <= visit.date <= contract.end_date:
            raise OpenVisitOutsidePeriodError(f"request_id={visit.id} has date={visit.date}")
        if not set(visit.unit_ids) <= set(contract.unit_ids):
            raise OpenVisitNotCoveredError(f"request_id={visit.id} has units outside unit_ids")
