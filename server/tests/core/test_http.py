import json

import pytest
from structlog.testing import capture_logs

from coolside.core import database as database_module
from coolside.core.database import Database
from coolside.core.logging import describe_exception
from coolside.users import service as user_service
from dev.processes import find_free_port
from tests.helpers import get_error


async def test_unknown_route_uses_the_error_format(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_validation_error_names_the_field_and_not_its_value(customer_client):
    response = await customer_client.patch("/me", json={"phone": "98450 12345"})

    assert response.json()["fieldErrors"] == [{"field": "phone", "code": "string_pattern_mismatch"}]
    assert "98450" not in response.text


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"), [({"Content-Length": "999999"}, 0), ({}, 65)]
)
async def test_oversized_body_is_refused_before_it_is_buffered(
    customer_client, headers, expected_chunk_count
):
    sent_chunks = []

    async def generate_chunks():
        for _ in range(1000):
            sent_chunks.append(b" " * 1024)
            yield sent_chunks[-1]

    response = await customer_client.patch("/me", content=generate_chunks(), headers=headers)

    assert get_error(response) == (413, "payload_too_large")
    assert len(sent_chunks) == expected_chunk_count


async def test_access_log_has_the_route_and_not_the_url(manager_client):
    with capture_logs() as entries:
        await manager_client.get("/users", params={"search": "Meera"})

    assert entries[-1]["route"] == "/users"
    assert "Meera" not in json.dumps(entries)


async def test_unhandled_error_returns_its_request_id(customer_client, monkeypatch):
    monkeypatch.delattr(user_service, "get_profile")

    response = await customer_client.get("/me")

    assert get_error(response) == (500, "internal_error")
    assert response.headers["x-request-id"] in response.json()["message"]


def test_production_log_omits_the_message_of_an_exception():
    entry = describe_exception(None, "error", {"exc_info": ValueError("Meera Rao")})

    assert entry == {"exception": "ValueError", "traceback": ""}


@pytest.mark.parametrize(("path", "expected_status"), [("/health", 200), ("/ready", 503)])
async def test_only_readiness_fails_without_postgresql(
    app, settings, anonymous_client, monkeypatch, path, expected_status
):
    settings.database_url = f"postgresql://127.0.0.1:{find_free_port()}/coolside"
    monkeypatch.setattr(app.state, "database", Database(settings))

    assert (await anonymous_client.get(path)).status_code == expected_status


async def test_exhausted_pool_returns_503(app, settings, anonymous_client, monkeypatch):
    settings.database_pool_size = 1
    monkeypatch.setattr(app.state, "database", Database(settings))
    monkeypatch.setattr(database_module, "POOL_TIMEOUT_SECONDS", 0.01)

    async with app.state.database.open_session():
        assert get_error(await anonymous_client.get("/ready")) == (503, "unavailable")
