"""Types that the day and week endpoints share."""

from typing import Annotated

from pydantic import Field, StringConstraints

from pinroute.routing.schedule import StopTiming
from pinroute.routing.time_units import MS_PER_MINUTE, parse_time_of_day
from pinroute.schemas import ApiModel, Coordinates

MAX_STOPS_PER_ROUTE = 25
MAX_DWELL_MINUTES = 24 * 60

TimeOfDay = Annotated[
    str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$"), Field(examples=["09:00"])
]


class Destination(Coordinates):
    dwell_minutes: int = Field(default=0, ge=0, le=MAX_DWELL_MINUTES)
    appointment_time: TimeOfDay | None = None

    def build_timing(self) -> StopTiming:
        appointment_ms = parse_time_of_day(self.appointment_time) if self.appointment_time else None
        return StopTiming(self.dwell_minutes * MS_PER_MINUTE, appointment_ms)


class TravelTotals(ApiModel):
    distance_meters: int
    duration_seconds: int = Field(description="Driving time, without dwell or waiting.")


class RouteLeg(TravelTotals):
    arrival_offset_seconds: int = Field(description="Time from the route's start to the arrival.")
    wait_seconds: int = Field(description="Time from an early arrival to the appointment.")


class Itinerary(TravelTotals):
    order: list[int] = Field(description="Indexes into the request's stops or visits.")
    legs: list[RouteLeg] = Field(
        description="`legs[i]` ends at `order[i]`. A return to the start adds a last leg."
    )
    end_offset_seconds: int = Field(description="Time from the route's start to its end.")
    polyline: str = Field(description="Encoded with precision 5; empty if `order` is.")
