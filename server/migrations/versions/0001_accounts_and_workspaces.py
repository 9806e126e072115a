"""Create the tables of accounts and workspaces."""

import sqlalchemy as sa
from alembic import op

revision: str = "0001"
down_revision: str | None = None

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    create_account_tables()
    create_workspace_tables()


def downgrade() -> None:
    op.drop_table("ended_memberships")
    op.drop_table("members")
    op.drop_table("workspaces")
    op.drop_table("device_sessions")
    op.drop_table("users")


def create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.String, nullable=False, unique=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("language", sa.String, nullable=False),
        sa.Column("password_hash", sa.String, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("refresh_token_hash", sa.String, nullable=False, unique=True),
        sa.Column("previous_refresh_token_hash", sa.String, unique=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )


def create_workspace_tables() -> None:
    op.create_table(
        "workspaces",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("owner_id", sa.Uuid, nullable=False, index=True),
        sa.Column("currency", sa.String, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("purged_revision", sa.BigInteger, nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"]),
    )
    op.create_table(
        "members",
        sa.Column("workspace_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, primary_key=True, index=True),
        sa.Column("joined_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
    )
    op.create_table(
        "ended_memberships",
        sa.Column("workspace_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, primary_key=True, index=True),
        sa.Column("user_name", sa.String, nullable=False),
        sa.Column("reason", sa.String, nullable=False),
        sa.Column("ended_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
