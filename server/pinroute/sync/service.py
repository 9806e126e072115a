import json
from uuid import UUID

import orjson
from sqlmodel import Session

from pinroute.clock import get_current_time
from pinroute.sync.cursor import Cursor, decode_cursor
from pinroute.sync.entities import ENTITIES
from pinroute.sync.field_types import format_instant
from pinroute.sync.pull import Documents, pull_changes
from pinroute.sync.push import push_ops
from pinroute.sync.schemas import SyncOpResult, SyncPageInfo, SyncRequest
from pinroute.workspaces.access import require_membership
from pinroute.workspaces.details import load_workspace_details
from pinroute.workspaces.models import Workspace


def sync_workspace(session: Session, user_id: UUID, request: SyncRequest) -> bytes:
    """Push the request's ops, pull one page, and return the JSON of a SyncResponse."""
    cursor = None if request.cursor is None else decode_cursor(request.cursor)
    results = push_ops(session, user_id, request, cursor) if request.ops else []
    workspace = begin_pull(session, user_id, request, cursor)
    pushed_keys = [key for op in request.ops if (key := op.record_key)]
    page = pull_changes(session, workspace, cursor, pushed_keys, restart=bool(request.restart_pull))
    page_info = SyncPageInfo(
        workspace=load_workspace_details(session, workspace),
        cursor=page.cursor.encode(),
        cursor_revision=page.cursor.revision,
        has_more=page.has_more,
        reset=page.reset,
        revision=workspace.revision,
        server_time=format_instant(get_current_time()),
    )
    # Returns the connection to the pool before a slow client downloads the page.
    session.commit()
    return encode_response(page_info, results, page.documents)


def begin_pull(
    session: Session, user_id: UUID, request: SyncRequest, cursor: Cursor | None
) -> Workspace:
    """Commit the push, and return the workspace from the snapshot that the pull will read."""
    if cursor and not request.ops:
        workspace = require_membership(session, request.workspace_id, user_id)
        # An idle sync reads no record, so it needs no snapshot.
        if workspace.revision == cursor.revision:
            return workspace
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return require_membership(session, request.workspace_id, user_id)


def encode_response(
    page_info: SyncPageInfo, results: list[SyncOpResult], documents: Documents
) -> bytes:
    body = page_info.model_dump(mode="json", by_alias=True)
    # Unlike orjson, json can echo a malformed op's id that contains a lone surrogate.
    body["results"] = orjson.Fragment(json.dumps(results))
    body["changes"] = {
        entity.plural_name: [orjson.Fragment(document) for document in documents[name].values()]
        for name, entity in ENTITIES.items()
    }
    return orjson.dumps(body)
