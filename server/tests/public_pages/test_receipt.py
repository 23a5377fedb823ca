import re
from datetime import timedelta
from html import unescape

import pytest

from coolside.core.clock import get_current_time
from coolside.core.translations import Locale
from coolside.models.extra_charge import ExtraCharge, ExtraChargeStatus
from tests.factories import create_service_request, create_user, save_record
from tests.helpers import get_json, normalize_spaces, pay_request, post_status


def extract_text(response):
    return normalize_spaces(unescape(re.sub(r"<[^>]+>", " ", response.text)))


@pytest.fixture
def get_receipt_url(manager_client):
    async def get_url(service_request):
        return (await get_json(manager_client, f"/requests/{service_request.id}"))["receiptUrl"]

    return get_url


@pytest.fixture
def read_receipt(get_receipt_url, anonymous_client):
    async def read_text(service_request):
        return extract_text(await anonymous_client.get(await get_receipt_url(service_request)))

    return read_text


async def test_receipt_lists_the_price_lines(session, read_receipt):
    job = await create_service_request(session, status="completed")

    assert "AC repair ₹5 Visit charge ₹2 Total, tax included ₹7" in await read_receipt(job)


async def test_receipt_shows_the_work_notes_with_the_engineers_first_name(session, read_receipt):
    job = await create_service_request(session, status="completed")

    assert "Job done · Divya Cleared the drain line." in await read_receipt(job)


async def test_receipt_subtracts_a_refund(
    session, gateway, customer, customer_client, read_receipt
):
    job = await create_service_request(session, customer=customer, status="pending_payment")
    await pay_request(customer_client, gateway, job.id)
    await post_status(customer_client, job.id, "cancelled")

    assert "-₹7 Paid ₹0" in await read_receipt(job)


async def test_receipt_shows_an_unpaid_extra_charge_as_due(session, read_receipt):
    job = await create_service_request(session, status="completed")
    charge = ExtraCharge(
        request_id=job.id,
        lines=[],
        total=600,
        status=ExtraChargeStatus.APPROVED,
        proposed_by_id=job.engineer_id,
    )
    await save_record(session, charge)

    assert "Still to pay ₹6" in await read_receipt(job)


@pytest.mark.parametrize(("locale", "expected_title"), [(Locale.ES, "Recibo"), (Locale.FR, "Reçu")])
async def test_receipt_is_in_the_customers_language(session, read_receipt, locale, expected_title):
    customer = await create_user(session, locale=locale)
    job = await create_service_request(session, customer=customer, status="completed")

    assert f"{expected_title} {job.reference}" in await read_receipt(job)


@pytest.mark.parametrize("text", ["林小雨", "ليلى حسن", "मीरा", "=1+1", "<b>5 > 3</b> & {{x}}"])
async def test_receipt_shows_user_text_literally(session, read_receipt, text):
    customer = await create_user(session, name=text)
    job = await create_service_request(
        session, customer=customer, status="completed", description=text
    )

    assert (await read_receipt(job)).count(text) == 2


async def test_receipt_is_not_stored_by_caches(session, get_receipt_url, anonymous_client):
    url = await get_receipt_url(await create_service_request(session, status="completed"))

    assert (await anonymous_client.get(url)).headers["Cache-Control"] == "no-store"


async def test_unpaid_request_has_no_receipt(session, get_receipt_url):
    job = await create_service_request(session, status="pending_payment")

    assert await get_receipt_url(job) is None


async def test_signature_does_not_open_another_receipt(session, get_receipt_url, anonymous_client):
    job, other_job = [await create_service_request(session, status="completed") for _ in range(2)]
    url = (await get_receipt_url(job)).replace(str(job.id), str(other_job.id))

    assert (await anonymous_client.get(url)).status_code == 403


async def test_expired_receipt_link_explains_itself(
    session, get_receipt_url, anonymous_client, time_machine
):
    url = await get_receipt_url(await create_service_request(session, status="completed"))
    time_machine.move_to(get_current_time() + timedelta(days=32))

    assert "This link no longer works" in extract_text(await anonymous_client.get(url))


async def test_receipt_link_stops_working_after_erasure(
    session, customer, get_receipt_url, anonymous_client
):
    url = await get_receipt_url(
        await create_service_request(session, customer=customer, status="completed")
    )
    customer.erased_at = get_current_time()
    await session.commit()

    assert (await anonymous_client.get(url)).status_code == 404
