import asyncio

import pytest

from coolside.core.clock import get_current_time
from coolside.models.user import Role, User
from coolside.users.service import change_role
from tests.factories import create_service_request, create_user
from tests.helpers import get_error, list_records


async def put_role(client, user, role):
    return await client.put(f"/users/{user.id}/role", json={"role": role})


async def test_role_change_applies_to_an_existing_session(
    manager_client, customer, customer_client
):
    await put_role(manager_client, customer, "dispatcher")

    assert (await customer_client.get("/dispatch/jobs")).status_code == 200


async def test_dispatcher_cannot_change_a_role(dispatcher_client, dispatcher):
    assert (await put_role(dispatcher_client, dispatcher, "manager")).status_code == 403


async def test_last_manager_cannot_change_their_own_role(manager_client, manager):
    assert get_error(await put_role(manager_client, manager, "customer")) == (409, "last_manager")


async def test_last_manager_can_save_their_role_unchanged(manager_client, manager):
    assert (await put_role(manager_client, manager, "manager")).status_code == 200


async def test_manager_pending_deletion_does_not_count_as_another_manager(
    session, manager_client, manager
):
    await create_user(session, role=Role.MANAGER, deletion_requested_at=get_current_time())

    assert get_error(await put_role(manager_client, manager, "customer")) == (409, "last_manager")


async def test_concurrent_demotions_of_every_manager_leave_one(database, session):
    managers = [await create_user(session, role=Role.MANAGER) for _ in range(4)]
    barrier = asyncio.Barrier(len(managers))

    async def demote_manager(manager):
        async with database.open_session() as own_session:
            await own_session.connection()
            await barrier.wait()
            await change_role(own_session, user_id=manager.id, role=Role.CUSTOMER)

    await asyncio.gather(*map(demote_manager, managers), return_exceptions=True)

    assert len(await list_records(session, User, role=Role.MANAGER)) == 1


@pytest.mark.parametrize("status", ["assigned", "on_the_way", "in_progress"])
async def test_engineer_with_an_open_job_keeps_the_role(session, manager_client, engineer, status):
    await create_service_request(session, status=status, engineer=engineer)

    response = await put_role(manager_client, engineer, "dispatcher")

    assert get_error(response) == (409, "engineer_has_open_jobs")


async def test_engineer_with_only_past_jobs_can_lose_the_role(session, manager_client, engineer):
    await create_service_request(session, status="completed", engineer=engineer)

    assert (await put_role(manager_client, engineer, "customer")).json()["role"] == "customer"


async def test_caller_without_an_account_cannot_get_a_staff_role(session, manager_client):
    caller = await create_user(session, auth_subject=None)

    response = await put_role(manager_client, caller, "engineer")

    assert get_error(response) == (409, "user_has_no_account")


async def test_account_pending_deletion_cannot_get_a_staff_role(session, manager_client):
    user = await create_user(session, deletion_requested_at=get_current_time())

    assert get_error(await put_role(manager_client, user, "manager")) == (409, "deletion_pending")
