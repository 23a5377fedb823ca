import pytest

from tests.factories import create_service_request, create_slot, get_firm_date
from tests.helpers import get_json


@pytest.fixture(autouse=True)
def set_clock_to_midday(time_machine):
    time_machine.move_to("2027-04-12T12:00:00+05:30")


async def create_job(session, status, day_offset):
    slot = await create_slot(session, date=get_firm_date(day_offset))
    return await create_service_request(session, status=status, slot=slot)


@pytest.mark.parametrize(
    ("status", "day_offset"),
    [
        ("pending", 0),
        ("assigned", 0),
        ("completed", 0),
        ("pending", -3),
        ("assigned", -1),
        ("in_progress", -1),
        ("on_the_way", 1),
    ],
)
async def test_map_lists_jobs_that_are_due_or_under_way(
    session, dispatcher_client, status, day_offset
):
    job = await create_job(session, status, day_offset)

    page = await get_json(dispatcher_client, "/map/jobs")

    assert [item["id"] for item in page["items"]] == [str(job.id)]


@pytest.mark.parametrize(
    ("status", "day_offset"),
    [("pending_payment", 0), ("cancelled", 0), ("completed", -1), ("pending", 1), ("assigned", 1)],
)
async def test_map_omits_unpaid_cancelled_past_and_future_jobs(
    session, dispatcher_client, status, day_offset
):
    await create_job(session, status, day_offset)

    assert (await get_json(dispatcher_client, "/map/jobs"))["items"] == []
