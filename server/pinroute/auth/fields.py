"""Validated field types of accounts."""

from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints


def normalize_email(email: str) -> str:
    # Mail software decodes an RFC 2047 encoded word, which would turn it into another address.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    # test_environment accepts the reserved .test domain and disables DNS lookups.
    return validate_email(email, test_environment=True).normalized.lower()


Email = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)
]
DisplayName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=100, pattern=r"^[^\x00-\x1f\x7f-\x9f]*$"
    ),
]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=256)]
# A password, token or code that is only compared with a stored hash.
Credential = Annotated[str, StringConstraints(min_length=1, max_length=256)]
