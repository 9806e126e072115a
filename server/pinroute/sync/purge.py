"""Permanently removes the records that were deleted more than 30 days ago."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, select

from pinroute.clock import get_current_time
from pinroute.sync.conditions import has_field_value
from pinroute.sync.entities import RecordKey
from pinroute.sync.epochs import get_current_epoch
from pinroute.sync.models import PurgedRecord, StoredRecord
from pinroute.sync.receipts import delete_superseded_receipts
from pinroute.sync.revisions import increment_revision
from pinroute.sync.store import RecordStore
from pinroute.workspaces.models import Workspace

TOMBSTONE_RETENTION = timedelta(days=30)


def purge_expired_tombstones(session: Session, now: datetime | None = None) -> int:
    """Return the number of purged records. Commits per workspace, to hold each lock briefly."""
    is_expired = col(StoredRecord.tombstoned_at) < (now or get_current_time()) - TOMBSTONE_RETENTION
    workspace_query = select(StoredRecord.workspace_id).where(is_expired).distinct()
    purged_count = 0
    for workspace_id in session.exec(workspace_query).all():
        purged_count += purge_workspace(session, workspace_id, is_expired)
        session.commit()
    delete_superseded_receipts(session)
    session.commit()
    return purged_count


def purge_workspace(session: Session, workspace_id: UUID, is_expired: ColumnElement[bool]) -> int:
    workspace = session.get(Workspace, workspace_id, with_for_update=True, populate_existing=True)
    if workspace is None:
        return 0
    keys = purge_records(session, workspace, is_expired)
    contact_ids = {key.id for key in keys if key.entity == "contact"}
    if contact_ids:
        keys += purge_records(session, workspace, has_field_value("contactId", contact_ids))
    activity_ids = {key.id for key in keys if key.entity == "activity"}
    if activity_ids:
        keys += purge_records(session, workspace, has_field_value("activityId", activity_ids))

    store = RecordStore(session, workspace_id, get_current_epoch(session))
    remove_stops(store, contact_ids)
    unlink_activities(store, {key.id for key in keys if key.entity == "deal"})
    store.flush()
    return len(keys)


def purge_records(
    session: Session, workspace: Workspace, condition: ColumnElement[bool]
) -> list[RecordKey]:
    rows = session.exec(
        delete(StoredRecord)
        .where(col(StoredRecord.workspace_id) == workspace.id, condition)
        .returning(col(StoredRecord.entity), col(StoredRecord.id), col(StoredRecord.revision))
    ).all()
    if rows:
        session.add_all(
            PurgedRecord(workspace_id=workspace.id, entity=row.entity, id=row.id) for row in rows
        )
        # `purged_revision` always grows, because that is how a paged pull detects a purge.
        increment_revision(session, workspace.id)
        highest_revision = max(row.revision for row in rows)
        workspace.purged_revision = max(workspace.purged_revision + 1, highest_revision)
    return [RecordKey(row.entity, row.id) for row in rows]


def remove_stops(store: RecordStore, contact_ids: set[str]) -> None:
    for route in store.find_records("route"):
        stops = [stop for stop in route.values["stops"] if stop["contactId"] not in contact_ids]
        if stops != route.values["stops"]:
            route.values["stops"] = stops
            store.save_record(route)


def unlink_activities(store: RecordStore, deal_ids: set[str]) -> None:
    for activity in store.find_records("activity", has_field_value("dealId", deal_ids)):
        activity.values["dealId"] = None
        store.save_record(activity)
