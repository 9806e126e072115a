import pytest

from tests.photos.uploads import add_visit
from tests.sync.device import Device


@pytest.fixture
def device(client, owner, workspace):
    owner_device = Device(client, owner, workspace)
    add_visit(owner_device)
    return owner_device


@pytest.fixture
def member_device(client, member, workspace):
    return Device(client, member, workspace)
