from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.database import lock_record
from coolside.core.errors import ConflictError, NotFoundError
from coolside.core.idempotency import derive_record_id, is_repeated_create
from coolside.core.pagination import FullPageQuery, Keyset, Page
from coolside.core.sql import get_schema_columns
from coolside.models.service_type import ServiceKind, ServiceType
from coolside.models.user import User
from coolside.service_types.schemas import ServiceTypeCreate, ServiceTypeRead, ServiceTypeUpdate

CUSTOMER_KINDS = (ServiceKind.STANDARD, ServiceKind.CONTRACT_VISIT)
CREATION_ORDER = Keyset(ServiceType.created_at, ServiceType.id)


class BuiltInServiceTypeError(ConflictError):
    code = "service_type_built_in"


def build_visibility_condition(actor: Actor) -> ColumnElement[bool]:
    return true() if actor.is_office else ServiceType.active & ServiceType.kind.in_(CUSTOMER_KINDS)


async def list_service_types(
    session: AsyncSession, *, query: FullPageQuery, actor: Actor
) -> Page[ServiceTypeRead]:
    columns = get_schema_columns(ServiceType, ServiceTypeRead)
    statement = select(*columns.values()).where(build_visibility_condition(actor))
    return await CREATION_ORDER.fetch_page(session, statement, ServiceTypeRead, query)


async def get_service_type(
    session: AsyncSession, *, service_type_id: UUID, actor: Actor
) -> ServiceTypeRead:
    service_type = await session.scalar(
        select(ServiceType).where(
            ServiceType.id == service_type_id, build_visibility_condition(actor)
        )
    )
    if service_type is None:
        raise NotFoundError(f"service_type_id={service_type_id} is not offered")
    return ServiceTypeRead.model_validate(service_type)


async def get_built_in_service_type(session: AsyncSession, kind: ServiceKind) -> ServiceType:
    return (await session.scalars(select(ServiceType).where(ServiceType.kind == kind))).one()


async def create_service_type(
    session: AsyncSession, *, body: ServiceTypeCreate, idempotency_key: str | None, actor: Actor
) -> ServiceTypeRead:
    await lock_record(session, User, actor.id)
    service_type_id = derive_record_id(actor.id, idempotency_key)
    if not await is_repeated_create(session, ServiceType, service_type_id, dict(body)):
        session.add(ServiceType(id=service_type_id, **dict(body)))
        await session.commit()
    return await get_service_type(session, service_type_id=service_type_id, actor=actor)


async def update_service_type(
    session: AsyncSession, *, service_type_id: UUID, body: ServiceTypeUpdate
) -> ServiceTypeRead:
    service_type = await lock_record(session, ServiceType, service_type_id)
    if service_type.kind is not ServiceKind.STANDARD:
        raise BuiltInServiceTypeError(
            f"service_type_id={service_type_id} is read-only: kind={service_type.kind}"
        )
    body.apply_to(service_type)
    await session.commit()
    return ServiceTypeRead.model_validate(service_type)
