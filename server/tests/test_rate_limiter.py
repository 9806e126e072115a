from pinroute.errors import RateLimitedError
from pinroute.rate_limiter import RateLimiter


def is_allowed(rate_limiter, key):
    try:
        rate_limiter.enforce_limit("1/minute", "geocode", key)
    except RateLimitedError:
        return False
    return True


def test_limit_is_counted_per_key():
    rate_limiter = RateLimiter("memory://")

    assert [is_allowed(rate_limiter, key) for key in ["a", "b", "a"]] == [True, True, False]


def test_limit_is_enforced_while_redis_is_down(free_tcp_port):
    rate_limiter = RateLimiter(f"redis://127.0.0.1:{free_tcp_port}")

    assert [is_allowed(rate_limiter, key) for key in ["a", "a"]] == [True, False]
