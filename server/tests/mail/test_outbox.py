"""Mail survives a failure of Redis or of the SMTP server."""

import logging
import time
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient
from sqlmodel import delete, select, update

from dev.fake_geocoder import FakeGeocoder
from dev.fake_router import FakeRouter
from pinroute.app import create_app
from pinroute.mail.errors import PermanentMailError, TemporaryMailError
from pinroute.mail.models import MailJob
from pinroute.mail.queue import SEND_MAIL_TASK
from tests.factories import PASSWORD, generate_email
from tests.helpers import (
    accept_invite,
    confirm_reset,
    get_past_time,
    list_invites,
    log_in,
    read_latest_code,
    request_reset,
    run_concurrently,
    send_invite,
)

APP_REQUEST_TIMEOUT_SECONDS = 15


@pytest.fixture(autouse=True)
def _clear_outbox(session):
    session.exec(delete(MailJob))
    session.commit()


def fail_delivery(mailer, error_type=TemporaryMailError):
    return patch.object(mailer, "send_mail", side_effect=error_type("delivery failed"))


def publish_pending_jobs(app, session):
    session.exec(update(MailJob).values(next_attempt_at=get_past_time()))
    session.commit()
    app.state.celery_app.tasks["publish_due_mail_jobs"]()


@pytest.fixture(params=["free_tcp_port", "unresponsive_port"])
def client_without_redis(request, settings, mailer):
    redis_url = f"redis://127.0.0.1:{request.getfixturevalue(request.param)}"
    failing_settings = settings.model_copy(update={"redis_url": redis_url})
    with TestClient(create_app(failing_settings, FakeGeocoder(), FakeRouter(), mailer)) as client:
        yield client


def test_invite_is_answered_in_time_while_redis_fails(client_without_redis, workspace, owner):
    start_time = time.monotonic()

    send_invite(client_without_redis, workspace, owner, generate_email()).raise_for_status()

    assert time.monotonic() - start_time < APP_REQUEST_TIMEOUT_SECONDS


def test_invite_stays_pending_while_redis_fails(client_without_redis, workspace, owner):
    send_invite(client_without_redis, workspace, owner, generate_email())

    assert list_invites(client_without_redis, workspace, owner)[0]["mailStatus"] == "pending"


def test_invite_made_while_redis_fails_is_sent_later(
    app, client, client_without_redis, session, mailer, workspace, owner, outsider
):
    send_invite(client_without_redis, workspace, owner, outsider.email)

    publish_pending_jobs(app, session)

    assert accept_invite(client, outsider, read_latest_code(mailer, outsider.email)).is_success


def test_reset_requested_while_smtp_fails_is_sent_later(app, client, session, mailer, owner):
    with fail_delivery(mailer):
        assert request_reset(client, owner.email).status_code == 204

    publish_pending_jobs(app, session)

    assert confirm_reset(client, owner.email, read_latest_code(mailer, owner.email)).is_success


def test_failed_job_is_not_repeated_before_its_delay(app, client, mailer, owner):
    with fail_delivery(mailer) as send_mail:
        request_reset(client, owner.email)
        app.state.celery_app.tasks["publish_due_mail_jobs"]()

    assert send_mail.call_count == 1


@pytest.mark.parametrize(
    ("error_type", "expected_status"),
    [(TemporaryMailError, "pending"), (PermanentMailError, "failed")],
)
def test_owner_sees_that_mail_was_not_delivered(
    client, mailer, workspace, owner, error_type, expected_status
):
    with fail_delivery(mailer, error_type):
        send_invite(client, workspace, owner, generate_email())

    assert list_invites(client, workspace, owner)[0]["mailStatus"] == expected_status


def test_mail_of_a_revoked_invite_is_not_sent(app, client, session, mailer, workspace, owner):
    with fail_delivery(mailer):
        invite = send_invite(client, workspace, owner, generate_email()).json()
    client.delete(f"/workspaces/{workspace.id}/invites/{invite['id']}", headers=owner.headers)

    publish_pending_jobs(app, session)

    assert mailer.sent_mail == []


def test_only_the_latest_of_several_delayed_resets_is_sent(app, client, session, mailer, owner):
    with fail_delivery(mailer):
        request_reset(client, owner.email)
        request_reset(client, owner.email)

    publish_pending_jobs(app, session)

    assert len(mailer.sent_mail) == 1


def test_job_run_by_several_workers_is_sent_once(app, client, session, mailer, owner):
    app.state.celery_app.conf.task_always_eager = False
    request_reset(client, owner.email)
    job_id = session.exec(select(MailJob.id)).one()

    run_concurrently(app.state.celery_app.tasks[SEND_MAIL_TASK], [str(job_id)] * 4)

    assert len(mailer.sent_mail) == 1


def test_logs_hold_no_address_code_token_or_password(app, client, session, mailer, owner, caplog):
    caplog.set_level(logging.DEBUG)
    tokens = log_in(client, owner.email).json()
    with fail_delivery(mailer):
        request_reset(client, owner.email)
    publish_pending_jobs(app, session)
    code = read_latest_code(mailer, owner.email)
    confirm_reset(client, owner.email, code)

    assert "will be retried" in caplog.text
    for secret in [owner.email, code, PASSWORD, tokens["accessToken"], tokens["refreshToken"]]:
        assert secret not in caplog.text
