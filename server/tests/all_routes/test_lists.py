"""Properties of the paginated routes, checked on the demo firm."""

import pytest
from sqlalchemy import event

from coolside.core.clock import get_current_time
from coolside.core.pagination import Page
from coolside.service_requests.schemas import ServiceRequestSummary
from coolside.slots.schemas import SlotRead
from tests.all_routes.route_table import LIST_PATHS, ROUTES
from tests.factories import create_service_request
from tests.helpers import get_json


@pytest.fixture
async def clients_by_path(load_demo_firm):
    clients = await load_demo_firm()
    return {path: clients[min(ROUTES[f"GET {path}"].allowed_callers)] for path in LIST_PATHS}


async def count_statements(database, clients_by_path, *, limit):
    statement_counts = dict.fromkeys(clients_by_path, 0)

    def record_statement(*arguments):
        statement_counts[current_path] += 1

    event.listen(database.engine.sync_engine, "before_cursor_execute", record_statement)
    for current_path, client in clients_by_path.items():
        await get_json(client, current_path, limit=limit)
    event.remove(database.engine.sync_engine, "before_cursor_execute", record_statement)
    return statement_counts


async def test_statement_count_does_not_grow_with_the_page_size(database, clients_by_path):
    single_item_counts = await count_statements(database, clients_by_path, limit=1)

    assert await count_statements(database, clients_by_path, limit=200) == single_item_counts


async def test_cursor_continues_after_the_last_item(clients_by_path):
    for path, client in clients_by_path.items():
        page = await get_json(client, path, limit=1)
        items = page["items"]
        if page["nextCursor"]:
            items += (await get_json(client, path, limit=2, cursor=page["nextCursor"]))["items"]

        assert items == (await get_json(client, path, limit=3))["items"], path


async def test_limit_above_200_returns_422(customer_client):
    assert (await customer_client.get("/requests", params={"limit": 201})).status_code == 422


@pytest.mark.parametrize(
    ("path", "schema"), [("/requests", ServiceRequestSummary), ("/slots", SlotRead)]
)
async def test_page_rendered_by_postgresql_equals_its_schemas_json(
    session, manager_client, time_machine, path, schema
):
    # PostgreSQL drops the trailing zeros of a fraction of a second.
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    await create_service_request(session, status="completed")

    page = await get_json(manager_client, path)

    assert len(page["items"]) == 1
    assert Page[schema].model_validate(page).model_dump(mode="json") == page
