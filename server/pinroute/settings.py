"""Server configuration, read from environment variables."""

from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def validate_rate_limit(limit: str) -> str:
    limits.parse(limit)
    return limit


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
JwtSecret = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    """The subset of the configuration that migrations need."""

    # A validation error would otherwise print every value, secrets included.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """The configuration of `create_app` and `create_celery_app`."""

    redis_url: str
    task_queue_name: str = "pinroute"
    mail_outbox_poll_seconds: int = 60
    max_body_bytes: int = 10 * 1024 * 1024

    max_photo_bytes: int = 5 * 1024 * 1024
    max_photos_per_activity: int = 100
    max_workspace_photo_bytes: int = 50 * 1024 * 1024 * 1024

    jwt_secret: JwtSecret
    access_token_ttl_seconds: int = 15 * 60
    refresh_token_ttl_days: int = 90
    bcrypt_rounds: int = 12

    # Per client address.
    geocode_rate_limit: RateLimit = "1200/minute"
    route_rate_limit: RateLimit = "120/minute"
    week_plan_rate_limit: RateLimit = "20/minute"
    register_rate_limit: RateLimit = "300/hour"
    login_rate_limit: RateLimit = "600/10 minutes"
    reset_rate_limit: RateLimit = "300/hour"
    # Per e-mail address.
    password_attempt_rate_limit: RateLimit = "20/10 minutes"
    reset_mail_rate_limit: RateLimit = "6/hour"
    invite_mail_rate_limit: RateLimit = "10/hour"
    # Per user.
    invite_rate_limit: RateLimit = "300/day"
    invite_accept_rate_limit: RateLimit = "30/hour"
    photo_upload_rate_limit: RateLimit = "300/minute"
    photo_download_rate_limit: RateLimit = "1200/minute"


class ProductionSettings(Settings):
    """Adds the external services that the dev entry replaces with fakes."""

    geocoder_url: str
    router_url: str


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str
    timeout_seconds: float = 30
