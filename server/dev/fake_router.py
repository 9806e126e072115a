"""A Router that connects points with straight lines, driven at a constant speed."""

import math
from collections.abc import Sequence

import polyline

from pinroute.routing.router import TravelMatrix
from pinroute.schemas import Coordinates

EARTH_RADIUS_METERS = 6_371_000
SPEED_METERS_PER_SECOND = 40 / 3.6
# Points further apart count as lying on different continents, with no road between them.
MAX_ROAD_METERS = 5_000_000


class FakeRouter:
    async def fetch_matrix(self, points: Sequence[Coordinates]) -> TravelMatrix:
        distances = [[measure_road(origin, point) for point in points] for origin in points]
        durations = [[meters / SPEED_METERS_PER_SECOND for meters in row] for row in distances]
        return TravelMatrix(durations_seconds=durations, distances_meters=distances)

    async def fetch_polyline(self, points: Sequence[Coordinates]) -> str:
        return polyline.encode([(point.lat, point.lng) for point in points])


def measure_road(origin: Coordinates, destination: Coordinates) -> float:
    """Return the great-circle distance in meters, or infinity above MAX_ROAD_METERS."""
    origin_lat, destination_lat = math.radians(origin.lat), math.radians(destination.lat)
    lng_difference = math.radians(destination.lng - origin.lng)
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(destination_lat) * math.sin(lng_difference / 2) ** 2
    )
    meters = 2 * EARTH_RADIUS_METERS * math.asin(min(math.sqrt(haversine), 1))
    return meters if meters <= MAX_ROAD_METERS else math.inf
