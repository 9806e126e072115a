from uuid import UUID

from pinroute.auth.fields import Credential, DisplayName, Email, NewPassword
from pinroute.languages import DEFAULT_LANGUAGE, Language
from pinroute.schemas import ApiModel


class RegisterRequest(ApiModel):
    """`name` defaults to the part of `email` before the @ sign."""

    email: Email
    password: NewPassword
    name: DisplayName | None = None
    language: Language = DEFAULT_LANGUAGE


class LoginRequest(ApiModel):
    email: Email
    password: Credential


class RefreshTokenRequest(ApiModel):
    refresh_token: Credential


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: Credential
    new_password: NewPassword


class ProfileUpdate(ApiModel):
    name: DisplayName | None = None
    language: Language | None = None


class PasswordChange(ApiModel):
    current_password: Credential
    new_password: NewPassword


class AccountDeletion(ApiModel):
    password: Credential


class UserProfile(ApiModel):
    id: UUID
    email: str
    name: str
    language: Language


class AuthSession(ApiModel):
    access_token: str
    refresh_token: str
    user: UserProfile
