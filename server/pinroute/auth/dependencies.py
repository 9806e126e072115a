from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pinroute.auth.access_tokens import AccessTokenClaims, decode_access_token
from pinroute.auth.device_sessions import get_signed_in_user
from pinroute.auth.errors import InvalidAccessTokenError
from pinroute.auth.models import User
from pinroute.database import SessionDep
from pinroute.dependencies import SettingsDep

BearerCredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(bearerFormat="JWT", auto_error=False))
]


async def get_access_token_claims(
    credentials: BearerCredentialsDep, settings: SettingsDep
) -> AccessTokenClaims:
    if credentials is None:
        raise InvalidAccessTokenError("Authorization header must contain a Bearer token")
    return decode_access_token(settings, credentials.credentials)


AccessTokenClaimsDep = Annotated[AccessTokenClaims, Depends(get_access_token_claims)]


def get_current_user(claims: AccessTokenClaimsDep, session: SessionDep) -> User:
    return get_signed_in_user(session, claims)


CurrentUserDep = Annotated[User, Depends(get_current_user)]
