"""The mail outbox. PostgreSQL holds each job until it is done, so Redis and SMTP may fail."""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from pinroute.clock import get_current_time
from pinroute.mail.errors import PermanentMailError, TemporaryMailError
from pinroute.mail.mailer import Mail, Mailer
from pinroute.mail.models import MailJob, MailKind, MailStatus

MAX_RETRY_DELAY_SECONDS = 5 * 60

# Returns None if the job's invite or password reset was replaced, was revoked or has expired.
MailComposer = Callable[[MailJob], Mail | None]

logger = logging.getLogger(__name__)


def add_mail_job(session: Session, kind: MailKind) -> MailJob:
    """Add a job to the caller's transaction."""
    job = MailJob(kind=kind)
    session.add(job)
    session.flush()
    return job


def select_due_jobs() -> SelectOfScalar[MailJob]:
    return select(MailJob).where(
        MailJob.status == "pending", MailJob.next_attempt_at <= get_current_time()
    )


def list_due_jobs(session: Session) -> list[MailJob]:
    return list(session.exec(select_due_jobs().order_by(col(MailJob.next_attempt_at))))


def run_mail_job(
    session: Session, job_id: UUID, compose_mail: MailComposer, mailer: Mailer
) -> int | None:
    """Make one attempt if the job is due; return the seconds until a retry, if one is needed.

    The job's row stays locked during the attempt, so a job that is queued twice is sent once.
    """
    query = select_due_jobs().where(MailJob.id == job_id).with_for_update(skip_locked=True)
    job = session.exec(query).first()
    if job is None:
        return None
    mail = compose_mail(job)
    status = attempt_delivery(job, mail, mailer) if mail else "cancelled"
    job.status = status
    job.attempt_count += 1
    retry_delay_seconds: int = min(2**job.attempt_count, MAX_RETRY_DELAY_SECONDS)
    job.next_attempt_at = get_current_time() + timedelta(seconds=retry_delay_seconds)
    session.commit()
    return retry_delay_seconds if status == "pending" else None


def attempt_delivery(job: MailJob, mail: Mail, mailer: Mailer) -> MailStatus:
    try:
        mailer.send_mail(mail)
    except TemporaryMailError as error:
        logger.warning("mail job %s will be retried: %s", job.id, error)
        return "pending"
    except PermanentMailError as error:
        logger.error("mail job %s failed: %s", job.id, error)
        return "failed"
    return "sent"
