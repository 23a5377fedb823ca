from collections.abc import Callable
from dataclasses import dataclass

from pydantic import ImportString

from coolside.auth.identity import (
    IdentityVerifier,
    OidcIdentityVerifier,
    create_platform_providers,
)
from coolside.core.settings import EnvironmentSettings, Settings
from coolside.media.store import DirectoryMediaStore, MediaStore
from coolside.notifications.mail_sender import MailSender, SmtpMailSender, SmtpSettings
from coolside.payments.gateway import PaymentGateway


@dataclass(frozen=True)
class Adapters:
    """The external systems, which each entry point chooses and passes in."""

    identity_verifier: IdentityVerifier
    payment_gateway: PaymentGateway
    mail_sender: MailSender
    media_store: MediaStore


class GatewaySettings(EnvironmentSettings):
    payment_gateway: ImportString[Callable[[], PaymentGateway]]


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        identity_verifier=OidcIdentityVerifier(create_platform_providers(settings)),
        payment_gateway=GatewaySettings().payment_gateway(),
        mail_sender=SmtpMailSender(SmtpSettings()),
        media_store=DirectoryMediaStore(settings.media_directory),
    )
