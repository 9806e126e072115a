"""Makes ops idempotent.

Times alone cannot: a replay would win a tie, and a future time would be clamped to a later value.
"""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

import orjson
from sqlalchemy import text
from sqlmodel import Session, col, select

from pinroute.clock import get_current_time
from pinroute.sync.conditions import is_any_of
from pinroute.sync.models import OpReceipt
from pinroute.sync.schemas import SyncOpResult

RECEIPT_RETENTION = timedelta(days=30)

UPSERT_STATEMENT = text("""
    INSERT INTO op_receipts (workspace_id, device_id, op_id, result, received_at)
    SELECT :workspace_id, :device_id, result ->> 'id', result, :received_at
    FROM json_array_elements(CAST(:results AS json)) AS result
    ON CONFLICT (workspace_id, device_id, op_id) DO UPDATE SET received_at = excluded.received_at
""")

DELETE_STATEMENT = text("""
    DELETE FROM op_receipts AS receipt
    USING (
        SELECT workspace_id, device_id, max(received_at) AS received_at
        FROM op_receipts GROUP BY workspace_id, device_id
    ) AS last_push
    WHERE receipt.workspace_id = last_push.workspace_id
        AND receipt.device_id = last_push.device_id
        AND receipt.received_at < last_push.received_at - :retention
""")


def load_results(
    session: Session, workspace_id: UUID, device_id: str, op_ids: Iterable[str]
) -> dict[str, SyncOpResult]:
    rows = session.exec(
        select(OpReceipt.op_id, OpReceipt.result)
        .filter_by(workspace_id=workspace_id, device_id=device_id)
        .where(is_any_of(col(OpReceipt.op_id), op_ids))
    )
    return {op_id: orjson.loads(result) for op_id, result in rows}


def save_results(
    session: Session, workspace_id: UUID, device_id: str, results: Iterable[SyncOpResult]
) -> None:
    parameters = {
        "workspace_id": workspace_id,
        "device_id": device_id,
        "results": orjson.dumps(list(results)).decode(),
        "received_at": get_current_time(),
    }
    session.connection().execute(UPSERT_STATEMENT, parameters)


def delete_superseded_receipts(session: Session) -> None:
    """Age counts from the device's last push, which it may replay after any time offline."""
    session.connection().execute(DELETE_STATEMENT, {"retention": RECEIPT_RETENTION})
