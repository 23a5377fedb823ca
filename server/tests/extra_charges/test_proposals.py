import asyncio

import pytest

from tests.factories import create_service_request
from tests.helpers import get_error, list_notification_kinds
from tests.payments.helpers import CHARGE_LINES, get_detail, list_statuses, post_charge


async def test_total_is_the_sum_of_the_lines(engineer_client, job):
    charge = (await post_charge(engineer_client, job.id)).json()

    assert ([line["amount"] for line in charge["lines"]], charge["total"]) == ([450, 150], 600)


async def test_customer_sees_the_note_and_the_engineers_first_name(
    customer_client, engineer_client, job
):
    await post_charge(engineer_client, job.id, note=" The pipe is cracked. ")

    [charge] = (await get_detail(customer_client, job.id))["extraCharges"]
    assert (charge["note"], charge["proposedByName"]) == ("The pipe is cracked.", "Arun")


async def test_proposal_notifies_the_customer(session, customer, charge_id):
    assert await list_notification_kinds(session, customer) == ["charge_proposed"]


async def test_repeated_idempotency_key_proposes_once(engineer_client, job):
    responses = await asyncio.gather(
        *(post_charge(engineer_client, job.id, "key") for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert await list_statuses(engineer_client, job.id, "extraCharges") == ["proposed"]


async def test_idempotency_key_with_other_lines_returns_409(engineer_client, job):
    await post_charge(engineer_client, job.id, "key")

    response = await post_charge(engineer_client, job.id, "key", lines=CHARGE_LINES[:1])

    assert get_error(response) == (409, "idempotency_key_reused")


@pytest.mark.parametrize("status", ["assigned", "on_the_way", "completed"])
async def test_proposal_returns_409_unless_the_job_is_in_progress(
    session, engineer, engineer_client, status
):
    other_job = await create_service_request(session, engineer=engineer, status=status)

    response = await post_charge(engineer_client, other_job.id)

    assert get_error(response) == (409, "job_not_in_progress")


async def test_proposal_returns_403_for_another_engineers_job(session, engineer_client):
    other_job = await create_service_request(session, status="in_progress")

    assert get_error(await post_charge(engineer_client, other_job.id)) == (403, "forbidden")


async def test_21st_charge_of_a_job_returns_409(engineer_client, job):
    for _ in range(20):
        (await post_charge(engineer_client, job.id)).raise_for_status()

    assert get_error(await post_charge(engineer_client, job.id)) == (409, "too_many_charges")


@pytest.mark.parametrize(
    "lines",
    [
        [],
        [{"label": "Pipe", "unitPrice": 1}] * 21,
        [{"label": " ", "unitPrice": 1}],
        [{"label": "Pipe", "unitPrice": 0}],
        [{"label": "Pipe", "unitPrice": 1, "quantity": 0}],
        [{"label": "Pipe", "unitPrice": 10_000_000_000, "quantity": 2}],
    ],
)
async def test_proposal_returns_422_for_invalid_lines(engineer_client, job, lines):
    response = await post_charge(engineer_client, job.id, lines=lines)

    assert get_error(response) == (422, "invalid_input")
