"""Validates an op's payload and converts it to the inputs of a merge."""

from typing import Annotated, TypeVar

from pydantic import Field, StringConstraints, ValidationError

from pinroute.schemas import ApiModel
from pinroute.sync.cursor import CURSOR_PATTERN
from pinroute.sync.entities import ENTITIES
from pinroute.sync.errors import OpRejectedError, describe_validation_error
from pinroute.sync.field_types import InstantText, TagIds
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


def parse_options(op: SyncOp) -> PayloadOptions:
    if op.op == "delete":
        return PayloadOptions(deleted=True)
    return validate_payload(op, PayloadOptions, op.payload)


def parse_fields(context: PushContext, op: SyncOp, record: Record | None) -> Values:
    """Return every field of the entity: from the payload, else from `record`, else its default."""
    values = record.values if record else {"ownerId": context.user_id, "authorId": context.user_id}
    if op.op == "upsert":
        values = values | op.payload
    return validate_payload(op, ENTITIES[op.entity].fields_model, values).model_dump(by_alias=True)


def validate_payload(op: SyncOp, model: type[ModelT], values: Values) -> ModelT:
    try:
        return model.model_validate(values, strict=True, by_name=False)
    except ValidationError as error:
        lacks_field = any(
            detail["type"] == "missing" and len(detail["loc"]) == 1 for detail in error.errors()
        )
        is_edit_of_unknown_record = lacks_field and "createdAt" not in op.payload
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


def build_edit(
    context: PushContext, op: SyncOp, fields: Values, options: PayloadOptions, time: str
) -> Edit:
    values = {name: fields[name] for name in op.payload if name in fields and op.op == "upsert"}
    if options.deleted is not None:
        values["deletedAt"] = min(options.deleted_at or time, time) if options.deleted else None
    has_tags = "tagIds" in fields
    return Edit(
        stamp=Stamp(time, context.next_revision, context.device_id),
        user_id=context.user_id,
        seen_revision=context.seen_revision,
        values=values,
        added_tag_ids=options.added_tag_ids if has_tags else [],
        removed_tag_ids=options.removed_tag_ids if has_tags else [],
    )
