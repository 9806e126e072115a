"""Creates, migrates and drops the databases of the dev entry and the tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text

from pinroute.database import create_database_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def prepare_database(database_url: str) -> None:
    """Create the database at `database_url` unless it exists, and apply every migration."""
    with connect_to_maintenance_database(database_url) as connection:
        existing_names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if make_url(database_url).database not in existing_names:
            name = quote_database_name(connection, database_url)
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


def drop_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        name = quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(make_url(database_url).set(database="postgres"))
    with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        yield connection
    engine.dispose()
