import re
import time
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from pinroute.main import create_production_app
from tests.factories import PASSWORD, build_auth_headers, generate_email
from tests.helpers import confirm_reset, request_reset
from tests.smtp_listener import get_plain_text

WAIT_TIMEOUT_SECONDS = 60

pytestmark = pytest.mark.usefixtures("worker")


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition not met within {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def wait_for_code(inbox, pattern=r"\n(\d{8})\n"):
    wait_until(lambda: inbox.messages)
    return re.search(pattern, get_plain_text(inbox.messages[0]))[1]


def register_user(client, email):
    response = client.post("/auth/register", json={"email": email, "password": PASSWORD})
    return build_auth_headers(response.json()["accessToken"])


@pytest.fixture
def email(client):
    address = generate_email()
    register_user(client, address)
    return address


def test_invite_link_from_the_mail_grants_membership(client, inbox):
    workspace = {"id": str(uuid4()), "name": "Harbor Sales", "currency": "USD"}
    invite = {"email": generate_email()}
    owner_headers = register_user(client, generate_email())
    member_headers = register_user(client, invite["email"])
    client.post("/workspaces", json=workspace, headers=owner_headers)

    client.post(f"/workspaces/{workspace['id']}/invites", json=invite, headers=owner_headers)

    code = wait_for_code(inbox, r"pinroute://invite/(\S+)")
    response = client.post("/invites/accept", json={"code": code}, headers=member_headers)
    assert (inbox.recipients, response.json()["id"]) == ([invite["email"]], workspace["id"])


def test_worker_retries_after_a_temporary_refusal(client, inbox, email):
    inbox.refusals = ["451 Try again later"]

    request_reset(client, email)

    assert confirm_reset(client, email, wait_for_code(inbox)).status_code == 200


@pytest.mark.usefixtures("scheduler")
def test_scheduler_recovers_mail_requested_while_redis_was_unreachable(
    client, inbox, email, monkeypatch, free_tcp_port_factory
):
    monkeypatch.setenv("REDIS_URL", f"redis://127.0.0.1:{free_tcp_port_factory()}")

    with TestClient(create_production_app()) as client_without_redis:
        request_reset(client_without_redis, email)

    assert confirm_reset(client, email, wait_for_code(inbox)).status_code == 200


def test_worker_log_holds_no_address_or_code(client, inbox, email, worker_log_path):
    inbox.refusals = [f"451 Try {email} later"]
    request_reset(client, email)
    code = wait_for_code(inbox)

    wait_until(lambda: "succeeded" in worker_log_path.read_text())

    log = worker_log_path.read_text()
    assert "will be retried" in log
    assert email not in log
    assert code not in log
