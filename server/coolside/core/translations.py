"""Text for users, from `coolside/locales/<locale>/<domain>.toml`, and its value formats."""

import tomllib
from dataclasses import dataclass
from datetime import date, time
from decimal import Decimal
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any

import babel
from babel.dates import format_date, format_time
from babel.numbers import format_currency, get_currency_precision, get_currency_symbol

LOCALES_DIRECTORY = Path(__file__).parent.parent / "locales"
NO_BREAK_SPACE = "\N{NO-BREAK SPACE}"


class Locale(StrEnum):
    EN = "en"
    ES = "es"
    FR = "fr"


@dataclass(frozen=True)
class DateFormats:
    """CLDR patterns for dates and times inside a sentence."""

    day: str
    long_date: str
    whole_hour: str
    hour_and_minute: str
    time_range: str


DATE_FORMATS = {
    Locale.EN: DateFormats("EEE d MMM", "d MMMM y", "h a", "h:mm a", "{} – {}"),
    Locale.ES: DateFormats("EEEE d 'de' MMMM", "d 'de' MMMM 'de' y", "H:mm", "H:mm", "de {} a {}"),
    Locale.FR: DateFormats("EEEE d MMMM", "d MMMM y", "H 'h'", "H 'h' mm", "de {} à {}"),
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
    has_decimals = value != value.to_integral_value()
    pattern = babel.Locale(locale).currency_formats["standard"].pattern.replace(".00", "")
    text = format_currency(value, currency, pattern, locale=locale, currency_digits=has_decimals)
    # Where a locale has only the ISO code, the app still prints the symbol.
    return text.replace(currency, get_currency_symbol(currency, Locale.EN))


def apply_date_pattern(day: date, pattern: str, locale: Locale) -> str:
    is_ordinal = locale is Locale.FR and day.day == 1
    return format_date(day, pattern.replace("d", "d'er'") if is_ordinal else pattern, locale=locale)


def format_day(day: date, locale: Locale) -> str:
    return apply_date_pattern(day, DATE_FORMATS[locale].day, locale)


def format_long_date(day: date, locale: Locale) -> str:
    return apply_date_pattern(day, DATE_FORMATS[locale].long_date, locale)


def format_time_of_day(value: time, locale: Locale) -> str:
    formats = DATE_FORMATS[locale]
    pattern = formats.hour_and_minute if value.minute else formats.whole_hour
    return format_time(value, pattern, locale=locale).lower().replace(" ", NO_BREAK_SPACE)


def format_time_range(start_time: time, end_time: time, locale: Locale) -> str:
    start_text = format_time_of_day(start_time, locale)
    # Like the app, print "am" or "pm" once when both ends share it.
    if locale is Locale.EN and (start_time.hour < 12) == (end_time.hour < 12):
        start_text = start_text.partition(NO_BREAK_SPACE)[0]
    return DATE_FORMATS[locale].time_range.format(start_text, format_time_of_day(end_time, locale))
