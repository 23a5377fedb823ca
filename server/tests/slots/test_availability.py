import asyncio
from collections import Counter
from datetime import datetime, time

import pytest

from coolside.models.slot import ClosedDate
from tests.factories import (
    FIRM_TIME_ZONE,
    create_slot,
    create_user,
    get_firm_date,
    save_record,
)
from tests.helpers import (
    build_booking_body,
    get_booked_count,
    get_error,
    post_booking,
)


@pytest.mark.parametrize(("customer_count", "capacity"), [(2, 1), (50, 5)])
async def test_concurrent_bookings_fill_exactly_the_capacity(
    session, create_client, customer_count, capacity
):
    slot = await create_slot(session, capacity=capacity)
    bookings = []
    for _ in range(customer_count):
        customer = await create_user(session)
        body = await build_booking_body(session, customer=customer, slot=slot)
        bookings.append(post_booking(await create_client(customer), body))

    responses = await asyncio.gather(*bookings)

    status_counts = Counter(response.status_code for response in responses)
    assert status_counts == {201: capacity, 409: customer_count - capacity}
    assert await get_booked_count(session, slot.id) == capacity


async def test_create_request_returns_409_when_slot_is_full(session, customer, customer_client):
    slot = await create_slot(session, capacity=1, booked=1)
    body = await build_booking_body(session, customer=customer, slot=slot)

    assert get_error(await post_booking(customer_client, body)) == (409, "slot_full")


@pytest.mark.parametrize(("day_offset", "expected_status"), [(-1, 409), (30, 201), (31, 409)])
async def test_booking_window_is_30_days(
    session, customer, customer_client, day_offset, expected_status
):
    slot = await create_slot(session, date=get_firm_date(day_offset))
    body = await build_booking_body(session, customer=customer, slot=slot)

    assert (await post_booking(customer_client, body)).status_code == expected_status


@pytest.mark.parametrize(
    ("role", "current_time", "expected_status"),
    [
        ("customer", time(7, 59), 201),
        ("customer", time(8, 1), 409),
        ("dispatcher", time(10, 59), 201),
        ("dispatcher", time(11, 1), 409),
    ],
)
async def test_booking_deadline_of_a_9_to_11_slot_depends_on_role(
    session,
    customer,
    customer_client,
    dispatcher_client,
    time_machine,
    role,
    current_time,
    expected_status,
):
    slot = await create_slot(session)
    body = await build_booking_body(session, customer=customer, slot=slot)
    client = customer_client if role == "customer" else dispatcher_client
    time_machine.move_to(datetime.combine(slot.date, current_time, FIRM_TIME_ZONE))

    assert (await post_booking(client, body)).status_code == expected_status


async def test_create_request_returns_409_on_a_closed_date(session, customer, customer_client):
    slot = await create_slot(session)
    await save_record(session, ClosedDate(date=slot.date))
    body = await build_booking_body(session, customer=customer, slot=slot)

    assert get_error(await post_booking(customer_client, body)) == (409, "slot_unavailable")
