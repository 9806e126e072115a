"""The per-workspace revision counter.

Incrementing it locks the workspace row until the transaction ends, so revisions become visible in
ascending order. PostgreSQL delivers the notification only if the transaction commits.
"""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlmodel import Session

REVISION_CHANNEL = "workspace_revisions"

ADVANCE_STATEMENT = text("""
    UPDATE workspaces SET revision = revision + :increment WHERE id = :workspace_id
    RETURNING revision, pg_notify(:channel, CAST(json_build_object(
        'workspace_id', id, 'revision', revision, 'may_affect_access', :may_affect_access
    ) AS text))
""")


class RevisionEvent(BaseModel):
    workspace_id: UUID
    revision: int
    may_affect_access: bool


def increment_revision(session: Session, workspace_id: UUID) -> int:
    """Announce a change to the workspace or its members. Call it before deleting a workspace."""
    return advance_revision(session, workspace_id, 1, may_affect_access=True)


def reserve_record_revisions(session: Session, workspace_id: UUID, record_count: int) -> range:
    last_revision = advance_revision(session, workspace_id, record_count, may_affect_access=False)
    return range(last_revision - record_count + 1, last_revision + 1)


def advance_revision(
    session: Session, workspace_id: UUID, increment: int, *, may_affect_access: bool
) -> int:
    parameters = {
        "workspace_id": workspace_id,
        "increment": increment,
        "channel": REVISION_CHANNEL,
        "may_affect_access": may_affect_access,
    }
    revision: int = session.scalars(ADVANCE_STATEMENT, parameters).one()
    return revision
