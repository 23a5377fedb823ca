import pytest

from coolside.core.clock import get_current_time
from coolside.models.extra_charge import ExtraCharge
from coolside.models.payment import RefundStatus
from tests.factories import (
    create_contract,
    create_service_type,
    create_slot,
    create_user,
    get_firm_date,
    save_record,
)
from tests.helpers import get_json
from tests.reports.factories import create_payment, create_refund, create_visit

PATH = "/reports/overview"


async def test_new_firm_has_nothing_set_up(manager_client):
    assert await get_json(manager_client, PATH) == {
        "hasServiceTypes": False,
        "hasSlots": False,
        "hasEngineers": False,
        "endingContractCount": 0,
        "refundToReviewCount": 0,
        "unpaidChargeCount": 0,
        "deletionRequestCount": 0,
    }


@pytest.mark.usefixtures("engineer")
async def test_firm_is_set_up_with_a_service_a_slot_and_an_engineer(session, manager_client):
    await create_service_type(session)
    await create_slot(session)

    overview = await get_json(manager_client, PATH)

    assert [overview[key] for key in ("hasServiceTypes", "hasSlots", "hasEngineers")] == [True] * 3


async def test_overview_counts_ending_contracts(session, customer, manager_client):
    await create_contract(session, customer=customer, units=[], end_date=get_firm_date(10))
    await create_contract(session, customer=customer, units=[])

    assert (await get_json(manager_client, PATH))["endingContractCount"] == 1


async def test_overview_omits_refunds_that_the_gateway_still_handles(session, manager_client):
    payment = await create_payment(session, await create_visit(session), 700)
    await create_refund(session, payment, 100, refunded=None, status=RefundStatus.FAILED)
    await create_refund(session, payment, 100, refunded=None, attempt_due_at=get_current_time())
    await create_refund(session, payment, 100)

    assert (await get_json(manager_client, PATH))["refundToReviewCount"] == 1


async def test_overview_counts_unpaid_charges(session, engineer, manager_client):
    visit = await create_visit(session)
    fields = {"request_id": visit.id, "lines": [], "total": 600, "proposed_by_id": engineer.id}
    await save_record(session, ExtraCharge(**fields))
    await save_record(session, ExtraCharge(**fields, is_due=False))

    assert (await get_json(manager_client, PATH))["unpaidChargeCount"] == 1


async def test_overview_counts_unprocessed_deletion_requests(session, manager_client):
    now = get_current_time()
    await create_user(session, deletion_requested_at=now)
    await create_user(session, deletion_requested_at=now, erased_at=now)

    assert (await get_json(manager_client, PATH))["deletionRequestCount"] == 1
