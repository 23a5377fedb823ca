from coolside.core.translations import Locale, load_catalog
from coolside.models.service_type import ServiceType


def translate_service_name(service_type: ServiceType, locale: Locale) -> str:
    """Built-in service types have translated names. The manager's own names stay as entered."""
    built_in_names: dict[str, str] = load_catalog(locale, "common")["service_names"]
    return built_in_names.get(service_type.kind, service_type.name)
