import pytest

from coolside.models.user import Role
from tests.factories import create_user
from tests.helpers import get_error, get_json, list_notification_kinds
from tests.payments.helpers import list_statuses, post_decision, post_withdrawal


@pytest.mark.parametrize("status", ["approved", "declined"])
async def test_decision_sets_the_status(customer_client, job, charge_id, status):
    await post_decision(customer_client, charge_id, status)

    assert await list_statuses(customer_client, job.id, "extraCharges") == [status]


@pytest.mark.parametrize(
    ("status", "expected_kind"),
    [("approved", "job_charge_approved"), ("declined", "job_charge_declined")],
)
async def test_repeated_decision_notifies_the_engineer_once(
    session, engineer, customer_client, charge_id, status, expected_kind
):
    for _ in range(2):
        (await post_decision(customer_client, charge_id, status)).raise_for_status()

    assert await list_notification_kinds(session, engineer) == [expected_kind]


async def test_approved_charge_cannot_be_declined(customer_client, charge_id):
    await post_decision(customer_client, charge_id, "approved")

    response = await post_decision(customer_client, charge_id, "declined")

    assert get_error(response) == (409, "charge_approved")


async def test_withdrawn_charge_cannot_be_approved(customer_client, engineer_client, charge_id):
    await post_withdrawal(engineer_client, charge_id)

    response = await post_decision(customer_client, charge_id, "approved")

    assert get_error(response) == (409, "not_payable")


async def test_decision_returns_403_for_another_customer(session, create_client, charge_id):
    other_client = await create_client(await create_user(session))

    assert get_error(await post_decision(other_client, charge_id, "approved")) == (403, "forbidden")


async def test_withdrawal_notifies_the_customer(session, customer, engineer_client, charge_id):
    await post_withdrawal(engineer_client, charge_id)

    kinds = await list_notification_kinds(session, customer)
    assert kinds == ["charge_proposed", "charge_withdrawn"]


async def test_office_withdraws_an_approved_charge(
    customer_client, dispatcher_client, job, charge_id
):
    await post_decision(customer_client, charge_id, "approved")

    await post_withdrawal(dispatcher_client, charge_id)

    assert await list_statuses(customer_client, job.id, "extraCharges") == ["withdrawn"]


async def test_engineer_cannot_withdraw_a_charge_that_someone_else_proposed(
    session, create_client, dispatcher_client, job, charge_id
):
    next_engineer = await create_user(session, role=Role.ENGINEER)
    body = {"engineerId": str(next_engineer.id)}
    (await dispatcher_client.put(f"/requests/{job.id}/engineer", json=body)).raise_for_status()

    response = await post_withdrawal(await create_client(next_engineer), charge_id)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("filters", [{}, {"status": ["assigned", "in_progress"]}])
async def test_request_with_a_proposed_charge_needs_approval(customer_client, charge_id, filters):
    [item] = (await get_json(customer_client, "/requests", **filters))["items"]

    assert item["needsApproval"] is True


async def test_request_needs_no_approval_after_the_decision(customer_client, charge_id):
    await post_decision(customer_client, charge_id, "approved")

    [item] = (await get_json(customer_client, "/requests"))["items"]
    assert item["needsApproval"] is False
