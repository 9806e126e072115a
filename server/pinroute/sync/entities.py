"""The registry of synced entities."""

import zlib
from dataclasses import dataclass
from functools import cached_property
from typing import Any, Literal, NamedTuple

from pydantic import create_model

from pinroute.sync import records

EntityName = Literal["contact", "deal", "stage", "activity", "tag", "route", "photo"]


class RecordKey(NamedTuple):
    entity: EntityName
    id: str


@dataclass(frozen=True)
class Entity:
    plural_name: str
    fields_model: type[records.SyncModel]
    record_model: type[records.RecordMetadata]

    @cached_property
    def partial_model(self) -> type[records.SyncModel]:
        """`fields_model` with every field optional, for the payload of an edit."""
        fields: dict[str, Any] = {
            name: (field.rebuild_annotation(), None)
            for name, field in self.fields_model.model_fields.items()
        }
        return create_model("PartialFields", __base__=records.SyncModel, **fields)

    @cached_property
    def schema_checksum(self) -> int:
        """Changes when a field is added or removed, at any depth."""
        schema = self.record_model.model_json_schema()
        models = [schema, *schema.get("$defs", {}).values()]
        names = sorted(name for model in models for name in model.get("properties", {}))
        return zlib.crc32(",".join(names).encode())

    def upgrade_document(self, document: str, schema_checksum: int) -> str:
        """Add the defaults of the fields that did not exist when `document` was stored."""
        if schema_checksum == self.schema_checksum:
            return document
        return self.record_model.model_validate_json(document).model_dump_json(by_alias=True)


ENTITIES: dict[EntityName, Entity] = {
    "contact": Entity("contacts", records.ContactFields, records.ContactRecord),
    "deal": Entity("deals", records.DealFields, records.DealRecord),
    "stage": Entity("stages", records.StageFields, records.StageRecord),
    "activity": Entity("activities", records.ActivityFields, records.ActivityRecord),
    "tag": Entity("tags", records.TagFields, records.TagRecord),
    "route": Entity("routes", records.RouteFields, records.RouteRecord),
    "photo": Entity("photos", records.PhotoFields, records.PhotoRecord),
}
