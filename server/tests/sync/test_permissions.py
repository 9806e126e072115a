from dataclasses import replace
from uuid import uuid4

import pytest

from tests.sync.device import Device
from tests.sync.ops import build_create, build_delete, build_edit


def test_invalid_token_is_refused(client, owner, workspace):
    device = Device(client, replace(owner, access_token="invalid"), workspace)

    assert device.send_request().status_code == 401


@pytest.mark.parametrize("ops", [[], [build_create("contact", "lee")]], ids=["pull", "push"])
@pytest.mark.parametrize(
    ("account_name", "expected_code"),
    [("outsider", "not_a_member"), ("removed_member", "membership_ended")],
)
def test_non_member_is_refused(request, client, workspace, account_name, expected_code, ops):
    response = Device(client, request.getfixturevalue(account_name), workspace).send_request(*ops)

    assert (response.status_code, response.json()["code"]) == (403, expected_code)


def test_unknown_workspace_does_not_end_the_membership(new_device):
    new_device.workspace_id = str(uuid4())

    assert new_device.send_request().json()["code"] == "not_a_member"


def test_same_id_in_another_workspace_is_another_record(
    client, owner_device, outsider, other_workspace
):
    Device(client, outsider, other_workspace).push_ops(
        build_create("contact", "dana", minute=1, firstName="Other")
    )

    assert owner_device.pull_record("contact", "dana")["firstName"] == "Dana"


@pytest.mark.parametrize(
    "op",
    [
        build_create("stage", "new"),
        build_edit("stage", "lead", name="Prospect"),
        build_delete("stage", "lead"),
    ],
)
def test_member_cannot_change_stages(member_device, op):
    assert member_device.get_rejection_code(op) == "owner_required"


@pytest.mark.parametrize(
    "op", [build_edit("route", "monday", status="done"), build_delete("route", "monday")]
)
def test_only_its_owner_changes_a_route(owner_device, member_device, op):
    member_device.push_ops(build_create("route", "monday"))

    assert owner_device.get_rejection_code(op) == "route_owner_required"


@pytest.mark.parametrize(("entity", "field"), [("activity", "authorId"), ("route", "ownerId")])
def test_create_cannot_name_another_creator(owner, member, member_device, entity, field):
    member_device.push_ops(build_create(entity, "new", **{field: str(owner.id)}))

    assert member_device.records[entity]["new"][field] == str(member.id)


def test_edit_cannot_change_the_author(owner, member, owner_device, member_device):
    owner_device.push_ops(build_create("activity", "call"))

    member_device.push_ops(build_edit("activity", "call", authorId=str(member.id)))

    assert member_device.records["activity"]["call"]["authorId"] == str(owner.id)
