from datetime import datetime
from uuid import UUID

from sqlmodel import AutoString, BigInteger, Field, Index, SQLModel

from pinroute.sync.entities import EntityName


class StoredRecord(SQLModel, table=True):
    __tablename__ = "records"
    __table_args__ = (Index("ix_records_revision", "workspace_id", "revision"),)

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
    tombstoned_at: datetime | None = Field(index=True)


class PurgedRecord(SQLModel, table=True):
    """The id of a purged record, which keeps a late op from creating the record again."""

    __tablename__ = "purged_records"

    workspace_id: UUID = Field(primary_key=True, foreign_key="workspaces.id", ondelete="CASCADE")
    entity: EntityName = Field(primary_key=True, sa_type=AutoString)
    id: str = Field(primary_key=True)


class OpReceipt(SQLModel, table=True):
    """The result of an op, which a replay receives instead of being applied again."""

    __tablename__ = "op_receipts"

    workspace_id: UUID = Field(primary_key=True, foreign_key="workspaces.id", ondelete="CASCADE")
    device_id: str = Field(primary_key=True)
    op_id: str = Field(primary_key=True)
    # The JSON of a `SyncOpResult`.
    result: str
    received_at: datetime


class SyncEpoch(SQLModel, table=True):
    """One row per database restore. The highest is the current epoch; without a row it is 0."""

    __tablename__ = "sync_epochs"

    epoch: int = Field(
        primary_key=True, sa_type=BigInteger, sa_column_kwargs={"autoincrement": False}
    )
