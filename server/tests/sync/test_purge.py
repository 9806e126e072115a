from datetime import timedelta

import pytest
from sqlmodel import update

from pinroute.sync.models import StoredRecord
from pinroute.sync.purge import purge_expired_tombstones
from tests.sync.ops import build_create, build_delete, build_edit, build_stops


@pytest.fixture
def purge_after_days(session, workspace):
    def purge_tombstones(day_count):
        session.exec(
            update(StoredRecord)
            .filter_by(workspace_id=workspace.id)
            .values(tombstoned_at=StoredRecord.tombstoned_at - timedelta(days=day_count))
        )
        return purge_expired_tombstones(session)

    return purge_tombstones


@pytest.mark.parametrize(("day_count", "expected_ids"), [(29, ["dana"]), (31, [])])
def test_tombstone_is_kept_for_30_days_after_it_arrives(
    owner_device, new_device, purge_after_days, day_count, expected_ids
):
    owner_device.push_ops(build_delete("contact", "dana"))

    purge_after_days(day_count)

    assert list(new_device.pull_records()["contact"]) == expected_ids


def test_restored_record_is_not_purged(owner_device, purge_after_days):
    owner_device.push_ops(build_delete("contact", "dana"))
    owner_device.push_ops(build_edit("contact", "dana", minute=2, deleted=False))

    assert purge_after_days(31) == 0


def test_contact_is_purged_with_its_records(owner_device, new_device, purge_after_days):
    owner_device.push_ops(
        build_create("deal", "fleet"),
        build_create("activity", "call"),
        build_create("route", "monday", stops=build_stops("dana")),
        build_delete("contact", "dana"),
    )

    assert purge_after_days(31) == 3

    records = new_device.pull_records()
    assert records["deal"] == records["activity"] == {}
    assert records["route"]["monday"]["stops"] == []


def test_activity_of_a_purged_deal_stays_on_its_contact(owner_device, purge_after_days):
    owner_device.push_ops(
        build_create("deal", "fleet"),
        build_create("activity", "call", dealId="fleet"),
        build_delete("deal", "fleet"),
    )

    purge_after_days(31)

    assert owner_device.pull_record("activity", "call")["dealId"] is None


def test_cursor_that_saw_the_tombstone_stays_valid(owner_device, purge_after_days):
    owner_device.push_ops(build_delete("contact", "dana"))

    purge_after_days(31)

    assert owner_device.sync_page()["reset"] is None


def test_expired_cursor_applies_its_ops_and_starts_a_full_pull(
    owner_device, member_device, purge_after_days
):
    owner_device.push_ops(build_delete("contact", "dana"))
    purge_after_days(31)

    page = member_device.sync_page(build_create("contact", "lee"))

    assert page["reset"] == "cursor_expired"
    assert [contact["id"] for contact in page["changes"]["contacts"]] == ["lee"]
    assert len(page["changes"]["stages"]) == 3


@pytest.mark.parametrize(
    "op",
    [
        build_create("contact", "dana"),
        build_edit("contact", "dana", minute=2, deleted=False),
        build_create("activity", "call"),
    ],
)
def test_late_op_does_not_restore_a_purged_contact(owner_device, purge_after_days, op):
    owner_device.push_ops(build_delete("contact", "dana"))
    purge_after_days(31)

    assert owner_device.get_rejection_code(op) == "record_purged"


def test_deal_for_a_purged_stage_and_tag_is_kept(owner_device, member_device, purge_after_days):
    owner_device.push_ops(build_delete("stage", "lead"), build_delete("tag", "vip"))
    purge_after_days(31)

    member_device.push_ops(build_create("deal", "fleet", stageId="lead", tagIds=["vip"]))

    deal = member_device.records["deal"]["fleet"]
    assert (deal["stageId"], deal["tagIds"]) == ("proposal", [])


@pytest.mark.usefixtures("two_record_pages")
def test_earlier_purge_does_not_restart_a_paged_pull(owner_device, new_device, purge_after_days):
    owner_device.push_ops(build_delete("contact", "dana"))
    purge_after_days(31)

    pages = [new_device.sync_page() for _ in range(3)]

    assert [page["reset"] for page in pages] == [None, None, None]
    assert pages[-1]["hasMore"] is False


@pytest.mark.usefixtures("two_record_pages")
def test_purge_during_a_paged_pull_restarts_it(owner_device, new_device, purge_after_days):
    new_device.sync_page()
    owner_device.push_ops(build_delete("stage", "lead"))
    purge_after_days(31)

    assert list(new_device.pull_records()["stage"]) == ["proposal", "closing"]
