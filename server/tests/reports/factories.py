from datetime import datetime, time

from coolside.models.payment import Payment, PaymentStatus, Refund, RefundReason, RefundStatus
from tests.factories import FIRM_TIME_ZONE, create_service_request, create_slot, save_record


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=FIRM_TIME_ZONE)


async def create_visit(
    session, *, completed="2027-04-12 10:30", started="2027-04-12 09:30", **fields
):
    """Insert a completed request whose slot is 09:00 to 11:00 on the day of `started`."""
    started_at = parse_local_time(started)
    slot = await create_slot(session, date=started_at.date(), start_time=time(9), end_time=time(11))
    return await create_service_request(
        session,
        status="completed",
        slot=slot,
        started_at=started_at,
        completed_at=parse_local_time(completed),
        **fields,
    )


async def create_payment(session, service_request, amount, *, paid="2027-04-12 08:00", **fields):
    defaults = {
        "request_id": service_request.id,
        "amount": amount,
        "currency": "INR",
        "status": PaymentStatus.PAID,
        "paid_at": parse_local_time(paid),
        "is_applied": True,
    }
    return await save_record(session, Payment(**defaults | fields))


async def create_refund(session, payment, amount, *, refunded="2027-04-13 12:00", **fields):
    defaults = {
        "payment_id": payment.id,
        "request_id": payment.request_id,
        "amount": amount,
        "reason": RefundReason.GOODWILL,
        "status": RefundStatus.SUCCEEDED if refunded else RefundStatus.PENDING,
        "refunded_at": refunded and parse_local_time(refunded),
    }
    return await save_record(session, Refund(**defaults | fields))
