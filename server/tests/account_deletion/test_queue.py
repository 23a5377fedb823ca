import pytest

from coolside.models.extra_charge import ExtraCharge
from coolside.models.user import Role
from tests.account_deletion.helpers import erase_account, post_erasure
from tests.factories import create_contract, create_service_request, create_user, save_record
from tests.helpers import get_booked_count, get_error, get_json, pay_request


async def list_queue(client):
    return (await get_json(client, "/deletion-requests"))["items"]


async def test_deletion_request_revokes_every_session(customer, customer_client, create_client):
    other_phone_client = await create_client(customer)

    await customer_client.post("/me/deletion")

    assert get_error(await other_phone_client.get("/me")) == (401, "unauthorized")


async def test_queue_names_what_processing_will_affect(
    session, customer, engineer, customer_client, manager_client
):
    await create_service_request(session, customer=customer, status="pending")
    await create_service_request(session, customer=customer, status="assigned")
    job = await create_service_request(session, customer=customer, status="in_progress")
    await save_record(
        session, ExtraCharge(request_id=job.id, lines=[], total=600, proposed_by_id=engineer.id)
    )
    await create_contract(session, customer=customer, units=[])

    await customer_client.post("/me/deletion")

    [entry] = await list_queue(manager_client)
    assert (
        entry.items()
        >= {
            "name": "Meera Rao",
            "cancellableRequestCount": 2,
            "blockingRequestCount": 1,
            "activeContractCount": 1,
            "unpaidChargeTotal": 600,
        }.items()
    )


async def test_customer_withdraws_after_signing_in_again(
    customer, customer_client, create_client, manager_client
):
    await customer_client.post("/me/deletion")

    await (await create_client(customer)).delete("/me/deletion")

    assert await list_queue(manager_client) == []


async def test_withdrawn_request_cannot_be_processed(customer, customer_client, manager_client):
    await customer_client.post("/me/deletion")
    await manager_client.delete(f"/deletion-requests/{customer.id}")

    response = await manager_client.post(f"/deletion-requests/{customer.id}/process")

    assert get_error(response) == (409, "deletion_not_requested")


async def test_last_manager_cannot_request_deletion(manager_client):
    assert get_error(await manager_client.post("/me/deletion")) == (409, "last_manager")


async def test_manager_awaiting_deletion_does_not_count_as_another_manager(session, manager_client):
    other_manager = await create_user(session, role=Role.MANAGER)
    await manager_client.put(f"/deletion-requests/{other_manager.id}")

    assert get_error(await manager_client.post("/me/deletion")) == (409, "last_manager")


async def test_engineer_with_open_jobs_cannot_request_deletion(session, engineer, engineer_client):
    await create_service_request(session, status="assigned", engineer=engineer)

    assert get_error(await engineer_client.post("/me/deletion")) == (409, "engineer_has_open_jobs")


@pytest.mark.parametrize("status", ["pending_payment", "on_the_way", "in_progress"])
async def test_processing_is_refused_and_changes_nothing_while_a_request_blocks_it(
    session, customer, manager_client, status
):
    await create_service_request(session, customer=customer, status=status)
    upcoming = await create_service_request(session, customer=customer, status="pending")

    response = await post_erasure(manager_client, customer)

    assert get_error(response) == (409, "deletion_blocked")
    assert await get_booked_count(session, upcoming.slot_id) == 1


async def test_processing_cancels_and_refunds_an_upcoming_request(
    session, gateway, customer, customer_client, manager_client
):
    upcoming = await create_service_request(session, customer=customer, status="pending_payment")
    await pay_request(customer_client, gateway, upcoming.id)

    await erase_account(manager_client, customer)

    detail = await get_json(manager_client, f"/requests/{upcoming.id}")
    assert (detail["status"], detail["payments"][0]["status"]) == ("cancelled", "refunded")


async def test_processing_cancels_contracts(session, customer, manager_client):
    contract = await create_contract(session, customer=customer, units=[])

    await erase_account(manager_client, customer)

    assert (await get_json(manager_client, f"/contracts/{contract.id}"))["status"] == "cancelled"


async def test_processed_request_leaves_the_queue(customer, manager_client):
    await erase_account(manager_client, customer)

    assert await list_queue(manager_client) == []


async def test_repeated_processing_sends_one_confirmation(customer, manager_client, mail_sender):
    await erase_account(manager_client, customer)

    response = await manager_client.post(f"/deletion-requests/{customer.id}/process")

    assert response.status_code == 204
    assert [message["To"].addresses[0].addr_spec for message in mail_sender.messages] == [
        customer.email
    ]
