"""Devices return what the server lost when its database was restored from a backup."""

from copy import deepcopy

import pytest
from sqlmodel import delete, insert, select, update

from pinroute.sync import start_epoch
from pinroute.sync.epochs import start_new_epoch
from pinroute.sync.models import PushReceipt, StoredRecord
from pinroute.workspaces.models import Workspace
from tests.sync.ops import build_create, build_delete, build_edit

COPY_ORDER = ["tag", "stage", "contact", "deal", "activity", "route"]


@pytest.fixture
def restore_backup(session, populated_workspace):
    """Back up the workspace now, and return a function that restores it."""
    workspace = populated_workspace
    session.refresh(workspace)
    revision = workspace.revision
    query = select(StoredRecord).filter_by(workspace_id=workspace.id)
    rows = [row.model_dump() for row in session.exec(query)]

    def restore_rows(*, starts_epoch=True):
        for table in (StoredRecord, PushReceipt):
            session.exec(delete(table).filter_by(workspace_id=workspace.id))
        session.exec(insert(StoredRecord).values(rows))
        session.exec(update(Workspace).filter_by(id=workspace.id).values(revision=revision))
        session.commit()
        if starts_epoch:
            start_new_epoch(session)

    return restore_rows


@pytest.fixture(params=[1, -1], ids=["owner first", "member first"])
def recover_workspace(request, restore_backup, owner_device, member_device, new_device):
    def recover_records(pending_member_ops=()):
        restore_backup()
        for device in [owner_device, member_device][:: request.param]:
            resend_records(device, pending_member_ops if device is member_device else ())
        return new_device.pull_records()

    return recover_records


def resend_records(device, pending_ops):
    for op in pending_ops:
        local_changes = op["payload"] | {"updatedAt": op["updatedAt"]}
        device.records[op["entity"]][op["entityId"]] |= local_changes
    copies = [
        build_edit(entity, record["id"], **record, previousCursor=device.cursor)
        | {"updatedAt": record["updatedAt"]}
        for entity in COPY_ORDER
        for record in device.records[entity].values()
    ]
    assert device.sync_page(*pending_ops)["reset"] == "database_restored"
    device.push_ops(*copies, *pending_ops)


def test_command_makes_devices_resend_before_their_ops_apply(
    owner_device, database_url, monkeypatch
):
    monkeypatch.setenv("DATABASE_URL", database_url)
    start_epoch.main()

    page = owner_device.sync_page(build_create("contact", "lee"))

    assert (page["reset"], page["results"], page["hasMore"]) == ("database_restored", [], True)
    assert "lee" not in owner_device.pull_records()["contact"]


def test_cursor_ahead_of_the_workspace_reveals_a_restore(restore_backup, owner_device):
    owner_device.push_ops(build_create("contact", "lee"))

    restore_backup(starts_epoch=False)

    assert owner_device.sync_page()["reset"] == "database_restored"


def test_stale_device_undoes_nothing(recover_workspace, owner_device):
    owner_device.push_ops(
        build_edit("contact", "dana", company="Acme", addedTagIds=["vip"]),
        build_edit("contact", "dana", lat=10, lng=20, geocodeStatus="manual"),
        build_create("deal", "fleet", status="won"),
        build_create("contact", "lee", address={"city": "Oakland"}, lat=1, lng=2),
        build_delete("contact", "lee", minute=2),
        build_delete("tag", "retail"),
    )
    expected_records = deepcopy(owner_device.pull_records())

    assert recover_workspace() == expected_records


def test_late_edit_survives_a_copy_with_the_same_time(
    recover_workspace, owner_device, member_device
):
    owner_device.push_ops(build_edit("contact", "dana", minute=2, company="Acme"))
    member_device.push_ops(build_edit("contact", "dana", minute=1, lastName="Okoro"))

    contact = recover_workspace()["contact"]["dana"]

    assert (contact["company"], contact["lastName"]) == ("Acme", "Okoro")


def test_reverted_edit_stays_reverted(recover_workspace, owner_device, member_device):
    member_device.push_ops(build_edit("contact", "dana", minute=1, company="Acme"))
    owner_device.push_ops(build_edit("contact", "dana", minute=2, company=None))

    assert recover_workspace()["contact"]["dana"]["company"] is None


@pytest.mark.parametrize("minute", [1, 3])
@pytest.mark.parametrize("contact_id", ["dana", "lee"], ids=["in backup", "not in backup"])
def test_pending_and_lost_edits_to_different_fields_both_survive(
    recover_workspace, owner_device, member_device, contact_id, minute
):
    member_device.push_ops(build_create("contact", "lee"))
    owner_device.push_ops(build_edit("contact", contact_id, minute=2, company="Acme"))

    pending_op = build_edit("contact", contact_id, minute, lastName="Okoro")
    contact = recover_workspace([pending_op])["contact"][contact_id]

    assert (contact["company"], contact["lastName"]) == ("Acme", "Okoro")


@pytest.mark.parametrize(("minute", "expected_company"), [(1, "Lost"), (3, "Pending")])
def test_later_of_pending_and_lost_edit_wins(
    recover_workspace, owner_device, minute, expected_company
):
    owner_device.push_ops(build_edit("contact", "dana", minute=2, company="Lost"))

    records = recover_workspace([build_edit("contact", "dana", minute, company="Pending")])

    assert records["contact"]["dana"]["company"] == expected_company


def test_activities_keep_their_authors(
    recover_workspace, owner, member, owner_device, member_device
):
    owner_device.push_ops(build_create("activity", "call"))
    member_device.push_ops(build_create("activity", "visit"))
    owner_device.pull_records()

    activities = recover_workspace()["activity"]

    assert activities["call"]["authorId"] == str(owner.id)
    assert activities["visit"]["authorId"] == str(member.id)


def test_deal_returns_to_a_stage_that_the_backup_lacks(
    recover_workspace, owner_device, member_device
):
    owner_device.push_ops(build_create("stage", "demo", order=3))
    member_device.push_ops(build_create("deal", "fleet", stageId="demo"))

    assert recover_workspace()["deal"]["fleet"]["stageId"] == "demo"


@pytest.mark.parametrize("entity", ["stage", "activity", "route"])
def test_copy_gives_a_member_no_further_permission(
    restore_backup, owner_device, member_device, new_device, entity
):
    owner_device.push_ops(build_create(entity, "lost"))
    member_device.pull_records()
    restore_backup()

    resend_records(member_device, [])

    assert "lost" not in new_device.pull_records()[entity]


def test_restart_pull_still_detects_restore(restore_backup, owner_device):
    restore_backup()

    assert owner_device.sync_page(restartPull=True)["reset"] == "database_restored"
