"""Hyperswitch's v1 routes, with the bodies and error codes that its source defines."""

import hmac
import json

import httpx

from coolside.models.payment import CheckoutStatus, RefundStatus

BASE_URL = "https://hyperswitch.test"
API_KEY = "test-api-key"
WEBHOOK_KEY = "test-webhook-key"

PAYMENT_STATUSES = {
    CheckoutStatus.AUTHENTICATING: "requires_customer_action",
    CheckoutStatus.PROCESSING: "processing",
    CheckoutStatus.PAID: "succeeded",
    CheckoutStatus.FAILED: "failed",
    CheckoutStatus.EXPIRED: "expired",
}
UNCANCELLABLE_STATUSES = ("failed", "succeeded", "cancelled", "processing")


def build_error_response(status_code, code):
    error = {"type": "invalid_request", "message": "The request was refused", "code": code}
    return httpx.Response(status_code, json={"error": error})


def build_signed_event(content):
    event = {"merchant_id": "merchant_1", "event_id": "evt_1", "content": content}
    body = json.dumps(event).encode()
    signature = hmac.new(WEBHOOK_KEY.encode(), body, "sha512").hexdigest()
    return body, httpx.Headers({"X-Webhook-Signature-512": signature})


def build_record_response(record):
    return httpx.Response(200, json=record) if record else build_error_response(404, "HE_02")


class FakeHyperswitch:
    """Has the same test controls as FakePaymentGateway."""

    def __init__(self):
        self.payments = {}
        self.refunds = {}
        self.is_available = True
        self.is_losing_responses = False
        self.new_refund_status = RefundStatus.SUCCEEDED

    def handle_request(self, request):
        if not self.is_available:
            raise httpx.ConnectError("is_available=False")
        if request.headers["api-key"] != API_KEY:
            return build_error_response(401, "IR_01")
        response = self._route_request(request)
        if self.is_losing_responses and request.method == "POST":
            raise httpx.ReadTimeout("is_losing_responses=True")
        return response

    def set_checkout_status(self, session_id, status):
        payment = self.payments[session_id]
        payment["status"] = PAYMENT_STATUSES[status]
        payment["amount_received"] = payment["amount"] if status is CheckoutStatus.PAID else None

    def build_webhook(self, session_id):
        return build_signed_event({"type": "payment_details", "object": self.payments[session_id]})

    def get_balance(self, session_id):
        return (self.payments[session_id]["amount_received"] or 0) - sum(
            refund["amount"]
            for refund in self.refunds.values()
            if refund["payment_id"] == session_id and refund["status"] != "failed"
        )

    def _route_request(self, request):
        match request.method, request.url.path.split("/")[1:]:
            case "POST", ["payments"]:
                return self._create_payment(json.loads(request.content))
            case "GET", ["payments", payment_id]:
                return build_record_response(self.payments.get(payment_id))
            case "POST", ["payments", payment_id, "cancel"]:
                return self._cancel_payment(self.payments[payment_id])
            case "POST", ["refunds"]:
                return self._create_refund(json.loads(request.content))
            case "GET", ["refunds", refund_id]:
                return build_record_response(self.refunds.get(refund_id))
        return build_error_response(404, "IR_02")

    def _create_payment(self, body):
        payment_id = body["payment_id"]
        if not 60 <= body["session_expiry"] <= 7_890_000:
            return build_error_response(422, "IR_06")
        if payment_id in self.payments:
            return build_error_response(400, "HE_01")
        link = {"link": f"{BASE_URL}/payment_link/merchant_1/{payment_id}", "payment_link_id": "1"}
        self.payments[payment_id] = {
            "payment_id": payment_id,
            "status": "requires_payment_method",
            "amount": body["amount"],
            "amount_received": None,
            "currency": body["currency"],
            "payment_link": link if body.get("payment_link") else None,
        }
        return build_record_response(self.payments[payment_id])

    def _cancel_payment(self, payment):
        if payment["status"] in UNCANCELLABLE_STATUSES:
            return build_error_response(400, "IR_16")
        payment["status"] = "cancelled"
        return build_record_response(payment)

    def _create_refund(self, body):
        if self.payments[body["payment_id"]]["status"] != "succeeded":
            return build_error_response(400, "IR_14")
        if body["amount"] > self.get_balance(body["payment_id"]):
            return build_error_response(400, "IR_13")
        if body["refund_id"] in self.refunds:
            return build_error_response(400, "HE_01")
        self.refunds[body["refund_id"]] = {**body, "status": self.new_refund_status}
        return build_record_response(self.refunds[body["refund_id"]])
