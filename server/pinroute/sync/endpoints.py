from fastapi import APIRouter, Response

from pinroute.auth.dependencies import AccessTokenClaimsDep
from pinroute.database import SessionDep
from pinroute.sync import service
from pinroute.sync.json_route import LenientJsonRoute
from pinroute.sync.notifications import endpoints as notification_endpoints
from pinroute.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"], route_class=LenientJsonRoute)
router.include_router(notification_endpoints.router)


@router.post("/sync", response_model=SyncResponse)
def sync_workspace(
    request: SyncRequest, claims: AccessTokenClaimsDep, session: SessionDep
) -> Response:
    """Apply the device's ops, then return the next page of changes after `cursor`."""
    body = service.sync_workspace(session, claims, request)
    return Response(body, media_type="application/json")
