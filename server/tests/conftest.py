import os

import pytest
from fastapi.testclient import TestClient

from dev.database import add_database_suffix, drop_database, prepare_database
from dev.fake_geocoder import FakeGeocoder
from dev.fake_router import FakeRouter
from dev.settings import DevSettings
from pinroute.app import create_app
from pinroute.settings import Settings


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this test run, on the server that DATABASE_URL names."""
    url = add_database_suffix(DevSettings().database_url, f"test_{os.getpid()}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, redis_url="memory://")


@pytest.fixture
def app(settings):
    return create_app(settings, FakeGeocoder(), FakeRouter())


@pytest.fixture
def client(app):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def anyio_backend():
    return "asyncio"
