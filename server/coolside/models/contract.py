from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from coolside.models.base import Record


class ContractStatus(StrEnum):
    """Derived from `cancelled_at` and `end_date`, so expiry needs no task."""

    ACTIVE = "active"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class Contract(Record):
    __tablename__ = "contracts"
    __table_args__ = (
        CheckConstraint("0 <= visits_used AND visits_used <= visits_included", name="visits"),
        CheckConstraint("start_date <= end_date", name="period"),
        Index(None, "end_date", "id"),
    )

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    unit_ids: Mapped[list[UUID]]
    start_date: Mapped[date]
    # Inclusive.
    end_date: Mapped[date]
    visits_included: Mapped[int]
    visits_used: Mapped[int] = mapped_column(default=0)
    cancelled_at: Mapped[datetime | None]
    renewed_from_id: Mapped[UUID | None] = mapped_column(ForeignKey("contracts.id"), unique=True)
    # The number, from 1, of the last visit that the customer was reminded to schedule.
    reminded_visit_number: Mapped[int] = mapped_column(default=0)
    end_reminded_at: Mapped[datetime | None]


def build_active_condition(today: date) -> ColumnElement[bool]:
    return Contract.cancelled_at.is_(None) & (Contract.end_date >= today)
