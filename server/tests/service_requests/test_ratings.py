import pytest

from tests.factories import create_service_request
from tests.helpers import get_error, get_json


@pytest.fixture
async def job(session, customer):
    return await create_service_request(session, status="completed", customer=customer)


async def post_rating(client, job, rating, **fields):
    return await client.post(f"/requests/{job.id}/rating", json={"rating": rating, **fields})


@pytest.mark.parametrize(
    ("comment", "expected_comment"), [(" Very tidy. ", "Very tidy."), ("  ", None)]
)
async def test_rating_is_stored_with_its_trimmed_comment(
    customer_client, job, comment, expected_comment
):
    await post_rating(customer_client, job, 4, comment=comment)

    detail = await get_json(customer_client, f"/requests/{job.id}")
    assert (detail["rating"], detail["ratingComment"]) == (4, expected_comment)


async def test_second_rating_returns_409(customer_client, job):
    await post_rating(customer_client, job, 4)

    assert get_error(await post_rating(customer_client, job, 5)) == (409, "not_rateable")


async def test_retry_of_the_same_rating_succeeds(customer_client, job):
    await post_rating(customer_client, job, 4)

    assert (await post_rating(customer_client, job, 4)).status_code == 204


@pytest.mark.parametrize("status", ["in_progress", "cancelled"])
async def test_rating_returns_409_unless_completed(session, customer, customer_client, status):
    job = await create_service_request(session, status=status, customer=customer)

    assert get_error(await post_rating(customer_client, job, 4)) == (409, "not_rateable")


@pytest.mark.parametrize("rating", [0, 6, 4.5, True])
async def test_rating_returns_422_unless_an_integer_from_1_to_5(customer_client, job, rating):
    assert get_error(await post_rating(customer_client, job, rating)) == (422, "invalid_input")


async def test_rating_returns_403_for_another_customers_job(session, customer_client):
    job = await create_service_request(session, status="completed")

    assert get_error(await post_rating(customer_client, job, 4)) == (403, "forbidden")
