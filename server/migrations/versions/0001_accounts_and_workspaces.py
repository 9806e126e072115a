"""Create the tables of accounts, workspaces and their mail."""

import sqlalchemy as sa
from alembic import op

revision: str = "0001"
down_revision: str | None = None

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    create_account_tables()
    create_workspace_tables()
    create_mail_tables()


def downgrade() -> None:
    op.drop_table("invites")
    op.drop_table("password_resets")
    op.drop_table("mail_jobs")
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


def create_mail_tables() -> None:
    op.create_table(
        "mail_jobs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("kind", sa.String, nullable=False),
        sa.Column("status", sa.String, nullable=False, index=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "password_resets",
        sa.Column("email_hash", sa.String, primary_key=True),
        sa.Column("user_id", sa.Uuid, index=True),
        sa.Column("mail_job_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("code_hash", sa.String),
        sa.Column("failed_attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["mail_job_id"], ["mail_jobs.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("workspace_id", sa.Uuid, nullable=False, index=True),
        sa.Column("email", sa.String, nullable=False),
        sa.Column("language", sa.String, nullable=False),
        sa.Column("mail_job_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("code_hash", sa.String, unique=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("accepted_by", sa.Uuid),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["mail_job_id"], ["mail_jobs.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["accepted_by"], ["users.id"], ondelete="CASCADE"),
    )
