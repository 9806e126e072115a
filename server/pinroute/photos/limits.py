"""The checks that a file must pass before it is stored."""

from sqlmodel import Session, func, select

from pinroute.photos import errors
from pinroute.photos.jpeg import is_jpeg
from pinroute.photos.models import PhotoFile
from pinroute.settings import Settings
from pinroute.sync.conditions import IS_NOT_DELETED
from pinroute.sync.models import StoredRecord


def check_content(settings: Settings, content: bytes) -> None:
    if len(content) > settings.max_photo_bytes:
        raise errors.PhotoTooLargeError(
            f"file must be at most {settings.max_photo_bytes} bytes, got {len(content)}"
        )
    if not is_jpeg(content):
        raise errors.InvalidPhotoError("file must be a complete JPEG")


def check_activity_limit(session: Session, settings: Settings, new_file: PhotoFile) -> None:
    photo_count = session.exec(
        select(func.count())
        .select_from(PhotoFile)
        .filter_by(workspace_id=new_file.workspace_id, activity_id=new_file.activity_id)
        .join(StoredRecord)
        .where(IS_NOT_DELETED)
    ).one()
    if photo_count >= settings.max_photos_per_activity:
        raise errors.TooManyPhotosError(
            f"an activity must have at most {settings.max_photos_per_activity} photos"
        )


def check_workspace_limit(session: Session, settings: Settings, new_file: PhotoFile) -> None:
    stored_byte_count = session.exec(
        select(func.coalesce(func.sum(PhotoFile.byte_count), 0)).where(
            PhotoFile.workspace_id == new_file.workspace_id
        )
    ).one()
    if stored_byte_count + new_file.byte_count > settings.max_workspace_photo_bytes:
        raise errors.PhotoStorageFullError(
            f"a workspace's photos must total at most {settings.max_workspace_photo_bytes} bytes"
        )
