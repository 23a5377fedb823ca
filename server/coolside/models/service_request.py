import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from coolside.core.clock import get_current_time
from coolside.models.base import Base, Record
from coolside.models.slot import Slot


class RequestStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PENDING = "pending"
    ASSIGNED = "assigned"
    ON_THE_WAY = "on_the_way"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


WAITING_STATUSES = (RequestStatus.PENDING, RequestStatus.ASSIGNED)
UNDERWAY_STATUSES = (RequestStatus.ON_THE_WAY, RequestStatus.IN_PROGRESS)
UPCOMING_STATUSES = (RequestStatus.PENDING_PAYMENT, *WAITING_STATUSES)
OPEN_STATUSES = (*UPCOMING_STATUSES, *UNDERWAY_STATUSES)


class Outcome(StrEnum):
    RESOLVED = "resolved"
    FOLLOW_UP_REQUIRED = "follow_up_required"
    NO_ACCESS = "no_access"
    CUSTOMER_CANCELLED = "customer_cancelled"


class CancellationReason(StrEnum):
    PAYMENT_TIMEOUT = "payment_timeout"
    CUSTOMER = "customer"
    OFFICE = "office"


class ScheduleEventKind(StrEnum):
    RESCHEDULED = "rescheduled"
    REASSIGNED = "reassigned"


class ServiceRequest(Record):
    __tablename__ = "service_requests"
    __table_args__ = (
        CheckConstraint("total >= 0", name="total"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating"),
        Index(None, "customer_id", "number"),
        Index(None, "engineer_id", "number"),
        Index(None, "engineer_id", "status", "date", "start_time", "number"),
        Index(None, "date", "start_time", "number"),
        Index(None, "status", "date", "start_time", "number"),
        Index(None, "completed_at", postgresql_where=text("completed_at IS NOT NULL")),
        Index(None, "contract_id", postgresql_where=text("contract_id IS NOT NULL")),
        Index(None, "expiry_due_at", postgresql_where=text("expiry_due_at IS NOT NULL")),
        Index(None, "needs_follow_up", postgresql_where=text("needs_follow_up")),
        Index(
            None,
            "follow_up_of_id",
            unique=True,
            postgresql_where=text("follow_up_of_id IS NOT NULL AND cancellation_reason IS NULL"),
        ),
    )

    number: Mapped[int] = mapped_column(Identity(start=10001), unique=True)
    reference: Mapped[str] = mapped_column(Computed("'CS-'::text || number::text", persisted=True))
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), index=True)
    unit_ids: Mapped[list[UUID]]
    service_type_id: Mapped[UUID] = mapped_column(ForeignKey("service_types.id"))
    # The work to do when `service_type_id` is the zero-priced "Pay on site".
    quoted_service_type_id: Mapped[UUID | None] = mapped_column(ForeignKey("service_types.id"))
    contract_id: Mapped[UUID | None] = mapped_column(ForeignKey("contracts.id"))
    follow_up_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("service_requests.id"))
    description: Mapped[str]
    photo_keys: Mapped[list[str]] = mapped_column(default=list)
    # Detects an idempotency key that is repeated with another body.
    body_hash: Mapped[str] = mapped_column(default="")

    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"))
    # Copied from the slot, which cannot move while it is booked, so that lists sort by an index.
    date: Mapped[dt.date]
    start_time: Mapped[dt.time]
    end_time: Mapped[dt.time]
    reminded_at: Mapped[dt.datetime | None]

    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.PENDING_PAYMENT)
    engineer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    cancellation_reason: Mapped[CancellationReason | None]

    price_lines: Mapped[list[dict[str, Any]]]
    total: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    payment_expires_at: Mapped[dt.datetime | None]
    expiry_due_at: Mapped[dt.datetime | None]

    started_at: Mapped[dt.datetime | None]
    completed_at: Mapped[dt.datetime | None]
    work_notes: Mapped[str | None]
    after_photo_keys: Mapped[list[str]] = mapped_column(default=list)
    outcome: Mapped[Outcome | None]
    needs_follow_up: Mapped[bool] = mapped_column(default=False)
    rating: Mapped[int | None]
    rating_comment: Mapped[str | None]

    updated_at: Mapped[dt.datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    def set_slot(self, slot: Slot) -> None:
        self.slot_id = slot.id
        self.date = slot.date
        self.start_time = slot.start_time
        self.end_time = slot.end_time
        self.reminded_at = None


class TimelineEvent(Base):
    __abstract__ = True

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, sort_order=-1)
    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"), index=True)
    # Null when the server made the change, after a payment or a timeout.
    by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    at: Mapped[dt.datetime] = mapped_column(default=get_current_time)


class StatusEvent(TimelineEvent):
    __tablename__ = "status_events"

    from_status: Mapped[RequestStatus]
    to_status: Mapped[RequestStatus]


class ScheduleEvent(TimelineEvent):
    """A change of slot or engineer, with the values that resulted."""

    __tablename__ = "schedule_events"

    kind: Mapped[ScheduleEventKind]
    engineer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    start_time: Mapped[dt.time]
    end_time: Mapped[dt.time]
