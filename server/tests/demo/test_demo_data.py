from datetime import datetime, timedelta

import pytest

from tests.all_routes.route_table import LIST_PATHS, ROUTES
from tests.factories import FIRM_TIME_ZONE
from tests.helpers import get_json

LOAD_TIMES = {
    "Sunday 23:30": datetime(2027, 2, 28, 23, 30, tzinfo=FIRM_TIME_ZONE),
    "Monday 00:10, first of the month": datetime(2027, 3, 1, 0, 10, tzinfo=FIRM_TIME_ZONE),
    "Wednesday 14:30": datetime(2027, 3, 3, 14, 30, tzinfo=FIRM_TIME_ZONE),
}
BOARD_STATUSES = ["pending", "assigned", "on_the_way", "in_progress", "completed"]
# The office reads these for one customer at a time.
OWNER_PATHS = ["/properties", "/units"]


def list_urls(role, today):
    """Return each list that `role` may read, and the filters of the app's tabs and pills."""
    filtered_urls = {
        "customer": ["/requests?status=on_the_way", "/requests?status=completed"],
        "engineer": [f"/requests?status=completed&fromDate={today}"],
        "dispatcher": [
            *(f"/dispatch/jobs?date={today}&status={status}" for status in BOARD_STATUSES),
            f"/dispatch/jobs?date={today + timedelta(days=1)}&status=pending",
            "/dispatch/jobs?queue=overdue",
            "/dispatch/jobs?queue=follow_up",
        ],
        "manager": [f"/contracts?filter={name}" for name in ("active", "due", "ending", "ended")],
    }
    return filtered_urls[role] + [
        path
        for path in LIST_PATHS
        if role in ({"customer"} if path in OWNER_PATHS else ROUTES[f"GET {path}"].allowed_callers)
    ]


@pytest.mark.parametrize("load_time", LOAD_TIMES.values(), ids=LOAD_TIMES)
async def test_no_list_or_counter_is_empty_on_first_start(load_demo_firm, time_machine, load_time):
    time_machine.move_to(load_time)
    today = load_time.date()

    clients = await load_demo_firm()

    counts = {
        f"{role} {url}": len((await get_json(client, url))["items"])
        for role, client in clients.items()
        for url in list_urls(role, today)
    }
    counts |= await get_json(clients["engineer"], "/engineer/job-counts")
    report = await get_json(clients["manager"], "/reports", fromDate=today, toDate=today)
    counts["revenue today"] = report["totals"]["revenue"]
    assert [name for name, count in counts.items() if count == 0] == []
