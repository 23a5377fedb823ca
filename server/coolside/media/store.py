from contextlib import suppress
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os


class MediaStore(Protocol):
    async def write_file(self, key: str, content: bytes) -> None: ...

    async def read_file(self, key: str) -> bytes | None: ...

    async def delete_file(self, key: str) -> None:
        """Succeed also when `key` does not exist."""


class DirectoryMediaStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def write_file(self, key: str, content: bytes) -> None:
        path = self._get_path(key)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(path, "wb") as file:
            await file.write(content)

    async def read_file(self, key: str) -> bytes | None:
        try:
            async with aiofiles.open(self._get_path(key), "rb") as file:
                content: bytes = await file.read()
        except FileNotFoundError:
            return None
        return content

    async def delete_file(self, key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._get_path(key))

    def _get_path(self, key: str) -> Path:
        return self._directory / key[:2] / f"{key}.jpg"
