"""Fetches many rows by primary key.

While a workspace is being uploaded, the table statistics still describe it as empty, and the
planner answers `id = ANY(:ids)` by scanning the whole workspace. A lateral subquery with a limit
is planned as one index lookup per id.
"""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import Row, TextClause, text
from sqlmodel import Session

from pinroute.sync.entities import EntityName


def build_lookup_query(table: str, columns: str) -> TextClause:
    return text(f"""
        SELECT found.*
        FROM json_array_elements_text(CAST(:ids AS json)) AS requested (id), LATERAL (
            SELECT {columns} FROM {table}
            WHERE workspace_id = :workspace_id AND entity = :entity AND id = requested.id
            LIMIT 1
        ) AS found
    """)


RECORDS_QUERY = build_lookup_query(
    "records", "id, epoch, revision, document, schema_checksum, merge_state"
)
PURGED_IDS_QUERY = build_lookup_query("purged_records", "id")


def fetch_rows(
    session: Session, query: TextClause, workspace_id: UUID, entity: EntityName, ids: Iterable[str]
) -> Sequence[Row[*tuple[Any, ...]]]:
    ids_json = orjson.dumps(list(ids)).decode()
    parameters = {"workspace_id": workspace_id, "entity": entity, "ids": ids_json}
    return session.connection().execute(query, parameters).all()
