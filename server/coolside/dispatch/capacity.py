"""An engineer's day off removes at most one unit of capacity from each slot of that day."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, all_, and_, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.dispatch.schemas import CapacityReduction, TimeOffPeriod
from coolside.models.slot import Slot
from coolside.models.user import TimeOff
from coolside.slots.availability import FOLLOWS_TEMPLATE, TEMPLATE_CAPACITY, lock_slots

IS_REDUCIBLE = and_(
    Slot.date == TimeOff.date,
    Slot.deleted_at.is_(None),
    Slot.capacity > Slot.booked,
    Slot.id != all_(TimeOff.reduced_slot_ids),
)
RESTORED_CAPACITY = case(
    (FOLLOWS_TEMPLATE, func.greatest(TEMPLATE_CAPACITY, Slot.booked)), else_=Slot.capacity + 1
)


def build_time_off_condition(
    engineer_id: UUID, from_date: date, to_date: date
) -> ColumnElement[bool]:
    return (TimeOff.engineer_id == engineer_id) & TimeOff.date.between(from_date, to_date)


async def lock_time_off(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Call this before writing several days. Locking them in date order prevents deadlocks."""
    await session.execute(
        select(TimeOff.date).where(condition).order_by(TimeOff.date).with_for_update(key_share=True)
    )


async def reduce_capacity(session: AsyncSession, *, period: TimeOffPeriod) -> CapacityReduction:
    is_in_period = build_time_off_condition(period.engineer_id, period.from_date, period.to_date)
    # A concurrent retry waits here, and then reads the slots that this call has reduced.
    await lock_time_off(session, is_in_period)
    result = await session.execute(
        select(Slot, TimeOff)
        .where(is_in_period, IS_REDUCIBLE)
        .order_by(Slot.id)
        .with_for_update(of=Slot, key_share=True)
    )
    rows = result.all()
    for slot, time_off in rows:
        slot.capacity -= 1
        time_off.reduced_slot_ids = [*time_off.reduced_slot_ids, slot.id]
    await session.commit()
    return CapacityReduction(reduced_slot_count=len(rows))


async def restore_capacity(session: AsyncSession, *, slot_ids: list[UUID]) -> None:
    """The caller has deleted the time off that reduced `slot_ids`."""
    await lock_slots(session, slot_ids)
    await session.execute(
        update(Slot).where(Slot.id.in_(slot_ids)).values(capacity=RESTORED_CAPACITY)
    )
