"""The synced entities. `...Fields` is what an op can write; `...Record` is what a pull returns.

A field added later needs a default, which records stored without it are served with.
"""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field, StringConstraints

from pinroute.geocoding.schemas import Address, GeocodePrecision
from pinroute.schemas import ApiModel, Latitude, Longitude, ShortText, Text
from pinroute.sync.field_types import (
    DateText,
    EmailAddress,
    HexColor,
    Identifier,
    InstantText,
    MoneyAmount,
    Name,
    NonNegativeInt32,
    Percentage,
    TagIds,
    TagName,
    TimeText,
)
from pinroute.workspaces.schemas import CurrencyCode


class SyncModel(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class ContactAddress(Address, SyncModel):
    pass


class ContactFields(SyncModel):
    first_name: ShortText
    last_name: ShortText
    company: ShortText | None = None
    address: ContactAddress | None = None
    phones: Annotated[list[ShortText], Field(max_length=20)]
    emails: Annotated[list[EmailAddress], Field(max_length=20)]
    tag_ids: TagIds = Field(default_factory=list)
    owner_id: Identifier
    visit_interval_weeks: Annotated[int, Field(ge=1, le=52)] | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    geocode_status: Literal["pending", "ok", "failed", "manual"] | None = None
    geocode_precision: GeocodePrecision | None = None
    position_address: ContactAddress | None = None


class DealFields(SyncModel):
    contact_id: Identifier
    title: ShortText
    value: MoneyAmount
    currency: CurrencyCode
    stage_id: Identifier
    probability: Percentage
    probability_edited: bool = False
    expected_close: DateText | None = None
    status: Literal["open", "won", "lost"]
    closed_at: InstantText | None = None
    lost_reason: ShortText | None = None
    tag_ids: TagIds = Field(default_factory=list)
    owner_id: Identifier


class StageFields(SyncModel):
    name: Name
    order: NonNegativeInt32
    default_probability: Percentage
    color: HexColor = "#64748B"


class ActivityFields(SyncModel):
    contact_id: Identifier
    deal_id: Identifier | None = None
    type: Literal["call", "meeting", "visit", "email", "note"]
    at: InstantText
    note: Annotated[Text, StringConstraints(max_length=2000)] = ""
    follow_up_due: DateText | None = None
    follow_up_done: bool = False
    author_id: Identifier


class PhotoFields(SyncModel):
    activity_id: Identifier
    is_uploaded: bool = False


class TagFields(SyncModel):
    name: TagName
    color: HexColor


class SavedRouteStop(SyncModel):
    contact_id: Identifier
    order: NonNegativeInt32
    dwell_minutes: Annotated[int, Field(ge=0, le=24 * 60)]
    appointment_time: TimeText | None = None
    status: Literal["pending", "visited", "skipped"] = "pending"


class SavedRouteLeg(SyncModel):
    distance_meters: NonNegativeInt32
    duration_seconds: NonNegativeInt32


class RouteFields(SyncModel):
    owner_id: Identifier
    date: DateText
    start_lat: Latitude | None = None
    start_lng: Longitude | None = None
    start_label: ShortText = ""
    start_time: TimeText
    return_to_start: bool = False
    stops: Annotated[list[SavedRouteStop], Field(max_length=25)]
    order_source: Literal["added", "manual", "optimized"] = "added"
    distance_meters: NonNegativeInt32 | None = None
    duration_seconds: NonNegativeInt32 | None = None
    polyline: Annotated[Text, StringConstraints(max_length=1_000_000)] | None = None
    legs: Annotated[list[SavedRouteLeg], Field(max_length=26)] | None = None
    path_key: Annotated[Text, StringConstraints(max_length=1000)] | None = None
    status: Literal["draft", "planned", "done"]
    started_at: InstantText | None = None


class RecordMetadata(SyncModel):
    id: Identifier
    workspace_id: Identifier
    created_at: InstantText
    updated_at: InstantText
    updated_by: Identifier
    deleted: bool
    deleted_at: InstantText | None


class ContactRecord(ContactFields, RecordMetadata):
    pass


class DealRecord(DealFields, RecordMetadata):
    pass


class StageRecord(StageFields, RecordMetadata):
    pass


class ActivityRecord(ActivityFields, RecordMetadata):
    pass


class PhotoRecord(PhotoFields, RecordMetadata):
    pass


class TagRecord(TagFields, RecordMetadata):
    pass


class RouteRecord(RouteFields, RecordMetadata):
    pass
