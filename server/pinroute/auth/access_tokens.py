"""Short-lived JWTs that name a user and a device session."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import BaseModel, Field, ValidationError

from pinroute.auth.errors import InvalidAccessTokenError
from pinroute.auth.models import DeviceSession
from pinroute.clock import get_current_time
from pinroute.settings import Settings

ALGORITHM = "HS256"


class AccessTokenClaims(BaseModel):
    user_id: UUID = Field(alias="sub")
    device_session_id: UUID = Field(alias="sid")
    expires_at: datetime = Field(alias="exp")


def create_access_token(settings: Settings, device_session: DeviceSession) -> str:
    issued_at = get_current_time()
    claims = {
        "sub": str(device_session.user_id),
        "sid": str(device_session.id),
        # The app derives the lifetime from iat, because its clock may be wrong.
        "iat": issued_at,
        "exp": issued_at + timedelta(seconds=settings.access_token_ttl_seconds),
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_access_token(settings: Settings, access_token: str) -> AccessTokenClaims:
    """Check the signature and the expiry. `get_signed_in_user` checks for revocation."""
    try:
        # The process that issued the token may have a clock that is ahead of this one.
        claims = jwt.decode(
            access_token, load_signing_key(settings), [ALGORITHM], options={"verify_iat": False}
        )
        return AccessTokenClaims.model_validate(claims)
    except (jwt.InvalidTokenError, ValidationError, UnicodeEncodeError) as error:
        raise InvalidAccessTokenError("access token is invalid or expired") from error


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)
