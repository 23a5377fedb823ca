from collections.abc import Sequence

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.account_deletion.schemas import DeletionRequest
from coolside.core.pagination import Keyset, Page, PageQuery
from coolside.core.sql import get_schema_columns
from coolside.models.service_request import UNDERWAY_STATUSES, RequestStatus, ServiceRequest
from coolside.models.user import IS_DELETION_PENDING, User

BLOCKING_STATUSES = (RequestStatus.PENDING_PAYMENT, *UNDERWAY_STATUSES)
CANCELLABLE_STATUSES = (RequestStatus.PENDING, RequestStatus.ASSIGNED)
OLDEST_FIRST = Keyset(User.deletion_requested_at, User.id)


def select_request_count(statuses: Sequence[RequestStatus]) -> Select[int]:
    return select(func.count()).where(
        ServiceRequest.customer_id == User.id, ServiceRequest.status.in_(statuses)
    )


async def list_deletion_requests(
    session: AsyncSession, *, query: PageQuery
) -> Page[DeletionRequest]:
    statement = select(
        User.id.label("user_id"),
        *get_schema_columns(User, DeletionRequest).values(),
        select_request_count(CANCELLABLE_STATUSES).label("cancellable_request_count"),
        select_request_count(BLOCKING_STATUSES).label("blocking_request_count"),
    ).where(IS_DELETION_PENDING)
    return await OLDEST_FIRST.fetch_page(session, statement, DeletionRequest, query)
