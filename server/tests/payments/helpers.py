from datetime import timedelta
from uuid import uuid4

from coolside.core.clock import get_current_time
from coolside.models.payment import CheckoutStatus
from coolside.payments.gateway import CheckoutOrder
from coolside.payments.reconciliation import reconcile_due_payments
from coolside.payments.refunds import submit_due_refunds
from coolside.service_requests.cancellation import expire_unpaid_requests
from tests.helpers import get_json

CHARGE_LINES = [
    {"label": "Drain pipe", "unitPrice": 150, "quantity": 3},
    {"label": "Fitting", "unitPrice": 150},
]


def build_order(**fields):
    defaults = {
        "payment_id": uuid4(),
        "amount": 1200,
        "currency": "INR",
        "description": "Coolside · CS-10482",
        "return_url": "https://api.test/payments/return",
        "expires_at": get_current_time() + timedelta(minutes=30),
    }
    return CheckoutOrder(**defaults | fields)


def set_checkout_status(gateway, payment, status, **order_changes):
    """Change the provider's state without sending a webhook."""
    session_id = payment["providerSessionId"]
    gateway.set_checkout_status(session_id, CheckoutStatus(status), **order_changes)


def get_checkout_status(gateway, payment):
    return gateway.get_checkout(payment["providerSessionId"]).status


def sum_balances(gateway, *payments):
    """Return the money that the provider captured for `payments`, less its refunds."""
    return sum(gateway.get_balance(payment["providerSessionId"]) for payment in payments)


async def run_payment_tasks(database, gateway):
    for task in (expire_unpaid_requests, reconcile_due_payments, submit_due_refunds):
        async with database.open_session() as session:
            await task(session, gateway)


async def get_detail(client, request_id):
    return await get_json(client, f"/requests/{request_id}")


async def list_statuses(client, request_id, collection):
    """Return the statuses of the request's `payments`, `refunds` or `extraCharges`."""
    return [record["status"] for record in (await get_detail(client, request_id))[collection]]


async def post_manual_payment(client, request_id, **fields):
    body = {"method": "cash", **fields}
    return await client.post(f"/requests/{request_id}/manual-payments", json=body)


async def post_charge(client, request_id, idempotency_key=None, **fields):
    """With the default lines, the total is 600."""
    return await client.post(
        f"/requests/{request_id}/extra-charges",
        json={"lines": CHARGE_LINES, **fields},
        headers={"Idempotency-Key": idempotency_key or uuid4().hex},
    )


async def post_decision(client, charge_id, status):
    return await client.post(f"/extra-charges/{charge_id}/decision", json={"status": status})


async def post_withdrawal(client, charge_id):
    return await client.post(f"/extra-charges/{charge_id}/withdrawal")
