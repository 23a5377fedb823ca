from typing import Literal
from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.database import get_record
from coolside.core.settings import Settings
from coolside.core.translations import Locale, format_money
from coolside.models.payment import Payment, PaymentStatus
from coolside.models.service_request import ServiceRequest
from coolside.payments.gateway import GatewayError, PaymentGateway
from coolside.payments.reconciliation import IN_PROGRESS_STATUSES, reconcile_payment
from coolside.public_pages.rendering import render_page

PaymentResult = Literal["paid", "returned", "failed", "expired", "unconfirmed"]


async def render_payment_result(
    session: AsyncSession,
    settings: Settings,
    gateway: PaymentGateway,
    *,
    payment_id: UUID | None,
    locale: Locale,
) -> HTMLResponse:
    if payment_id is None or await session.get(Payment, payment_id) is None:
        return render_page(settings, "payment_return", locale, result="unconfirmed", summary="")
    result = await fetch_payment_result(session, gateway, payment_id)
    payment = await get_record(session, Payment, payment_id)
    service_request = await get_record(session, ServiceRequest, payment.request_id)
    amount_text = format_money(payment.amount, payment.currency, locale)
    summary = f"{amount_text} · {service_request.reference}"
    return render_page(settings, "payment_return", locale, result=result, summary=summary)


async def fetch_payment_result(
    session: AsyncSession, gateway: PaymentGateway, payment_id: UUID
) -> PaymentResult:
    """The redirect proves nothing, so the result comes from the provider's state."""
    try:
        await reconcile_payment(session, gateway, payment_id)
    except GatewayError:
        return "unconfirmed"
    payment = await get_record(session, Payment, payment_id)
    if payment.paid_at is not None:
        return "paid" if payment.is_applied else "returned"
    if payment.status is PaymentStatus.CREATED or payment.checkout_status in IN_PROGRESS_STATUSES:
        return "unconfirmed"
    return "failed" if payment.status is PaymentStatus.FAILED else "expired"
