from datetime import datetime
from uuid import uuid4

from coolside.models.payment import (
    CheckoutStatus,
    Payment,
    PaymentStatus,
    Refund,
    RefundReason,
    RefundStatus,
)
from coolside.models.service_request import ServiceRequest
from coolside.payments.gateway import CheckoutOrder
from tests.fakes.payment_gateway import FakePaymentGateway


async def take_payment(
    gateway: FakePaymentGateway, service_request: ServiceRequest, paid_at: datetime
) -> Payment:
    """The gateway gets the checkout too, so that the payment can be refunded."""
    order = CheckoutOrder(
        payment_id=uuid4(),
        amount=service_request.total,
        currency=service_request.currency,
        description=service_request.reference,
        return_url="",
        expires_at=paid_at,
    )
    checkout = await gateway.create_checkout(order)
    gateway.set_checkout_status(checkout.session_id, CheckoutStatus.PAID)
    return Payment(
        id=order.payment_id,
        request_id=service_request.id,
        amount=order.amount,
        currency=order.currency,
        status=PaymentStatus.PAID,
        is_applied=True,
        provider_session_id=checkout.session_id,
        provider_reference=checkout.session_id,
        checkout_url=checkout.url,
        created_at=paid_at,
        paid_at=paid_at,
    )


def refund_payment(payment: Payment, cancelled_at: datetime, *, has_failed: bool) -> Refund:
    if not has_failed:
        payment.status = PaymentStatus.REFUNDED
    return Refund(
        payment_id=payment.id,
        request_id=payment.request_id,
        amount=payment.amount,
        reason=RefundReason.CANCELLATION,
        status=RefundStatus.FAILED if has_failed else RefundStatus.SUCCEEDED,
        created_at=cancelled_at,
        refunded_at=None if has_failed else cancelled_at,
    )
