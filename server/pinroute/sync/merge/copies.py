"""Merges the copy of a record that a device sends after a database restore.

A copy has one `updatedAt` for all of its fields, so merging it as an edit would let its stale
fields replace newer ones. Instead, the copy from the device that synced last replaces the backup
and the other copies, and the edits that arrived since the restore stay on top of it.
"""

from dataclasses import replace

from pinroute.sync.merge.edits import EARLIEST_TIME, get_independent_values, merge_metadata
from pinroute.sync.merge.positions import EMPTY_POSITION, POSITION_TIME_KEY, merge_position
from pinroute.sync.merge.state import Edit, HistoryVersion, Record, Recovery
from pinroute.sync.merge.tags import discard_tag, merge_tag


def merge_copy(record: Record, copy: Edit, version: HistoryVersion) -> Record:
    """Merge `copy` from a device that had seen the history up to `version`."""
    recovery = record.state.recovery
    if recovery is None or version < recovery.version:
        return record

    merged = record.copy()
    copy_times = {}
    for name, value in get_independent_values(copy).items():
        differs_from_backup = value != recovery.backup_values.get(name, value)
        is_later = copy.stamp.time > record.state.field_times.get(name, record.state.initial_time)
        if differs_from_backup:
            copy_times[name] = copy.stamp.time
        if name not in recovery.edited_keys or (differs_from_backup and is_later):
            merged.values[name] = value
    if "tagIds" in copy.values:
        merge_copied_tags(merged, copy, recovery)
    if "geocodeStatus" in copy.values:
        merge_copied_position(merged, copy, recovery)
    merge_metadata(merged, copy)
    merged.state.recovery = replace(
        recovery, version=version, copy_times=copy_times, missing_stage_id=None
    )
    return merged


def merge_copied_tags(record: Record, copy: Edit, recovery: Recovery) -> None:
    current_ids, copied_ids = record.values["tagIds"], copy.values["tagIds"]
    # The time at which a copied tag was added is unknown, so a pending removal takes precedence.
    stamp = copy.stamp._replace(time=EARLIEST_TIME)
    differing_ids = set(current_ids).symmetric_difference(copied_ids)
    for tag_id in sorted(differing_ids - recovery.edited_keys):
        discard_tag(record, tag_id)
        if tag_id in copied_ids:
            merge_tag(record, tag_id, stamp, is_added=True)


def merge_copied_position(contact: Record, copy: Edit, recovery: Recovery) -> None:
    if recovery.edited_keys.isdisjoint(EMPTY_POSITION):
        contact.values |= EMPTY_POSITION
        contact.state.manual_position = None
        contact.state.field_times[POSITION_TIME_KEY] = EARLIEST_TIME
    merge_position(contact, copy)
