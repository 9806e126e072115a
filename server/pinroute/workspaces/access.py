"""Authorization of a user in a workspace."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, select

from pinroute.errors import ApiError
from pinroute.workspaces.errors import MembershipEndedError, NotAMemberError, OwnerRequiredError
from pinroute.workspaces.models import EndedMembership, Member, Workspace

MEMBERSHIP_QUERY = (
    select(Workspace)
    .join(Member)
    .where(Workspace.id == bindparam("workspace_id"), Member.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
LOCK_QUERY = select(Workspace.id).where(Workspace.id == bindparam("workspace_id")).with_for_update()


def require_membership(
    session: Session, workspace_id: UUID, user_id: UUID, *, lock: bool = False
) -> Workspace:
    """Return the workspace if `user_id` is a member of it.

    A caller that writes passes `lock=True`: the workspace row is then locked before the check, so
    neither the membership nor the owner can change until the transaction ends.
    """
    if lock:
        lock_workspace(session, workspace_id)
    parameters = {"workspace_id": workspace_id, "user_id": user_id}
    workspace = session.exec(MEMBERSHIP_QUERY, params=parameters).first()
    if workspace is None:
        raise build_membership_error(session, workspace_id, user_id)
    return workspace


def build_membership_error(session: Session, workspace_id: UUID, user_id: UUID) -> ApiError:
    if ended_membership := session.get(EndedMembership, (workspace_id, user_id)):
        return MembershipEndedError(
            f"membership of workspace {workspace_id} ended: {ended_membership.reason}"
        )
    return NotAMemberError(f"workspace {workspace_id} is unknown or the user is not a member")


def require_owner(
    session: Session, workspace_id: UUID, user_id: UUID, *, lock: bool = False
) -> Workspace:
    workspace = require_membership(session, workspace_id, user_id, lock=lock)
    if workspace.owner_id != user_id:
        raise OwnerRequiredError(f"the user is not the owner of workspace {workspace_id}")
    return workspace


def lock_workspace(session: Session, workspace_id: UUID) -> None:
    session.connection().execute(LOCK_QUERY, {"workspace_id": workspace_id})
