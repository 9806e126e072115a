from datetime import datetime
from uuid import UUID

from sqlmodel import AutoString, BigInteger, Field, Index, SQLModel, String

from pinroute.sync.entities import EntityName

# Sorts by code point, as Python does, whatever the database's locale.
BINARY_STRING = String(collation="C")


class StoredRecord(SQLModel, table=True):
    __tablename__ = "records"
    __table_args__ = (
        # Every row matches the predicate. It reserves the index for the page query: the planner
        # would otherwise use it for lookups by id in a workspace that its statistics do not know.
        Index("ix_records_revision", "workspace_id", "revision", postgresql_where="revision > 0"),
        Index(
            "ix_records_tombstoned_at",
            "tombstoned_at",
            postgresql_where="tombstoned_at IS NOT NULL",
        ),
    )

    workspace_id: UUID = Field(primary_key=True, foreign_key="workspaces.id", ondelete="CASCADE")
    entity: EntityName = Field(primary_key=True, sa_type=AutoString)
    id: str = Field(primary_key=True)
    epoch: int = Field(sa_type=BigInteger)
    # Unique within the workspace, so a page can end after any record.
    revision: int = Field(sa_type=BigInteger)
    # The JSON that devices receive. It is text so that a pull neither parses nor serializes it.
    document: str
    schema_checksum: int = Field(sa_type=BigInteger)
    # The JSON of a `MergeState`.
    merge_state: str
    # When the delete reached the server, which can be long after the document's `deletedAt`.
    tombstoned_at: datetime | None


class PurgedRecord(SQLModel, table=True):
    """The id of a purged record, which keeps a late op from creating the record again."""

    __tablename__ = "purged_records"

    workspace_id: UUID = Field(primary_key=True, foreign_key="workspaces.id", ondelete="CASCADE")
    entity: EntityName = Field(primary_key=True, sa_type=AutoString)
    id: str = Field(primary_key=True)


class PushReceipt(SQLModel, table=True):
    """The results of one push, which a replayed op receives instead of being applied again."""

    __tablename__ = "push_receipts"
    __table_args__ = (Index("ix_push_receipts_device", "workspace_id", "device_id", "max_op_id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    workspace_id: UUID = Field(foreign_key="workspaces.id", ondelete="CASCADE")
    device_id: str
    min_op_id: str = Field(sa_type=BINARY_STRING)
    max_op_id: str = Field(sa_type=BINARY_STRING)
    # The JSON of a list of `SyncOpResult`.
    results: str
    received_at: datetime


class SyncEpoch(SQLModel, table=True):
    """One row per database restore. The highest is the current epoch; without a row it is 0."""

    __tablename__ = "sync_epochs"

    epoch: int = Field(
        primary_key=True, sa_type=BigInteger, sa_column_kwargs={"autoincrement": False}
    )
