from datetime import date, time

import pytest

from coolside.core.clock import get_current_time
from coolside.core.translations import Locale, load_catalog
from coolside.models.notification import Notification, NotificationKind
from coolside.notifications.service import notify_customer, notify_engineer, notify_office
from tests.factories import create_service_request, create_slot, create_user
from tests.helpers import list_records, normalize_spaces

CONTRACT_KINDS = {NotificationKind.CONTRACT_VISIT_DUE, NotificationKind.CONTRACT_ENDING}


def test_catalog_has_a_title_and_a_body_for_every_kind():
    catalog = load_catalog(Locale.EN, "notifications")

    assert {kind: list(texts) for kind, texts in catalog.items()} == {
        kind: ["title", "body"] for kind in NotificationKind
    }


@pytest.mark.parametrize("locale", Locale)
async def test_every_request_kind_has_a_value_for_each_placeholder(session, locale):
    customer = await create_user(session, locale=locale)
    job = await create_service_request(session, status="assigned", customer=customer)
    request_kinds = set(NotificationKind) - CONTRACT_KINDS

    for kind in request_kinds:
        await notify_customer(session, job, kind, amount=85_000)

    assert {record.kind for record in await list_records(session, Notification)} == request_kinds


@pytest.mark.parametrize(
    ("locale", "expected_body"),
    [
        (Locale.EN, "Arun will visit on Tue 18 May, 9 am – 1:30 pm ({})."),
        (Locale.ES, "Arun te visitará el martes 18 de mayo, de 9:00 a 13:30 ({})."),
        (Locale.FR, "Arun passera le mardi 18 mai, de 9 h à 13 h 30 ({})."),
    ],
)
async def test_notification_is_written_in_the_recipients_language(
    session, engineer, locale, expected_body
):
    job = await create_service_request(
        session,
        status="assigned",
        customer=await create_user(session, locale=locale),
        engineer=engineer,
        slot=await create_slot(session, date=date(2027, 5, 18), end_time=time(13, 30)),
    )

    await notify_customer(session, job, NotificationKind.ASSIGNED)

    [notification] = await list_records(session, Notification)
    assert normalize_spaces(notification.body) == expected_body.format(job.reference)


@pytest.mark.parametrize(("currency", "expected_amount"), [("INR", "₹190"), ("JPY", "¥19,000")])
async def test_amount_uses_the_exponent_of_its_currency(session, currency, expected_amount):
    job = await create_service_request(session, currency=currency)

    await notify_customer(session, job, NotificationKind.CHARGE_PAID, amount=19_000)

    [notification] = await list_records(session, Notification)
    expected_body = f"Thank you. We received {expected_amount} for request {job.reference}."
    assert notification.body == expected_body


async def test_office_notification_goes_to_each_dispatcher_and_manager(
    session, dispatcher, manager
):
    job = await create_service_request(session, status="assigned")

    await notify_office(session, job, NotificationKind.JOB_CREATED)

    user_ids = {record.user_id for record in await list_records(session, Notification)}
    assert user_ids == {dispatcher.id, manager.id}


async def test_notification_of_a_removed_job_does_not_link_to_it(session):
    job = await create_service_request(session, status="assigned")

    await notify_engineer(session, job, NotificationKind.JOB_REMOVED)

    [notification] = await list_records(session, Notification)
    assert notification.request_id is None


async def test_erased_customer_gets_no_notification(session):
    customer = await create_user(session, erased_at=get_current_time())
    job = await create_service_request(session, customer=customer)

    await notify_customer(session, job, NotificationKind.REFUNDED)

    assert await list_records(session, Notification) == []
