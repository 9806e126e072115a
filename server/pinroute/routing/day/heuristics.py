"""Good orders without a proof: CP-SAT's hint, and the result if CP-SAT runs out of time."""

import random
from collections.abc import Iterable
from functools import partial

from pinroute.routing.day.cost import calculate_cost
from pinroute.routing.schedule import RouteProblem
from pinroute.routing.time_units import MS_PER_MINUTE

ITERATIONS_PER_STOP = 24
MAX_REMOVED_STOP_COUNT = 12
INITIAL_THRESHOLD_MS = 10 * MS_PER_MINUTE


def insert_stops(problem: RouteProblem, order: list[int], nodes: Iterable[int]) -> list[int]:
    """Return `order` with each of `nodes` inserted at its cheapest position."""
    for node in nodes:
        candidates = [[*order[:index], node, *order[index:]] for index in range(len(order) + 1)]
        order = min(candidates, key=partial(calculate_cost, problem))
    return order


def improve_order(problem: RouteProblem, order: list[int]) -> list[int]:
    """Run a large neighbourhood search: remove random stops and reinsert them.

    It leaves local optima by accepting a cost increase below a threshold that falls to zero.
    """
    generator = random.Random(0)
    iteration_count = ITERATIONS_PER_STOP * len(order)
    best_order = order
    for iteration in range(iteration_count):
        removed_count = generator.randint(1, min(len(order), MAX_REMOVED_STOP_COUNT))
        removed_nodes = generator.sample(order, removed_count)
        remaining_nodes = [node for node in order if node not in removed_nodes]
        candidate = insert_stops(problem, remaining_nodes, removed_nodes)

        threshold_ms = INITIAL_THRESHOLD_MS * (1 - iteration / iteration_count)
        if calculate_cost(problem, candidate) < calculate_cost(problem, order) + threshold_ms:
            order = candidate
            best_order = min(best_order, order, key=partial(calculate_cost, problem))
    return best_order
