from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.database import Database
from coolside.core.settings import Settings
from coolside.engineer_locations.service import start_sharing
from coolside.media.store import DirectoryMediaStore
from coolside.models.extra_charge import ExtraCharge, ExtraChargeStatus
from coolside.models.notification import Notification
from coolside.models.service_request import RequestStatus, ServiceRequest
from coolside.models.user import TimeOff, User
from coolside.service_types.pricing import PriceLineKind, build_price_line, dump_price_lines
from coolside.transitions.notifications import notify_of_transition
from dev.demo.contracts import create_contracts
from dev.demo.firm import create_firm
from dev.demo.jobs import JobWriter
from dev.demo.photos import add_photos
from dev.demo.schedule import (
    plan_customer_jobs,
    plan_past_jobs,
    plan_recent_jobs,
    plan_running_jobs,
    plan_upcoming_jobs,
)

TIME_OFF_DAY_OFFSETS = {"engineer-3": [13], "engineer-4": [4, 5, 6]}


async def load_demo_data(settings: Settings) -> None:
    """Fill a database that has no users."""
    async with Database(settings, is_pooled=False).open_session() as session:
        if await session.scalar(select(User.id).limit(1)) is None:
            await create_demo_records(session, settings)
            await session.commit()


async def create_demo_records(session: AsyncSession, settings: Settings) -> None:
    now = settings.get_local_time()
    firm = await create_firm(session, now)
    contracts = await create_contracts(session, firm, now.date())
    session.add_all(
        TimeOff(engineer_id=firm.users_by_subject[subject].id, date=now.date() + timedelta(offset))
        for subject, day_offsets in TIME_OFF_DAY_OFFSETS.items()
        for offset in day_offsets
    )
    deletion_requester = await session.get_one(User, firm.sites[-1].property.owner_id)
    deletion_requester.deletion_requested_at = now - timedelta(days=2)

    detailed_jobs = [
        *plan_recent_jobs(firm, contracts),
        *plan_running_jobs(firm),
        *plan_upcoming_jobs(firm),
        *plan_customer_jobs(firm, contracts),
    ]
    writer = JobWriter(session, settings, firm)
    requests_by_job = await writer.write_jobs(plan_past_jobs(firm) + detailed_jobs)
    for job in detailed_jobs:
        await add_details(session, settings, requests_by_job[job])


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
