"""What must hold after any sequence of bookings, payments and cancellations."""

from itertools import pairwise

from sqlalchemy import text

from tests.payments.helpers import sum_balances

SLOTS_STATEMENT = text("""
    SELECT booked, (
        SELECT count(*) FROM service_requests WHERE slot_id = slots.id AND status <> 'cancelled'
    ) AS request_count
    FROM slots
""")
TRANSITIONS_STATEMENT = text("""
    SELECT status, ARRAY(
        SELECT ARRAY[from_status, to_status] FROM status_events
        WHERE request_id = service_requests.id ORDER BY id
    ) AS transitions
    FROM service_requests
""")
# The cash that was taken counts until a manager is asked to hand it back.
BALANCES_STATEMENT = text("""
    SELECT id::text, status, (
        SELECT count(DISTINCT extra_charge_id) FROM payments
        WHERE request_id = service_requests.id AND is_applied
    ) AS paid_charge_count, (
        SELECT coalesce(sum(amount - (
            SELECT coalesce(sum(refunds.amount), 0) FROM refunds WHERE payment_id = payments.id
        )), 0)
        FROM payments WHERE request_id = service_requests.id AND method = 'cash'
    ) AS cash_balance
    FROM service_requests
""")


async def check_booked_counts(session):
    for slot in await session.execute(SLOTS_STATEMENT):
        assert slot.booked == slot.request_count, slot


async def check_one_event_per_transition(session):
    for row in await session.execute(TRANSITIONS_STATEMENT):
        statuses = ["pending_payment", *(to_status for _, to_status in row.transitions)]
        assert row.transitions == [list(pair) for pair in pairwise(statuses)], row
        assert statuses[-1] == row.status, row


async def check_balances(session, gateway, payments):
    """Each request has a total of 700, and each extra charge one of 600."""
    for row in await session.execute(BALANCES_STATEMENT):
        own_payments = [payment for payment in payments if payment["requestId"] == row.id]
        actual_balance = sum_balances(gateway, *own_payments) + row.cash_balance
        expected_balance = 0 if row.status == "cancelled" else 700 + 600 * row.paid_charge_count
        assert actual_balance == expected_balance, f"{row} has actual_balance={actual_balance}"
