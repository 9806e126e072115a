import logging

import httpx
import pytest

from pinroute.geocoding.errors import GeocoderUnavailableError
from pinroute.geocoding.geocoder import GeocodeQuery
from pinroute.geocoding.nominatim import NominatimGeocoder
from pinroute.geocoding.schemas import Address
from pinroute.geocoding.service import geocode_address

pytestmark = pytest.mark.anyio

BASE_URL = "http://nominatim.test"
QUERY = GeocodeQuery(street="Mühlweg 3", city="Köln", country_code="DE")
HOUSE = {"lat": "50.93", "lon": "6.95", "place_rank": 30}


@pytest.fixture
def search_route(respx_mock):
    return respx_mock.get(f"{BASE_URL}/search")


@pytest.fixture
def geocoder():
    return NominatimGeocoder(BASE_URL)


async def test_coordinates_are_parsed_from_strings(geocoder, search_route):
    search_route.respond(json=[HOUSE])

    match = await geocoder.find_match(QUERY)

    assert (match.lat, match.lng) == (50.93, 6.95)


@pytest.mark.parametrize(
    ("place_rank", "expected"), [(30, "address"), (26, "street"), (21, "locality")]
)
async def test_precision_follows_place_rank(geocoder, search_route, place_rank, expected):
    search_route.respond(json=[HOUSE | {"place_rank": place_rank}])

    assert (await geocoder.find_match(QUERY)).precision == expected


async def test_empty_result_is_no_match(geocoder, search_route):
    search_route.respond(json=[])

    assert await geocoder.find_match(QUERY) is None


async def test_request_identifies_the_application(geocoder, search_route):
    search_route.respond(json=[])

    await geocoder.find_match(QUERY)

    assert search_route.calls.last.request.headers["User-Agent"].startswith("Pinroute/")


async def test_retry_omits_unit_and_region(geocoder, search_route):
    search_route.side_effect = [httpx.Response(200, json=[]), httpx.Response(200, json=[HOUSE])]
    address = Address(line1="Mühlweg 3, Whg. 4", line2="Hof", city="Köln", region="NRW")

    await geocode_address(geocoder, address)

    assert dict(search_route.calls.last.request.url.params) == {
        "street": "Mühlweg 3",
        "city": "Köln",
        "format": "jsonv2",
        "limit": "1",
    }


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(400, json={"error": {"code": 400}}),
        httpx.Response(502, html="<h1>Bad gateway</h1>"),
        httpx.Response(200, html="<h1>Maintenance</h1>"),
        httpx.ConnectError("refused"),
        httpx.ReadTimeout("timed out"),
    ],
    ids=["400", "502", "HTML", "connection error", "timeout"],
)
async def test_engine_failure_is_reported_as_unavailable(geocoder, search_route, failure):
    search_route.side_effect = [failure]

    with pytest.raises(GeocoderUnavailableError):
        await geocoder.find_match(QUERY)


async def test_address_is_not_logged(geocoder, search_route, caplog):
    search_route.respond(json=[])

    with caplog.at_level(logging.INFO):
        await geocoder.find_match(GeocodeQuery(city="Bonn"))

    assert "Bonn" not in caplog.text
