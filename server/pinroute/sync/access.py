"""Authorizes a device for a workspace, in one query unless access is refused."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from pinroute.auth.access_tokens import AccessTokenClaims
from pinroute.auth.device_sessions import get_signed_in_user
from pinroute.auth.models import DeviceSession
from pinroute.sync.epochs import CURRENT_EPOCH_QUERY
from pinroute.workspaces.access import build_membership_error
from pinroute.workspaces.models import Member, Workspace

ACCESS_QUERY = (
    select(Member.user_id, Workspace, CURRENT_EPOCH_QUERY.scalar_subquery())
    .join_from(Member, Workspace)
    .join(DeviceSession, col(DeviceSession.user_id) == Member.user_id)
    .where(Workspace.id == bindparam("workspace_id"), DeviceSession.id == bindparam("session_id"))
)


class SyncAccess(NamedTuple):
    user_id: UUID
    workspace: Workspace
    epoch: int


def require_sync_access(
    session: Session, claims: AccessTokenClaims, workspace_id: UUID
) -> SyncAccess:
    parameters = {"workspace_id": workspace_id, "session_id": claims.device_session_id}
    row = session.exec(ACCESS_QUERY, params=parameters).first()
    if row is None:
        user = get_signed_in_user(session, claims)
        raise build_membership_error(session, workspace_id, user.id)
    return SyncAccess(*row)
