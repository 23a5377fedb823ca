from coolside.core.database import Database
from tests.helpers import build_booking_body, get_booked_count, get_json, post_booking


async def test_connection_is_transactional_again_after_an_autocommit_route(
    app, session, settings, customer, customer_client, monkeypatch
):
    settings.database_pool_size = 1
    monkeypatch.setattr(app.state, "database", Database(settings))
    refused_body = await build_booking_body(session, customer=customer, photoKeys=["0" * 32])
    await get_json(customer_client, "/requests")

    await post_booking(customer_client, refused_body)
    await app.state.database.engine.dispose()

    assert await get_booked_count(session, refused_body["slotId"]) == 0
