import asyncio
from datetime import date, datetime

import pytest

from coolside.contracts.reminders import send_contract_reminders
from coolside.core.clock import get_current_time
from tests.factories import FIRM_TIME_ZONE, create_service_request
from tests.helpers import list_notification_kinds

# The four visits fall due on 1 January, 2 April, 2 July and 1 October.
YEAR_2027 = {"start_date": date(2027, 1, 1), "end_date": date(2027, 12, 31)}


@pytest.fixture
def run_task(database, settings, time_machine):
    async def run_task_at(local_time):
        time_machine.move_to(datetime.fromisoformat(local_time).replace(tzinfo=FIRM_TIME_ZONE))
        async with database.open_session() as session:
            await send_contract_reminders(session, settings)

    return run_task_at


async def test_due_visit_is_reminded_once(session, customer, add_contract, run_task):
    await add_contract(**YEAR_2027, visits_used=1)

    await run_task("2027-04-02 10:00")
    await run_task("2027-04-03 10:00")

    assert await list_notification_kinds(session, customer) == ["contract_visit_due"]


async def test_each_due_visit_has_its_own_reminder(session, customer, unit, add_contract, run_task):
    contract = await add_contract(**YEAR_2027)
    await run_task("2027-01-01 10:00")
    await create_service_request(session, unit=unit, contract_id=contract.id)

    await run_task("2027-04-02 10:00")

    assert await list_notification_kinds(session, customer) == ["contract_visit_due"] * 2


@pytest.mark.parametrize("local_time", ["2027-04-01 10:00", "2027-04-02 03:00"])
async def test_no_reminder_is_sent_before_the_morning_of_the_due_date(
    session, customer, add_contract, run_task, local_time
):
    await add_contract(**YEAR_2027, visits_used=1)

    await run_task(local_time)

    assert await list_notification_kinds(session, customer) == []


async def test_ending_contract_is_reminded_once(session, customer, add_contract, run_task):
    await add_contract(**YEAR_2027, visits_used=4)

    await run_task("2027-12-01 10:00")
    await run_task("2027-12-02 10:00")

    assert await list_notification_kinds(session, customer) == ["contract_ending"]


async def test_cancelled_contract_is_not_reminded(session, customer, add_contract, run_task):
    await add_contract(**YEAR_2027, cancelled_at=get_current_time())

    await run_task("2027-12-01 10:00")

    assert await list_notification_kinds(session, customer) == []


async def test_customer_pending_deletion_is_not_reminded(session, customer, add_contract, run_task):
    await add_contract(**YEAR_2027)
    customer.deletion_requested_at = get_current_time()
    await session.commit()

    await run_task("2027-12-01 10:00")

    assert await list_notification_kinds(session, customer) == []


async def test_concurrent_workers_send_one_reminder(session, customer, add_contract, run_task):
    await add_contract(**YEAR_2027)

    await asyncio.gather(*(run_task("2027-01-01 10:00") for _ in range(5)))

    assert await list_notification_kinds(session, customer) == ["contract_visit_due"]
