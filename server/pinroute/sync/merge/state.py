"""The inputs of a merge. Every time is a string from `format_instant`, compared as text."""

from dataclasses import dataclass, field
from typing import Any, NamedTuple

from pinroute.sync.entities import EntityName, RecordKey

# Field values by camelCase name, in their JSON representation.
Values = dict[str, Any]


class Stamp(NamedTuple):
    """When an edit was made, the first revision that can contain it, and its device."""

    time: str
    revision: int
    device_id: str


class HistoryVersion(NamedTuple):
    epoch: int
    revision: int


@dataclass(frozen=True)
class Edit:
    """The validated content of an op."""

    stamp: Stamp
    user_id: str
    seen_revision: int
    values: Values
    added_tag_ids: list[str] = field(default_factory=list)
    removed_tag_ids: list[str] = field(default_factory=list)

    def has_seen(self, stamp: Stamp | None) -> bool:
        """Return whether this edit's device knew of the edit with `stamp`."""
        if stamp is None:
            return False
        return stamp.revision <= self.seen_revision or stamp.device_id == self.stamp.device_id


@dataclass(frozen=True)
class Recovery:
    """The state of a record that existed before the last database restore."""

    # The version of the backup, or of the newest device copy that was merged since.
    version: HistoryVersion
    backup_values: Values
    # The field names and tag ids that ordinary ops have written since the restore.
    edited_keys: frozenset[str] = frozenset()
    # The time of the newest copy, for each field in which that copy differs from the backup.
    copy_times: dict[str, str] = field(default_factory=dict)
    # The stage that a deal's copy named before the stage's own copy arrived.
    missing_stage_id: str | None = None


@dataclass
class MergeState:
    """What the server keeps beside a record in order to merge later edits."""

    # The time of every field that `field_times` does not list.
    initial_time: str
    field_times: dict[str, str] = field(default_factory=dict)
    tag_additions: dict[str, Stamp] = field(default_factory=dict)
    tag_removals: dict[str, Stamp] = field(default_factory=dict)
    manual_position: Stamp | None = None
    # The merged values that an invariant overrides in the stored document.
    overridden_values: Values = field(default_factory=dict)
    recovery: Recovery | None = None

    def get_field_time(self, name: str) -> str:
        field_time = self.field_times.get(name, self.initial_time)
        if self.recovery is None:
            return field_time
        return max(field_time, self.recovery.copy_times.get(name, field_time))


@dataclass
class Record:
    entity: EntityName
    id: str
    # The merged values, before `apply_invariants`.
    values: Values
    state: MergeState

    @property
    def key(self) -> RecordKey:
        return RecordKey(self.entity, self.id)

    @property
    def is_deleted(self) -> bool:
        return self.values["deletedAt"] is not None

    def copy(self) -> "Record":
        """Return a copy to merge into. Values are shared, so replace them instead of mutating."""
        state = MergeState(
            initial_time=self.state.initial_time,
            field_times=dict(self.state.field_times),
            tag_additions=dict(self.state.tag_additions),
            tag_removals=dict(self.state.tag_removals),
            manual_position=self.state.manual_position,
            overridden_values=self.state.overridden_values,
            recovery=self.state.recovery,
        )
        return Record(self.entity, self.id, dict(self.values), state)
