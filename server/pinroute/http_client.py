"""The HTTP client for the geocoding and routing engines."""

import logging

import httpx

USER_AGENT = "Pinroute/1.0"


def create_http_client(base_url: str, timeout_seconds: float) -> httpx.AsyncClient:
    # httpx logs each URL at INFO level, and these URLs contain addresses and coordinates.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    return httpx.AsyncClient(
        base_url=base_url, timeout=timeout_seconds, headers={"User-Agent": USER_AGENT}
    )
