import asyncio

import psycopg
import structlog
from psycopg.sql import SQL, Identifier
from pydantic import ValidationError

from coolside.core.database import CONNECT_TIMEOUT_SECONDS
from coolside.core.events import EVENT_CHANNEL, EventEnvelope
from coolside.realtime.hub import EventHub

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def relay_events(database_url: str, hub: EventHub) -> None:
    """Pass committed events to `hub` until cancelled, reconnecting whenever PostgreSQL drops."""
    while True:
        try:
            await listen_for_events(database_url, hub)
        except psycopg.OperationalError:
            logger.warning("event_listener_disconnected")
        finally:
            hub.close()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_for_events(database_url: str, hub: EventHub) -> None:
    # This connection only reads, so without keepalives it would never notice a dead peer.
    async with await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute(SQL("LISTEN {}").format(Identifier(EVENT_CHANNEL)))
        hub.open()
        async for notification in connection.notifies():
            try:
                hub.deliver_event(EventEnvelope.model_validate_json(notification.payload))
            except ValidationError:
                logger.exception("event_payload_invalid")
