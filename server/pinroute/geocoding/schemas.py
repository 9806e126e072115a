from typing import Annotated, Literal

from pydantic import StringConstraints

from pinroute.schemas import ApiModel, Coordinates, ShortText

CountryCode = Annotated[str, StringConstraints(pattern=r"^([A-Za-z]{2})?$", to_upper=True)]
GeocodePrecision = Literal["address", "street", "locality"]


class Address(ApiModel):
    line1: ShortText = ""
    line2: ShortText | None = None
    city: ShortText = ""
    postal_code: ShortText = ""
    region: ShortText | None = None
    country_code: CountryCode = ""


class GeocodeMatch(Coordinates):
    precision: GeocodePrecision
