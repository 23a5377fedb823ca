from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Integer, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from coolside.auth.actor import Actor, check_customer_access
from coolside.contracts.schemas import ContractDetail, ContractFilter, ContractQuery, ContractRead
from coolside.core.errors import NotFoundError
from coolside.core.pagination import AnySelect, Keyset, Page
from coolside.core.settings import Settings
from coolside.core.sql import get_schema_columns
from coolside.models.contract import Contract, ContractStatus, build_active_condition
from coolside.models.property import Property, Unit
from coolside.models.service_request import OPEN_STATUSES, ServiceRequest
from coolside.models.user import User
from coolside.properties.queries import UNIT_COLUMNS
from coolside.users.queries import build_user_search_condition

ENDING_NOTICE = timedelta(days=30)
LATEST_END_FIRST = Keyset(Contract.end_date, Contract.id, is_descending=True)
EARLIEST_END_FIRST = Keyset(Contract.end_date, Contract.id)

Renewal = aliased(Contract, name="renewal")
RENEWAL_ID = select(Renewal.id).where(Renewal.renewed_from_id == Contract.id).scalar_subquery()
OPEN_VISIT_COUNT = (
    select(cast(func.count(), Integer))
    .where(ServiceRequest.contract_id == Contract.id, ServiceRequest.status.in_(OPEN_STATUSES))
    .scalar_subquery()
)
BOOKED_VISIT_COUNT = Contract.visits_used + OPEN_VISIT_COUNT
HAS_VISITS_LEFT = Contract.visits_included > BOOKED_VISIT_COUNT

# Visits fall due at even intervals, the first on the start date.
PERIOD_DAYS = cast(Contract.end_date - Contract.start_date, Integer) + 1
NEXT_VISIT_DUE_DATE = cast(
    Contract.start_date + PERIOD_DAYS * BOOKED_VISIT_COUNT // Contract.visits_included, Date
)


def build_filter_condition(contract_filter: ContractFilter, today: date) -> ColumnElement[bool]:
    is_active = build_active_condition(today)
    match contract_filter:
        case ContractFilter.ACTIVE:
            return is_active
        case ContractFilter.DUE:
            return is_active & HAS_VISITS_LEFT & (today >= NEXT_VISIT_DUE_DATE)
        case ContractFilter.ENDING:
            return is_active & (Contract.end_date <= today + ENDING_NOTICE) & RENEWAL_ID.is_(None)
        case ContractFilter.ENDED:
            return ~is_active


def select_contracts(today: date) -> AnySelect:
    is_active = build_active_condition(today)
    status = case(
        (is_active, ContractStatus.ACTIVE.value),
        (Contract.cancelled_at.is_(None), ContractStatus.EXPIRED.value),
        else_=ContractStatus.CANCELLED.value,
    )
    return select(
        *get_schema_columns(Contract, ContractRead).values(),
        User.name.label("customer_name"),
        status.label("status"),
        OPEN_VISIT_COUNT.label("open_visit_count"),
        case((is_active & HAS_VISITS_LEFT, NEXT_VISIT_DUE_DATE)).label("next_visit_due_date"),
        build_filter_condition(ContractFilter.DUE, today).label("is_visit_due"),
        build_filter_condition(ContractFilter.ENDING, today).label("is_ending"),
        RENEWAL_ID.label("renewal_id"),
    ).join_from(Contract, User)


async def list_contracts(
    session: AsyncSession, settings: Settings, *, query: ContractQuery, actor: Actor
) -> Page[ContractRead]:
    today = settings.get_local_date()
    statement = select_contracts(today)
    if not actor.is_office:
        statement = statement.where(Contract.customer_id == actor.id)
    if query.customer_id:
        statement = statement.where(Contract.customer_id == query.customer_id)
    if query.search:
        statement = statement.where(build_user_search_condition(query.search))
    if query.filter:
        statement = statement.where(build_filter_condition(query.filter, today))
    is_urgent = query.filter in (ContractFilter.DUE, ContractFilter.ENDING)
    order = EARLIEST_END_FIRST if is_urgent else LATEST_END_FIRST
    return await order.fetch_page(session, statement, ContractRead, query)


async def get_contract_detail(
    session: AsyncSession, settings: Settings, *, contract_id: UUID, actor: Actor
) -> ContractDetail:
    statement = select_contracts(settings.get_local_date()).where(Contract.id == contract_id)
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError(f"contract_id={contract_id} does not exist")
    check_customer_access(actor, row.customer_id)
    units = await session.execute(
        select(*UNIT_COLUMNS.values(), Property.label.label("property_label"))
        .join_from(Unit, Property)
        .where(Unit.id.in_(row.unit_ids), Unit.deleted_at.is_(None))
        .order_by(Property.created_at, Unit.created_at)
    )
    return ContractDetail.model_validate(row._asdict() | {"units": units.all()})
