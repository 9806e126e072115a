import pytest

from tests.sync.ops import build_create, build_delete, build_edit


def push_edit(device, minute, **payload):
    device.push_ops(build_edit("contact", "dana", minute, **payload))


def pull_tag_ids(device):
    return device.pull_record("contact", "dana")["tagIds"]


@pytest.mark.parametrize("key", ["addedTagIds", "tagIds"])
def test_concurrent_additions_both_survive(owner_device, member_device, key):
    push_edit(owner_device, 1, **{key: ["vip"]})
    push_edit(member_device, 2, **{key: ["retail"]})

    assert pull_tag_ids(owner_device) == ["vip", "retail"]


def test_earlier_addition_does_not_undo_a_removal(owner_device, member_device):
    push_edit(owner_device, 2, removedTagIds=["vip"])
    push_edit(member_device, 1, addedTagIds=["vip"])

    assert pull_tag_ids(owner_device) == []


def test_list_removes_a_tag_that_the_device_pulled(owner_device, member_device):
    push_edit(owner_device, 1, addedTagIds=["vip"])
    member_device.pull_records()

    push_edit(member_device, 2, tagIds=[])

    assert pull_tag_ids(owner_device) == []


def test_list_removes_a_tag_that_the_device_added_offline(owner_device):
    owner_device.push_ops(
        build_edit("contact", "dana", 1, tagIds=["vip"]),
        build_edit("contact", "dana", 2, tagIds=[]),
    )

    assert pull_tag_ids(owner_device) == []


def test_list_does_not_return_a_tag_removed_meanwhile(owner_device, member_device):
    push_edit(member_device, 1, addedTagIds=["vip"])
    push_edit(owner_device, 2, removedTagIds=["vip"])

    push_edit(member_device, 3, tagIds=["vip", "retail"])

    assert pull_tag_ids(owner_device) == ["retail"]


def test_list_returns_a_tag_whose_removal_the_device_saw(owner_device, member_device):
    push_edit(member_device, 1, addedTagIds=["vip"])
    push_edit(owner_device, 2, removedTagIds=["vip"])
    member_device.pull_records()

    push_edit(member_device, 3, tagIds=["vip"])

    assert pull_tag_ids(owner_device) == ["vip"]


@pytest.mark.usefixtures("two_record_pages")
def test_list_keeps_a_tag_whose_record_is_on_a_later_page(owner_device, member_device):
    push_edit(owner_device, 1, addedTagIds=["vip"])
    owner_device.push_ops(build_create("contact", "lee"), build_create("contact", "kim"))
    push_edit(owner_device, 2, company="Acme")
    member_device.sync_page()

    push_edit(member_device, 3, tagIds=["retail"])

    assert pull_tag_ids(owner_device) == ["vip", "retail"]


def test_deleted_tag_leaves_every_record(owner_device):
    push_edit(owner_device, 1, addedTagIds=["vip", "retail"])
    owner_device.push_ops(build_create("deal", "fleet", tagIds=["vip"]))

    owner_device.push_ops(build_delete("tag", "vip"))

    assert pull_tag_ids(owner_device) == ["retail"]
    assert owner_device.records["deal"]["fleet"]["tagIds"] == []


def test_edit_that_names_a_deleted_tag_keeps_the_rest(owner_device, member_device):
    owner_device.push_ops(build_delete("tag", "vip"))

    push_edit(member_device, 2, addedTagIds=["vip", "retail"])

    assert pull_tag_ids(owner_device) == ["retail"]


def test_fifty_first_tag_is_rejected(owner_device):
    tag_ids = [str(index) for index in range(50)]
    owner_device.push_ops(*(build_create("tag", tag_id) for tag_id in tag_ids))
    push_edit(owner_device, 1, addedTagIds=tag_ids)

    op = build_edit("contact", "dana", addedTagIds=["vip"])
    assert owner_device.get_rejection_code(op) == "invalid_payload"
