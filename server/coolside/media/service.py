import asyncio
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.background import process_due_rows
from coolside.core.clock import get_current_time
from coolside.core.database import count_rows, release_connection
from coolside.core.errors import (
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitError,
)
from coolside.core.settings import Settings
from coolside.core.signed_urls import SignatureQuery, build_signed_url, check_signature
from coolside.media.images import convert_to_jpeg
from coolside.media.schemas import Photo
from coolside.media.store import MediaStore
from coolside.models.media import Media

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_UNATTACHED_COUNT = 50
PHOTO_URL_LIFETIME = timedelta(days=1)
UNATTACHED_LIFETIME = timedelta(hours=24)


class PhotoUnavailableError(InvalidInputError):
    code = "photo_unavailable"


class UploadLimitError(RateLimitError):
    code = "upload_limit"


def build_photo(settings: Settings, key: str) -> Photo:
    url = build_signed_url(settings, path=f"/media/{key}", min_lifetime=PHOTO_URL_LIFETIME)
    return Photo(key=key, url=url)


async def upload_photo(
    session: AsyncSession, store: MediaStore, *, content: bytes, uploader_id: UUID
) -> str:
    """Store `content` as a JPEG and return its key."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(f"size_bytes={len(content)} exceeds max_bytes={MAX_PHOTO_BYTES}")
    await check_upload_limit(session, uploader_id=uploader_id)
    async with release_connection(session):
        jpeg_content = await asyncio.to_thread(convert_to_jpeg, content)

    # The row is committed first, so that a crash leaves no file that cleanup cannot find.
    key = uuid4().hex
    deletion_due_at = get_current_time() + UNATTACHED_LIFETIME
    session.add(Media(key=key, uploader_id=uploader_id, deletion_due_at=deletion_due_at))
    await session.commit()
    await store.write_file(key, jpeg_content)
    return key


async def check_upload_limit(session: AsyncSession, *, uploader_id: UUID) -> None:
    unattached_count = await count_rows(
        session, Media.uploader_id == uploader_id, Media.deletion_due_at > get_current_time()
    )
    if unattached_count >= MAX_UNATTACHED_COUNT:
        raise UploadLimitError(f"user_id={uploader_id} has unattached_count={unattached_count}")


async def read_photo(
    settings: Settings, store: MediaStore, *, key: str, query: SignatureQuery
) -> bytes:
    check_signature(settings, path=f"/media/{key}", query=query)
    content = await store.read_file(key)
    if content is None:
        raise NotFoundError(f"media key={key} does not exist")
    return content


async def attach_photos(
    session: AsyncSession, *, keys: list[str], request_id: UUID, uploader_id: UUID
) -> None:
    if not keys:
        return
    attached_keys = await session.scalars(
        update(Media)
        .where(
            Media.key.in_(keys),
            Media.uploader_id == uploader_id,
            Media.request_id.is_(None),
            Media.created_at > get_current_time() - UNATTACHED_LIFETIME,
        )
        .values(request_id=request_id, deletion_due_at=None)
        .returning(Media.key)
    )
    if missing_keys := set(keys) - set(attached_keys):
        raise PhotoUnavailableError(
            f"keys={sorted(missing_keys)} are not unattached uploads of user_id={uploader_id}"
        )


async def delete_due_media(session: AsyncSession, store: MediaStore) -> None:
    await process_due_rows(
        session,
        id_column=Media.key,
        due_column=Media.deletion_due_at,
        process_row=partial(delete_media, session, store),
    )


async def delete_media(session: AsyncSession, store: MediaStore, key: str) -> None:
    await store.delete_file(key)
    await session.execute(delete(Media).where(Media.key == key))
    await session.commit()
