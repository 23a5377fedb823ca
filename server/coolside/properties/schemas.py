from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from coolside.core.pagination import FullPageQuery
from coolside.core.schemas import (
    UNSET,
    ApiModel,
    Latitude,
    Line,
    Longitude,
    PatchModel,
    PersonName,
    PhoneNumber,
    Text,
)
from coolside.models.property import UnitType

Label = Annotated[Line, Field(min_length=1, max_length=40)]
AddressText = Annotated[Text, Field(min_length=1, max_length=300)]
Notes = Annotated[Text, Field(max_length=500)]
CapacityTons = Annotated[float, Field(gt=0, le=1000)]


class PropertyQuery(FullPageQuery):
    owner_id: UUID | None = None


class PropertyCreate(ApiModel):
    owner_id: Annotated[UUID | None, Field(description="Required from the office.")] = None
    label: Label
    address_text: AddressText
    lat: Latitude
    lng: Longitude
    access_notes: Notes | None = None
    contact_name: PersonName | None = None
    contact_phone: PhoneNumber | None = None


class PropertyUpdate(PatchModel):
    label: Label = UNSET
    address_text: AddressText = UNSET
    lat: Latitude = UNSET
    lng: Longitude = UNSET
    access_notes: Notes | None = None
    contact_name: PersonName | None = None
    contact_phone: PhoneNumber | None = None


class PropertyRead(ApiModel):
    id: UUID
    owner_id: UUID
    label: str
    address_text: str
    lat: float
    lng: float
    access_notes: str | None
    contact_name: str | None
    contact_phone: str | None
    unit_count: int


class UnitQuery(PropertyQuery):
    property_id: UUID | None = None


class UnitCreate(ApiModel):
    property_id: UUID
    brand: Label
    unit_type: UnitType
    capacity_tons: CapacityTons | None = None
    room_label: Label
    notes: Notes | None = None


class UnitUpdate(PatchModel):
    brand: Label = UNSET
    unit_type: UnitType = UNSET
    capacity_tons: CapacityTons | None = None
    room_label: Label = UNSET
    notes: Notes | None = None


class UnitRead(ApiModel):
    id: UUID
    property_id: UUID
    brand: str
    unit_type: UnitType
    capacity_tons: float | None
    room_label: str
    notes: str | None
    last_serviced_date: date | None
