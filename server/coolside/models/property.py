from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from coolside.models.base import Record


class UnitType(StrEnum):
    SPLIT = "split"
    WINDOW = "window"
    CASSETTE = "cassette"
    DUCTED = "ducted"
    CENTRAL = "central"
    OTHER = "other"


class Property(Record):
    __tablename__ = "properties"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    label: Mapped[str]
    address_text: Mapped[str]
    # The coordinates are null only after the owner's account is erased.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    access_notes: Mapped[str | None]
    contact_name: Mapped[str | None]
    contact_phone: Mapped[str | None]
    deleted_at: Mapped[datetime | None]


class Unit(Record):
    __tablename__ = "units"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), index=True
    )
    brand: Mapped[str]
    unit_type: Mapped[UnitType]
    capacity_tons: Mapped[float | None]
    room_label: Mapped[str]
    notes: Mapped[str | None]
    deleted_at: Mapped[datetime | None]
