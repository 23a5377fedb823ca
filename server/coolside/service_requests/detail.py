"""One service request with everything that its screens show, read in one statement."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from coolside.auth.actor import Actor
from coolside.core.database import get_record
from coolside.core.errors import ForbiddenError
from coolside.core.pagination import AnyRow, AnySelect, Page
from coolside.core.settings import Settings
from coolside.core.signed_urls import build_signed_url
from coolside.core.sql import aggregate_json_array, build_json_object, get_schema_columns
from coolside.media.service import build_photo
from coolside.models.extra_charge import ExtraCharge
from coolside.models.payment import Payment, Refund
from coolside.models.property import Property, Unit
from coolside.models.service_request import (
    OPEN_STATUSES,
    RequestStatus,
    ScheduleEvent,
    ServiceRequest,
    StatusEvent,
)
from coolside.models.user import Role, User
from coolside.payments.queries import EXTRA_CHARGE_COLUMNS, PAYMENT_COLUMNS
from coolside.payments.schemas import RefundRead
from coolside.properties.queries import UNIT_COLUMNS
from coolside.service_requests.assignment import REASSIGNABLE_STATUSES
from coolside.service_requests.rescheduling import can_reschedule
from coolside.service_requests.schemas import (
    ScheduleEventRead,
    ServiceRequestDetail,
    ServiceRequestQuery,
    StatusEventRead,
)
from coolside.service_requests.summaries import (
    FILTER_CONDITIONS,
    REQUEST_ORDERS,
    build_list_parameters,
    get_filter_names,
    select_engineer_name,
    select_summaries,
)
from coolside.transitions.table import list_allowed_transitions

CONTACT_FIELDS = ("customer_phone", "access_notes", "contact_name", "contact_phone")
RECEIPT_URL_LIFETIME = timedelta(days=30)

STATUS_EVENT_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "from": StatusEvent.from_status,
    "to": StatusEvent.to_status,
    **get_schema_columns(StatusEvent, StatusEventRead),
}

FollowUp = aliased(ServiceRequest, name="follow_up")
FOLLOW_UP_ID = select(FollowUp.id).where(
    FollowUp.follow_up_of_id == ServiceRequest.id, FollowUp.cancellation_reason.is_(None)
)


def select_children(
    columns: Mapping[str, SQLColumnExpression[Any]],
    condition: ColumnElement[bool],
    order_by: SQLColumnExpression[Any],
) -> AnySelect:
    items = aggregate_json_array(build_json_object(**columns), order_by=order_by)
    return select(items).where(condition)


def build_child_statements(role: Role) -> dict[str, AnySelect]:
    request_id = ServiceRequest.id
    schedule_event_columns = {
        **get_schema_columns(ScheduleEvent, ScheduleEventRead),
        "engineer_name": select_engineer_name(ScheduleEvent.engineer_id, role),
    }
    return {
        "units": select_children(
            UNIT_COLUMNS, Unit.id == any_(ServiceRequest.unit_ids), Unit.created_at
        ),
        "extra_charges": select_children(
            EXTRA_CHARGE_COLUMNS, ExtraCharge.request_id == request_id, ExtraCharge.created_at
        ),
        "payments": select_children(
            PAYMENT_COLUMNS, Payment.request_id == request_id, Payment.created_at
        ),
        "refunds": select_children(
            get_schema_columns(Refund, RefundRead),
            Refund.request_id == request_id,
            Refund.created_at,
        ),
        "status_events": select_children(
            STATUS_EVENT_COLUMNS, StatusEvent.request_id == request_id, StatusEvent.id
        ),
        "schedule_events": select_children(
            schedule_event_columns, ScheduleEvent.request_id == request_id, ScheduleEvent.id
        ),
    }


@cache
def select_details(role: Role) -> AnySelect:
    summaries = (
        select_summaries(role)
        .join_from(ServiceRequest, Property)
        .join(User, User.id == ServiceRequest.customer_id)
    )
    own_columns = get_schema_columns(ServiceRequest, ServiceRequestDetail)
    return summaries.add_columns(
        *(column for name, column in own_columns.items() if name not in summaries.selected_columns),
        *(statement.label(name) for name, statement in build_child_statements(role).items()),
        User.phone.label("customer_phone"),
        User.auth_subject.is_not(None).label("has_customer_account"),
        Property.access_notes,
        Property.contact_name,
        Property.contact_phone,
        ServiceRequest.quoted_service_type_id.is_not(None).label("is_paid_on_site"),
        FOLLOW_UP_ID.label("follow_up_id"),
    )


@cache
def build_detail_statement(role: Role) -> AnySelect:
    return select_details(role).where(ServiceRequest.id == bindparam("request_id"))


async def get_request_detail(
    session: AsyncSession, settings: Settings, *, request_id: UUID, actor: Actor
) -> ServiceRequestDetail:
    result = await session.execute(
        build_detail_statement(actor.role), {"request_id": request_id, "actor_id": actor.id}
    )
    row = result.first()
    if row is None:
        await get_record(session, ServiceRequest, request_id)
        raise ForbiddenError(f"user_id={actor.id} may not access request_id={request_id}")
    return build_detail(row, settings, actor)


async def list_request_details(
    session: AsyncSession, settings: Settings, *, query: ServiceRequestQuery, actor: Actor
) -> Page[ServiceRequestDetail]:
    order = REQUEST_ORDERS[query.order]
    conditions = [FILTER_CONDITIONS[name] for name in get_filter_names(query)]
    statement = order.build_page_statement(
        select_details(actor.role).where(*conditions), has_cursor=bool(query.cursor)
    )
    parameters = build_list_parameters(query, actor)
    rows, next_cursor = await order.fetch_rows(session, statement, query, parameters)
    return Page(items=[build_detail(row, settings, actor) for row in rows], next_cursor=next_cursor)


def build_detail(row: AnyRow, settings: Settings, actor: Actor) -> ServiceRequestDetail:
    starts_at = datetime.combine(row.date, row.start_time, settings.time_zone)
    is_completed = row.status is RequestStatus.COMPLETED
    has_receipt = is_completed or any(payment["paidAt"] for payment in row.payments)
    fields = row._asdict() | {
        "photos": [build_photo(settings, key) for key in row.photo_keys],
        "after_photos": [build_photo(settings, key) for key in row.after_photo_keys],
        "receipt_url": build_receipt_url(settings, row.id) if has_receipt else None,
        "allowed_transitions": list_allowed_transitions(row.status, actor.role),
        "can_reschedule": can_reschedule(row.status, starts_at=starts_at, actor=actor),
        "can_reassign": actor.is_office and row.status in REASSIGNABLE_STATUSES,
    }
    if actor.role is Role.ENGINEER:
        fields |= dict.fromkeys(list_fields_hidden_from_engineer(row.status))
    return ServiceRequestDetail.model_validate(fields)


def list_fields_hidden_from_engineer(status: RequestStatus) -> list[str]:
    field_names = [] if status in OPEN_STATUSES else list(CONTACT_FIELDS)
    if status is not RequestStatus.COMPLETED:
        # A receipt link outlives a reassignment, so an engineer gets it only on completion.
        field_names.append("receipt_url")
    return field_names


def build_receipt_url(settings: Settings, request_id: UUID) -> str:
    path = f"/receipts/{request_id}"
    return build_signed_url(settings, path=path, min_lifetime=RECEIPT_URL_LIFETIME)
