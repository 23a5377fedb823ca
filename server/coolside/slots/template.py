"""The weekly template, and filling the booking window from it."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.clock import get_current_time
from coolside.core.settings import Settings
from coolside.models.slot import Slot, SlotTemplateEntry
from coolside.slots.availability import BOOKING_WINDOW_DAYS, TIME_OFF_REDUCTION
from coolside.slots.schemas import SlotTemplate
from coolside.slots.service import check_time_range, lock_schedule


async def get_template(session: AsyncSession) -> SlotTemplate:
    entries = await session.scalars(
        select(SlotTemplateEntry).order_by(SlotTemplateEntry.weekday, SlotTemplateEntry.start_time)
    )
    return SlotTemplate.model_validate({"entries": entries.all()})


async def save_template(session: AsyncSession, settings: Settings, *, body: SlotTemplate) -> None:
    for entry in body.entries:
        check_time_range(entry.start_time, entry.end_time)
    await lock_schedule(session)
    await session.execute(delete(SlotTemplateEntry))
    session.add_all(SlotTemplateEntry(**dict(entry)) for entry in body.entries)
    await apply_template(session, body, today=settings.get_local_date())
    await session.commit()


async def fill_booking_window(session: AsyncSession, settings: Settings) -> None:
    await lock_schedule(session)
    await apply_template(session, await get_template(session), today=settings.get_local_date())
    await session.commit()


async def apply_template(session: AsyncSession, template: SlotTemplate, *, today: date) -> None:
    """Make the window's slots match `template`, except those edited by hand."""
    expected_slots = {slot.template_key: slot for slot in build_template_slots(template, today)}
    result = await session.scalars(
        select(Slot)
        .where((Slot.date >= today) | Slot.template_key.in_(expected_slots))
        .order_by(Slot.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    slots = result.all()
    existing_keys = {slot.template_key for slot in slots}
    new_slots = [slot for key, slot in expected_slots.items() if key not in existing_keys]
    session.add_all(new_slots)

    edited_keys = {
        build_template_key(slot) for slot in slots if slot.is_edited and slot.deleted_at is None
    }
    reductions = await load_time_off_reductions(session, today)
    for slot in [*slots, *new_slots]:
        if slot.is_edited:
            continue
        if slot.template_key in edited_keys:
            # A slot edited by hand replaces this one, even if it is later moved or deleted.
            withdraw_slot(slot)
            slot.is_edited = True
        elif expected_slot := expected_slots.get(slot.template_key):
            slot.capacity = max(expected_slot.capacity - reductions.get(slot.id, 0), slot.booked)
            slot.deleted_at = None
        else:
            withdraw_slot(slot)


async def load_time_off_reductions(session: AsyncSession, today: date) -> dict[UUID, int]:
    result = await session.execute(select(Slot.id, TIME_OFF_REDUCTION).where(Slot.date >= today))
    return dict(result.all())


def withdraw_slot(slot: Slot) -> None:
    """Stop new bookings of `slot`, and delete it once it has none."""
    slot.capacity = slot.booked
    if slot.booked == 0 and slot.deleted_at is None:
        slot.deleted_at = get_current_time()


def build_template_key(slot: Slot) -> str:
    return f"{slot.date} {slot.start_time:%H:%M}-{slot.end_time:%H:%M}"


def build_template_slots(template: SlotTemplate, today: date) -> list[Slot]:
    days = [today + timedelta(days=offset) for offset in range(BOOKING_WINDOW_DAYS + 1)]
    slots = [
        Slot(
            date=day,
            start_time=entry.start_time,
            end_time=entry.end_time,
            capacity=entry.capacity,
            booked=0,
        )
        for day in days
        for entry in template.entries
        if entry.weekday == day.weekday()
    ]
    for slot in slots:
        slot.template_key = build_template_key(slot)
    return slots
