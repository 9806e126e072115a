"""The rules that span several fields or several records."""

from pinroute.sync.conditions import has_field_value, has_tag
from pinroute.sync.errors import OpRejectedError
from pinroute.sync.field_types import MAX_TAG_COUNT
from pinroute.sync.merge.state import Record
from pinroute.sync.merge.tags import discard_tag
from pinroute.sync.ops import stages
from pinroute.sync.ops.context import PushContext
from pinroute.sync.ops.references import resolve_references
from pinroute.sync.store import RecordStore


def save_merged_record(context: PushContext, previous: Record | None, merged: Record) -> None:
    """Check `merged`, then save it with its effects on other records. A rejection saves nothing."""
    store = context.store
    was_deleted = previous is not None and previous.is_deleted
    is_deletion = previous is not None and not was_deleted and merged.is_deleted
    is_restore = was_deleted and not merged.is_deleted

    if merged.entity == "photo":
        enforce_photo_fields(previous, merged)
    resolve_references(context, previous, merged)
    check_merged_values(merged)
    if merged.entity == "stage" and is_deletion:
        stages.check_stage_deletion(store, merged.id)

    store.save_record(merged)
    if merged.entity == "stage" and is_deletion:
        stages.move_deals_to_first_stage(store, merged.id)
    if merged.entity == "tag" and is_deletion:
        remove_tag_from_records(store, merged.id)
    if merged.entity == "contact" and is_restore:
        context.restored_contact_ids.add(merged.id)
    if merged.entity == "activity" and is_restore:
        resend_photos(store, {merged.id})


def enforce_photo_fields(previous: Record | None, photo: Record) -> None:
    """Only an upload sets `isUploaded`, and no op moves a photo to another activity."""
    photo.values["isUploaded"] = previous is not None and previous.values["isUploaded"]
    if previous is not None:
        photo.values["activityId"] = previous.values["activityId"]


def check_merged_values(record: Record) -> None:
    values = record.values
    tag_count = len(values.get("tagIds", []))
    if tag_count > MAX_TAG_COUNT:
        message = f"tagIds must contain at most {MAX_TAG_COUNT} items, got {tag_count}"
        raise OpRejectedError("invalid_payload", message)
    if record.entity == "contact":
        names = values["firstName"] + values["lastName"] + (values["company"] or "")
        if not names.strip():
            message = "one of firstName, lastName and company must be non-empty"
            raise OpRejectedError("invalid_payload", message)


def remove_tag_from_records(store: RecordStore, tag_id: str) -> None:
    is_tagged = has_tag(tag_id)
    for record in store.find_records("contact", is_tagged) + store.find_records("deal", is_tagged):
        discard_tag(record, tag_id)
        store.save_record(record)


def resend_contact_records(store: RecordStore, contact_ids: set[str]) -> None:
    """Give restored contacts' records a new revision, for devices that already purged them."""
    is_linked = has_field_value("contactId", contact_ids)
    activities = store.find_records("activity", is_linked)
    for record in store.find_records("deal", is_linked) + activities:
        store.save_record(record)
    resend_photos(store, {activity.id for activity in activities})


def resend_photos(store: RecordStore, activity_ids: set[str]) -> None:
    for photo in store.find_records("photo", has_field_value("activityId", activity_ids)):
        store.save_record(photo)
