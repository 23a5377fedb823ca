from datetime import date

import pytest

from tests.factories import create_contract, create_service_request, create_user, get_firm_date
from tests.helpers import get_error, get_json


async def list_contract_ids(client, **parameters):
    return [item["id"] for item in (await get_json(client, "/contracts", **parameters))["items"]]


async def test_customer_lists_only_their_contracts(session, customer_client, add_contract):
    contract = await add_contract()
    await create_contract(session, customer=await create_user(session), units=[])

    assert await list_contract_ids(customer_client) == [str(contract.id)]


async def test_customer_cannot_open_another_customers_contract(session, customer_client):
    contract = await create_contract(session, customer=await create_user(session), units=[])

    assert get_error(await customer_client.get(f"/contracts/{contract.id}")) == (403, "forbidden")


@pytest.mark.parametrize(("day_offset", "expected_status"), [(0, "active"), (-1, "expired")])
async def test_contract_expires_after_its_end_date(
    customer_client, add_contract, day_offset, expected_status
):
    contract = await add_contract(end_date=get_firm_date(day_offset))

    detail = await get_json(customer_client, f"/contracts/{contract.id}")

    assert detail["status"] == expected_status


@pytest.mark.parametrize(
    ("visits_used", "expected_date"),
    [(0, "2101-01-01"), (1, "2101-04-02"), (2, "2101-07-02"), (3, "2101-10-01"), (4, None)],
)
async def test_visits_fall_due_at_even_intervals(
    customer_client, add_contract, visits_used, expected_date
):
    contract = await add_contract(
        start_date=date(2101, 1, 1), end_date=date(2101, 12, 31), visits_used=visits_used
    )

    detail = await get_json(customer_client, f"/contracts/{contract.id}")

    assert detail["nextVisitDueDate"] == expected_date


async def test_due_filter_omits_contracts_whose_due_visit_is_done_or_scheduled(
    session, unit, manager_client, add_contract
):
    due_contract = await add_contract()
    await add_contract(visits_used=1)
    await create_service_request(session, unit=unit, contract_id=(await add_contract()).id)

    assert await list_contract_ids(manager_client, filter="due") == [str(due_contract.id)]


async def test_ending_filter_lists_contracts_that_end_within_30_days(manager_client, add_contract):
    ending_contract = await add_contract(end_date=get_firm_date(30))
    await add_contract(end_date=get_firm_date(31))
    await add_contract(end_date=get_firm_date(-1))

    assert await list_contract_ids(manager_client, filter="ending") == [str(ending_contract.id)]


async def test_ending_filter_omits_a_renewed_contract(manager_client, add_contract):
    contract = await add_contract(end_date=get_firm_date(10))

    await manager_client.post(f"/contracts/{contract.id}/renewal")

    assert await list_contract_ids(manager_client, filter="ending") == []


@pytest.mark.parametrize("search", ["rao meera", "098450 12345"])
async def test_search_finds_a_contract_by_name_or_phone(
    session, manager_client, add_contract, search
):
    contract = await add_contract()
    other_customer = await create_user(session, phone="+919900000000")
    await create_contract(session, customer=other_customer, units=[])

    assert await list_contract_ids(manager_client, search=search) == [str(contract.id)]
