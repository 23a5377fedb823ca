"""The base class and the field types of API schemas."""

import re
import unicodedata
from datetime import date, time, timedelta
from typing import Annotated, Any, ClassVar, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    model_validator,
)
from pydantic.alias_generators import to_camel

MAX_AMOUNT = 10_000_000_000

# Control characters other than tab and line feed, and lone surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        from_attributes=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )


# The default of a field that may be omitted but must not be null.
UNSET: Any = None


class PatchModel(ApiModel):
    def apply_to(self, record: object) -> None:
        """Copy the fields that the client sent onto `record`."""
        for field_name in self.model_fields_set:
            setattr(record, field_name, getattr(self, field_name))


def normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    return UNSTORABLE_CHARACTERS.sub("", value).strip()


def normalize_line(value: object) -> object:
    text = normalize_text(value)
    if not isinstance(text, str):
        return text
    return unicodedata.normalize("NFC", " ".join(text.split()))


def reject_duplicates(items: list[Any]) -> list[Any]:
    if len(set(items)) != len(items):
        raise ValueError("the list contains duplicate items")
    return items


def validate_clock_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError(f"time={value} is not in the format HH:MM")
    return value


def format_clock_time(value: time) -> str:
    return value.isoformat("minutes")


UniqueItems = AfterValidator(reject_duplicates)

Text = Annotated[str, BeforeValidator(normalize_text)]
Line = Annotated[str, BeforeValidator(normalize_line)]
PersonName = Annotated[Line, Field(min_length=1, max_length=80)]
PhoneNumber = Annotated[str, Field(pattern=r"^\+[1-9][0-9]{6,14}$")]
SearchText = Annotated[Line, Field(max_length=100)]
Amount = Annotated[int, Field(ge=0, le=MAX_AMOUNT, strict=True)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2200, 1, 1))]
ClockTime = Annotated[time, PlainSerializer(format_clock_time, when_used="json")]
ClockTimeInput = Annotated[ClockTime, AfterValidator(validate_clock_time)]
UnitIds = Annotated[list[UUID], Field(min_length=1, max_length=100), UniqueItems]


class Coordinates(ApiModel):
    lat: Latitude
    lng: Longitude


class Period(ApiModel):
    """Both dates are inclusive, in the firm's time zone. A subclass sets `max_day_count`."""

    max_day_count: ClassVar[int]

    from_date: CalendarDate
    to_date: CalendarDate

    @property
    def day_count(self) -> int:
        return (self.to_date - self.from_date).days + 1

    @model_validator(mode="after")
    def validate_day_count(self) -> Self:
        if not 1 <= self.day_count <= self.max_day_count:
            raise ValueError(f"day_count={self.day_count} is not from 1 to {self.max_day_count}")
        return self

    def list_dates(self) -> list[date]:
        return [self.from_date + timedelta(days=offset) for offset in range(self.day_count)]
