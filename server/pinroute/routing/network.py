"""Finds the stops that can be driven to, and numbers them as nodes for the solvers."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from pinroute.routing.errors import StartUnreachableError
from pinroute.routing.router import PointOffRoadError, Router, TravelMatrix
from pinroute.routing.schedule import START_NODE
from pinroute.routing.time_units import convert_matrix_to_ms
from pinroute.schemas import Coordinates


@dataclass(frozen=True)
class Network:
    """A complete graph. Node 0 is the start, and the other nodes are the reachable stops."""

    points: list[Coordinates]
    durations_ms: list[list[int]]
    distances_meters: list[list[float]]
    stop_index_by_node: dict[int, int]
    unreachable_stop_indexes: list[int]
    end: Coordinates | None = None


async def fetch_network(
    router: Router, start: Coordinates, stops: Sequence[Coordinates]
) -> Network:
    on_road_indexes, matrix = await fetch_on_road_matrix(router, start, stops)
    rows = find_connected_rows(matrix)
    reachable_indexes = [on_road_indexes[row - 1] for row in rows if row != START_NODE]
    return Network(
        points=[start, *(stops[index] for index in reachable_indexes)],
        durations_ms=convert_matrix_to_ms(select_submatrix(matrix.durations_seconds, rows)),
        distances_meters=select_submatrix(matrix.distances_meters, rows),
        stop_index_by_node=dict(enumerate(reachable_indexes, start=1)),
        unreachable_stop_indexes=sorted(set(range(len(stops))) - set(reachable_indexes)),
    )


async def fetch_network_with_end(
    router: Router, start: Coordinates, stops: Sequence[Coordinates], end: Coordinates
) -> Network:
    """Return a network in which the legs to node 0 lead to `end`, so that a circuit ends there."""
    network = await fetch_network(router, start, [*stops, end])
    end_index = len(stops)
    if end_index in network.unreachable_stop_indexes:
        raise StartUnreachableError("the router has no road between start and end")
    return Network(
        points=network.points[:-1],
        durations_ms=[[row[-1], *row[1:-1]] for row in network.durations_ms[:-1]],
        distances_meters=[[row[-1], *row[1:-1]] for row in network.distances_meters[:-1]],
        stop_index_by_node={
            node: index for node, index in network.stop_index_by_node.items() if index != end_index
        },
        unreachable_stop_indexes=network.unreachable_stop_indexes,
        end=end,
    )


async def fetch_on_road_matrix(
    router: Router, start: Coordinates, stops: Sequence[Coordinates]
) -> tuple[list[int], TravelMatrix]:
    """Return the indexes of the stops near a road, and the matrix of `start` and those stops."""
    stop_indexes = list(range(len(stops)))
    while stop_indexes:
        points = [start, *(stops[index] for index in stop_indexes)]
        try:
            return stop_indexes, await router.fetch_matrix(points)
        except PointOffRoadError as error:
            if error.point_index == START_NODE:
                raise StartUnreachableError("the router has no road near start") from None
            del stop_indexes[error.point_index - 1]
    return [], TravelMatrix(durations_seconds=[[0]], distances_meters=[[0]])


def find_connected_rows(matrix: TravelMatrix) -> list[int]:
    """Return the start's row and the rows that have roads to and from it and each other."""
    rows = [START_NODE]
    for candidate in range(1, len(matrix.durations_seconds)):
        if all(
            has_road(matrix, row, candidate) and has_road(matrix, candidate, row) for row in rows
        ):
            rows.append(candidate)
    return rows


def has_road(matrix: TravelMatrix, origin: int, destination: int) -> bool:
    duration = matrix.durations_seconds[origin][destination]
    distance = matrix.distances_meters[origin][destination]
    return math.isfinite(duration) and math.isfinite(distance)


def select_submatrix(cells: list[list[float]], indexes: list[int]) -> list[list[float]]:
    return [[cells[row][column] for column in indexes] for row in indexes]
