from datetime import timedelta

import pytest

from coolside.core.clock import get_current_time
from coolside.models.user import RateLimitCounter, UserSession
from coolside.tasks import build_periodic_tasks
from tests.factories import create_session_token
from tests.helpers import list_records


@pytest.fixture
def run_all_tasks(database, settings, adapters):
    async def run_tasks():
        for task in build_periodic_tasks(settings, adapters):
            async with database.open_session() as session:
                await task.function(session, *task.arguments)

    return run_tasks


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
async def test_session_is_deleted_after_90_days(
    session, settings, customer, run_all_tasks, time_machine, age_days, expected_count
):
    await create_session_token(session, settings, customer)
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    await run_all_tasks()

    assert len(await list_records(session, UserSession)) == expected_count


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(59, 1), (61, 0)])
async def test_sign_in_counter_is_deleted_after_its_minute(
    session, anonymous_client, run_all_tasks, time_machine, age_seconds, expected_count
):
    time_machine.move_to(get_current_time(), tick=False)
    await anonymous_client.post("/auth/session", json={"identityToken": "not a token"})
    time_machine.shift(age_seconds)

    await run_all_tasks()

    assert len(await list_records(session, RateLimitCounter)) == expected_count
