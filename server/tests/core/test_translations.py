from datetime import time

import pytest

from coolside.core.translations import Locale, format_money, format_time_range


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


@pytest.mark.parametrize(
    ("locale", "expected_text"),
    [(Locale.EN, "11 am – 1:30 pm"), (Locale.ES, "11:00 – 13:30"), (Locale.FR, "11 h – 13 h 30")],
)
def test_time_range_uses_the_format_of_its_locale(locale, expected_text):
    assert format_time_range(time(11), time(13, 30), locale) == expected_text
