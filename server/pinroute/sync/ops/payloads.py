"""Validates an op's payload and converts it to the inputs of a merge."""

from typing import Annotated, TypeVar

from pydantic import Field, StringConstraints, ValidationError

from pinroute.schemas import ApiModel
from pinroute.sync.cursor import CURSOR_PATTERN
from pinroute.sync.entities import ENTITIES
from pinroute.sync.errors import OpRejectedError, describe_validation_error
from pinroute.sync.field_types import Identifier, InstantText, TagIds
from pinroute.sync.merge.state import Edit, Record, Stamp, Values
from pinroute.sync.ops.context import PushContext
from pinroute.sync.schemas import SyncOp

ModelT = TypeVar("ModelT", bound=ApiModel)


class PayloadOptions(ApiModel):
    """The keys of a payload that are not fields of its entity."""

    created_at: InstantText | None = None
    deleted: bool | None = None
    deleted_at: InstantText | None = None
    added_tag_ids: TagIds = Field(default_factory=list)
    removed_tag_ids: TagIds = Field(default_factory=list)
    previous_cursor: Annotated[str, StringConstraints(pattern=CURSOR_PATTERN)] | None = None
    updated_by: Identifier | None = None


def parse_options(op: SyncOp) -> PayloadOptions:
    if op.op == "delete":
        return PayloadOptions(deleted=True)
    return validate_payload(PayloadOptions, op.payload)


def parse_changed_fields(op: SyncOp) -> Values:
    """Return the entity's fields that the payload names."""
    if op.op == "delete":
        return {}
    fields = validate_payload(ENTITIES[op.entity].partial_model, op.payload)
    return fields.model_dump(by_alias=True, include=fields.model_fields_set)


def parse_initial_fields(op: SyncOp, user_id: str) -> Values:
    """Return every field of a new record, with defaults for those that the payload omits."""
    payload = {"ownerId": user_id, "authorId": user_id} | op.payload
    return validate_payload(ENTITIES[op.entity].fields_model, payload).model_dump(by_alias=True)


def validate_payload(model: type[ModelT], payload: Values) -> ModelT:
    try:
        return model.model_validate(payload, strict=True, by_name=False)
    except ValidationError as error:
        lacks_field = any(
            detail["type"] == "missing" and len(detail["loc"]) == 1 for detail in error.errors()
        )
        is_edit_of_unknown_record = lacks_field and "createdAt" not in payload
        raise OpRejectedError(
            "record_not_found" if is_edit_of_unknown_record else "invalid_payload",
            describe_validation_error(error),
        ) from error


def clamp_time(context: PushContext, op: SyncOp, record: Record | None) -> str:
    """Clamp a future time, but not below one that a server with a faster clock accepted."""
    if record is None:
        return min(op.updated_at, context.server_time)
    record_time: str = record.values["updatedAt"]
    return min(op.updated_at, max(context.server_time, record_time))


def build_edit(context: PushContext, op: SyncOp, options: PayloadOptions, time: str) -> Edit:
    values = parse_changed_fields(op)
    if options.deleted is not None:
        values["deletedAt"] = min(options.deleted_at or time, time) if options.deleted else None
    has_tags = "tag_ids" in ENTITIES[op.entity].fields_model.model_fields
    return Edit(
        stamp=Stamp(time, context.next_revision, context.device_id),
        user_id=context.user_id,
        seen_revision=context.seen_revision,
        values=values,
        added_tag_ids=options.added_tag_ids if has_tags else [],
        removed_tag_ids=options.removed_tag_ids if has_tags else [],
    )
