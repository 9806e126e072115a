"""The routes that need no access token."""

from http import HTTPStatus

from fastapi import APIRouter

from pinroute.auth import device_sessions, password_resets, service
from pinroute.auth.rate_limits import AuthRateLimitsDep
from pinroute.auth.schemas import (
    AuthSession,
    LoginRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshTokenRequest,
    RegisterRequest,
)
from pinroute.database import SessionDep
from pinroute.dependencies import SettingsDep
from pinroute.mail.queue import MailQueueDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register")
def register_user(
    request: RegisterRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limits: AuthRateLimitsDep,
) -> AuthSession:
    """Create an account and sign in, or return 409 with code `email_taken`."""
    rate_limits.count_registration()
    return service.register_user(session, settings, request)


@router.post("/login")
def log_in(
    request: LoginRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limits: AuthRateLimitsDep,
) -> AuthSession:
    """Sign in, or return 401 with code `invalid_credentials`."""
    rate_limits.count_login()
    rate_limits.count_password_attempt(request.email)
    return service.log_in_user(session, settings, request)


@router.post("/refresh")
def refresh_tokens(
    request: RefreshTokenRequest, session: SessionDep, settings: SettingsDep
) -> AuthSession:
    """Return new tokens, or 401 with code `invalid_refresh_token`. Safe to retry."""
    return device_sessions.refresh_device_session(session, settings, request.refresh_token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(request: RefreshTokenRequest, session: SessionDep) -> None:
    """Revoke the session of `refreshToken`, if it exists."""
    device_sessions.end_device_session(session, request.refresh_token)


@router.post("/password-reset", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(
    request: PasswordResetRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limits: AuthRateLimitsDep,
    mail_queue: MailQueueDep,
) -> None:
    """Mail an 8-digit code if `email` has an account. The response is the same if it has none."""
    rate_limits.count_reset_request()
    rate_limits.count_reset_mail(request.email)
    job_id = password_resets.request_password_reset(session, settings, request.email)
    mail_queue.enqueue_job(job_id)


@router.post("/password-reset/confirm")
def confirm_password_reset(
    request: PasswordResetConfirmation,
    session: SessionDep,
    settings: SettingsDep,
    rate_limits: AuthRateLimitsDep,
) -> AuthSession:
    """Set the password, revoke all sessions and sign in, or return 400 `invalid_reset_code`."""
    rate_limits.count_reset_request()
    return password_resets.confirm_password_reset(session, settings, request)
