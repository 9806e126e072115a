"""`calculate_cost` as a CP-SAT model: a circuit with one literal per arc."""

from itertools import pairwise, permutations

from ortools.sat.python import cp_model

from pinroute.routing.day.cost import LATENESS_WEIGHT
from pinroute.routing.schedule import START_NODE, RouteProblem

Arcs = dict[tuple[int, int], cp_model.IntVar]


def solve_circuit(
    problem: RouteProblem, hint_order: list[int], time_limit_seconds: float
) -> list[int] | None:
    """Return the optimal order; at the time limit, the best one found or None."""
    model = cp_model.CpModel()
    arcs = {
        (origin, destination): model.new_bool_var(f"arc_{origin}_{destination}")
        for origin, destination in permutations([START_NODE, *problem.stops], 2)
    }
    model.add_circuit([(*arc, literal) for arc, literal in arcs.items()])
    cost = sum(problem.get_driving_ms(*arc) * literal for arc, literal in arcs.items())
    if problem.has_appointments:
        cost += add_time_constraints(model, problem, arcs)
    model.minimize(cost)

    hint_arcs = set(pairwise([START_NODE, *hint_order, START_NODE]))
    for arc, literal in arcs.items():
        model.add_hint(literal, arc in hint_arcs)

    solver = cp_model.CpSolver()
    solver.parameters.max_time_in_seconds = time_limit_seconds
    solver.parameters.num_workers = 1
    # Level 2 adds subtour cuts to the LP relaxation. Without them, 25 stops take seconds.
    solver.parameters.linearization_level = 2
    if solver.solve(model) not in (cp_model.OPTIMAL, cp_model.FEASIBLE):
        return None
    return read_order(solver, arcs)


def add_time_constraints(
    model: cp_model.CpModel, problem: RouteProblem, arcs: Arcs
) -> cp_model.LinearExpr:
    """Add the instant at which each visit begins; return the weighted lateness plus end time."""
    # The circuit closes at the start node, so that node's variable is the end of the route.
    begin_ms = {
        node: model.new_int_var(problem.start_ms, problem.horizon_ms, f"begin_{node}")
        for node in [START_NODE, *problem.stops]
    }
    departure_ms: dict[int, cp_model.LinearExprT] = {START_NODE: problem.start_ms}
    late_ms = []
    for node, stop in problem.stops.items():
        departure_ms[node] = begin_ms[node] + stop.dwell_ms
        if stop.appointment_ms is not None:
            model.add(begin_ms[node] >= stop.appointment_ms)
            late_ms.append(begin_ms[node] - stop.appointment_ms)

    for (origin, destination), literal in arcs.items():
        arrival_ms = departure_ms[origin] + problem.get_driving_ms(origin, destination)
        model.add(begin_ms[destination] >= arrival_ms).only_enforce_if(literal)

    # Redundant, but it gives the LP relaxation a lower bound on the end time.
    driving_ms = sum(problem.get_driving_ms(*arc) * literal for arc, literal in arcs.items())
    dwell_ms = sum(stop.dwell_ms for stop in problem.stops.values())
    model.add(begin_ms[START_NODE] >= problem.start_ms + driving_ms + dwell_ms)
    return LATENESS_WEIGHT * sum(late_ms) + begin_ms[START_NODE]


def read_order(solver: cp_model.CpSolver, arcs: Arcs) -> list[int]:
    successors = dict(arc for arc, literal in arcs.items() if solver.boolean_value(literal))
    order = []
    node = successors[START_NODE]
    while node != START_NODE:
        order.append(node)
        node = successors[node]
    return order
