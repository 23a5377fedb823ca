import asyncio

import pytest

from coolside.models.service_request import ServiceRequest
from coolside.models.service_type import ServiceKind
from coolside.service_types.service import get_built_in_service_type
from tests.factories import (
    create_property,
    create_service_request,
    create_service_type,
    create_unit,
    create_user,
)
from tests.helpers import (
    build_booking_body,
    get_booked_count,
    get_error,
    get_json,
    list_records,
    post_booking,
)


async def test_quote_is_base_price_per_unit_plus_visit_charge(session, customer, customer_client):
    site = await create_property(session, owner=customer)
    units = [await create_unit(session, site=site) for _ in range(2)]
    body = await build_booking_body(session, units=units)

    quote = (await customer_client.post("/quotes", json=body)).json()

    assert [line["amount"] for line in quote["priceLines"]] == [1000, 200]
    assert quote["total"] == 1200


async def test_create_request_awaits_payment_and_holds_the_slot(session, customer, customer_client):
    body = await build_booking_body(session, customer=customer)

    response = await post_booking(customer_client, body)

    assert (response.status_code, response.json()["status"]) == (201, "pending_payment")
    assert await get_booked_count(session, body["slotId"]) == 1


async def test_create_request_is_pending_when_total_is_zero(session, customer, customer_client):
    service_type = await create_service_type(session, base_price=0, visit_charge=0)
    body = await build_booking_body(session, customer=customer, service_type=service_type)

    assert (await post_booking(customer_client, body)).json()["status"] == "pending"


async def test_timestamps_are_in_the_firm_time_zone(session, customer, customer_client):
    body = await build_booking_body(session, customer=customer)

    assert (await post_booking(customer_client, body)).json()["createdAt"].endswith("+05:30")


async def test_create_request_returns_409_when_price_changed(session, customer, customer_client):
    body = await build_booking_body(session, customer=customer, expectedTotal=600)

    assert get_error(await post_booking(customer_client, body)) == (409, "price_changed")


async def test_request_keeps_its_price_when_the_service_price_rises(
    session, customer, customer_client, manager_client
):
    service_request = await create_service_request(session, customer=customer)

    path = f"/service-types/{service_request.service_type_id}"
    (await manager_client.patch(path, json={"basePrice": 900})).raise_for_status()

    assert (await get_json(customer_client, f"/requests/{service_request.id}"))["total"] == 700


async def test_repeated_idempotency_key_books_once(session, customer, customer_client):
    body = await build_booking_body(session, customer=customer)

    responses = await asyncio.gather(
        *(post_booking(customer_client, body, "key") for _ in range(3))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert await get_booked_count(session, body["slotId"]) == 1


async def test_idempotency_key_with_another_body_returns_409(session, customer, customer_client):
    body = await build_booking_body(session, customer=customer)
    await post_booking(customer_client, body, "key")

    response = await post_booking(
        customer_client, body | {"description": "It is noisy too."}, "key"
    )

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_two_customers_can_use_the_same_idempotency_key(session, create_client):
    for _ in range(2):
        customer = await create_user(session)
        body = await build_booking_body(session, customer=customer)
        await post_booking(await create_client(customer), body, "key")

    assert len(await list_records(session, ServiceRequest)) == 2


async def test_fourth_unpaid_request_returns_409(session, customer, customer_client):
    for _ in range(3):
        await create_service_request(session, customer=customer, status="pending_payment")
    body = await build_booking_body(session, customer=customer)

    assert get_error(await post_booking(customer_client, body)) == (409, "too_many_unpaid_requests")


async def test_create_request_returns_403_for_another_customers_unit(
    session, customer, customer_client
):
    units = [await create_unit(session, owner=customer), await create_unit(session)]
    body = await build_booking_body(session, units=units)

    assert get_error(await post_booking(customer_client, body)) == (403, "forbidden")


async def test_create_request_returns_422_when_units_span_properties(
    session, customer, customer_client
):
    units = [await create_unit(session, owner=customer) for _ in range(2)]
    body = await build_booking_body(session, units=units)

    assert get_error(await post_booking(customer_client, body)) == (422, "invalid_units")


async def test_create_request_returns_409_when_service_is_inactive(
    session, customer, customer_client
):
    service_type = await create_service_type(session, active=False)
    body = await build_booking_body(session, customer=customer, service_type=service_type)

    assert get_error(await post_booking(customer_client, body)) == (409, "service_unavailable")


@pytest.mark.parametrize(
    ("description", "expected_status"),
    [("  too short  ", 422), ("🥶" * 10, 201), ("🥶" * 1000, 201), ("x" * 1001, 422)],
    ids=["9 after trimming", "10 code points", "1000 code points", "1001"],
)
async def test_description_length_counts_code_points_after_trimming(
    session, customer, customer_client, description, expected_status
):
    body = await build_booking_body(session, customer=customer, description=description)

    assert (await post_booking(customer_client, body)).status_code == expected_status


async def test_refused_photo_leaves_the_slot_free(session, customer, customer_client):
    body = await build_booking_body(session, customer=customer, photoKeys=["0" * 32])

    assert get_error(await post_booking(customer_client, body)) == (422, "photo_unavailable")
    assert await get_booked_count(session, body["slotId"]) == 0


@pytest.mark.parametrize("kind", [ServiceKind.FOLLOW_UP, ServiceKind.PAY_ON_SITE])
async def test_customer_cannot_book_a_zero_priced_built_in_service(
    session, customer, customer_client, kind
):
    service_type = await get_built_in_service_type(session, kind)
    body = await build_booking_body(session, customer=customer, service_type=service_type)

    assert get_error(await post_booking(customer_client, body)) == (403, "forbidden")


@pytest.mark.parametrize(
    "kind", [ServiceKind.CONTRACT_VISIT, ServiceKind.FOLLOW_UP, ServiceKind.PAY_ON_SITE]
)
async def test_built_in_service_booked_as_a_standard_one_returns_422(
    session, dispatcher_client, kind
):
    service_type = await get_built_in_service_type(session, kind)
    body = await build_booking_body(session, service_type=service_type)

    assert get_error(await post_booking(dispatcher_client, body)) == (422, "invalid_input")


async def test_customer_cannot_choose_to_pay_on_site(session, customer, customer_client):
    body = await build_booking_body(session, customer=customer, isPaidOnSite=True)

    assert get_error(await post_booking(customer_client, body)) == (403, "forbidden")


async def test_pay_on_site_is_pending_with_a_zero_total(session, dispatcher_client):
    body = await build_booking_body(session, isPaidOnSite=True)

    detail = (await post_booking(dispatcher_client, body)).json()

    assert (detail["status"], detail["total"]) == ("pending", 0)


async def test_pay_on_site_names_the_quoted_service(session, dispatcher_client):
    body = await build_booking_body(session, isPaidOnSite=True)

    assert (await post_booking(dispatcher_client, body)).json()["service"]["name"] == "AC repair"


async def test_pay_on_site_attaches_the_quote_as_an_approved_charge(session, dispatcher_client):
    body = await build_booking_body(session, isPaidOnSite=True)

    [charge] = (await post_booking(dispatcher_client, body)).json()["extraCharges"]

    assert (charge["status"], charge["total"], charge["isPaid"]) == ("approved", 700, False)


async def test_create_request_returns_422_when_units_are_not_at_property_id(
    session, customer, unit, customer_client
):
    body = await build_booking_body(session, customer=customer, propertyId=str(unit.property_id))

    assert get_error(await post_booking(customer_client, body)) == (422, "invalid_units")
