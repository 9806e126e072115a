"""Visits to distribute over working days. A plan holds one order of nodes per day."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from pinroute.routing.schedule import RouteProblem, StopTiming, build_schedule

Plan = list[list[int]]
Priority = tuple[bool, bool, int]


@dataclass(frozen=True)
class Day:
    start_ms: int
    end_ms: int


@dataclass(frozen=True)
class Visit(StopTiming):
    rank: int = 0
    day_index: int | None = None

    @property
    def priority(self) -> Priority:
        """A sort key: appointments, then visits fixed to a day, then the others; each by rank."""
        return (self.appointment_ms is None, self.day_index is None, self.rank)


@dataclass(frozen=True)
class WeekProblem:
    durations_ms: list[list[int]]
    visits: Mapping[int, Visit]
    days: Sequence[Day]
    return_to_start: bool
    max_stops_per_day: int

    def build_day_problem(self, day_index: int) -> RouteProblem:
        start_ms = self.days[day_index].start_ms
        return RouteProblem(self.durations_ms, self.visits, start_ms, self.return_to_start)

    def get_priority(self, node: int) -> Priority:
        return self.visits[node].priority

    def list_allowed_days(self, node: int) -> list[int]:
        day_index = self.visits[node].day_index
        return list(range(len(self.days))) if day_index is None else [day_index]

    def list_unplanned_nodes(self, plan: Plan) -> list[int]:
        return [node for node in self.visits if not any(node in order for order in plan)]

    def calculate_driving_ms(self, day_index: int, order: Sequence[int]) -> int:
        return build_schedule(self.build_day_problem(day_index), order).driving_ms

    def is_feasible(self, day_index: int, order: Sequence[int]) -> bool:
        if len(order) > self.max_stops_per_day:
            return False
        schedule = build_schedule(self.build_day_problem(day_index), order)
        return schedule.late_ms == 0 and schedule.end_ms <= self.days[day_index].end_ms
