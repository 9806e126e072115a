import pytest
from sqlmodel import select

from pinroute.auth.models import DeviceSession
from tests.factories import build_auth_headers
from tests.helpers import get_error, get_past_time, log_in, refresh_tokens, run_concurrently


@pytest.fixture
def device_session(session, owner):
    return session.exec(select(DeviceSession).where(DeviceSession.user_id == owner.id)).one()


def log_out(client, refresh_token):
    return client.post("/auth/logout", json={"refreshToken": refresh_token})


def get_successor(client, refresh_token):
    return refresh_tokens(client, refresh_token).json()["refreshToken"]


def test_refresh_returns_a_working_access_token(client, owner):
    access_token = refresh_tokens(client, owner.refresh_token).json()["accessToken"]

    assert client.get("/account", headers=build_auth_headers(access_token)).status_code == 200


def test_refresh_can_be_repeated_after_lost_responses(client, owner):
    refresh_tokens(client, owner.refresh_token)
    refresh_tokens(client, owner.refresh_token)

    successor = get_successor(client, owner.refresh_token)

    assert refresh_tokens(client, successor).status_code == 200


def test_concurrent_refreshes_return_the_same_successor(client, owner):
    tokens = run_concurrently(lambda token: get_successor(client, token), [owner.refresh_token] * 5)

    assert len(set(tokens)) == 1


def test_refresh_token_is_refused_once_its_successor_is_used(client, owner):
    refresh_tokens(client, get_successor(client, owner.refresh_token))

    assert get_error(refresh_tokens(client, owner.refresh_token)) == (401, "invalid_refresh_token")


def test_expired_refresh_token_is_refused(client, session, owner, device_session):
    device_session.expires_at = get_past_time()
    session.commit()

    assert refresh_tokens(client, owner.refresh_token).status_code == 401


def test_refresh_extends_the_session(client, session, owner, device_session):
    previous_expiry = device_session.expires_at

    refresh_tokens(client, owner.refresh_token)

    session.refresh(device_session)
    assert device_session.expires_at > previous_expiry


def test_refresh_token_is_not_stored_in_plain_text(owner, device_session):
    assert owner.refresh_token not in device_session.model_dump_json()


def test_logout_revokes_both_tokens(client, owner):
    log_out(client, owner.refresh_token)

    assert refresh_tokens(client, owner.refresh_token).status_code == 401
    assert client.get("/account", headers=owner.headers).status_code == 401


def test_logout_keeps_other_devices_signed_in(client, owner):
    log_out(client, log_in(client, owner.email).json()["refreshToken"])

    assert client.get("/account", headers=owner.headers).status_code == 200


def test_logout_with_an_unknown_token_succeeds(client):
    assert log_out(client, "unknown").status_code == 204
