"""The health check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from pinroute.database import SessionDep
from pinroute.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: SessionDep) -> Health:
    """Return 200 when the database is reachable, and 503 otherwise."""
    session.exec(select(1))
    return Health(status="ok")
