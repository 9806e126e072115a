from functools import partial

from pinroute.routing.day.circuit_model import solve_circuit
from pinroute.routing.day.cost import calculate_cost
from pinroute.routing.day.heuristics import improve_order, insert_stops
from pinroute.routing.schedule import RouteProblem

TIME_LIMIT_SECONDS = 3.0
# With appointments, CP-SAT proves a short route at once and rarely improves a long one.
APPOINTMENT_TIME_LIMIT_SECONDS = 0.75


def optimize_order(problem: RouteProblem) -> list[int]:
    """Return the stop nodes in the order that minimizes `calculate_cost`."""
    order = insert_stops(problem, [], problem.stops)
    if len(order) <= 1:
        return order

    time_limit_seconds = TIME_LIMIT_SECONDS
    if problem.has_appointments:
        order = improve_order(problem, order)
        time_limit_seconds = APPOINTMENT_TIME_LIMIT_SECONDS
    solver_order = solve_circuit(problem, order, time_limit_seconds) or order

    # The given order wins a tie, so an optimal route is not reordered.
    given_order = list(problem.stops)
    return min(given_order, solver_order, order, key=partial(calculate_cost, problem))
