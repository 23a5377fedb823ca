"""Which slots can be booked, and the only writers of `Slot.booked`."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    Date,
    DateTime,
    and_,
    any_,
    bindparam,
    case,
    exists,
    extract,
    func,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.database import lock_record
from coolside.core.errors import ConflictError
from coolside.core.settings import Settings
from coolside.models.slot import ClosedDate, Slot, SlotTemplateEntry
from coolside.models.user import TimeOff

BOOKING_WINDOW_DAYS = 30

# A customer books a slot until shortly before its start, and the office until its end.
BOOKING_DEADLINE = Slot.date + case(
    (bindparam("is_office", type_=Boolean), Slot.end_time), else_=Slot.start_time
)

# Takes its parameters from `build_bookable_parameters`.
IS_BOOKABLE = and_(
    Slot.deleted_at.is_(None),
    Slot.booked < Slot.capacity,
    Slot.date <= bindparam("last_bookable_date", type_=Date),
    bindparam("earliest_deadline", type_=DateTime) <= BOOKING_DEADLINE,
    ~exists().where(ClosedDate.date == Slot.date),
)

RESERVE_STATEMENT = (
    update(Slot)
    .where(Slot.id == bindparam("slot_id"), IS_BOOKABLE)
    .values(booked=Slot.booked + 1)
    .returning(Slot)
    .execution_options(populate_existing=True, synchronize_session=False)
)

FOLLOWS_TEMPLATE = Slot.template_key.is_not(None) & ~Slot.is_edited
TIME_OFF_REDUCTION = (
    select(func.count())
    .where(TimeOff.date == Slot.date, Slot.id == any_(TimeOff.reduced_slot_ids))
    .scalar_subquery()
)
TEMPLATE_CAPACITY = (
    select(SlotTemplateEntry.capacity)
    .where(
        SlotTemplateEntry.weekday == extract("isodow", Slot.date) - 1,
        SlotTemplateEntry.start_time == Slot.start_time,
        SlotTemplateEntry.end_time == Slot.end_time,
    )
    .scalar_subquery()
) - TIME_OFF_REDUCTION
# Bookings can hold a slot above the template's capacity, or keep one that the template has dropped.
# Releasing such a booking lowers the capacity too, so that nobody else can take it.
RELEASED_CAPACITY = case(
    (
        FOLLOWS_TEMPLATE,
        func.least(Slot.capacity, func.greatest(TEMPLATE_CAPACITY, Slot.booked - 1)),
    ),
    else_=Slot.capacity,
)


class SlotFullError(ConflictError):
    code = "slot_full"


class SlotUnavailableError(ConflictError):
    code = "slot_unavailable"


def build_bookable_parameters(settings: Settings, actor: Actor) -> dict[str, Any]:
    now = settings.get_local_time().replace(tzinfo=None)
    lead_time = timedelta(minutes=0 if actor.is_office else settings.minimum_lead_minutes)
    return {
        "is_office": actor.is_office,
        "earliest_deadline": now + lead_time,
        "last_bookable_date": now.date() + timedelta(days=BOOKING_WINDOW_DAYS),
    }


async def lock_slots(session: AsyncSession, slot_ids: Sequence[UUID]) -> None:
    """Call this before writing several slots. Locking them in id order prevents deadlocks."""
    await session.execute(
        select(Slot.id)
        .where(Slot.id.in_(slot_ids))
        .order_by(Slot.id)
        .with_for_update(key_share=True)
    )


async def reserve_slot(
    session: AsyncSession, settings: Settings, *, slot_id: UUID, actor: Actor
) -> Slot:
    parameters = {"slot_id": slot_id, **build_bookable_parameters(settings, actor)}
    if reserved_slot := await session.scalar(RESERVE_STATEMENT, parameters):
        return reserved_slot
    slot = await lock_record(session, Slot, slot_id)
    if slot.booked >= slot.capacity:
        raise SlotFullError(
            f"slot_id={slot_id} is full: booked={slot.booked}, capacity={slot.capacity}"
        )
    raise SlotUnavailableError(f"slot_id={slot_id} is closed or outside the booking window")


async def release_slot(session: AsyncSession, *, slot_id: UUID) -> None:
    await session.execute(
        update(Slot)
        .where(Slot.id == slot_id)
        .values(booked=Slot.booked - 1, capacity=RELEASED_CAPACITY)
        .execution_options(synchronize_session=False)
    )


async def swap_slots(
    session: AsyncSession, settings: Settings, *, old_slot_id: UUID, new_slot_id: UUID, actor: Actor
) -> Slot:
    await lock_slots(session, [old_slot_id, new_slot_id])
    await release_slot(session, slot_id=old_slot_id)
    return await reserve_slot(session, settings, slot_id=new_slot_id, actor=actor)
