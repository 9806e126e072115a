import time

import anyio
import pytest

from pinroute.routing.errors import SolverBusyError
from pinroute.routing.solver_pool import SolverPool
from tests.routing.points import build_point


def test_route_is_solved_by_the_production_pool(client, app):
    app.dependency_overrides.clear()
    request = {"start": build_point(0), "stops": [build_point(2), build_point(1)]}

    assert client.post("/route", json=request).json()["order"] == [1, 0]


@pytest.mark.anyio
async def test_solver_is_refused_while_every_process_is_busy():
    pool = SolverPool(process_count=1, queue_timeout_seconds=0.1)

    async with anyio.create_task_group() as task_group:
        task_group.start_soon(pool.run_solver, time.sleep, 3600)
        await anyio.wait_all_tasks_blocked()

        with pytest.raises(SolverBusyError):
            await pool.run_solver(sorted, [2, 1])
        task_group.cancel_scope.cancel()


@pytest.mark.anyio
async def test_failed_solver_frees_its_process():
    pool = SolverPool(process_count=1, queue_timeout_seconds=1)
    with pytest.raises(ValueError, match="empty"):
        await pool.run_solver(min, [])

    assert await pool.run_solver(min, [2, 1]) == 1
