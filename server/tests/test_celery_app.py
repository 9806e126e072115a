from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlmodel import select, update

from pinroute.auth.models import DeviceSession, PasswordReset
from pinroute.clock import get_current_time
from pinroute.mail.models import MailJob
from tests.factories import generate_email
from tests.helpers import get_past_time, list_invites, request_reset, send_invite


def run_task(app, name):
    app.state.celery_app.tasks[name]()


def test_every_scheduled_task_is_registered(app):
    celery_app = app.state.celery_app

    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert len(scheduled_names) == 3
    assert scheduled_names <= set(celery_app.tasks)


def test_tombstone_task_runs_the_purge(app):
    with patch("pinroute.sync.purge.purge_expired_tombstones", autospec=True) as purge:
        run_task(app, "purge_expired_tombstones")

    purge.assert_called_once()


@pytest.mark.parametrize("model", [DeviceSession, PasswordReset])
def test_purge_deletes_only_expired_credentials(app, client, session, owner, outsider, model):
    request_reset(client, owner.email)
    request_reset(client, outsider.email)
    session.exec(update(model).where(model.user_id == owner.id).values(expires_at=get_past_time()))
    session.commit()

    run_task(app, "purge_expired_credentials")

    remaining_user_ids = set(session.exec(select(model.user_id)))
    assert remaining_user_ids & {owner.id, outsider.id} == {outsider.id}


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_purge_keeps_an_invite_for_30_days(
    app, client, session, workspace, owner, age_days, expected_count
):
    send_invite(client, workspace, owner, generate_email())
    session.exec(update(MailJob).values(created_at=get_current_time() - timedelta(days=age_days)))
    session.commit()

    run_task(app, "purge_expired_credentials")

    assert len(list_invites(client, workspace, owner)) == expected_count
