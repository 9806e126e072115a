"""Merges an edit into a record: the later time wins per field, and a tie goes to the edit."""

from dataclasses import replace

from pinroute.sync.entities import EntityName
from pinroute.sync.merge.positions import EMPTY_POSITION, merge_position
from pinroute.sync.merge.state import Edit, MergeState, Record, Values
from pinroute.sync.merge.tags import get_tag_changes, merge_tag

# Sorts before every instant.
EARLIEST_TIME = ""


def create_record(entity: EntityName, record_id: str, values: Values, time: str) -> Record:
    """Return the record that a create's edit is merged into; the edit adds tags and position."""
    initial_values = values | {"updatedAt": EARLIEST_TIME, "deletedAt": None}
    if "tagIds" in values:
        initial_values["tagIds"] = []
    if entity == "contact":
        initial_values |= EMPTY_POSITION
    # A delete competes only with a restore, even if its time precedes the create's.
    state = MergeState(initial_time=time, field_times={"deletedAt": EARLIEST_TIME})
    return Record(entity, record_id, initial_values, state)


def merge_edit(record: Record, edit: Edit) -> Record:
    merged = record.copy()
    for name, value in get_independent_values(edit).items():
        merge_field(merged, name, value, edit.stamp.time)
    tag_changes = get_tag_changes(record, edit)
    for tag_id, is_added in tag_changes.items():
        merge_tag(merged, tag_id, edit.stamp, is_added=is_added)
    merge_position(merged, edit)
    merge_metadata(merged, edit)
    if recovery := record.state.recovery:
        edited_keys = recovery.edited_keys.union(edit.values, tag_changes)
        merged.state.recovery = replace(recovery, edited_keys=edited_keys)
    return merged


def get_independent_values(edit: Edit) -> Values:
    """Return the values that merge field by field: all but the tags and the position."""
    return {
        name: value
        for name, value in edit.values.items()
        if name != "tagIds" and name not in EMPTY_POSITION
    }


def merge_field(record: Record, name: str, value: object, time: str) -> None:
    if time < record.state.get_field_time(name):
        return
    record.values[name] = value
    if time != record.state.field_times.get(name, record.state.initial_time):
        record.state.field_times[name] = time


def merge_metadata(record: Record, edit: Edit) -> None:
    if edit.stamp.time >= record.values["updatedAt"]:
        record.values |= {"updatedAt": edit.stamp.time, "updatedBy": edit.user_id}
