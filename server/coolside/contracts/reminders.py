from collections.abc import AsyncIterator

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.contracts.queries import BOOKED_VISIT_COUNT, build_filter_condition
from coolside.contracts.schemas import ContractFilter
from coolside.core.database import get_record
from coolside.core.settings import Settings
from coolside.core.translations import format_day
from coolside.models.contract import Contract
from coolside.models.notification import NotificationKind
from coolside.models.user import User
from coolside.notifications.service import notify_user

REMINDER_HOURS = range(9, 20)


async def send_contract_reminders(session: AsyncSession, settings: Settings) -> None:
    """In the daytime, remind each customer once per due visit and once before the end."""
    now = settings.get_local_time()
    if now.hour not in REMINDER_HOURS:
        return

    is_due = build_filter_condition(ContractFilter.DUE, now.date())
    is_visit_unreminded = Contract.reminded_visit_number <= BOOKED_VISIT_COUNT
    async for contract, booked_count in lock_each_contract(session, is_due & is_visit_unreminded):
        contract.reminded_visit_number = booked_count + 1
        await send_reminder(session, contract, NotificationKind.CONTRACT_VISIT_DUE)

    is_ending = build_filter_condition(ContractFilter.ENDING, now.date())
    is_end_unreminded = Contract.end_reminded_at.is_(None)
    async for contract, _ in lock_each_contract(session, is_ending & is_end_unreminded):
        contract.end_reminded_at = now
        await send_reminder(session, contract, NotificationKind.CONTRACT_ENDING)


async def lock_each_contract(
    session: AsyncSession, condition: ColumnElement[bool]
) -> AsyncIterator[tuple[Contract, int]]:
    """Yield each contract that still meets `condition` when locked, with its booked visits."""
    for contract_id in (await session.scalars(select(Contract.id).where(condition))).all():
        result = await session.execute(
            select(Contract, BOOKED_VISIT_COUNT)
            .where(Contract.id == contract_id, condition)
            .with_for_update(key_share=True, skip_locked=True)
        )
        for contract, booked_count in result:
            yield contract, booked_count


async def send_reminder(session: AsyncSession, contract: Contract, kind: NotificationKind) -> None:
    customer = await get_record(session, User, contract.customer_id)
    values = {
        "visit_number": str(contract.reminded_visit_number),
        "visits_included": str(contract.visits_included),
        "day": format_day(contract.end_date, customer.locale),
    }
    await notify_user(session, customer, kind, values, contract_id=contract.id)
    await session.commit()
