from datetime import time

import pytest

from tests.factories import (
    create_contract,
    create_property,
    create_service_request,
    create_slot,
    create_unit,
    get_firm_date,
)
from tests.helpers import build_booking_body, get_error, get_json, post_booking


async def list_references(client, **parameters):
    page = await get_json(client, "/requests", **parameters)
    return [item["reference"] for item in page["items"]]


async def create_request_at(session, *, day_offset, hour=9):
    slot = await create_slot(
        session, date=get_firm_date(day_offset), start_time=time(hour), end_time=time(hour + 2)
    )
    return (await create_service_request(session, slot=slot)).reference


async def test_customer_lists_only_their_own_requests(session, customer, customer_client):
    own_request = await create_service_request(session, customer=customer)
    await create_service_request(session)

    assert await list_references(customer_client) == [own_request.reference]


async def test_customer_id_filter_does_not_reveal_another_customer(session, customer_client):
    other_request = await create_service_request(session)

    assert await list_references(customer_client, customerId=other_request.customer_id) == []


async def test_engineer_lists_only_jobs_assigned_to_them(session, engineer, engineer_client):
    own_job = await create_service_request(session, status="assigned", engineer=engineer)
    await create_service_request(session, status="assigned")
    await create_service_request(session, status="pending")

    assert await list_references(engineer_client) == [own_job.reference]


async def test_office_lists_every_request_newest_first(session, dispatcher_client):
    older = await create_request_at(session, day_offset=3)
    newer = await create_request_at(session, day_offset=2)

    assert await list_references(dispatcher_client) == [newer, older]


async def test_schedule_order_is_by_date_then_start_time(session, dispatcher_client):
    third = await create_request_at(session, day_offset=3, hour=9)
    second = await create_request_at(session, day_offset=2, hour=14)
    first = await create_request_at(session, day_offset=2, hour=9)

    assert await list_references(dispatcher_client, order="schedule") == [first, second, third]


async def test_latest_order_starts_with_the_last_visit(session, dispatcher_client):
    last_visit = await create_request_at(session, day_offset=3)
    first_visit = await create_request_at(session, day_offset=2)

    assert await list_references(dispatcher_client, order="latest") == [last_visit, first_visit]


async def test_status_filter_accepts_several_statuses(session, dispatcher_client):
    for status in ("pending", "assigned", "completed"):
        await create_service_request(session, status=status)

    page = await get_json(dispatcher_client, "/requests", status=["pending", "completed"])

    assert [item["status"] for item in page["items"]] == ["completed", "pending"]


async def test_date_filter_includes_both_bounds(session, dispatcher_client):
    references = [await create_request_at(session, day_offset=offset) for offset in (1, 2, 3, 4)]

    actual_references = await list_references(
        dispatcher_client, order="schedule", fromDate=get_firm_date(2), toDate=get_firm_date(3)
    )

    assert actual_references == references[1:3]


async def test_unit_filter_omits_other_units_of_the_property(session, customer, customer_client):
    site = await create_property(session, owner=customer)
    unit = await create_unit(session, site=site)
    service_request = await create_service_request(session, unit=unit)
    await create_service_request(session, unit=await create_unit(session, site=site))

    assert await list_references(customer_client, unitId=unit.id) == [service_request.reference]


async def test_contract_filter_omits_other_requests(session, customer, customer_client):
    unit = await create_unit(session, owner=customer)
    contract = await create_contract(session, customer=customer, units=[unit])
    visit = await create_service_request(session, unit=unit, contract_id=contract.id)
    await create_service_request(session, unit=unit)

    assert await list_references(customer_client, contractId=contract.id) == [visit.reference]


async def test_idempotency_key_filter_finds_the_request_that_it_created(
    session, customer, customer_client
):
    body = await build_booking_body(session, customer=customer)
    reference = (await post_booking(customer_client, body, "first-key")).json()["reference"]
    await post_booking(customer_client, body, "second-key")

    assert await list_references(customer_client, idempotencyKey="first-key") == [reference]


@pytest.mark.parametrize("order", ["newest", "schedule", "latest"])
async def test_pages_of_one_slot_contain_each_request_once(session, dispatcher_client, order):
    slot = await create_slot(session)
    expected_ids = [str((await create_service_request(session, slot=slot)).id) for _ in range(3)]

    first_page = await get_json(dispatcher_client, "/requests", order=order, limit=2)
    last_page = await get_json(
        dispatcher_client, "/requests", order=order, limit=2, cursor=first_page["nextCursor"]
    )

    actual_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(actual_ids) == sorted(expected_ids)


async def test_full_last_page_has_no_next_cursor(session, dispatcher_client):
    await create_service_request(session)

    assert (await get_json(dispatcher_client, "/requests", limit=1))["nextCursor"] is None


async def test_new_request_does_not_shift_the_next_page(session, dispatcher_client):
    oldest = await create_service_request(session)
    await create_service_request(session)
    cursor = (await get_json(dispatcher_client, "/requests", limit=1))["nextCursor"]

    await create_service_request(session)

    assert await list_references(dispatcher_client, cursor=cursor) == [oldest.reference]


@pytest.mark.parametrize(
    "parameters", [{"limit": 0}, {"limit": 201}, {"cursor": "abc"}, {"status": "unknown"}]
)
async def test_list_returns_422_for_an_invalid_parameter(customer_client, parameters):
    response = await customer_client.get("/requests", params=parameters)

    assert get_error(response) == (422, "invalid_input")
