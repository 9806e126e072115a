"""Receives the revision events of every server process on one connection outside the pool."""

import asyncio
import logging

import psycopg
from sqlalchemy import make_url

from pinroute.database import CONNECT_TIMEOUT_SECONDS
from pinroute.sync.notifications.subscriptions import SubscriptionRegistry
from pinroute.sync.revisions import REVISION_CHANNEL, RevisionEvent

APPLICATION_NAME = "pinroute-revision-listener"
RECONNECT_DELAY_SECONDS = 1.0

logger = logging.getLogger(__name__)


async def listen_for_revisions(database_url: str, registry: SubscriptionRegistry) -> None:
    """Publish events to `registry` until cancelled, reconnecting after any failure."""
    while True:
        try:
            async with await open_connection(database_url) as connection:
                await connection.execute(f"LISTEN {REVISION_CHANNEL}")
                registry.refresh_subscriptions()
                async for notification in connection.notifies():
                    registry.publish_event(RevisionEvent.model_validate_json(notification.payload))
        except Exception as error:
            logger.warning("revision listener failed, reconnecting: %s", type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def open_connection(database_url: str) -> psycopg.AsyncConnection:
    url = make_url(database_url).set(drivername="postgresql")
    return await psycopg.AsyncConnection.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # A listener never writes, so only TCP keepalives reveal that its peer is gone.
        keepalives_idle=30,
        keepalives_interval=10,
        keepalives_count=3,
    )
