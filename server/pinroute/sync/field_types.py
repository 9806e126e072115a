"""Field types of synced records. Each validates to the JSON value that is stored and served."""

from datetime import UTC, date, datetime
from typing import Annotated, TypeGuard

from pydantic import (
    AfterValidator,
    Field,
    StringConstraints,
    TypeAdapter,
    ValidationError,
    WithJsonSchema,
)

from pinroute.schemas import ShortText

MAX_TAG_COUNT = 50
MAX_MONEY_AMOUNT = 999_999_999_999.99
MAX_INT32 = 2**31 - 1


def format_instant(instant: datetime) -> str:
    """Format like JavaScript's `toISOString`. The results sort in chronological order."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def normalize_instant(text: str) -> str:
    instant = datetime.fromisoformat(text)
    if instant.tzinfo is None:
        raise ValueError("instant must have a UTC offset")
    try:
        return format_instant(instant)
    except OverflowError as error:
        raise ValueError("instant must be within the years 1 to 9999 in UTC") from error


def normalize_date(text: str) -> str:
    return date.fromisoformat(text).isoformat()


def check_decimal_places(amount: float) -> float:
    if round(amount, 2) != amount:
        raise ValueError("amount must have at most 2 decimal places")
    return amount


def check_not_blank(text: str) -> str:
    if not text.strip():
        raise ValueError("text must contain a non-whitespace character")
    return text


Identifier = Annotated[str, StringConstraints(pattern=r"^[^\x00]+$", max_length=128)]
InstantText = Annotated[
    str,
    AfterValidator(normalize_instant),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
DateText = Annotated[
    str, AfterValidator(normalize_date), WithJsonSchema({"type": "string", "format": "date"})
]
TimeText = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Name = Annotated[ShortText, AfterValidator(check_not_blank)]
TagName = Annotated[ShortText, StringConstraints(max_length=30), AfterValidator(check_not_blank)]
EmailAddress = Annotated[
    str, StringConstraints(pattern=r"^[^\s@\x00]+@[^\s@\x00]+\.[^\s@\x00]+$", max_length=254)
]
HexColor = Annotated[str, StringConstraints(pattern=r"^#([0-9A-Fa-f]{3}){1,2}$")]
Percentage = Annotated[int, Field(ge=0, le=100)]
NonNegativeInt32 = Annotated[int, Field(ge=0, le=MAX_INT32)]
TagIds = Annotated[list[Identifier], Field(max_length=MAX_TAG_COUNT)]
# Stored as decimal text and never calculated with. A double preserves all of its 14 digits.
MoneyAmount = Annotated[
    float, Field(ge=0, le=MAX_MONEY_AMOUNT), AfterValidator(check_decimal_places)
]

IDENTIFIER_ADAPTER: TypeAdapter[str] = TypeAdapter(Identifier)


def is_identifier(value: object) -> TypeGuard[str]:
    try:
        IDENTIFIER_ADAPTER.validate_python(value)
    except ValidationError:
        return False
    return True
