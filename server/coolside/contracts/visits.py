"""The rules that tie a service request to a contract."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.database import count_rows, lock_record
from coolside.core.errors import ConflictError, ForbiddenError
from coolside.core.events import ContractChangedEvent, publish_event
from coolside.models.contract import Contract
from coolside.models.service_request import OPEN_STATUSES, ServiceRequest


class ContractInactiveError(ConflictError):
    code = "contract_inactive"


class NoVisitsLeftError(ConflictError):
    code = "no_visits_left"


class UnitsNotCoveredError(ConflictError):
    code = "units_not_covered"


class OutsideContractPeriodError(ConflictError):
    code = "outside_contract_period"


def build_open_visit_condition(contract_id: UUID) -> ColumnElement[bool]:
    return (ServiceRequest.contract_id == contract_id) & ServiceRequest.status.in_(OPEN_STATUSES)


async def check_visit_allowed(
    session: AsyncSession,
    *,
    contract_id: UUID,
    customer_id: UUID,
    unit_ids: list[UUID],
    today: date,
) -> None:
    """The contract stays locked, so concurrent bookings cannot exceed its visits."""
    contract = await lock_record(session, Contract, contract_id)
    if contract.customer_id != customer_id:
        raise ForbiddenError(f"contract_id={contract_id} belongs to another customer")
    if contract.cancelled_at is not None or contract.end_date < today:
        raise ContractInactiveError(f"contract_id={contract_id} is cancelled or expired")
    if not set(unit_ids) <= set(contract.unit_ids):
        raise UnitsNotCoveredError(f"contract_id={contract_id} does not cover all of unit_ids")
    open_visit_count = await count_rows(session, build_open_visit_condition(contract_id))
    if contract.visits_used + open_visit_count >= contract.visits_included:
        raise NoVisitsLeftError(
            f"contract_id={contract_id} has visits_used={contract.visits_used}, "
            f"open_visit_count={open_visit_count}, visits_included={contract.visits_included}"
        )


async def check_visit_date(session: AsyncSession, *, contract_id: UUID, visit_date: date) -> None:
    contract = await lock_record(session, Contract, contract_id)
    if not contract.start_date <= visit_date <= contract.end_date:
        raise OutsideContractPeriodError(
            f"visit_date={visit_date} is outside start_date={contract.start_date}, "
            f"end_date={contract.end_date}"
        )


async def record_completed_visit(session: AsyncSession, *, contract_id: UUID) -> None:
    contract = await lock_record(session, Contract, contract_id)
    contract.visits_used += 1
    await publish_contract_change(session, contract)


async def publish_contract_change(session: AsyncSession, contract: Contract) -> None:
    event = ContractChangedEvent(contract_id=contract.id)
    await publish_event(session, event, user_ids=[contract.customer_id], includes_office=True)
