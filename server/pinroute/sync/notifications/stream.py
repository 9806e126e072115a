"""Sends a workspace's revisions to one authenticated WebSocket."""

import asyncio
from uuid import UUID

from fastapi import WebSocket
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine
from sqlmodel import Session

from pinroute.auth.access_tokens import AccessTokenClaims
from pinroute.sync.access import require_sync_access
from pinroute.sync.notifications.subscriptions import SubscriptionRegistry


async def send_until_disconnect(
    websocket: WebSocket, claims: AccessTokenClaims, workspace_id: UUID
) -> None:
    """Return when the client disconnects, and raise when it loses access."""
    tasks = [
        asyncio.create_task(send_revisions(websocket, claims, workspace_id)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        for task in finished_tasks:
            task.result()
    finally:
        for task in tasks:
            task.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_revisions(
    websocket: WebSocket, claims: AccessTokenClaims, workspace_id: UUID
) -> None:
    engine: Engine = websocket.app.state.engine
    registry: SubscriptionRegistry = websocket.app.state.subscriptions
    sent_revision = None
    with registry.open_subscription(workspace_id) as subscription:
        while True:
            subscription.changed.clear()
            if subscription.needs_access_check:
                subscription.needs_access_check = False
                revision = await run_in_threadpool(read_revision, engine, claims, workspace_id)
                subscription.revision = max(subscription.revision, revision)
            elif subscription.revision != sent_revision:
                sent_revision = subscription.revision
                message = {"workspaceId": str(workspace_id), "revision": sent_revision}
                await websocket.send_json(message)
            else:
                await subscription.changed.wait()


def read_revision(engine: Engine, claims: AccessTokenClaims, workspace_id: UUID) -> int:
    """Check the user's access in a session of its own: an open WebSocket holds no connection."""
    with Session(engine) as session:
        return require_sync_access(session, claims, workspace_id).workspace.revision
