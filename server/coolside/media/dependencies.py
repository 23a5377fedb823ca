from typing import Annotated

from fastapi import Depends, Request

from coolside.media.store import MediaStore


async def get_media_store(request: Request) -> MediaStore:
    store: MediaStore = request.app.state.adapters.media_store
    return store


AppMediaStore = Annotated[MediaStore, Depends(get_media_store)]
