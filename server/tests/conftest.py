"""Tests share one database and stay independent by creating their own users and workspaces."""

import os
import socket

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from dev.console_mailer import ConsoleMailer
from dev.database import add_database_suffix, drop_database, prepare_database
from dev.fake_geocoder import FakeGeocoder
from dev.fake_router import FakeRouter
from dev.settings import DevSettings
from pinroute.app import create_app
from pinroute.database import create_database_engine
from pinroute.settings import Settings
from pinroute.workspaces.models import EndedMembership
from tests.factories import add_member, create_account, create_workspace


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this test run, on the server that DATABASE_URL names."""
    url = add_database_suffix(DevSettings().database_url, f"test_{os.getpid()}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    database_engine = create_database_engine(database_url)
    yield database_engine
    database_engine.dispose()


@pytest.fixture
def session(engine):
    with Session(engine, expire_on_commit=False) as database_session:
        yield database_session


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url, redis_url="memory://", jwt_secret="s" * 32, bcrypt_rounds=4
    )


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def app(settings, mailer):
    test_app = create_app(settings, FakeGeocoder(), FakeRouter(), mailer)
    test_app.state.celery_app.conf.task_always_eager = True
    return test_app


@pytest.fixture
def client(app):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def unresponsive_port():
    """A loopback port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield server.getsockname()[1]


@pytest.fixture
def owner(session, settings):
    return create_account(session, settings, "Olivia Owner")


@pytest.fixture
def workspace(session, owner):
    return create_workspace(session, owner)


@pytest.fixture
def member(session, settings, workspace):
    account = create_account(session, settings, "Max Member")
    add_member(session, workspace, account)
    return account


@pytest.fixture
def removed_member(session, settings, workspace):
    account = create_account(session, settings, "Rita Removed")
    session.add(
        EndedMembership(
            workspace_id=workspace.id, user_id=account.id, user_name=account.name, reason="removed"
        )
    )
    session.commit()
    return account


@pytest.fixture
def outsider(session, settings):
    return create_account(session, settings, "Oscar Outsider")


@pytest.fixture
def other_workspace(session, outsider):
    return create_workspace(session, outsider)
