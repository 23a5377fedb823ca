"""Single-use codes that move a caller's records into the account that enters them."""

import hmac
import secrets
import unicodedata
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.auth.customers import lock_customer, lock_customer_requests
from coolside.auth.rate_limit import RateLimit, record_attempt
from coolside.core.clock import get_current_time
from coolside.core.errors import ConflictError, InvalidInputError
from coolside.core.events import AccountChangedEvent, publish_event
from coolside.core.settings import Settings
from coolside.customers.schemas import LinkCodeRead
from coolside.models.contract import Contract
from coolside.models.notification import Notification
from coolside.models.property import Property
from coolside.models.service_request import OPEN_STATUSES
from coolside.models.user import LinkCode, User
from coolside.realtime.publishing import publish_request_change

# Crockford's base 32, which omits the letters that resemble digits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
AMBIGUOUS_LETTERS = str.maketrans("OIL", "011")
CODE_GROUP_COUNT = 2
CODE_GROUP_LENGTH = 4
CODE_DURATION = timedelta(days=7)
LINK_RATE_LIMIT = RateLimit("link_code", max_attempt_count=5, window=timedelta(minutes=15))


class CustomerHasAccountError(ConflictError):
    code = "customer_has_account"


class InvalidLinkCodeError(InvalidInputError):
    code = "invalid_link_code"


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))
        for _ in range(CODE_GROUP_COUNT)
    )


def hash_code(settings: Settings, code: str) -> str:
    """Ignore case and separators. The key prevents a search of all codes from a database copy."""
    characters = filter(str.isalnum, unicodedata.normalize("NFKC", code).upper())
    canonical_code = "".join(characters).translate(AMBIGUOUS_LETTERS)
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"link_code:{canonical_code}".encode(), "sha256").hex()


async def create_link_code(
    session: AsyncSession, settings: Settings, *, customer_id: UUID, actor: Actor
) -> LinkCodeRead:
    """Replace the customer's previous code, which cannot be read back from its hash."""
    customer = await lock_customer(session, customer_id=customer_id, actor=actor)
    if customer.auth_subject is not None:
        raise CustomerHasAccountError(f"customer_id={customer_id} has an auth_subject")
    code = generate_code()
    expires_at = settings.get_local_time() + CODE_DURATION
    await session.merge(
        LinkCode(
            customer_id=customer_id, code_hash=hash_code(settings, code), expires_at=expires_at
        )
    )
    await session.commit()
    return LinkCodeRead(code=code, expires_at=expires_at)


async def revoke_link_code(session: AsyncSession, *, customer_id: UUID) -> None:
    await session.execute(delete(LinkCode).where(LinkCode.customer_id == customer_id))


async def link_account(
    session: AsyncSession, settings: Settings, *, code: str, actor: Actor
) -> None:
    await record_attempt(session, LINK_RATE_LIMIT, client_key=str(actor.id))
    # An account is always locked before a caller, so two links cannot deadlock.
    await lock_customer(session, customer_id=actor.id, actor=actor)
    caller_id = await consume_code(session, code_hash=hash_code(settings, code))
    await move_records(session, source_id=caller_id, target_id=actor.id)
    await session.execute(delete(User).where(User.id == caller_id))
    await publish_event(session, AccountChangedEvent(), user_ids=[actor.id])
    await session.commit()


async def consume_code(session: AsyncSession, *, code_hash: str) -> UUID:
    """Lock the customer whom the code belongs to, delete the code and return their id."""
    is_valid = (LinkCode.code_hash == code_hash) & (LinkCode.expires_at > get_current_time())
    await session.execute(
        select(User.id).join(LinkCode).where(is_valid).with_for_update(of=User, key_share=True)
    )
    customer_id: UUID | None = await session.scalar(
        delete(LinkCode).where(is_valid).returning(LinkCode.customer_id)
    )
    if customer_id is None:
        raise InvalidLinkCodeError("code is unknown, expired or already used")
    return customer_id


async def move_records(session: AsyncSession, *, source_id: UUID, target_id: UUID) -> None:
    await session.execute(update(Property).filter_by(owner_id=source_id).values(owner_id=target_id))
    for service_request in await lock_customer_requests(session, customer_id=source_id):
        service_request.customer_id = target_id
        if service_request.status in OPEN_STATUSES:
            await publish_request_change(session, service_request)
    await session.execute(
        update(Contract).filter_by(customer_id=source_id).values(customer_id=target_id)
    )
    # The notifications are marked as read so that the phone does not announce past updates.
    await session.execute(
        update(Notification).filter_by(user_id=source_id).values(user_id=target_id, read=True)
    )
