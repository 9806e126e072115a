"""The Celery application: its tasks and their schedule."""

from datetime import timedelta
from uuid import UUID

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import Engine
from sqlmodel import Session

from pinroute import retention
from pinroute.auth.password_resets import compose_reset_mail
from pinroute.mail import outbox
from pinroute.mail.mailer import Mail, Mailer
from pinroute.mail.models import MailJob
from pinroute.mail.queue import SEND_MAIL_TASK, publish_mail_job
from pinroute.settings import Settings
from pinroute.sync import purge
from pinroute.workspaces.invite_mail import compose_invite_mail

BROKER_TIMEOUT_SECONDS = 2
MAIL_COMPOSERS = {"invite": compose_invite_mail, "password_reset": compose_reset_mail}


def create_celery_app(settings: Settings, engine: Engine, mailer: Mailer) -> Celery:
    schedules = {
        "publish_due_mail_jobs": timedelta(seconds=settings.mail_outbox_poll_seconds),
        "purge_expired_tombstones": crontab(hour=3, minute=0),
        "purge_expired_credentials": crontab(hour=3, minute=30),
    }
    celery_app = Celery("pinroute", broker=settings.redis_url)
    celery_app.conf.update(
        beat_schedule={
            name: {"task": name, "schedule": schedule} for name, schedule in schedules.items()
        },
        broker_connection_max_retries=None,
        # Publishing fails fast, because publish_due_mail_jobs repeats it from the outbox.
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_publish_retry=False,
        task_default_queue=settings.task_queue_name,
        task_ignore_result=True,
    )
    register_mail_tasks(celery_app, settings, engine, mailer)
    register_purge_tasks(celery_app, engine)
    return celery_app


def register_mail_tasks(
    celery_app: Celery, settings: Settings, engine: Engine, mailer: Mailer
) -> None:
    def compose_mail(job: MailJob) -> Mail | None:
        # A separate transaction commits the code's hash before the mail is sent.
        with Session(engine, expire_on_commit=False) as session:
            return MAIL_COMPOSERS[job.kind](session, settings, job.id)

    # Celery logs task arguments and stores them in Redis, so the only argument is an id.
    @celery_app.task(name=SEND_MAIL_TASK, max_retries=None, shared=False)
    def send_mail(job_id: str) -> None:
        with Session(engine) as session:
            retry_delay_seconds = outbox.run_mail_job(session, UUID(job_id), compose_mail, mailer)
        if retry_delay_seconds is not None:
            raise send_mail.retry(countdown=retry_delay_seconds)

    @celery_app.task(name="publish_due_mail_jobs", shared=False)
    def publish_due_mail_jobs() -> None:
        """Recover the jobs whose message never reached Redis or was lost there."""
        with Session(engine) as session:
            due_jobs = outbox.list_due_jobs(session)
        for job in due_jobs:
            publish_mail_job(celery_app, job.id)


def register_purge_tasks(celery_app: Celery, engine: Engine) -> None:
    @celery_app.task(name="purge_expired_tombstones", shared=False)
    def purge_expired_tombstones() -> None:
        with Session(engine) as session:
            purge.purge_expired_tombstones(session)

    @celery_app.task(name="purge_expired_credentials", shared=False)
    def purge_expired_credentials() -> None:
        with Session(engine) as session:
            retention.purge_expired_credentials(session)
