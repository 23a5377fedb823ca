"""The interface to a payment provider. tests/payments/test_gateway_contract.py specifies it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from coolside.core.errors import UnauthorizedError, UnavailableError
from coolside.models.payment import CheckoutStatus, RefundStatus


class GatewayError(UnavailableError):
    """The call failed or timed out, and the provider may or may not have applied it."""

    code = "gateway_unavailable"


class InvalidWebhookError(UnauthorizedError):
    pass


@dataclass(frozen=True)
class CheckoutOrder:
    payment_id: UUID
    amount: int
    currency: str
    description: str
    return_url: str
    expires_at: datetime


@dataclass(frozen=True)
class Checkout:
    session_id: str
    url: str


@dataclass(frozen=True)
class CheckoutState:
    status: CheckoutStatus
    amount: int
    currency: str
    # What `create_refund` needs once the checkout is paid. It can differ from the session id.
    payment_reference: str | None


class PaymentGateway(Protocol):
    """Every asynchronous method times out, and raises GatewayError when its result is unknown.

    A Celery worker calls one instance from several threads, each with its own event loop.
    """

    async def create_checkout(self, order: CheckoutOrder) -> Checkout:
        """Return the same checkout when `order.payment_id` is repeated."""

    async def get_checkout_state(self, session_id: str) -> CheckoutState: ...

    async def expire_checkout(self, session_id: str) -> None:
        """Close the checkout. Do nothing when its status does not allow that."""

    async def create_refund(
        self, *, refund_id: UUID, payment_reference: str, amount: int, currency: str
    ) -> RefundStatus:
        """Refund once per `refund_id`. Return FAILED only when no money moved or will move."""

    async def get_refund_status(self, refund_id: UUID) -> RefundStatus | None:
        """Return None when the provider has no refund with `refund_id`."""

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        """Return the session id that the event is about, if any, or raise InvalidWebhookError."""
