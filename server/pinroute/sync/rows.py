"""Reads and writes the rows of the `records` table in bulk."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

import orjson
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, select, text
from sqlmodel import Session, col

from pinroute.clock import get_current_time
from pinroute.sync.entities import ENTITIES, EntityName
from pinroute.sync.lookups import RECORDS_QUERY, fetch_rows
from pinroute.sync.merge.invariants import apply_invariants
from pinroute.sync.merge.state import HistoryVersion, MergeState, Record, Recovery
from pinroute.sync.models import StoredRecord
from pinroute.sync.revisions import reserve_record_revisions

MERGE_STATE_ADAPTER = TypeAdapter(MergeState)

# One JSON parameter is several times faster to bind than a parameter per column and row.
UPSERT_STATEMENT = text("""
    INSERT INTO records
    SELECT * FROM json_populate_recordset(NULL::records, CAST(:rows AS json))
    ON CONFLICT (workspace_id, entity, id) DO UPDATE SET
        epoch = excluded.epoch,
        revision = excluded.revision,
        document = excluded.document,
        schema_checksum = excluded.schema_checksum,
        merge_state = excluded.merge_state,
        tombstoned_at = CASE WHEN excluded.tombstoned_at IS NOT NULL
            THEN coalesce(records.tombstoned_at, excluded.tombstoned_at) END
""")


def read_records_by_id(
    session: Session, workspace_id: UUID, epoch: int, entity: EntityName, ids: Collection[str]
) -> list[Record]:
    rows = fetch_rows(session, RECORDS_QUERY, workspace_id, entity, ids)
    return [parse_row(entity, row, epoch) for row in rows]


def read_matching_records(
    session: Session,
    workspace_id: UUID,
    epoch: int,
    entity: EntityName,
    *conditions: ColumnElement[bool],
) -> list[Record]:
    query = select(
        col(StoredRecord.id),
        col(StoredRecord.epoch),
        col(StoredRecord.revision),
        col(StoredRecord.document),
        col(StoredRecord.schema_checksum),
        col(StoredRecord.merge_state),
    ).filter_by(workspace_id=workspace_id, entity=entity)
    rows = session.connection().execute(query.where(*conditions)).all()
    return [parse_row(entity, row, epoch) for row in rows]


def parse_row(entity: EntityName, row: Sequence[Any], current_epoch: int) -> Record:
    record_id, epoch, revision, document, schema_checksum, merge_state = row
    state = MERGE_STATE_ADAPTER.validate_json(merge_state)
    values = orjson.loads(ENTITIES[entity].upgrade_document(document, schema_checksum))
    values |= state.overridden_values
    if epoch != current_epoch:
        state.recovery = Recovery(HistoryVersion(epoch, revision), backup_values=dict(values))
    return Record(entity, record_id, values, state)


def write_records(
    session: Session, workspace_id: UUID, epoch: int, records: Collection[Record]
) -> None:
    """Store each record at a new revision of its own."""
    revisions = reserve_record_revisions(session, workspace_id, len(records))
    now = get_current_time()
    rows = []
    for record, revision in zip(records, revisions, strict=True):
        values = apply_invariants(record)
        record.state.overridden_values = {
            name: value for name, value in record.values.items() if values[name] != value
        }
        rows.append(
            {
                "workspace_id": workspace_id,
                "entity": record.entity,
                "id": record.id,
                "epoch": epoch,
                "revision": revision,
                "document": values | {"id": record.id, "workspaceId": workspace_id},
                "schema_checksum": ENTITIES[record.entity].schema_checksum,
                "merge_state": orjson.Fragment(MERGE_STATE_ADAPTER.dump_json(record.state)),
                "tombstoned_at": now if record.is_deleted else None,
            }
        )
    session.connection().execute(UPSERT_STATEMENT, {"rows": orjson.dumps(rows).decode()})
