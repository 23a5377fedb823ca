"""Generates sequences of bookings, payments, cancellations and gateway faults, through the API."""

import asyncio
from datetime import time
from itertools import pairwise
from types import SimpleNamespace

import hypothesis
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
from sqlalchemy import text

from coolside.core.clock import get_current_time
from coolside.models.service_request import ServiceRequest, StatusEvent
from coolside.models.slot import Slot
from tests.factories import create_slot
from tests.helpers import build_booking_body, list_records, post_booking, post_status, post_webhook
from tests.payments import helpers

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
        self.opened_payments = {}
        self.set_gateway_fault(None)
        self.booking_bodies = self.run_coroutine(firm.reset_bookings())

    @initialize(target=amounts_due)
    def book_unpaid_paid_and_started_requests(self):
        unpaid, paid, started = (self.book_request(slot_index) for slot_index in (0, 0, 1))
        self.attempt_payment(paid, "paid", webhook_count=1, fault=None)
        self.record_cash(started)
        charge = self.start_job_and_propose_charge(started)
        self.attempt_payment(charge, "open", webhook_count=0, fault=None)
        return multiple(unpaid, paid, charge)

    @rule(target=amounts_due, slot_index=SLOT_INDEXES)
    def book_request(self, slot_index):
        body = self.booking_bodies[slot_index]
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
        body = {"slotId": self.booking_bodies[slot_index]["slotId"]}
        self.call_api(self.firm.customer_client.put(f"/requests/{amount_due[0]}/slot", json=body))

    @rule(target=amounts_due, amount_due=amounts_due)
    def start_job_and_propose_charge(self, amount_due):
        request_id, firm = amount_due[0], self.firm
        response = self.call_api(
            post_status(firm.manager_client, request_id, "assigned", engineerId=firm.engineer_id)
        )
        if response.is_error:
            return multiple()
        for status in ("on_the_way", "in_progress"):
            self.call_api(post_status(firm.engineer_client, request_id, status))
        response = self.call_api(helpers.post_charge(firm.engineer_client, request_id))
        return request_id, response.json()["id"]

    @rule(minutes=sampled_from([1, 31]), fault=GATEWAY_FAULTS)
    def run_tasks_after(self, minutes, fault):
        self.set_gateway_fault(fault)
        self.run_coroutine(self.firm.run_tasks_after(minutes=minutes))

    @invariant()
    def check_booked_counts(self):
        requests = self.list_records(ServiceRequest)
        held_slot_ids = [item.slot_id for item in requests if item.status != "cancelled"]
        for slot in self.list_records(Slot):
            assert slot.booked == held_slot_ids.count(slot.id)

    @invariant()
    def check_one_event_per_transition(self):
        all_events = sorted(self.list_records(StatusEvent), key=lambda event: event.id)
        for service_request in self.list_records(ServiceRequest):
            events = [event for event in all_events if event.request_id == service_request.id]
            statuses = ["pending_payment", *(event.to_status for event in events)]
            assert [(item.from_status, item.to_status) for item in events] == [*pairwise(statuses)]
            assert statuses[-1] == service_request.status

    def teardown(self):
        """Count the money once the tasks settle, and again after every checkout is paid late."""
        self.check_settled_balances()
        for payment in self.opened_payments.values():
            self.report_checkout_status(payment, "paid", webhook_count=0)
        self.check_settled_balances()

    def check_settled_balances(self):
        # The longest backoff is an hour, which also expires every unpaid request.
        self.run_tasks_after(minutes=61, fault=None)
        for service_request in self.list_records(ServiceRequest):
            client = self.firm.manager_client
            detail = self.run_coroutine(helpers.get_detail(client, service_request.id))
            paid_charge_count = sum(charge["isPaid"] for charge in detail["extraCharges"])
            is_cancelled = detail["status"] == "cancelled"
            expected_balance = 0 if is_cancelled else 700 + 600 * paid_charge_count
            assert self.sum_provider_balances(detail["id"]) + sum_cash(detail) == expected_balance

    def sum_provider_balances(self, request_id):
        payments = (
            item for item in self.opened_payments.values() if item["requestId"] == request_id
        )
        return helpers.sum_balances(self.firm.gateway, *payments)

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

    def list_records(self, model):
        return self.run_coroutine(list_records(self.firm.session, model))

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.firm.loop).result()


def sum_cash(detail):
    """Return the cash taken, less the refunds that a manager is asked to hand back."""
    payments = [payment for payment in detail["payments"] if payment["method"] == "cash"]
    payment_ids = [payment["id"] for payment in payments]
    refunds = [refund for refund in detail["refunds"] if refund["paymentId"] in payment_ids]
    return sum(item["amount"] for item in payments) - sum(item["amount"] for item in refunds)


async def test_money_and_slots_add_up_after_any_sequence(
    session,
    gateway,
    customer,
    engineer,
    customer_client,
    engineer_client,
    manager_client,
    run_tasks_after,
    time_machine,
):
    start_time = get_current_time()

    async def reset_bookings():
        """Return a booking body for each of two empty slots."""
        time_machine.move_to(start_time)
        await session.execute(text("TRUNCATE slots CASCADE"))
        slots = [await create_slot(session, start_time=time(hour), capacity=3) for hour in (8, 9)]
        return [await build_booking_body(session, customer=customer, slot=slot) for slot in slots]

    firm = SimpleNamespace(
        loop=asyncio.get_running_loop(),
        session=session,
        gateway=gateway,
        engineer_id=str(engineer.id),
        customer_client=customer_client,
        engineer_client=engineer_client,
        manager_client=manager_client,
        run_tasks_after=run_tasks_after,
        reset_bookings=reset_bookings,
    )

    # Hypothesis is synchronous, so it runs in a thread and submits each step to this loop.
    create_machine = hypothesis.seed(SEED)(lambda: PaymentMachine(firm))
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS)
