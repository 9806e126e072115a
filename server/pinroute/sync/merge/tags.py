"""Merges `tagIds` per tag."""

from pinroute.sync.merge.state import Edit, Record, Stamp


def get_tag_changes(record: Record, edit: Edit) -> dict[str, bool]:
    """Map each tag that `edit` adds to True, and each that it removes to False.

    A plain `tagIds` list is compared with the tags that the device saw on the record, so it
    neither removes a tag that another device added meanwhile nor returns one that it removed.
    """
    changes: dict[str, bool] = {}
    if "tagIds" in edit.values:
        listed_ids = edit.values["tagIds"]
        seen_ids = list_seen_tag_ids(record, edit)
        changes |= {tag_id: True for tag_id in listed_ids if tag_id not in seen_ids}
        changes |= {tag_id: False for tag_id in seen_ids if tag_id not in listed_ids}
    changes |= dict.fromkeys(edit.added_tag_ids, True)
    changes |= dict.fromkeys(edit.removed_tag_ids, False)
    return changes


def list_seen_tag_ids(record: Record, edit: Edit) -> list[str]:
    seen_ids = []
    for tag_id, addition in record.state.tag_additions.items():
        is_present = tag_id in record.values["tagIds"]
        has_seen_removal = not is_present and edit.has_seen(record.state.tag_removals.get(tag_id))
        if edit.has_seen(addition) and not has_seen_removal:
            seen_ids.append(tag_id)
    return seen_ids


def merge_tag(record: Record, tag_id: str, stamp: Stamp, *, is_added: bool) -> None:
    additions, removals = record.state.tag_additions, record.state.tag_removals
    previous_stamps = (additions.get(tag_id), removals.get(tag_id))
    if any(previous and previous.time > stamp.time for previous in previous_stamps):
        return
    tag_ids = record.values["tagIds"]
    if is_added:
        additions[tag_id] = stamp
        record.values["tagIds"] = tag_ids if tag_id in tag_ids else [*tag_ids, tag_id]
    else:
        removals[tag_id] = stamp
        record.values["tagIds"] = [other_id for other_id in tag_ids if other_id != tag_id]


def discard_tag(record: Record, tag_id: str) -> None:
    """Remove a tag and its history, as if the record had never had it."""
    record.values["tagIds"] = [
        other_id for other_id in record.values["tagIds"] if other_id != tag_id
    ]
    record.state.tag_additions.pop(tag_id, None)
    record.state.tag_removals.pop(tag_id, None)
