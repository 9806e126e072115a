"""Properties of the plans for seeded random weeks."""

import math
import random

import pytest

from pinroute.routing.schedule import build_schedule
from pinroute.routing.time_units import MS_PER_HOUR, MS_PER_MINUTE
from pinroute.routing.week.insertion import list_insertions
from pinroute.routing.week.planner import move_routes_to_earlier_days, optimize_week
from pinroute.routing.week.problem import Day, Visit, WeekProblem

WEEK_COUNT = 40


def generate_visit(generator, day_count):
    day_index = generator.choice([None, None, generator.randrange(day_count)])
    appointment_ms = generator.choice([None, generator.randint(7, 18) * MS_PER_HOUR])
    return Visit(
        dwell_ms=generator.choice([0, 15, 30, 90]) * MS_PER_MINUTE,
        appointment_ms=None if day_index is None else appointment_ms,
        rank=generator.randrange(20),
        day_index=day_index,
    )


def generate_problem(seed):
    generator = random.Random(seed)
    days = [
        Day(generator.randint(7, 10) * MS_PER_HOUR, generator.randint(12, 18) * MS_PER_HOUR)
        for _ in range(generator.randint(1, 5))
    ]
    points = [
        (generator.randrange(MS_PER_HOUR), generator.randrange(MS_PER_HOUR))
        for _ in range(generator.randint(2, 30))
    ]
    return WeekProblem(
        durations_ms=[
            [math.ceil(math.dist(origin, point)) for point in points] for origin in points
        ],
        visits={node: generate_visit(generator, len(days)) for node in range(1, len(points))},
        days=days,
        return_to_start=generator.choice([False, True]),
        max_stops_per_day=generator.choice([3, 6, 25]),
    )


@pytest.fixture(scope="module", params=range(WEEK_COUNT))
def problem(request):
    return generate_problem(seed=request.param)


@pytest.fixture(scope="module")
def plan(problem):
    return optimize_week(problem, max_time_limit_ms=50)


@pytest.fixture(scope="module")
def schedules(problem, plan):
    return [
        build_schedule(problem.build_day_problem(day_index), order)
        for day_index, order in enumerate(plan)
    ]


def test_no_visit_is_planned_twice(plan):
    nodes = [node for order in plan for node in order]

    assert len(nodes) == len(set(nodes))


def test_no_day_exceeds_its_stop_limit(problem, plan):
    assert max(len(order) for order in plan) <= problem.max_stops_per_day


def test_no_day_exceeds_its_hours(problem, schedules):
    for day, schedule in zip(problem.days, schedules, strict=True):
        assert schedule.end_ms <= day.end_ms


def test_fixed_visits_stay_on_their_day(problem, plan):
    for day_index, order in enumerate(plan):
        assert {problem.visits[node].day_index for node in order} <= {None, day_index}


def test_appointments_begin_on_time(schedules):
    assert sum(schedule.late_ms for schedule in schedules) == 0


def test_no_unplanned_visit_fits_in_place_of_lower_priority_visits(problem, plan):
    insertions = []
    for node in problem.list_unplanned_nodes(plan):
        priority = problem.get_priority(node)
        for day_index in problem.list_allowed_days(node):
            order = [other for other in plan[day_index] if problem.get_priority(other) <= priority]
            insertions += list_insertions(problem, day_index, order, node)

    assert insertions == []


def test_route_without_fixed_visits_moves_to_an_earlier_free_day():
    problem = WeekProblem(
        durations_ms=[[0, 1, 1], [1, 0, 1], [1, 1, 0]],
        visits={1: Visit(day_index=1), 2: Visit()},
        days=[Day(0, MS_PER_HOUR)] * 3,
        return_to_start=False,
        max_stops_per_day=1,
    )

    assert move_routes_to_earlier_days(problem, [[], [1], [2]]) == [[2], [1], []]
