from datetime import time

from coolside.core.database import lock_record
from coolside.models.slot import Slot
from tests.account_deletion.helpers import erase_account
from tests.factories import create_service_request, create_slot
from tests.locks import run_until_blocked


async def test_erasure_does_not_deadlock_with_a_writer_that_locks_slots_by_id(
    database, session, customer, manager_client
):
    slots = [await create_slot(session), await create_slot(session, start_time=time(10))]
    first_slot, second_slot = sorted(slots, key=lambda slot: slot.id)
    await create_service_request(session, customer=customer, slot=first_slot)
    await create_service_request(session, customer=customer, slot=second_slot)
    await lock_record(session, Slot, first_slot.id)

    erasure = await run_until_blocked(database, erase_account(manager_client, customer))
    await lock_record(session, Slot, second_slot.id)
    await session.rollback()

    assert (await erasure).status_code == 204
