import json
import re

import pytest
from sqlmodel import select

from pinroute.sync.entities import ENTITIES
from pinroute.sync.models import StoredRecord
from pinroute.sync.schemas import SyncResponse
from tests.factories import add_member
from tests.sync.device import Device
from tests.sync.ops import build_create, build_delete, build_edit, build_stops


def list_ids(page):
    return [record["id"] for records in page["changes"].values() for record in records]


def test_response_has_exactly_the_fields_of_its_schema(new_device):
    page = new_device.sync_page(
        build_create("deal", "fleet"),
        build_create("activity", "call"),
        build_create("photo", "shelf", activityId="call"),
        build_create("route", "monday", stops=build_stops("dana")),
        build_edit("contact", "dana", address={"city": "Oakland"}),
        build_edit("tag", "vip", name=""),
    )

    assert all(page["changes"].values())
    assert SyncResponse.model_validate(page).model_dump(mode="json", by_alias=True) == page


@pytest.mark.parametrize(
    "name",
    [entity.record_model.__name__ for entity in ENTITIES.values()]
    + ["ContactAddress", "SavedRouteStop", "SyncChanges", "SyncResponse"],
)
def test_openapi_requires_every_response_field(app, name):
    schema = app.openapi()["components"]["schemas"][name]

    assert set(schema["required"]) == set(schema["properties"])


def test_response_carries_the_workspace_and_its_members(member_device):
    workspace = member_device.sync_page()["workspace"]

    assert [member["role"] for member in workspace["members"]] == ["owner", "member"]


def test_server_time_has_milliseconds(owner_device):
    server_time = owner_device.sync_page()["serverTime"]

    assert re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z", server_time)


def test_idle_sync_returns_no_record(owner_device):
    assert list_ids(owner_device.sync_page()) == []


def test_old_offline_edit_reaches_a_device_that_synced_since(owner_device, member_device):
    owner_device.push_ops(build_create("contact", "lee", minute=-10_000))

    assert list_ids(member_device.sync_page()) == ["lee"]


def test_new_member_receives_every_record(
    client, session, owner_device, workspace, outsider, other_workspace
):
    Device(client, outsider, other_workspace).push_ops(build_create("tag", "new", minute=24 * 60))
    add_member(session, workspace, outsider)

    assert Device(client, outsider, workspace).pull_records() == owner_device.records


def test_delete_reaches_every_device(owner_device, member_device, new_device):
    owner_device.push_ops(build_delete("contact", "dana"))

    for device in (owner_device, member_device, new_device):
        assert device.pull_record("contact", "dana")["deleted"] is True


@pytest.mark.usefixtures("two_record_pages")
def test_one_push_is_split_across_pages(new_device):
    pages = [new_device.sync_page() for _ in range(3)]

    assert [len(list_ids(page)) for page in pages] == [2, 2, 2]
    assert [page["hasMore"] for page in pages] == [True, True, False]
    assert len({record_id for page in pages for record_id in list_ids(page)}) == 6


def test_page_ends_with_the_record_that_reaches_the_byte_limit(new_device, monkeypatch):
    monkeypatch.setattr("pinroute.sync.pull.MAX_PAGE_BYTES", 1)

    page = new_device.sync_page()

    assert (list_ids(page), page["hasMore"]) == (["lead"], True)


@pytest.mark.usefixtures("two_record_pages")
def test_edit_during_a_paged_pull_is_delivered(owner_device, new_device):
    new_device.sync_page()
    owner_device.push_ops(build_edit("stage", "lead", name="Prospect"))

    assert new_device.pull_records() == owner_device.pull_records()


def test_record_stored_before_a_field_existed_is_served_whole(
    session, workspace, owner_device, new_device
):
    owner_device.push_ops(build_create("route", "monday", stops=build_stops("dana")))
    row = session.exec(select(StoredRecord).filter_by(workspace_id=workspace.id, id="monday")).one()
    document = json.loads(row.document)
    del document["returnToStart"], document["stops"][0]["status"]
    row.document, row.schema_checksum = json.dumps(document), 0
    session.commit()

    assert new_device.pull_record("route", "monday") == owner_device.records["route"]["monday"]


@pytest.mark.parametrize("cursor", ["", "yesterday", "0.1", f"0.{'9' * 30}.0.0", "0.0.0.\x00"])
def test_malformed_cursor_is_refused(owner_device, cursor):
    owner_device.cursor = cursor

    response = owner_device.send_request()

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


def test_restart_pull_returns_every_record_again(owner_device, new_device):
    page = owner_device.sync_page(restartPull=True)

    assert list_ids(page) == list_ids(new_device.sync_page())


@pytest.mark.usefixtures("two_record_pages")
def test_cursor_revision_reaches_revision_on_final_page(new_device):
    pages = [new_device.sync_page() for _ in range(3)]

    assert [page["revision"] - page["cursorRevision"] for page in pages] == [4, 2, 0]
