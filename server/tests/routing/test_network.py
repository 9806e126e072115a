import httpx
import pytest

from pinroute.routing.errors import StartUnreachableError
from pinroute.routing.network import fetch_network
from pinroute.schemas import Coordinates

pytestmark = pytest.mark.anyio

START = Coordinates(lat=50, lng=7)
STOPS = [Coordinates(lat=50, lng=lng) for lng in (7.1, 7.2, 7.3)]


def build_table_response(cells):
    return httpx.Response(200, json={"durations": cells, "distances": cells})


def build_no_segment_response(point_index):
    message = f"Could not find a matching segment for coordinate {point_index}"
    return httpx.Response(400, json={"code": "NoSegment", "message": message})


async def test_every_stop_without_a_road_is_excluded(osrm_router, table_service):
    table_service.side_effect = [
        build_no_segment_response(1),
        build_no_segment_response(2),
        build_table_response([[0, 5], [5, 0]]),
    ]

    network = await fetch_network(osrm_router, START, STOPS)

    assert (network.stop_index_by_node, network.unreachable_stop_indexes) == ({1: 1}, [0, 2])


async def test_only_the_start_remains_when_no_stop_has_a_road(osrm_router, table_service):
    table_service.side_effect = [build_no_segment_response(1) for _ in STOPS]

    assert (await fetch_network(osrm_router, START, STOPS)).points == [START]


async def test_stop_without_a_road_back_is_excluded(osrm_router, table_service):
    table_service.side_effect = [build_table_response([[0, 1, 2.5], [None, 0, None], [3, 4, 0]])]

    network = await fetch_network(osrm_router, START, STOPS[:2])

    assert (network.durations_ms, network.unreachable_stop_indexes) == ([[0, 2500], [3000, 0]], [0])


async def test_start_without_a_road_is_refused(osrm_router, table_service):
    table_service.side_effect = [build_no_segment_response(0)]

    with pytest.raises(StartUnreachableError):
        await fetch_network(osrm_router, START, STOPS)
