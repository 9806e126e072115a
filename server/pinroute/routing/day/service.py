from pinroute.routing.day.optimizer import optimize_order
from pinroute.routing.day.schemas import LateAppointment, RouteRequest, RouteResponse
from pinroute.routing.itinerary import build_legs, fetch_itinerary, sum_legs
from pinroute.routing.network import Network, fetch_network, fetch_network_with_end
from pinroute.routing.router import Router
from pinroute.routing.schedule import RouteProblem, Schedule, build_schedule
from pinroute.routing.solver_pool import SolverPool
from pinroute.routing.time_units import parse_time_of_day, round_to_seconds


async def plan_route(
    router: Router, solver_pool: SolverPool, request: RouteRequest
) -> RouteResponse:
    if request.end:
        network = await fetch_network_with_end(router, request.start, request.stops, request.end)
    else:
        network = await fetch_network(router, request.start, request.stops)
    problem = build_route_problem(request, network)
    given_order = list(problem.stops)
    if request.keep_order:
        order = given_order
    else:
        order = await solver_pool.run_solver(optimize_order, problem)

    itinerary = await fetch_itinerary(router, network, problem, order)
    return RouteResponse(
        **itinerary.model_dump(),
        given_order_totals=sum_legs(build_legs(network, build_schedule(problem, given_order))),
        late_appointments=list_late_appointments(network, build_schedule(problem, order)),
        unreachable_stop_indexes=network.unreachable_stop_indexes,
    )


def build_route_problem(request: RouteRequest, network: Network) -> RouteProblem:
    return RouteProblem(
        durations_ms=network.durations_ms,
        stops={
            node: request.stops[stop_index].build_timing()
            for node, stop_index in network.stop_index_by_node.items()
        },
        start_ms=parse_time_of_day(request.start_time) if request.start_time else 0,
        return_to_start=request.return_to_start or request.end is not None,
    )


def list_late_appointments(network: Network, schedule: Schedule) -> list[LateAppointment]:
    return [
        LateAppointment(
            stop_index=network.stop_index_by_node[leg.destination],
            late_seconds=round_to_seconds(leg.late_ms),
        )
        for leg in schedule.legs
        if round_to_seconds(leg.late_ms) > 0
    ]
