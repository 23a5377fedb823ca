from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, model_validator

from coolside.core.pagination import PageQuery
from coolside.core.schemas import UNSET, ApiModel, CalendarDate, PatchModel, SearchText, UnitIds
from coolside.models.contract import ContractStatus
from coolside.properties.schemas import UnitRead

MAX_VISIT_COUNT = 365

VisitsIncluded = Annotated[int, Field(ge=1, le=MAX_VISIT_COUNT, strict=True)]
VisitsUsed = Annotated[int, Field(ge=0, le=MAX_VISIT_COUNT, strict=True)]


class ContractFilter(StrEnum):
    ACTIVE = "active"
    DUE = "due"
    ENDING = "ending"
    ENDED = "ended"


class ContractQuery(PageQuery):
    customer_id: UUID | None = None
    search: Annotated[SearchText, Field(description="The customer's name or phone.")] = ""
    filter: ContractFilter | None = None


class ContractCreate(ApiModel):
    customer_id: UUID
    unit_ids: UnitIds
    start_date: CalendarDate
    end_date: Annotated[CalendarDate | None, Field(description="Omit for one year.")] = None
    visits_included: VisitsIncluded
    visits_used: VisitsUsed = 0


class ContractUpdate(PatchModel):
    unit_ids: UnitIds = UNSET
    start_date: CalendarDate = UNSET
    end_date: CalendarDate = UNSET
    visits_included: VisitsIncluded = UNSET
    visits_used: VisitsUsed = UNSET

    @model_validator(mode="before")
    @classmethod
    def refuse_cancellation(cls, body: object) -> object:
        """Unknown fields are ignored, so this body would succeed and cancel nothing."""
        if isinstance(body, dict) and body.get("status") == ContractStatus.CANCELLED:
            raise ValueError("status is read-only: use POST /contracts/{id}/cancellation")
        return body


class ContractRead(ApiModel):
    id: UUID
    customer_id: UUID
    customer_name: str
    unit_ids: list[UUID]
    start_date: date
    end_date: date
    visits_included: int
    visits_used: int
    status: ContractStatus
    open_visit_count: int
    next_visit_due_date: Annotated[date | None, Field(description="Null when none can be booked.")]
    is_visit_due: bool
    is_ending: bool
    renewal_id: UUID | None


class CoveredUnit(UnitRead):
    property_label: str


class ContractDetail(ContractRead):
    units: list[CoveredUnit]
