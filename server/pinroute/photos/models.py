from uuid import UUID

from sqlmodel import Field, ForeignKeyConstraint, Index, SQLModel


class PhotoFile(SQLModel, table=True):
    """The JPEG of a photo record. PostgreSQL deletes it with the record."""

    __tablename__ = "photo_files"
    __table_args__ = (
        ForeignKeyConstraint(
            ["workspace_id", "entity", "photo_id"],
            ["records.workspace_id", "records.entity", "records.id"],
            ondelete="CASCADE",
        ),
        # Covers the queries of the limits per activity and per workspace.
        Index("ix_photo_files_activity", "workspace_id", "activity_id", "byte_count"),
    )

    workspace_id: UUID = Field(primary_key=True)
    photo_id: str = Field(primary_key=True)
    # Completes the foreign key.
    entity: str = "photo"
    activity_id: str
    byte_count: int
    content: bytes
