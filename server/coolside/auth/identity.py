"""Verification of the identity tokens that Apple and Google issue."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from hashlib import sha256
from typing import Any, Protocol

import jwt
from authlib.oidc.core import CodeIDToken
from joserfc import jwt as jose_jwt
from joserfc.errors import JoseError
from joserfc.jwk import RSAKey

from coolside.core.errors import UnauthorizedError, UnavailableError
from coolside.core.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
CLOCK_LEEWAY_SECONDS = 60
JWKS_TIMEOUT_SECONDS = 5

KeyLoader = Callable[[str], Awaitable[RSAKey]]


class InvalidIdentityTokenError(UnauthorizedError):
    code = "invalid_identity_token"


@dataclass(frozen=True)
class Identity:
    subject: str
    verified_email: str | None


class IdentityVerifier(Protocol):
    async def verify_token(self, identity_token: str, nonce: str | None) -> Identity:
        """Raise InvalidIdentityTokenError unless a trusted provider issued `identity_token`."""


@dataclass(frozen=True)
class IdentityProvider:
    name: str
    issuers: Sequence[str]
    audiences: Sequence[str]
    load_key: KeyLoader


class OidcIdentityVerifier:
    def __init__(self, providers: Sequence[IdentityProvider]) -> None:
        # An empty audience list would disable the audience check, so it disables the provider.
        self._providers_by_issuer = {
            issuer: provider
            for provider in providers
            if provider.audiences
            for issuer in provider.issuers
        }

    async def verify_token(self, identity_token: str, nonce: str | None) -> Identity:
        try:
            provider = self._select_provider(identity_token)
            key = await provider.load_key(jwt.get_unverified_header(identity_token).get("kid", ""))
            token = jose_jwt.decode(identity_token, key, algorithms=["RS256"])
            claims = CodeIDToken(
                token.claims, token.header, {"aud": {"values": provider.audiences}}
            )
            claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
        except (jwt.PyJWTError, JoseError, ValueError) as error:
            raise InvalidIdentityTokenError(
                f"identity_token is invalid: cause={type(error).__name__}"
            ) from None
        check_nonce(claims, nonce)
        is_email_verified = claims.get("email_verified") in (True, "true")
        return Identity(
            subject=f"{provider.name}:{claims['sub']}",
            verified_email=claims.get("email") if is_email_verified else None,
        )

    def _select_provider(self, identity_token: str) -> IdentityProvider:
        issuer = str(jwt.decode(identity_token, options={"verify_signature": False}).get("iss"))
        if issuer not in self._providers_by_issuer:
            raise InvalidIdentityTokenError("the issuer of identity_token is not configured")
        return self._providers_by_issuer[issuer]


def check_nonce(claims: dict[str, Any], nonce: str | None) -> None:
    # Sign in with Apple puts the nonce's SHA-256 in the token. Only the phone knows the nonce.
    expected_claim = sha256(nonce.encode()).hexdigest() if nonce else None
    if claims.get("nonce") != expected_claim:
        raise InvalidIdentityTokenError("nonce does not match identity_token")


def create_jwks_key_loader(jwks_url: str) -> KeyLoader:
    client = jwt.PyJWKClient(jwks_url, timeout=JWKS_TIMEOUT_SECONDS)

    async def load_key(key_id: str) -> RSAKey:
        try:
            signing_key = await asyncio.to_thread(client.get_signing_key, key_id)
        except jwt.PyJWKClientConnectionError:
            raise UnavailableError(f"jwks_url={jwks_url} is unreachable") from None
        return RSAKey.import_key(signing_key.key)

    return load_key


def create_platform_providers(settings: Settings) -> list[IdentityProvider]:
    return [
        IdentityProvider(
            name="apple",
            issuers=[APPLE_ISSUER],
            audiences=[settings.apple_client_id],
            load_key=create_jwks_key_loader(f"{APPLE_ISSUER}/auth/keys"),
        ),
        IdentityProvider(
            name="google",
            issuers=["https://accounts.google.com", "accounts.google.com"],
            audiences=settings.google_client_ids.replace(",", " ").split(),
            load_key=create_jwks_key_loader("https://www.googleapis.com/oauth2/v3/certs"),
        ),
    ]
