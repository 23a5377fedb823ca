"""The test identity provider. It signs real JWTs, which the production code verifies."""

import time
from functools import cache

from joserfc import jwt
from joserfc.jwk import RSAKey

from coolside.auth.identity import IdentityProvider
from dev.settings import load_or_create_secret

AUDIENCE = "app.coolside.mobile"
ISSUER = "https://identity.coolside.example"
PROVIDER_NAME = "test"


@cache
def load_signing_key() -> RSAKey:
    pem = load_or_create_secret(
        "identity-key.pem", lambda: RSAKey.generate_key(2048).as_pem(private=True).decode()
    )
    return RSAKey.import_key(pem)


async def load_verification_key(key_id: str) -> RSAKey:
    return load_signing_key()


TEST_PROVIDER = IdentityProvider(PROVIDER_NAME, [ISSUER], [AUDIENCE], load_verification_key)


def build_email(subject: str) -> str:
    return f"{subject}@coolside.example"


def issue_identity_token(subject: str, **claim_overrides: object) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": ISSUER,
        "aud": AUDIENCE,
        "sub": subject,
        "iat": issued_at,
        "exp": issued_at + 600,
        "email": build_email(subject),
        "email_verified": True,
    }
    return jwt.encode({"alg": "RS256", "kid": "test"}, claims | claim_overrides, load_signing_key())
