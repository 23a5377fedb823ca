"""Replaces parts of each route's valid call with unusual values."""

from copy import deepcopy
from functools import reduce
from operator import getitem

import psycopg
import pytest
from hypothesis import HealthCheck, Phase, given, settings, strategies

from coolside.models.base import Base
from dev.demo.photos import draw_unit_photo
from tests.all_routes.route_table import OPENAPI, ROUTES

SEEDED_SETTINGS = settings(
    database=None,
    deadline=None,
    derandomize=True,
    max_examples=30,
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

TEXTS = [
    "",
    " ",
    "\x00",
    "ten chars\x00 of text",
    "\ud800",
    "ten chars \udfff",
    "x" * 3000,
    "100%_\\",
]
NUMBERS = [0, -1, 0.5, 2**31, 2**63, 10**30, 1e308, float("nan"), float("inf"), "9" * 30, "²"]
DATES = ["0001-01-01", "2000-01-01", "2200-01-01", "9999-12-31", "2027-02-30", "24:00", "09:00Z"]
IDS = ["$other_customer", "$manager", "$request", "$slot", "00000000-0000-0000-0000-000000000000"]
CURSORS = ["e30=", "W10=", "eyJjdXJzb3JfMCI6OTk5OTk5OTk5OTk5OTk5OTk5OTl9", "é==="]
SHAPES = [None, True, [], {}, [None], ["$unit", "$unit"], ["$property"]]
UNUSUAL_VALUES = strategies.one_of(
    *map(strategies.sampled_from, [TEXTS, NUMBERS, DATES, IDS, CURSORS, SHAPES]), strategies.text()
)

# A refused attempt is meant to be counted.
TABLE_NAMES = sorted(set(Base.metadata.tables) - {"rate_limit_counters"})
ALL_ROWS_STATEMENT = " UNION ALL ".join(f"SELECT r::text FROM {name} r" for name in TABLE_NAMES)


def list_body_locations(schema, value, location):
    """Yield the location of every field that `schema` allows inside the example `value`."""
    yield location
    schema = schema.get("anyOf", [schema])[0]
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]]
    if isinstance(value, list):
        yield from list_body_locations(schema["items"], value[0], (*location, 0))
    if isinstance(value, dict):
        for key, field_schema in schema["properties"].items():
            yield from list_body_locations(field_schema, value.get(key), (*location, key))


def list_input_locations(name, route):
    method, path = name.split()
    operation = OPENAPI["paths"][path][method.lower()]
    parameters = operation.get("parameters", [])
    locations = [("path", index) for index in range(len(route.path))]
    locations += [("query", item["name"]) for item in parameters if item["in"] == "query"]
    if route.body is not None:
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        locations += list_body_locations(schema, route.body, ("body",))
    return locations


INPUT_LOCATIONS = {name: list_input_locations(name, route) for name, route in ROUTES.items()}
ROUTES_WITH_INPUTS = {name: route for name, route in ROUTES.items() if INPUT_LOCATIONS[name]}


@pytest.fixture(scope="module")
def connection(base_settings):
    """It never rolls back, so ALL_ROWS_STATEMENT stays prepared."""
    with psycopg.connect(base_settings.database_url, autocommit=True) as connection:
        yield connection


async def check_call_is_safe(connection, call):
    rows_before = set(connection.execute(ALL_ROWS_STATEMENT))
    response = await call
    assert response.status_code < 500
    assert response.is_success or set(connection.execute(ALL_ROWS_STATEMENT)) == rows_before


@pytest.fixture
async def admitted_client(create_client, users, route):
    return await create_client(users.get(min(route.allowed_callers, default="anonymous")))


@pytest.mark.parametrize(("name", "route"), ROUTES_WITH_INPUTS.items(), ids=ROUTES_WITH_INPUTS)
@SEEDED_SETTINGS
@given(data=strategies.data(), value=UNUSUAL_VALUES)
async def test_unusual_input_causes_no_server_error_or_partial_write(
    connection, admitted_client, send_call, name, route, data, value
):
    inputs = deepcopy({"path": route.path, "query": route.query, "body": route.body})
    *parent_keys, key = data.draw(strategies.sampled_from(INPUT_LOCATIONS[name]))
    reduce(getitem, parent_keys, inputs)[key] = value

    await check_call_is_safe(connection, send_call(admitted_client, **inputs))


@SEEDED_SETTINGS
@given(
    offset=strategies.integers(0, 2000),
    patch=strategies.binary(max_size=8),
    is_truncated=strategies.booleans(),
)
async def test_damaged_image_causes_no_server_error_or_partial_write(
    connection, customer_client, offset, patch, is_truncated
):
    photo = draw_unit_photo(is_leaking=True)
    content = photo[:offset] + patch + (b"" if is_truncated else photo[offset + len(patch) :])

    await check_call_is_safe(connection, customer_client.post("/media", files={"file": content}))
