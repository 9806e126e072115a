"""The parts of OSRM's response bodies that OsrmRouter reads."""

from pydantic import BaseModel, Field


class ErrorResponse(BaseModel):
    code: str
    message: str = ""


class TableResponse(BaseModel):
    durations: list[list[float | None]]
    distances: list[list[float | None]]


class Route(BaseModel):
    geometry: str


class Waypoint(BaseModel):
    snap_distance_meters: float = Field(alias="distance")


class RouteResponse(BaseModel):
    routes: list[Route] = Field(min_length=1)
    waypoints: list[Waypoint]
