from functools import cache
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.media.store import MediaStore
from coolside.models.media import Media
from coolside.models.service_request import ServiceRequest


@cache
def draw_unit_photo(*, is_leaking: bool) -> bytes:
    image = Image.new("RGB", (900, 900), "#d9d2c5" if is_leaking else "#c5d2d6")
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((100, 260, 800, 510), radius=50, fill="#ffffff")
    canvas.rounded_rectangle((160, 440, 740, 462), radius=11, fill="#8896a4")
    canvas.ellipse((160, 320, 184, 344), fill="#2fc58a")
    if is_leaking:
        canvas.rounded_rectangle((570, 560, 600, 710), radius=15, fill="#6fa8cc")
        canvas.rounded_rectangle((640, 560, 670, 660), radius=15, fill="#6fa8cc")
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()


async def add_photos(
    session: AsyncSession, store: MediaStore, service_request: ServiceRequest
) -> None:
    async def store_photo(uploader_id: UUID, *, is_leaking: bool) -> str:
        key = uuid4().hex
        await store.write_file(key, draw_unit_photo(is_leaking=is_leaking))
        session.add(Media(key=key, uploader_id=uploader_id, request_id=service_request.id))
        return key

    service_request.photo_keys = [await store_photo(service_request.customer_id, is_leaking=True)]
    if service_request.completed_at and service_request.engineer_id:
        key = await store_photo(service_request.engineer_id, is_leaking=False)
        service_request.after_photo_keys = [key]
