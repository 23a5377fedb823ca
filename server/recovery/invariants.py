from collections import Counter

import psycopg

from recovery.load import BOOKING_TOTAL, BookingLoad
from recovery.outages import TimingOutGateway

# Each query counts the rows that break an invariant once the background work has finished.
VIOLATION_QUERIES = {
    "slots with a wrong booked count": """
        SELECT count(*) FROM slots WHERE booked > capacity OR booked <> (
            SELECT count(*) FROM service_requests WHERE slot_id = slots.id AND status <> 'cancelled'
        )""",
    "unexpired requests": "SELECT count(*) FROM service_requests WHERE status = 'pending_payment'",
    "unfinished refunds": "SELECT count(*) FROM refunds WHERE status <> 'succeeded'",
    "unsent mail": "SELECT count(*) FROM notifications WHERE mail_due_at IS NOT NULL",
}


def count_violations(load: BookingLoad) -> dict[str, int]:
    """Return the broken invariants, comparing the database with the gateway's own records."""
    with psycopg.connect(load.settings.database_url) as connection:
        counts = {
            name: connection.execute(query).fetchall()[0][0]
            for name, query in VIOLATION_QUERIES.items()
        }
        statuses: dict[str, str] = dict(
            connection.execute("SELECT id::text, status FROM service_requests")
        )
        checkouts = connection.execute(
            "SELECT request_id::text, provider_session_id FROM payments "
            "WHERE provider_session_id IS NOT NULL"
        ).fetchall()

    gateway = TimingOutGateway(load.settings)
    balances: Counter[str] = Counter()
    for request_id, session_id in checkouts:
        balances[request_id] += gateway.get_balance(session_id)
    refund_counts = Counter(refund.session_id for refund in gateway.list_refunds())

    counts["lost bookings"] = len(load.acknowledged_request_ids - statuses.keys())
    counts["duplicated bookings"] = len(statuses.keys() - load.acknowledged_request_ids)
    counts["doubled refunds"] = sum(count > 1 for count in refund_counts.values())
    counts["requests with a wrong balance"] = sum(
        balances[request_id] != (0 if status == "cancelled" else BOOKING_TOTAL)
        for request_id, status in statuses.items()
    )
    return {name: count for name, count in counts.items() if count}
