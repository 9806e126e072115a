from typing import Self

from pydantic import Field, model_validator

from pinroute.routing.schemas import (
    MAX_STOPS_PER_ROUTE,
    Destination,
    Itinerary,
    TimeOfDay,
    TravelTotals,
)
from pinroute.schemas import ApiModel, Coordinates


class RouteRequest(ApiModel):
    start: Coordinates
    stops: list[Destination] = Field(min_length=1, max_length=MAX_STOPS_PER_ROUTE)
    keep_order: bool = False
    return_to_start: bool = False
    end: Coordinates | None = Field(
        default=None, description="A fixed last point. It takes precedence over `returnToStart`."
    )
    start_time: TimeOfDay | None = Field(default=None, description="Required with appointments.")

    @model_validator(mode="after")
    def check_start_time(self) -> Self:
        if self.start_time is None and any(stop.appointment_time for stop in self.stops):
            raise ValueError("startTime is required when a stop has an appointmentTime")
        return self


class LateAppointment(ApiModel):
    stop_index: int
    late_seconds: int


class RouteResponse(Itinerary):
    given_order_totals: TravelTotals = Field(
        description="The totals of the stops in `order`, visited in the request's sequence."
    )
    late_appointments: list[LateAppointment]
    unreachable_stop_indexes: list[int] = Field(
        description="Stops that no road connects to the start. `order` omits them."
    )
