from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from coolside.core.schemas import Amount, ApiModel
from coolside.models.extra_charge import ExtraChargeStatus
from coolside.models.payment import (
    CheckoutStatus,
    PaymentMethod,
    PaymentStatus,
    RefundReason,
    RefundStatus,
)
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
    checkout_status: Annotated[
        CheckoutStatus | None, Field(description="What the provider last reported.")
    ]
    method: PaymentMethod
    recorded_by_name: Annotated[
        str | None, Field(description="The first name of who took a manual payment.")
    ]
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
    proposed_by_id: UUID
    proposed_by_name: Annotated[str, Field(description="The first name only.")]
    created_at: datetime
