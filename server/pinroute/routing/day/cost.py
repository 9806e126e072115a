"""The objective that the order of a day's stops minimizes."""

from collections.abc import Sequence

from pinroute.routing.schedule import START_NODE, RouteProblem

# One second of lateness outweighs more than 13 hours of driving.
LATENESS_WEIGHT = 100_000


def calculate_cost(problem: RouteProblem, order: Sequence[int]) -> int:
    """Return the weighted lateness plus the driving time plus the end time.

    Driving time alone would accept waiting all morning for an afternoon appointment near the
    start. Without appointments, the order with the least driving also ends first.

    The search calls this too often to allocate a Schedule, so it repeats `build_schedule`'s rule.
    """
    driving_ms = late_ms = 0
    clock_ms = problem.start_ms
    origin = START_NODE
    for node in order:
        stop = problem.stops[node]
        leg_ms = problem.durations_ms[origin][node]
        driving_ms += leg_ms
        clock_ms += leg_ms
        if stop.appointment_ms is not None:
            clock_ms = max(clock_ms, stop.appointment_ms)
            late_ms += clock_ms - stop.appointment_ms
        clock_ms += stop.dwell_ms
        origin = node
    return_ms = problem.get_driving_ms(origin, START_NODE)
    return LATENESS_WEIGHT * late_ms + (driving_ms + return_ms) + (clock_ms + return_ms)
