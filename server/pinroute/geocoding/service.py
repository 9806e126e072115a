from dataclasses import replace

from pinroute.errors import InvalidRequestError
from pinroute.geocoding.errors import AddressNotFoundError
from pinroute.geocoding.geocoder import GeocodeQuery, Geocoder
from pinroute.geocoding.schemas import Address, GeocodeMatch
from pinroute.geocoding.street_units import remove_unit


async def geocode_address(geocoder: Geocoder, address: Address) -> GeocodeMatch:
    """Search for `address` as written, then without its unit and region. `line2` is ignored."""
    exact_query = GeocodeQuery(
        street=address.line1.strip(),
        city=address.city.strip(),
        postal_code=address.postal_code.strip(),
        region=(address.region or "").strip(),
        country_code=address.country_code,
    )
    if not (exact_query.street or exact_query.city or exact_query.postal_code):
        raise InvalidRequestError("one of line1, city and postalCode must be non-empty")

    match = await geocoder.find_match(exact_query)
    relaxed_query = relax_query(exact_query)
    if match is None and relaxed_query != exact_query:
        match = await geocoder.find_match(relaxed_query)
    if match is None:
        raise AddressNotFoundError("the geocoder has no match for the address")
    return match


def relax_query(query: GeocodeQuery) -> GeocodeQuery:
    return replace(query, street=remove_unit(query.street) or query.street, region="")
