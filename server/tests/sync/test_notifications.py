from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from dev.fake_geocoder import FakeGeocoder
from dev.fake_router import FakeRouter
from pinroute.app import create_app
from tests.factories import add_member, create_account
from tests.sync.backends import terminate_backend, wait_for_backend
from tests.sync.device import Device
from tests.sync.ops import build_create
from tests.sync.polling import wait_until

PATH = "/sync/notifications"


@contextmanager
def open_websocket(client, access_token, workspace):
    with client.websocket_connect(PATH) as websocket:
        websocket.send_json({"accessToken": access_token, "workspaceId": str(workspace.id)})
        yield websocket


def receive_close(websocket):
    with pytest.raises(WebSocketDisconnect) as error:
        websocket.receive_json()
    return error.value.code, error.value.reason


@pytest.fixture
def member_websocket(client, member, populated_workspace):
    with open_websocket(client, member.access_token, populated_workspace) as websocket:
        websocket.receive_json()
        yield websocket


def test_first_message_is_the_current_revision(client, owner, workspace, owner_device):
    revision = owner_device.sync_page()["revision"]

    with open_websocket(client, owner.access_token, workspace) as websocket:
        assert websocket.receive_json() == {"workspaceId": str(workspace.id), "revision": revision}


def test_push_notifies_another_server_process(settings, mailer, member, workspace, owner_device):
    other_app = create_app(settings, FakeGeocoder(), FakeRouter(), mailer)
    with (
        TestClient(other_app) as other_client,
        open_websocket(other_client, member.access_token, workspace) as websocket,
    ):
        websocket.receive_json()

        page = owner_device.sync_page(build_create("contact", "lee"))

        assert websocket.receive_json()["revision"] == page["revision"]


def test_push_to_another_workspace_sends_nothing(
    client, member_websocket, owner_device, outsider, other_workspace
):
    other_ops = [build_create("tag", str(index)) for index in range(20)]
    Device(client, outsider, other_workspace).push_ops(*other_ops)
    page = owner_device.sync_page(build_create("contact", "lee"))

    assert member_websocket.receive_json()["revision"] == page["revision"]


def test_push_while_the_listener_is_disconnected_is_announced(
    engine, member_websocket, owner_device
):
    terminate_backend(engine, wait_for_backend(engine, "starts_with(query, 'LISTEN')"))

    page = owner_device.sync_page(build_create("contact", "lee"))

    assert member_websocket.receive_json()["revision"] == page["revision"]


@pytest.mark.usefixtures("member_websocket")
def test_open_websocket_holds_no_pooled_connection(app):
    assert wait_until(lambda: app.state.engine.pool.checkedout() == 0)


def test_closes_when_the_member_is_removed(client, member_websocket, owner, member, workspace):
    path = f"/workspaces/{workspace.id}/members/{member.id}"
    client.delete(path, headers=owner.headers).raise_for_status()

    assert receive_close(member_websocket) == (4403, "membership_ended")


def test_closes_when_the_workspace_is_deleted(client, member_websocket, owner, workspace):
    client.delete(f"/workspaces/{workspace.id}", headers=owner.headers).raise_for_status()

    assert receive_close(member_websocket) == (4403, "membership_ended")


def test_closes_when_the_token_expires(client, session, settings, workspace):
    short_settings = settings.model_copy(update={"access_token_ttl_seconds": 3})
    account = create_account(session, short_settings, "Max Member")
    add_member(session, workspace, account)

    with open_websocket(client, account.access_token, workspace) as websocket:
        websocket.receive_json()

        assert receive_close(websocket) == (4401, "unauthorized")


def test_refuses_an_invalid_token(client, workspace):
    with open_websocket(client, "invalid", workspace) as websocket:
        assert receive_close(websocket) == (4401, "unauthorized")


def test_refuses_an_outsider(client, outsider, workspace):
    with open_websocket(client, outsider.access_token, workspace) as websocket:
        assert receive_close(websocket) == (4403, "not_a_member")


@pytest.mark.parametrize("content", [{"text": "{"}, {"text": "{}"}, {"bytes": b"\xff"}])
def test_refuses_a_malformed_first_message(client, content):
    with client.websocket_connect(PATH) as websocket:
        websocket.send({"type": "websocket.receive", **content})

        assert receive_close(websocket) == (4401, "unauthorized")


def test_closes_without_a_first_message(client, monkeypatch):
    monkeypatch.setattr("pinroute.sync.notifications.endpoints.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect(PATH) as websocket:
        assert receive_close(websocket) == (4401, "unauthorized")
