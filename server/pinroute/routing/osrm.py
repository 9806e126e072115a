"""A Router on OSRM's table and route services."""

import math
import re
from collections.abc import Sequence
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from pinroute.http_client import create_http_client
from pinroute.routing.errors import RouterUnavailableError
from pinroute.routing.osrm_responses import ErrorResponse, RouteResponse, TableResponse
from pinroute.routing.router import PointOffRoadError, TravelMatrix
from pinroute.schemas import Coordinates

REQUEST_TIMEOUT_SECONDS = 4
# Without a radius, OSRM snaps a point outside its map to a road at any distance.
SNAP_RADIUS_METERS = 2000

ResponseT = TypeVar("ResponseT", bound=BaseModel)


class OsrmRouter:
    def __init__(self, base_url: str) -> None:
        self._client = create_http_client(base_url, REQUEST_TIMEOUT_SECONDS)

    async def fetch_matrix(self, points: Sequence[Coordinates]) -> TravelMatrix:
        options = {"annotations": "duration,distance"}
        response = await self._call_service("table", points, options, TableResponse)
        return TravelMatrix(
            durations_seconds=parse_table(response.durations, len(points)),
            distances_meters=parse_table(response.distances, len(points)),
        )

    async def fetch_polyline(self, points: Sequence[Coordinates]) -> str:
        # The table service allows a U-turn at each point, so the path must allow it too.
        options = {"overview": "full", "geometries": "polyline", "continue_straight": "false"}
        response = await self._call_service("route", points, options, RouteResponse)
        for point_index, waypoint in enumerate(response.waypoints):
            if waypoint.snap_distance_meters > SNAP_RADIUS_METERS:
                raise PointOffRoadError(point_index)
        return response.routes[0].geometry

    async def _call_service(
        self,
        service: str,
        points: Sequence[Coordinates],
        options: dict[str, str],
        response_type: type[ResponseT],
    ) -> ResponseT:
        coordinates = ";".join(f"{point.lng:.6f},{point.lat:.6f}" for point in points)
        radiuses = ";".join([str(SNAP_RADIUS_METERS)] * len(points))
        try:
            response = await self._client.get(
                f"/{service}/v1/driving/{coordinates}",
                params=options | {"radiuses": radiuses, "generate_hints": "false"},
            )
            if response.status_code == HTTPStatus.BAD_REQUEST:
                raise parse_error(response.content, len(points))
            return response_type.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            # The cause is dropped because its message contains the coordinates.
            raise RouterUnavailableError(
                f"router request failed with {type(error).__name__}"
            ) from None


def parse_error(body: bytes, point_count: int) -> RouterUnavailableError:
    error = ErrorResponse.model_validate_json(body)
    # Only the message tells which point has no road.
    index_match = re.search(r"coordinate (\d+)", error.message)
    if error.code == "NoSegment" and index_match and int(index_match[1]) < point_count:
        return PointOffRoadError(int(index_match[1]))
    return RouterUnavailableError(f"router refused the request with {error.code}")


def parse_table(rows: list[list[float | None]], point_count: int) -> list[list[float]]:
    if len(rows) != point_count or any(len(row) != point_count for row in rows):
        raise RouterUnavailableError(f"router table must have {point_count} rows and columns")
    return [[math.inf if cell is None else max(cell, 0) for cell in row] for row in rows]
