from contextlib import suppress
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.database import get_record
from coolside.models.payment import Payment, PaymentStatus
from coolside.payments.gateway import GatewayError, PaymentGateway
from coolside.payments.reconciliation import reconcile_payment

PaymentResult = Literal["paid", "returned", "failed", "unconfirmed"]


async def get_payment_result(
    session: AsyncSession, gateway: PaymentGateway, *, payment_id: UUID | None
) -> PaymentResult:
    """The redirect proves nothing, so the result comes from the provider's state."""
    if payment_id is None or await session.get(Payment, payment_id) is None:
        return "unconfirmed"
    with suppress(GatewayError):
        await reconcile_payment(session, gateway, payment_id)
    payment = await get_record(session, Payment, payment_id)
    if payment.paid_at is not None:
        return "paid" if payment.is_applied else "returned"
    return "failed" if payment.status is PaymentStatus.FAILED else "unconfirmed"
