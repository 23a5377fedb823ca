import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

from babel.numbers import is_currency
from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment variable of the same name, or from `.env`."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)


class ListenSettings(EnvironmentSettings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_worker_count: int = 1


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    database_pool_size: Annotated[int, Field(ge=1)] = 16
    redis_url: Annotated[str, Field(repr=False)]
    redis_key_prefix: str = "coolside:"
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_base_url: Annotated[str, Field(pattern=r"^https?://")]
    media_directory: Path
    sign_in_attempts_per_minute: Annotated[int, Field(ge=1)] = 30

    time_zone: ZoneInfo
    currency: str
    phone_region: Annotated[str, Field(pattern=r"^[A-Z]{2}$")]
    payment_timeout_seconds: Annotated[int, Field(ge=1)] = 1800
    minimum_lead_minutes: Annotated[int, Field(ge=0)] = 60

    firm_name: str
    firm_phone: str
    firm_email: Annotated[str, Field(pattern=r"^[\w.+'-]+@[\w.-]+$")]
    firm_address: str
    firm_lat: Annotated[float, Field(ge=-90, le=90)]
    firm_lng: Annotated[float, Field(ge=-180, le=180)]

    apple_client_id: str = "app.coolside.mobile"
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: SecretStr = SecretStr("")
    # Separated by commas. With none, Google's tokens are refused.
    google_client_ids: str = ""

    @field_validator("currency")
    @classmethod
    def validate_currency(cls, currency: str) -> str:
        if not is_currency(currency):
            raise ValueError(f"CURRENCY={currency} is not an ISO 4217 code")
        return currency

    @field_validator("public_base_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @property
    def firm_dial_number(self) -> str:
        """`firm_phone` without the punctuation and the optional trunk prefix that readers see."""
        return re.sub(r"\(0\)|[^\d+]", "", self.firm_phone)

    def get_local_time(self) -> datetime:
        """Return the current time in the firm's time zone."""
        return datetime.now(self.time_zone)

    def get_local_date(self) -> date:
        return self.get_local_time().date()


@contextmanager
def exit_on_invalid_settings() -> Iterator[None]:
    """End a command with the names of the missing or invalid environment variables."""
    try:
        yield
    except ValidationError as error:
        lines = [f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
