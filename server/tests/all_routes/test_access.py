import pytest

from tests.all_routes.route_table import EVERYONE, OPENAPI, ROUTES

NON_OWNER_READS = [
    pytest.param(name, route, caller, id=f"{name} {caller}")
    for name, route in ROUTES.items()
    for caller in ("other_customer", "other_engineer")
    if name.startswith("GET") and caller in route.allowed_callers != EVERYONE
]


def test_every_route_has_a_row():
    names = {
        f"{method.upper()} {path}" for path, item in OPENAPI["paths"].items() for method in item
    }

    assert set(ROUTES) == names


@pytest.mark.parametrize(("name", "route"), ROUTES.items(), ids=ROUTES)
async def test_route_admits_exactly_its_callers(create_client, users, send_call, route):
    # Refusals come first, because an admitted call can change or delete the record.
    callers = sorted(EVERYONE - route.allowed_callers) + sorted(route.allowed_callers)
    statuses = {}
    for caller in callers:
        client = await create_client(users.get(caller))
        statuses[caller] = (
            await send_call(client, route.path, route.query, route.body)
        ).status_code

    assert {
        caller for caller in callers if statuses[caller] not in (401, 403)
    } == route.allowed_callers
    assert max(statuses.values()) < 500


@pytest.mark.parametrize(("name", "route", "caller"), NON_OWNER_READS)
async def test_non_owner_reads_none_of_the_owners_records(
    create_client, users, records, send_call, route, caller
):
    response = await send_call(await create_client(users[caller]), route.path, route.query, None)

    assert response.status_code == 200
    assert [key for key in ("customer", "request") if str(records[key]) in response.text] == []
