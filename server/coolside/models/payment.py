from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from coolside.core.clock import get_current_time
from coolside.models.base import Record


class PaymentStatus(StrEnum):
    CREATED = "created"
    PAID = "paid"
    FAILED = "failed"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class CheckoutStatus(StrEnum):
    OPEN = "open"
    AUTHENTICATING = "authenticating"
    PROCESSING = "processing"
    PAID = "paid"
    FAILED = "failed"
    EXPIRED = "expired"


class PaymentMethod(StrEnum):
    ONLINE = "online"
    CASH = "cash"
    TRANSFER = "transfer"


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class RefundReason(StrEnum):
    CANCELLATION = "cancellation"
    LATE_PAYMENT = "late_payment"
    DUPLICATE_PAYMENT = "duplicate_payment"
    AMOUNT_MISMATCH = "amount_mismatch"
    GOODWILL = "goodwill"


class Payment(Record):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount"),
        Index(
            "uq_payments_open_checkout",
            "amount_due_id",
            unique=True,
            postgresql_where=text("status = 'created'"),
        ),
        Index(
            "uq_payments_applied", "amount_due_id", unique=True, postgresql_where=text("is_applied")
        ),
        Index(None, "paid_at", postgresql_where=text("paid_at IS NOT NULL")),
        Index(None, "reconcile_due_at", postgresql_where=text("reconcile_due_at IS NOT NULL")),
    )

    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"), index=True)
    extra_charge_id: Mapped[UUID | None] = mapped_column(ForeignKey("extra_charges.id"))
    amount_due_id: Mapped[UUID] = mapped_column(
        Computed("COALESCE(extra_charge_id, request_id)", persisted=True)
    )
    amount: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.CREATED)
    method: Mapped[PaymentMethod] = mapped_column(default=PaymentMethod.ONLINE)
    recorded_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    paid_at: Mapped[datetime | None]
    # True for the one payment that settled the amount due. Other captured money is refunded.
    is_applied: Mapped[bool] = mapped_column(default=False)

    provider_session_id: Mapped[str | None] = mapped_column(unique=True)
    provider_reference: Mapped[str | None]
    checkout_url: Mapped[str | None]
    # What the provider last reported.
    checkout_status: Mapped[CheckoutStatus | None]
    # From this time on, reconciliation closes the checkout at the provider.
    expires_at: Mapped[datetime] = mapped_column(default=get_current_time)
    reconcile_due_at: Mapped[datetime | None]

    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class Refund(Record):
    __tablename__ = "refunds"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "status", "created_at", "id"),
        Index(None, "attempt_due_at", postgresql_where=text("attempt_due_at IS NOT NULL")),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"), index=True)
    amount: Mapped[int] = mapped_column(BigInteger)
    reason: Mapped[RefundReason]
    status: Mapped[RefundStatus] = mapped_column(default=RefundStatus.PENDING)
    # Constant across automatic retries. A failure is final at the provider, so a manager's retry
    # replaces it.
    provider_refund_id: Mapped[UUID] = mapped_column(default=uuid4)
    attempt_due_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None] = mapped_column(index=True)
    confirmed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
