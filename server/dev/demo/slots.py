"""The demo firm's slots, of which one is always running when the data is loaded."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.models.slot import ClosedDate, Slot, SlotTemplateEntry
from coolside.slots.availability import BOOKING_WINDOW_DAYS
from coolside.slots.template import build_template_key

CLOSED_DAY_OFFSETS = (22, 23)
HISTORY_DAYS = 90
SLOT_CAPACITY = 5
SLOT_DURATION = timedelta(hours=2)
TEMPLATE_ENTRIES = [
    {"start_time": time(start_hour), "end_time": time(end_hour), "capacity": SLOT_CAPACITY}
    for start_hour, end_hour in [(9, 11), (11, 13), (14, 16), (16, 18)]
]


@dataclass(frozen=True)
class DemoSlots:
    ended: list[Slot]
    running: Slot
    upcoming: list[Slot]

    def get_past_slot(self, *, age_days: int, index: int) -> Slot:
        day = self.running.date - timedelta(days=age_days)
        return [slot for slot in self.ended if slot.date == day][index]


def create_slots(session: AsyncSession, now: datetime) -> DemoSlots:
    today = now.date()
    slots = [
        slot
        for day_offset in range(-HISTORY_DAYS, BOOKING_WINDOW_DAYS + 1)
        for slot in build_day_slots(today + timedelta(day_offset))
    ]
    ended = [slot for slot in slots if (slot.date, slot.end_time) <= (today, now.time())]
    remaining = slots[len(ended) :]
    next_start = datetime.combine(remaining[0].date, remaining[0].start_time, now.tzinfo)
    if now < next_start:
        remaining.insert(0, build_out_of_hours_slot(now, next_start))

    session.add_all(ended + remaining)
    session.add_all(ClosedDate(date=today + timedelta(offset)) for offset in CLOSED_DAY_OFFSETS)
    session.add_all(
        SlotTemplateEntry(weekday=day, **entry) for day in range(7) for entry in TEMPLATE_ENTRIES
    )
    return DemoSlots(ended=ended, running=remaining[0], upcoming=remaining[1:])


def build_day_slots(day: date) -> list[Slot]:
    slots = [Slot(date=day, booked=0, **entry) for entry in TEMPLATE_ENTRIES]
    for slot in slots:
        slot.template_key = build_template_key(slot)
    return slots


def build_out_of_hours_slot(now: datetime, next_start: datetime) -> Slot:
    starts_at = now.replace(minute=0, second=0, microsecond=0)
    ends_at = min(starts_at + SLOT_DURATION, next_start, starts_at.replace(hour=23, minute=59))
    return Slot(
        date=now.date(),
        start_time=starts_at.time(),
        end_time=ends_at.time(),
        capacity=SLOT_CAPACITY,
        booked=0,
        is_edited=True,
    )
