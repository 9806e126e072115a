"""Parses request bodies so that one unusual value fails its op instead of the whole batch."""

import json
from collections.abc import Callable, Coroutine
from typing import Any

import orjson
from fastapi import Request, Response
from fastapi.routing import APIRoute

MAX_INTEGER_LENGTH = 20


def parse_integer(text: str) -> int | float:
    """Read a huge integer as a float, as JavaScript does; `int` raises above 4,300 digits."""
    return int(text) if len(text) <= MAX_INTEGER_LENGTH else float(text)


class LenientJsonRequest(Request):
    async def json(self) -> object:
        body = await self.body()
        try:
            return orjson.loads(body)
        except orjson.JSONDecodeError:
            # The slower parser accepts NaN, infinite numbers and lone surrogates.
            return json.loads(body, parse_int=parse_integer)


class LenientJsonRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_lenient_request(request: Request) -> Response:
            return await handle_request(LenientJsonRequest(request.scope, request.receive))

        return handle_lenient_request
