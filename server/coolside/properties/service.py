from uuid import UUID

from sqlalchemy import any_, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.auth.customers import lock_customer
from coolside.core.clock import get_current_time
from coolside.core.database import count_rows, get_record, lock_record
from coolside.core.errors import ConflictError, NotFoundError
from coolside.core.idempotency import derive_record_id, is_repeated_create
from coolside.core.settings import Settings
from coolside.models.contract import Contract, build_active_condition
from coolside.models.property import Property, Unit
from coolside.models.service_request import OPEN_STATUSES, UNDERWAY_STATUSES, ServiceRequest
from coolside.properties.schemas import PropertyCreate, PropertyUpdate, UnitCreate, UnitUpdate
from coolside.realtime.publishing import publish_request_change

MAX_PROPERTY_COUNT = 200
MAX_UNIT_COUNT = 200


class HasOpenRequestsError(ConflictError):
    code = "has_open_requests"


class UnderContractError(ConflictError):
    code = "under_contract"


class AddressLockedError(ConflictError):
    code = "address_locked"


class RecordLimitError(ConflictError):
    code = "record_limit"


async def lock_property(session: AsyncSession, *, property_id: UUID, actor: Actor) -> Property:
    site = await get_record(session, Property, property_id)
    await lock_customer(session, customer_id=site.owner_id, actor=actor)
    site = await lock_record(session, Property, property_id)
    if site.deleted_at is not None:
        raise NotFoundError(f"property_id={property_id} is deleted")
    return site


async def lock_unit(session: AsyncSession, *, unit_id: UUID, actor: Actor) -> Unit:
    unit = await get_record(session, Unit, unit_id)
    await lock_property(session, property_id=unit.property_id, actor=actor)
    unit = await lock_record(session, Unit, unit_id)
    if unit.deleted_at is not None:
        raise NotFoundError(f"unit_id={unit_id} is deleted")
    return unit


async def lock_open_requests(session: AsyncSession, *, property_id: UUID) -> list[ServiceRequest]:
    open_requests = await session.scalars(
        select(ServiceRequest)
        .where(ServiceRequest.property_id == property_id, ServiceRequest.status.in_(OPEN_STATUSES))
        .order_by(ServiceRequest.id)
        .with_for_update(key_share=True)
    )
    return list(open_requests)


async def create_property(
    session: AsyncSession, *, body: PropertyCreate, idempotency_key: str | None, actor: Actor
) -> UUID:
    owner = await lock_customer(session, customer_id=body.owner_id or actor.id, actor=actor)
    property_id = derive_record_id(actor.id, idempotency_key)
    fields = dict(body) | {"owner_id": owner.id}
    if await is_repeated_create(session, Property, property_id, fields):
        return property_id
    property_count = await count_rows(
        session, Property.owner_id == owner.id, Property.deleted_at.is_(None)
    )
    if property_count >= MAX_PROPERTY_COUNT:
        raise RecordLimitError(f"owner_id={owner.id} has property_count={property_count}")
    session.add(Property(id=property_id, **fields))
    await session.commit()
    return property_id


async def update_property(
    session: AsyncSession, *, property_id: UUID, body: PropertyUpdate, actor: Actor
) -> None:
    site = await lock_property(session, property_id=property_id, actor=actor)
    previous_address = (site.address_text, site.lat, site.lng)
    body.apply_to(site)
    is_moved = (site.address_text, site.lat, site.lng) != previous_address

    for service_request in await lock_open_requests(session, property_id=site.id):
        if is_moved and not actor.is_office and service_request.status in UNDERWAY_STATUSES:
            raise AddressLockedError(
                f"request_id={service_request.id} has status={service_request.status}"
            )
        await publish_request_change(session, service_request)
    await session.commit()


async def delete_property(
    session: AsyncSession, settings: Settings, *, property_id: UUID, actor: Actor
) -> None:
    site = await lock_property(session, property_id=property_id, actor=actor)
    unit_ids = await session.scalars(
        select(Unit.id).where(Unit.property_id == site.id, Unit.deleted_at.is_(None))
    )
    await remove_units(session, settings, site=site, unit_ids=list(unit_ids))
    if await count_rows(session, Unit.property_id == site.id):
        site.deleted_at = get_current_time()
    else:
        await session.delete(site)
    await session.commit()


async def create_unit(
    session: AsyncSession, *, body: UnitCreate, idempotency_key: str | None, actor: Actor
) -> UUID:
    site = await lock_property(session, property_id=body.property_id, actor=actor)
    unit_id = derive_record_id(actor.id, idempotency_key)
    if await is_repeated_create(session, Unit, unit_id, dict(body)):
        return unit_id
    unit_count = await count_rows(session, Unit.property_id == site.id, Unit.deleted_at.is_(None))
    if unit_count >= MAX_UNIT_COUNT:
        raise RecordLimitError(f"property_id={site.id} has unit_count={unit_count}")
    session.add(Unit(id=unit_id, **dict(body)))
    await session.commit()
    return unit_id


async def update_unit(
    session: AsyncSession, *, unit_id: UUID, body: UnitUpdate, actor: Actor
) -> None:
    unit = await lock_unit(session, unit_id=unit_id, actor=actor)
    body.apply_to(unit)
    for service_request in await lock_open_requests(session, property_id=unit.property_id):
        await publish_request_change(session, service_request)
    await session.commit()


async def delete_unit(
    session: AsyncSession, settings: Settings, *, unit_id: UUID, actor: Actor
) -> None:
    unit = await lock_unit(session, unit_id=unit_id, actor=actor)
    site = await get_record(session, Property, unit.property_id)
    await remove_units(session, settings, site=site, unit_ids=[unit.id])
    await session.commit()


async def remove_units(
    session: AsyncSession, settings: Settings, *, site: Property, unit_ids: list[UUID]
) -> None:
    """Delete `unit_ids`, but soft-delete those that a request or contract refers to."""
    is_site_request = ServiceRequest.property_id == site.id
    is_owner_contract = Contract.customer_id == site.owner_id
    is_open = ServiceRequest.status.in_(OPEN_STATUSES)
    is_active = build_active_condition(settings.get_local_date())

    if await count_rows(
        session, is_site_request, is_open, ServiceRequest.unit_ids.overlap(unit_ids)
    ):
        raise HasOpenRequestsError(f"units of property_id={site.id} have open requests")
    if await count_rows(session, is_owner_contract, is_active, Contract.unit_ids.overlap(unit_ids)):
        raise UnderContractError(f"units of property_id={site.id} are under an active contract")

    await session.execute(
        delete(Unit).where(
            Unit.id.in_(unit_ids),
            ~exists().where(is_site_request, Unit.id == any_(ServiceRequest.unit_ids)),
            ~exists().where(is_owner_contract, Unit.id == any_(Contract.unit_ids)),
        )
    )
    await session.execute(
        update(Unit).where(Unit.id.in_(unit_ids)).values(deleted_at=get_current_time())
    )
