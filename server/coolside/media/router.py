from typing import Annotated

from fastapi import APIRouter, Query, Response, UploadFile

from coolside.auth.dependencies import AnyActor
from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.signed_urls import SignatureQuery
from coolside.media import service
from coolside.media.dependencies import AppMediaStore
from coolside.media.schemas import MediaKey, Photo

router = APIRouter(tags=["media"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.post("/media", status_code=201)
async def upload_photo(
    file: UploadFile,
    actor: AnyActor,
    session: DatabaseSession,
    settings: AppSettings,
    store: AppMediaStore,
) -> Photo:
    key = await service.upload_photo(
        session, store, content=await file.read(), uploader_id=actor.id
    )
    return service.build_photo(settings, key)


@router.get("/media/{key}", response_class=JpegResponse)
async def get_photo(
    key: MediaKey,
    query: Annotated[SignatureQuery, Query()],
    settings: AppSettings,
    store: AppMediaStore,
) -> JpegResponse:
    content = await service.read_photo(settings, store, key=key, query=query)
    return JpegResponse(content, headers={"Cache-Control": "private, max-age=86400, immutable"})
