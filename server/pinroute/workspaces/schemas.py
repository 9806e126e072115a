from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from pinroute.auth.fields import DisplayName
from pinroute.schemas import ApiModel

CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]


class WorkspaceCreate(ApiModel):
    id: UUID
    name: DisplayName
    currency: CurrencyCode


class WorkspaceUpdate(ApiModel):
    name: DisplayName | None = None
    currency: CurrencyCode | None = None


class OwnershipTransfer(ApiModel):
    user_id: UUID


class WorkspaceMember(ApiModel):
    workspace_id: UUID
    user_id: UUID
    email: str
    name: str
    role: Literal["owner", "member"]
    joined_at: datetime


class FormerMember(ApiModel):
    """A user who left or was removed. A user who deleted their account is not listed."""

    user_id: UUID
    name: str


class WorkspaceDetails(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    currency: str
    created_at: datetime
    members: list[WorkspaceMember]
    former_members: list[FormerMember]
