"""Live events, sent through PostgreSQL so that only a commit delivers them."""

from collections.abc import Iterable
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.schemas import ApiModel, Coordinates

EVENT_CHANNEL = "coolside_events"
NOTIFY_STATEMENT = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload")))


class Location(Coordinates):
    at: datetime


class BaseEvent(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class RequestChangedEvent(BaseEvent):
    type: Literal["request_changed"] = "request_changed"
    request_id: UUID


class LocationChangedEvent(BaseEvent):
    type: Literal["location_changed"] = "location_changed"
    request_id: UUID
    engineer_id: UUID
    location: Location


class NotificationCreatedEvent(BaseEvent):
    type: Literal["notification_created"] = "notification_created"
    notification_id: UUID


class ContractChangedEvent(BaseEvent):
    type: Literal["contract_changed"] = "contract_changed"
    contract_id: UUID


class DeletionQueueChangedEvent(BaseEvent):
    type: Literal["deletion_queue_changed"] = "deletion_queue_changed"


class AccountChangedEvent(BaseEvent):
    """The user's role, sessions or records changed. Their sockets authenticate again."""

    type: Literal["account_changed"] = "account_changed"


Event = Annotated[
    RequestChangedEvent
    | LocationChangedEvent
    | NotificationCreatedEvent
    | ContractChangedEvent
    | DeletionQueueChangedEvent
    | AccountChangedEvent,
    Field(discriminator="type"),
]


class LiveEvent(RootModel[Event]):
    """A message on the /events WebSocket."""


class EventEnvelope(ApiModel):
    event: Event
    user_ids: list[UUID]
    includes_office: bool


async def publish_event(
    session: AsyncSession,
    event: Event,
    *,
    user_ids: Iterable[UUID | None],
    includes_office: bool = False,
) -> None:
    """Send `event` on commit to `user_ids`, and optionally to every dispatcher and manager."""
    envelope = EventEnvelope(
        event=event,
        user_ids=[user_id for user_id in user_ids if user_id is not None],
        includes_office=includes_office,
    )
    await session.execute(NOTIFY_STATEMENT, {"payload": envelope.model_dump_json()})
