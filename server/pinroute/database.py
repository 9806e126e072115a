"""The PostgreSQL engine and the per-request session."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

from pinroute.errors import ServiceUnavailableError

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
POOL_SIZE = 15
# For work outside a request's session, such as a WebSocket's membership check.
POOL_OVERFLOW = 5


def create_database_engine(database_url: str | URL) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        pool_pre_ping=True,
        # The most recently used connection has its statements prepared.
        pool_use_lifo=True,
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Statement parameters hold addresses and notes, which must stay out of logs.
        hide_parameters=True,
    )


@asynccontextmanager
async def reserve_connection(semaphore: asyncio.Semaphore) -> AsyncIterator[None]:
    """Wait for pool capacity on the event loop.

    Requests that waited in worker threads could occupy them all, and deadlock the requests that
    hold a connection and need a thread to finish.
    """
    try:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        raise ServiceUnavailableError(
            f"no database connection within {POOL_TIMEOUT_SECONDS} s"
        ) from None
    try:
        yield
    finally:
        semaphore.release()


async def get_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    async with reserve_connection(connection.app.state.session_semaphore):
        session = Session(connection.app.state.engine, expire_on_commit=False)
        try:
            yield session
        finally:
            # After a commit the session holds no connection, and needs no worker thread.
            if session.in_transaction():
                await run_in_threadpool(session.close)


# The function scope releases the connection and its locks before the response is sent.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]
