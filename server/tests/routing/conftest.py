import pytest

from pinroute.routing.dependencies import get_solver_pool
from pinroute.routing.osrm import OsrmRouter

OSRM_URL = "http://osrm.test"


class InlineSolverPool:
    """Runs the real solvers without the second that starting a process takes."""

    async def run_solver(self, solver, problem):
        return solver(problem)


@pytest.fixture
def app(app):
    app.dependency_overrides[get_solver_pool] = InlineSolverPool
    return app


@pytest.fixture
def osrm_router():
    return OsrmRouter(OSRM_URL)


@pytest.fixture
def table_service(respx_mock):
    return respx_mock.get(url__startswith=f"{OSRM_URL}/table/")


@pytest.fixture
def route_service(respx_mock):
    return respx_mock.get(url__startswith=f"{OSRM_URL}/route/")
