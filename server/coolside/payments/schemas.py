from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from coolside.core.schemas import Amount, ApiModel
from coolside.models.extra_charge import ExtraChargeStatus
from coolside.models.payment import PaymentMethod, PaymentStatus, RefundReason, RefundStatus
from coolside.service_types.pricing import PriceLine


class PaymentCreate(ApiModel):
    extra_charge_id: Annotated[UUID | None, Field(description="Omit for the total.")] = None


class ManualPaymentCreate(PaymentCreate):
    method: Literal[PaymentMethod.CASH, PaymentMethod.TRANSFER]


class PaymentSummary(ApiModel):
    id: UUID
    request_id: UUID
    extra_charge_id: UUID | None
    amount: int
    currency: str
    status: PaymentStatus
    method: PaymentMethod
    paid_at: datetime | None
    is_applied: Annotated[bool, Field(description="It settled the amount due.")]
    updated_at: datetime


class PaymentRead(PaymentSummary):
    provider_session_id: str | None
    checkout_url: str | None


class RefundCreate(ApiModel):
    amount: Annotated[Amount, Field(ge=1)]


class RefundRead(ApiModel):
    id: UUID
    payment_id: UUID
    request_id: UUID
    amount: int
    reason: RefundReason
    status: RefundStatus
    created_at: datetime
    refunded_at: datetime | None


class UnsettledRefund(RefundRead):
    currency: str
    method: PaymentMethod
    reference: str
    customer_name: str


class ExtraChargeRead(ApiModel):
    id: UUID
    request_id: UUID
    lines: list[PriceLine]
    total: int
    note: str | None
    status: ExtraChargeStatus
    is_paid: bool
    created_at: datetime
