from pinroute.settings import Settings


class DevSettings(Settings):
    """Settings with defaults that need nothing but a local PostgreSQL server."""

    host: str = "127.0.0.1"
    port: int = 8000
    database_url: str = "postgresql://127.0.0.1:5432/pinroute_dev"
    redis_url: str = "memory://"
    geocoder_url: str | None = None
    router_url: str | None = None
