import logging
import math
import traceback

import httpx
import pytest

from pinroute.routing.errors import RouterUnavailableError
from pinroute.routing.router import PointOffRoadError, TravelMatrix
from pinroute.schemas import Coordinates

pytestmark = pytest.mark.anyio

POINTS = [Coordinates(lat=50.93, lng=6.95), Coordinates(lat=51.48, lng=-0.00001)]
TABLE = {"durations": [[0, 60.5], [70.5, 0]], "distances": [[0, 800], [900, 0]]}
ROUTE = {"routes": [{"geometry": "_p~iF~ps|U"}], "waypoints": [{"distance": 4}, {"distance": 60}]}


async def test_table_is_parsed(osrm_router, table_service):
    table_service.respond(json=TABLE)

    matrix = await osrm_router.fetch_matrix(POINTS)

    assert matrix == TravelMatrix(TABLE["durations"], TABLE["distances"])


async def test_null_cell_is_infinite(osrm_router, table_service):
    table_service.respond(json=TABLE | {"durations": [[0, None], [70.5, 0]]})

    assert (await osrm_router.fetch_matrix(POINTS)).durations_seconds[0][1] == math.inf


async def test_points_are_sent_as_decimal_lng_lat_with_radiuses(osrm_router, table_service):
    table_service.respond(json=TABLE)

    await osrm_router.fetch_matrix(POINTS)

    url = table_service.calls.last.request.url
    assert url.path == "/table/v1/driving/6.950000,50.930000;-0.000010,51.480000"
    assert url.params["radiuses"] == "2000;2000"


async def test_polyline_is_the_route_geometry(osrm_router, route_service):
    route_service.respond(json=ROUTE)

    assert await osrm_router.fetch_polyline(POINTS) == "_p~iF~ps|U"


async def test_geometry_is_requested_with_precision_5(osrm_router, route_service):
    route_service.respond(json=ROUTE)

    await osrm_router.fetch_polyline(POINTS)

    assert route_service.calls.last.request.url.params["geometries"] == "polyline"


async def test_path_may_turn_around_at_a_stop(osrm_router, route_service):
    route_service.respond(json=ROUTE)

    await osrm_router.fetch_polyline(POINTS)

    assert route_service.calls.last.request.url.params["continue_straight"] == "false"


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(400, json={"code": "NoSegment", "message": "No segment for coordinate 1"}),
        httpx.Response(200, json=ROUTE | {"waypoints": [{"distance": 4}, {"distance": 90_000}]}),
    ],
    ids=["no segment", "snapped to a distant road"],
)
async def test_point_without_a_road_is_named(osrm_router, route_service, response):
    route_service.side_effect = [response]

    with pytest.raises(PointOffRoadError) as error_info:
        await osrm_router.fetch_polyline(POINTS)

    assert error_info.value.point_index == 1


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(400, json={"code": "TooBig", "message": "Too many table coordinates"}),
        httpx.Response(400, html="<h1>Bad request</h1>"),
        httpx.Response(502, html="<h1>Bad gateway</h1>"),
        httpx.Response(200, html="<h1>Maintenance</h1>"),
        httpx.Response(200, json={"durations": [[0]], "distances": [[0]]}),
        httpx.ConnectError("refused"),
        httpx.ReadTimeout("timed out"),
    ],
    ids=["400", "400 HTML", "502", "HTML", "missing row", "connection error", "timeout"],
)
async def test_engine_failure_is_reported_as_unavailable(osrm_router, table_service, failure):
    table_service.side_effect = [failure]

    with pytest.raises(RouterUnavailableError):
        await osrm_router.fetch_matrix(POINTS)


async def test_coordinates_stay_out_of_logs_and_tracebacks(osrm_router, table_service, caplog):
    table_service.respond(502)

    with caplog.at_level(logging.INFO), pytest.raises(RouterUnavailableError) as error_info:
        await osrm_router.fetch_matrix(POINTS)

    assert "50.93" not in caplog.text + "".join(traceback.format_exception(error_info.value))
