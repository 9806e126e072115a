from uuid import UUID

from sqlmodel import Session

from pinroute.photos import limits
from pinroute.photos.errors import PhotoNotFoundError
from pinroute.photos.models import PhotoFile
from pinroute.settings import Settings
from pinroute.sync.entities import RecordKey
from pinroute.sync.epochs import get_current_epoch
from pinroute.sync.store import RecordStore


def store_photo(
    session: Session, settings: Settings, workspace_id: UUID, photo_id: str, content: bytes
) -> None:
    """Store `content` and set the record's `isUploaded`. The caller holds the workspace's lock."""
    limits.check_content(settings, content)
    store = RecordStore(session, workspace_id, get_current_epoch(session))
    photo = store.get_record(RecordKey("photo", photo_id))
    if photo is None:
        raise PhotoNotFoundError(f"photo {photo_id} is not in the workspace")
    if photo.values["isUploaded"]:
        return

    new_file = PhotoFile(
        workspace_id=workspace_id,
        photo_id=photo_id,
        activity_id=photo.values["activityId"],
        byte_count=len(content),
        content=content,
    )
    limits.check_activity_limit(session, settings, new_file)
    limits.check_workspace_limit(session, settings, new_file)
    session.add(new_file)
    photo.values["isUploaded"] = True
    store.save_record(photo)
    store.flush()
    session.commit()


def read_photo(session: Session, workspace_id: UUID, photo_id: str) -> bytes:
    photo_file = session.get(PhotoFile, (workspace_id, photo_id))
    if photo_file is None:
        raise PhotoNotFoundError(f"photo {photo_id} is not in the workspace or is not uploaded")
    return photo_file.content
