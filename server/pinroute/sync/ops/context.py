from dataclasses import dataclass, field
from functools import cached_property

from sqlmodel import select

from pinroute.sync.store import RecordStore
from pinroute.workspaces.models import Member


@dataclass
class PushContext:
    """What the ops of one request share."""

    store: RecordStore
    user_id: str
    is_workspace_owner: bool
    device_id: str
    seen_revision: int
    next_revision: int
    server_time: str
    restored_contact_ids: set[str] = field(default_factory=set)

    @cached_property
    def member_ids(self) -> set[str]:
        query = select(Member.user_id).where(Member.workspace_id == self.store.workspace_id)
        return {str(user_id) for user_id in self.store.session.exec(query)}
