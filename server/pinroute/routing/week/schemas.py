from typing import Literal, Self

from pydantic import Field, model_validator

from pinroute.routing.schemas import Destination, Itinerary, TimeOfDay
from pinroute.schemas import ApiModel, Coordinates

MAX_DAYS = 7
# OSRM's table service takes 100 coordinates by default, and the start is one of them.
MAX_VISITS = 99

UnplannedReason = Literal[
    "unreachable", "outside_working_hours", "appointment_conflict", "no_capacity"
]


class WorkingDay(ApiModel):
    start_time: TimeOfDay
    end_time: TimeOfDay

    @model_validator(mode="after")
    def check_end_time(self) -> Self:
        if self.end_time <= self.start_time:
            raise ValueError(f"endTime must be after {self.start_time}, got {self.end_time}")
        return self


class WeekVisit(Destination):
    rank: int = Field(default=0, ge=0, description="Visits with a lower rank are dropped last.")
    day_index: int | None = Field(
        default=None, ge=0, description="Fixes the visit to a day. Required with an appointment."
    )

    @model_validator(mode="after")
    def check_appointment_day(self) -> Self:
        if self.appointment_time is not None and self.day_index is None:
            raise ValueError("dayIndex is required when a visit has an appointmentTime")
        return self


class WeekRequest(ApiModel):
    start: Coordinates
    return_to_start: bool = False
    days: list[WorkingDay] = Field(min_length=1, max_length=MAX_DAYS)
    visits: list[WeekVisit] = Field(min_length=1, max_length=MAX_VISITS)

    @model_validator(mode="after")
    def check_day_indexes(self) -> Self:
        for visit in self.visits:
            if visit.day_index is not None and visit.day_index >= len(self.days):
                raise ValueError(f"dayIndex must be below {len(self.days)}, got {visit.day_index}")
        return self


class UnplannedVisit(ApiModel):
    visit_index: int
    reason: UnplannedReason


class WeekResponse(ApiModel):
    days: list[Itinerary] = Field(description="One per day of the request.")
    unplanned_visits: list[UnplannedVisit]
