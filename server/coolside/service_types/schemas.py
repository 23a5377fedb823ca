from typing import Annotated
from uuid import UUID

from pydantic import Field

from coolside.core.schemas import UNSET, Amount, ApiModel, Line, PatchModel
from coolside.models.service_type import Illustration, ServiceKind

ServiceName = Annotated[Line, Field(min_length=1, max_length=60)]


class ServiceTypeCreate(ApiModel):
    name: ServiceName
    base_price: Amount
    visit_charge: Amount
    active: bool = True
    illustration: Illustration = Illustration.REPAIR


class ServiceTypeUpdate(PatchModel):
    name: ServiceName = UNSET
    base_price: Amount = UNSET
    visit_charge: Amount = UNSET
    active: bool = UNSET
    illustration: Illustration = UNSET


class ServiceTypeRead(ApiModel):
    id: UUID
    name: str
    base_price: int
    visit_charge: int
    active: bool
    kind: ServiceKind
    illustration: Illustration
