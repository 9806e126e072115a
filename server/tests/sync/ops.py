"""Builds SyncOps. Times are given in minutes after a fixed instant in the past."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from pinroute.sync.field_types import format_instant

BASE_TIME = datetime(2024, 3, 4, 9, tzinfo=UTC)
FUTURE_MINUTE = 100 * 365 * 24 * 60

DEFAULT_PAYLOADS = {
    "contact": {"firstName": "Dana", "lastName": "Reyes", "phones": [], "emails": [], "tagIds": []},
    "deal": {
        "contactId": "dana",
        "title": "Fleet renewal",
        "value": 1000,
        "currency": "USD",
        "stageId": "lead",
        "probability": 10,
        "status": "open",
        "tagIds": [],
    },
    "stage": {"name": "Lead", "order": 0, "defaultProbability": 10},
    "activity": {"contactId": "dana", "type": "call", "at": "2024-03-04T09:00:00.000Z", "note": ""},
    "photo": {"activityId": "visit"},
    "tag": {"name": "VIP", "color": "#16A34A"},
    "route": {"date": "2024-03-05", "startTime": "09:00", "stops": [], "status": "planned"},
}


def get_time(minute):
    return format_instant(BASE_TIME + timedelta(minutes=minute))


def build_edit(entity, entity_id, /, minute=1, **payload):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "entityId": entity_id,
        "op": "upsert",
        "payload": payload,
        "updatedAt": get_time(minute),
    }


def build_create(entity, entity_id, /, minute=0, **fields):
    payload = DEFAULT_PAYLOADS[entity] | {"createdAt": get_time(minute)} | fields
    return build_edit(entity, entity_id, minute, **payload)


def build_delete(entity, entity_id, minute=1):
    return build_edit(entity, entity_id, minute) | {"op": "delete"}


def build_stops(*contact_ids):
    return [
        {"contactId": contact_id, "order": index, "dwellMinutes": 30}
        for index, contact_id in enumerate(contact_ids)
    ]
