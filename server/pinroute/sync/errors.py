from typing import Literal

from pydantic import ValidationError

from pinroute.errors import InvalidRequestError

RejectionCode = Literal[
    "invalid_op",
    "invalid_payload",
    "invalid_reference",
    "record_not_found",
    "record_purged",
    "owner_required",
    "route_owner_required",
    "too_many_stages",
    "too_few_stages",
    "stage_not_empty",
]


class OpRejectedError(Exception):
    """Rejects one op. The request succeeds, and its other ops are applied."""

    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class InvalidCursorError(InvalidRequestError):
    code = "invalid_cursor"


def describe_validation_error(error: ValidationError) -> str:
    detail = error.errors()[0]
    return f"{'.'.join(str(part) for part in detail['loc'])}: {detail['type']}"
