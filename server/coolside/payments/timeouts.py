import asyncio
import math
import time
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from uuid import UUID

from coolside.models.payment import RefundStatus
from coolside.payments.gateway import (
    Checkout,
    CheckoutOrder,
    CheckoutState,
    GatewayError,
    PaymentGateway,
)

CALL_TIMEOUT_SECONDS = 7


class TimeLimitedGateway:
    """Bounds the time that one HTTP request or one task run spends waiting for `gateway`.

    After a call times out, or `total_timeout_seconds` have passed, every call fails at once.
    """

    def __init__(self, gateway: PaymentGateway, *, total_timeout_seconds: float = math.inf) -> None:
        self._gateway = gateway
        self._deadline = time.monotonic() + total_timeout_seconds

    async def create_checkout(self, order: CheckoutOrder) -> Checkout:
        async with self._limit_duration():
            return await self._gateway.create_checkout(order)

    async def get_checkout_state(self, session_id: str) -> CheckoutState:
        async with self._limit_duration():
            return await self._gateway.get_checkout_state(session_id)

    async def expire_checkout(self, session_id: str) -> None:
        async with self._limit_duration():
            await self._gateway.expire_checkout(session_id)

    async def create_refund(
        self, *, refund_id: UUID, payment_reference: str, amount: int, currency: str
    ) -> RefundStatus:
        async with self._limit_duration():
            return await self._gateway.create_refund(
                refund_id=refund_id,
                payment_reference=payment_reference,
                amount=amount,
                currency=currency,
            )

    async def get_refund_status(self, refund_id: UUID) -> RefundStatus | None:
        async with self._limit_duration():
            return await self._gateway.get_refund_status(refund_id)

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        return self._gateway.parse_webhook(body, headers)

    @asynccontextmanager
    async def _limit_duration(self) -> AsyncIterator[None]:
        timeout_seconds = min(CALL_TIMEOUT_SECONDS, self._deadline - time.monotonic())
        if timeout_seconds <= 0:
            raise GatewayError("the gateway call was skipped because its deadline has passed")
        try:
            async with asyncio.timeout(timeout_seconds):
                yield
        except TimeoutError:
            self._deadline = time.monotonic()
            raise GatewayError(
                f"the gateway did not answer: timeout_seconds={timeout_seconds:.1f}"
            ) from None
