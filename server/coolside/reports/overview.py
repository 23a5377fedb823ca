from sqlalchemy import Select, SQLColumnExpression, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.contracts.queries import build_filter_condition
from coolside.contracts.schemas import ContractFilter
from coolside.core.settings import Settings
from coolside.models.extra_charge import ExtraCharge
from coolside.models.payment import Refund
from coolside.models.service_type import ServiceKind, ServiceType
from coolside.models.slot import Slot
from coolside.models.user import IS_DELETION_PENDING
from coolside.payments.queries import IS_REFUND_UNSETTLED
from coolside.reports.schemas import FirmOverview
from coolside.users.queries import ENGINEER_STATEMENT


def select_count(condition: SQLColumnExpression[bool]) -> Select[int]:
    return select(func.count()).where(condition)


async def get_firm_overview(session: AsyncSession, settings: Settings) -> FirmOverview:
    today = settings.get_local_date()
    is_offered = (ServiceType.kind == ServiceKind.STANDARD) & ServiceType.active
    is_ending = build_filter_condition(ContractFilter.ENDING, today)
    needs_review = IS_REFUND_UNSETTLED & Refund.attempt_due_at.is_(None)
    statement = select(
        exists().where(is_offered).label("has_service_types"),
        exists().where(Slot.date >= today, Slot.deleted_at.is_(None)).label("has_slots"),
        ENGINEER_STATEMENT.exists().label("has_engineers"),
        select_count(is_ending).label("ending_contract_count"),
        select_count(needs_review).label("refund_to_review_count"),
        select_count(ExtraCharge.is_due).label("unpaid_charge_count"),
        select_count(IS_DELETION_PENDING).label("deletion_request_count"),
    )
    return FirmOverview.model_validate((await session.execute(statement)).one())
