from fastapi import APIRouter

from pinroute.auth.dependencies import CurrentUserDep
from pinroute.database import SessionDep
from pinroute.workspaces import service
from pinroute.workspaces.details import load_workspace_details
from pinroute.workspaces.schemas import WorkspaceDetails

router = APIRouter(prefix="/workspaces", tags=["workspaces"])


@router.get("")
def list_workspaces(user: CurrentUserDep, session: SessionDep) -> list[WorkspaceDetails]:
    """Return the caller's workspaces in the order in which they were joined."""
    workspaces = service.list_workspaces(session, user)
    return [load_workspace_details(session, workspace) for workspace in workspaces]
