import pytest

from tests.sync.device import Device
from tests.sync.ops import build_create, build_delete, build_edit, build_stops


@pytest.mark.parametrize(
    "op",
    [
        build_create("deal", "new", contactId="foreign"),
        build_create("deal", "new", stageId="foreign"),
        build_create("activity", "new", contactId="foreign"),
        build_create("activity", "new", dealId="foreign"),
        build_create("route", "new", stops=build_stops("foreign")),
        build_edit("contact", "dana", addedTagIds=["foreign"]),
    ],
)
def test_id_from_another_workspace_is_rejected(client, new_device, outsider, other_workspace, op):
    Device(client, outsider, other_workspace).push_ops(
        *(build_create(entity, "foreign") for entity in ("contact", "stage", "tag")),
        build_create("deal", "foreign", contactId="foreign", stageId="foreign"),
    )

    assert new_device.get_rejection_code(op) == "invalid_reference"


def test_deal_for_a_deleted_stage_moves_to_the_first_stage(owner_device, member_device):
    owner_device.push_ops(build_delete("stage", "lead"))

    member_device.push_ops(build_create("deal", "fleet", stageId="lead"))

    assert member_device.records["deal"]["fleet"]["stageId"] == "proposal"


@pytest.mark.parametrize("entity", ["deal", "activity"])
def test_record_for_a_deleted_contact_is_kept(owner_device, member_device, entity):
    owner_device.push_ops(build_delete("contact", "dana"))

    member_device.push_ops(build_create(entity, "new"))

    assert owner_device.pull_record(entity, "new")["contactId"] == "dana"


def test_restored_contact_is_sent_with_its_records(owner_device):
    owner_device.push_ops(build_create("deal", "fleet"), build_delete("contact", "dana"))

    page = owner_device.sync_page(build_edit("contact", "dana", minute=2, deleted=False))

    assert [(deal["id"], deal["deleted"]) for deal in page["changes"]["deals"]] == [
        ("fleet", False)
    ]


def test_contact_can_be_assigned_to_a_member(owner_device, member):
    owner_device.push_ops(build_edit("contact", "dana", ownerId=str(member.id)))

    assert owner_device.records["contact"]["dana"]["ownerId"] == str(member.id)


def test_assignment_to_a_former_member_keeps_the_rest(member_device, owner, removed_member):
    member_device.push_ops(
        build_edit("contact", "dana", company="Acme", ownerId=str(removed_member.id))
    )

    contact = member_device.records["contact"]["dana"]
    assert (contact["company"], contact["ownerId"]) == ("Acme", str(owner.id))


def test_create_for_a_former_member_is_assigned_to_its_sender(
    member_device, member, removed_member
):
    member_device.push_ops(build_create("deal", "fleet", ownerId=str(removed_member.id)))

    assert member_device.records["deal"]["fleet"]["ownerId"] == str(member.id)
