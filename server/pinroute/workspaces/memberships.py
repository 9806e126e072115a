"""Starts and ends memberships. The caller holds the workspace's row lock, and commits."""

from uuid import UUID

from sqlmodel import Session, select

from pinroute.auth.models import User
from pinroute.sync.reassignment import reassign_records
from pinroute.sync.revisions import increment_revision
from pinroute.workspaces.errors import MemberNotFoundError, OwnershipTransferRequiredError
from pinroute.workspaces.models import EndedMembership, Member, MembershipEndReason, Workspace


def start_membership(session: Session, workspace: Workspace, user: User) -> None:
    if ended_membership := session.get(EndedMembership, (workspace.id, user.id)):
        session.delete(ended_membership)
    session.add(Member(workspace_id=workspace.id, user_id=user.id))
    increment_revision(session, workspace.id)


def end_membership(
    session: Session,
    workspace: Workspace,
    user_id: UUID,
    reason: MembershipEndReason,
    assignee_id: UUID,
) -> None:
    """End the membership of `user_id` and reassign their records to `assignee_id`."""
    if user_id == workspace.owner_id:
        raise OwnershipTransferRequiredError(f"user {user_id} owns workspace {workspace.id}")
    replace_with_ended_membership(session, get_member(session, workspace, user_id), reason)
    assignee = get_member(session, workspace, assignee_id)
    reassign_records(session, workspace.id, user_id, assignee.user_id)
    increment_revision(session, workspace.id)


def replace_with_ended_membership(
    session: Session, member: Member, reason: MembershipEndReason
) -> None:
    user = session.get_one(User, member.user_id)
    session.add(
        EndedMembership(
            workspace_id=member.workspace_id, user_id=user.id, user_name=user.name, reason=reason
        )
    )
    session.delete(member)
    session.flush()


def get_member(session: Session, workspace: Workspace, user_id: UUID) -> Member:
    member = session.get(Member, (workspace.id, user_id))
    if member is None:
        raise MemberNotFoundError(f"user {user_id} is not a member of workspace {workspace.id}")
    return member


def is_member(session: Session, workspace_id: UUID, user_id: UUID) -> bool:
    return session.get(Member, (workspace_id, user_id)) is not None


def list_memberships(session: Session, workspace: Workspace) -> list[Member]:
    return list(session.exec(select(Member).where(Member.workspace_id == workspace.id)))
