from concurrent.futures import ThreadPoolExecutor

import pytest

from pinroute.sync.access import SyncAccess
from pinroute.sync.epochs import get_current_epoch
from pinroute.sync.push import push_ops
from pinroute.sync.schemas import SyncRequest
from pinroute.workspaces.access import require_membership
from tests.sync.backends import terminate_backend, wait_for_backend
from tests.sync.ops import build_create

IS_BLOCKED = "wait_event_type = 'Lock'"


@pytest.fixture
def uncommitted_push(session, owner, populated_workspace):
    """A second connection that has created a contact and holds the workspace's lock."""
    request = SyncRequest(
        workspace_id=populated_workspace.id, device_id="slow", ops=[build_create("contact", "slow")]
    )
    workspace = require_membership(session, populated_workspace.id, owner.id, lock=True)
    push_ops(session, SyncAccess(owner.id, workspace, get_current_epoch(session)), request, None)
    yield session
    session.rollback()


@pytest.fixture
def executor():
    with ThreadPoolExecutor() as thread_pool:
        yield thread_pool


def test_push_that_commits_after_a_pull_is_delivered(owner_device, uncommitted_push):
    assert "slow" not in owner_device.pull_records()["contact"]

    uncommitted_push.commit()

    assert "slow" in owner_device.pull_records()["contact"]


def test_later_push_cannot_commit_before_an_earlier_one(
    engine, executor, owner_device, member_device, uncommitted_push
):
    fast_push = executor.submit(member_device.push_ops, build_create("contact", "fast"))
    wait_for_backend(engine, IS_BLOCKED)
    owner_device.pull_records()

    uncommitted_push.commit()
    fast_push.result()

    assert list(owner_device.pull_records()["contact"]) == ["dana", "slow", "fast"]


def test_push_succeeds_when_retried_after_a_dropped_connection(
    engine, executor, owner_device, uncommitted_push
):
    op = build_create("contact", "lee")
    interrupted_push = executor.submit(owner_device.send_request, op)
    terminate_backend(engine, wait_for_backend(engine, IS_BLOCKED))
    uncommitted_push.rollback()

    assert interrupted_push.result().status_code == 503
    owner_device.push_ops(op)
    assert "lee" in owner_device.records["contact"]
