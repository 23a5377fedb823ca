from typing import Annotated, Literal

from pydantic import Field

from coolside.core.schemas import Amount, ApiModel, Line, Text
from coolside.models.extra_charge import ExtraChargeStatus
from coolside.payments.schemas import ExtraChargeRead


class ChargeLineCreate(ApiModel):
    label: Annotated[Line, Field(min_length=1, max_length=80)]
    unit_price: Annotated[Amount, Field(ge=1)]
    quantity: Annotated[int, Field(ge=1, le=99, strict=True)] = 1


class ExtraChargeCreate(ApiModel):
    lines: Annotated[list[ChargeLineCreate], Field(min_length=1, max_length=20)]
    note: Annotated[Text, Field(max_length=500)] | None = None


class ExtraChargeDecision(ApiModel):
    status: Literal[ExtraChargeStatus.APPROVED, ExtraChargeStatus.DECLINED]


class UnpaidCharge(ExtraChargeRead):
    reference: str
    customer_name: str
