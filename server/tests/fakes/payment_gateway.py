"""A payment provider that marks a checkout paid on demand. Development uses it too."""

import hmac
import json
from collections.abc import Mapping
from dataclasses import replace
from pathlib import Path
from typing import Any, TypeVar
from uuid import UUID, uuid4

from pydantic import BaseModel

from coolside.models.payment import CheckoutStatus, RefundStatus
from coolside.payments.gateway import (
    Checkout,
    CheckoutOrder,
    CheckoutState,
    GatewayError,
    InvalidWebhookError,
)

SIGNATURE_HEADER = "x-fake-signature"
WEBHOOK_KEY = b"fake-webhook-key"

RecordT = TypeVar("RecordT", bound=BaseModel)


class FakeCheckout(BaseModel):
    order: CheckoutOrder
    status: CheckoutStatus = CheckoutStatus.OPEN


class FakeRefund(BaseModel):
    id: UUID
    session_id: str
    amount: int
    status: RefundStatus


class FakePaymentGateway:
    """Keeps one JSON file per record in `directory`, so that several processes share its state."""

    def __init__(self, directory: Path, *, base_url: str) -> None:
        self._directory = directory
        self._base_url = base_url
        self.is_available = True
        # A create takes effect, and then raises GatewayError.
        self.is_losing_responses = False
        self.new_refund_status = RefundStatus.SUCCEEDED

    async def create_checkout(self, order: CheckoutOrder) -> Checkout:
        self._check_available()
        session_id = f"checkout_{order.payment_id.hex}"
        if self.find_checkout(session_id) is None:
            self._write_record(session_id, FakeCheckout(order=order))
        self._check_response_delivered()
        return Checkout(session_id, f"{self._base_url}/dev/checkout/{session_id}")

    async def get_checkout_state(self, session_id: str) -> CheckoutState:
        self._check_available()
        checkout = self.get_checkout(session_id)
        return CheckoutState(
            status=checkout.status,
            amount=checkout.order.amount,
            currency=checkout.order.currency,
            payment_reference=session_id if checkout.status is CheckoutStatus.PAID else None,
        )

    async def expire_checkout(self, session_id: str) -> None:
        self._check_available()
        if self.get_checkout(session_id).status in (CheckoutStatus.OPEN, CheckoutStatus.FAILED):
            self.set_checkout_status(session_id, CheckoutStatus.EXPIRED)

    async def create_refund(
        self, *, refund_id: UUID, payment_reference: str, amount: int, currency: str
    ) -> RefundStatus:
        if status := await self.get_refund_status(refund_id):
            return status
        is_covered = amount <= self.get_balance(payment_reference)
        status = self.new_refund_status if is_covered else RefundStatus.FAILED
        refund = FakeRefund(
            id=refund_id, session_id=payment_reference, amount=amount, status=status
        )
        self._write_record(f"refund_{refund_id.hex}", refund)
        self._check_response_delivered()
        return status

    async def get_refund_status(self, refund_id: UUID) -> RefundStatus | None:
        self._check_available()
        refund = self._read_record(f"refund_{refund_id.hex}", FakeRefund)
        return refund.status if refund else None

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        if headers.get(SIGNATURE_HEADER) != sign_body(body):
            raise InvalidWebhookError(f"{SIGNATURE_HEADER} does not match the body")
        session_id: str = json.loads(body)["session_id"]
        return session_id

    def build_webhook(self, session_id: str) -> tuple[bytes, dict[str, str]]:
        """Return the body and the headers of a signed event about `session_id`."""
        body = json.dumps({"session_id": session_id}).encode()
        return body, {SIGNATURE_HEADER: sign_body(body)}

    def find_checkout(self, session_id: str) -> FakeCheckout | None:
        return self._read_record(session_id, FakeCheckout)

    def get_checkout(self, session_id: str) -> FakeCheckout:
        checkout = self.find_checkout(session_id)
        if checkout is None:
            raise GatewayError(f"session_id={session_id} does not exist")
        return checkout

    def set_checkout_status(
        self, session_id: str, status: CheckoutStatus, **order_changes: Any
    ) -> None:
        order = replace(self.get_checkout(session_id).order, **order_changes)
        self._write_record(session_id, FakeCheckout(order=order, status=status))

    def finish_pending_refunds(self, status: RefundStatus) -> None:
        for refund in self.list_refunds():
            if refund.status is RefundStatus.PENDING:
                refund.status = status
                self._write_record(f"refund_{refund.id.hex}", refund)

    def list_refunds(self) -> list[FakeRefund]:
        paths = self._directory.glob("refund_*.json")
        return [FakeRefund.model_validate_json(path.read_bytes()) for path in paths]

    def get_balance(self, session_id: str) -> int:
        """Return the money captured by a checkout, less its refunds that have not failed."""
        checkout = self.get_checkout(session_id)
        captured_amount = checkout.order.amount if checkout.status is CheckoutStatus.PAID else 0
        return captured_amount - sum(
            refund.amount
            for refund in self.list_refunds()
            if refund.session_id == session_id and refund.status is not RefundStatus.FAILED
        )

    def _check_available(self) -> None:
        if not self.is_available:
            raise GatewayError("the fake gateway has is_available=False")

    def _check_response_delivered(self) -> None:
        if self.is_losing_responses:
            raise GatewayError("the fake gateway has is_losing_responses=True")

    def _read_record(self, name: str, record_type: type[RecordT]) -> RecordT | None:
        path = self._directory / f"{name}.json"
        return record_type.model_validate_json(path.read_bytes()) if path.exists() else None

    def _write_record(self, name: str, record: BaseModel) -> None:
        self._directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self._directory / f"{uuid4()}.tmp"
        temporary_path.write_text(record.model_dump_json(), encoding="utf-8")
        temporary_path.replace(self._directory / f"{name}.json")


def sign_body(body: bytes) -> str:
    return hmac.new(WEBHOOK_KEY, body, "sha256").hexdigest()
