from dataclasses import dataclass
from typing import Annotated, Any, Literal, NotRequired
from uuid import UUID

from pydantic import Field, PlainValidator, ValidationError
from typing_extensions import TypedDict

from pinroute.schemas import ApiModel
from pinroute.sync import records
from pinroute.sync.entities import ENTITIES, EntityName, RecordKey
from pinroute.sync.errors import RejectionCode, describe_validation_error
from pinroute.sync.field_types import Identifier, InstantText, is_identifier
from pinroute.workspaces.schemas import WorkspaceDetails

MAX_OP_COUNT = 1000

ResetReason = Literal["cursor_expired", "database_restored"]


class SyncOp(ApiModel):
    id: Identifier
    entity: EntityName
    entity_id: Identifier
    op: Literal["upsert", "delete"]
    payload: dict[str, Any] = Field(default_factory=dict)
    updated_at: InstantText

    @property
    def record_key(self) -> RecordKey:
        return RecordKey(self.entity, self.entity_id)


@dataclass(frozen=True)
class MalformedOp:
    """What could be read of an item of `ops` that is not a valid SyncOp."""

    id: str
    record_key: RecordKey | None
    message: str


def parse_op(item: object) -> SyncOp | MalformedOp:
    """Validate one op without failing the request, which would block the device's queue."""
    try:
        return SyncOp.model_validate(item)
    except ValidationError as error:
        fields = item if isinstance(item, dict) else {}
        op_id, entity_id = fields.get("id"), fields.get("entityId")
        entity = next((name for name in ENTITIES if name == fields.get("entity")), None)
        record_key = RecordKey(entity, entity_id) if entity and is_identifier(entity_id) else None
        message = describe_validation_error(error)
        return MalformedOp(op_id if isinstance(op_id, str) else "", record_key, message)


ParsedOp = Annotated[SyncOp | MalformedOp, PlainValidator(parse_op, json_schema_input_type=SyncOp)]


class SyncRequest(ApiModel):
    workspace_id: UUID
    device_id: Identifier
    cursor: str | None = None
    restart_pull: bool | None = None
    ops: Annotated[list[ParsedOp], Field(max_length=MAX_OP_COUNT)]


class SyncOpResult(TypedDict):
    id: str
    status: Literal["applied", "rejected"]
    code: NotRequired[RejectionCode]
    message: NotRequired[str]


class SyncChanges(ApiModel):
    contacts: list[records.ContactRecord]
    deals: list[records.DealRecord]
    stages: list[records.StageRecord]
    activities: list[records.ActivityRecord]
    tags: list[records.TagRecord]
    routes: list[records.RouteRecord]
    photos: list[records.PhotoRecord]


class SyncPageInfo(ApiModel):
    workspace: WorkspaceDetails
    cursor: str
    cursor_revision: int
    has_more: bool
    reset: ResetReason | None
    revision: int
    server_time: InstantText


class SyncResponse(SyncPageInfo):
    results: list[SyncOpResult]
    changes: SyncChanges
