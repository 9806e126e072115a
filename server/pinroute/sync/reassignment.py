from uuid import UUID

from sqlmodel import Session

from pinroute.sync.conditions import has_field_value
from pinroute.sync.epochs import get_current_epoch
from pinroute.sync.store import RecordStore
from pinroute.workspaces.access import lock_workspace


def reassign_records(
    session: Session, workspace_id: UUID, from_user_id: UUID, to_user_id: UUID
) -> None:
    """Give one user's contacts, deals and unfinished routes to another. Does not commit."""
    lock_workspace(session, workspace_id)
    store = RecordStore(session, workspace_id, get_current_epoch(session))
    is_owned = has_field_value("ownerId", [str(from_user_id)])
    records = [
        *store.find_records("contact", is_owned),
        *store.find_records("deal", is_owned),
        *store.find_records("route", is_owned, ~has_field_value("status", ["done"])),
    ]
    for record in records:
        record.values["ownerId"] = str(to_user_id)
        store.save_record(record)
    store.flush()
