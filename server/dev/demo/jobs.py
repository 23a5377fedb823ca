"""Writes demo requests with a backdated history, which the use cases cannot produce."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.settings import Settings
from coolside.models.contract import Contract
from coolside.models.payment import (
    CheckoutStatus,
    Payment,
    PaymentStatus,
    Refund,
    RefundReason,
    RefundStatus,
)
from coolside.models.service_request import (
    CancellationReason,
    Outcome,
    RequestStatus,
    ServiceRequest,
    StatusEvent,
)
from coolside.models.service_type import Illustration
from coolside.models.user import User
from coolside.payments.gateway import CheckoutOrder
from coolside.service_types.pricing import calculate_price, dump_price_lines
from dev.adapters import create_fake_gateway
from dev.demo.content import FOLLOW_UP_NOTES, SERVICES
from dev.demo.firm import DemoFirm, DemoSite


@dataclass(frozen=True)
class DemoJob:
    site: DemoSite
    service: Illustration
    day_offset: int
    slot_index: int
    status: RequestStatus
    engineer: User | None = None
    unit_count: int = 1
    contract: Contract | None = None
    outcome: Outcome = Outcome.RESOLVED
    rating: int | None = None
    arrival_minutes: int = 20
    is_expired: bool = False


class JobWriter:
    def __init__(self, session: AsyncSession, settings: Settings, firm: DemoFirm) -> None:
        self._session = session
        self._settings = settings
        self._firm = firm
        self._gateway = create_fake_gateway(settings)

    async def write_jobs(self, jobs: list[DemoJob]) -> list[ServiceRequest]:
        timelines = [self._build_timeline(job) for job in jobs]
        service_requests = list(map(self._build_request, jobs, timelines))
        self._session.add_all(service_requests)
        await self._session.flush()
        for service_request, timeline in zip(service_requests, timelines, strict=True):
            self._session.add_all(
                StatusEvent(
                    request_id=service_request.id,
                    from_status=from_status,
                    to_status=to_status,
                    at=timeline[to_status],
                )
                for from_status, to_status in pairwise(timeline)
            )
            if service_request.total and RequestStatus.PENDING in timeline:
                await self._write_payment(service_request, timeline[RequestStatus.PENDING])
        return service_requests

    def _build_timeline(self, job: DemoJob) -> dict[RequestStatus, datetime]:
        """Return when the job reached each of its statuses. Every time is in the past."""
        statuses = list(RequestStatus)[: list(RequestStatus).index(job.status) + 1]
        if job.status is RequestStatus.CANCELLED:
            statuses = [RequestStatus.PENDING_PAYMENT, RequestStatus.PENDING, job.status]
        if job.is_expired:
            statuses.remove(RequestStatus.PENDING)
        slot = self._firm.slots[job.day_offset][job.slot_index]
        starts_at = datetime.combine(slot.date, slot.start_time, self._settings.time_zone)
        minutes_after_start = {
            RequestStatus.PENDING_PAYMENT: -1372,
            RequestStatus.PENDING: -1368,
            RequestStatus.CANCELLED: -1342,
            RequestStatus.ASSIGNED: -55,
            RequestStatus.ON_THE_WAY: job.arrival_minutes - 19,
            RequestStatus.IN_PROGRESS: job.arrival_minutes,
            RequestStatus.COMPLETED: job.arrival_minutes + 47,
        }
        last_at = starts_at + timedelta(minutes=minutes_after_start[job.status])
        shift = max(last_at - self._settings.get_local_time() + timedelta(minutes=2), timedelta())
        return {
            status: starts_at + timedelta(minutes=minutes_after_start[status]) - shift
            for status in statuses
        }

    def _build_request(
        self, job: DemoJob, timeline: dict[RequestStatus, datetime]
    ) -> ServiceRequest:
        service_type = self._firm.service_types[job.service]
        texts = SERVICES[Illustration.CLEAN if job.contract else job.service]
        quote = calculate_price(
            service_type,
            unit_count=job.unit_count,
            is_under_contract=job.contract is not None,
            currency=self._settings.currency,
        )
        service_request = ServiceRequest(
            customer_id=job.site.property.owner_id,
            property_id=job.site.property.id,
            unit_ids=[unit.id for unit in job.site.units[: job.unit_count]],
            service_type_id=service_type.id,
            contract_id=job.contract.id if job.contract else None,
            description=texts.description,
            status=job.status,
            engineer_id=job.engineer.id if job.engineer else None,
            price_lines=dump_price_lines(quote.price_lines),
            total=quote.total,
            currency=quote.currency,
            created_at=timeline[RequestStatus.PENDING_PAYMENT],
            started_at=timeline.get(RequestStatus.IN_PROGRESS),
            completed_at=timeline.get(RequestStatus.COMPLETED),
            updated_at=timeline[job.status],
            rating=job.rating,
        )
        slot = self._firm.slots[job.day_offset][job.slot_index]
        service_request.set_slot(slot)
        if job.status is RequestStatus.CANCELLED:
            service_request.cancellation_reason = (
                CancellationReason.PAYMENT_TIMEOUT
                if job.is_expired
                else CancellationReason.CUSTOMER
            )
        else:
            slot.booked += 1
        if job.status is RequestStatus.PENDING_PAYMENT:
            timeout = timedelta(seconds=self._settings.payment_timeout_seconds)
            service_request.payment_expires_at = service_request.created_at + timeout
            service_request.expiry_due_at = service_request.payment_expires_at
        if job.status is RequestStatus.COMPLETED:
            service_request.outcome = job.outcome
            service_request.needs_follow_up = (
                job.outcome is not Outcome.RESOLVED and job.day_offset > -2
            )
            service_request.work_notes = (
                texts.work_notes if job.outcome is Outcome.RESOLVED else FOLLOW_UP_NOTES
            )
        return service_request

    async def _write_payment(self, service_request: ServiceRequest, paid_at: datetime) -> None:
        """The fake gateway gets the checkout too, so that a demo payment can be refunded."""
        order = CheckoutOrder(
            payment_id=uuid4(),
            amount=service_request.total,
            currency=service_request.currency,
            description=service_request.reference,
            return_url=self._settings.public_base_url,
            expires_at=paid_at,
        )
        checkout = await self._gateway.create_checkout(order)
        self._gateway.set_checkout_status(checkout.session_id, CheckoutStatus.PAID)
        payment = Payment(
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
        self._session.add(payment)
        if service_request.status is RequestStatus.CANCELLED:
            await self._write_refund(payment, service_request.updated_at)

    async def _write_refund(self, payment: Payment, refunded_at: datetime) -> None:
        payment.status = PaymentStatus.REFUNDED
        await self._session.flush()
        self._session.add(
            Refund(
                payment_id=payment.id,
                request_id=payment.request_id,
                amount=payment.amount,
                reason=RefundReason.CANCELLATION,
                status=RefundStatus.SUCCEEDED,
                created_at=refunded_at,
                refunded_at=refunded_at,
            )
        )
