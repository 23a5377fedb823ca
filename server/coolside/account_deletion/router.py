from fastapi import APIRouter

from coolside.account_deletion import service
from coolside.auth.dependencies import AnyActor
from coolside.core.dependencies import DatabaseSession

router = APIRouter(tags=["account-deletion"])


@router.post("/me/deletion", status_code=204)
async def request_deletion(actor: AnyActor, session: DatabaseSession) -> None:
    await service.request_deletion(session, actor=actor)


@router.delete("/me/deletion", status_code=204)
async def withdraw_deletion(actor: AnyActor, session: DatabaseSession) -> None:
    await service.withdraw_deletion(session, actor=actor)
