import pytest

from coolside.models.contract import Contract
from coolside.models.service_type import ServiceKind
from coolside.service_types.service import get_built_in_service_type
from tests.factories import create_contract, create_service_request
from tests.helpers import (
    build_booking_body,
    get_error,
    get_json,
    list_records,
    post_booking,
    post_status,
)


@pytest.fixture
async def missed_visit(session, unit):
    return await create_service_request(
        session, status="completed", unit=unit, outcome="no_access", needs_follow_up=True
    )


@pytest.fixture
def book_follow_up(session, dispatcher_client, unit):
    async def post_follow_up(original, **fields):
        body = await build_booking_body(
            session,
            units=[unit],
            service_type=await get_built_in_service_type(session, ServiceKind.FOLLOW_UP),
            followUpOfId=str(original.id),
            **fields,
        )
        return await post_booking(dispatcher_client, body)

    return post_follow_up


@pytest.mark.parametrize(
    ("outcome", "expected"),
    [
        ("resolved", False),
        ("follow_up_required", True),
        ("no_access", True),
        ("customer_cancelled", True),
    ],
)
async def test_every_outcome_but_resolved_needs_a_follow_up(
    session, engineer, engineer_client, outcome, expected
):
    job = await create_service_request(session, status="in_progress", engineer=engineer)

    response = await post_status(
        engineer_client, job.id, "completed", workNotes="Checked.", outcome=outcome
    )

    assert response.json()["needsFollowUp"] is expected


async def test_follow_up_is_free_and_pending(book_follow_up, missed_visit):
    follow_up = (await book_follow_up(missed_visit)).json()

    assert (follow_up["total"], follow_up["status"]) == (0, "pending")


async def test_follow_up_is_linked_from_the_original(
    dispatcher_client, book_follow_up, missed_visit
):
    follow_up = (await book_follow_up(missed_visit)).json()

    original = await get_json(dispatcher_client, f"/requests/{missed_visit.id}")

    assert (original["followUpId"], original["needsFollowUp"]) == (follow_up["id"], False)


async def test_second_follow_up_returns_409(book_follow_up, missed_visit):
    await book_follow_up(missed_visit)

    assert get_error(await book_follow_up(missed_visit)) == (409, "follow_up_not_allowed")


async def test_follow_up_of_an_open_request_returns_409(session, book_follow_up, unit):
    open_job = await create_service_request(session, status="in_progress", unit=unit)

    assert get_error(await book_follow_up(open_job)) == (409, "follow_up_not_allowed")


async def test_follow_up_at_another_property_returns_409(session, book_follow_up, customer):
    other_job = await create_service_request(session, status="completed", customer=customer)

    assert get_error(await book_follow_up(other_job)) == (409, "follow_up_not_allowed")


async def test_follow_up_with_a_contract_returns_422(
    session, customer, unit, book_follow_up, missed_visit
):
    contract = await create_contract(session, customer=customer, units=[unit])

    response = await book_follow_up(missed_visit, contractId=str(contract.id))

    assert get_error(response) == (422, "invalid_input")


async def test_original_needs_a_follow_up_again_when_its_follow_up_is_cancelled(
    dispatcher_client, book_follow_up, missed_visit
):
    follow_up = (await book_follow_up(missed_visit)).json()

    await post_status(dispatcher_client, follow_up["id"], "cancelled")

    original = await get_json(dispatcher_client, f"/requests/{missed_visit.id}")
    assert (original["followUpId"], original["needsFollowUp"]) == (None, True)


async def test_dismissal_clears_needs_follow_up(dispatcher_client, missed_visit):
    await dispatcher_client.post(f"/requests/{missed_visit.id}/follow-up-dismissal")

    original = await get_json(dispatcher_client, f"/requests/{missed_visit.id}")
    assert original["needsFollowUp"] is False


async def test_missed_contract_visit_and_its_follow_up_use_one_visit(
    session, customer, engineer, dispatcher_client, engineer_client, book_follow_up, unit
):
    contract = await create_contract(session, customer=customer, units=[unit])
    visit = await create_service_request(
        session, status="in_progress", unit=unit, engineer=engineer, contract_id=contract.id
    )
    await post_status(engineer_client, visit.id, "completed", workNotes="Out.", outcome="no_access")
    follow_up_id = (await book_follow_up(visit)).json()["id"]
    await post_status(dispatcher_client, follow_up_id, "assigned", engineerId=str(engineer.id))

    for status in ("on_the_way", "in_progress", "completed"):
        response = await post_status(engineer_client, follow_up_id, status, workNotes="Cleaned.")
        response.raise_for_status()

    assert [record.visits_used for record in await list_records(session, Contract)] == [1]
