"""Hashes of the tokens and codes that the database must not hold in plain text."""

import hashlib
import hmac

from pinroute.settings import Settings


def hash_token(token: str) -> str:
    """Hash a random token that is too long to enumerate."""
    return hashlib.sha256(token.encode()).hexdigest()


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Return an HMAC of `value`, so a copy of the database is not enough to enumerate codes."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), hashlib.sha256).hexdigest()
