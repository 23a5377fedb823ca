"""Lists of service requests."""

from functools import cache
from typing import Any

from fastapi import Response
from sqlalchemy import (
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    case,
    exists,
    func,
    select,
    true,
    type_coerce,
)
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.idempotency import derive_record_id
from coolside.core.pagination import AnySelect, Keyset
from coolside.core.sql import build_json_object, get_schema_columns, select_json
from coolside.models.extra_charge import ExtraCharge, ExtraChargeStatus
from coolside.models.payment import Refund
from coolside.models.property import Property, Unit
from coolside.models.service_request import ServiceRequest
from coolside.models.service_type import ServiceType
from coolside.models.user import Role
from coolside.service_requests.schemas import (
    PropertySummary,
    RefundSummary,
    RequestedService,
    RequestOrder,
    ServiceRequestQuery,
    ServiceRequestSummary,
)
from coolside.users.queries import select_first_name, select_user_name

SCHEDULE_COLUMNS = (ServiceRequest.date, ServiceRequest.start_time, ServiceRequest.number)
REQUEST_ORDERS = {
    RequestOrder.NEWEST: Keyset(ServiceRequest.number, is_descending=True),
    RequestOrder.SCHEDULE: Keyset(*SCHEDULE_COLUMNS),
    RequestOrder.LATEST: Keyset(*SCHEDULE_COLUMNS, is_descending=True),
}
# The schedule order for the firm's open jobs. No index matches its expression, so the planner finds
# them by status, instead of reading the date index from the firm's first job onward.
OPEN_JOB_ORDER = Keyset(
    type_coerce(ServiceRequest.date + ServiceRequest.start_time, DateTime), ServiceRequest.number
)

IS_REQUESTED_PROPERTY = Property.id == ServiceRequest.property_id
IS_REQUESTED_SERVICE = ServiceType.id == func.coalesce(
    ServiceRequest.quoted_service_type_id, ServiceRequest.service_type_id
)

UNIT_ID = bindparam("unit_id", type_=Uuid)
UNIT_PROPERTY_ID = select(Unit.property_id).where(Unit.id == UNIT_ID).scalar_subquery()

# The condition that each field of ServiceRequestQuery adds.
FILTER_CONDITIONS: dict[str, ColumnElement[bool]] = {
    # A parameter named "status" would expand to status_1, and replace the one in NEEDS_APPROVAL.
    "status": ServiceRequest.status.in_(bindparam("statuses", expanding=True)),
    "from_date": ServiceRequest.date >= bindparam("from_date"),
    "to_date": ServiceRequest.date <= bindparam("to_date"),
    "customer_id": ServiceRequest.customer_id == bindparam("customer_id"),
    "contract_id": ServiceRequest.contract_id == bindparam("contract_id"),
    "idempotency_key": ServiceRequest.id == bindparam("request_id"),
    "unit_id": (ServiceRequest.property_id == UNIT_PROPERTY_ID)
    & (any_(ServiceRequest.unit_ids) == UNIT_ID),
}

# An unsettled refund comes first, because a customer is waiting for it.
LEADING_REFUND = (
    select(build_json_object(**get_schema_columns(Refund, RefundSummary)))
    .where(Refund.request_id == ServiceRequest.id)
    .order_by(Refund.refunded_at.desc().nulls_first())
    .limit(1)
    .scalar_subquery()
)

NEEDS_APPROVAL = ServiceRequest.started_at.is_not(None) & exists().where(
    ExtraCharge.request_id == ServiceRequest.id,
    ExtraCharge.is_due,
    ExtraCharge.status == ExtraChargeStatus.PROPOSED,
)


def build_visibility_condition(role: Role) -> ColumnElement[bool]:
    """The condition takes the parameter `actor_id`."""
    if role is Role.CUSTOMER:
        return ServiceRequest.customer_id == bindparam("actor_id")
    if role is Role.ENGINEER:
        return ServiceRequest.engineer_id == bindparam("actor_id")
    return true()


def select_engineer_name(engineer_id: SQLColumnExpression[Any], role: Role) -> ColumnElement[str]:
    if role is Role.CUSTOMER:
        return select_first_name(engineer_id)
    return select_user_name(engineer_id)


@cache
def select_summaries(role: Role) -> AnySelect:
    """Select the fields of ServiceRequestSummary, for the requests that `role` may see.

    Related rows come from subqueries, which run only for the rows of a page. Joins would run before
    the sort, and can read every property and customer.
    """
    service = build_json_object(**get_schema_columns(ServiceType, RequestedService))
    site = build_json_object(**get_schema_columns(Property, PropertySummary))
    refund = case((ServiceRequest.cancellation_reason.is_not(None), LEADING_REFUND))
    return select(
        *get_schema_columns(ServiceRequest, ServiceRequestSummary).values(),
        select_user_name(ServiceRequest.customer_id).label("customer_name"),
        select_engineer_name(ServiceRequest.engineer_id, role).label("engineer_name"),
        select(service).where(IS_REQUESTED_SERVICE).label("service"),
        select(site).where(IS_REQUESTED_PROPERTY).correlate(ServiceRequest).label("property"),
        refund.label("refund"),
        NEEDS_APPROVAL.label("needs_approval"),
    ).where(build_visibility_condition(role))


@cache
def build_list_statement(
    role: Role, order: RequestOrder, filter_names: tuple[str, ...], *, has_cursor: bool
) -> AnySelect:
    statement = select_summaries(role).where(*(FILTER_CONDITIONS[name] for name in filter_names))
    return REQUEST_ORDERS[order].build_page_statement(select_json(statement), has_cursor=has_cursor)


def get_filter_names(query: ServiceRequestQuery) -> tuple[str, ...]:
    return tuple(name for name in FILTER_CONDITIONS if getattr(query, name))


def build_list_parameters(query: ServiceRequestQuery, actor: Actor) -> dict[str, Any]:
    parameters = {name: getattr(query, name) for name in get_filter_names(query)}
    if query.idempotency_key:
        parameters["request_id"] = derive_record_id(actor.id, query.idempotency_key)
    return parameters | {"actor_id": actor.id, "statuses": query.status}


async def list_requests(
    session: AsyncSession, *, query: ServiceRequestQuery, actor: Actor
) -> Response:
    statement = build_list_statement(
        actor.role, query.order, get_filter_names(query), has_cursor=bool(query.cursor)
    )
    parameters = build_list_parameters(query, actor)
    return await REQUEST_ORDERS[query.order].fetch_json_page(session, statement, query, parameters)
