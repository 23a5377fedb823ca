"""A create that is repeated with its Idempotency-Key returns the record of the first call."""

from collections.abc import Mapping
from typing import Annotated
from uuid import UUID, uuid4, uuid5

from fastapi import Header
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.errors import ConflictError

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", min_length=1, max_length=200)]
OptionalIdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", max_length=200)]


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"


def derive_record_id(user_id: UUID, idempotency_key: str | None) -> UUID:
    """Return the same id for each repetition of `idempotency_key`, or a random id without one."""
    return uuid5(user_id, idempotency_key) if idempotency_key else uuid4()


async def is_repeated_create(
    session: AsyncSession, model: type[object], record_id: UUID, fields: Mapping[str, object]
) -> bool:
    """Whether `record_id` exists. Raise IdempotencyKeyReusedError if it has other `fields`.

    The caller holds a lock that a concurrent repetition waits for.
    """
    record = await session.get(model, record_id)
    if record is None:
        return False
    if any(getattr(record, name) != value for name, value in fields.items()):
        raise IdempotencyKeyReusedError(
            f"idempotency_key created {model.__name__} id={record_id} from another body"
        )
    return True
