"""Finds and terminates connections to the test database."""

from sqlalchemy import text

from tests.sync.polling import wait_until


def wait_for_backend(engine, condition):
    """Return the process id of the connection whose pg_stat_activity row meets `condition`."""
    query = text(
        f"SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND {condition}"
    )

    def find_backend():
        with engine.connect() as connection:
            return connection.scalar(query)

    return wait_until(find_backend)


def terminate_backend(engine, process_id):
    with engine.connect() as connection:
        connection.execute(text("SELECT pg_terminate_backend(:id, 5000)"), {"id": process_id})
