import pytest

from tests.factories import create_service_request
from tests.payments.helpers import post_charge


@pytest.fixture
async def job(session, customer, engineer):
    return await create_service_request(
        session, customer=customer, engineer=engineer, status="in_progress"
    )


@pytest.fixture
async def charge_id(engineer_client, job):
    """A proposed charge of 600."""
    return (await post_charge(engineer_client, job.id)).raise_for_status().json()["id"]
