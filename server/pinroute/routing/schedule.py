"""One day's stops, and the times that result from visiting them in an order.

Instants are milliseconds since midnight. An order lists stop nodes and omits the start.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import pairwise

START_NODE = 0


@dataclass(frozen=True)
class StopTiming:
    dwell_ms: int = 0
    appointment_ms: int | None = None


@dataclass(frozen=True)
class RouteProblem:
    durations_ms: list[list[int]]
    stops: Mapping[int, StopTiming]
    start_ms: int = 0
    return_to_start: bool = False

    @property
    def has_appointments(self) -> bool:
        return any(stop.appointment_ms is not None for stop in self.stops.values())

    @property
    def horizon_ms(self) -> int:
        """An instant by which every order has ended."""
        latest_appointment_ms = max(stop.appointment_ms or 0 for stop in self.stops.values())
        dwell_ms = sum(stop.dwell_ms for stop in self.stops.values())
        max_driving_ms = sum(max(row) for row in self.durations_ms)
        return max(self.start_ms, latest_appointment_ms) + dwell_ms + max_driving_ms

    def get_timing(self, node: int) -> StopTiming:
        return StopTiming() if node == START_NODE else self.stops[node]

    def get_driving_ms(self, origin: int, destination: int) -> int:
        """The solvers build circuits, so a one-way route returns to the start at no cost."""
        if destination == START_NODE and not self.return_to_start:
            return 0
        return self.durations_ms[origin][destination]

    def build_path(self, order: Sequence[int]) -> list[int]:
        if order and self.return_to_start:
            return [START_NODE, *order, START_NODE]
        return [START_NODE, *order]


@dataclass(frozen=True)
class ScheduledLeg:
    origin: int
    destination: int
    driving_ms: int
    arrival_ms: int
    wait_ms: int
    late_ms: int


@dataclass(frozen=True)
class Schedule:
    legs: list[ScheduledLeg]
    start_ms: int
    end_ms: int

    @property
    def driving_ms(self) -> int:
        return sum(leg.driving_ms for leg in self.legs)

    @property
    def late_ms(self) -> int:
        return sum(leg.late_ms for leg in self.legs)


def build_schedule(problem: RouteProblem, order: Sequence[int]) -> Schedule:
    """A visit begins on arrival, or at its appointment if that is later."""
    legs = []
    departure_ms = problem.start_ms
    for origin, destination in pairwise(problem.build_path(order)):
        timing = problem.get_timing(destination)
        driving_ms = problem.durations_ms[origin][destination]
        arrival_ms = departure_ms + driving_ms
        wait_ms = late_ms = 0
        if timing.appointment_ms is not None:
            wait_ms = max(timing.appointment_ms - arrival_ms, 0)
            late_ms = max(arrival_ms - timing.appointment_ms, 0)
        legs.append(ScheduledLeg(origin, destination, driving_ms, arrival_ms, wait_ms, late_ms))
        departure_ms = arrival_ms + wait_ms + timing.dwell_ms
    return Schedule(legs, start_ms=problem.start_ms, end_ms=departure_ms)
