"""Runs the production worker against PostgreSQL, Redis (REDIS_URL) and a local SMTP listener."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from redis import Redis

from dev.database import add_database_suffix, drop_database, prepare_database
from dev.settings import RELAXED_RATE_LIMIT, DevSettings
from pinroute.main import create_production_app
from tests.smtp_listener import SENDER, run_smtp_listener

SERVER_DIRECTORY = Path(__file__).parent.parent
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


@pytest.fixture
def database_url():
    url = add_database_suffix(DevSettings().database_url, f"integration_{os.getpid()}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def queue_name():
    """A queue of this test, so that no other worker on the same Redis takes its messages."""
    name = f"pinroute-integration-{uuid4().hex}"
    with Redis.from_url(REDIS_URL) as redis:
        redis.ping()
        yield name
        for key in redis.scan_iter(f"*{name}*"):
            redis.delete(key)


@pytest.fixture(autouse=True)
def _set_environment(monkeypatch, database_url, queue_name, free_tcp_port):
    environment = {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "TASK_QUEUE_NAME": queue_name,
        "JWT_SECRET": uuid4().hex,
        "GEOCODER_URL": "http://nominatim.test",
        "ROUTER_URL": "http://osrm.test",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(free_tcp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": SENDER,
        "MAIL_OUTBOX_POLL_SECONDS": "1",
        # Counters in Redis outlive a test run.
        "REGISTER_RATE_LIMIT": RELAXED_RATE_LIMIT,
        "RESET_RATE_LIMIT": RELAXED_RATE_LIMIT,
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def client():
    with TestClient(create_production_app()) as test_client:
        yield test_client


@pytest.fixture
def inbox(free_tcp_port):
    with run_smtp_listener(free_tcp_port) as smtp_inbox:
        yield smtp_inbox


@pytest.fixture
def worker_log_path(tmp_path):
    return tmp_path / "worker.log"


@pytest.fixture
def worker(worker_log_path):
    with run_celery(["worker", "--concurrency=1", "--without-mingle"], worker_log_path):
        yield


@pytest.fixture
def scheduler(tmp_path):
    with run_celery(["beat", f"--schedule={tmp_path / 'schedule'}"], tmp_path / "beat.log"):
        yield


@contextmanager
def run_celery(arguments, log_path):
    command = [sys.executable, "-m", "celery", "--app=pinroute.worker", *arguments]
    with subprocess.Popen(
        [*command, "--loglevel=DEBUG", f"--logfile={log_path}"], cwd=SERVER_DIRECTORY
    ) as process:
        try:
            yield
        finally:
            process.terminate()
