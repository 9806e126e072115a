from unittest.mock import patch

import bcrypt

from pinroute.auth.models import User
from pinroute.auth.service import verify_and_lock_user
from tests.factories import PASSWORD, build_auth_headers, generate_email
from tests.helpers import get_error, log_in


def count_hashes_of_failed_login(client, email):
    with patch("bcrypt.hashpw", wraps=bcrypt.hashpw) as hashpw:
        log_in(client, email, "wrong password")
    return hashpw.call_count


def test_login_returns_a_working_access_token(client, owner):
    access_token = log_in(client, owner.email).json()["accessToken"]

    response = client.get("/account", headers=build_auth_headers(access_token))

    assert response.json()["id"] == str(owner.id)


def test_login_ignores_case_and_padding_of_the_email(client, owner):
    assert log_in(client, f" {owner.email.upper()} ").status_code == 200


def test_wrong_password_is_refused(client, owner):
    assert get_error(log_in(client, owner.email, "wrong")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_response_as_a_wrong_password(client, owner):
    known = log_in(client, owner.email, "wrong")
    unknown = log_in(client, generate_email(), "wrong")

    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


def test_unknown_email_costs_one_hash_like_a_wrong_password(client, owner):
    assert count_hashes_of_failed_login(client, owner.email) == 1
    assert count_hashes_of_failed_login(client, generate_email()) == 1


def test_password_changed_during_verification_is_refused(client, session, settings, owner):
    stale_user = session.get(User, owner.id)
    change = {"currentPassword": PASSWORD, "newPassword": "a new password"}
    client.post("/account/password", json=change, headers=owner.headers)

    assert not verify_and_lock_user(session, settings, stale_user, PASSWORD)


def test_password_attempts_are_limited_per_email(client, settings, owner, outsider):
    settings.password_attempt_rate_limit = "1/hour"
    log_in(client, owner.email.upper(), "wrong")

    assert get_error(log_in(client, owner.email)) == (429, "rate_limited")
    assert log_in(client, outsider.email).status_code == 200


def test_login_is_limited_per_client(client, settings, owner):
    settings.login_rate_limit = "1/hour"
    log_in(client, generate_email())

    assert get_error(log_in(client, owner.email)) == (429, "rate_limited")
