from datetime import timedelta

import pytest
from sqlmodel import select, update

from pinroute.sync.models import PushReceipt
from pinroute.sync.receipts import delete_superseded_receipts
from tests.sync.ops import FUTURE_MINUTE, build_create, build_edit


def age_receipts(session, device):
    session.exec(
        update(PushReceipt)
        .filter_by(device_id=device.device_id)
        .values(received_at=PushReceipt.received_at - timedelta(days=31))
    )
    session.commit()


def count_receipts(session, device):
    return len(session.exec(select(PushReceipt).filter_by(device_id=device.device_id)).all())


@pytest.mark.parametrize("minute", [1, FUTURE_MINUTE], ids=["tie", "clamped"])
def test_replay_does_not_override_a_newer_edit(owner_device, member_device, minute):
    op = build_edit("contact", "dana", minute, company="Replayed")
    owner_device.send_request(op)
    member_device.push_ops(build_edit("contact", "dana", minute, company="Newer"))

    owner_device.push_ops(op)

    assert owner_device.records["contact"]["dana"]["company"] == "Newer"


def test_replay_creates_no_revision(owner_device):
    op = build_create("contact", "lee")
    revision = owner_device.send_request(op).json()["revision"]

    assert owner_device.sync_page(op)["revision"] == revision


def test_new_op_behind_a_replayed_op_is_applied(owner_device):
    op = build_edit("contact", "dana", company="Acme")
    owner_device.send_request(op)

    owner_device.push_ops(op, build_edit("contact", "dana", lastName="Okoro"))

    assert owner_device.records["contact"]["dana"]["lastName"] == "Okoro"


def test_op_repeated_within_a_batch_is_applied_once(owner_device):
    op = build_edit("contact", "dana", company="Repeated")

    owner_device.push_ops(op, build_edit("contact", "dana", company="Newer"), op)

    assert owner_device.records["contact"]["dana"]["company"] == "Newer"


def test_replayed_rejection_stays_rejected(owner_device):
    op = build_create("deal", "fleet", contactId="lee")
    owner_device.send_request(op, build_create("contact", "lee"))

    assert owner_device.get_rejection_code(op) == "invalid_reference"


def test_receipt_of_the_last_push_is_kept_at_any_age(session, owner_device):
    owner_device.push_ops(build_create("contact", "lee"))
    age_receipts(session, owner_device)

    delete_superseded_receipts(session)

    assert count_receipts(session, owner_device) == 1


def test_old_receipt_is_deleted_after_a_later_push(session, owner_device):
    owner_device.push_ops(build_create("contact", "lee"))
    age_receipts(session, owner_device)
    owner_device.push_ops(build_create("contact", "kim"))

    delete_superseded_receipts(session)

    assert count_receipts(session, owner_device) == 1
