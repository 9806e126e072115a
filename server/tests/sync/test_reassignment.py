import pytest

from pinroute.sync.reassignment import reassign_records
from tests.sync.ops import build_create


@pytest.fixture
def reassigned_records(session, workspace, owner, member, owner_device, member_device):
    member_device.push_ops(
        build_create("contact", "lee"),
        build_create("deal", "fleet"),
        build_create("activity", "call"),
        build_create("route", "planned", status="planned"),
        build_create("route", "done", status="done"),
    )
    owner_device.pull_records()
    reassign_records(session, workspace.id, member.id, owner.id)
    session.commit()
    return owner_device.pull_records()


def test_reassigns_contacts_deals_and_unfinished_routes(reassigned_records, owner):
    assert reassigned_records["contact"]["lee"]["ownerId"] == str(owner.id)
    assert reassigned_records["deal"]["fleet"]["ownerId"] == str(owner.id)
    assert reassigned_records["route"]["planned"]["ownerId"] == str(owner.id)


def test_keeps_finished_routes_and_activities(reassigned_records, member):
    assert reassigned_records["route"]["done"]["ownerId"] == str(member.id)
    assert reassigned_records["activity"]["call"]["authorId"] == str(member.id)
