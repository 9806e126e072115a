from pinroute.database import create_database_engine
from tests.helpers import get_error


def test_health_check_succeeds_with_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_check_fails_without_database(app, client, free_tcp_port):
    app.state.engine = create_database_engine(f"postgresql://127.0.0.1:{free_tcp_port}/pinroute")

    response = client.get("/health")

    assert get_error(response) == (503, "service_unavailable")
