"""Makes ops idempotent.

Times alone cannot: a replay would win a tie, and a future time would be clamped to a later value.
"""

from collections.abc import Set
from datetime import timedelta
from uuid import UUID

import orjson
from sqlalchemy import text
from sqlmodel import Session, insert

from pinroute.clock import get_current_time
from pinroute.sync.models import PushReceipt
from pinroute.sync.schemas import SyncOpResult

RECEIPT_RETENTION = timedelta(days=30)

# The app's op ids ascend (UUID v7), so only a replay overlaps the range of an earlier push.
OVERLAPPING_RESULTS_QUERY = text("""
    SELECT results FROM push_receipts
    WHERE workspace_id = :workspace_id AND device_id = :device_id
        AND max_op_id >= :min_op_id AND min_op_id <= :max_op_id
""")

INSERT_STATEMENT = insert(PushReceipt).inline()

DELETE_SUPERSEDED_STATEMENT = text("""
    DELETE FROM push_receipts AS receipt
    USING (
        SELECT workspace_id, device_id, max(received_at) AS received_at
        FROM push_receipts GROUP BY workspace_id, device_id
    ) AS last_push
    WHERE receipt.workspace_id = last_push.workspace_id
        AND receipt.device_id = last_push.device_id
        AND receipt.received_at < last_push.received_at - :retention
""")


def load_results(
    session: Session, workspace_id: UUID, device_id: str, op_ids: Set[str]
) -> dict[str, SyncOpResult]:
    """Return the results of those of `op_ids` that the device has pushed before."""
    parameters = {
        "workspace_id": workspace_id,
        "device_id": device_id,
        "min_op_id": min(op_ids),
        "max_op_id": max(op_ids),
    }
    results: dict[str, SyncOpResult] = {}
    for receipt in session.connection().scalars(OVERLAPPING_RESULTS_QUERY, parameters):
        results |= {item["id"]: item for item in orjson.loads(receipt) if item["id"] in op_ids}
    return results


def save_results(
    session: Session, workspace_id: UUID, device_id: str, results: dict[str, SyncOpResult]
) -> None:
    parameters = {
        "workspace_id": workspace_id,
        "device_id": device_id,
        "min_op_id": min(results),
        "max_op_id": max(results),
        "results": orjson.dumps(list(results.values())).decode(),
        "received_at": get_current_time(),
    }
    session.connection().execute(INSERT_STATEMENT, parameters)


def delete_superseded_receipts(session: Session) -> None:
    """Age counts from the device's last push, which it may replay after any time offline."""
    session.connection().execute(DELETE_SUPERSEDED_STATEMENT, {"retention": RECEIPT_RETENTION})
