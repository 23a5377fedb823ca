from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from coolside.auth.dependencies import AnyActor, ManagerActor, OfficeActor
from coolside.auth.schemas import UserRead
from coolside.core.dependencies import DatabaseSession
from coolside.core.pagination import FullPageQuery, Page
from coolside.users import queries, service
from coolside.users.schemas import EngineerRead, ProfileUpdate, RoleUpdate, UserQuery

router = APIRouter()


@router.get("/me", tags=["me"])
async def get_me(actor: AnyActor, session: DatabaseSession) -> UserRead:
    return await service.get_profile(session, actor=actor)


@router.patch("/me", tags=["me"])
async def update_me(body: ProfileUpdate, actor: AnyActor, session: DatabaseSession) -> UserRead:
    return await service.update_profile(session, body=body, actor=actor)


@router.get("/users", tags=["users"])
async def list_users(
    query: Annotated[UserQuery, Query()], actor: ManagerActor, session: DatabaseSession
) -> Page[UserRead]:
    return await queries.list_users(session, query=query)


@router.get("/engineers", tags=["users"])
async def list_engineers(
    query: Annotated[FullPageQuery, Query()], actor: OfficeActor, session: DatabaseSession
) -> Page[EngineerRead]:
    return await queries.list_engineers(session, query=query)


@router.put("/users/{id}/role", tags=["users"])
async def change_role(
    id: UUID, body: RoleUpdate, actor: ManagerActor, session: DatabaseSession
) -> UserRead:
    return await service.change_role(session, user_id=id, role=body.role)
