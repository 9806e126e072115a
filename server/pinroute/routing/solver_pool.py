"""Runs solvers in worker processes.

Threads would stall every other request: OR-Tools' routing library holds the GIL while it searches.
"""

from collections.abc import Callable
from typing import TypeVar

import anyio
from anyio import to_process

from pinroute.routing.errors import SolverBusyError

RETRY_AFTER_SECONDS = 5

ProblemT = TypeVar("ProblemT")
ResultT = TypeVar("ResultT")


class SolverPool:
    def __init__(self, process_count: int, queue_timeout_seconds: float) -> None:
        self._semaphore = anyio.Semaphore(process_count)
        self._queue_timeout_seconds = queue_timeout_seconds

    async def run_solver(self, solver: Callable[[ProblemT], ResultT], problem: ProblemT) -> ResultT:
        """Return `solver(problem)`. Both must be picklable. Cancellation ends the process."""
        try:
            with anyio.fail_after(self._queue_timeout_seconds):
                await self._semaphore.acquire()
        except TimeoutError:
            raise SolverBusyError(
                f"no solver process became free within {self._queue_timeout_seconds} s",
                headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
            ) from None
        try:
            return await to_process.run_sync(solver, problem, cancellable=True)
        finally:
            self._semaphore.release()
