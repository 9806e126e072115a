import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends

from pinroute.routing.day import service as day_service
from pinroute.routing.day.schemas import RouteRequest, RouteResponse
from pinroute.routing.dependencies import (
    RouterDep,
    SolverPoolDep,
    enforce_route_limit,
    enforce_week_plan_limit,
)
from pinroute.routing.errors import RoutingTimeoutError
from pinroute.routing.week import service as week_service
from pinroute.routing.week.schemas import WeekRequest, WeekResponse

# The error response must arrive within the app's 15 s request timeout.
TOTAL_TIMEOUT_SECONDS = 13

router = APIRouter(tags=["routing"])


@asynccontextmanager
async def enforce_total_timeout() -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(TOTAL_TIMEOUT_SECONDS):
            yield
    except TimeoutError:
        raise RoutingTimeoutError(f"routing took more than {TOTAL_TIMEOUT_SECONDS} s") from None


@router.post("/route", dependencies=[Depends(enforce_route_limit)])
async def plan_route(
    request: RouteRequest, road_router: RouterDep, solver_pool: SolverPoolDep
) -> RouteResponse:
    """Order a day's stops. Needs no token and stores nothing.

    Errors: 422 `start_unreachable`; 503 `router_unavailable`, `solver_busy` or `routing_timeout`.
    """
    async with enforce_total_timeout():
        return await day_service.plan_route(road_router, solver_pool, request)


@router.post("/route/week", dependencies=[Depends(enforce_week_plan_limit)])
async def plan_week(
    request: WeekRequest, road_router: RouterDep, solver_pool: SolverPoolDep
) -> WeekResponse:
    """Propose one route per working day. Needs no token and stores nothing.

    Errors: 422 `start_unreachable`; 503 `router_unavailable`, `solver_busy` or `routing_timeout`.
    """
    async with enforce_total_timeout():
        return await week_service.plan_week(road_router, solver_pool, request)
