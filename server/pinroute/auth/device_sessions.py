"""Starts, refreshes and revokes device sessions."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, or_, select

from pinroute.auth.access_tokens import AccessTokenClaims, create_access_token
from pinroute.auth.errors import InvalidAccessTokenError, InvalidRefreshTokenError
from pinroute.auth.models import DeviceSession, User
from pinroute.auth.schemas import AuthSession, UserProfile
from pinroute.clock import get_current_time
from pinroute.hashing import compute_keyed_hash, hash_token
from pinroute.settings import Settings

USER_QUERY = select(User).join(DeviceSession).where(DeviceSession.id == bindparam("session_id"))


def start_device_session(session: Session, settings: Settings, user: User) -> AuthSession:
    refresh_token = secrets.token_hex(32)
    device_session = DeviceSession(
        user_id=user.id,
        refresh_token_hash=hash_token(refresh_token),
        expires_at=calculate_expiry(settings),
    )
    session.add(device_session)
    session.commit()
    return build_auth_session(settings, user, device_session, refresh_token)


def refresh_device_session(session: Session, settings: Settings, refresh_token: str) -> AuthSession:
    """Exchange `refresh_token` for its successor and a new access token.

    A token stays valid until its successor is used, and the successor is derived from it. A retry
    after a lost response, or a concurrent request, therefore receives the same successor.
    """
    device_session = lock_device_session(session, refresh_token)
    if device_session is None or device_session.expires_at <= get_current_time():
        raise InvalidRefreshTokenError("refreshToken is unknown, revoked or expired")
    next_refresh_token = compute_keyed_hash(settings, "refresh_token", refresh_token)
    device_session.previous_refresh_token_hash = hash_token(refresh_token)
    device_session.refresh_token_hash = hash_token(next_refresh_token)
    device_session.expires_at = calculate_expiry(settings)
    user = session.get_one(User, device_session.user_id)
    session.commit()
    return build_auth_session(settings, user, device_session, next_refresh_token)


def end_device_session(session: Session, refresh_token: str) -> None:
    if device_session := lock_device_session(session, refresh_token):
        session.delete(device_session)
    session.commit()


def revoke_device_sessions(session: Session, user_id: UUID, except_id: UUID | None = None) -> None:
    """Revoke the user's sessions other than `except_id`. The caller commits."""
    session.exec(
        delete(DeviceSession).where(
            col(DeviceSession.user_id) == user_id, col(DeviceSession.id) != except_id
        )
    )


def get_signed_in_user(session: Session, claims: AccessTokenClaims) -> User:
    user = session.exec(USER_QUERY, params={"session_id": claims.device_session_id}).first()
    if user is None:
        raise InvalidAccessTokenError("access token belongs to a revoked session")
    return user


def lock_device_session(session: Session, refresh_token: str) -> DeviceSession | None:
    token_hash = hash_token(refresh_token)
    has_token = or_(
        DeviceSession.refresh_token_hash == token_hash,
        DeviceSession.previous_refresh_token_hash == token_hash,
    )
    return session.exec(select(DeviceSession).where(has_token).with_for_update()).first()


def calculate_expiry(settings: Settings) -> datetime:
    return get_current_time() + timedelta(days=settings.refresh_token_ttl_days)


def build_auth_session(
    settings: Settings, user: User, device_session: DeviceSession, refresh_token: str
) -> AuthSession:
    return AuthSession(
        access_token=create_access_token(settings, device_session),
        refresh_token=refresh_token,
        user=UserProfile.model_validate(user, from_attributes=True),
    )
