"""Migrates a database that was filled at revision 0002, which has no photos."""

import os

import pytest
from alembic import command
from alembic.config import Config

from dev.database import ALEMBIC_CONFIG_PATH, add_database_suffix, drop_database, prepare_database
from dev.settings import DevSettings
from pinroute.database import create_database_engine
from tests.photos.uploads import JPEG, add_uploaded_photo, download_photo
from tests.sync.device import Device
from tests.sync.ops import build_create, build_delete, build_edit, build_stops


@pytest.fixture
def database_url():
    url = add_database_suffix(DevSettings().database_url, f"migration_{os.getpid()}")
    prepare_database(url)
    command.downgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": url}), "0002")
    yield url
    drop_database(url)


@pytest.fixture
def engine(database_url):
    database_engine = create_database_engine(database_url)
    yield database_engine
    database_engine.dispose()


@pytest.fixture
def records_before_migration(device, database_url):
    device.push_ops(
        build_create("stage", "lead"),
        build_create("tag", "vip"),
        build_create("deal", "fleet", tagIds=["vip"]),
        build_create("route", "monday", stops=build_stops("dana")),
        build_create("contact", "tom"),
        build_delete("contact", "tom"),
    )
    records = device.pull_records()
    prepare_database(database_url)
    return records


def test_migration_keeps_every_record(client, owner, workspace, records_before_migration):
    assert Device(client, owner, workspace).pull_records() == records_before_migration


@pytest.mark.usefixtures("records_before_migration")
def test_pending_op_is_applied_with_a_cursor_from_before_the_migration(device):
    page = device.sync_page(build_edit("contact", "dana", company="Harbor Tools"))

    assert page["reset"] is None
    assert [contact["company"] for contact in page["changes"]["contacts"]] == ["Harbor Tools"]


@pytest.mark.usefixtures("records_before_migration")
def test_activity_from_before_the_migration_accepts_a_photo(device):
    assert download_photo(device, add_uploaded_photo(device)).content == JPEG
