"""Apple requires an app to revoke a user's Sign in with Apple token on account deletion."""

from datetime import timedelta

import httpx
import jwt
import structlog

from coolside.auth.identity import APPLE_ISSUER
from coolside.core.clock import get_current_time
from coolside.core.settings import Settings

APPLE_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


def build_client_credentials(settings: Settings) -> dict[str, str]:
    now = get_current_time()
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + timedelta(minutes=5),
    }
    private_key = settings.apple_private_key.get_secret_value()
    client_secret = jwt.encode(claims, private_key, "ES256", headers={"kid": settings.apple_key_id})
    return {"client_id": settings.apple_client_id, "client_secret": client_secret}


async def revoke_apple_token(settings: Settings, *, authorization_code: str) -> None:
    """Exchange `authorization_code` for a token and revoke it. A failure is only logged."""
    try:
        credentials = build_client_credentials(settings)
        async with httpx.AsyncClient(
            base_url=APPLE_ISSUER, timeout=APPLE_TIMEOUT_SECONDS
        ) as client:
            grant = {"code": authorization_code, "grant_type": "authorization_code"}
            response = await client.post("/auth/token", data=credentials | grant)
            refresh_token = response.raise_for_status().json()["refresh_token"]
            token = {"token": refresh_token, "token_type_hint": "refresh_token"}
            (await client.post("/auth/revoke", data=credentials | token)).raise_for_status()
    except (httpx.HTTPError, jwt.PyJWTError, KeyError, ValueError):
        logger.exception("apple_revocation_failed")
