import secrets
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from tempfile import NamedTemporaryFile
from zoneinfo import ZoneInfo

from pydantic import Field, SecretStr
from sqlalchemy import make_url

from coolside.core.settings import ListenSettings, Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


def load_or_create_secret(name: str, create_secret: Callable[[], str]) -> str:
    """Return a secret that is generated once per clone, and shared by all its processes."""
    path = DATA_DIRECTORY / name
    if not path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        with NamedTemporaryFile("w", dir=DATA_DIRECTORY) as file, suppress(FileExistsError):
            file.write(create_secret())
            file.flush()
            # Linking fails when a process that started at the same time was first.
            path.hardlink_to(file.name)
    return path.read_text()


def get_data_directory(database_url: str) -> Path:
    """Return the directory for the photos, mail and checkouts that belong to one database."""
    return DATA_DIRECTORY / str(make_url(database_url).database)


def build_listen_url() -> str:
    settings = ListenSettings()
    return f"http://{settings.api_host}:{settings.api_port}"


class DevSettings(Settings):
    """The demo firm on the local PostgreSQL and Redis. The environment overrides each value."""

    database_url: str = "postgresql:///coolside"
    redis_url: str = "redis://127.0.0.1:6379"
    redis_key_prefix: str = Field(
        default_factory=lambda fields: f"{make_url(fields['database_url']).database}:"
    )
    secret_key: SecretStr = Field(
        default_factory=lambda: SecretStr(load_or_create_secret("secret-key", secrets.token_hex))
    )
    public_base_url: str = Field(default_factory=build_listen_url)
    media_directory: Path = Field(
        default_factory=lambda fields: get_data_directory(fields["database_url"]) / "media"
    )
    # Every test login comes from the same address.
    sign_in_attempts_per_minute: int = 10_000

    time_zone: ZoneInfo = ZoneInfo("Asia/Kolkata")
    currency: str = "INR"
    phone_region: str = "IN"
    firm_name: str = "Coolside Bengaluru"
    firm_phone: str = "+91 80 4000 1234"
    firm_email: str = "care@coolside.example"
    firm_address: str = "48 Old Airport Road, Domlur, Bengaluru 560071"
    firm_lat: float = 12.9609
    firm_lng: float = 77.6387
