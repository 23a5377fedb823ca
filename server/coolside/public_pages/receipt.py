"""The receipt and service report: what the customer sees of a request, in their language."""

from functools import partial
from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.database import get_record
from coolside.core.errors import ForbiddenError, NotFoundError
from coolside.core.settings import Settings
from coolside.core.signed_urls import SignatureQuery, check_signature
from coolside.core.translations import Locale, format_long_date, format_money, format_time_range
from coolside.models.extra_charge import ExtraChargeStatus
from coolside.models.payment import RefundStatus
from coolside.models.service_request import RequestStatus, ServiceRequest
from coolside.models.service_type import ServiceType
from coolside.models.user import Role, User
from coolside.public_pages.rendering import render_page
from coolside.service_requests.detail import get_request_detail
from coolside.service_requests.schemas import ServiceRequestDetail
from coolside.service_types.names import translate_service_name


async def render_receipt(
    session: AsyncSession,
    settings: Settings,
    *,
    request_id: UUID,
    query: SignatureQuery,
    reader_locale: Locale,
) -> HTMLResponse:
    try:
        check_signature(settings, path=f"/receipts/{request_id}", query=query)
        customer = await get_customer(session, request_id)
    except (ForbiddenError, NotFoundError) as error:
        response = render_page(settings, "invalid_link", reader_locale)
        response.status_code = error.status_code
        return response

    actor = Actor(id=customer.id, role=Role.CUSTOMER)
    detail = await get_request_detail(session, settings, request_id=request_id, actor=actor)
    service_type = await get_record(session, ServiceType, detail.service.id)
    locale = customer.locale
    return render_page(
        settings,
        "receipt",
        locale,
        detail=detail,
        service_name=translate_service_name(service_type, locale),
        format_date=partial(format_long_date, locale=locale),
        format_money=partial(format_money, currency=detail.currency, locale=locale),
        time_range=format_time_range(detail.start_time, detail.end_time, locale),
        **calculate_balance(detail),
    )


async def get_customer(session: AsyncSession, request_id: UUID) -> User:
    service_request = await get_record(session, ServiceRequest, request_id)
    customer = await get_record(session, User, service_request.customer_id)
    if customer.erased_at is not None:
        raise NotFoundError(f"the customer of request_id={request_id} is erased")
    return customer


def calculate_balance(detail: ServiceRequestDetail) -> dict[str, object]:
    charges = [item for item in detail.extra_charges if item.status is ExtraChargeStatus.APPROVED]
    payments = [payment for payment in detail.payments if payment.paid_at]
    refunds = [refund for refund in detail.refunds if refund.status is RefundStatus.SUCCEEDED]
    unpaid_total = sum(charge.total for charge in charges if not charge.is_paid)
    return {
        "lines": detail.price_lines + [line for charge in charges for line in charge.lines],
        "total": detail.total + sum(charge.total for charge in charges),
        "payments": payments,
        "net_paid": sum(item.amount for item in payments) - sum(item.amount for item in refunds),
        "amount_due": 0 if detail.status is RequestStatus.CANCELLED else unpaid_total,
    }
