from typing import Annotated

from fastapi import APIRouter, Depends, Request

from pinroute.dependencies import ClientAddressDep, RateLimiterDep, SettingsDep
from pinroute.geocoding import service
from pinroute.geocoding.geocoder import Geocoder
from pinroute.geocoding.schemas import Address, GeocodeMatch

router = APIRouter(tags=["geocoding"])


async def get_geocoder(request: Request) -> Geocoder:
    geocoder: Geocoder = request.app.state.geocoder
    return geocoder


GeocoderDep = Annotated[Geocoder, Depends(get_geocoder)]


def enforce_geocode_limit(
    rate_limiter: RateLimiterDep, settings: SettingsDep, client_address: ClientAddressDep
) -> None:
    rate_limiter.enforce_limit(settings.geocode_rate_limit, "geocode", client_address)


@router.post("/geocode", dependencies=[Depends(enforce_geocode_limit)])
async def geocode_address(address: Address, geocoder: GeocoderDep) -> GeocodeMatch:
    """Return an address's coordinates, or 404 with code `address_not_found`. Needs no token."""
    return await service.geocode_address(geocoder, address)
