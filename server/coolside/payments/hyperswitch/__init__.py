"""The adapter for Hyperswitch's v1 API."""

from coolside.payments.gateway import PaymentGateway
from coolside.payments.hyperswitch.client import HyperswitchSettings
from coolside.payments.hyperswitch.gateway import HyperswitchGateway


def create_gateway() -> PaymentGateway:
    """Selected by PAYMENT_GATEWAY=coolside.payments.hyperswitch:create_gateway."""
    return HyperswitchGateway(HyperswitchSettings())
