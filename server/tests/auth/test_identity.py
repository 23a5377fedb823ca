from hashlib import sha256

import jwt
import pytest
from joserfc import jwt as jose_jwt
from joserfc.jwk import RSAKey

from coolside.auth.identity import (
    IdentityProvider,
    InvalidIdentityTokenError,
    OidcIdentityVerifier,
    create_jwks_key_loader,
)
from coolside.core.errors import UnavailableError
from dev.identity import (
    AUDIENCE,
    ISSUER,
    TEST_PROVIDER,
    issue_identity_token,
    load_signing_key,
    load_verification_key,
)
from dev.processes import find_free_port

VERIFIER = OidcIdentityVerifier([TEST_PROVIDER])
HASHED_NONCE = sha256(b"secret").hexdigest()


def build_valid_claims():
    return jwt.decode(issue_identity_token("meera"), options={"verify_signature": False})


def build_jwks_verifier():
    load_key = create_jwks_key_loader(f"http://127.0.0.1:{find_free_port()}/keys")
    return OidcIdentityVerifier([IdentityProvider("test", [ISSUER], [AUDIENCE], load_key)])


async def test_subject_is_qualified_by_its_provider():
    identity = await VERIFIER.verify_token(issue_identity_token("meera"), None)

    assert identity.subject == "test:meera"


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example"},
        {"aud": "other.app"},
        {"aud": None},
        {"aud": []},
        {"exp": 1_000_000_000},
        {"exp": None},
    ],
    ids=str,
)
async def test_token_with_a_wrong_claim_is_refused(claims):
    with pytest.raises(InvalidIdentityTokenError):
        await VERIFIER.verify_token(issue_identity_token("meera", **claims), None)


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "k" * 32)])
async def test_token_with_another_algorithm_is_refused(algorithm, key):
    with pytest.raises(InvalidIdentityTokenError):
        await VERIFIER.verify_token(jwt.encode(build_valid_claims(), key, algorithm), None)


async def test_token_signed_with_another_key_is_refused():
    token = jose_jwt.encode({"alg": "RS256"}, build_valid_claims(), RSAKey.generate_key(2048))

    with pytest.raises(InvalidIdentityTokenError):
        await VERIFIER.verify_token(token, None)


async def test_nonce_is_accepted_when_the_token_has_its_hash():
    token = issue_identity_token("meera", nonce=HASHED_NONCE)

    assert (await VERIFIER.verify_token(token, "secret")).subject == "test:meera"


@pytest.mark.parametrize("nonce", [None, "other", HASHED_NONCE], ids=["none", "wrong", "replayed"])
async def test_token_with_a_nonce_is_refused_without_that_nonce(nonce):
    with pytest.raises(InvalidIdentityTokenError):
        await VERIFIER.verify_token(issue_identity_token("meera", nonce=HASHED_NONCE), nonce)


async def test_provider_without_audiences_accepts_no_token():
    verifier = OidcIdentityVerifier([IdentityProvider("test", [ISSUER], [], load_verification_key)])

    with pytest.raises(InvalidIdentityTokenError):
        await verifier.verify_token(issue_identity_token("meera"), None)


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, "a@example.com"), ("true", "a@example.com"), (False, None), ("false", None)],
)
async def test_email_is_kept_only_when_verified(email_verified, expected_email):
    token = issue_identity_token("meera", email="a@example.com", email_verified=email_verified)

    assert (await VERIFIER.verify_token(token, None)).verified_email == expected_email


async def test_key_is_selected_from_the_jwks_by_id(monkeypatch):
    keys = [
        RSAKey.generate_key(2048).as_dict(private=False, kid="other"),
        load_signing_key().as_dict(private=False, kid="test"),
    ]
    monkeypatch.setattr(jwt.PyJWKClient, "fetch_data", lambda client: {"keys": keys})

    identity = await build_jwks_verifier().verify_token(issue_identity_token("meera"), None)

    assert identity.subject == "test:meera"


async def test_unreachable_jwks_is_reported_as_unavailable():
    with pytest.raises(UnavailableError):
        await build_jwks_verifier().verify_token(issue_identity_token("meera"), None)
