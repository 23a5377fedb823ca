import asyncio
from collections.abc import Mapping
from typing import Annotated, TypeVar

import httpx
from pydantic import BaseModel, Field, SecretStr, ValidationError

from coolside.core.settings import EnvironmentSettings
from coolside.payments.gateway import GatewayError
from coolside.payments.timeouts import CALL_TIMEOUT_SECONDS

SchemaT = TypeVar("SchemaT", bound=BaseModel)


class HyperswitchSettings(EnvironmentSettings):
    hyperswitch_base_url: Annotated[str, Field(pattern=r"^https?://")]
    hyperswitch_api_key: Annotated[SecretStr, Field(min_length=1)]
    # The business profile's `payment_response_hash_key`.
    hyperswitch_webhook_key: Annotated[SecretStr, Field(min_length=1)]
    hyperswitch_profile_id: str | None = None


class HyperswitchError(GatewayError):
    """Hyperswitch answered with its error body."""

    def __init__(self, *, status_code: int, provider_code: str) -> None:
        super().__init__(f"Hyperswitch answered status_code={status_code}, code={provider_code}")
        self.provider_code = provider_code


class ErrorDetail(BaseModel):
    code: str


class ResponseBody(BaseModel):
    error: ErrorDetail | None = None


class HyperswitchClient:
    def __init__(self, settings: HyperswitchSettings) -> None:
        self._settings = settings
        # Loading the certificates blocks the event loop, so it is done once.
        self._ssl_context = httpx.create_ssl_context()

    async def retrieve_resource(self, path: str, schema: type[SchemaT]) -> SchemaT:
        """`force_sync` makes Hyperswitch ask the provider about a resource that is in progress."""
        return parse_response(await self._send_request("GET", f"{path}?force_sync=true"), schema)

    async def post_resource(
        self, path: str, schema: type[SchemaT], body: Mapping[str, object]
    ) -> SchemaT:
        return parse_response(await self._send_request("POST", path, body), schema)

    async def _send_request(
        self, method: str, path: str, body: Mapping[str, object] | None = None
    ) -> httpx.Response:
        # Connections belong to one event loop, and each Celery run has its own loop.
        client = httpx.AsyncClient(
            base_url=self._settings.hyperswitch_base_url,
            headers={"api-key": self._settings.hyperswitch_api_key.get_secret_value()},
            # httpx would time each read separately, which does not bound the whole call.
            timeout=None,
            verify=self._ssl_context,
        )
        try:
            async with client, asyncio.timeout(CALL_TIMEOUT_SECONDS):
                return await client.request(method, path, json=body)
        except (httpx.HTTPError, TimeoutError) as error:
            raise GatewayError(f"{method} {path} failed: cause={type(error).__name__}") from error


def parse_response(response: httpx.Response, schema: type[SchemaT]) -> SchemaT:
    try:
        # Blocked payments and failed integrity checks have this body with HTTP 200.
        if error := ResponseBody.model_validate_json(response.content).error:
            raise HyperswitchError(status_code=response.status_code, provider_code=error.code)
        return schema.model_validate_json(response.content)
    except ValidationError:
        raise GatewayError(
            f"the response with status_code={response.status_code} is not a {schema.__name__}"
        ) from None
