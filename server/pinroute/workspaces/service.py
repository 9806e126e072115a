"""The life cycle of a workspace. A function that takes a Workspace needs its row lock."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from pinroute.auth.models import User
from pinroute.sync.revisions import increment_revision
from pinroute.workspaces import memberships
from pinroute.workspaces.errors import OwnershipTransferRequiredError, WorkspaceIdTakenError
from pinroute.workspaces.models import EndedMembership, Member, Workspace
from pinroute.workspaces.schemas import WorkspaceCreate, WorkspaceUpdate


def create_workspace(session: Session, user: User, request: WorkspaceCreate) -> Workspace:
    """Create the workspace, or return it unchanged if `user` already owns it."""
    values = Workspace(owner_id=user.id, **request.model_dump()).model_dump()
    session.exec(insert(Workspace).values(values).on_conflict_do_nothing())
    workspace = session.get(Workspace, request.id, with_for_update=True)
    if workspace is None or workspace.owner_id != user.id or was_deleted(session, request.id):
        raise WorkspaceIdTakenError(f"id {request.id} is another user's or a deleted workspace's")
    if not memberships.is_member(session, workspace.id, user.id):
        memberships.start_membership(session, workspace, user)
    session.commit()
    return workspace


def was_deleted(session: Session, workspace_id: UUID) -> bool:
    """A deleted workspace's id is not reused, because devices may still hold cursors for it."""
    query = select(EndedMembership).where(
        EndedMembership.workspace_id == workspace_id, EndedMembership.reason == "workspace_deleted"
    )
    return session.exec(query).first() is not None


def list_workspaces(session: Session, user: User) -> list[Workspace]:
    query = select(Workspace).join(Member).where(Member.user_id == user.id)
    return list(session.exec(query.order_by(col(Member.joined_at))))


def lock_workspaces_of_user(session: Session, user: User) -> list[Workspace]:
    """Lock in the order of the ids, so that two callers cannot deadlock."""
    query = select(Workspace).join(Member).where(Member.user_id == user.id)
    return list(session.exec(query.order_by(col(Workspace.id)).with_for_update(of=Workspace)))


def update_workspace(session: Session, workspace: Workspace, update: WorkspaceUpdate) -> None:
    workspace.sqlmodel_update(update.model_dump(exclude_none=True))
    increment_revision(session, workspace.id)
    session.commit()


def transfer_ownership(session: Session, workspace: Workspace, new_owner_id: UUID) -> None:
    workspace.owner_id = memberships.get_member(session, workspace, new_owner_id).user_id
    increment_revision(session, workspace.id)
    session.commit()


def leave_workspace(session: Session, workspace: Workspace, user: User) -> None:
    memberships.end_membership(session, workspace, user.id, "left", workspace.owner_id)
    session.commit()


def remove_member(session: Session, workspace: Workspace, user_id: UUID, assignee_id: UUID) -> None:
    memberships.end_membership(session, workspace, user_id, "removed", assignee_id)
    session.commit()


def delete_workspace(session: Session, workspace: Workspace) -> None:
    delete_workspace_rows(session, workspace)
    session.commit()


def delete_workspace_rows(session: Session, workspace: Workspace) -> None:
    for member in memberships.list_memberships(session, workspace):
        memberships.replace_with_ended_membership(session, member, "workspace_deleted")
    increment_revision(session, workspace.id)
    session.delete(workspace)
    session.flush()


def end_all_memberships(session: Session, user: User) -> None:
    """Leave the workspaces of other owners and delete the user's own. The caller commits."""
    for workspace in lock_workspaces_of_user(session, user):
        if workspace.owner_id != user.id:
            memberships.end_membership(session, workspace, user.id, "left", workspace.owner_id)
        elif len(memberships.list_memberships(session, workspace)) == 1:
            delete_workspace_rows(session, workspace)
        else:
            raise OwnershipTransferRequiredError(f"workspace {workspace.id} has other members")
