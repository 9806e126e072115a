"""Converts an order of nodes to its API representation."""

from collections.abc import Iterable, Sequence
from itertools import accumulate, pairwise

from pinroute.routing.network import Network
from pinroute.routing.router import Router
from pinroute.routing.schedule import RouteProblem, Schedule, build_schedule
from pinroute.routing.schemas import Itinerary, RouteLeg, TravelTotals
from pinroute.routing.time_units import MS_PER_SECOND, round_to_seconds


async def fetch_itinerary(
    router: Router, network: Network, problem: RouteProblem, order: Sequence[int]
) -> Itinerary:
    schedule = build_schedule(problem, order)
    legs = build_legs(network, schedule)
    totals = sum_legs(legs)
    points = [network.points[node] for node in problem.build_path(order)]
    if network.end:
        points[-1] = network.end
    return Itinerary(
        order=[network.stop_index_by_node[node] for node in order],
        distance_meters=totals.distance_meters,
        duration_seconds=totals.duration_seconds,
        legs=legs,
        end_offset_seconds=round_to_seconds(schedule.end_ms - problem.start_ms),
        polyline=await router.fetch_polyline(points) if order else "",
    )


def build_legs(network: Network, schedule: Schedule) -> list[RouteLeg]:
    distances = round_preserving_sum(
        network.distances_meters[leg.origin][leg.destination] for leg in schedule.legs
    )
    durations = round_preserving_sum(leg.driving_ms / MS_PER_SECOND for leg in schedule.legs)
    return [
        RouteLeg(
            distance_meters=distance_meters,
            duration_seconds=duration_seconds,
            arrival_offset_seconds=round_to_seconds(leg.arrival_ms - schedule.start_ms),
            wait_seconds=round_to_seconds(leg.wait_ms),
        )
        for leg, distance_meters, duration_seconds in zip(
            schedule.legs, distances, durations, strict=True
        )
    ]


def sum_legs(legs: Sequence[RouteLeg]) -> TravelTotals:
    return TravelTotals(
        distance_meters=sum(leg.distance_meters for leg in legs),
        duration_seconds=sum(leg.duration_seconds for leg in legs),
    )


def round_preserving_sum(values: Iterable[float]) -> list[int]:
    """Round `values` so that the results add up to the rounded sum."""
    running_totals = [round(total) for total in accumulate(values, initial=0.0)]
    return [total - previous_total for previous_total, total in pairwise(running_totals)]
