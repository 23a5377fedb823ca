"""Customers who book, pay and cancel, retrying as a user of the app would."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import time, timedelta
from random import Random
from typing import Any
from uuid import uuid4

import httpx

from coolside.auth.service import issue_session_token
from coolside.core.database import Database
from coolside.core.settings import Settings
from coolside.models.payment import CheckoutStatus
from coolside.models.service_type import ServiceType
from coolside.models.slot import Slot
from coolside.models.user import Role
from dev.demo.firm import build_user, create_site
from recovery.outages import TimingOutGateway

BOOKING_TOTAL = 700
CUSTOMER_COUNT = 40
MAX_BOOKINGS_PER_CUSTOMER = 40
SLOT_CAPACITY = 12
SLOT_COUNT = 20

CANCELLATION_PROBABILITY = 0.5
LOST_WEBHOOK_PROBABILITY = 0.2
UNPAID_PROBABILITY = 0.15

CANCELLATION_DELAY_SECONDS = 2
MAX_ATTEMPT_COUNT = 60
MAX_BOOKING_DELAY_SECONDS = 4
RETRY_DELAY_SECONDS = 1


@dataclass
class BookingLoad:
    settings: Settings
    stop_event: asyncio.Event = field(default_factory=asyncio.Event)
    acknowledged_request_ids: set[str] = field(default_factory=set)
    retry_count: int = 0

    async def run_customers(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            for index, (token, bodies) in enumerate(await create_customers(self.settings)):
                tasks.create_task(self._run_customer(token, bodies, Random(index)))

    async def _run_customer(self, token: str, bodies: list[dict[str, Any]], random: Random) -> None:
        async with httpx.AsyncClient(
            base_url=self.settings.public_base_url,
            headers={"Authorization": f"Bearer {token}"},
            timeout=15,
        ) as client:
            for _ in range(MAX_BOOKINGS_PER_CUSTOMER):
                if self.stop_event.is_set():
                    return
                await asyncio.sleep(random.uniform(0, MAX_BOOKING_DELAY_SECONDS))
                await self._run_booking(client, random.choice(bodies), random)

    async def _run_booking(
        self, client: httpx.AsyncClient, body: dict[str, Any], random: Random
    ) -> None:
        headers = {"Idempotency-Key": uuid4().hex}
        booking = await self._post_with_retry(client, "/requests", json=body, headers=headers)
        if booking.is_client_error:
            return
        request_id = booking.json()["id"]
        self.acknowledged_request_ids.add(request_id)

        checkout = await self._post_with_retry(client, f"/requests/{request_id}/payments")
        if checkout.is_client_error or random.random() < UNPAID_PROBABILITY:
            return
        gateway = TimingOutGateway(self.settings)
        session_id = checkout.json()["providerSessionId"]
        gateway.set_checkout_status(session_id, CheckoutStatus.PAID)
        if random.random() >= LOST_WEBHOOK_PROBABILITY:
            content, headers = gateway.build_webhook(session_id)
            await self._post_with_retry(
                client, "/payments/webhook", content=content, headers=headers
            )
        if random.random() < CANCELLATION_PROBABILITY:
            await asyncio.sleep(CANCELLATION_DELAY_SECONDS)
            await self._post_with_retry(
                client, f"/requests/{request_id}/status", json={"status": "cancelled"}
            )

    async def _post_with_retry(
        self, client: httpx.AsyncClient, path: str, **options: Any
    ) -> httpx.Response:
        """Retry a lost connection or a 503. Return a success or a 409, and raise on the rest."""
        for _ in range(MAX_ATTEMPT_COUNT):
            with suppress(httpx.TransportError):
                response = await client.post(path, **options)
                if response.status_code != 503:
                    return response if response.status_code == 409 else response.raise_for_status()
            self.retry_count += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"path={path} failed max_attempt_count={MAX_ATTEMPT_COUNT} times")


async def create_customers(settings: Settings) -> list[tuple[str, list[dict[str, Any]]]]:
    """Return each customer's session token, and a booking body for each slot."""
    service_type = ServiceType(name="AC repair", base_price=BOOKING_TOTAL, visit_charge=0)
    days = [settings.get_local_date() + timedelta(days=2 + index) for index in range(SLOT_COUNT)]
    slots = [
        Slot(date=day, start_time=time(9), end_time=time(11), capacity=SLOT_CAPACITY)
        for day in days
    ]
    customers = []
    async with Database(settings, is_pooled=False).open_session() as session:
        session.add_all([service_type, *slots])
        for index in range(CUSTOMER_COUNT):
            user = build_user(index, f"customer-{index}", "Meera Rao", Role.CUSTOMER)
            session.add(user)
            await session.flush()
            site = await create_site(session, user, "14 Lake View Road", 12.97, 77.64)
            body = {
                "serviceTypeId": str(service_type.id),
                "unitIds": [str(site.units[0].id)],
                "description": "The unit is leaking water.",
                "expectedTotal": BOOKING_TOTAL,
            }
            token = await issue_session_token(session, settings, user_id=user.id)
            customers.append((token, [body | {"slotId": str(slot.id)} for slot in slots]))
        await session.commit()
    return customers
