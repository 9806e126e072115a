"""Reads and writes the rows of the `records` table in bulk."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

import orjson
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, select
from sqlmodel import Session, col

from pinroute.clock import get_current_time
from pinroute.sync.entities import ENTITIES, EntityName
from pinroute.sync.lookups import RECORDS_QUERY, fetch_rows
from pinroute.sync.merge.invariants import apply_invariants
from pinroute.sync.merge.state import HistoryVersion, MergeState, Record, Recovery
from pinroute.sync.models import StoredRecord
from pinroute.sync.revisions import reserve_record_revisions

MERGE_STATE_ADAPTER = TypeAdapter(MergeState)

# One binary array per column (the `b` placeholders) binds far faster than a parameter per value.
UPSERT_SQL = """
    INSERT INTO records (
        workspace_id, epoch, entity, id, revision, document, schema_checksum, merge_state,
        tombstoned_at
    )
    SELECT %(workspace_id)s, %(epoch)s, * FROM unnest(
        %(entities)b::text[], %(ids)b::text[], %(revisions)b::bigint[], %(documents)b::text[],
        %(schema_checksums)b::bigint[], %(merge_states)b::text[], %(tombstone_times)s::timestamptz[]
    )
    ON CONFLICT (workspace_id, entity, id) DO UPDATE SET
        epoch = excluded.epoch,
        revision = excluded.revision,
        document = excluded.document,
        schema_checksum = excluded.schema_checksum,
        merge_state = excluded.merge_state,
        tombstoned_at = CASE WHEN excluded.tombstoned_at IS NOT NULL
            THEN coalesce(records.tombstoned_at, excluded.tombstoned_at) END
"""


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
    documents, merge_states = zip(
        *(serialize_record(workspace_id, record) for record in records), strict=True
    )
    parameters = {
        "workspace_id": workspace_id,
        "epoch": epoch,
        "entities": [record.entity for record in records],
        "ids": [record.id for record in records],
        "revisions": list(revisions),
        "documents": list(documents),
        "schema_checksums": [ENTITIES[record.entity].schema_checksum for record in records],
        "merge_states": list(merge_states),
        "tombstone_times": [now if record.is_deleted else None for record in records],
    }
    session.connection().exec_driver_sql(UPSERT_SQL, parameters)


def serialize_record(workspace_id: UUID, record: Record) -> tuple[str, str]:
    """Return the `document` and `merge_state` columns, from which `parse_row` rebuilds `record`."""
    values = apply_invariants(record)
    record.state.overridden_values = {
        name: value for name, value in record.values.items() if values[name] != value
    }
    document = orjson.dumps(values | {"id": record.id, "workspaceId": workspace_id})
    return document.decode(), MERGE_STATE_ADAPTER.dump_json(record.state).decode()
