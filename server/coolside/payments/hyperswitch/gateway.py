import hmac
from collections.abc import Mapping
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, BaseModel, Field

from coolside.core.clock import get_current_time
from coolside.models.payment import CheckoutStatus, RefundStatus
from coolside.payments.gateway import (
    Checkout,
    CheckoutOrder,
    CheckoutState,
    InvalidWebhookError,
)
from coolside.payments.hyperswitch.client import (
    HyperswitchClient,
    HyperswitchError,
    HyperswitchSettings,
)

SIGNATURE_HEADER = "x-webhook-signature-512"
MIN_SESSION_SECONDS = 60
MAX_SESSION_SECONDS = 7_890_000

DUPLICATE_ID_CODE = "HE_01"
NOT_FOUND_CODE = "HE_02"
NOT_CANCELLABLE_CODE = "IR_16"
REFUND_REFUSAL_CODES = (
    "HE_03",  # The connector cannot refund, or is disabled.
    "IR_05",  # The payment is too old.
    "IR_12",  # The payment has too many refunds.
    "IR_13",  # The amount exceeds the remainder.
    "IR_14",  # The payment's status does not allow a refund.
)

# Any other status means that money can still arrive.
CHECKOUT_STATUSES = {
    "requires_payment_method": CheckoutStatus.OPEN,
    "requires_confirmation": CheckoutStatus.OPEN,
    "requires_customer_action": CheckoutStatus.AUTHENTICATING,
    "succeeded": CheckoutStatus.PAID,
    "partially_captured": CheckoutStatus.PAID,
    "failed": CheckoutStatus.FAILED,
    "cancelled": CheckoutStatus.EXPIRED,
    "cancelled_post_capture": CheckoutStatus.EXPIRED,
    "expired": CheckoutStatus.EXPIRED,
}
FINAL_REFUND_STATUSES = {"succeeded": RefundStatus.SUCCEEDED, "failed": RefundStatus.FAILED}


class PaymentResponse(BaseModel):
    payment_id: str
    status: str
    amount: int
    amount_received: int | None = None
    currency: str


class PaymentLinkResponse(BaseModel):
    link: Annotated[str, Field(validation_alias=AliasPath("payment_link", "link"))]


class RefundResponse(BaseModel):
    refund_id: str
    status: str

    def get_refund_status(self) -> RefundStatus:
        return FINAL_REFUND_STATUSES.get(self.status, RefundStatus.PENDING)


class WebhookEvent(BaseModel):
    payment_id: Annotated[
        str | None, Field(validation_alias=AliasPath("content", "object", "payment_id"))
    ] = None


class HyperswitchGateway:
    def __init__(self, settings: HyperswitchSettings) -> None:
        self._settings = settings
        self._client = HyperswitchClient(settings)

    async def create_checkout(self, order: CheckoutOrder) -> Checkout:
        session_id = order.payment_id.hex
        remaining_seconds = int((order.expires_at - get_current_time()).total_seconds())
        body = {
            "payment_id": session_id,
            "profile_id": self._settings.hyperswitch_profile_id or None,
            "amount": order.amount,
            "currency": order.currency,
            "description": order.description,
            "payment_link": True,
            "return_url": order.return_url,
            "session_expiry": min(max(remaining_seconds, MIN_SESSION_SECONDS), MAX_SESSION_SECONDS),
        }
        try:
            payment = await self._client.post_resource("/payments", PaymentLinkResponse, body)
        except HyperswitchError as error:
            if error.provider_code != DUPLICATE_ID_CODE:
                raise
            path = f"/payments/{session_id}"
            payment = await self._client.retrieve_resource(path, PaymentLinkResponse)
        return Checkout(session_id=session_id, url=payment.link)

    async def get_checkout_state(self, session_id: str) -> CheckoutState:
        payment = await self._client.retrieve_resource(f"/payments/{session_id}", PaymentResponse)
        status = CHECKOUT_STATUSES.get(payment.status, CheckoutStatus.PROCESSING)
        return CheckoutState(
            status=status,
            amount=payment.amount_received or payment.amount,
            currency=payment.currency,
            payment_reference=payment.payment_id if status is CheckoutStatus.PAID else None,
        )

    async def expire_checkout(self, session_id: str) -> None:
        path = f"/payments/{session_id}/cancel"
        body = {"cancellation_reason": "abandoned"}
        try:
            await self._client.post_resource(path, PaymentResponse, body)
        except HyperswitchError as error:
            if error.provider_code != NOT_CANCELLABLE_CODE:
                raise

    async def create_refund(
        self, *, refund_id: UUID, payment_reference: str, amount: int, currency: str
    ) -> RefundStatus:
        body = {"refund_id": refund_id.hex, "payment_id": payment_reference, "amount": amount}
        try:
            refund = await self._client.post_resource("/refunds", RefundResponse, body)
        except HyperswitchError as error:
            # The amount is checked before the id, so a repeated refund can look like a refusal.
            if status := await self.get_refund_status(refund_id):
                return status
            if error.provider_code in REFUND_REFUSAL_CODES:
                return RefundStatus.FAILED
            raise
        return refund.get_refund_status()

    async def get_refund_status(self, refund_id: UUID) -> RefundStatus | None:
        path = f"/refunds/{refund_id.hex}"
        try:
            refund = await self._client.retrieve_resource(path, RefundResponse)
        except HyperswitchError as error:
            if error.provider_code == NOT_FOUND_CODE:
                return None
            raise
        return refund.get_refund_status()

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        key = self._settings.hyperswitch_webhook_key.get_secret_value().encode()
        expected_signature = hmac.new(key, body, "sha512").hexdigest().encode()
        if not hmac.compare_digest(headers.get(SIGNATURE_HEADER, "").encode(), expected_signature):
            raise InvalidWebhookError(f"{SIGNATURE_HEADER} does not match the body")
        return WebhookEvent.model_validate_json(body).payment_id
