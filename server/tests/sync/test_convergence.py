"""Edits with distinct times merge to one result, in whichever order they arrive."""

from functools import reduce

from hypothesis import given, settings
from hypothesis import strategies as st

from pinroute.sync.entities import ENTITIES
from pinroute.sync.merge.edits import create_record, merge_edit
from pinroute.sync.merge.invariants import apply_invariants
from pinroute.sync.merge.positions import EMPTY_POSITION
from pinroute.sync.merge.state import Edit, Stamp
from tests.sync.ops import DEFAULT_PAYLOADS, get_time

tag_ids = st.lists(st.sampled_from(["vip", "retail", "partner"]), max_size=2)
deleted_times = st.sampled_from([None, get_time(1)])
coordinates = st.integers(0, 90)
addresses = st.sampled_from(["Oakland", "Berkeley", "Alameda"]).map(
    lambda city: {"line1": "", "city": city, "postalCode": ""}
)

deal_values = st.fixed_dictionaries(
    {},
    optional={
        "title": st.text(max_size=2),
        "probability": st.integers(0, 100),
        "status": st.sampled_from(["open", "won", "lost"]),
        "closedAt": st.sampled_from([None, get_time(5)]),
        "lostReason": st.sampled_from([None, "Price"]),
        "deletedAt": deleted_times,
    },
)


def build_position(status, lat, address):
    fields = {"geocodeStatus": status, "lat": lat, "lng": lat, "positionAddress": address}
    return EMPTY_POSITION | fields


@st.composite
def geocoding_steps(draw):
    """A new address, optionally followed by the same device's geocoder result for it."""
    address = draw(addresses)
    steps = [{"address": address} | build_position("pending", None, None)]
    if draw(st.booleans()):
        steps.append(build_position("ok", draw(coordinates), address))
    return steps


contact_values = st.one_of(
    st.fixed_dictionaries(
        {}, optional={"company": st.text(max_size=2), "deletedAt": deleted_times}
    ),
    st.builds(build_position, st.just("manual"), coordinates, addresses),
)


@st.composite
def arrival_orders(draw, queues):
    """Stamp each device's queue of values, and interleave the queues in two ways."""
    device_indexes = [index for index, queue in enumerate(queues) for _ in queue]
    edit_queues = [[] for _ in queues]
    for minute, index in enumerate(draw(st.permutations(device_indexes)), start=1):
        values = queues[index][len(edit_queues[index])]
        stamp = Stamp(get_time(minute), revision=1, device_id=str(index))
        edit_queues[index].append(Edit(stamp, str(index), 0, values, draw(tag_ids), draw(tag_ids)))

    def interleave_queues():
        iterators = [iter(queue) for queue in edit_queues]
        return [next(iterators[index]) for index in draw(st.permutations(device_indexes))]

    return interleave_queues(), interleave_queues()


def merge_edits(entity, edits):
    fields = ENTITIES[entity].fields_model(**DEFAULT_PAYLOADS[entity], ownerId="owner")
    record = create_record(entity, "id", fields.model_dump(by_alias=True), get_time(0))
    values = apply_invariants(reduce(merge_edit, edits, record))
    return values | {"tagIds": sorted(values["tagIds"])}


@settings(deadline=None, max_examples=200)
@given(st.lists(st.lists(deal_values, max_size=3), min_size=2, max_size=4), st.data())
def test_deal_converges(queues, data):
    first_order, second_order = data.draw(arrival_orders(queues))

    assert merge_edits("deal", first_order) == merge_edits("deal", second_order)


@settings(deadline=None, max_examples=200)
@given(
    st.lists(st.lists(contact_values, max_size=2), max_size=3),
    # A result that arrives while its address is not current is dropped. If another device later
    # writes that same address, the contact is pending instead of geocoded, and is geocoded again.
    st.lists(geocoding_steps(), max_size=3, unique_by=lambda steps: steps[0]["address"]["city"]),
    st.data(),
)
def test_contact_converges(edit_queues, geocoding_queues, data):
    first_order, second_order = data.draw(arrival_orders(edit_queues + geocoding_queues))

    assert merge_edits("contact", first_order) == merge_edits("contact", second_order)
