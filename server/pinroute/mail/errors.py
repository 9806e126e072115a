"""Delivery failures. Their messages are logged, so they contain no address."""


class TemporaryMailError(Exception):
    """A later attempt may succeed."""


class PermanentMailError(Exception):
    """The mail server refuses this recipient or this message."""
