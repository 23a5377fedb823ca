import asyncio
from datetime import date

import pytest

from coolside.core.clock import get_current_time
from tests.factories import create_contract, create_service_request, create_unit, get_firm_date
from tests.helpers import get_error, get_json


@pytest.fixture
def terms(customer, unit):
    return {
        "customerId": str(customer.id),
        "unitIds": [str(unit.id)],
        "startDate": "2027-06-01",
        "visitsIncluded": 4,
    }


@pytest.fixture
async def booked_contract(session, unit, add_contract):
    """A contract with 1 of 4 visits used, and another scheduled in two days."""
    contract = await add_contract(visits_used=1)
    await create_service_request(session, unit=unit, contract_id=contract.id)
    return contract


@pytest.mark.parametrize(
    ("start_date", "expected_end_date"),
    [
        ("2027-06-01", "2028-05-31"),
        ("2027-01-01", "2027-12-31"),
        ("2027-03-01", "2028-02-29"),
        ("2028-02-29", "2029-02-28"),
    ],
)
async def test_contract_without_end_date_lasts_one_year(
    manager_client, terms, start_date, expected_end_date
):
    response = await manager_client.post("/contracts", json=terms | {"startDate": start_date})

    assert response.json()["endDate"] == expected_end_date


async def test_create_contract_keeps_the_opening_visits_used(manager_client, terms):
    response = await manager_client.post("/contracts", json=terms | {"visitsUsed": 3})

    assert response.json()["visitsUsed"] == 3


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"endDate": "2027-05-31"}, (422, "invalid_period")),
        ({"visitsUsed": 5}, (409, "too_few_visits")),
        ({"visitsIncluded": 0}, (422, "invalid_input")),
        ({"unitIds": []}, (422, "invalid_input")),
    ],
)
async def test_create_contract_refuses_invalid_terms(manager_client, terms, fields, expected_error):
    assert get_error(await manager_client.post("/contracts", json=terms | fields)) == expected_error


async def test_create_contract_refuses_another_customers_unit(session, manager_client, terms):
    unit_ids = [str((await create_unit(session)).id)]

    response = await manager_client.post("/contracts", json=terms | {"unitIds": unit_ids})

    assert get_error(response) == (422, "invalid_units")


async def test_edit_changes_only_the_fields_sent(manager_client, booked_contract):
    response = await manager_client.patch(
        f"/contracts/{booked_contract.id}", json={"visitsIncluded": 2}
    )

    assert (response.json()["visitsIncluded"], response.json()["visitsUsed"]) == (2, 1)


async def test_edit_is_refused_when_it_sets_status_cancelled(manager_client, booked_contract):
    response = await manager_client.patch(
        f"/contracts/{booked_contract.id}", json={"status": "cancelled"}
    )

    assert get_error(response) == (422, "invalid_input")


async def test_edit_is_refused_when_an_open_visit_exceeds_the_visits(
    manager_client, booked_contract
):
    response = await manager_client.patch(
        f"/contracts/{booked_contract.id}", json={"visitsIncluded": 1}
    )

    assert get_error(response) == (409, "too_few_visits")


async def test_edit_is_refused_when_an_open_visit_leaves_the_period(
    manager_client, booked_contract
):
    body = {"endDate": str(get_firm_date())}

    response = await manager_client.patch(f"/contracts/{booked_contract.id}", json=body)

    assert get_error(response) == (409, "open_visit_outside_period")


async def test_edit_is_refused_when_an_open_visit_loses_its_unit(
    session, customer, manager_client, booked_contract
):
    body = {"unitIds": [str((await create_unit(session, owner=customer)).id)]}

    response = await manager_client.patch(f"/contracts/{booked_contract.id}", json=body)

    assert get_error(response) == (409, "open_visit_not_covered")


async def test_cancelled_contract_reads_cancelled(manager_client, add_contract):
    contract = await add_contract()

    await manager_client.post(f"/contracts/{contract.id}/cancellation")

    assert (await get_json(manager_client, f"/contracts/{contract.id}"))["status"] == "cancelled"


async def test_cancel_is_refused_while_a_visit_is_open(manager_client, booked_contract):
    response = await manager_client.post(f"/contracts/{booked_contract.id}/cancellation")

    assert get_error(response) == (409, "has_open_visits")


async def test_renewal_covers_the_following_year_with_unused_visits(manager_client, add_contract):
    contract = await add_contract(end_date=date(2100, 5, 31), visits_included=3, visits_used=2)

    renewal = (await manager_client.post(f"/contracts/{contract.id}/renewal")).json()

    assert (renewal["startDate"], renewal["endDate"]) == ("2100-06-01", "2101-05-31")
    assert (renewal["visitsIncluded"], renewal["visitsUsed"]) == (3, 0)


async def test_renewal_of_an_expired_contract_starts_today(manager_client, add_contract):
    contract = await add_contract(end_date=get_firm_date(-10))

    renewal = (await manager_client.post(f"/contracts/{contract.id}/renewal")).json()

    assert renewal["startDate"] == str(get_firm_date())


async def test_renewal_omits_deleted_units(session, customer, unit, manager_client):
    deleted_unit = await create_unit(session, owner=customer, deleted_at=get_current_time())
    contract = await create_contract(session, customer=customer, units=[unit, deleted_unit])

    renewal = (await manager_client.post(f"/contracts/{contract.id}/renewal")).json()

    assert renewal["unitIds"] == [str(unit.id)]


async def test_concurrent_renewals_create_one_contract(manager_client, add_contract):
    path = f"/contracts/{(await add_contract()).id}/renewal"

    responses = await asyncio.gather(*(manager_client.post(path) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_contract_can_be_renewed_again_after_its_renewal_is_cancelled(
    manager_client, add_contract
):
    path = f"/contracts/{(await add_contract()).id}/renewal"
    renewal = (await manager_client.post(path)).json()
    await manager_client.post(f"/contracts/{renewal['id']}/cancellation")

    assert (await manager_client.post(path)).json()["status"] == "active"
