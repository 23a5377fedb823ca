from datetime import date, datetime, time

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.slots import create_slots
from tests.factories import FIRM_TIME_ZONE


@pytest.mark.parametrize(
    ("load_time", "expected_times"),
    [
        (time(0, 10), (time(0), time(2))),
        (time(8, 30), (time(8), time(9))),
        (time(11), (time(11), time(13))),
        (time(13, 30), (time(13), time(14))),
        (time(17, 59), (time(16), time(18))),
        (time(23, 30), (time(23), time(23, 59))),
    ],
    ids=str,
)
def test_a_slot_is_running_at_any_load_time(load_time, expected_times):
    now = datetime.combine(date(2027, 2, 28), load_time, FIRM_TIME_ZONE)

    slot = create_slots(AsyncSession(), now).running

    assert (slot.date, slot.start_time, slot.end_time) == (date(2027, 2, 28), *expected_times)
