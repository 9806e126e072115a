"""Server configuration, read from environment variables."""

from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset of the configuration that migrations need."""

    database_url: str


class Settings(DatabaseSettings):
    """The configuration of `create_app`."""

    redis_url: str
    max_body_bytes: int = 10 * 1024 * 1024
    geocode_rate_limit: str = "1200/minute"
    route_rate_limit: str = "120/minute"


class ProductionSettings(Settings):
    """Adds the external services that the dev entry replaces with fakes."""

    geocoder_url: str
    router_url: str
