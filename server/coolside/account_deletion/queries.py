from collections.abc import Sequence

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.account_deletion.schemas import DeletionRequest
from coolside.core.pagination import Keyset, Page, PageQuery
from coolside.core.settings import Settings
from coolside.core.sql import get_schema_columns
from coolside.models.contract import Contract, build_active_condition
from coolside.models.extra_charge import ExtraCharge
from coolside.models.service_request import (
    UNDERWAY_STATUSES,
    WAITING_STATUSES,
    RequestStatus,
    ServiceRequest,
)
from coolside.models.user import IS_DELETION_PENDING, User

BLOCKING_STATUSES = (RequestStatus.PENDING_PAYMENT, *UNDERWAY_STATUSES)
OLDEST_FIRST = Keyset(User.deletion_requested_at, User.id)
UNPAID_CHARGE_TOTAL = (
    select(func.coalesce(func.sum(ExtraCharge.total), 0))
    .join_from(ExtraCharge, ServiceRequest)
    .where(ServiceRequest.customer_id == User.id, ExtraCharge.is_due)
)


def select_request_count(statuses: Sequence[RequestStatus]) -> Select[int]:
    return select(func.count()).where(
        ServiceRequest.customer_id == User.id, ServiceRequest.status.in_(statuses)
    )


async def list_deletion_requests(
    session: AsyncSession, settings: Settings, *, query: PageQuery
) -> Page[DeletionRequest]:
    active_contract_count = select(func.count()).where(
        Contract.customer_id == User.id, build_active_condition(settings.get_local_date())
    )
    statement = select(
        User.id.label("user_id"),
        *get_schema_columns(User, DeletionRequest).values(),
        select_request_count(WAITING_STATUSES).label("cancellable_request_count"),
        select_request_count(BLOCKING_STATUSES).label("blocking_request_count"),
        active_contract_count.label("active_contract_count"),
        UNPAID_CHARGE_TOTAL.label("unpaid_charge_total"),
    ).where(IS_DELETION_PENDING)
    return await OLDEST_FIRST.fetch_page(session, statement, DeletionRequest, query)
