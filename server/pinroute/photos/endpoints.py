from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response, UploadFile

from pinroute.auth.dependencies import CurrentUserDep
from pinroute.database import SessionDep
from pinroute.dependencies import RateLimiterDep, SettingsDep
from pinroute.photos import service
from pinroute.workspaces.access import require_membership
from pinroute.workspaces.endpoints import WorkspaceIdPath

JPEG_MEDIA_TYPE = "image/jpeg"
# A device keeps its own copy, and a cached one would outlive the membership.
DOWNLOAD_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}

router = APIRouter(prefix="/workspaces/{workspaceId}/photos", tags=["photos"])

PhotoIdPath = Annotated[UUID, Path(alias="photoId")]


def authorize_upload(
    workspace_id: WorkspaceIdPath,
    user: CurrentUserDep,
    session: SessionDep,
    limiter: RateLimiterDep,
    settings: SettingsDep,
) -> None:
    limiter.enforce_limit(settings.photo_upload_rate_limit, "photo_upload", str(user.id))
    require_membership(session, workspace_id, user.id, lock=True)


def authorize_download(
    workspace_id: WorkspaceIdPath,
    user: CurrentUserDep,
    session: SessionDep,
    limiter: RateLimiterDep,
    settings: SettingsDep,
) -> None:
    limiter.enforce_limit(settings.photo_download_rate_limit, "photo_download", str(user.id))
    require_membership(session, workspace_id, user.id)


@router.put(
    "/{photoId}", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(authorize_upload)]
)
def upload_photo(
    workspace_id: WorkspaceIdPath,
    photo_id: PhotoIdPath,
    file: UploadFile,
    session: SessionDep,
    settings: SettingsDep,
) -> None:
    """Store the JPEG of a synced photo record. Safe to retry: the first file is kept."""
    service.store_photo(session, settings, workspace_id, str(photo_id), file.file.read())


@router.get(
    "/{photoId}",
    responses={HTTPStatus.OK.value: {"content": {JPEG_MEDIA_TYPE: {}}}},
    dependencies=[Depends(authorize_download)],
)
def download_photo(
    workspace_id: WorkspaceIdPath, photo_id: PhotoIdPath, session: SessionDep
) -> Response:
    """Return a photo's JPEG, or 404 with code `photo_not_found`."""
    content = service.read_photo(session, workspace_id, str(photo_id))
    return Response(content, media_type=JPEG_MEDIA_TYPE, headers=DOWNLOAD_HEADERS)
