"""Derives the values that devices receive from the merged values.

The merged values stay as the edits wrote them. If an invariant overwrote them, the outcome would
depend on the order in which edits arrive.
"""

from pinroute.sync.merge.positions import EMPTY_POSITION, has_stale_geocoder_result
from pinroute.sync.merge.state import Record, Values


def apply_invariants(record: Record) -> Values:
    values = record.values | {"deleted": record.is_deleted}
    if record.entity == "contact":
        return values | get_contact_overrides(record)
    if record.entity == "deal":
        return values | get_deal_overrides(record)
    return values


def get_contact_overrides(contact: Record) -> Values:
    has_position = contact.values["geocodeStatus"] not in (None, "pending")
    if has_position and not has_stale_geocoder_result(contact.values):
        return {}
    address = contact.values["address"]
    can_geocode = address and any(address[name].strip() for name in ("line1", "city", "postalCode"))
    return EMPTY_POSITION | {"geocodeStatus": "pending" if can_geocode else None}


def get_deal_overrides(deal: Record) -> Values:
    if deal.values["status"] == "open":
        return {"closedAt": None, "lostReason": None}
    closed_at = deal.values["closedAt"] or deal.state.get_field_time("status")
    if deal.values["status"] == "won":
        return {"probability": 100, "closedAt": closed_at, "lostReason": None}
    return {"probability": 0, "closedAt": closed_at}
