from pinroute.routing.time_units import MS_PER_HOUR, MS_PER_MINUTE
from pinroute.routing.week.problem import Day, Visit, WeekProblem
from pinroute.routing.week.vehicle_model import VehicleModel


def test_search_regroups_days_that_cross_the_region():
    positions = [minutes * MS_PER_MINUTE for minutes in [0, 20, 21, -20, -21]]
    problem = WeekProblem(
        durations_ms=[[abs(origin - position) for position in positions] for origin in positions],
        visits=dict.fromkeys([1, 2, 3, 4], Visit()),
        days=[Day(9 * MS_PER_HOUR, 17 * MS_PER_HOUR)] * 2,
        return_to_start=False,
        max_stops_per_day=2,
    )

    plan = VehicleModel(problem).improve_plan([[1, 3], [2, 4]], time_limit_ms=500)

    assert sorted(plan) == [[1, 2], [3, 4]]
