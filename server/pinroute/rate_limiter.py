"""Fixed-window rate limits, shared between server processes through Redis."""

import hashlib
import logging
import math
import time

from limits import parse
from limits.errors import StorageError
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import FixedWindowRateLimiter

from pinroute.errors import RateLimitedError

STORAGE_TIMEOUT_SECONDS = 0.5

logger = logging.getLogger(__name__)


class RateLimiter:
    def __init__(self, storage_url: str) -> None:
        storage = storage_from_string(
            storage_url,
            wrap_exceptions=True,
            socket_timeout=STORAGE_TIMEOUT_SECONDS,
            socket_connect_timeout=STORAGE_TIMEOUT_SECONDS,
        )
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._process_limiter = FixedWindowRateLimiter(MemoryStorage())

    def enforce_limit(self, limit: str, scope: str, key: str) -> None:
        """Count one request of `key` in `scope`; raise past `limit`, such as "10/minute"."""
        key_digest = hashlib.sha256(key.encode()).hexdigest()
        try:
            count_request(self._shared_limiter, limit, scope, key_digest)
        except StorageError:
            logger.warning("rate limit storage unavailable, counting per process")
            count_request(self._process_limiter, limit, scope, key_digest)


def count_request(limiter: FixedWindowRateLimiter, limit: str, scope: str, key: str) -> None:
    limit_item = parse(limit)
    if not limiter.hit(limit_item, scope, key):
        reset_time = limiter.get_window_stats(limit_item, scope, key).reset_time
        raise RateLimitedError(limit, max(1, math.ceil(reset_time - time.time())))
