"""The WebSocket that tells a device when its workspace has a new revision."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from pinroute.auth.access_tokens import decode_access_token
from pinroute.clock import get_current_time
from pinroute.dependencies import SettingsDep
from pinroute.errors import (
    ApiError,
    ServiceUnavailableError,
    UnauthorizedError,
)
from pinroute.schemas import ApiModel
from pinroute.sync.notifications.listener import listen_for_revisions
from pinroute.sync.notifications.stream import send_until_disconnect
from pinroute.sync.notifications.subscriptions import SubscriptionRegistry

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
# A close code is this offset plus the HTTP status of the same error.
CLOSE_CODE_OFFSET = 4000


class SubscribeMessage(ApiModel):
    access_token: str
    workspace_id: UUID


@asynccontextmanager
async def run_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.subscriptions = SubscriptionRegistry()
    listener = asyncio.create_task(
        listen_for_revisions(app.state.settings.database_url, app.state.subscriptions)
    )
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener


router = APIRouter(lifespan=run_listener)


@router.websocket("/sync/notifications")
async def stream_revisions(websocket: WebSocket, settings: SettingsDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
                message = await receive_subscribe_message(websocket)
            claims = decode_access_token(settings, message.access_token)
            async with asyncio.timeout((claims.expires_at - get_current_time()).total_seconds()):
                await send_until_disconnect(websocket, claims, message.workspace_id)
        except TimeoutError:
            await close_with_error(websocket, UnauthorizedError)
        except (OperationalError, PoolTimeoutError):
            await close_with_error(websocket, ServiceUnavailableError)
        except ApiError as error:
            await close_with_error(websocket, type(error))


async def close_with_error(websocket: WebSocket, error_type: type[ApiError]) -> None:
    await websocket.close(CLOSE_CODE_OFFSET + error_type.status_code, error_type.code)


async def receive_subscribe_message(websocket: WebSocket) -> SubscribeMessage:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return SubscribeMessage.model_validate_json(message.get("text") or "")
    except ValidationError as error:
        raise UnauthorizedError("first message must hold accessToken and workspaceId") from error
