"""A Geocoder that knows only the rows of addresses.csv."""

import csv
import re
import unicodedata
from pathlib import Path

from pydantic import BaseModel

from pinroute.geocoding.geocoder import GeocodeQuery
from pinroute.geocoding.schemas import GeocodeMatch, GeocodePrecision

ADDRESSES_PATH = Path(__file__).with_name("addresses.csv")
ABBREVIATIONS = {
    "5th": "fifth",
    "ave": "avenue",
    "blvd": "boulevard",
    "dr": "drive",
    "pkwy": "parkway",
    "st": "street",
}


class KnownAddress(BaseModel):
    street: str
    city: str
    postal_code: str
    country_code: str
    lat: float
    lng: float

    def build_match(self, precision: GeocodePrecision) -> GeocodeMatch:
        return GeocodeMatch(lat=self.lat, lng=self.lng, precision=precision)


class FakeGeocoder:
    def __init__(self) -> None:
        with ADDRESSES_PATH.open(encoding="utf-8") as file:
            self._addresses = [KnownAddress.model_validate(row) for row in csv.DictReader(file)]

    async def find_match(self, query: GeocodeQuery) -> GeocodeMatch | None:
        candidates = [address for address in self._addresses if is_in_locality(address, query)]
        if not query.street:
            return candidates[0].build_match("locality") if candidates else None
        for address in candidates:
            if split_tokens(address.street) == split_tokens(query.street):
                return address.build_match("address")
        for address in candidates:
            if split_name_tokens(address.street) == split_name_tokens(query.street):
                return address.build_match("street")
        return None


def is_in_locality(address: KnownAddress, query: GeocodeQuery) -> bool:
    if query.country_code not in ("", address.country_code):
        return False
    if query.city:
        return split_tokens(query.city) == split_tokens(address.city)
    return query.postal_code in ("", address.postal_code)


def split_tokens(text: str) -> set[str]:
    """Return the words of `text` without case, accents or abbreviations."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return {ABBREVIATIONS.get(token, token) for token in re.findall(r"\w+", unaccented)}


def split_name_tokens(street: str) -> set[str]:
    """Return the tokens of `street` without its first number. A unit remains, as in Nominatim."""
    return split_tokens(re.sub(r"\d+\w*", "", street, count=1))
