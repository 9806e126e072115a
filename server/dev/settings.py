import secrets
from pathlib import Path

from pydantic import Field, SecretStr

from pinroute.settings import JwtSecret, RateLimit, Settings

JWT_SECRET_PATH = Path(__file__).parent / ".jwt-secret"
# End-to-end tests and load benchmarks create thousands of accounts from one address.
RELAXED_RATE_LIMIT = "100000/minute"


def load_jwt_secret(path: Path = JWT_SECRET_PATH) -> SecretStr:
    """Return the secret stored at `path`, generating it on first use."""
    if not path.exists():
        path.touch(mode=0o600)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


class DevSettings(Settings):
    """Settings with defaults that need nothing but a local PostgreSQL server."""

    host: str = "127.0.0.1"
    port: int = 8000
    database_url: str = "postgresql://127.0.0.1:5432/pinroute_dev"
    redis_url: str = "memory://"
    geocoder_url: str | None = None
    router_url: str | None = None
    jwt_secret: JwtSecret = Field(default_factory=load_jwt_secret)
    bcrypt_rounds: int = 4

    register_rate_limit: RateLimit = RELAXED_RATE_LIMIT
    login_rate_limit: RateLimit = RELAXED_RATE_LIMIT
    password_attempt_rate_limit: RateLimit = RELAXED_RATE_LIMIT
    reset_rate_limit: RateLimit = RELAXED_RATE_LIMIT
    reset_mail_rate_limit: RateLimit = RELAXED_RATE_LIMIT
    invite_rate_limit: RateLimit = RELAXED_RATE_LIMIT
    invite_mail_rate_limit: RateLimit = RELAXED_RATE_LIMIT
    invite_accept_rate_limit: RateLimit = RELAXED_RATE_LIMIT
