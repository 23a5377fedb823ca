from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from coolside.core.pagination import PageQuery
from coolside.core.schemas import UNSET, ApiModel, CalendarDate, Line, Text, UnitIds
from coolside.media.schemas import Photo, PhotoKeys
from coolside.models.payment import RefundStatus
from coolside.models.service_request import (
    CancellationReason,
    Outcome,
    RequestStatus,
    ScheduleEventKind,
)
from coolside.models.service_type import Illustration, ServiceKind
from coolside.payments.schemas import ExtraChargeRead, PaymentSummary, RefundRead
from coolside.properties.schemas import UnitRead
from coolside.service_types.pricing import PriceLine
from coolside.slots.schemas import SlotTime


class QuoteCreate(ApiModel):
    service_type_id: UUID
    unit_ids: UnitIds
    contract_id: UUID | None = None
    follow_up_of_id: Annotated[
        UUID | None, Field(description="Office only, with the follow_up service type.")
    ] = None


class ServiceRequestCreate(QuoteCreate):
    """The units determine the property and the customer."""

    property_id: Annotated[UUID, Field(description="If sent, it must hold the units.")] = UNSET
    description: Annotated[Text, Field(min_length=10, max_length=1000)]
    photo_keys: PhotoKeys = []
    slot_id: UUID
    expected_total: Annotated[int, Field(description="The total of the quote that the user saw.")]
    is_paid_on_site: Annotated[
        bool, Field(description="Office only. The quote becomes an approved extra charge.")
    ] = False


class StatusUpdate(ApiModel):
    status: RequestStatus
    engineer_id: Annotated[UUID | None, Field(description="Required to assign.")] = None
    work_notes: Annotated[Text, Field(max_length=2000, description="Required to complete.")] = ""
    after_photo_keys: PhotoKeys = []
    outcome: Outcome = Outcome.RESOLVED


class SlotChange(ApiModel):
    slot_id: UUID


class EngineerChange(ApiModel):
    engineer_id: UUID


class RatingCreate(ApiModel):
    rating: Annotated[int, Field(ge=1, le=5, strict=True)]
    comment: Annotated[Text, Field(max_length=1000)] = ""


class RequestOrder(StrEnum):
    NEWEST = "newest"
    SCHEDULE = "schedule"
    LATEST = "latest"


class ServiceRequestQuery(PageQuery):
    order: RequestOrder = RequestOrder.NEWEST
    status: Annotated[list[RequestStatus], Field(max_length=len(RequestStatus))] = []
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None
    customer_id: UUID | None = None
    contract_id: UUID | None = None
    unit_id: UUID | None = None
    idempotency_key: Annotated[Line, Field(max_length=200)] | None = None


class RequestedService(ApiModel):
    """The work to do. For a request that is paid on site, it is the quoted service type."""

    id: UUID
    name: str
    kind: ServiceKind
    illustration: Illustration


class PropertySummary(ApiModel):
    label: str
    address_text: str
    lat: Annotated[float | None, Field(description="Null after the account is erased.")]
    lng: float | None


class RefundSummary(ApiModel):
    status: RefundStatus
    refunded_at: datetime | None


class ServiceRequestSummary(SlotTime):
    id: UUID
    reference: str
    status: RequestStatus
    customer_id: UUID
    customer_name: Annotated[str, Field(description="Empty after the account is erased.")]
    property_id: UUID
    property: PropertySummary
    unit_ids: list[UUID]
    service_type_id: UUID
    service: RequestedService
    contract_id: UUID | None
    slot_id: UUID
    engineer_id: UUID | None
    engineer_name: Annotated[str | None, Field(description="A customer gets the first name only.")]
    total: int
    currency: str
    payment_expires_at: datetime | None
    cancellation_reason: CancellationReason | None
    refund: Annotated[RefundSummary | None, Field(description="Of a cancelled request.")]
    needs_approval: Annotated[bool, Field(description="An extra charge awaits the customer.")]
    outcome: Outcome | None
    work_notes: str | None
    created_at: datetime
    updated_at: datetime


class StatusEventRead(ApiModel):
    id: int
    request_id: UUID
    from_status: Annotated[RequestStatus, Field(alias="from")]
    to_status: Annotated[RequestStatus, Field(alias="to")]
    by_user_id: UUID | None
    at: datetime


class ScheduleEventRead(SlotTime):
    id: int
    kind: ScheduleEventKind
    engineer_name: str | None
    at: datetime


class ServiceRequestDetail(ServiceRequestSummary):
    description: str
    photo_keys: list[str]
    photos: list[Photo]
    after_photo_keys: list[str]
    after_photos: list[Photo]
    units: list[UnitRead]
    customer_phone: Annotated[
        str | None,
        Field(description="With the next three fields, null for the engineer of a closed job."),
    ]
    access_notes: str | None
    contact_name: str | None
    contact_phone: str | None
    has_customer_account: Annotated[bool, Field(description="False for a customer who phones.")]
    price_lines: list[PriceLine]
    is_paid_on_site: bool
    extra_charges: list[ExtraChargeRead]
    payments: list[PaymentSummary]
    refunds: list[RefundRead]
    receipt_url: str | None
    status_events: list[StatusEventRead]
    schedule_events: list[ScheduleEventRead]
    follow_up_of_id: UUID | None
    follow_up_id: UUID | None
    needs_follow_up: bool
    rating: int | None
    rating_comment: str | None
    allowed_transitions: list[RequestStatus]
    can_reschedule: bool
    can_reassign: bool


class JobCounts(ApiModel):
    due_count: Annotated[int, Field(description="Open jobs for today or an earlier date.")]
    completed_today_count: int
    upcoming_count: Annotated[int, Field(description="Open jobs after today.")]
