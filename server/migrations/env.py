"""Runs migrations against DATABASE_URL, or the `database_url` attribute of the Alembic config."""

from alembic import context
from sqlmodel import SQLModel

import pinroute.app  # noqa: F401  (imports every table model into SQLModel.metadata)
from pinroute.database import create_database_engine
from pinroute.settings import DatabaseSettings

engine = create_database_engine(
    context.config.attributes.get("database_url") or DatabaseSettings().database_url
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
