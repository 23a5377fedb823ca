"""Writes demo requests with a backdated history, which the use cases cannot produce."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.settings import Settings
from coolside.models.contract import Contract
from coolside.models.service_request import (
    WAITING_STATUSES,
    CancellationReason,
    Outcome,
    RequestStatus,
    ServiceRequest,
    StatusEvent,
)
from coolside.models.service_type import Illustration
from coolside.models.slot import Slot
from coolside.models.user import User
from coolside.service_types.pricing import calculate_price, dump_price_lines
from dev.adapters import create_fake_gateway
from dev.demo import content
from dev.demo.firm import DemoFirm, DemoSite
from dev.demo.payments import refund_payment, take_payment

Timeline = dict[RequestStatus, datetime]


@dataclass(frozen=True, eq=False)
class DemoJob:
    site: DemoSite
    service: Illustration
    slot: Slot
    status: RequestStatus
    engineer: User | None = None
    unit_count: int = 1
    contract: Contract | None = None
    outcome: Outcome = Outcome.RESOLVED
    rating: int | None = None
    arrival_minutes: int = 20
    is_expired: bool = False
    has_failed_refund: bool = False
    needs_follow_up: bool = False


class JobWriter:
    def __init__(self, session: AsyncSession, settings: Settings, firm: DemoFirm) -> None:
        self._session = session
        self._settings = settings
        self._firm = firm
        self._gateway = create_fake_gateway(settings)
        self._random = Random(1)

    async def write_jobs(self, jobs: list[DemoJob]) -> dict[DemoJob, ServiceRequest]:
        timelines = {job: self._build_timeline(job) for job in jobs}
        # References are numbered in the order of insertion.
        booking_order = sorted(jobs, key=lambda job: timelines[job][RequestStatus.PENDING_PAYMENT])
        requests_by_job = {job: self._build_request(job, timelines[job]) for job in booking_order}
        self._session.add_all(requests_by_job.values())
        await self._session.flush()
        for job, service_request in requests_by_job.items():
            self._session.add_all(build_status_events(service_request, timelines[job]))
            if service_request.total and (paid_at := timelines[job].get(RequestStatus.PENDING)):
                await self._write_payment(job, service_request, paid_at)
        return requests_by_job

    def _build_timeline(self, job: DemoJob) -> Timeline:
        """Return when the job reached each of its statuses. No time is in the future."""
        minutes_after_start = {
            RequestStatus.PENDING_PAYMENT: -1372,
            RequestStatus.PENDING: -1368,
            RequestStatus.CANCELLED: -1342,
            RequestStatus.ASSIGNED: -55,
            RequestStatus.ON_THE_WAY: job.arrival_minutes - 19,
            RequestStatus.IN_PROGRESS: job.arrival_minutes,
            RequestStatus.COMPLETED: job.arrival_minutes + 47,
        }
        min_age_minutes = self._random.randint(10, 240) if job.status in WAITING_STATUSES else 0
        latest_start = self._settings.get_local_time() - timedelta(
            minutes=minutes_after_start[job.status] + min_age_minutes
        )
        slot_start = datetime.combine(job.slot.date, job.slot.start_time, self._settings.time_zone)
        return {
            status: min(slot_start, latest_start) + timedelta(minutes=minutes_after_start[status])
            for status in list_reached_statuses(job)
        }

    def _build_request(self, job: DemoJob, timeline: Timeline) -> ServiceRequest:
        service_type = self._firm.service_types[job.service]
        units = job.site.units if job.contract else job.site.units[: job.unit_count]
        quote = calculate_price(
            service_type,
            unit_count=len(units),
            is_under_contract=job.contract is not None,
            currency=self._settings.currency,
        )
        service_request = ServiceRequest(
            customer_id=job.site.property.owner_id,
            property_id=job.site.property.id,
            unit_ids=[unit.id for unit in units],
            service_type_id=service_type.id,
            contract_id=job.contract.id if job.contract else None,
            description=content.DESCRIPTIONS[job.service],
            status=job.status,
            engineer_id=job.engineer.id if job.engineer else None,
            price_lines=dump_price_lines(quote.price_lines),
            total=quote.total,
            currency=quote.currency,
            created_at=timeline[RequestStatus.PENDING_PAYMENT],
            started_at=timeline.get(RequestStatus.IN_PROGRESS),
            completed_at=timeline.get(RequestStatus.COMPLETED),
            updated_at=timeline[job.status],
        )
        service_request.set_slot(job.slot)
        if job.status is not RequestStatus.CANCELLED:
            job.slot.booked += 1
            job.slot.capacity = max(job.slot.capacity, job.slot.booked)
        self._set_status_fields(job, service_request)
        return service_request

    def _set_status_fields(self, job: DemoJob, service_request: ServiceRequest) -> None:
        match job.status:
            case RequestStatus.PENDING_PAYMENT:
                timeout = timedelta(seconds=self._settings.payment_timeout_seconds)
                service_request.payment_expires_at = service_request.created_at + timeout
                service_request.expiry_due_at = service_request.payment_expires_at
            case RequestStatus.CANCELLED if job.is_expired:
                service_request.cancellation_reason = CancellationReason.PAYMENT_TIMEOUT
            case RequestStatus.CANCELLED:
                service_request.cancellation_reason = CancellationReason.CUSTOMER
            case RequestStatus.COMPLETED:
                is_resolved = job.outcome is Outcome.RESOLVED
                service_request.outcome = job.outcome
                service_request.needs_follow_up = job.needs_follow_up
                service_request.rating = job.rating
                service_request.rating_comment = content.RATING_COMMENTS.get(job.rating)
                service_request.work_notes = (
                    content.WORK_NOTES[job.service] if is_resolved else content.FOLLOW_UP_NOTES
                )

    async def _write_payment(
        self, job: DemoJob, service_request: ServiceRequest, paid_at: datetime
    ) -> None:
        payment = await take_payment(self._gateway, service_request, paid_at)
        self._session.add(payment)
        if job.status is RequestStatus.CANCELLED:
            await self._session.flush()
            cancelled_at = service_request.updated_at
            self._session.add(
                refund_payment(payment, cancelled_at, has_failed=job.has_failed_refund)
            )


def list_reached_statuses(job: DemoJob) -> list[RequestStatus]:
    if job.is_expired:
        return [RequestStatus.PENDING_PAYMENT, RequestStatus.CANCELLED]
    if job.status is RequestStatus.CANCELLED:
        return [RequestStatus.PENDING_PAYMENT, RequestStatus.PENDING, RequestStatus.CANCELLED]
    statuses = list(RequestStatus)
    return statuses[: statuses.index(job.status) + 1]


def build_status_events(service_request: ServiceRequest, timeline: Timeline) -> list[StatusEvent]:
    return [
        StatusEvent(
            request_id=service_request.id,
            from_status=from_status,
            to_status=to_status,
            at=timeline[to_status],
        )
        for from_status, to_status in pairwise(timeline)
    ]
