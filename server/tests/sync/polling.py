import time

TIMEOUT_SECONDS = 10
INTERVAL_SECONDS = 0.01


def wait_until(condition):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition not met within {TIMEOUT_SECONDS} s"
        time.sleep(INTERVAL_SECONDS)
    return result
