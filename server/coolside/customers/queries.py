import re
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.errors import NotFoundError
from coolside.core.pagination import AnySelect, Page
from coolside.core.sql import build_json_object, get_schema_columns
from coolside.customers.schemas import (
    CustomerQuery,
    CustomerRead,
    CustomerSearchResult,
    RequestReference,
)
from coolside.models.service_request import ServiceRequest
from coolside.models.user import Role, User
from coolside.users.queries import build_user_search_condition, choose_user_order

REFERENCE_PATTERN = re.compile(r"#?(?:CS\W*)?(?P<number>\d{1,9})\.?", re.IGNORECASE)

CUSTOMER_STATEMENT = select(
    *get_schema_columns(User, CustomerRead).values(),
    User.auth_subject.is_not(None).label("has_account"),
).where(User.role == Role.CUSTOMER, User.erased_at.is_(None))


async def get_customer(session: AsyncSession, *, customer_id: UUID) -> CustomerRead:
    row = (await session.execute(CUSTOMER_STATEMENT.where(User.id == customer_id))).first()
    if row is None:
        raise NotFoundError(f"customer_id={customer_id} does not exist")
    return CustomerRead.model_validate(row)


async def list_customers(
    session: AsyncSession, *, query: CustomerQuery
) -> Page[CustomerSearchResult]:
    # An account has no name until its first sign-in is completed.
    named_customers = CUSTOMER_STATEMENT.where(User.name != "")
    statement = select_matching_customers(query.search) if query.search else named_customers
    order = choose_user_order(query.search)
    return await order.fetch_page(session, statement, CustomerSearchResult, query)


def select_matching_customers(search: str) -> AnySelect:
    has_matching_details = build_user_search_condition(search)
    reference_match = REFERENCE_PATTERN.fullmatch(search)
    if reference_match is None:
        return CUSTOMER_STATEMENT.where(has_matching_details)

    has_number = ServiceRequest.number == int(reference_match["number"])
    customer_id = select(ServiceRequest.customer_id).where(has_number).scalar_subquery()
    matched_request = select(
        build_json_object(**get_schema_columns(ServiceRequest, RequestReference))
    ).where(has_number, ServiceRequest.customer_id == User.id)
    return CUSTOMER_STATEMENT.add_columns(matched_request.label("matched_request")).where(
        has_matching_details | (User.id == customer_id)
    )
