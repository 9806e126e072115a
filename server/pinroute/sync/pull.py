"""Reads the page of changes that follows a cursor."""

from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from pinroute.sync.access import SyncAccess
from pinroute.sync.cursor import Cursor
from pinroute.sync.entities import ENTITIES, EntityName, RecordKey
from pinroute.sync.lookups import RECORDS_QUERY, fetch_rows
from pinroute.sync.schemas import ResetReason
from pinroute.workspaces.models import Workspace

MAX_PAGE_RECORD_COUNT = 2500
# A page ends with the record that reaches this size, so that it downloads within the app's timeout.
MAX_PAGE_BYTES = 2 * 1024 * 1024

# The subquery hides the limit from the planner, which then reads the index in order. If it expected
# fewer rows than the limit, as it does after an upload, it would sort the workspace for each page.
PAGE_QUERY = text("""
    SELECT entity, id, document, schema_checksum, revision, page_bytes
    FROM (
        SELECT *, sum(octet_length(document))
            OVER (ORDER BY revision ROWS UNBOUNDED PRECEDING) AS page_bytes
        FROM records
        WHERE workspace_id = :workspace_id AND revision > :revision
            AND revision > 0  -- the predicate of ix_records_revision
        ORDER BY revision
        LIMIT (SELECT CAST(:max_record_count AS integer))
    ) AS candidates
    WHERE page_bytes - octet_length(document) < :max_bytes
    ORDER BY revision
""")

# Each record's JSON, by entity and id.
Documents = dict[EntityName, dict[str, str]]


@dataclass(frozen=True)
class Page:
    documents: Documents
    cursor: Cursor
    has_more: bool
    reset: ResetReason | None = None


def pull_changes(
    session: Session,
    access: SyncAccess,
    cursor: Cursor | None,
    pushed_keys: list[RecordKey],
    *,
    restart: bool = False,
) -> Page:
    """Return the next page, and the records of `pushed_keys` whether or not they changed.

    `restart` returns the first page. Unlike a null cursor, it still detects a restore or a purge.
    """
    workspace, epoch = access.workspace, access.epoch
    start_cursor = Cursor(epoch, purged_revision=workspace.purged_revision)
    if cursor is None:
        page = read_page(session, workspace, start_cursor)
    elif cursor.predates_restore(workspace, epoch):
        return Page(create_documents(), start_cursor, has_more=True, reset="database_restored")
    elif cursor.predates_purge(workspace):
        page = read_page(session, workspace, cursor._replace(revision=0))
        page = replace(page, reset="cursor_expired")
    else:
        page = read_page(session, workspace, cursor._replace(revision=0) if restart else cursor)
    add_documents(session, workspace.id, page.documents, pushed_keys)
    return page


def create_documents() -> Documents:
    return {entity: {} for entity in ENTITIES}


def read_page(session: Session, workspace: Workspace, cursor: Cursor) -> Page:
    parameters = {
        "workspace_id": workspace.id,
        "revision": cursor.revision,
        "max_record_count": MAX_PAGE_RECORD_COUNT,
        "max_bytes": MAX_PAGE_BYTES,
    }
    is_current = cursor.revision == workspace.revision
    rows = [] if is_current else session.connection().execute(PAGE_QUERY, parameters).all()
    documents = create_documents()
    for entity, record_id, document, schema_checksum, _revision, _page_bytes in rows:
        documents[entity][record_id] = ENTITIES[entity].upgrade_document(document, schema_checksum)

    page_bytes = rows[-1].page_bytes if rows else 0
    is_full = len(rows) == MAX_PAGE_RECORD_COUNT or page_bytes >= MAX_PAGE_BYTES
    has_more = is_full and rows[-1].revision < workspace.revision
    next_cursor = Cursor(
        epoch=cursor.epoch,
        revision=rows[-1].revision if has_more else workspace.revision,
        seen_revision=cursor.seen_revision if has_more else workspace.revision,
        purged_revision=workspace.purged_revision,
    )
    return Page(documents, next_cursor, has_more)


def add_documents(
    session: Session, workspace_id: UUID, documents: Documents, keys: list[RecordKey]
) -> None:
    """After a rejected or replayed op, the device needs a record that has no new revision."""
    for entity, entity_documents in documents.items():
        missing_ids = {key.id for key in keys if key.entity == entity} - entity_documents.keys()
        if not missing_ids:
            continue
        for row in fetch_rows(session, RECORDS_QUERY, workspace_id, entity, missing_ids):
            document = ENTITIES[entity].upgrade_document(row.document, row.schema_checksum)
            entity_documents[row.id] = document
