import asyncio
from uuid import uuid4

import pytest

from coolside.models.payment import RefundStatus
from coolside.models.service_request import RequestStatus
from tests.helpers import get_error
from tests.payments.helpers import list_statuses, sum_balances


async def post_refund(client, payment, amount, idempotency_key=None):
    return await client.post(
        f"/payments/{payment['id']}/refunds",
        json={"amount": amount},
        headers={"Idempotency-Key": idempotency_key or uuid4().hex},
    )


@pytest.fixture
async def job_payment(session, service_request, paid_payment):
    """The payment of 700 for a completed job."""
    service_request.status = RequestStatus.COMPLETED
    await session.commit()
    return paid_payment


@pytest.mark.parametrize(
    ("amounts", "expected_balance", "expected_status"),
    [([200], 500, "paid"), ([700], 0, "refunded"), ([200, 500], 0, "refunded")],
)
async def test_completed_job_is_refunded_in_full_or_in_part(
    gateway, manager_client, job_payment, amounts, expected_balance, expected_status
):
    for amount in amounts:
        await post_refund(manager_client, job_payment, amount)

    statuses = await list_statuses(manager_client, job_payment["requestId"], "payments")
    assert (sum_balances(gateway, job_payment), statuses) == (expected_balance, [expected_status])


async def test_repeated_idempotency_key_refunds_once(gateway, manager_client, job_payment):
    await post_refund(manager_client, job_payment, 200, "key")

    response = await post_refund(manager_client, job_payment, 200, "key")

    assert (response.status_code, sum_balances(gateway, job_payment)) == (204, 500)


async def test_idempotency_key_with_another_amount_returns_409(manager_client, job_payment):
    await post_refund(manager_client, job_payment, 200, "key")

    response = await post_refund(manager_client, job_payment, 300, "key")

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_concurrent_refunds_cannot_exceed_the_payment(manager_client, job_payment):
    responses = await asyncio.gather(
        *(post_refund(manager_client, job_payment, 400) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [204, 409, 409]


async def test_failed_refund_counts_against_the_remainder(gateway, manager_client, job_payment):
    gateway.new_refund_status = RefundStatus.FAILED
    await post_refund(manager_client, job_payment, 500)

    response = await post_refund(manager_client, job_payment, 201)

    assert get_error(response) == (409, "refund_too_large")


async def test_refund_returns_409_before_the_job_is_completed(manager_client, paid_payment):
    response = await post_refund(manager_client, paid_payment, 200)

    assert get_error(response) == (409, "not_refundable")


@pytest.mark.parametrize("amount", [0, -1, 1.5])
async def test_refund_returns_422_unless_the_amount_is_a_positive_integer(
    manager_client, paid_payment, amount
):
    assert (await post_refund(manager_client, paid_payment, amount)).status_code == 422
