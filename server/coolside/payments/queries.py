from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.pagination import Keyset, Page, PageQuery
from coolside.core.sql import get_schema_columns
from coolside.models.extra_charge import ExtraCharge
from coolside.models.payment import Payment, Refund, RefundStatus
from coolside.models.service_request import ServiceRequest
from coolside.models.user import User
from coolside.payments.schemas import ExtraChargeRead, PaymentRead, PaymentSummary, UnsettledRefund
from coolside.users.queries import select_first_name

REFUND_ORDER = Keyset(Refund.created_at, Refund.id)

IS_REFUND_UNSETTLED = Refund.status.in_([RefundStatus.PENDING, RefundStatus.FAILED])
IS_CHARGE_PAID = exists().where(Payment.amount_due_id == ExtraCharge.id, Payment.is_applied)
EXTRA_CHARGE_COLUMNS = {
    **get_schema_columns(ExtraCharge, ExtraChargeRead),
    "is_paid": IS_CHARGE_PAID.label("is_paid"),
    "proposed_by_name": select_first_name(ExtraCharge.proposed_by_id).label("proposed_by_name"),
}
PAYMENT_COLUMNS = {
    **get_schema_columns(Payment, PaymentSummary),
    "recorded_by_name": select_first_name(Payment.recorded_by_id).label("recorded_by_name"),
}


async def get_payment(session: AsyncSession, *, payment_id: UUID) -> PaymentRead:
    statement = select(*PAYMENT_COLUMNS.values(), Payment.provider_session_id, Payment.checkout_url)
    result = await session.execute(statement.where(Payment.id == payment_id))
    return PaymentRead.model_validate(result.one())


async def list_unsettled_refunds(
    session: AsyncSession, *, query: PageQuery
) -> Page[UnsettledRefund]:
    statement = (
        select(
            *get_schema_columns(Refund, UnsettledRefund).values(),
            Payment.currency,
            Payment.method,
            ServiceRequest.reference,
            User.name.label("customer_name"),
        )
        .join_from(Refund, Payment)
        .join(ServiceRequest, ServiceRequest.id == Refund.request_id)
        .join(User, User.id == ServiceRequest.customer_id)
        .where(IS_REFUND_UNSETTLED)
    )
    return await REFUND_ORDER.fetch_page(session, statement, UnsettledRefund, query)
