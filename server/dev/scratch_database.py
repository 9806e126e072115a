"""Commands with which the app's sync tests change the scratch database of a running dev server."""

import argparse
import sys
import time
from importlib import import_module

from sqlalchemy import Connection, MetaData, Table, text
from sqlmodel import Session

from dev.database import add_database_suffix
from dev.settings import DevSettings
from pinroute.clock import get_current_time
from pinroute.database import create_database_engine
from pinroute.sync.epochs import start_new_epoch
from pinroute.sync.purge import TOMBSTONE_RETENTION, purge_expired_tombstones

POLL_INTERVAL_SECONDS = 0.02

BLOCKED_BACKEND_QUERY = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def list_tables(connection: Connection) -> list[Table]:
    """Return each table after the tables that it references."""
    metadata = MetaData()
    metadata.reflect(connection)
    return metadata.sorted_tables


def back_up_tables(session: Session) -> None:
    connection = session.connection()
    connection.execute(text("DROP SCHEMA IF EXISTS backup CASCADE"))
    connection.execute(text("CREATE SCHEMA backup"))
    for table in list_tables(connection):
        connection.execute(text(f"CREATE TABLE backup.{table} AS TABLE {table}"))
    session.commit()


def restore_tables(session: Session) -> None:
    connection = session.connection()
    for table in reversed(list_tables(connection)):
        connection.execute(table.delete())
    for table in list_tables(connection):
        connection.execute(text(f"INSERT INTO {table} TABLE backup.{table}"))
    start_new_epoch(session)


def purge_all_tombstones(session: Session) -> None:
    # Flushing a workspace resolves its foreign key to the users table.
    import_module("pinroute.auth.models")
    purge_expired_tombstones(session, get_current_time() + TOMBSTONE_RETENTION)


def block_next_push(session: Session) -> None:
    """Hold a push between its writes and its commit, and drop its connection when stdin ends."""
    connection = session.connection()
    connection.execute(text("LOCK TABLE push_receipts IN EXCLUSIVE MODE"))
    print("locked", flush=True)
    while (backend_pid := connection.scalar(BLOCKED_BACKEND_QUERY)) is None:
        time.sleep(POLL_INTERVAL_SECONDS)
    print("blocked", flush=True)
    sys.stdin.read()
    connection.execute(text("SELECT pg_terminate_backend(:pid, 10000)"), {"pid": backend_pid})


COMMANDS = {
    "back-up": back_up_tables,
    "restore": restore_tables,
    "purge-tombstones": purge_all_tombstones,
    "block-next-push": block_next_push,
}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("suffix", help="the dev server's --scratch-database value")
    parser.add_argument("command", choices=COMMANDS)
    arguments = parser.parse_args()
    database_url = add_database_suffix(DevSettings().database_url, arguments.suffix)
    engine = create_database_engine(database_url)
    with Session(engine) as session:
        COMMANDS[arguments.command](session)
    engine.dispose()


if __name__ == "__main__":
    main()
