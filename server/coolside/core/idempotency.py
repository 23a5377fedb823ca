from typing import Annotated
from uuid import UUID, uuid5

from fastapi import Header

from coolside.core.errors import ConflictError

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", min_length=1, max_length=200)]
OptionalIdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", max_length=200)]


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"


def derive_record_id(user_id: UUID, idempotency_key: str) -> UUID:
    """Return the same id for each repetition of a create, so the primary key admits it once."""
    return uuid5(user_id, idempotency_key)
