from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlmodel import AutoString, Field, SQLModel

from pinroute.clock import get_current_time

MailKind = Literal["invite", "password_reset"]
MailStatus = Literal["pending", "sent", "failed", "cancelled"]


class MailJob(SQLModel, table=True):
    """An outbox entry, committed together with the invite or password reset that refers to it.

    It holds no content: the worker generates the code when it composes the mail, so a code is
    never stored in plain text in PostgreSQL or Redis.
    """

    __tablename__ = "mail_jobs"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: MailKind = Field(sa_type=AutoString)
    status: MailStatus = Field(default="pending", sa_type=AutoString, index=True)
    attempt_count: int = 0
    next_attempt_at: datetime = Field(default_factory=get_current_time)
    created_at: datetime = Field(default_factory=get_current_time)
