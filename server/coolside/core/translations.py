"""Text for users, from `coolside/locales/<locale>/<domain>.toml`, and its value formats."""

import tomllib
from datetime import date, time
from decimal import Decimal
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any

import babel
from babel.dates import format_date, format_skeleton, format_time
from babel.numbers import format_currency, get_currency_precision

LOCALES_DIRECTORY = Path(__file__).parent.parent / "locales"


class Locale(StrEnum):
    EN = "en"
    ES = "es"
    FR = "fr"


# Like the app, English text puts the day before the month.
DATE_LOCALES = {Locale.EN: "en_GB", Locale.ES: "es", Locale.FR: "fr"}


# The app's time formats, without and with minutes.
TIME_PATTERNS = {
    Locale.EN: ("h a", "h:mm a"),
    Locale.ES: ("H:mm", "H:mm"),
    Locale.FR: ("H 'h'", "H 'h' mm"),
}


@cache
def load_catalog(locale: Locale, domain: str) -> dict[str, Any]:
    path = LOCALES_DIRECTORY / locale / f"{domain}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))


def convert_to_major_units(amount: int, currency: str) -> Decimal:
    return Decimal(amount).scaleb(-get_currency_precision(currency))


def format_money(amount: int, currency: str, locale: Locale) -> str:
    """Like the app, print the decimals only when `amount` has some."""
    value = convert_to_major_units(amount, currency)
    if value != value.to_integral_value():
        return format_currency(value, currency, locale=locale)
    pattern = babel.Locale(locale).currency_formats["standard"].pattern.replace(".00", "")
    return format_currency(value, currency, pattern, locale=locale, currency_digits=False)


def format_day(day: date, locale: Locale) -> str:
    return format_skeleton("MMMEd", day, locale=DATE_LOCALES[locale])


def format_long_date(day: date, locale: Locale) -> str:
    return format_date(day, "long", locale=DATE_LOCALES[locale])


def format_time_of_day(value: time, locale: Locale) -> str:
    hour_pattern, minute_pattern = TIME_PATTERNS[locale]
    pattern = minute_pattern if value.minute else hour_pattern
    return format_time(value, pattern, locale=locale).lower()


def format_time_range(start_time: time, end_time: time, locale: Locale) -> str:
    return f"{format_time_of_day(start_time, locale)} – {format_time_of_day(end_time, locale)}"
