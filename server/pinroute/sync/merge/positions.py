"""Merges a contact's five position fields as one value."""

from pinroute.sync.errors import OpRejectedError
from pinroute.sync.merge.state import Edit, Record, Values

EMPTY_POSITION: Values = dict.fromkeys(
    ("lat", "lng", "geocodeStatus", "geocodePrecision", "positionAddress")
)
GEOCODER_STATUSES = ("ok", "failed")
# The key in `field_times` of the last position that was not manual.
POSITION_TIME_KEY = "position"


def merge_position(record: Record, edit: Edit) -> None:
    """Merge the position in `edit`, if any. The edit's address must already be merged."""
    if EMPTY_POSITION.keys().isdisjoint(edit.values):
        return
    position = complete_position(record, edit)
    manual_stamp = record.state.manual_position
    if position["geocodeStatus"] == "manual":
        if manual_stamp is None or edit.stamp.time >= manual_stamp.time:
            record.values |= position
            record.state.manual_position = edit.stamp
        return

    if position["geocodeStatus"] in GEOCODER_STATUSES:
        is_accepted = accepts_geocoder_result(record, edit, position)
    else:
        is_accepted = accepts_reset(record, edit)
    if is_accepted:
        record.values |= position
        record.state.field_times[POSITION_TIME_KEY] = edit.stamp.time


def accepts_geocoder_result(record: Record, edit: Edit, position: Values) -> bool:
    if record.values["geocodeStatus"] == "manual":
        return False
    if not is_same_location(position["positionAddress"], record.values["address"]):
        return False
    is_later = edit.stamp.time >= record.state.get_field_time(POSITION_TIME_KEY)
    return is_later or has_stale_geocoder_result(record.values)


def accepts_reset(record: Record, edit: Edit) -> bool:
    # The reset that accompanies an address follows from `apply_invariants` if that address wins.
    if "address" in edit.values:
        return False
    manual_stamp = record.state.manual_position
    if manual_stamp and record.values["geocodeStatus"] == "manual":
        return edit.has_seen(manual_stamp) and edit.stamp.time >= manual_stamp.time
    return edit.stamp.time >= record.state.get_field_time(POSITION_TIME_KEY)


def complete_position(record: Record, edit: Edit) -> Values:
    """Return all five fields, of which a client may have sent only some."""
    values = record.values | edit.values
    status = values["geocodeStatus"]
    if "geocodeStatus" not in edit.values and status != "manual":
        status = "pending" if values["lat"] is None else "ok"
    position_address = edit.values.get("positionAddress") or values["address"]
    if status in (None, "pending"):
        return EMPTY_POSITION
    if status == "failed":
        return EMPTY_POSITION | {"geocodeStatus": status, "positionAddress": position_address}
    if values["lat"] is None or values["lng"] is None:
        raise OpRejectedError("invalid_payload", f"geocodeStatus {status} requires lat and lng")
    if status == "manual":
        # Null is meaningful here: the pin was placed while the contact had no address.
        position_address = edit.values.get("positionAddress", values["address"])
    return {
        "lat": values["lat"],
        "lng": values["lng"],
        "geocodeStatus": status,
        "geocodePrecision": edit.values.get("geocodePrecision"),
        "positionAddress": position_address,
    }


def has_stale_geocoder_result(values: Values) -> bool:
    return values["geocodeStatus"] in GEOCODER_STATUSES and not is_same_location(
        values["positionAddress"], values["address"]
    )


def is_same_location(first_address: Values | None, second_address: Values | None) -> bool:
    return get_location_parts(first_address) == get_location_parts(second_address)


def get_location_parts(address: Values | None) -> Values:
    """Return the non-empty parts of `address` that the geocoder reads."""
    return {name: part for name, part in (address or {}).items() if part and name != "line2"}
