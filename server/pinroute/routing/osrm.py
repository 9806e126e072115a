from pinroute.http_client import create_http_client

REQUEST_TIMEOUT_SECONDS = 4


class OsrmRouter:
    def __init__(self, base_url: str) -> None:
        self._client = create_http_client(base_url, REQUEST_TIMEOUT_SECONDS)
