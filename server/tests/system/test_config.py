from datetime import UTC, datetime

import pytest

from tests.helpers import get_json


async def test_current_date_is_the_firms_date(anonymous_client, time_machine):
    time_machine.move_to(datetime(2027, 5, 17, 19, tzinfo=UTC))

    assert (await get_json(anonymous_client, "/config"))["currentDate"] == "2027-05-18"


@pytest.mark.parametrize(("currency", "expected_exponent"), [("JPY", 0), ("INR", 2), ("KWD", 3)])
async def test_exponent_follows_the_currency(
    settings, anonymous_client, currency, expected_exponent
):
    settings.currency = currency

    assert (await get_json(anonymous_client, "/config"))["currencyExponent"] == expected_exponent


async def test_firm_phone_is_sent_in_the_form_that_is_dialled(settings, anonymous_client):
    settings.firm_phone = "+44 (0)20 7946-0123"

    assert (await get_json(anonymous_client, "/config"))["firm"]["phone"] == "+442079460123"
