from typing import Annotated

from fastapi import Depends, Request

from pinroute.dependencies import ClientAddressDep, RateLimiterDep, SettingsDep
from pinroute.routing.router import Router
from pinroute.routing.solver_pool import SolverPool

# One pool per server process: requests without a token occupy at most this many cores.
SOLVER_POOL = SolverPool(process_count=2, queue_timeout_seconds=5)


async def get_router(request: Request) -> Router:
    router: Router = request.app.state.router
    return router


async def get_solver_pool() -> SolverPool:
    return SOLVER_POOL


RouterDep = Annotated[Router, Depends(get_router)]
SolverPoolDep = Annotated[SolverPool, Depends(get_solver_pool)]


def enforce_route_limit(
    rate_limiter: RateLimiterDep, settings: SettingsDep, client_address: ClientAddressDep
) -> None:
    rate_limiter.enforce_limit(settings.route_rate_limit, "route", client_address)


def enforce_week_plan_limit(
    rate_limiter: RateLimiterDep, settings: SettingsDep, client_address: ClientAddressDep
) -> None:
    rate_limiter.enforce_limit(settings.week_plan_rate_limit, "week_plan", client_address)
