"""Turns an invite code into a membership. The account's e-mail address plays no part."""

from sqlmodel import Session, select

from pinroute.auth.models import User
from pinroute.clock import get_current_time
from pinroute.codes import hash_code
from pinroute.settings import Settings
from pinroute.workspaces.access import lock_workspace
from pinroute.workspaces.errors import AlreadyMemberError, InvalidInviteCodeError
from pinroute.workspaces.invites import find_open_invite
from pinroute.workspaces.memberships import is_member, start_membership
from pinroute.workspaces.models import Invite, Workspace


def accept_invite(session: Session, settings: Settings, user: User, code: str) -> Workspace:
    invite = lock_unexpired_invite(session, hash_code(settings, code))
    if invite is None:
        raise InvalidInviteCodeError("code is unknown, revoked or expired")
    workspace = session.get_one(Workspace, invite.workspace_id)
    if is_member(session, workspace.id, user.id):
        is_retry = invite.accepted_by == user.id
        if is_retry:
            return workspace
        raise AlreadyMemberError(f"the user is a member of workspace {workspace.id}")
    if invite.accepted_by is not None:
        raise InvalidInviteCodeError("code has been used")

    invite.accepted_by = user.id
    start_membership(session, workspace, user)
    # A second code in the user's inbox would let them rejoin after a removal.
    if unused_invite := find_open_invite(session, workspace, user.email):
        session.delete(unused_invite)
    session.commit()
    return workspace


def lock_unexpired_invite(session: Session, code_hash: str) -> Invite | None:
    """Lock the workspace before the invite, in the same order as every other writer."""
    conditions = (Invite.code_hash == code_hash, Invite.expires_at > get_current_time())
    workspace_id = session.exec(select(Invite.workspace_id).where(*conditions)).first()
    if workspace_id is None:
        return None
    lock_workspace(session, workspace_id)
    return session.exec(select(Invite).where(*conditions).with_for_update()).first()
