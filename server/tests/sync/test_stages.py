import pytest

from tests.sync.ops import build_create, build_delete, build_edit


def test_thirteenth_stage_is_rejected(owner_device):
    owner_device.push_ops(*(build_create("stage", str(index)) for index in range(9)))

    assert owner_device.get_rejection_code(build_create("stage", "extra")) == "too_many_stages"


def test_restore_cannot_exceed_twelve_stages(owner_device):
    owner_device.push_ops(
        build_delete("stage", "lead"), *(build_create("stage", str(index)) for index in range(10))
    )

    op = build_edit("stage", "lead", minute=2, deleted=False)
    assert owner_device.get_rejection_code(op) == "too_many_stages"


def test_two_stages_must_remain(owner_device):
    owner_device.push_ops(build_delete("stage", "closing"))

    assert owner_device.get_rejection_code(build_delete("stage", "lead")) == "too_few_stages"


def test_stage_with_a_deal_cannot_be_deleted(owner_device):
    owner_device.push_ops(build_create("deal", "fleet"))

    assert owner_device.get_rejection_code(build_delete("stage", "lead")) == "stage_not_empty"


def test_stage_emptied_in_the_same_push_can_be_deleted(owner_device):
    owner_device.push_ops(build_create("deal", "fleet"))

    owner_device.push_ops(
        build_edit("deal", "fleet", stageId="closing"), build_delete("stage", "lead")
    )

    assert owner_device.records["stage"]["lead"]["deleted"] is True


@pytest.mark.parametrize("op", [build_delete("deal", "fleet"), build_delete("contact", "dana")])
def test_hidden_deal_of_a_deleted_stage_moves_to_the_first_stage(owner_device, op):
    owner_device.push_ops(build_create("deal", "fleet"), op)

    owner_device.push_ops(build_delete("stage", "lead"))

    assert owner_device.records["deal"]["fleet"]["stageId"] == "proposal"
