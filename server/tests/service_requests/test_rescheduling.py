from datetime import datetime, time
from uuid import uuid4

import pytest

from coolside.models.service_request import ScheduleEvent
from tests.factories import (
    FIRM_TIME_ZONE,
    create_service_request,
    create_slot,
    get_firm_date,
)
from tests.helpers import (
    get_booked_count,
    get_error,
    list_notification_kinds,
    list_records,
    pay_request,
)


@pytest.fixture
async def new_slot(session):
    return await create_slot(session, date=get_firm_date(5), start_time=time(14), end_time=time(16))


async def put_slot(client, request_id, slot_id):
    return await client.put(f"/requests/{request_id}/slot", json={"slotId": str(slot_id)})


async def test_reschedule_moves_the_reservation(session, customer, customer_client, new_slot):
    job = await create_service_request(session, customer=customer)

    await put_slot(customer_client, job.id, new_slot.id)

    assert await get_booked_count(session, job.slot_id) == 0
    assert await get_booked_count(session, new_slot.id) == 1


async def test_reschedule_after_a_price_rise_keeps_the_total_and_the_payment(
    session, gateway, customer, customer_client, manager_client, new_slot
):
    job = await create_service_request(session, status="pending_payment", customer=customer)
    payment = await pay_request(customer_client, gateway, job.id)
    path = f"/service-types/{job.service_type_id}"
    (await manager_client.patch(path, json={"basePrice": 900})).raise_for_status()

    detail = (await put_slot(customer_client, job.id, new_slot.id)).json()

    assert detail["total"] == 700
    assert [item["id"] for item in detail["payments"]] == [payment["id"]]


async def test_reschedule_keeps_the_payment_deadline(session, customer, customer_client, new_slot):
    job = await create_service_request(session, status="pending_payment", customer=customer)

    detail = (await put_slot(customer_client, job.id, new_slot.id)).json()

    assert datetime.fromisoformat(detail["paymentExpiresAt"]) == job.payment_expires_at


async def test_reschedule_appears_in_the_timeline(session, dispatcher_client, new_slot):
    job = await create_service_request(session)

    [event] = (await put_slot(dispatcher_client, job.id, new_slot.id)).json()["scheduleEvents"]

    assert event["kind"] == "rescheduled"
    assert (event["startTime"], event["endTime"]) == ("14:00", "16:00")


async def test_reschedule_notifies_the_customer_and_the_engineer(
    session, customer, engineer, dispatcher_client, new_slot
):
    job = await create_service_request(
        session, status="assigned", customer=customer, engineer=engineer
    )

    await put_slot(dispatcher_client, job.id, new_slot.id)

    assert await list_notification_kinds(session, customer) == ["rescheduled"]
    assert await list_notification_kinds(session, engineer) == ["job_rescheduled"]


async def test_repeated_reschedule_succeeds_and_writes_nothing(
    session, dispatcher_client, new_slot
):
    job = await create_service_request(session)
    await put_slot(dispatcher_client, job.id, new_slot.id)

    response = await put_slot(dispatcher_client, job.id, new_slot.id)

    assert response.status_code == 200
    assert len(await list_records(session, ScheduleEvent)) == 1


async def test_reschedule_to_a_full_slot_keeps_the_old_reservation(session, dispatcher_client):
    job = await create_service_request(session)
    full_slot = await create_slot(session, date=get_firm_date(5), capacity=1, booked=1)

    response = await put_slot(dispatcher_client, job.id, full_slot.id)

    assert get_error(response) == (409, "slot_full")
    assert await get_booked_count(session, job.slot_id) == 1


async def test_reschedule_returns_404_for_an_unknown_slot(session, dispatcher_client):
    job = await create_service_request(session)

    assert get_error(await put_slot(dispatcher_client, job.id, uuid4())) == (404, "not_found")


async def test_reschedule_returns_403_for_another_customer(session, customer_client, new_slot):
    job = await create_service_request(session)

    assert get_error(await put_slot(customer_client, job.id, new_slot.id)) == (403, "forbidden")


@pytest.mark.parametrize("status", ["on_the_way", "in_progress", "completed", "cancelled"])
async def test_reschedule_returns_409_from_on_the_way_onwards(
    session, dispatcher_client, new_slot, status
):
    job = await create_service_request(session, status=status)

    response = await put_slot(dispatcher_client, job.id, new_slot.id)

    assert get_error(response) == (409, "not_reschedulable")


@pytest.mark.parametrize(
    ("role", "current_time", "expected_status"),
    [("customer", time(6, 59), 200), ("customer", time(7, 1), 409), ("dispatcher", time(12), 200)],
)
async def test_reschedule_deadline_of_a_9_to_11_visit_depends_on_role(
    session,
    customer,
    customer_client,
    dispatcher_client,
    new_slot,
    time_machine,
    role,
    current_time,
    expected_status,
):
    job = await create_service_request(session, customer=customer)
    client = customer_client if role == "customer" else dispatcher_client
    time_machine.move_to(datetime.combine(job.date, current_time, FIRM_TIME_ZONE))

    assert (await put_slot(client, job.id, new_slot.id)).status_code == expected_status
