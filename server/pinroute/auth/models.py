from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import AutoString, Field, SQLModel

from pinroute.clock import get_current_time
from pinroute.languages import DEFAULT_LANGUAGE, Language


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Stored in lower case.
    email: str = Field(unique=True)
    name: str
    language: Language = Field(default=DEFAULT_LANGUAGE, sa_type=AutoString)
    password_hash: str
    created_at: datetime = Field(default_factory=get_current_time)


class DeviceSession(SQLModel, table=True):
    """One sign-in. Deleting the row revokes its refresh token and its access tokens."""

    __tablename__ = "device_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    refresh_token_hash: str = Field(unique=True)
    previous_refresh_token_hash: str | None = Field(default=None, unique=True)
    expires_at: datetime


class PasswordReset(SQLModel, table=True):
    """The latest reset request for an address.

    An address without an account gets a row too, with no `user_id`, so that requests for known
    and unknown addresses run the same statements and take the same time.
    """

    __tablename__ = "password_resets"

    email_hash: str = Field(primary_key=True)
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    mail_job_id: UUID = Field(foreign_key="mail_jobs.id", ondelete="CASCADE", unique=True)
    # Null until the worker composes the mail.
    code_hash: str | None
    failed_attempt_count: int
    expires_at: datetime
