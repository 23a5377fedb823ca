import re
from datetime import date, time

import pytest

from coolside.core.translations import (
    LOCALES_DIRECTORY,
    Locale,
    format_day,
    format_long_date,
    format_money,
    format_time_range,
    load_catalog,
)
from tests.helpers import normalize_spaces

DOMAINS = sorted(path.stem for path in (LOCALES_DIRECTORY / Locale.EN).glob("*.toml"))
# The keys of these tables are translated headings.
HEADING_TABLES = ("answers", "sections")


def extract_structure(node, key=None):
    """Return the keys of a catalog, with the placeholders of each text."""
    if isinstance(node, str):
        return set(re.findall(r"\{\w+\}", node))
    if key in HEADING_TABLES:
        return len(node)
    return {child_key: extract_structure(child, child_key) for child_key, child in node.items()}


@pytest.mark.parametrize("domain", DOMAINS)
@pytest.mark.parametrize("locale", [Locale.ES, Locale.FR])
def test_catalog_has_the_keys_and_placeholders_of_the_english_one(locale, domain):
    expected_structure = extract_structure(load_catalog(Locale.EN, domain))

    assert extract_structure(load_catalog(locale, domain)) == expected_structure


@pytest.mark.parametrize(
    ("amount", "currency", "locale", "expected_text"),
    [
        (120_000, "INR", Locale.EN, "₹1,200"),
        (120_050, "INR", Locale.EN, "₹1,200.50"),
        (60_000, "EUR", Locale.FR, "600\N{NO-BREAK SPACE}€"),
        (1_999, "EUR", Locale.FR, "19,99\N{NO-BREAK SPACE}€"),
    ],
)
def test_money_has_decimals_only_when_they_are_not_zero(amount, currency, locale, expected_text):
    assert format_money(amount, currency, locale) == expected_text


def test_spanish_money_has_the_symbol_of_a_foreign_currency():
    assert normalize_spaces(format_money(60_000, "INR", Locale.ES)) == "600 ₹"


@pytest.mark.parametrize(
    ("locale", "expected_text"),
    [(Locale.EN, "Sat 1 May"), (Locale.ES, "sábado 1 de mayo"), (Locale.FR, "samedi 1er mai")],
)
def test_day_uses_the_format_of_its_locale(locale, expected_text):
    assert format_day(date(2027, 5, 1), locale) == expected_text


@pytest.mark.parametrize(
    ("locale", "expected_text"),
    [(Locale.EN, "18 May 2027"), (Locale.ES, "18 de mayo de 2027"), (Locale.FR, "18 mai 2027")],
)
def test_long_date_uses_the_format_of_its_locale(locale, expected_text):
    assert format_long_date(date(2027, 5, 18), locale) == expected_text


@pytest.mark.parametrize(
    ("locale", "expected_text"),
    [
        (Locale.EN, "11 am – 1:30 pm"),
        (Locale.ES, "de 11:00 a 13:30"),
        (Locale.FR, "de 11 h à 13 h 30"),
    ],
)
def test_time_range_uses_the_format_of_its_locale(locale, expected_text):
    assert normalize_spaces(format_time_range(time(11), time(13, 30), locale)) == expected_text


def test_english_time_range_prints_a_shared_period_once():
    assert format_time_range(time(9), time(11), Locale.EN) == "9 – 11\N{NO-BREAK SPACE}am"
