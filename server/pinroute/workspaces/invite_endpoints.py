from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from pinroute.auth.dependencies import CurrentUserDep
from pinroute.database import SessionDep
from pinroute.dependencies import SettingsDep
from pinroute.mail.queue import MailQueueDep
from pinroute.workspaces import invite_acceptance, invites
from pinroute.workspaces.access import require_owner
from pinroute.workspaces.details import load_workspace_details
from pinroute.workspaces.endpoints import WorkspaceIdPath
from pinroute.workspaces.rate_limits import InviteRateLimitsDep
from pinroute.workspaces.schemas import (
    InviteAcceptance,
    InviteCreate,
    WorkspaceDetails,
    WorkspaceInvite,
)

router = APIRouter(tags=["invites"])

InviteIdPath = Annotated[UUID, Path(alias="inviteId")]


@router.post("/workspaces/{workspaceId}/invites")
def create_invite(
    workspace_id: WorkspaceIdPath,
    request: InviteCreate,
    user: CurrentUserDep,
    session: SessionDep,
    rate_limits: InviteRateLimitsDep,
    mail_queue: MailQueueDep,
) -> WorkspaceInvite:
    """Mail an invite or resend the open one, or return 409 `already_member`. Owner only."""
    workspace = require_owner(session, workspace_id, user.id, lock=True)
    rate_limits.count_invite_mail(request.email)
    language = request.language or user.language
    invite = invites.create_invite(session, workspace, request.email, language)
    mail_queue.enqueue_job(invite.mail_job_id)
    return invites.describe_invite(session, invite)


@router.get("/workspaces/{workspaceId}/invites")
def list_invites(
    workspace_id: WorkspaceIdPath, user: CurrentUserDep, session: SessionDep
) -> list[WorkspaceInvite]:
    """Return the invites that have not been accepted, oldest first. Owner only."""
    open_invites = invites.list_open_invites(session, require_owner(session, workspace_id, user.id))
    return [invites.describe_invite(session, invite) for invite in open_invites]


@router.post("/workspaces/{workspaceId}/invites/{inviteId}/resend")
def resend_invite(
    workspace_id: WorkspaceIdPath,
    invite_id: InviteIdPath,
    user: CurrentUserDep,
    session: SessionDep,
    rate_limits: InviteRateLimitsDep,
    mail_queue: MailQueueDep,
) -> WorkspaceInvite:
    """Mail a new code with a new expiry; the previous code stops working. Owner only."""
    workspace = require_owner(session, workspace_id, user.id, lock=True)
    invite = invites.get_open_invite(session, workspace, invite_id)
    rate_limits.count_invite_mail(invite.email)
    invites.resend_invite(session, invite)
    mail_queue.enqueue_job(invite.mail_job_id)
    return invites.describe_invite(session, invite)


@router.delete("/workspaces/{workspaceId}/invites/{inviteId}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invite(
    workspace_id: WorkspaceIdPath,
    invite_id: InviteIdPath,
    user: CurrentUserDep,
    session: SessionDep,
) -> None:
    """Delete an invite, so that its code stops working. Owner only."""
    workspace = require_owner(session, workspace_id, user.id, lock=True)
    invites.revoke_invite(session, invites.get_open_invite(session, workspace, invite_id))


@router.post("/invites/accept")
def accept_invite(
    acceptance: InviteAcceptance,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    rate_limits: InviteRateLimitsDep,
) -> WorkspaceDetails:
    """Join by code, or return 400 `invalid_invite_code` or 409 `already_member`. Safe to retry."""
    rate_limits.count_acceptance_attempt()
    workspace = invite_acceptance.accept_invite(session, settings, user, acceptance.code)
    return load_workspace_details(session, workspace)
