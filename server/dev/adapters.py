from email.message import EmailMessage
from pathlib import Path

import structlog

from coolside.adapters import Adapters
from coolside.auth.identity import OidcIdentityVerifier
from coolside.core.clock import get_current_time
from coolside.core.settings import Settings
from coolside.media.store import DirectoryMediaStore
from dev.identity import TEST_PROVIDER
from dev.settings import get_data_directory
from tests.fakes.payment_gateway import FakePaymentGateway

logger = structlog.get_logger()


class FileMailSender:
    """Writes each message as an .eml file, which any mail client opens."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def send_message(self, message: EmailMessage) -> None:
        self._directory.mkdir(parents=True, exist_ok=True)
        path = self._directory / f"{get_current_time():%Y%m%d-%H%M%S-%f}.eml"
        path.write_bytes(bytes(message))
        logger.info("mail_written", path=str(path))


def create_fake_gateway(settings: Settings) -> FakePaymentGateway:
    directory = get_data_directory(settings.database_url) / "gateway"
    return FakePaymentGateway(directory, base_url=settings.public_base_url)


def create_dev_adapters(settings: Settings) -> Adapters:
    return Adapters(
        identity_verifier=OidcIdentityVerifier([TEST_PROVIDER]),
        payment_gateway=create_fake_gateway(settings),
        mail_sender=FileMailSender(get_data_directory(settings.database_url) / "mail"),
        media_store=DirectoryMediaStore(settings.media_directory),
    )
