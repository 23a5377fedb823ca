from datetime import timedelta
from hashlib import sha256
from typing import Annotated

from itsdangerous import Signer
from pydantic import Field

from coolside.core.clock import get_current_time
from coolside.core.errors import ForbiddenError
from coolside.core.schemas import ApiModel
from coolside.core.settings import Settings

SECONDS_PER_DAY = 86_400


class SignatureQuery(ApiModel):
    expires: int = 0
    signature: Annotated[str, Field(max_length=100)] = ""


def create_signer(settings: Settings) -> Signer:
    return Signer(settings.secret_key.get_secret_value(), salt="signed-url", digest_method=sha256)


def build_signed_url(settings: Settings, *, path: str, min_lifetime: timedelta) -> str:
    # The expiry is rounded up, so the URL is stable for a while and phones can cache it.
    step_seconds = min(int(min_lifetime.total_seconds()), SECONDS_PER_DAY)
    earliest_expiry = int((get_current_time() + min_lifetime).timestamp())
    expires = (earliest_expiry // step_seconds + 1) * step_seconds
    signature = create_signer(settings).get_signature(f"{path}:{expires}").decode()
    return f"{settings.public_base_url}{path}?expires={expires}&signature={signature}"


def check_signature(settings: Settings, *, path: str, query: SignatureQuery) -> None:
    if not create_signer(settings).verify_signature(f"{path}:{query.expires}", query.signature):
        raise ForbiddenError("signature does not match the URL")
    if query.expires <= get_current_time().timestamp():
        raise ForbiddenError(f"the URL has expired: expires={query.expires}")
