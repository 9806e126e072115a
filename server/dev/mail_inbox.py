"""`GET /dev/mail?to=ADDRESS`, from which end-to-end tests read invite and reset codes."""

import re
from ipaddress import ip_address

from fastapi import APIRouter

from dev.console_mailer import ConsoleMailer
from pinroute.dependencies import ClientAddressDep
from pinroute.errors import ForbiddenError
from pinroute.mail.mailer import Mail
from pinroute.schemas import ApiModel

CODE_LINE_PATTERN = re.compile(r"^[A-Z0-9-]{8,}$", re.MULTILINE)


class InboxMail(ApiModel):
    subject: str
    text: str
    code: str


def create_inbox_router(mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/mail")
    def list_mail(to: str, client_address: ClientAddressDep) -> list[InboxMail]:
        """Return the mail sent to `to`, oldest first."""
        # The dev API can listen on the local network, and a reset code grants an account.
        if not is_loopback_address(client_address):
            raise ForbiddenError(f"client address must be loopback, got {client_address}")
        return [
            InboxMail(subject=mail.subject, text=mail.text, code=extract_code(mail))
            for mail in mailer.list_mail(to)
        ]

    return router


def extract_code(mail: Mail) -> str:
    codes: list[str] = CODE_LINE_PATTERN.findall(mail.text)
    return codes[0]


def is_loopback_address(address: str) -> bool:
    try:
        return ip_address(address).is_loopback
    except ValueError:
        return False
