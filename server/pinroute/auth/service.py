"""Sign-up and sign-in."""

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select

from pinroute.auth.device_sessions import start_device_session
from pinroute.auth.errors import EmailTakenError, InvalidCredentialsError
from pinroute.auth.models import User
from pinroute.auth.passwords import hash_password, verify_password
from pinroute.auth.schemas import AuthSession, LoginRequest, RegisterRequest
from pinroute.settings import Settings


def register_user(session: Session, settings: Settings, request: RegisterRequest) -> AuthSession:
    user = User(
        email=request.email,
        name=request.name or request.email.partition("@")[0],
        language=request.language,
        password_hash=hash_password(settings, request.password),
    )
    session.add(user)
    try:
        session.flush()
    except IntegrityError:
        raise EmailTakenError("an account with this email exists") from None
    return start_device_session(session, settings, user)


def log_in_user(session: Session, settings: Settings, request: LoginRequest) -> AuthSession:
    user = find_user_by_email(session, request.email)
    if user is None:
        # Hashing takes as long as verifying, so the response time reveals no address.
        hash_password(settings, request.password)
    if user is None or not verify_and_lock_user(session, settings, user, request.password):
        raise InvalidCredentialsError("email or password is wrong")
    return start_device_session(session, settings, user)


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).first()


def verify_and_lock_user(session: Session, settings: Settings, user: User, password: str) -> bool:
    """Return whether `password` is the user's, and keep it so until the transaction ends.

    Without the lock, a sign-in that overlaps a password change could create a session from the old
    password after the change has revoked the others.
    """
    if not verify_password(settings, password, user.password_hash):
        return False
    query = select(User.id).where(User.id == user.id, User.password_hash == user.password_hash)
    return session.exec(query.with_for_update(key_share=True)).first() is not None
