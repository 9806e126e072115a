import json

import orjson
from sqlmodel import Session

from pinroute.auth.access_tokens import AccessTokenClaims
from pinroute.clock import get_current_time
from pinroute.sync.access import require_sync_access
from pinroute.sync.cursor import decode_cursor
from pinroute.sync.entities import ENTITIES
from pinroute.sync.field_types import format_instant
from pinroute.sync.pull import Documents, pull_changes
from pinroute.sync.push import push_ops
from pinroute.sync.schemas import SyncOpResult, SyncPageInfo, SyncRequest
from pinroute.workspaces.access import lock_workspace
from pinroute.workspaces.details import load_workspace_details


def sync_workspace(session: Session, claims: AccessTokenClaims, request: SyncRequest) -> bytes:
    """Push the request's ops, pull one page, and return the JSON of a SyncResponse."""
    begin_transaction(session, request)
    access = require_sync_access(session, claims, request.workspace_id)
    cursor = None if request.cursor is None else decode_cursor(request.cursor)
    results = push_ops(session, access, request, cursor) if request.ops else []
    pushed_keys = [key for op in request.ops if (key := op.record_key)]
    page = pull_changes(session, access, cursor, pushed_keys, restart=bool(request.restart_pull))
    page_info = SyncPageInfo(
        workspace=load_workspace_details(session, access.workspace),
        cursor=page.cursor.encode(),
        cursor_revision=page.cursor.revision,
        has_more=page.has_more,
        reset=page.reset,
        revision=access.workspace.revision,
        server_time=format_instant(get_current_time()),
    )
    session.commit()
    return encode_response(page_info, results, page.documents)


def begin_transaction(session: Session, request: SyncRequest) -> None:
    """Keep other requests' commits from falling between the workspace's revision and its page."""
    if request.ops:
        lock_workspace(session, request.workspace_id)
    else:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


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
