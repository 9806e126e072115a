"""SQL conditions for finding stored records."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, any_, cast, literal
from sqlalchemy.dialects.postgresql import ARRAY, JSON, JSONB
from sqlmodel import col

from pinroute.sync.models import StoredRecord

IS_NOT_DELETED = col(StoredRecord.tombstoned_at).is_(None)


def is_any_of(expression: SQLColumnExpression[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `IN`, with one array parameter however many values there are."""
    return expression == any_(literal(list(values), ARRAY(Text)))


def has_field_value(field_name: str, values: Iterable[str]) -> ColumnElement[bool]:
    return is_any_of(cast(col(StoredRecord.document), JSON)[field_name].astext, values)


def has_tag(tag_id: str) -> ColumnElement[bool]:
    return cast(cast(col(StoredRecord.document), JSON)["tagIds"], JSONB).contains([tag_id])
