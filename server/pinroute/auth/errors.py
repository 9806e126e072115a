from pinroute.errors import ApiError, ConflictError, ForbiddenError, UnauthorizedError


class InvalidAccessTokenError(UnauthorizedError):
    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class InvalidRefreshTokenError(UnauthorizedError):
    code = "invalid_refresh_token"


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


class WrongPasswordError(ForbiddenError):
    """Not a 401, which would make the app ask a signed-in user to sign in again."""

    code = "wrong_password"


class EmailTakenError(ConflictError):
    code = "email_taken"


class InvalidResetCodeError(ApiError):
    code = "invalid_reset_code"
