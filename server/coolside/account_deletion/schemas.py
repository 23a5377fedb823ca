from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from coolside.core.schemas import ApiModel, Line
from coolside.models.user import Role


class DeletionCreate(ApiModel):
    apple_authorization_code: Annotated[Line, Field(max_length=1000)] | None = None


class DeletionRequest(ApiModel):
    user_id: UUID
    name: str
    phone: str
    email: str | None
    role: Role
    deletion_requested_at: datetime
    cancellable_request_count: Annotated[int, Field(description="Processing refunds these.")]
    blocking_request_count: Annotated[int, Field(description="Unpaid, on the way or in progress.")]
    active_contract_count: Annotated[int, Field(description="Processing cancels these.")]
    unpaid_charge_total: Annotated[int, Field(description="Processing withdraws these charges.")]
