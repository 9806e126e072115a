from datetime import timedelta

import pytest
from sqlmodel import select, update

from pinroute.photos.models import PhotoFile
from pinroute.sync.models import StoredRecord
from pinroute.sync.purge import purge_expired_tombstones
from tests.photos.uploads import add_photo_record, add_uploaded_photo
from tests.sync.ops import build_create, build_delete, build_edit

PARENT_KEYS = [("activity", "visit"), ("contact", "dana")]


def purge_tombstones(session, workspace):
    session.exec(
        update(StoredRecord)
        .filter_by(workspace_id=workspace.id)
        .values(tombstoned_at=StoredRecord.tombstoned_at - timedelta(days=31))
    )
    purge_expired_tombstones(session)


def list_file_ids(session, workspace):
    return session.exec(select(PhotoFile.photo_id).filter_by(workspace_id=workspace.id)).all()


def test_create_cannot_set_is_uploaded(device):
    photo_id = add_photo_record(device, isUploaded=True)

    assert device.pull_record("photo", photo_id)["isUploaded"] is False


@pytest.mark.parametrize(("field", "value"), [("isUploaded", False), ("activityId", "meeting")])
def test_edit_cannot_change_a_photo(device, field, value):
    photo_id = add_uploaded_photo(device)

    device.push_ops(
        build_create("activity", "meeting"), build_edit("photo", photo_id, **{field: value})
    )

    assert device.pull_record("photo", photo_id)[field] != value


def test_photo_of_an_unknown_activity_is_rejected(device):
    op = build_create("photo", "shelf", activityId="unknown")

    assert device.get_rejection_code(op) == "invalid_reference"


def test_photo_of_a_purged_activity_is_rejected(device, session, workspace):
    device.push_ops(build_delete("activity", "visit"))
    purge_tombstones(session, workspace)

    assert device.get_rejection_code(build_create("photo", "shelf")) == "record_purged"


def test_purge_removes_only_the_deleted_photo(device, session, workspace):
    remaining_id = add_uploaded_photo(device)
    device.push_ops(build_delete("photo", add_uploaded_photo(device)))

    purge_tombstones(session, workspace)

    assert list_file_ids(session, workspace) == [remaining_id]


@pytest.mark.parametrize("parent_key", PARENT_KEYS)
def test_photo_is_purged_with_its_parent(device, member_device, session, workspace, parent_key):
    add_uploaded_photo(device)
    device.push_ops(build_delete(*parent_key))

    purge_tombstones(session, workspace)

    assert member_device.pull_records()["photo"] == {}
    assert list_file_ids(session, workspace) == []


@pytest.mark.parametrize("parent_key", PARENT_KEYS)
def test_photo_is_sent_again_when_its_parent_is_restored(device, parent_key):
    photo_id = add_uploaded_photo(device)
    device.push_ops(build_delete(*parent_key))

    page = device.sync_page(build_edit(*parent_key, minute=2, deleted=False))

    assert [photo["id"] for photo in page["changes"]["photos"]] == [photo_id]


def test_photo_is_deleted_with_its_workspace(client, device, session, workspace, owner):
    add_uploaded_photo(device)

    client.delete(f"/workspaces/{workspace.id}", headers=owner.headers)

    assert list_file_ids(session, workspace) == []
