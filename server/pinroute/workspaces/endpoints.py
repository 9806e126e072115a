from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from pinroute.auth.dependencies import CurrentUserDep
from pinroute.database import SessionDep
from pinroute.workspaces import service
from pinroute.workspaces.access import require_membership, require_owner
from pinroute.workspaces.details import load_workspace_details
from pinroute.workspaces.schemas import (
    OwnershipTransfer,
    WorkspaceCreate,
    WorkspaceDetails,
    WorkspaceUpdate,
)

router = APIRouter(prefix="/workspaces", tags=["workspaces"])

WorkspaceIdPath = Annotated[UUID, Path(alias="workspaceId")]


@router.post("")
def create_workspace(
    request: WorkspaceCreate, user: CurrentUserDep, session: SessionDep
) -> WorkspaceDetails:
    """Create a workspace, or return 409 with code `workspace_id_taken`. Safe to retry."""
    return load_workspace_details(session, service.create_workspace(session, user, request))


@router.get("")
def list_workspaces(user: CurrentUserDep, session: SessionDep) -> list[WorkspaceDetails]:
    """Return the caller's workspaces in the order in which they were joined."""
    workspaces = service.list_workspaces(session, user)
    return [load_workspace_details(session, workspace) for workspace in workspaces]


@router.get("/{workspaceId}")
def get_workspace(
    workspace_id: WorkspaceIdPath, user: CurrentUserDep, session: SessionDep
) -> WorkspaceDetails:
    return load_workspace_details(session, require_membership(session, workspace_id, user.id))


@router.patch("/{workspaceId}")
def update_workspace(
    workspace_id: WorkspaceIdPath,
    update: WorkspaceUpdate,
    user: CurrentUserDep,
    session: SessionDep,
) -> WorkspaceDetails:
    """Change the fields that are present. Owner only."""
    workspace = require_owner(session, workspace_id, user.id, lock=True)
    service.update_workspace(session, workspace, update)
    return load_workspace_details(session, workspace)


@router.delete("/{workspaceId}", status_code=HTTPStatus.NO_CONTENT)
def delete_workspace(
    workspace_id: WorkspaceIdPath, user: CurrentUserDep, session: SessionDep
) -> None:
    """Delete the workspace with all its records and invites. Owner only."""
    service.delete_workspace(session, require_owner(session, workspace_id, user.id, lock=True))


@router.post("/{workspaceId}/transfer")
def transfer_ownership(
    workspace_id: WorkspaceIdPath,
    transfer: OwnershipTransfer,
    user: CurrentUserDep,
    session: SessionDep,
) -> WorkspaceDetails:
    """Make another member the owner; the caller stays a member. Owner only."""
    workspace = require_owner(session, workspace_id, user.id, lock=True)
    service.transfer_ownership(session, workspace, transfer.user_id)
    return load_workspace_details(session, workspace)


@router.post("/{workspaceId}/leave", status_code=HTTPStatus.NO_CONTENT)
def leave_workspace(
    workspace_id: WorkspaceIdPath, user: CurrentUserDep, session: SessionDep
) -> None:
    """Leave and hand the caller's records to the owner, who gets 409 instead."""
    workspace = require_membership(session, workspace_id, user.id, lock=True)
    service.leave_workspace(session, workspace, user)


@router.delete("/{workspaceId}/members/{userId}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(
    workspace_id: WorkspaceIdPath,
    member_user_id: Annotated[UUID, Path(alias="userId")],
    user: CurrentUserDep,
    session: SessionDep,
    assignee_id: Annotated[UUID | None, Query(alias="reassignTo")] = None,
) -> None:
    """Remove a member; their records go to `reassignTo`, by default the owner. Owner only."""
    workspace = require_owner(session, workspace_id, user.id, lock=True)
    service.remove_member(session, workspace, member_user_id, assignee_id or workspace.owner_id)
