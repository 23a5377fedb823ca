"""Importing this package registers every table in `Base.metadata`."""

from coolside.models import (
    contract,
    engineer_location,
    extra_charge,
    media,
    notification,
    payment,
    property,
    service_request,
    service_type,
    slot,
    user,
)

__all__ = [
    "contract",
    "engineer_location",
    "extra_charge",
    "media",
    "notification",
    "payment",
    "property",
    "service_request",
    "service_type",
    "slot",
    "user",
]
