from datetime import date, timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.database import Database
from coolside.core.settings import Settings
from coolside.engineer_locations.service import start_sharing
from coolside.media.store import DirectoryMediaStore
from coolside.models.contract import Contract
from coolside.models.extra_charge import ExtraCharge, ExtraChargeStatus
from coolside.models.notification import Notification
from coolside.models.payment import Payment, PaymentStatus, Refund, RefundStatus
from coolside.models.service_request import RequestStatus, ServiceRequest
from coolside.models.user import TimeOff, User
from coolside.service_types.pricing import PriceLineKind, build_price_line, dump_price_lines
from coolside.transitions.notifications import notify_of_transition
from dev.demo.firm import DemoFirm, DemoSite, create_firm
from dev.demo.jobs import JobWriter
from dev.demo.photos import add_photos
from dev.demo.schedule import plan_current_jobs, plan_customer_jobs, plan_past_jobs


async def load_demo_data(settings: Settings) -> None:
    """Fill a database that has no users."""
    async with Database(settings, is_pooled=False).open_session() as session:
        if await session.scalar(select(User.id).limit(1)) is None:
            await create_demo_records(session, settings)
            await session.commit()


async def create_demo_records(session: AsyncSession, settings: Settings) -> None:
    today = settings.get_local_date()
    firm = await create_firm(session, today)
    customer_contract = await create_contracts(session, firm, today)
    session.add(TimeOff(engineer_id=firm.engineers[-1].id, date=today + timedelta(days=4)))
    leaving_customer = await session.get_one(User, firm.sites[-1].property.owner_id)
    leaving_customer.deletion_requested_at = settings.get_local_time() - timedelta(days=2)

    writer = JobWriter(session, settings, firm)
    await writer.write_jobs(plan_past_jobs(firm))
    current_requests = await writer.write_jobs(plan_current_jobs(firm))
    customer_requests = await writer.write_jobs(plan_customer_jobs(firm, customer_contract))
    await fail_refund(session, current_requests[0])
    for service_request in current_requests + customer_requests:
        await add_details(session, settings, service_request)


async def create_contracts(session: AsyncSession, firm: DemoFirm, today: date) -> Contract:
    """Create contracts that are due, ending, new and expired. Return the `customer` login's."""

    def build_contract(site: DemoSite, *, age_days: int, visits_used: int) -> Contract:
        return Contract(
            customer_id=site.property.owner_id,
            unit_ids=[unit.id for unit in site.units],
            start_date=today - timedelta(days=age_days),
            end_date=today + timedelta(days=364 - age_days),
            visits_included=4,
            visits_used=visits_used,
        )

    contracts = [
        build_contract(firm.home, age_days=100, visits_used=1),
        build_contract(firm.sites[2], age_days=345, visits_used=3),
        build_contract(firm.sites[4], age_days=20, visits_used=1),
        build_contract(firm.sites[6], age_days=380, visits_used=4),
    ]
    session.add_all(contracts)
    await session.flush()
    return contracts[0]


async def fail_refund(session: AsyncSession, service_request: ServiceRequest) -> None:
    for statement in (
        update(Refund).values(status=RefundStatus.FAILED, refunded_at=None),
        update(Payment).values(status=PaymentStatus.PAID),
    ):
        await session.execute(statement.filter_by(request_id=service_request.id))


async def add_details(
    session: AsyncSession, settings: Settings, service_request: ServiceRequest
) -> None:
    """Add the photos, the last notification and whatever else the request's status implies."""
    changed_at = service_request.updated_at
    await notify_of_transition(session, service_request)
    await session.execute(
        update(Notification)
        .filter_by(request_id=service_request.id)
        .values(
            sent_at=changed_at,
            read=service_request.date < settings.get_local_date(),
            mail_due_at=None,
        )
    )
    await add_photos(session, DirectoryMediaStore(settings.media_directory), service_request)
    if service_request.status is RequestStatus.ON_THE_WAY:
        await start_sharing(session, service_request)
    if service_request.status is RequestStatus.IN_PROGRESS:
        session.add(build_extra_charge(service_request))


def build_extra_charge(service_request: ServiceRequest) -> ExtraCharge:
    lines = [
        build_price_line(PriceLineKind.EXTRA, "Drain pipe, 3 m", 45_000, 1),
        build_price_line(PriceLineKind.EXTRA, "Fitting", 15_000, 1),
    ]
    return ExtraCharge(
        request_id=service_request.id,
        lines=dump_price_lines(lines),
        total=sum(line.amount for line in lines),
        note="The drain pipe is cracked behind the unit. I have a new one in the van.",
        status=ExtraChargeStatus.APPROVED,
        proposed_by_id=service_request.engineer_id,
    )
