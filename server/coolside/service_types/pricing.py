from enum import StrEnum
from typing import Any

from coolside.core.schemas import ApiModel
from coolside.models.service_type import ServiceType


class PriceLineKind(StrEnum):
    SERVICE = "service"
    VISIT_CHARGE = "visit_charge"
    EXTRA = "extra"


class PriceLine(ApiModel):
    kind: PriceLineKind
    label: str
    unit_price: int
    quantity: int
    amount: int


class Quote(ApiModel):
    price_lines: list[PriceLine]
    total: int
    currency: str


def build_price_line(kind: PriceLineKind, label: str, unit_price: int, quantity: int) -> PriceLine:
    amount = unit_price * quantity
    return PriceLine(
        kind=kind, label=label, unit_price=unit_price, quantity=quantity, amount=amount
    )


def dump_price_lines(lines: list[PriceLine]) -> list[dict[str, Any]]:
    """Return `lines` in the form that the JSONB columns store."""
    return [line.model_dump(mode="json", by_alias=False) for line in lines]


def calculate_price(
    service_type: ServiceType, *, unit_count: int, is_under_contract: bool, currency: str
) -> Quote:
    visit_charge = 0 if is_under_contract else service_type.visit_charge
    lines = [
        build_price_line(
            PriceLineKind.SERVICE, service_type.name, service_type.base_price, unit_count
        ),
        build_price_line(PriceLineKind.VISIT_CHARGE, "Visit charge", visit_charge, 1),
    ]
    return Quote(price_lines=lines, total=sum(line.amount for line in lines), currency=currency)
