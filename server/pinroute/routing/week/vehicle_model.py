"""A week as a vehicle routing problem in OR-Tools, with one vehicle per day."""

# The routing library ships without type information.
from ortools.constraint_solver import pywrapcp, routing_enums_pb2  # type: ignore[import-untyped]

from pinroute.routing.schedule import START_NODE
from pinroute.routing.time_units import MS_PER_HOUR
from pinroute.routing.week.problem import Plan, WeekProblem

HORIZON_MS = 24 * MS_PER_HOUR
# More than any week's driving, so a visit is never dropped to shorten a route.
MIN_DROP_PENALTY = 7 * HORIZON_MS
# Per priority level. With 99 levels, the penalties must still add up to less than 2**63.
DROP_PENALTY_GROWTH = 1.2


class VehicleModel:
    def __init__(self, problem: WeekProblem) -> None:
        self._problem = problem
        self._nodes = range(len(problem.durations_ms))
        self._manager = pywrapcp.RoutingIndexManager(
            len(self._nodes), len(problem.days), START_NODE
        )
        self._routing = pywrapcp.RoutingModel(self._manager)
        self._add_travel()
        self._add_day_limits()
        self._add_visits()

    def improve_plan(self, plan: Plan, time_limit_ms: int) -> Plan:
        """Run guided local search from the feasible `plan`."""
        parameters = pywrapcp.DefaultRoutingSearchParameters()
        parameters.local_search_metaheuristic = (
            routing_enums_pb2.LocalSearchMetaheuristic.GUIDED_LOCAL_SEARCH
        )
        parameters.time_limit.FromMilliseconds(time_limit_ms)
        self._routing.CloseModelWithParameters(parameters)

        routes = [[self._manager.NodeToIndex(node) for node in order] for order in plan]
        assignment = self._routing.ReadAssignmentFromRoutes(routes, ignore_inactive_indices=True)
        solution = self._routing.SolveFromAssignmentWithParameters(assignment, parameters)
        if solution is None:
            return plan
        return [self._read_order(solution, day_index) for day_index in range(len(plan))]

    def _add_travel(self) -> None:
        """Cost each arc its driving time, and track when each visit begins."""
        day = self._problem.build_day_problem(0)
        driving_ms = [
            [day.get_driving_ms(origin, destination) for destination in self._nodes]
            for origin in self._nodes
        ]
        transit_ms = [
            [day.get_timing(origin).dwell_ms + leg_ms for leg_ms in driving_ms[origin]]
            for origin in self._nodes
        ]
        routing = self._routing
        routing.SetArcCostEvaluatorOfAllVehicles(routing.RegisterTransitMatrix(driving_ms))
        routing.AddDimension(
            routing.RegisterTransitMatrix(transit_ms),
            slack_max=HORIZON_MS,
            capacity=HORIZON_MS,
            fix_start_cumul_to_zero=False,
            name="time",
        )

    def _add_day_limits(self) -> None:
        time_dimension = self._routing.GetDimensionOrDie("time")
        for day_index, day in enumerate(self._problem.days):
            time_dimension.CumulVar(self._routing.Start(day_index)).SetValue(day.start_ms)
            time_dimension.CumulVar(self._routing.End(day_index)).SetMax(day.end_ms)
        self._routing.AddVectorDimension(
            [0 if node == START_NODE else 1 for node in self._nodes],
            capacity=self._problem.max_stops_per_day,
            fix_start_cumul_to_zero=True,
            name="stop_count",
        )

    def _add_visits(self) -> None:
        time_dimension = self._routing.GetDimensionOrDie("time")
        visits = self._problem.visits
        priorities = sorted({visit.priority for visit in visits.values()}, reverse=True)
        for node, visit in visits.items():
            index = self._manager.NodeToIndex(node)
            penalty = MIN_DROP_PENALTY * DROP_PENALTY_GROWTH ** priorities.index(visit.priority)
            self._routing.AddDisjunction([index], round(penalty))
            if visit.day_index is not None:
                # Vehicle -1 means that the visit is dropped.
                self._routing.VehicleVar(index).SetValues([-1, visit.day_index])
            if visit.appointment_ms is not None:
                time_dimension.CumulVar(index).SetValue(visit.appointment_ms)

    def _read_order(self, solution: pywrapcp.Assignment, day_index: int) -> list[int]:
        order = []
        index = solution.Value(self._routing.NextVar(self._routing.Start(day_index)))
        while not self._routing.IsEnd(index):
            order.append(self._manager.IndexToNode(index))
            index = solution.Value(self._routing.NextVar(index))
        return order
