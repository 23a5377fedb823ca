from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from coolside.core.clock import get_current_time
from coolside.models.base import Base


class NotificationKind(StrEnum):
    """Each value is a table in `locales/<locale>/notifications.toml`."""

    # To the customer
    BOOKED = auto()
    ASSIGNED = auto()
    ON_THE_WAY = auto()
    IN_PROGRESS = auto()
    COMPLETED = auto()
    FOLLOW_UP_REQUIRED = auto()
    NO_ACCESS = auto()
    CALLED_OFF_ON_SITE = auto()
    CANCELLED = auto()
    EXPIRED = auto()
    RESCHEDULED = auto()
    REASSIGNED = auto()
    PAYMENT_RETURNED = auto()
    REFUNDED = auto()
    CHARGE_PROPOSED = auto()
    CHARGE_WITHDRAWN = auto()
    CHARGE_PAID = auto()
    VISIT_REMINDER = auto()
    CONTRACT_VISIT_DUE = auto()
    CONTRACT_ENDING = auto()
    # To the engineer
    JOB_ASSIGNED = auto()
    JOB_RESCHEDULED = auto()
    JOB_REMOVED = auto()
    JOB_CHARGE_APPROVED = auto()
    JOB_CHARGE_DECLINED = auto()
    JOB_CHARGE_PAID = auto()
    # To the engineer and the office
    JOB_CANCELLED = auto()
    # To the office
    JOB_CREATED = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "sent_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("service_requests.id"))
    contract_id: Mapped[UUID | None] = mapped_column(ForeignKey("contracts.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read: Mapped[bool] = mapped_column(default=False)
    mail_due_at: Mapped[datetime | None]
