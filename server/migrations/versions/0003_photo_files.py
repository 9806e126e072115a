"""Add the table of photo files"""

import sqlalchemy as sa
from alembic import op

revision: str = "0003"
down_revision: str | None = "0002"


def upgrade() -> None:
    op.create_table(
        "photo_files",
        sa.Column("workspace_id", sa.Uuid(), primary_key=True),
        sa.Column("photo_id", sa.String(), primary_key=True),
        sa.Column("entity", sa.String(), nullable=False),
        sa.Column("activity_id", sa.String(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "entity", "photo_id"],
            ["records.workspace_id", "records.entity", "records.id"],
            ondelete="CASCADE",
        ),
    )
    op.create_index(
        "ix_photo_files_activity", "photo_files", ["workspace_id", "activity_id", "byte_count"]
    )
    # A JPEG is already compressed.
    op.execute("ALTER TABLE photo_files ALTER COLUMN content SET STORAGE EXTERNAL")


def downgrade() -> None:
    op.drop_table("photo_files")
    op.execute("DELETE FROM records WHERE entity = 'photo'")
