"""Creates, lists, resends and revokes invites. A writer holds the workspace's row lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from pinroute.auth.service import find_user_by_email
from pinroute.clock import get_current_time
from pinroute.languages import Language
from pinroute.mail.models import MailJob
from pinroute.mail.outbox import add_mail_job
from pinroute.workspaces.errors import AlreadyMemberError, InviteNotFoundError
from pinroute.workspaces.memberships import is_member
from pinroute.workspaces.models import Invite, Workspace
from pinroute.workspaces.schemas import WorkspaceInvite

INVITE_TTL_DAYS = 7


def select_open_invites(workspace: Workspace) -> SelectOfScalar[Invite]:
    return select(Invite).where(
        Invite.workspace_id == workspace.id, col(Invite.accepted_by).is_(None)
    )


def list_open_invites(session: Session, workspace: Workspace) -> list[Invite]:
    return list(session.exec(select_open_invites(workspace).order_by(col(Invite.created_at))))


def find_open_invite(session: Session, workspace: Workspace, email: str) -> Invite | None:
    return session.exec(
        select_open_invites(workspace).where(Invite.email == email).with_for_update()
    ).first()


def get_open_invite(session: Session, workspace: Workspace, invite_id: UUID) -> Invite:
    invite = session.exec(
        select_open_invites(workspace).where(Invite.id == invite_id).with_for_update()
    ).first()
    if invite is None:
        raise InviteNotFoundError(f"workspace {workspace.id} has no open invite {invite_id}")
    return invite


def create_invite(session: Session, workspace: Workspace, email: str, language: Language) -> Invite:
    """Invite `email`, or resend its open invite."""
    recipient = find_user_by_email(session, email)
    if recipient and is_member(session, workspace.id, recipient.id):
        raise AlreadyMemberError(f"email belongs to a member of workspace {workspace.id}")
    if invite := find_open_invite(session, workspace, email):
        invite.language = language
        resend_invite(session, invite)
        return invite
    invite = Invite(
        workspace_id=workspace.id,
        email=email,
        language=language,
        mail_job_id=add_mail_job(session, "invite").id,
        expires_at=calculate_expiry(),
    )
    session.add(invite)
    session.commit()
    return invite


def resend_invite(session: Session, invite: Invite) -> None:
    invite.mail_job_id = add_mail_job(session, "invite").id
    invite.code_hash = None
    invite.expires_at = calculate_expiry()
    session.commit()


def revoke_invite(session: Session, invite: Invite) -> None:
    session.delete(invite)
    session.commit()


def describe_invite(session: Session, invite: Invite) -> WorkspaceInvite:
    return WorkspaceInvite(
        id=invite.id,
        email=invite.email,
        mail_status=session.get_one(MailJob, invite.mail_job_id).status,
        created_at=invite.created_at,
        expires_at=invite.expires_at,
    )


def calculate_expiry() -> datetime:
    return get_current_time() + timedelta(days=INVITE_TTL_DAYS)
