"""Changes that a signed-in user makes to their own account."""

from uuid import UUID

from sqlmodel import Session

from pinroute.auth.device_sessions import revoke_device_sessions
from pinroute.auth.errors import WrongPasswordError
from pinroute.auth.models import User
from pinroute.auth.password_resets import cancel_password_reset
from pinroute.auth.passwords import hash_password
from pinroute.auth.schemas import PasswordChange, ProfileUpdate
from pinroute.auth.service import verify_and_lock_user
from pinroute.settings import Settings
from pinroute.sync.revisions import increment_revision
from pinroute.workspaces.service import end_all_memberships, lock_workspaces_of_user


def update_profile(session: Session, user: User, update: ProfileUpdate) -> None:
    if update.language:
        user.language = update.language
    if update.name and update.name != user.name:
        user.name = update.name
        for workspace in lock_workspaces_of_user(session, user):
            increment_revision(session, workspace.id)
    session.commit()


def change_password(
    session: Session,
    settings: Settings,
    user: User,
    change: PasswordChange,
    current_device_session_id: UUID,
) -> None:
    require_password(session, settings, user, change.current_password)
    user.password_hash = hash_password(settings, change.new_password)
    cancel_password_reset(session, user.id)
    revoke_device_sessions(session, user.id, except_id=current_device_session_id)
    session.commit()


def delete_account(session: Session, settings: Settings, user: User, password: str) -> None:
    require_password(session, settings, user, password)
    end_all_memberships(session, user)
    session.delete(user)
    session.commit()


def require_password(session: Session, settings: Settings, user: User, password: str) -> None:
    if not verify_and_lock_user(session, settings, user, password):
        raise WrongPasswordError("the current password is wrong")
