import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from coolside.core.pagination import FullPageQuery
from coolside.core.schemas import (
    UNSET,
    ApiModel,
    CalendarDate,
    ClockTime,
    ClockTimeInput,
    PatchModel,
    reject_duplicates,
)

MAX_TEMPLATE_ENTRY_COUNT = 7 * 24

Capacity = Annotated[int, Field(ge=0, le=1_000_000, strict=True)]


class SlotTime(ApiModel):
    date: dt.date
    start_time: ClockTime
    end_time: ClockTime


class SlotRead(SlotTime):
    id: UUID
    capacity: int
    booked: int


class SlotQuery(FullPageQuery):
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None
    is_bookable: Annotated[bool, Field(description="Always true for a customer.")] = False


class SlotCreate(ApiModel):
    date: CalendarDate
    start_time: ClockTimeInput
    end_time: ClockTimeInput
    capacity: Capacity


class SlotUpdate(PatchModel):
    date: CalendarDate = UNSET
    start_time: ClockTimeInput = UNSET
    end_time: ClockTimeInput = UNSET
    capacity: Capacity = UNSET


class TemplateEntry(ApiModel):
    weekday: Annotated[int, Field(ge=0, le=6, description="Monday is 0.")]
    start_time: ClockTimeInput
    end_time: ClockTimeInput
    capacity: Capacity


class SlotTemplate(ApiModel):
    entries: Annotated[list[TemplateEntry], Field(max_length=MAX_TEMPLATE_ENTRY_COUNT)]

    @model_validator(mode="after")
    def reject_duplicate_entries(self) -> Self:
        reject_duplicates([(item.weekday, item.start_time, item.end_time) for item in self.entries])
        return self


class ClosedDateRead(ApiModel):
    date: dt.date
    booked: Annotated[int, Field(description="The bookings that remain on this date.")]
