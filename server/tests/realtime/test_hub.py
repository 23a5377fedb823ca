from uuid import uuid4

import pytest

from coolside.auth.actor import Actor
from coolside.core.errors import UnavailableError
from coolside.core.events import EventEnvelope, RequestChangedEvent
from coolside.models.user import Role
from coolside.realtime.hub import EventHub

DISPATCHER = Actor(id=uuid4(), role=Role.DISPATCHER, session_id=uuid4())
ENVELOPE = EventEnvelope(
    event=RequestChangedEvent(request_id=uuid4()), user_ids=[DISPATCHER.id], includes_office=True
)


@pytest.fixture
def hub():
    hub = EventHub()
    hub.open()
    return hub


def test_subscription_is_refused_while_the_listener_is_disconnected(hub):
    hub.close()

    with pytest.raises(UnavailableError):
        hub.subscribe(DISPATCHER)


def test_office_user_who_is_also_addressed_by_id_gets_one_copy(hub):
    subscriber = hub.subscribe(DISPATCHER)

    hub.deliver_event(ENVELOPE)

    assert subscriber.messages.qsize() == 1


def test_subscription_ends_when_its_client_stops_reading(hub):
    subscriber = hub.subscribe(DISPATCHER)

    for _ in range(2000):
        hub.deliver_event(ENVELOPE)

    *messages, end_marker = (
        subscriber.messages.get_nowait() for _ in range(subscriber.messages.qsize())
    )
    assert (len(messages), end_marker) == (1001, None)
