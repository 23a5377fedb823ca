from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.clock import get_current_time
from coolside.core.errors import RateLimitError
from coolside.models.user import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


async def record_attempt(session: AsyncSession, limit: RateLimit, *, client_key: str) -> None:
    """Count an attempt across all workers, in its own transaction so that failures count too."""
    now = get_current_time()
    is_window_open = RateLimitCounter.resets_at > now
    attempt_count = await session.scalar(
        insert(RateLimitCounter)
        .values(
            key=sha256(f"{limit.name}:{client_key}".encode()).hexdigest(),
            attempt_count=1,
            resets_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case(
                    (is_window_open, RateLimitCounter.attempt_count + 1), else_=1
                ),
                "resets_at": case(
                    (is_window_open, RateLimitCounter.resets_at), else_=now + limit.window
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count)
    )
    await session.commit()
    if attempt_count and attempt_count > limit.max_attempt_count:
        raise RateLimitError(
            f"{limit.name} exceeded max_attempt_count={limit.max_attempt_count} "
            f"in window_seconds={limit.window.total_seconds():.0f}"
        )


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.resets_at < get_current_time())
    )
    await session.commit()
