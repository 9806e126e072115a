from itertools import combinations

from pinroute.routing.week.insertion import insert_by_priority
from pinroute.routing.week.problem import Plan, WeekProblem
from pinroute.routing.week.vehicle_model import VehicleModel

TIME_LIMIT_MS_PER_VISIT = 35
MAX_TIME_LIMIT_MS = 3000


def optimize_week(problem: WeekProblem, max_time_limit_ms: int = MAX_TIME_LIMIT_MS) -> Plan:
    """Return a feasible plan with as many visits as fit by priority, and little driving."""
    plan = insert_by_priority(problem, [[] for _ in problem.days])
    if not any(plan):
        return plan
    time_limit_ms = min(TIME_LIMIT_MS_PER_VISIT * len(problem.visits), max_time_limit_ms)
    plan = VehicleModel(problem).improve_plan(plan, time_limit_ms)
    # The search adds up drop penalties, so it may have traded a visit for two of lower priority.
    plan = insert_by_priority(problem, plan)
    return move_routes_to_earlier_days(problem, plan)


def move_routes_to_earlier_days(problem: WeekProblem, plan: Plan) -> Plan:
    """Leave the last days free rather than the first, to which the search is indifferent."""
    plan = list(plan)
    for earlier_index, later_index in combinations(range(len(plan)), 2):
        order = plan[later_index]
        is_allowed = all(earlier_index in problem.list_allowed_days(node) for node in order)
        if not plan[earlier_index] and is_allowed and problem.is_feasible(earlier_index, order):
            plan[earlier_index], plan[later_index] = order, []
    return plan
