from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from coolside.models.base import Record


class ExtraChargeStatus(StrEnum):
    PROPOSED = "proposed"
    APPROVED = "approved"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


PAYABLE_CHARGE_STATUSES = (ExtraChargeStatus.PROPOSED, ExtraChargeStatus.APPROVED)


class ExtraCharge(Record):
    __tablename__ = "extra_charges"
    __table_args__ = (
        CheckConstraint("total > 0", name="total"),
        Index(None, "created_at", "id", postgresql_where=text("is_due")),
    )

    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"), index=True)
    lines: Mapped[list[dict[str, Any]]]
    total: Mapped[int] = mapped_column(BigInteger)
    note: Mapped[str | None]
    status: Mapped[ExtraChargeStatus] = mapped_column(default=ExtraChargeStatus.PROPOSED)
    proposed_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # False once it is paid, declined or withdrawn, which keeps the unpaid list on a small index.
    is_due: Mapped[bool] = mapped_column(default=True)
