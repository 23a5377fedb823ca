import datetime as dt

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from coolside.models.base import Base, Record


class Slot(Record):
    __tablename__ = "slots"
    __table_args__ = (
        CheckConstraint("0 <= booked AND booked <= capacity", name="booked"),
        CheckConstraint("start_time < end_time", name="times"),
        Index(None, "date", "start_time", "id"),
    )

    date: Mapped[dt.date]
    start_time: Mapped[dt.time]
    end_time: Mapped[dt.time]
    capacity: Mapped[int]
    booked: Mapped[int] = mapped_column(default=0)
    # The date and times for which the weekly template created the slot. It survives edits and
    # deletion, so that the template does not create the slot again.
    template_key: Mapped[str | None] = mapped_column(unique=True)
    is_edited: Mapped[bool] = mapped_column(default=False)
    deleted_at: Mapped[dt.datetime | None]


class SlotTemplateEntry(Base):
    __tablename__ = "slot_template_entries"

    # Monday is 0.
    weekday: Mapped[int] = mapped_column(primary_key=True)
    start_time: Mapped[dt.time] = mapped_column(primary_key=True)
    end_time: Mapped[dt.time] = mapped_column(primary_key=True)
    capacity: Mapped[int]


class ClosedDate(Base):
    __tablename__ = "closed_dates"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
