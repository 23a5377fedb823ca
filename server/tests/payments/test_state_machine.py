"""Generates sequences of bookings, payments, cancellations and gateway faults, through the API."""

import asyncio
from datetime import time
from types import SimpleNamespace

import hypothesis
import pytest
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from hypothesis.strategies import integers, sampled_from

from coolside.core.clock import get_current_time
from tests.factories import create_slot
from tests.helpers import (
    build_booking_body,
    open_checkout,
    pay_request,
    post_booking,
    post_status,
    post_webhook,
)
from tests.payments import helpers, invariants
from tests.payments.saved_state import save_state

SEED = 20270412
MACHINE_SETTINGS = hypothesis.settings(
    max_examples=15,
    stateful_step_count=20,
    deadline=None,
    database=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)

SLOT_INDEXES = integers(0, 1)
CHECKOUT_STATUSES = sampled_from(["paid", "failed", "open", "authenticating", "processing"])
# 0 is a lost webhook, and 2 is a duplicate.
WEBHOOK_COUNTS = sampled_from([1, 0, 2])
GATEWAY_FAULTS = sampled_from([None, "outage", "lost_responses"])


class PaymentMachine(RuleBasedStateMachine):
    """An amount due is a request id and an extra charge id, which is None for the total.

    A step's gateway fault lasts until another step sets one.
    """

    amounts_due = Bundle("amounts_due")
    payments = Bundle("payments")

    def __init__(self, firm):
        super().__init__()
        self.firm = firm
        self.opened_payments = {payment["id"]: payment for payment in firm.initial_payments}
        self.set_gateway_fault(None)
        self.run_coroutine(firm.restore_initial_state())

    @initialize(target=amounts_due)
    def add_initial_amounts_due(self):
        return multiple(*self.firm.initial_amounts_due)

    @rule(target=amounts_due, slot_index=SLOT_INDEXES)
    def book_request(self, slot_index):
        body = self.firm.booking_bodies[slot_index]
        response = self.call_api(post_booking(self.firm.customer_client, body))
        return (response.json()["id"], None) if response.is_success else multiple()

    @rule(
        target=payments,
        amount_due=amounts_due,
        status=CHECKOUT_STATUSES,
        webhook_count=WEBHOOK_COUNTS,
        fault=GATEWAY_FAULTS,
    )
    def attempt_payment(self, amount_due, status, webhook_count, fault):
        request_id, charge_id = amount_due
        path, body = f"/requests/{request_id}/payments", {"extraChargeId": charge_id}
        response = self.call_api(self.firm.customer_client.post(path, json=body))
        self.set_gateway_fault(fault)
        if response.is_error:
            return multiple()
        payment = self.opened_payments.setdefault(response.json()["id"], response.json())
        if helpers.get_checkout_status(self.firm.gateway, payment) == "open":
            self.report_checkout_status(payment, status, webhook_count)
        return payment

    @rule(payment=payments, webhook_count=WEBHOOK_COUNTS, fault=GATEWAY_FAULTS)
    def pay_earlier_checkout(self, payment, webhook_count, fault):
        self.set_gateway_fault(fault)
        self.report_checkout_status(payment, "paid", webhook_count)

    @rule(amount_due=amounts_due)
    def record_cash(self, amount_due):
        request_id, charge_id = amount_due
        client = self.firm.manager_client
        self.call_api(helpers.post_manual_payment(client, request_id, extraChargeId=charge_id))

    @rule(amount_due=amounts_due, fault=GATEWAY_FAULTS)
    def cancel_amount_due(self, amount_due, fault):
        request_id, charge_id = amount_due
        self.set_gateway_fault(fault)
        if charge_id is None:
            self.call_api(post_status(self.firm.customer_client, request_id, "cancelled"))
        else:
            self.call_api(helpers.post_decision(self.firm.customer_client, charge_id, "declined"))

    @rule(amount_due=amounts_due, slot_index=SLOT_INDEXES)
    def reschedule_request(self, amount_due, slot_index):
        body = {"slotId": self.firm.booking_bodies[slot_index]["slotId"]}
        self.call_api(self.firm.customer_client.put(f"/requests/{amount_due[0]}/slot", json=body))

    @rule(target=amounts_due, amount_due=amounts_due)
    def start_job_and_propose_charge(self, amount_due):
        request_id, firm = amount_due[0], self.firm
        response = self.call_api(
            post_status(firm.manager_client, request_id, "assigned", engineerId=firm.engineer_id)
        )
        if response.is_error:
            return multiple()
        return request_id, self.run_coroutine(propose_charge_on_site(firm, request_id))

    @rule(minutes=sampled_from([1, 31]), fault=GATEWAY_FAULTS)
    def run_tasks_after(self, minutes, fault):
        self.set_gateway_fault(fault)
        self.run_coroutine(self.firm.run_tasks_after(minutes=minutes))

    @invariant()
    def check_booked_counts(self):
        self.run_coroutine(invariants.check_booked_counts(self.firm.session))

    @invariant()
    def check_one_event_per_transition(self):
        self.run_coroutine(invariants.check_one_event_per_transition(self.firm.session))

    def teardown(self):
        """Count the money once the tasks settle, and again after every checkout is paid late."""
        self.check_settled_balances()
        for payment in self.opened_payments.values():
            self.report_checkout_status(payment, "paid", webhook_count=0)
        self.check_settled_balances()

    def check_settled_balances(self):
        # The longest backoff is an hour, which also expires every unpaid request.
        self.run_tasks_after(minutes=61, fault=None)
        payments = self.opened_payments.values()
        self.run_coroutine(
            invariants.check_balances(self.firm.session, self.firm.gateway, payments)
        )

    def report_checkout_status(self, payment, status, webhook_count):
        helpers.set_checkout_status(self.firm.gateway, payment, status)
        for _ in range(webhook_count):
            self.call_api(post_webhook(self.firm.customer_client, self.firm.gateway, payment))

    def set_gateway_fault(self, fault):
        self.firm.gateway.is_available = fault != "outage"
        self.firm.gateway.is_losing_responses = fault == "lost_responses"

    def call_api(self, coroutine):
        """A step may meet a conflict or a gateway fault, but no other error."""
        response = self.run_coroutine(coroutine)
        if response.is_error and response.status_code != 409:
            assert response.json()["code"] == "gateway_unavailable"
        return response

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.firm.loop).result()


async def propose_charge_on_site(firm, request_id):
    """Start an assigned job, and return the id of a charge of 600 on it."""
    for status in ("on_the_way", "in_progress"):
        (await post_status(firm.engineer_client, request_id, status)).raise_for_status()
    response = await helpers.post_charge(firm.engineer_client, request_id)
    return response.raise_for_status().json()["id"]


async def book_initial_requests(firm):
    """Book an unpaid, a paid and a started request. Return their amounts due and their payments."""
    client = firm.customer_client
    unpaid_id, paid_id, started_id = [
        (await post_booking(client, firm.booking_bodies[slot_index])).json()["id"]
        for slot_index in (0, 0, 1)
    ]
    paid_payment = await pay_request(client, firm.gateway, paid_id)
    await helpers.post_manual_payment(firm.manager_client, started_id)
    await post_status(firm.manager_client, started_id, "assigned", engineerId=firm.engineer_id)
    charge_id = await propose_charge_on_site(firm, started_id)
    open_payment = await open_checkout(client, started_id, extraChargeId=charge_id)
    amounts_due = [(unpaid_id, None), (paid_id, None), (started_id, charge_id)]
    return amounts_due, [paid_payment, open_payment]


@pytest.fixture
async def firm(
    session,
    gateway,
    customer,
    engineer,
    customer_client,
    engineer_client,
    manager_client,
    run_tasks_after,
):
    slots = [await create_slot(session, start_time=time(hour), capacity=3) for hour in (8, 9)]
    return SimpleNamespace(
        loop=asyncio.get_running_loop(),
        session=session,
        gateway=gateway,
        engineer_id=str(engineer.id),
        customer_client=customer_client,
        engineer_client=engineer_client,
        manager_client=manager_client,
        run_tasks_after=run_tasks_after,
        booking_bodies=[
            await build_booking_body(session, customer=customer, slot=slot) for slot in slots
        ],
    )


async def test_invariants_hold_after_any_sequence_of_steps(firm, database, tmp_path, time_machine):
    firm.initial_amounts_due, firm.initial_payments = await book_initial_requests(firm)
    restore_state = await save_state(database, tmp_path)
    start_time = get_current_time()

    async def restore_initial_state():
        time_machine.move_to(start_time)
        await restore_state()

    firm.restore_initial_state = restore_initial_state

    # Hypothesis is synchronous, so it runs in a thread and submits each step to this loop.
    create_machine = hypothesis.seed(SEED)(lambda: PaymentMachine(firm))
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS)
