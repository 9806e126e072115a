"""Hands committed mail jobs to Celery."""

import logging
from typing import Annotated
from uuid import UUID

from celery import Celery
from fastapi import BackgroundTasks, Depends, Request
from kombu.exceptions import OperationalError

SEND_MAIL_TASK = "send_mail"

logger = logging.getLogger(__name__)


def publish_mail_job(celery_app: Celery, job_id: UUID) -> None:
    try:
        celery_app.tasks[SEND_MAIL_TASK].delay(str(job_id))
    except OperationalError:
        logger.warning("broker unavailable, mail job %s stays in the outbox", job_id)


class MailQueue:
    """Publishes after the response is sent, so a slow broker delays no request."""

    def __init__(self, request: Request, background_tasks: BackgroundTasks) -> None:
        self._celery_app: Celery = request.app.state.celery_app
        self._background_tasks = background_tasks

    def enqueue_job(self, job_id: UUID) -> None:
        self._background_tasks.add_task(publish_mail_job, self._celery_app, job_id)


MailQueueDep = Annotated[MailQueue, Depends()]
