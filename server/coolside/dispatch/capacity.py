"""An engineer's day off removes at most one unit of capacity from each slot of that day."""

from uuid import UUID

from sqlalchemy import ColumnElement, all_, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.dispatch.schemas import CapacityReduction, TimeOffPeriod
from coolside.models.slot import Slot
from coolside.models.user import TimeOff

IS_REDUCIBLE = and_(
    Slot.date == TimeOff.date,
    Slot.deleted_at.is_(None),
    Slot.capacity > Slot.booked,
    Slot.id != all_(TimeOff.reduced_slot_ids),
)


def build_period_condition(period: TimeOffPeriod) -> ColumnElement[bool]:
    return (TimeOff.engineer_id == period.engineer_id) & TimeOff.date.between(
        period.from_date, period.to_date
    )


async def reduce_capacity(session: AsyncSession, *, period: TimeOffPeriod) -> CapacityReduction:
    is_in_period = build_period_condition(period)
    # A concurrent retry waits here, and then reads the slots that this call has reduced.
    await session.execute(
        select(TimeOff.date)
        .where(is_in_period)
        .order_by(TimeOff.date)
        .with_for_update(key_share=True)
    )
    result = await session.execute(
        select(Slot, TimeOff)
        .where(is_in_period, IS_REDUCIBLE)
        .order_by(Slot.id)
        .with_for_update(of=Slot, key_share=True)
    )
    rows = result.all()
    for slot, time_off in rows:
        slot.capacity -= 1
        # The weekly template would otherwise reset the capacity.
        slot.is_edited = True
        time_off.reduced_slot_ids = [*time_off.reduced_slot_ids, slot.id]
    await session.commit()
    return CapacityReduction(reduced_slot_count=len(rows))


async def restore_capacity(session: AsyncSession, *, slot_ids: list[UUID]) -> None:
    slots = await session.scalars(
        select(Slot).where(Slot.id.in_(slot_ids)).order_by(Slot.id).with_for_update(key_share=True)
    )
    for slot in slots:
        slot.capacity += 1
