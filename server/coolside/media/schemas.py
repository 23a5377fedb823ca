from typing import Annotated

from pydantic import Field

from coolside.core.schemas import ApiModel, UniqueItems

MAX_PHOTO_COUNT = 5

MediaKey = Annotated[str, Field(pattern=r"^[0-9a-f]{32}$")]
PhotoKeys = Annotated[list[MediaKey], Field(max_length=MAX_PHOTO_COUNT), UniqueItems]


class Photo(ApiModel):
    key: str
    url: str
