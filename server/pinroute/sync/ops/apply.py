from pinroute.sync.errors import OpRejectedError
from pinroute.sync.merge.edits import create_record, merge_edit
from pinroute.sync.merge.state import Edit, Record
from pinroute.sync.ops import payloads
from pinroute.sync.ops.context import PushContext
from pinroute.sync.ops.permissions import check_permission, enforce_creator
from pinroute.sync.ops.recovery import apply_copy, attribute_copy, get_copy_version
from pinroute.sync.ops.rules import save_merged_record
from pinroute.sync.ops.stages import check_stage_addition
from pinroute.sync.schemas import SyncOp


def apply_sync_op(context: PushContext, op: SyncOp) -> None:
    """Apply `op` to the store, or raise OpRejectedError and leave the store unchanged."""
    previous = context.store.get_record(op.record_key)
    options = payloads.parse_options(op)
    copy_version = get_copy_version(context, options)
    if copy_version is None:
        check_permission(context, op.entity, previous)

    if previous is None:
        is_purged = context.store.is_purged(op.record_key)
        if op.op == "delete" or (is_purged and options.deleted):
            return
        if is_purged:
            raise OpRejectedError("record_purged", f"{op.entity} {op.entity_id} was purged")

    time = payloads.clamp_time(context, op, previous)
    edit = payloads.build_edit(context, op, options, time)
    base = previous
    if base is None:
        values = payloads.parse_initial_fields(op, context.user_id)
        values["createdAt"] = min(options.created_at or time, time)
        base = create_record(op.entity, op.entity_id, values, time)
    if copy_version is None:
        apply_edit(context, previous, base, edit)
    else:
        apply_copy(context, previous, base, attribute_copy(context, edit, options), copy_version)


def apply_edit(context: PushContext, previous: Record | None, base: Record, edit: Edit) -> None:
    merged = merge_edit(base, edit)
    enforce_creator(context, previous, merged)
    is_addition = (previous is None or previous.is_deleted) and not merged.is_deleted
    if merged.entity == "stage" and is_addition:
        check_stage_addition(context.store)
    save_merged_record(context, previous, merged)
