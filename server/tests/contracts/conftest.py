import pytest

from coolside.models.service_type import ServiceKind
from coolside.service_types.service import get_built_in_service_type
from tests.factories import create_contract
from tests.helpers import build_booking_body


@pytest.fixture
def add_contract(session, customer, unit):
    """Return a function that creates a contract for the customer's `unit`."""

    async def create_record(**fields):
        return await create_contract(session, customer=customer, units=[unit], **fields)

    return create_record


@pytest.fixture
async def build_visit_body(session, unit):
    service_type = await get_built_in_service_type(session, ServiceKind.CONTRACT_VISIT)

    async def build_body(contract, *, units=(unit,), **fields):
        return await build_booking_body(
            session, units=units, service_type=service_type, contractId=str(contract.id), **fields
        )

    return build_body
