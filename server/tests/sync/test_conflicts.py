import pytest

from tests.sync.ops import FUTURE_MINUTE, build_create, build_delete, build_edit, get_time


def test_edits_to_different_fields_both_survive(owner_device, member_device):
    owner_device.push_ops(build_edit("contact", "dana", minute=2, company="Acme"))
    member_device.push_ops(build_edit("contact", "dana", minute=1, lastName="Okoro"))

    contact = owner_device.pull_record("contact", "dana")
    assert (contact["company"], contact["lastName"]) == ("Acme", "Okoro")


def test_earlier_edit_loses_although_it_arrives_later(owner, owner_device, member_device):
    owner_device.push_ops(build_edit("contact", "dana", minute=2, company="Later"))
    member_device.push_ops(build_edit("contact", "dana", minute=1, company="Earlier"))

    contact = member_device.records["contact"]["dana"]
    assert contact["company"] == "Later"
    assert (contact["updatedAt"], contact["updatedBy"]) == (get_time(2), str(owner.id))


def test_tie_goes_to_the_op_that_arrives_later(owner_device, member_device):
    owner_device.push_ops(build_edit("contact", "dana", company="First"))
    member_device.push_ops(build_edit("contact", "dana", company="Second"))

    assert owner_device.pull_record("contact", "dana")["company"] == "Second"


def test_future_times_are_clamped_to_the_server_time(owner_device):
    page = owner_device.sync_page(build_create("contact", "lee", minute=FUTURE_MINUTE))

    contact = page["changes"]["contacts"][0]
    assert contact["createdAt"] == contact["updatedAt"] <= page["serverTime"]


def test_later_field_edit_is_kept_without_undoing_a_delete(owner_device, member_device):
    owner_device.push_ops(build_delete("contact", "dana", minute=1))
    member_device.push_ops(build_edit("contact", "dana", minute=2, company="Acme"))

    contact = owner_device.pull_record("contact", "dana")
    assert (contact["deletedAt"], contact["company"]) == (get_time(1), "Acme")


def test_delete_from_a_slow_clock_applies(owner_device):
    owner_device.push_ops(build_delete("contact", "dana", minute=-60))

    assert owner_device.records["contact"]["dana"]["deleted"] is True


@pytest.mark.parametrize(("restore_minute", "expected_deleted"), [(1, True), (3, False)])
def test_later_of_delete_and_restore_wins(owner_device, restore_minute, expected_deleted):
    owner_device.push_ops(build_delete("contact", "dana", minute=2))
    owner_device.push_ops(build_edit("contact", "dana", minute=restore_minute, deleted=False))

    assert owner_device.records["contact"]["dana"]["deleted"] is expected_deleted


@pytest.mark.parametrize(("status", "expected_probability"), [("won", 100), ("lost", 0)])
def test_closed_deal_ignores_a_later_probability(owner_device, status, expected_probability):
    owner_device.push_ops(build_create("deal", "fleet"), build_edit("deal", "fleet", status=status))
    owner_device.push_ops(build_edit("deal", "fleet", minute=2, probability=40))

    deal = owner_device.records["deal"]["fleet"]
    assert (deal["probability"], deal["closedAt"]) == (expected_probability, get_time(1))


def test_probability_edit_on_a_won_deal_survives_an_earlier_reopening(owner_device):
    owner_device.push_ops(build_create("deal", "fleet", status="won", probability=100))
    owner_device.push_ops(build_edit("deal", "fleet", minute=2, probability=40))
    owner_device.push_ops(build_edit("deal", "fleet", minute=1, status="open", probability=10))

    deal = owner_device.records["deal"]["fleet"]
    assert (deal["probability"], deal["closedAt"]) == (40, None)
