import pytest

from tests.sync.device import Device
from tests.sync.ops import build_create


@pytest.fixture
def populated_workspace(client, owner, workspace):
    Device(client, owner, workspace).push_ops(
        build_create("stage", "lead", order=0),
        build_create("stage", "proposal", order=1),
        build_create("stage", "closing", order=2),
        build_create("tag", "vip"),
        build_create("tag", "retail"),
        build_create("contact", "dana"),
    )
    return workspace


@pytest.fixture
def owner_device(client, owner, populated_workspace):
    device = Device(client, owner, populated_workspace)
    device.pull_records()
    return device


@pytest.fixture
def member_device(client, member, populated_workspace):
    device = Device(client, member, populated_workspace)
    device.pull_records()
    return device


@pytest.fixture
def new_device(client, owner, populated_workspace):
    return Device(client, owner, populated_workspace)


@pytest.fixture
def two_record_pages(monkeypatch):
    monkeypatch.setattr("pinroute.sync.pull.MAX_PAGE_RECORD_COUNT", 2)
