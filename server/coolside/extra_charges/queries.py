from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.pagination import Keyset, Page, PageQuery
from coolside.extra_charges.schemas import UnpaidCharge
from coolside.models.extra_charge import ExtraCharge
from coolside.models.service_request import ServiceRequest
from coolside.models.user import User
from coolside.payments.queries import EXTRA_CHARGE_COLUMNS
from coolside.payments.schemas import ExtraChargeRead

CHARGE_ORDER = Keyset(ExtraCharge.created_at, ExtraCharge.id)


async def get_extra_charge(session: AsyncSession, *, extra_charge_id: UUID) -> ExtraChargeRead:
    statement = select(*EXTRA_CHARGE_COLUMNS.values()).where(ExtraCharge.id == extra_charge_id)
    return ExtraChargeRead.model_validate((await session.execute(statement)).one())


async def list_unpaid_charges(session: AsyncSession, *, query: PageQuery) -> Page[UnpaidCharge]:
    statement = (
        select(
            *EXTRA_CHARGE_COLUMNS.values(),
            ServiceRequest.reference,
            User.name.label("customer_name"),
        )
        .join_from(ExtraCharge, ServiceRequest)
        .join(User, User.id == ServiceRequest.customer_id)
        .where(ExtraCharge.is_due)
    )
    return await CHARGE_ORDER.fetch_page(session, statement, UnpaidCharge, query)
