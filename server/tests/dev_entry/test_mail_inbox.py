import pytest
from fastapi.testclient import TestClient

from dev.main import create_dev_app
from dev.settings import DevSettings
from tests.helpers import confirm_reset, request_reset


@pytest.fixture
def dev_app(database_url):
    return create_dev_app(DevSettings(database_url=database_url, redis_url="memory://"))


def test_loopback_client_reads_the_code_sent_to_an_address(dev_app, owner, outsider):
    with TestClient(dev_app, client=("127.0.0.1", 50000)) as client:
        request_reset(client, owner.email)
        request_reset(client, outsider.email)

        [mail] = client.get("/dev/mail", params={"to": owner.email}).json()

        assert confirm_reset(client, owner.email, mail["code"]).is_success


def test_client_on_the_network_is_refused(dev_app, owner):
    with TestClient(dev_app, client=("192.0.2.7", 50000)) as client:
        assert client.get("/dev/mail", params={"to": owner.email}).status_code == 403


def test_inbox_is_not_in_the_openapi_document(dev_app):
    assert "/dev/mail" not in dev_app.openapi()["paths"]


def test_inbox_does_not_exist_outside_the_dev_entry(client, owner):
    assert client.get("/dev/mail", params={"to": owner.email}).status_code == 404
