from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.auth.identity import Identity, IdentityVerifier
from coolside.auth.rate_limit import RateLimit, record_attempt
from coolside.auth.schemas import SessionCreate, SessionRead, UserRead
from coolside.core.clock import get_current_time
from coolside.core.database import release_connection
from coolside.core.errors import UnauthorizedError
from coolside.core.events import AccountChangedEvent, publish_event
from coolside.core.settings import Settings
from coolside.core.translations import Locale
from coolside.models.user import User, UserSession

SESSION_DURATION = timedelta(days=90)
SESSION_TOKEN_ALGORITHM = "HS256"

ACTOR_STATEMENT = (
    select(User.id, User.role)
    .join(UserSession, UserSession.user_id == User.id)
    .where(UserSession.id == bindparam("session_id"))
)


async def sign_in(
    session: AsyncSession,
    settings: Settings,
    verifier: IdentityVerifier,
    *,
    body: SessionCreate,
    client_address: str,
) -> SessionRead:
    rate_limit = RateLimit("sign_in", settings.sign_in_attempts_per_minute, timedelta(minutes=1))
    await record_attempt(session, rate_limit, client_key=client_address)
    async with release_connection(session):
        identity = await verifier.verify_token(body.identity_token, body.nonce)
    user = await find_or_create_user(session, identity=identity, locale=body.locale)
    token = await issue_session_token(session, settings, user_id=user.id)
    await session.commit()
    return SessionRead(token=token, user=UserRead.model_validate(user))


async def find_or_create_user(session: AsyncSession, *, identity: Identity, locale: Locale) -> User:
    users = await session.scalars(
        insert(User)
        .values(auth_subject=identity.subject, email=identity.verified_email, locale=locale)
        .on_conflict_do_update(
            index_elements=[User.auth_subject],
            set_={"email": func.coalesce(identity.verified_email, User.email)},
        )
        .returning(User)
    )
    return users.one()


async def issue_session_token(session: AsyncSession, settings: Settings, *, user_id: UUID) -> str:
    user_session = UserSession(user_id=user_id, expires_at=get_current_time() + SESSION_DURATION)
    session.add(user_session)
    await session.flush()
    return encode_session_token(settings, user_session.id, user_session.expires_at)


def encode_session_token(settings: Settings, session_id: UUID, expires_at: datetime) -> str:
    claims = {"sid": str(session_id), "exp": expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), SESSION_TOKEN_ALGORITHM)


async def authenticate_token(session: AsyncSession, settings: Settings, *, token: str) -> Actor:
    try:
        claims = jwt.decode(
            token, settings.secret_key.get_secret_value(), [SESSION_TOKEN_ALGORITHM]
        )
    except jwt.PyJWTError as error:
        raise UnauthorizedError(f"token is invalid: cause={type(error).__name__}") from None
    session_id = UUID(claims["sid"])
    connection = await session.connection()
    row = (await connection.execute(ACTOR_STATEMENT, {"session_id": session_id})).first()
    if row is None:
        raise UnauthorizedError(f"session_id={session_id} has ended")
    return Actor(id=row.id, role=row.role, session_id=session_id)


async def sign_out(session: AsyncSession, *, actor: Actor) -> None:
    await revoke_sessions(session, user_id=actor.id, session_id=actor.session_id)
    await session.commit()


async def revoke_sessions(
    session: AsyncSession, *, user_id: UUID, session_id: UUID | None = None
) -> None:
    """End the session `session_id`, or every session of the user when it is None."""
    await session.execute(update(User).where(User.id == user_id).values(push_token=None))
    statement = delete(UserSession).where(UserSession.user_id == user_id)
    if session_id is not None:
        statement = statement.where(UserSession.id == session_id)
    await session.execute(statement)
    await publish_event(session, AccountChangedEvent(), user_ids=[user_id])


async def delete_expired_sessions(session: AsyncSession) -> None:
    await session.execute(delete(UserSession).where(UserSession.expires_at < get_current_time()))
    await session.commit()
