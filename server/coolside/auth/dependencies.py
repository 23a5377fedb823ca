from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from coolside.auth.actor import DISPATCH_ROLES, Actor
from coolside.auth.service import authenticate_token
from coolside.core.dependencies import DatabaseSession
from coolside.core.errors import ForbiddenError
from coolside.models.user import Role

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


class RoleGuard:
    """A dependency that authenticates the bearer token and admits only `allowed_roles`."""

    def __init__(self, *allowed_roles: Role) -> None:
        self._allowed_roles = allowed_roles

    async def __call__(
        self, request: Request, session: DatabaseSession, bearer: BearerCredentials
    ) -> Actor:
        settings = request.app.state.settings
        actor = await authenticate_token(session, settings, token=bearer.credentials)
        if actor.role not in self._allowed_roles:
            raise ForbiddenError(f"role={actor.role} may not call this route")
        return actor


AnyActor = Annotated[Actor, Depends(RoleGuard(*Role))]
CustomerActor = Annotated[Actor, Depends(RoleGuard(Role.CUSTOMER))]
CustomerOrOfficeActor = Annotated[Actor, Depends(RoleGuard(Role.CUSTOMER, *DISPATCH_ROLES))]
EngineerActor = Annotated[Actor, Depends(RoleGuard(Role.ENGINEER))]
StaffActor = Annotated[Actor, Depends(RoleGuard(Role.ENGINEER, *DISPATCH_ROLES))]
OfficeActor = Annotated[Actor, Depends(RoleGuard(*DISPATCH_ROLES))]
ManagerActor = Annotated[Actor, Depends(RoleGuard(Role.MANAGER))]
