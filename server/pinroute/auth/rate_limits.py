from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends

from pinroute.dependencies import ClientAddressDep, RateLimiterDep, SettingsDep


@dataclass
class AuthRateLimits:
    """A limit per e-mail address counts known and unknown addresses alike."""

    limiter: RateLimiterDep
    settings: SettingsDep
    client_address: ClientAddressDep

    def count_registration(self) -> None:
        limit = self.settings.register_rate_limit
        self.limiter.enforce_limit(limit, "register", self.client_address)

    def count_login(self) -> None:
        self.limiter.enforce_limit(self.settings.login_rate_limit, "login", self.client_address)

    def count_password_attempt(self, email: str) -> None:
        self.limiter.enforce_limit(self.settings.password_attempt_rate_limit, "password", email)

    def count_reset_request(self) -> None:
        self.limiter.enforce_limit(self.settings.reset_rate_limit, "reset", self.client_address)

    def count_reset_mail(self, email: str) -> None:
        self.limiter.enforce_limit(self.settings.reset_mail_rate_limit, "reset_mail", email)


AuthRateLimitsDep = Annotated[AuthRateLimits, Depends()]
