import asyncio

from pinroute.routing.itinerary import fetch_itinerary
from pinroute.routing.network import Network, fetch_network
from pinroute.routing.router import Router
from pinroute.routing.schemas import MAX_STOPS_PER_ROUTE
from pinroute.routing.solver_pool import SolverPool
from pinroute.routing.time_units import parse_time_of_day
from pinroute.routing.week.planner import optimize_week
from pinroute.routing.week.problem import Day, Plan, Visit, WeekProblem
from pinroute.routing.week.schemas import (
    UnplannedReason,
    UnplannedVisit,
    WeekRequest,
    WeekResponse,
    WeekVisit,
)


async def plan_week(router: Router, solver_pool: SolverPool, request: WeekRequest) -> WeekResponse:
    network = await fetch_network(router, request.start, request.visits)
    problem = build_week_problem(request, network)
    plan = await solver_pool.run_solver(optimize_week, problem)
    itineraries = await asyncio.gather(
        *(
            fetch_itinerary(router, network, problem.build_day_problem(day_index), order)
            for day_index, order in enumerate(plan)
        )
    )
    return WeekResponse(
        days=itineraries, unplanned_visits=list_unplanned_visits(network, problem, plan)
    )


def build_week_problem(request: WeekRequest, network: Network) -> WeekProblem:
    return WeekProblem(
        durations_ms=network.durations_ms,
        visits={
            node: build_visit(request.visits[visit_index])
            for node, visit_index in network.stop_index_by_node.items()
        },
        days=[
            Day(parse_time_of_day(day.start_time), parse_time_of_day(day.end_time))
            for day in request.days
        ],
        return_to_start=request.return_to_start,
        max_stops_per_day=MAX_STOPS_PER_ROUTE,
    )


def build_visit(visit: WeekVisit) -> Visit:
    timing = visit.build_timing()
    return Visit(timing.dwell_ms, timing.appointment_ms, visit.rank, visit.day_index)


def list_unplanned_visits(
    network: Network, problem: WeekProblem, plan: Plan
) -> list[UnplannedVisit]:
    reasons: dict[int, UnplannedReason] = {
        network.stop_index_by_node[node]: find_unplanned_reason(problem, node)
        for node in problem.list_unplanned_nodes(plan)
    }
    for visit_index in network.unreachable_stop_indexes:
        reasons[visit_index] = "unreachable"
    return [UnplannedVisit(visit_index=index, reason=reasons[index]) for index in sorted(reasons)]


def find_unplanned_reason(problem: WeekProblem, node: int) -> UnplannedReason:
    day_indexes = problem.list_allowed_days(node)
    if not any(problem.is_feasible(day_index, [node]) for day_index in day_indexes):
        return "outside_working_hours"
    if problem.visits[node].appointment_ms is not None:
        return "appointment_conflict"
    return "no_capacity"
