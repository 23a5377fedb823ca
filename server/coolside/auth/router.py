from fastapi import APIRouter, Request

from coolside.auth import service
from coolside.auth.dependencies import AnyActor
from coolside.auth.schemas import SessionCreate, SessionRead
from coolside.core.dependencies import AppSettings, DatabaseSession

router = APIRouter(tags=["auth"])


@router.post("/auth/session")
async def create_session(
    body: SessionCreate, request: Request, session: DatabaseSession, settings: AppSettings
) -> SessionRead:
    return await service.sign_in(
        session,
        settings,
        request.app.state.adapters.identity_verifier,
        body=body,
        client_address=request.client.host if request.client else "",
    )


@router.delete("/auth/session", status_code=204)
async def delete_session(actor: AnyActor, session: DatabaseSession) -> None:
    await service.sign_out(session, actor=actor)
