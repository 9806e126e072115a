"""A device's position in a workspace's history. Clients treat its encoding as opaque."""

import re
from typing import NamedTuple

from pinroute.sync.errors import InvalidCursorError
from pinroute.workspaces.models import Workspace

CURSOR_PATTERN = r"^[0-9]{1,18}(\.[0-9]{1,18}){3}$"


class Cursor(NamedTuple):
    epoch: int
    # The next page starts after this revision.
    revision: int = 0
    # The revision at which the device last received a final page. It has seen every change up to
    # here, whereas a change before `revision` may belong to a record that moved to a later page.
    seen_revision: int = 0
    # `Workspace.purged_revision` at the previous page.
    purged_revision: int = 0

    def encode(self) -> str:
        return ".".join(str(part) for part in self)

    def predates_restore(self, workspace: Workspace, epoch: int) -> bool:
        return self.epoch != epoch or self.revision > workspace.revision

    def predates_purge(self, workspace: Workspace) -> bool:
        """A full pull passes through old revisions, so only a purge since its start expires it."""
        return workspace.purged_revision > max(self.revision, self.purged_revision)


def decode_cursor(text: str) -> Cursor:
    if not re.fullmatch(CURSOR_PATTERN, text):
        raise InvalidCursorError("cursor must be null or a value that the server returned")
    return Cursor(*(int(part) for part in text.split(".")))
