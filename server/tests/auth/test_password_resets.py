from unittest.mock import patch

import pytest
from sqlalchemy import event
from sqlmodel import select

from pinroute.auth.models import PasswordReset
from pinroute.auth.password_resets import MAX_FAILED_ATTEMPTS
from pinroute.codes import hash_code
from tests.factories import build_auth_headers, generate_email
from tests.helpers import (
    confirm_reset,
    get_error,
    get_past_time,
    log_in,
    read_latest_code,
    refresh_tokens,
    request_reset,
    run_concurrently,
)

INVALID_CODE = (400, "invalid_reset_code")


@pytest.fixture
def code(client, mailer, owner):
    request_reset(client, owner.email)
    return read_latest_code(mailer, owner.email)


def read_reset(session, account):
    return session.exec(select(PasswordReset).where(PasswordReset.user_id == account.id)).one()


def trace_failed_reset(client, email):
    """Return the responses to a request and a wrong code, and the SQL statements behind them."""
    statements = []

    @event.listens_for(client.app.state.engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_arguments):
        statements.append(statement)

    responses = [request_reset(client, email), confirm_reset(client, email, "wrong")]
    return [(response.status_code, response.text) for response in responses], list(statements)


def test_reset_replaces_the_password(client, owner, code):
    confirm_reset(client, owner.email, code, "a new password")

    assert log_in(client, owner.email, "a new password").status_code == 200
    assert log_in(client, owner.email).status_code == 401


def test_reset_signs_the_user_in(client, owner, code):
    access_token = confirm_reset(client, owner.email, code).json()["accessToken"]

    assert client.get("/account", headers=build_auth_headers(access_token)).status_code == 200


def test_reset_revokes_other_sessions(client, owner, code):
    confirm_reset(client, owner.email, code)

    assert refresh_tokens(client, owner.refresh_token).status_code == 401
    assert client.get("/account", headers=owner.headers).status_code == 401


def test_code_is_not_stored_in_plain_text(session, owner, code):
    assert code not in read_reset(session, owner).model_dump_json()


def test_code_works_once_under_concurrency(client, owner, code):
    responses = run_concurrently(lambda _: confirm_reset(client, owner.email, code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_expired_code_is_refused(client, session, owner, code):
    read_reset(session, owner).expires_at = get_past_time()
    session.commit()

    assert get_error(confirm_reset(client, owner.email, code)) == INVALID_CODE


def test_code_of_another_account_is_refused(client, outsider, code):
    request_reset(client, outsider.email)

    assert get_error(confirm_reset(client, outsider.email, code)) == INVALID_CODE


def test_new_request_replaces_the_code(client, mailer, owner, code):
    request_reset(client, owner.email)

    assert get_error(confirm_reset(client, owner.email, code)) == INVALID_CODE
    assert confirm_reset(client, owner.email, read_latest_code(mailer, owner.email)).is_success


@pytest.mark.parametrize(
    ("failed_attempt_count", "expected_status"),
    [(MAX_FAILED_ATTEMPTS - 1, 200), (MAX_FAILED_ATTEMPTS, 400)],
)
def test_code_works_only_below_the_attempt_limit(
    client, owner, code, failed_attempt_count, expected_status
):
    for _ in range(failed_attempt_count):
        confirm_reset(client, owner.email, "wrong")

    assert confirm_reset(client, owner.email, code).status_code == expected_status


@pytest.mark.usefixtures("code")
def test_attempt_limit_holds_under_concurrency(client, owner):
    with patch("pinroute.auth.password_resets.hash_code", wraps=hash_code) as hash_guess:
        run_concurrently(lambda guess: confirm_reset(client, owner.email, str(guess)), range(20))

    assert hash_guess.call_count == MAX_FAILED_ATTEMPTS


def test_unknown_email_gets_no_mail(client, mailer):
    request_reset(client, generate_email())

    assert mailer.sent_mail == []


def test_unknown_email_gets_the_same_responses_from_the_same_statements(app, client, owner):
    app.state.celery_app.conf.task_always_eager = False

    assert trace_failed_reset(client, generate_email()) == trace_failed_reset(client, owner.email)


def test_mail_uses_the_language_of_the_account(client, mailer, owner):
    client.patch("/account", json={"language": "de"}, headers=owner.headers)

    request_reset(client, owner.email)

    assert mailer.sent_mail[0].subject == "Pinroute-Passwort zurücksetzen"


def test_reset_mail_is_limited_per_email(client, settings):
    settings.reset_mail_rate_limit = "1/hour"
    email = generate_email()
    request_reset(client, email)

    assert get_error(request_reset(client, email)) == (429, "rate_limited")


def test_reset_routes_are_limited_per_client(client, settings, owner):
    settings.reset_rate_limit = "1/hour"
    request_reset(client, generate_email())

    assert request_reset(client, owner.email).status_code == 429
    assert confirm_reset(client, owner.email, "wrong").status_code == 429
