from uuid import UUID

from sqlalchemy import Date, any_, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from coolside.auth.actor import Actor, check_customer_access
from coolside.core.errors import InvalidInputError, NotFoundError
from coolside.core.pagination import Keyset, Page
from coolside.core.sql import get_schema_columns
from coolside.models.property import Property, Unit
from coolside.models.service_request import Outcome, ServiceRequest
from coolside.properties.schemas import PropertyQuery, PropertyRead, UnitQuery, UnitRead

PROPERTY_ORDER = Keyset(Property.created_at, Property.id)
UNIT_ORDER = Keyset(Unit.created_at, Unit.id)

PastVisit = aliased(ServiceRequest, name="past_visit")
LAST_SERVICED_DATE = select(cast(func.max(PastVisit.completed_at), Date)).where(
    PastVisit.property_id == Unit.property_id,
    Unit.id == any_(PastVisit.unit_ids),
    (PastVisit.outcome == Outcome.RESOLVED) | (PastVisit.outcome == Outcome.FOLLOW_UP_REQUIRED),
)
UNIT_COLUMNS = {
    **get_schema_columns(Unit, UnitRead),
    "last_serviced_date": LAST_SERVICED_DATE.label("last_serviced_date"),
}
UNIT_COUNT = select(func.count()).where(Unit.property_id == Property.id, Unit.deleted_at.is_(None))

PROPERTIES_STATEMENT = select(
    *get_schema_columns(Property, PropertyRead).values(), UNIT_COUNT.label("unit_count")
).where(Property.deleted_at.is_(None))
UNITS_STATEMENT = (
    select(*UNIT_COLUMNS.values(), Property.owner_id)
    .join_from(Unit, Property)
    .where(Unit.deleted_at.is_(None))
)


class InvalidUnitsError(InvalidInputError):
    code = "invalid_units"


def resolve_owner_id(owner_id: UUID | None, actor: Actor) -> UUID:
    check_customer_access(actor, owner_id or actor.id)
    return owner_id or actor.id


async def list_properties(
    session: AsyncSession, *, query: PropertyQuery, actor: Actor
) -> Page[PropertyRead]:
    owner_id = resolve_owner_id(query.owner_id, actor)
    statement = PROPERTIES_STATEMENT.where(Property.owner_id == owner_id)
    return await PROPERTY_ORDER.fetch_page(session, statement, PropertyRead, query)


async def get_property(session: AsyncSession, *, property_id: UUID, actor: Actor) -> PropertyRead:
    row = (await session.execute(PROPERTIES_STATEMENT.where(Property.id == property_id))).first()
    if row is None:
        raise NotFoundError(f"property_id={property_id} does not exist")
    check_customer_access(actor, row.owner_id)
    return PropertyRead.model_validate(row)


async def list_units(session: AsyncSession, *, query: UnitQuery, actor: Actor) -> Page[UnitRead]:
    if query.property_id is None:
        condition = Property.owner_id == resolve_owner_id(query.owner_id, actor)
    else:
        site = await get_property(session, property_id=query.property_id, actor=actor)
        condition = Unit.property_id == site.id
    return await UNIT_ORDER.fetch_page(session, UNITS_STATEMENT.where(condition), UnitRead, query)


async def get_unit(session: AsyncSession, *, unit_id: UUID, actor: Actor) -> UnitRead:
    row = (await session.execute(UNITS_STATEMENT.where(Unit.id == unit_id))).first()
    if row is None:
        raise NotFoundError(f"unit_id={unit_id} does not exist")
    check_customer_access(actor, row.owner_id)
    return UnitRead.model_validate(row)


async def get_unit_owners(
    session: AsyncSession, *, unit_ids: list[UUID], actor: Actor
) -> dict[UUID, UUID]:
    """Return the owner id of each property that holds one of `unit_ids`, by property id."""
    result = await session.execute(
        select(Property.id, Property.owner_id)
        .join(Unit)
        .where(Unit.id.in_(unit_ids), Unit.deleted_at.is_(None))
    )
    rows = result.all()
    if len(rows) != len(unit_ids):
        raise InvalidUnitsError(f"only {len(rows)} of {len(unit_ids)} unit_ids exist")
    for row in rows:
        check_customer_access(actor, row.owner_id)
    return {row.id: row.owner_id for row in rows}
