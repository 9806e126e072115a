"""SQL conditions for finding stored records."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, Text, any_, cast, literal
from sqlalchemy.dialects.postgresql import ARRAY, JSON, JSONB
from sqlmodel import col

from pinroute.sync.models import StoredRecord

IS_NOT_DELETED = col(StoredRecord.tombstoned_at).is_(None)


def has_field_value(field_name: str, values: Iterable[str]) -> ColumnElement[bool]:
    field_value: ColumnElement[str] = cast(col(StoredRecord.document), JSON)[field_name].astext
    # Unlike `IN`, `ANY` takes one parameter however many values there are.
    return field_value == any_(literal(list(values), ARRAY(Text)))


def has_tag(tag_id: str) -> ColumnElement[bool]:
    return cast(cast(col(StoredRecord.document), JSON)["tagIds"], JSONB).contains([tag_id])
