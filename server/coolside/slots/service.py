"""The manager's edits of single slots and closed dates."""

from datetime import date, time
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.clock import get_current_time
from coolside.core.database import get_record, lock_record
from coolside.core.errors import ConflictError, InvalidInputError, NotFoundError
from coolside.models.slot import ClosedDate, Slot
from coolside.slots.schemas import SlotCreate, SlotRead, SlotTime, SlotUpdate

SCHEDULE_LOCK_ID = 1


class InvalidTimeRangeError(InvalidInputError):
    code = "invalid_time_range"


class DuplicateSlotError(ConflictError):
    code = "slot_duplicate"


class SlotHasBookingsError(ConflictError):
    code = "slot_has_bookings"


class CapacityBelowBookedError(ConflictError):
    code = "capacity_below_booked"


async def lock_schedule(session: AsyncSession) -> None:
    """Serialize the transactions that add or move slots."""
    await session.execute(select(func.pg_advisory_xact_lock(SCHEDULE_LOCK_ID)))


def check_time_range(start_time: time, end_time: time) -> None:
    if start_time >= end_time:
        raise InvalidTimeRangeError(f"start_time={start_time} is not before end_time={end_time}")


def check_not_deleted(slot: Slot) -> None:
    if slot.deleted_at is not None:
        raise NotFoundError(f"slot_id={slot.id} is deleted")


async def check_slot_time(session: AsyncSession, slot: SlotRead) -> None:
    check_time_range(slot.start_time, slot.end_time)
    duplicate_id = await session.scalar(
        select(Slot.id)
        .filter_by(date=slot.date, start_time=slot.start_time, end_time=slot.end_time)
        .where(Slot.id != slot.id, Slot.deleted_at.is_(None))
    )
    if duplicate_id is not None:
        raise DuplicateSlotError(f"slot_id={duplicate_id} has the same date and times")


async def get_slot(session: AsyncSession, *, slot_id: UUID) -> SlotRead:
    slot = await get_record(session, Slot, slot_id)
    check_not_deleted(slot)
    return SlotRead.model_validate(slot)


async def create_slot(session: AsyncSession, *, body: SlotCreate) -> SlotRead:
    await lock_schedule(session)
    slot = SlotRead(id=uuid4(), booked=0, **dict(body))
    await check_slot_time(session, slot)
    session.add(Slot(**dict(slot), is_edited=True))
    await session.commit()
    return slot


async def update_slot(session: AsyncSession, *, slot_id: UUID, body: SlotUpdate) -> SlotRead:
    await lock_schedule(session)
    slot = await lock_record(session, Slot, slot_id)
    check_not_deleted(slot)
    updated_slot = SlotRead.model_validate(slot)
    body.apply_to(updated_slot)

    await check_slot_time(session, updated_slot)
    is_moved = any(
        getattr(slot, name) != getattr(updated_slot, name) for name in SlotTime.model_fields
    )
    if is_moved and slot.booked > 0:
        raise SlotHasBookingsError(f"slot_id={slot_id} cannot move: booked={slot.booked}")
    if updated_slot.capacity < slot.booked:
        raise CapacityBelowBookedError(
            f"capacity={updated_slot.capacity} is below booked={slot.booked}"
        )

    body.apply_to(slot)
    slot.is_edited = True
    await session.commit()
    return updated_slot


async def delete_slot(session: AsyncSession, *, slot_id: UUID) -> None:
    slot = await lock_record(session, Slot, slot_id)
    if slot.booked > 0:
        raise SlotHasBookingsError(f"slot_id={slot_id} cannot be deleted: booked={slot.booked}")
    slot.deleted_at = get_current_time()
    slot.is_edited = True
    await session.commit()


async def close_date(session: AsyncSession, *, day: date) -> None:
    await session.execute(insert(ClosedDate).values(date=day).on_conflict_do_nothing())
    await session.commit()


async def reopen_date(session: AsyncSession, *, day: date) -> None:
    await session.execute(delete(ClosedDate).where(ClosedDate.date == day))
    await session.commit()
