"""Builds the representation of a workspace that its members receive."""

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from pinroute.auth.models import User
from pinroute.workspaces.models import EndedMembership, Member, Workspace
from pinroute.workspaces.schemas import FormerMember, WorkspaceDetails, WorkspaceMember

MEMBERS_QUERY = (
    select(User.id, User.email, User.name, Member.joined_at)
    .join(Member)
    .where(Member.workspace_id == bindparam("workspace_id"))
    .order_by(col(Member.joined_at))
)
FORMER_MEMBERS_QUERY = (
    select(EndedMembership.user_id, EndedMembership.user_name)
    .where(EndedMembership.workspace_id == bindparam("workspace_id"))
    .order_by(col(EndedMembership.ended_at))
)


def load_workspace_details(session: Session, workspace: Workspace) -> WorkspaceDetails:
    return WorkspaceDetails(
        id=workspace.id,
        name=workspace.name,
        owner_id=workspace.owner_id,
        currency=workspace.currency,
        created_at=workspace.created_at,
        members=list_members(session, workspace),
        former_members=list_former_members(session, workspace),
    )


def list_members(session: Session, workspace: Workspace) -> list[WorkspaceMember]:
    rows = session.connection().execute(MEMBERS_QUERY, {"workspace_id": workspace.id})
    return [
        WorkspaceMember(
            workspace_id=workspace.id,
            user_id=user_id,
            email=email,
            name=name,
            role="owner" if user_id == workspace.owner_id else "member",
            joined_at=joined_at,
        )
        for user_id, email, name, joined_at in rows
    ]


def list_former_members(session: Session, workspace: Workspace) -> list[FormerMember]:
    rows = session.connection().execute(FORMER_MEMBERS_QUERY, {"workspace_id": workspace.id})
    return [FormerMember(user_id=user_id, name=name) for user_id, name in rows]
