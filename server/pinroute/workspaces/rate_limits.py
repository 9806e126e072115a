from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends

from pinroute.auth.dependencies import CurrentUserDep
from pinroute.dependencies import RateLimiterDep, SettingsDep


@dataclass
class InviteRateLimits:
    limiter: RateLimiterDep
    settings: SettingsDep
    user: CurrentUserDep

    def count_invite_mail(self, recipient: str) -> None:
        self.limiter.enforce_limit(self.settings.invite_rate_limit, "invite", str(self.user.id))
        self.limiter.enforce_limit(self.settings.invite_mail_rate_limit, "invite_mail", recipient)

    def count_acceptance_attempt(self) -> None:
        limit = self.settings.invite_accept_rate_limit
        self.limiter.enforce_limit(limit, "invite_accept", str(self.user.id))


InviteRateLimitsDep = Annotated[InviteRateLimits, Depends()]
