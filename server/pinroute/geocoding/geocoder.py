from dataclasses import dataclass
from typing import Protocol

from pinroute.geocoding.schemas import GeocodeMatch


@dataclass(frozen=True)
class GeocodeQuery:
    """A structured query. An empty field does not constrain the search."""

    street: str = ""
    city: str = ""
    postal_code: str = ""
    region: str = ""
    country_code: str = ""


class Geocoder(Protocol):
    async def find_match(self, query: GeocodeQuery) -> GeocodeMatch | None:
        """Return the best match or None; raise GeocoderUnavailableError if the engine fails."""
