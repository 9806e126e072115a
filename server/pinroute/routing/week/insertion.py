"""Adds visits to a plan strictly by priority."""

from dataclasses import dataclass

from pinroute.routing.week.problem import Plan, WeekProblem


@dataclass(frozen=True, order=True)
class Insertion:
    added_driving_ms: int
    day_index: int
    order: list[int]


def insert_by_priority(problem: WeekProblem, plan: Plan) -> Plan:
    """Return `plan` with every visit that fits, if need be in place of lower-priority ones."""
    plan = list(plan)
    for node in sorted(problem.visits, key=problem.get_priority):
        if any(node in order for order in plan):
            continue
        insertions = [
            insertion
            for day_index in problem.list_allowed_days(node)
            for insertion in list_insertions(problem, day_index, plan[day_index], node)
        ]
        best = min(insertions) if insertions else find_evicting_insertion(problem, plan, node)
        if best is not None:
            plan[best.day_index] = best.order
    return plan


def list_insertions(
    problem: WeekProblem, day_index: int, order: list[int], node: int
) -> list[Insertion]:
    driving_ms = problem.calculate_driving_ms(day_index, order)
    candidates = [[*order[:index], node, *order[index:]] for index in range(len(order) + 1)]
    return [
        Insertion(
            added_driving_ms=problem.calculate_driving_ms(day_index, candidate) - driving_ms,
            day_index=day_index,
            order=candidate,
        )
        for candidate in candidates
        if problem.is_feasible(day_index, candidate)
    ]


def find_evicting_insertion(problem: WeekProblem, plan: Plan, node: int) -> Insertion | None:
    """Remove visits of lower priority than `node`, lowest first, until one day has room for it."""
    orders = {day_index: list(plan[day_index]) for day_index in problem.list_allowed_days(node)}
    day_index_by_evictable_node = {
        planned_node: day_index
        for day_index, order in orders.items()
        for planned_node in order
        if problem.get_priority(planned_node) > problem.get_priority(node)
    }
    for evicted_node in sorted(day_index_by_evictable_node, key=problem.get_priority, reverse=True):
        day_index = day_index_by_evictable_node[evicted_node]
        orders[day_index].remove(evicted_node)
        if insertions := list_insertions(problem, day_index, orders[day_index], node):
            return min(insertions)
    return None
