"""Applies the copies that devices send of their records after a database restore."""

from dataclasses import replace
from datetime import UTC, datetime

from pinroute.sync.cursor import decode_cursor
from pinroute.sync.entities import RecordKey
from pinroute.sync.field_types import format_instant
from pinroute.sync.merge.copies import merge_copy
from pinroute.sync.merge.state import Edit, HistoryVersion, Record, Recovery
from pinroute.sync.ops.context import PushContext
from pinroute.sync.ops.payloads import PayloadOptions
from pinroute.sync.ops.permissions import CREATOR_FIELDS, enforce_creator
from pinroute.sync.ops.rules import save_merged_record
from pinroute.sync.ops.stages import get_first_stage_id
from pinroute.sync.store import RecordStore


def get_copy_version(context: PushContext, options: PayloadOptions) -> HistoryVersion | None:
    """Return how much of the lost history a copy's device had seen, or None for any other op."""
    if options.previous_cursor is None:
        return None
    cursor = decode_cursor(options.previous_cursor)
    if cursor.epoch >= context.store.epoch:
        return None
    return HistoryVersion(cursor.epoch, cursor.seen_revision)


def attribute_copy(context: PushContext, copy: Edit, options: PayloadOptions) -> Edit:
    """Keep the `updatedBy` of a change made before the restore, instead of naming the sender."""
    if options.updated_by is None or copy.stamp.time > get_restore_time(context):
        return copy
    return replace(copy, user_id=options.updated_by)


def get_restore_time(context: PushContext) -> str:
    return format_instant(datetime.fromtimestamp(context.store.epoch / 1000, UTC))


def apply_copy(
    context: PushContext, previous: Record | None, base: Record, copy: Edit, version: HistoryVersion
) -> None:
    """Merge `copy` into `base`, which is `previous`, or a new record if the backup lacks it."""
    # Not a rejection: the user changed nothing, and a permitted user's device sends its own copy.
    if not may_send_copy(context, previous, base):
        return
    if previous is None:
        base.state.initial_time = base.values["createdAt"]
        base.state.recovery = Recovery(version, backup_values={})
    merged = merge_copy(base, copy, version)
    if merged == previous:
        return
    if previous is not None:
        enforce_creator(context, previous, merged)
    if merged.entity == "deal":
        substitute_missing_stage(context.store, merged)
    save_merged_record(context, previous, merged)
    if merged.entity == "stage" and previous is None and not merged.is_deleted:
        return_deals_to_stage(context.store, merged.id)


def may_send_copy(context: PushContext, previous: Record | None, base: Record) -> bool:
    if base.entity == "stage":
        return context.is_workspace_owner
    creator_field = CREATOR_FIELDS.get(base.entity)
    if creator_field is None or base.values[creator_field] == context.user_id:
        return True
    if previous is not None:
        return base.entity != "route"
    # The creator may never sync again, so the workspace's owner can supply what the backup lacks.
    return context.is_workspace_owner and base.values["createdAt"] <= get_restore_time(context)


def substitute_missing_stage(store: RecordStore, deal: Record) -> None:
    """Keep a deal in the first stage until the owner's device supplies the deal's own stage."""
    stage_id = deal.values["stageId"]
    if deal.state.recovery and store.get_record(RecordKey("stage", stage_id)) is None:
        deal.state.recovery = replace(deal.state.recovery, missing_stage_id=stage_id)
        deal.values["stageId"] = get_first_stage_id(store)


def return_deals_to_stage(store: RecordStore, stage_id: str) -> None:
    for deal in store.find_records("deal"):
        recovery = deal.state.recovery
        if recovery is None or "stageId" in recovery.edited_keys:
            continue
        if recovery.missing_stage_id == stage_id:
            deal.values["stageId"] = stage_id
            store.save_record(deal)
