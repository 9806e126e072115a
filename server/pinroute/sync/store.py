"""The records of one workspace during one transaction."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session

from pinroute.sync.entities import EntityName, RecordKey
from pinroute.sync.lookups import PURGED_IDS_QUERY, fetch_rows
from pinroute.sync.merge.state import Record
from pinroute.sync.rows import read_matching_records, read_records_by_id, write_records


class RecordStore:
    """Caches reads and buffers writes. The caller holds the workspace's row lock."""

    def __init__(self, session: Session, workspace_id: UUID, epoch: int) -> None:
        self.session = session
        self.workspace_id = workspace_id
        self.epoch = epoch
        # Each written record advances the workspace's revision by one.
        self.write_count = 0
        self._records: dict[RecordKey, Record | None] = {}
        self._unwritten_records: dict[RecordKey, Record] = {}
        self._purged_keys: set[RecordKey] = set()

    def preload_records(self, keys: Iterable[RecordKey]) -> None:
        ids_by_entity: dict[EntityName, set[str]] = defaultdict(set)
        for key in keys:
            if key not in self._records:
                self._records[key] = None
                ids_by_entity[key.entity].add(key.id)
        for entity, ids in ids_by_entity.items():
            records = read_records_by_id(self.session, self.workspace_id, self.epoch, entity, ids)
            self._records.update((record.key, record) for record in records)
            if missing_ids := ids - {record.id for record in records}:
                self._read_purged_keys(entity, missing_ids)

    def get_record(self, key: RecordKey) -> Record | None:
        if key not in self._records:
            self.preload_records([key])
        return self._records[key]

    def is_purged(self, key: RecordKey) -> bool:
        return self.get_record(key) is None and key in self._purged_keys

    def find_records(self, entity: EntityName, *conditions: ColumnElement[bool]) -> list[Record]:
        self.flush()
        return read_matching_records(
            self.session, self.workspace_id, self.epoch, entity, *conditions
        )

    def save_record(self, record: Record) -> None:
        self._records[record.key] = self._unwritten_records[record.key] = record

    def flush(self) -> None:
        if self._unwritten_records:
            records = self._unwritten_records.values()
            write_records(self.session, self.workspace_id, self.epoch, records)
            self.write_count += len(records)
            self._unwritten_records.clear()

    def _read_purged_keys(self, entity: EntityName, ids: set[str]) -> None:
        rows = fetch_rows(self.session, PURGED_IDS_QUERY, self.workspace_id, entity, ids)
        self._purged_keys.update(RecordKey(entity, row.id) for row in rows)
