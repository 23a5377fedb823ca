from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor, lock_request
from coolside.core.database import count_rows, get_record
from coolside.core.errors import ConflictError, ForbiddenError, InvalidInputError
from coolside.core.idempotency import derive_record_id, is_repeated_create
from coolside.core.schemas import MAX_AMOUNT
from coolside.extra_charges.schemas import ExtraChargeCreate
from coolside.models.extra_charge import ExtraCharge, ExtraChargeStatus
from coolside.models.notification import NotificationKind
from coolside.models.service_request import RequestStatus, ServiceRequest
from coolside.notifications.service import notify_customer, notify_engineer
from coolside.payments.amounts_due import check_payable, expire_checkouts
from coolside.payments.gateway import PaymentGateway
from coolside.payments.service import lock_amount_due, run_due_gateway_calls
from coolside.realtime.publishing import publish_request_change
from coolside.service_types.pricing import PriceLineKind, build_price_line, dump_price_lines

MAX_CHARGE_COUNT = 20


class JobNotInProgressError(ConflictError):
    code = "job_not_in_progress"


class TooManyChargesError(ConflictError):
    code = "too_many_charges"


class ChargeApprovedError(ConflictError):
    code = "charge_approved"


async def propose_charge(
    session: AsyncSession,
    *,
    request_id: UUID,
    body: ExtraChargeCreate,
    idempotency_key: str,
    actor: Actor,
) -> UUID:
    service_request = await lock_request(session, request_id=request_id, actor=actor)
    charge = build_charge(body, request_id=request_id, actor=actor)
    charge.id = derive_record_id(actor.id, idempotency_key)
    fields = {"request_id": request_id, "lines": charge.lines, "note": charge.note}
    if await is_repeated_create(session, ExtraCharge, charge.id, fields):
        return charge.id
    if service_request.status is not RequestStatus.IN_PROGRESS:
        raise JobNotInProgressError(f"request_id={request_id} has status={service_request.status}")
    charge_count = await count_rows(session, ExtraCharge.request_id == request_id)
    if charge_count >= MAX_CHARGE_COUNT:
        raise TooManyChargesError(f"request_id={request_id} has charge_count={charge_count}")

    session.add(charge)
    await notify_of_charge(session, service_request, charge)
    await session.commit()
    return charge.id


def build_charge(body: ExtraChargeCreate, *, request_id: UUID, actor: Actor) -> ExtraCharge:
    lines = [
        build_price_line(PriceLineKind.EXTRA, line.label, line.unit_price, line.quantity)
        for line in body.lines
    ]
    total = sum(line.amount for line in lines)
    if total > MAX_AMOUNT:
        raise InvalidInputError(f"total={total} exceeds max_amount={MAX_AMOUNT}")
    return ExtraCharge(
        request_id=request_id,
        lines=dump_price_lines(lines),
        total=total,
        note=body.note or None,
        status=ExtraChargeStatus.PROPOSED,
        proposed_by_id=actor.id,
    )


async def withdraw_charge(
    session: AsyncSession, gateway: PaymentGateway, *, extra_charge_id: UUID, actor: Actor
) -> None:
    charge = await get_record(session, ExtraCharge, extra_charge_id)
    if not actor.is_office and charge.proposed_by_id != actor.id:
        raise ForbiddenError(f"user_id={actor.id} did not propose extra_charge_id={charge.id}")
    await change_charge_status(
        session, gateway, extra_charge_id=charge.id, status=ExtraChargeStatus.WITHDRAWN, actor=actor
    )


async def change_charge_status(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    extra_charge_id: UUID,
    status: ExtraChargeStatus,
    actor: Actor,
) -> None:
    """Repeating the charge's current `status` succeeds and writes nothing."""
    request_id = (await get_record(session, ExtraCharge, extra_charge_id)).request_id
    amount_due = await lock_amount_due(
        session, gateway, request_id=request_id, extra_charge_id=extra_charge_id, actor=actor
    )
    charge = await get_record(session, ExtraCharge, extra_charge_id)
    if charge.status is status:
        return
    check_payable(amount_due)
    if (charge.status, status) == (ExtraChargeStatus.APPROVED, ExtraChargeStatus.DECLINED):
        raise ChargeApprovedError(f"extra_charge_id={charge.id} is approved and cannot be declined")

    charge.status = status
    if status is not ExtraChargeStatus.APPROVED:
        charge.is_due = False
        await expire_checkouts(session, amount_due.service_request, amount_due_id=charge.id)
    await notify_of_charge(session, amount_due.service_request, charge)
    await session.commit()
    await run_due_gateway_calls(session, gateway, request_id=request_id)


async def notify_of_charge(
    session: AsyncSession, service_request: ServiceRequest, charge: ExtraCharge
) -> None:
    notify_recipient, kind = {
        ExtraChargeStatus.PROPOSED: (notify_customer, NotificationKind.CHARGE_PROPOSED),
        ExtraChargeStatus.APPROVED: (notify_engineer, NotificationKind.JOB_CHARGE_APPROVED),
        ExtraChargeStatus.DECLINED: (notify_engineer, NotificationKind.JOB_CHARGE_DECLINED),
        ExtraChargeStatus.WITHDRAWN: (notify_customer, NotificationKind.CHARGE_WITHDRAWN),
    }[charge.status]
    await notify_recipient(session, service_request, kind, charge.total)
    await publish_request_change(session, service_request)
