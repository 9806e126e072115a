"""Password reset by a mailed code."""

import secrets
import string
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from pinroute.auth.device_sessions import revoke_device_sessions, start_device_session
from pinroute.auth.errors import InvalidResetCodeError
from pinroute.auth.models import PasswordReset, User
from pinroute.auth.passwords import hash_password
from pinroute.auth.schemas import AuthSession, PasswordResetConfirmation
from pinroute.clock import get_current_time
from pinroute.codes import generate_code, hash_code
from pinroute.hashing import compute_keyed_hash
from pinroute.mail.mailer import Mail
from pinroute.mail.outbox import add_mail_job
from pinroute.mail.templates import render_mail
from pinroute.settings import Settings

CODE_LENGTH = 8
CODE_TTL_MINUTES = 60
MAX_FAILED_ATTEMPTS = 5


def request_password_reset(session: Session, settings: Settings, email: str) -> UUID:
    """Replace any earlier request for `email`, and return the id of the mail job."""
    job = add_mail_job(session, "password_reset")
    values = {
        "user_id": select(User.id).where(User.email == email).scalar_subquery(),
        "mail_job_id": job.id,
        "code_hash": None,
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_TTL_MINUTES),
    }
    session.exec(
        insert(PasswordReset)
        .values(email_hash=hash_email(settings, email), **values)
        .on_conflict_do_update(index_elements=["email_hash"], set_=values)
    )
    session.commit()
    return job.id


def compose_reset_mail(session: Session, settings: Settings, job_id: UUID) -> Mail | None:
    reset = session.exec(
        select(PasswordReset)
        .where(PasswordReset.mail_job_id == job_id, PasswordReset.expires_at > get_current_time())
        .with_for_update()
    ).first()
    if reset is None or reset.user_id is None:
        return None
    user = session.get_one(User, reset.user_id)
    code = generate_code(string.digits, CODE_LENGTH)
    reset.code_hash = hash_code(settings, code)
    session.commit()
    return render_mail(
        "password_reset",
        user.language,
        recipient=user.email,
        code=code,
        placeholders={"minute_count": CODE_TTL_MINUTES},
    )


def confirm_password_reset(
    session: Session, settings: Settings, request: PasswordResetConfirmation
) -> AuthSession:
    """Set the new password, revoke every session of the user and start a new one."""
    user_id = consume_reset_code(session, settings, request.email, request.code)
    if user_id is None:
        raise InvalidResetCodeError("code is wrong, used, expired or past its attempt limit")
    user = session.get_one(User, user_id)
    user.password_hash = hash_password(settings, request.new_password)
    revoke_device_sessions(session, user.id)
    return start_device_session(session, settings, user)


def consume_reset_code(session: Session, settings: Settings, email: str, code: str) -> UUID | None:
    """Return the user's id if `code` is valid. The row lock serializes concurrent attempts."""
    reset = session.exec(
        select(PasswordReset)
        .where(
            PasswordReset.email_hash == hash_email(settings, email),
            PasswordReset.expires_at > get_current_time(),
            PasswordReset.failed_attempt_count < MAX_FAILED_ATTEMPTS,
        )
        .with_for_update()
    ).first()
    if reset is None:
        return None
    if not secrets.compare_digest(reset.code_hash or "", hash_code(settings, code)):
        reset.failed_attempt_count += 1
        session.commit()
        return None
    session.delete(reset)
    return reset.user_id


def cancel_password_reset(session: Session, user_id: UUID) -> None:
    session.exec(delete(PasswordReset).where(col(PasswordReset.user_id) == user_id))


def hash_email(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings, "email", email)
