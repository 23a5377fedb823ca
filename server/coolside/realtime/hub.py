"""Routes the events that this worker hears to its own WebSockets."""

import asyncio
from enum import IntEnum
from uuid import UUID

from coolside.auth.actor import Actor
from coolside.core.errors import RateLimitError, UnavailableError
from coolside.core.events import AccountChangedEvent, EventEnvelope

MAX_QUEUED_MESSAGE_COUNT = 1000
MAX_SOCKETS_PER_USER = 10


class CloseCode(IntEnum):
    RECONNECT = 4000
    UNAUTHORIZED = 4401
    TOO_MANY_SOCKETS = 4429


class Subscriber:
    def __init__(self, actor: Actor) -> None:
        self.actor = actor
        # None ends the subscription.
        self.messages: asyncio.Queue[str | None] = asyncio.Queue()


class EventHub:
    def __init__(self) -> None:
        self._is_open = False
        self._subscribers_by_user_id: dict[UUID, set[Subscriber]] = {}
        self._office_subscribers: set[Subscriber] = set()

    def open(self) -> None:
        self._is_open = True

    def close(self) -> None:
        """End every subscription, so that clients poll instead of missing events."""
        self._is_open = False
        for subscriber in set().union(*self._subscribers_by_user_id.values()):
            self.unsubscribe(subscriber)

    def subscribe(self, actor: Actor) -> Subscriber:
        if not self._is_open:
            raise UnavailableError("the event listener is disconnected")
        user_subscribers = self._subscribers_by_user_id.setdefault(actor.id, set())
        if len(user_subscribers) >= MAX_SOCKETS_PER_USER:
            raise RateLimitError(f"user_id={actor.id} has socket_count={len(user_subscribers)}")
        subscriber = Subscriber(actor)
        user_subscribers.add(subscriber)
        if actor.is_office:
            self._office_subscribers.add(subscriber)
        return subscriber

    def unsubscribe(self, subscriber: Subscriber) -> None:
        user_subscribers = self._subscribers_by_user_id.get(subscriber.actor.id, set())
        user_subscribers.discard(subscriber)
        if not user_subscribers:
            self._subscribers_by_user_id.pop(subscriber.actor.id, None)
        self._office_subscribers.discard(subscriber)
        subscriber.messages.put_nowait(None)

    def deliver_event(self, envelope: EventEnvelope) -> None:
        recipients = set(self._office_subscribers) if envelope.includes_office else set()
        for user_id in envelope.user_ids:
            recipients.update(self._subscribers_by_user_id.get(user_id, ()))

        message = envelope.event.model_dump_json()
        is_account_change = isinstance(envelope.event, AccountChangedEvent)
        for subscriber in recipients:
            subscriber.messages.put_nowait(message)
            if is_account_change or subscriber.messages.qsize() > MAX_QUEUED_MESSAGE_COUNT:
                self.unsubscribe(subscriber)
