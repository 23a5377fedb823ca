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
from coolside.models.user import Role


class ProfileUpdate(PatchModel):
    name: PersonName = UNSET
    phone: PhoneNumber = UNSET
    locale: Locale = UNSET
    push_token: Annotated[Line, Field(max_length=500)] | None = None


class RoleUpdate(ApiModel):
    role: Role


class UserQuery(PageQuery):
    search: SearchText = ""
    role: Annotated[list[Role], Field(default_factory=list, max_length=len(Role))]


class EngineerRead(ApiModel):
    id: UUID
    name: str
