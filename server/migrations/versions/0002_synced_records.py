"""Add the tables of synced records"""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.create_table(
        "records",
        sa.Column("workspace_id", sa.Uuid(), primary_key=True),
        sa.Column("entity", sa.String(), primary_key=True),
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("epoch", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("document", sa.String(), nullable=False),
        sa.Column("schema_checksum", sa.BigInteger(), nullable=False),
        sa.Column("merge_state", sa.String(), nullable=False),
        sa.Column("tombstoned_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
    )
    op.create_index(
        "ix_records_revision",
        "records",
        ["workspace_id", "revision"],
        postgresql_where="revision > 0",
    )
    op.create_index(
        "ix_records_tombstoned_at",
        "records",
        ["tombstoned_at"],
        postgresql_where="tombstoned_at IS NOT NULL",
    )
    op.create_table(
        "purged_records",
        sa.Column("workspace_id", sa.Uuid(), primary_key=True),
        sa.Column("entity", sa.String(), primary_key=True),
        sa.Column("id", sa.String(), primary_key=True),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "push_receipts",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.String(), nullable=False),
        sa.Column("min_op_id", sa.String(collation="C"), nullable=False),
        sa.Column("max_op_id", sa.String(collation="C"), nullable=False),
        sa.Column("results", sa.String(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
    )
    op.create_index(
        "ix_push_receipts_device", "push_receipts", ["workspace_id", "device_id", "max_op_id"]
    )
    op.create_table(
        "sync_epochs", sa.Column("epoch", sa.BigInteger(), primary_key=True, autoincrement=False)
    )


def downgrade() -> None:
    op.drop_table("sync_epochs")
    op.drop_table("push_receipts")
    op.drop_table("purged_records")
    op.drop_table("records")
