from datetime import date, datetime

import pytest

from coolside.service_requests import reminders
from coolside.service_requests.reminders import send_visit_reminders
from tests.factories import FIRM_TIME_ZONE, create_service_request, create_slot
from tests.helpers import list_notification_kinds

MONDAY_EVENING = datetime(2027, 4, 12, 18, tzinfo=FIRM_TIME_ZONE)
TUESDAY = date(2027, 4, 13)
WEDNESDAY = date(2027, 4, 14)


@pytest.fixture(autouse=True)
def start_on_monday_evening(time_machine):
    time_machine.move_to(MONDAY_EVENING)


async def create_visit(session, visit_date, **fields):
    slot = await create_slot(session, date=visit_date)
    return await create_service_request(session, slot=slot, **fields)


@pytest.mark.parametrize(
    ("status", "expected_kinds"),
    [
        ("pending", ["visit_reminder"]),
        ("assigned", ["visit_reminder"]),
        ("pending_payment", []),
        ("cancelled", []),
    ],
)
async def test_only_a_confirmed_visit_gets_a_reminder(
    session, settings, customer, status, expected_kinds
):
    await create_visit(session, TUESDAY, customer=customer, status=status)

    await send_visit_reminders(session, settings)

    assert await list_notification_kinds(session, customer) == expected_kinds


async def test_no_reminder_is_sent_before_the_evening(session, settings, customer, time_machine):
    await create_visit(session, TUESDAY, customer=customer)
    time_machine.move_to(MONDAY_EVENING.replace(hour=17, minute=59))

    await send_visit_reminders(session, settings)

    assert await list_notification_kinds(session, customer) == []


async def test_no_reminder_is_sent_two_days_ahead(session, settings, customer):
    await create_visit(session, WEDNESDAY, customer=customer)

    await send_visit_reminders(session, settings)

    assert await list_notification_kinds(session, customer) == []


async def test_second_run_sends_no_second_reminder(session, settings, customer):
    await create_visit(session, TUESDAY, customer=customer)
    await send_visit_reminders(session, settings)

    await send_visit_reminders(session, settings)

    assert await list_notification_kinds(session, customer) == ["visit_reminder"]


async def test_rescheduled_visit_gets_another_reminder(
    session, settings, customer, customer_client, time_machine
):
    visit = await create_visit(session, TUESDAY, customer=customer)
    await send_visit_reminders(session, settings)
    new_slot = await create_slot(session, date=WEDNESDAY)
    await customer_client.put(f"/requests/{visit.id}/slot", json={"slotId": str(new_slot.id)})
    time_machine.move_to(MONDAY_EVENING.replace(day=13))

    await send_visit_reminders(session, settings)

    expected_kinds = ["visit_reminder", "rescheduled", "visit_reminder"]
    assert await list_notification_kinds(session, customer) == expected_kinds


async def test_failed_reminder_does_not_block_the_others(session, settings, customer, monkeypatch):
    failing_id = (await create_visit(session, TUESDAY)).id
    await create_visit(session, TUESDAY, customer=customer)
    notify_customer = reminders.notify_customer

    async def notify_or_fail(session, service_request, kind):
        if service_request.id == failing_id:
            raise RuntimeError(f"request_id={failing_id} cannot be notified")
        await notify_customer(session, service_request, kind)

    monkeypatch.setattr(reminders, "notify_customer", notify_or_fail)

    await send_visit_reminders(session, settings)

    assert await list_notification_kinds(session, customer) == ["visit_reminder"]
