from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import PlainSerializer, StringConstraints, WithJsonSchema

from pinroute.auth.fields import Credential, DisplayName, Email
from pinroute.languages import Language
from pinroute.mail.models import MailStatus
from pinroute.schemas import ApiModel
from pinroute.sync.field_types import format_instant

Instant = Annotated[
    datetime,
    PlainSerializer(format_instant),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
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
    joined_at: Instant


class FormerMember(ApiModel):
    """A user who left or was removed. A user who deleted their account is not listed."""

    user_id: UUID
    name: str


class WorkspaceDetails(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    currency: str
    created_at: Instant
    members: list[WorkspaceMember]
    former_members: list[FormerMember]


class InviteCreate(ApiModel):
    """`language` defaults to the inviter's. A recipient who has an account gets their own."""

    email: Email
    language: Language | None = None


class InviteAcceptance(ApiModel):
    code: Credential


class WorkspaceInvite(ApiModel):
    """An invite that has not been accepted. It may have expired."""

    id: UUID
    email: str
    mail_status: MailStatus
    created_at: Instant
    expires_at: Instant
