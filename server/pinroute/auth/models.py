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
