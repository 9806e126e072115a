"""The PostgreSQL engine and the per-request session."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str | URL) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        pool_pre_ping=True,
        # Statement parameters hold addresses and notes, which must stay out of logs.
        hide_parameters=True,
    )


def get_session(connection: HTTPConnection) -> Iterator[Session]:
    with Session(connection.app.state.engine, expire_on_commit=False) as session:
        yield session


SessionDep = Annotated[Session, Depends(get_session)]
