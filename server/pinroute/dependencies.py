"""Dependency aliases that several domains share."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pinroute.rate_limiter import RateLimiter
from pinroute.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    rate_limiter: RateLimiter = connection.app.state.rate_limiter
    return rate_limiter


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the client's IP address. Behind a proxy, uvicorn reads it from X-Forwarded-For."""
    return connection.client.host if connection.client else "unknown"


SettingsDep = Annotated[Settings, Depends(get_settings)]
RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
