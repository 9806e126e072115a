from http import HTTPStatus

from fastapi import APIRouter

from pinroute.auth import account_service
from pinroute.auth.dependencies import AccessTokenClaimsDep, CurrentUserDep
from pinroute.auth.rate_limits import AuthRateLimitsDep
from pinroute.auth.schemas import AccountDeletion, PasswordChange, ProfileUpdate, UserProfile
from pinroute.database import SessionDep
from pinroute.dependencies import SettingsDep

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_profile(user: CurrentUserDep) -> UserProfile:
    return UserProfile.model_validate(user, from_attributes=True)


@router.patch("")
def update_profile(update: ProfileUpdate, user: CurrentUserDep, session: SessionDep) -> UserProfile:
    """Change the fields that are present. `language` is the language of the user's mail."""
    account_service.update_profile(session, user, update)
    return UserProfile.model_validate(user, from_attributes=True)


@router.post("/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    change: PasswordChange,
    user: CurrentUserDep,
    claims: AccessTokenClaimsDep,
    session: SessionDep,
    settings: SettingsDep,
    rate_limits: AuthRateLimitsDep,
) -> None:
    """Set the password and revoke the other sessions, or return 403 with code `wrong_password`."""
    rate_limits.count_password_attempt(user.email)
    account_service.change_password(session, settings, user, change, claims.device_session_id)


@router.post("/delete", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    deletion: AccountDeletion,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    rate_limits: AuthRateLimitsDep,
) -> None:
    """Delete the account with the workspaces that have no other member, and leave the rest.

    Returns 403 with code `wrong_password`, or 409 with code `ownership_transfer_required` while
    the user owns a workspace that has other members.
    """
    rate_limits.count_password_attempt(user.email)
    account_service.delete_account(session, settings, user, deletion.password)
