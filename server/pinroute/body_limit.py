"""Refuses oversized request bodies before they are buffered."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class BodyLimitMiddleware:
    """Unlike Starlette's middleware, lets the error handlers send the 413 response as JSON."""

    def __init__(self, app: ASGIApp, max_body_bytes: int) -> None:
        self.app = app
        self.max_body_bytes = max_body_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        declared_byte_count = int(Headers(scope=scope).get("content-length", "0"))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            self.check_size(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            self.check_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_body_bytes:
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                f"body must be at most {self.max_body_bytes} bytes, got {byte_count}",
            )
