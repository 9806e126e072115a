"""Who may write a record, and in whose name."""

from pinroute.sync.entities import EntityName
from pinroute.sync.errors import OpRejectedError
from pinroute.sync.merge.state import Record
from pinroute.sync.ops.context import PushContext

# The field that names the user who created the record. No op can choose or change it.
CREATOR_FIELDS: dict[EntityName, str] = {"activity": "authorId", "route": "ownerId"}


def check_permission(context: PushContext, entity: EntityName, record: Record | None) -> None:
    if entity == "stage" and not context.is_workspace_owner:
        raise OpRejectedError("owner_required", "only the workspace's owner can change stages")
    if entity == "route" and record and record.values["ownerId"] != context.user_id:
        raise OpRejectedError("route_owner_required", "only the route's owner can change it")


def enforce_creator(context: PushContext, previous: Record | None, merged: Record) -> None:
    if field_name := CREATOR_FIELDS.get(merged.entity):
        merged.values[field_name] = previous.values[field_name] if previous else context.user_id
