import asyncio
from datetime import timedelta

import pytest
import time_machine

from coolside.core.clock import get_current_time
from coolside.core.database import lock_record
from coolside.customers.link_codes import hash_code
from coolside.models.service_request import ServiceRequest
from coolside.models.user import LinkCode
from tests.factories import create_contract, create_service_request, create_unit, create_user
from tests.helpers import get_error, get_json, list_records, post_status
from tests.locks import run_until_blocked


@pytest.fixture
async def caller(session):
    return await create_user(session, name="Mrs Rao", auth_subject=None, email=None)


@pytest.fixture
async def code(dispatcher_client, caller):
    response = await dispatcher_client.post(f"/customers/{caller.id}/link-code")
    return response.json()["code"]


async def post_link(client, code):
    return await client.post("/me/link", json={"code": code})


@pytest.mark.parametrize("path", ["/properties", "/requests", "/contracts"])
async def test_link_moves_the_callers_records_to_the_account(
    session, customer_client, caller, code, path
):
    unit = await create_unit(session, owner=caller)
    await create_service_request(session, unit=unit)
    await create_contract(session, customer=caller, units=[unit])

    await post_link(customer_client, code)

    assert len((await get_json(customer_client, path))["items"]) == 1


async def test_link_moves_notifications_as_read(
    session, dispatcher_client, customer_client, caller, code
):
    service_request = await create_service_request(session, customer=caller)
    await post_status(dispatcher_client, service_request.id, "cancelled")

    await post_link(customer_client, code)

    page = await get_json(customer_client, "/notifications")
    assert [item["read"] for item in page["items"]] == [True]


async def test_link_deletes_the_callers_record(dispatcher_client, customer_client, code):
    await post_link(customer_client, code)

    page = await get_json(dispatcher_client, "/customers")
    assert [item["name"] for item in page["items"]] == ["Meera Rao"]


async def test_code_is_accepted_in_lower_case_with_spaces(customer_client, code):
    typed_code = f" {code.lower().replace('-', '  ')} "

    assert (await post_link(customer_client, typed_code)).status_code == 204


@pytest.mark.parametrize("typed_code", ["10AB1CDE", "IOAB–lCDE", "１０ＡＢ-１ＣＤＥ."])
def test_code_typed_with_similar_characters_has_the_same_hash(settings, typed_code):
    assert hash_code(settings, typed_code) == hash_code(settings, "10AB-1CDE")


async def test_only_the_hash_of_the_code_is_stored(session, settings, code):
    [link_code] = await list_records(session, LinkCode)

    assert link_code.code_hash == hash_code(settings, code)
    assert code.replace("-", "") not in link_code.code_hash.upper()


async def test_used_code_is_refused(customer_client, code):
    await post_link(customer_client, code)

    assert get_error(await post_link(customer_client, code)) == (422, "invalid_link_code")


async def test_concurrent_links_admit_one_account(session, create_client, code):
    clients = [await create_client(await create_user(session)) for _ in range(4)]

    responses = await asyncio.gather(*(post_link(client, code) for client in clients))

    assert sorted(response.status_code for response in responses) == [204, 422, 422, 422]


async def test_property_added_to_the_caller_during_a_link_is_refused(
    database, session, dispatcher_client, customer_client, caller, code
):
    service_request = await create_service_request(session, customer=caller)
    body = {
        "ownerId": str(caller.id),
        "label": "Shop",
        "addressText": "5 Cross Road",
        "lat": 12,
        "lng": 77,
    }
    # The link waits for this lock after it has moved the properties.
    await lock_record(session, ServiceRequest, service_request.id)

    link = await run_until_blocked(database, post_link(customer_client, code))
    creation = await run_until_blocked(database, dispatcher_client.post("/properties", json=body))
    await session.rollback()

    assert ((await link).status_code, (await creation).status_code) == (204, 404)


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(days=6, hours=23), 204), (timedelta(days=7, minutes=1), 422)],
)
async def test_code_is_valid_for_seven_days(customer_client, code, age, expected_status):
    with time_machine.travel(get_current_time() + age):
        response = await post_link(customer_client, code)

    assert response.status_code == expected_status


async def test_new_code_revokes_the_previous_one(dispatcher_client, customer_client, caller, code):
    await dispatcher_client.post(f"/customers/{caller.id}/link-code")

    assert get_error(await post_link(customer_client, code)) == (422, "invalid_link_code")


async def test_phone_change_revokes_the_code(dispatcher_client, customer_client, caller, code):
    await dispatcher_client.patch(f"/customers/{caller.id}", json={"phone": "+442079460123"})

    assert get_error(await post_link(customer_client, code)) == (422, "invalid_link_code")


async def test_sixth_attempt_returns_429_even_with_the_right_code(customer_client, code):
    for _ in range(5):
        await post_link(customer_client, "UUUU-UUUU")

    assert get_error(await post_link(customer_client, code)) == (429, "rate_limited")


async def test_code_for_a_customer_with_an_account_returns_409(dispatcher_client, customer):
    response = await dispatcher_client.post(f"/customers/{customer.id}/link-code")

    assert get_error(response) == (409, "customer_has_account")


async def test_account_pending_deletion_cannot_link(session, create_client, code):
    client = await create_client(
        await create_user(session, deletion_requested_at=get_current_time())
    )

    assert get_error(await post_link(client, code)) == (409, "deletion_pending")


async def test_deletion_request_revokes_the_code(manager_client, customer_client, caller, code):
    await manager_client.put(f"/deletion-requests/{caller.id}")

    assert get_error(await post_link(customer_client, code)) == (422, "invalid_link_code")


async def test_link_does_not_deadlock_with_the_cancellation_of_a_follow_up(
    database, session, customer_client, caller, code
):
    original = await create_service_request(session, customer=caller, status="completed")
    follow_up = await create_service_request(session, customer=caller, follow_up_of_id=original.id)
    await lock_record(session, ServiceRequest, follow_up.id)

    link = await run_until_blocked(database, post_link(customer_client, code))
    await lock_record(session, ServiceRequest, original.id)
    await session.rollback()

    assert (await link).status_code == 204
