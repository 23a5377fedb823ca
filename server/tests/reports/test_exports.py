import csv
import io
from codecs import BOM_UTF8
from datetime import timedelta

import pytest

from coolside.core.clock import get_current_time
from coolside.core.translations import Locale, load_catalog
from coolside.models.payment import PaymentMethod
from coolside.models.user import Role
from tests.factories import create_user
from tests.helpers import get_error
from tests.reports.factories import create_payment, create_refund, create_visit


async def create_link(client, kind):
    body = {"kind": kind, "fromDate": "2027-04-12", "toDate": "2027-04-18"}
    return (await client.post("/reports/exports", json=body)).raise_for_status().json()["url"]


@pytest.fixture
def download_rows(manager_client, anonymous_client):
    async def download_export(kind, delimiter=","):
        response = await anonymous_client.get(await create_link(manager_client, kind))
        text = response.raise_for_status().content.decode("utf-8-sig")
        return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=delimiter))

    return download_export


async def test_jobs_export_describes_each_completed_visit(session, customer, download_rows):
    visit = await create_visit(session, customer=customer, completed="2027-04-13 00:10", rating=4)
    await create_refund(session, await create_payment(session, visit, 120_000), 19_950)

    assert await download_rows("jobs") == [
        {
            "Reference": visit.reference,
            "Completed on": "2027-04-13",
            "Completed at": "00:10",
            "Booked for": "2027-04-12",
            "Slot start": "09:00",
            "Slot end": "11:00",
            "Customer": "Meera Rao",
            "Address": "14 Lake View Road",
            "Service": "AC repair",
            "Units": "1",
            "Engineer": "Divya Nair",
            "Outcome": "Work finished",
            "On time": "Yes",
            "Rating": "4",
            "Paid": "1200.00",
            "Refunded": "199.50",
            "Revenue": "1000.50",
            "Currency": "INR",
            "Problem": "The unit is leaking water.",
            "Work notes": "Cleared the drain line.",
        }
    ]


async def test_payments_export_lists_money_by_date_with_method_and_staff(
    session, engineer, manager, download_rows
):
    await create_payment(session, await create_visit(session), 70_000, paid="2027-04-18 23:59")
    cash = await create_payment(
        session,
        await create_visit(session),
        60_000,
        paid="2027-04-12 00:00",
        method=PaymentMethod.CASH,
        recorded_by_id=engineer.id,
    )
    await create_refund(session, cash, 15_000, confirmed_by_id=manager.id)

    rows = await download_rows("payments")

    columns = ["Date", "Type", "Method", "Taken or returned by", "Amount"]
    assert [[row[column] for column in columns] for row in rows] == [
        ["2027-04-12", "Payment", "Cash", "Arun Kumar", "600.00"],
        ["2027-04-13", "Refund", "Cash", "Rohan Desai", "-150.00"],
        ["2027-04-18", "Payment", "Online", "", "700.00"],
    ]


async def test_payments_export_omits_money_that_did_not_move_in_the_period(session, download_rows):
    payment = await create_payment(
        session, await create_visit(session), 700, paid="2027-04-11 23:59"
    )
    await create_refund(session, payment, 100, refunded="2027-04-19 00:00")
    await create_refund(session, payment, 100, refunded=None)

    assert await download_rows("payments") == []


async def test_zero_decimal_currency_is_exported_without_decimals(session, download_rows):
    await create_payment(session, await create_visit(session), 19_000, currency="JPY")

    assert (await download_rows("payments"))[0]["Amount"] == "19000"


@pytest.mark.parametrize(
    "text", ["林小雨", "ليلى حسن", "मीरा", "<b>5 > 3</b> & {{x}}", 'Says "hot";\nthen, off']
)
async def test_text_is_exported_intact(session, download_rows, text):
    await create_visit(session, description=text)

    assert (await download_rows("jobs"))[0]["Problem"] == text


@pytest.mark.parametrize("name", ["=1+1", "+1+1", "-1+1", "@SUM(1)"])
async def test_formula_is_exported_as_text(session, download_rows, name):
    await create_visit(session, customer=await create_user(session, name=name))

    assert (await download_rows("jobs"))[0]["Customer"] == f"'{name}"


async def test_french_export_uses_semicolons_and_decimal_commas(session, manager, download_rows):
    manager.locale = Locale.FR
    await create_payment(session, await create_visit(session), 1999)

    assert (await download_rows("payments", delimiter=";"))[0]["Montant"] == "19,99"


@pytest.mark.parametrize("locale", [Locale.ES, Locale.FR])
@pytest.mark.parametrize("kind", ["jobs", "payments"])
def test_translated_export_has_the_same_columns(locale, kind):
    expected_columns = list(load_catalog(Locale.EN, "reports")["columns"][kind])

    assert list(load_catalog(locale, "reports")["columns"][kind]) == expected_columns


async def test_export_downloads_as_a_utf8_file(manager_client, anonymous_client):
    response = await anonymous_client.get(await create_link(manager_client, "jobs"))

    assert response.content.startswith(BOM_UTF8)
    assert "jobs_2027-04-12_2027-04-18.csv" in response.headers["content-disposition"]


async def test_link_expires_after_five_minutes(manager_client, anonymous_client, time_machine):
    url = await create_link(manager_client, "jobs")

    time_machine.move_to(get_current_time() + timedelta(minutes=5, seconds=2))

    assert get_error(await anonymous_client.get(url)) == (403, "forbidden")


async def test_altered_link_is_refused(manager_client, anonymous_client):
    url = await create_link(manager_client, "jobs")

    response = await anonymous_client.get(url.replace("token=", "token=A"))

    assert get_error(response) == (403, "forbidden")


async def test_link_is_refused_once_its_manager_loses_the_role(
    session, manager, manager_client, anonymous_client
):
    url = await create_link(manager_client, "jobs")
    manager.role = Role.DISPATCHER
    await session.commit()

    assert get_error(await anonymous_client.get(url)) == (403, "forbidden")


async def test_link_is_refused_once_its_manager_requests_deletion(
    session, manager, manager_client, anonymous_client
):
    url = await create_link(manager_client, "jobs")
    manager.deletion_requested_at = get_current_time()
    await session.commit()

    assert get_error(await anonymous_client.get(url)) == (403, "forbidden")
