"""Deletes sessions, password resets, invites and mail jobs that can no longer be used."""

from datetime import timedelta

from sqlmodel import Session, col, delete

from pinroute.auth.models import DeviceSession, PasswordReset
from pinroute.clock import get_current_time
from pinroute.mail.models import MailJob

# An invite is deleted with its latest mail job. Until then the owner can resend an expired one.
MAIL_JOB_RETENTION = timedelta(days=30)


def purge_expired_credentials(session: Session) -> None:
    now = get_current_time()
    session.exec(delete(PasswordReset).where(col(PasswordReset.expires_at) <= now))
    session.exec(delete(DeviceSession).where(col(DeviceSession.expires_at) <= now))
    session.exec(delete(MailJob).where(col(MailJob.created_at) <= now - MAIL_JOB_RETENTION))
    session.commit()
