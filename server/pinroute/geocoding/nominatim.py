"""A Geocoder on Nominatim's structured search."""

import httpx
from pydantic import BaseModel, TypeAdapter, ValidationError

from pinroute.geocoding.errors import GeocoderUnavailableError
from pinroute.geocoding.geocoder import GeocodeQuery
from pinroute.geocoding.schemas import GeocodeMatch, GeocodePrecision
from pinroute.http_client import create_http_client
from pinroute.schemas import Latitude, Longitude

# Two attempts fit in the app's 15 s request timeout.
REQUEST_TIMEOUT_SECONDS = 6
MIN_ADDRESS_RANK = 28
MIN_STREET_RANK = 26


class SearchResult(BaseModel):
    lat: Latitude
    lon: Longitude
    place_rank: int


SEARCH_RESULTS = TypeAdapter(list[SearchResult])


class NominatimGeocoder:
    def __init__(self, base_url: str) -> None:
        self._client = create_http_client(base_url, REQUEST_TIMEOUT_SECONDS)

    async def find_match(self, query: GeocodeQuery) -> GeocodeMatch | None:
        try:
            response = await self._client.get("/search", params=build_search_parameters(query))
            results = SEARCH_RESULTS.validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            # The cause is dropped because its message contains the address.
            raise GeocoderUnavailableError(
                f"geocoder request failed with {type(error).__name__}"
            ) from None
        if not results:
            return None
        result = results[0]
        return GeocodeMatch(
            lat=result.lat, lng=result.lon, precision=get_precision(result.place_rank)
        )


def build_search_parameters(query: GeocodeQuery) -> dict[str, str]:
    parameters = {
        "street": query.street,
        "city": query.city,
        "postalcode": query.postal_code,
        "state": query.region,
        "countrycodes": query.country_code.lower(),
        "format": "jsonv2",
        "limit": "1",
    }
    return {name: value for name, value in parameters.items() if value}


def get_precision(place_rank: int) -> GeocodePrecision:
    if place_rank >= MIN_ADDRESS_RANK:
        return "address"
    if place_rank >= MIN_STREET_RANK:
        return "street"
    return "locality"
