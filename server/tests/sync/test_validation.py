import json

import pytest

from tests.sync.ops import build_create, build_delete, build_edit, build_stops

INVALID_FIELDS = [
    ("contact", {"firstName": "a\x00b"}),
    ("contact", {"firstName": "\ud800"}),
    ("contact", {"firstName": "a" * 201}),
    ("contact", {"firstName": " ", "lastName": ""}),
    ("contact", {"emails": ["dana"]}),
    ("contact", {"phones": ["1"] * 21}),
    ("contact", {"address": {"city": "\x00"}}),
    ("contact", {"lat": float("nan"), "lng": 0, "geocodeStatus": "manual"}),
    ("contact", {"geocodeStatus": "ok"}),
    ("contact", {"visitIntervalWeeks": 0}),
    ("contact", {"visitIntervalWeeks": 53}),
    ("contact", {"addedTagIds": ["\x00"]}),
    ("contact", {"createdAt": "\ud800"}),
    ("contact", {"previousCursor": "0.0.0.0\n"}),
    ("deal", {"value": -1}),
    ("deal", {"value": 0.001}),
    ("deal", {"value": 10**12}),
    ("deal", {"value": 10**400}),
    ("deal", {"value": "12"}),
    ("deal", {"probability": 101}),
    ("deal", {"contactId": "\x00"}),
    ("deal", {"contactId": ["dana"]}),
    ("deal", {"expectedClose": "2027-02-30"}),
    ("stage", {"order": 10**30}),
    ("activity", {"note": "a" * 2001}),
    ("activity", {"at": "2027-03-01T09:00:00"}),
    ("tag", {"name": "a" * 31}),
    ("tag", {"color": "green"}),
    ("route", {"stops": build_stops(*["dana"] * 26)}),
    ("route", {"startTime": "24:00"}),
]

MALFORMED_OP_KEYS = [
    {"entity": "invoice"},
    {"entity": ["contact"]},
    {"op": "merge"},
    {"id": "\x00"},
    {"id": "\ud800"},
    {"entityId": "\x00"},
    {"entityId": "\ud800"},
    {"entityId": "a" * 10_000},
    {"payload": []},
    {"updatedAt": "yesterday"},
    {"updatedAt": "0001-01-01T00:00:00+14:00"},
]


def list_codes(page):
    return [result.get("code") for result in page["results"]]


@pytest.mark.parametrize(("entity", "fields"), INVALID_FIELDS)
def test_invalid_payload_is_rejected_alone(new_device, entity, fields):
    page = new_device.sync_page(build_create(entity, "new", **fields), build_create("tag", "b2b"))

    assert list_codes(page) == ["invalid_payload", None]


@pytest.mark.parametrize("keys", MALFORMED_OP_KEYS)
def test_malformed_op_is_rejected_alone(new_device, keys):
    op = build_create("contact", "lee") | keys

    page = new_device.sync_page(op, build_create("tag", "b2b"))

    assert list_codes(page) == ["invalid_op", None]
    assert page["results"][0]["id"] == op["id"]


def test_op_that_is_not_an_object_is_rejected(new_device):
    assert list_codes(new_device.sync_page(None, 7)) == ["invalid_op", "invalid_op"]


def test_integer_beyond_the_parser_limit_is_rejected_alone(new_device):
    op = build_create("deal", "fleet", value="HUGE")
    body = json.dumps({"workspaceId": new_device.workspace_id, "deviceId": "tablet", "ops": [op]})

    response = new_device.send_body(body.replace('"HUGE"', "9" * 5000))

    assert list_codes(response.json()) == ["invalid_payload"]


@pytest.mark.parametrize(("op_count", "expected_status"), [(1000, 200), (1001, 422)])
def test_batch_is_limited_to_1000_ops(new_device, op_count, expected_status):
    ops = [build_create("contact", str(index)) for index in range(op_count)]

    assert new_device.send_request(*ops).status_code == expected_status


@pytest.mark.parametrize("keys", [{"payload": {"emails": ["dana"]}}, {"updatedAt": "yesterday"}])
def test_rejection_returns_the_unchanged_record(owner_device, keys):
    expected_contact = owner_device.records["contact"]["dana"]

    page = owner_device.sync_page(build_edit("contact", "dana") | keys)

    assert page["changes"]["contacts"] == [expected_contact]


def test_rejected_op_leaves_nothing_for_the_next_op_to_save(owner_device):
    owner_device.sync_page(
        build_edit("contact", "dana", company="Rejected", addedTagIds=["unknown"]),
        build_edit("contact", "dana", lastName="Okoro"),
    )

    contact = owner_device.records["contact"]["dana"]
    assert (contact["company"], contact["lastName"]) == (None, "Okoro")


def test_edit_of_an_unknown_record_is_rejected(new_device):
    op = build_edit("contact", "lee", firstName="Lee")

    assert new_device.get_rejection_code(op) == "record_not_found"


def test_delete_of_an_unknown_record_has_no_effect(new_device):
    new_device.push_ops(build_delete("contact", "lee"))

    assert "lee" not in new_device.records["contact"]


def test_metadata_and_unknown_keys_are_ignored(owner_device):
    expected_contact = owner_device.records["contact"]["dana"]
    names = ["id", "workspaceId", "updatedBy", "deviceContactId", "first_name", "\x00", "\ud800"]

    owner_device.push_ops(build_edit("contact", "dana", 0, **dict.fromkeys(names, "ignored")))

    assert owner_device.records["contact"]["dana"] == expected_contact


@pytest.mark.parametrize("value", [0, 0.07, 1234.56, 999_999_999_999.99])
def test_deal_value_is_served_exactly(new_device, value):
    new_device.push_ops(build_create("deal", "fleet", value=value))

    assert new_device.records["deal"]["fleet"]["value"] == value


def test_instant_is_served_in_utc_with_milliseconds(new_device):
    new_device.push_ops(build_create("activity", "call", at="2027-03-01T09:00:00+13:00"))

    assert new_device.records["activity"]["call"]["at"] == "2027-02-28T20:00:00.000Z"
