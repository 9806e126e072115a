"""Checks the ids that a merge wrote into a record.

An id that the workspace never had rejects the op. The id of something that was deleted while the
device was offline is replaced or dropped, so that the rest of the edit survives.
"""

from pinroute.sync.entities import EntityName, RecordKey
from pinroute.sync.errors import OpRejectedError
from pinroute.sync.field_types import is_identifier
from pinroute.sync.merge.state import Record
from pinroute.sync.merge.tags import discard_tag
from pinroute.sync.ops.context import PushContext
from pinroute.sync.ops.stages import get_first_stage_id
from pinroute.sync.schemas import SyncOp
from pinroute.sync.store import RecordStore

PARENT_FIELDS: dict[str, EntityName] = {
    "contactId": "contact",
    "dealId": "deal",
    "activityId": "activity",
}


def list_parent_keys(op: SyncOp) -> list[RecordKey]:
    """Return the parent records that the unvalidated payload names, for preloading."""
    return [
        RecordKey(entity, op.payload[name])
        for name, entity in PARENT_FIELDS.items()
        if name in op.payload and is_identifier(op.payload[name])
    ]


def resolve_references(context: PushContext, previous: Record | None, merged: Record) -> None:
    store, values = context.store, merged.values
    previous_values = previous.values if previous else {}

    def has_changed(name: str) -> bool:
        return values.get(name) not in (None, previous_values.get(name))

    if has_changed("contactId") and not get_target(store, "contact", values["contactId"]):
        raise OpRejectedError("record_purged", f"contact {values['contactId']} was purged")
    if has_changed("activityId") and not get_target(store, "activity", values["activityId"]):
        raise OpRejectedError("record_purged", f"activity {values['activityId']} was purged")
    if has_changed("dealId") and not get_target(store, "deal", values["dealId"]):
        values["dealId"] = None
    if has_changed("stageId") and is_deleted(store, "stage", values["stageId"]):
        values["stageId"] = get_first_stage_id(store)
    if has_changed("ownerId") and values["ownerId"] not in context.member_ids:
        values["ownerId"] = previous_values.get("ownerId", context.user_id)
    if has_changed("tagIds"):
        drop_deleted_tags(store, merged)
    if has_changed("stops"):
        drop_purged_stops(store, merged)


def drop_deleted_tags(store: RecordStore, record: Record) -> None:
    for tag_id in record.values["tagIds"]:
        if is_deleted(store, "tag", tag_id):
            discard_tag(record, tag_id)


def drop_purged_stops(store: RecordStore, route: Record) -> None:
    stops = route.values["stops"]
    store.preload_records(RecordKey("contact", stop["contactId"]) for stop in stops)
    route.values["stops"] = [
        stop for stop in stops if get_target(store, "contact", stop["contactId"])
    ]


def is_deleted(store: RecordStore, entity: EntityName, record_id: str) -> bool:
    record = get_target(store, entity, record_id)
    return record is None or record.is_deleted


def get_target(store: RecordStore, entity: EntityName, record_id: str) -> Record | None:
    """Return the record or its tombstone, or None if it was purged."""
    key = RecordKey(entity, record_id)
    record = store.get_record(key)
    if record is None and not store.is_purged(key):
        raise OpRejectedError("invalid_reference", f"{entity} {record_id} is not in the workspace")
    return record
