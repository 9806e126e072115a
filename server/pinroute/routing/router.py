from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from pinroute.routing.errors import RouterUnavailableError
from pinroute.schemas import Coordinates


@dataclass(frozen=True)
class TravelMatrix:
    """Cell `[i][j]` describes the drive from point i to point j; it is infinite without a road."""

    durations_seconds: list[list[float]]
    distances_meters: list[list[float]]


class PointOffRoadError(RouterUnavailableError):
    """The engine refused a request because of one point. A caller can retry without it."""

    def __init__(self, point_index: int) -> None:
        super().__init__(f"the router has no road near point {point_index}")
        self.point_index = point_index


class Router(Protocol):
    """Both methods raise RouterUnavailableError if the engine fails."""

    async def fetch_matrix(self, points: Sequence[Coordinates]) -> TravelMatrix:
        """Return the drives between all pairs of two or more `points`."""

    async def fetch_polyline(self, points: Sequence[Coordinates]) -> str:
        """Return the path through two or more `points`, as an encoded polyline of precision 5."""
