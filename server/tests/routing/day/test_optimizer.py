from itertools import permutations

from hypothesis import given, settings
from hypothesis import strategies as st

from pinroute.routing.day import optimizer
from pinroute.routing.day.circuit_model import solve_circuit
from pinroute.routing.day.cost import LATENESS_WEIGHT
from pinroute.routing.day.optimizer import optimize_order
from pinroute.routing.schedule import RouteProblem, StopTiming, build_schedule
from pinroute.routing.time_units import MS_PER_HOUR, MS_PER_MINUTE

SEEDED = settings(derandomize=True, deadline=None, max_examples=60)


def generate_minutes_as_ms(min_minutes, max_minutes):
    return st.integers(min_minutes, max_minutes).map(lambda minutes: minutes * MS_PER_MINUTE)


@st.composite
def generate_problems(draw):
    nodes = range(draw(st.integers(2, 7)))
    timings = st.builds(
        StopTiming,
        dwell_ms=generate_minutes_as_ms(0, 60),
        appointment_ms=st.none() | generate_minutes_as_ms(8 * 60, 15 * 60),
    )
    return RouteProblem(
        durations_ms=[[draw(st.integers(0, MS_PER_HOUR)) for _ in nodes] for _ in nodes],
        stops={node: draw(timings) for node in nodes[1:]},
        start_ms=9 * MS_PER_HOUR,
        return_to_start=draw(st.booleans()),
    )


def calculate_schedule_cost(problem, order):
    schedule = build_schedule(problem, order)
    return LATENESS_WEIGHT * schedule.late_ms + schedule.driving_ms + schedule.end_ms


def assert_optimal_order(problem, order):
    costs = {
        permutation: calculate_schedule_cost(problem, permutation)
        for permutation in permutations(problem.stops)
    }
    assert costs[tuple(order)] == min(costs.values())


@SEEDED
@given(generate_problems())
def test_optimizer_matches_brute_force(problem):
    assert_optimal_order(problem, optimize_order(problem))


@SEEDED
@given(generate_problems())
def test_circuit_model_matches_brute_force_without_the_heuristics(problem):
    order = solve_circuit(problem, hint_order=list(problem.stops), time_limit_seconds=60)

    assert_optimal_order(problem, order)


def test_heuristic_order_is_returned_when_the_solver_times_out(monkeypatch):
    monkeypatch.setattr(optimizer, "TIME_LIMIT_SECONDS", 0)
    positions = [0, 9, 1, 5]
    problem = RouteProblem(
        durations_ms=[[abs(origin - position) for position in positions] for origin in positions],
        stops=dict.fromkeys([1, 2, 3], StopTiming()),
    )

    assert optimize_order(problem) == [2, 3, 1]
