"""Each test locks a row that the first call needs last, so that the second overlaps it."""

from coolside.core.database import lock_record
from coolside.models.property import Unit
from coolside.models.slot import Slot
from tests.helpers import build_booking_body, get_error, post_booking
from tests.locks import run_until_blocked


async def test_deletion_during_a_booking_is_refused(
    database, session, customer_client, unit, record_path
):
    body = await build_booking_body(session, units=[unit])
    await lock_record(session, Slot, body["slotId"])

    booking = await run_until_blocked(database, post_booking(customer_client, body))
    deletion = await run_until_blocked(database, customer_client.delete(record_path))
    await session.rollback()

    assert (await booking).status_code == 201
    assert get_error(await deletion) == (409, "has_open_requests")


async def test_booking_during_a_deletion_is_refused(
    database, session, customer_client, unit, record_path
):
    body = await build_booking_body(session, units=[unit])
    await lock_record(session, Unit, unit.id)

    deletion = await run_until_blocked(database, customer_client.delete(record_path))
    booking = await run_until_blocked(database, post_booking(customer_client, body))
    await session.rollback()

    assert (await deletion).status_code == 204
    assert get_error(await booking) == (422, "invalid_units")
