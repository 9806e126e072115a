"""Single-use codes that a user types."""

import secrets
import unicodedata

from pinroute.hashing import compute_keyed_hash
from pinroute.settings import Settings


def generate_code(alphabet: str, length: int) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))


def hash_code(settings: Settings, code: str) -> str:
    """Hash `code`, ignoring case, separators and the full-width forms of CJK keyboards."""
    characters = unicodedata.normalize("NFKC", code).upper()
    return compute_keyed_hash(settings, "code", "".join(filter(str.isalnum, characters)))
