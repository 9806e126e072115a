from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlmodel import AutoString, BigInteger, Field, SQLModel

from pinroute.clock import get_current_time
from pinroute.languages import Language

MembershipEndReason = Literal["removed", "left", "workspace_deleted"]


class Workspace(SQLModel, table=True):
    __tablename__ = "workspaces"

    # Chosen by the client, so a workspace created offline keeps its id when it is uploaded.
    id: UUID = Field(primary_key=True)
    name: str
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    currency: str
    created_at: datetime = Field(default_factory=get_current_time)
    # Incremented under the row lock by every change to the workspace, its members or its records.
    revision: int = Field(default=0, sa_type=BigInteger)
    # The highest revision among the purged tombstones.
    purged_revision: int = Field(default=0, sa_type=BigInteger)


class Member(SQLModel, table=True):
    """A current membership. The owner has one too; the role follows from `Workspace.owner_id`."""

    __tablename__ = "members"

    workspace_id: UUID = Field(primary_key=True, foreign_key="workspaces.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", index=True)
    joined_at: datetime = Field(default_factory=get_current_time)


class EndedMembership(SQLModel, table=True):
    """The only evidence on which a device is told to wipe its copy of a workspace."""

    __tablename__ = "ended_memberships"

    # Not a foreign key, because the row outlives a deleted workspace.
    workspace_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    # The name that the team last saw, shown as the author of the user's activities.
    user_name: str
    reason: MembershipEndReason = Field(sa_type=AutoString)
    ended_at: datetime = Field(default_factory=get_current_time)


class Invite(SQLModel, table=True):
    __tablename__ = "invites"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    workspace_id: UUID = Field(foreign_key="workspaces.id", ondelete="CASCADE", index=True)
    email: str
    # The language of the mail, unless the recipient has an account.
    language: Language = Field(sa_type=AutoString)
    mail_job_id: UUID = Field(foreign_key="mail_jobs.id", ondelete="CASCADE", unique=True)
    # Null until the worker composes the mail.
    code_hash: str | None = Field(default=None, unique=True)
    created_at: datetime = Field(default_factory=get_current_time)
    expires_at: datetime
    accepted_by: UUID | None = Field(default=None, foreign_key="users.id", ondelete="CASCADE")
