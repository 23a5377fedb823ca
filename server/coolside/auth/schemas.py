from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from coolside.core.schemas import ApiModel
from coolside.core.translations import Locale
from coolside.models.user import Role


class UserRead(ApiModel):
    id: UUID
    name: str
    phone: str
    email: str | None
    locale: Locale
    role: Role
    deletion_requested_at: datetime | None
    created_at: datetime


class SessionCreate(ApiModel):
    identity_token: Annotated[str, Field(min_length=1, max_length=8000)]
    nonce: Annotated[str, Field(max_length=200)] | None = None
    locale: Annotated[Locale, Field(description="Used only for a new account.")] = Locale.EN


class SessionRead(ApiModel):
    token: str
    user: UserRead
