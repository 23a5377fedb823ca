from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from coolside.core.pagination import PageQuery
from coolside.core.schemas import (
    UNSET,
    ApiModel,
    Line,
    PatchModel,
    PersonName,
    PhoneNumber,
    SearchText,
)
from coolside.core.translations import Locale


class CustomerCreate(ApiModel):
    name: PersonName
    phone: PhoneNumber
    locale: Locale = Locale.EN


class CustomerUpdate(PatchModel):
    name: PersonName = UNSET
    phone: PhoneNumber = UNSET
    locale: Locale = UNSET


class CustomerQuery(PageQuery):
    search: Annotated[
        SearchText, Field(description="A name, phone number, email or request reference.")
    ] = ""


class CustomerRead(ApiModel):
    id: UUID
    name: str
    phone: str
    email: str | None
    locale: Locale
    has_account: Annotated[bool, Field(description="False for a customer who phones.")]
    deletion_requested_at: datetime | None
    created_at: datetime


class RequestReference(ApiModel):
    id: UUID
    reference: str


class CustomerSearchResult(CustomerRead):
    matched_request: Annotated[
        RequestReference | None, Field(description="The request whose reference was searched for.")
    ] = None


class LinkCodeRead(ApiModel):
    code: str
    expires_at: datetime


class AccountLinkCreate(ApiModel):
    code: Annotated[Line, Field(min_length=1, max_length=100)]
