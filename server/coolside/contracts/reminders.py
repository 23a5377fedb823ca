from collections.abc import Mapping

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.contracts.queries import BOOKED_VISIT_COUNT, build_filter_condition
from coolside.contracts.schemas import ContractFilter
from coolside.core.background import isolate_row_failure
from coolside.core.database import get_record
from coolside.core.settings import Settings
from coolside.core.translations import format_day
from coolside.models.contract import Contract
from coolside.models.notification import NotificationKind
from coolside.models.user import User
from coolside.notifications.service import notify_user

REMINDER_HOURS = range(9, 20)

# A customer who has requested deletion can neither book nor renew.
HAS_ACTIVE_CUSTOMER = exists().where(
    User.id == Contract.customer_id, User.deletion_requested_at.is_(None)
)


async def send_contract_reminders(session: AsyncSession, settings: Settings) -> None:
    """In the daytime, remind each customer once per due visit and once before the end."""
    now = settings.get_local_time()
    if now.hour not in REMINDER_HOURS:
        return
    is_due = build_filter_condition(ContractFilter.DUE, now.date())
    await send_reminders(
        session,
        NotificationKind.CONTRACT_VISIT_DUE,
        condition=is_due & (Contract.reminded_visit_number <= BOOKED_VISIT_COUNT),
        reminded_values={"reminded_visit_number": BOOKED_VISIT_COUNT + 1},
    )
    is_ending = build_filter_condition(ContractFilter.ENDING, now.date())
    await send_reminders(
        session,
        NotificationKind.CONTRACT_ENDING,
        condition=is_ending & Contract.end_reminded_at.is_(None),
        reminded_values={"end_reminded_at": now},
    )


async def send_reminders(
    session: AsyncSession,
    kind: NotificationKind,
    *,
    condition: ColumnElement[bool],
    reminded_values: Mapping[str, object],
) -> None:
    """Writing `reminded_values` must make `condition` false, so that only one worker notifies."""
    contract_ids = await session.scalars(select(Contract.id).where(condition, HAS_ACTIVE_CUSTOMER))
    for contract_id in contract_ids.all():
        async with isolate_row_failure(session, work_name=kind, row_id=contract_id):
            if contract := await session.scalar(
                update(Contract)
                .where(Contract.id == contract_id, condition)
                .values(**reminded_values)
                .returning(Contract)
                .execution_options(populate_existing=True, synchronize_session=False)
            ):
                await notify_contract_customer(session, contract, kind)
            await session.commit()


async def notify_contract_customer(
    session: AsyncSession, contract: Contract, kind: NotificationKind
) -> None:
    customer = await get_record(session, User, contract.customer_id)
    values = {
        "visit_number": str(contract.reminded_visit_number),
        "visits_included": str(contract.visits_included),
        "day": format_day(contract.end_date, customer.locale),
    }
    await notify_user(session, customer, kind, values, contract_id=contract.id)
