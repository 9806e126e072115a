import pytest

from tests.sync.ops import build_create, build_edit

OAKLAND = {"line1": "1 Broadway", "city": "Oakland"}
BERKELEY = {"line1": "2 Shattuck Ave", "city": "Berkeley"}


def build_position(status, lat=None, address=None):
    return {
        "geocodeStatus": status,
        "lat": lat,
        "lng": lat,
        "geocodePrecision": None,
        "positionAddress": address,
    }


def push_edit(device, minute, **payload):
    device.push_ops(build_edit("contact", "dana", minute, **payload))


def pull_position(device, contact_id="dana"):
    contact = device.pull_record("contact", contact_id)
    return contact["geocodeStatus"], contact["lat"]


@pytest.fixture(autouse=True)
def geocoded_contact(owner_device):
    push_edit(owner_device, 1, address=OAKLAND, **build_position("ok", 10, OAKLAND))


def test_contact_without_an_address_has_no_status(owner_device):
    push_edit(owner_device, 2, address=None)

    assert pull_position(owner_device) == (None, None)


def test_new_address_discards_the_geocoded_position(owner_device):
    push_edit(owner_device, 2, address=BERKELEY)

    assert pull_position(owner_device) == ("pending", None)


def test_new_address_discards_the_failed_status(owner_device):
    push_edit(owner_device, 2, geocodeStatus="failed")
    push_edit(owner_device, 3, address=BERKELEY)

    assert pull_position(owner_device) == ("pending", None)


def test_new_line2_keeps_the_position(owner_device):
    push_edit(owner_device, 2, address=OAKLAND | {"line2": "Suite 4"})

    assert pull_position(owner_device) == ("ok", 10)


def test_position_without_its_address_belongs_to_the_current_one(owner_device):
    owner_device.push_ops(
        build_create("contact", "lee", address=BERKELEY, geocodeStatus="pending"),
        build_edit("contact", "lee", lat=20, lng=20, geocodeStatus="ok"),
    )

    assert pull_position(owner_device, "lee") == ("ok", 20)


def test_later_result_for_the_previous_address_is_ignored(owner_device, member_device):
    push_edit(owner_device, 2, address=BERKELEY, **build_position("ok", 20, BERKELEY))
    push_edit(member_device, 3, **build_position("ok", 11, OAKLAND))

    assert pull_position(owner_device) == ("ok", 20)


def test_losing_address_does_not_reset_the_position(owner_device, member_device):
    push_edit(member_device, 0.5, address=BERKELEY, **build_position("pending"))

    assert pull_position(owner_device) == ("ok", 10)


@pytest.mark.parametrize(
    "payload",
    [
        build_position("ok", 11, OAKLAND),
        build_position("failed", None, OAKLAND),
        build_position("pending") | {"address": BERKELEY},
    ],
    ids=["result", "failure", "new address"],
)
def test_manual_position_survives(owner_device, payload):
    push_edit(owner_device, 2, **build_position("manual", 30, OAKLAND))
    push_edit(owner_device, 3, **payload)

    assert pull_position(owner_device) == ("manual", 30)


def test_manual_position_replaces_a_later_result(owner_device, member_device):
    push_edit(member_device, 0.5, **build_position("manual", 30))

    assert pull_position(owner_device) == ("manual", 30)


def test_device_that_saw_the_manual_position_can_release_it(owner_device, member_device):
    push_edit(owner_device, 2, **build_position("manual", 30, OAKLAND))
    member_device.pull_records()

    push_edit(member_device, 3, **build_position("pending"))
    push_edit(member_device, 4, **build_position("ok", 11, OAKLAND))

    assert pull_position(owner_device) == ("ok", 11)


def test_concurrent_retry_does_not_release_a_manual_position(owner_device, member_device):
    push_edit(owner_device, 2, **build_position("manual", 30, OAKLAND))
    push_edit(member_device, 3, **build_position("pending"))

    assert pull_position(owner_device) == ("manual", 30)
