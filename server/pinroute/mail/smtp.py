"""A Mailer on an SMTP server."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
from email_validator import validate_email

from pinroute.mail.errors import PermanentMailError, TemporaryMailError
from pinroute.mail.mailer import Mail
from pinroute.settings import SmtpSettings

MIN_PERMANENT_REPLY_CODE = 550


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_mail(self, mail: Mail) -> None:
        try:
            asyncio.run(self._send_message(build_message(self._settings.sender, mail)))
        except (aiosmtplib.SMTPException, OSError) as error:
            error_type = PermanentMailError if is_permanent_failure(error) else TemporaryMailError
            # The cause is dropped because a server's reply can quote the recipient.
            raise error_type(f"SMTP delivery failed with {type(error).__name__}") from None

    async def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        await aiosmtplib.send(
            message,
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
            timeout=settings.timeout_seconds,
        )


def build_message(sender: str, mail: Mail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    # With its domain in Punycode, an address needs no SMTPUTF8 support from the server.
    ascii_recipient = validate_email(mail.recipient, test_environment=True).ascii_email
    message["To"] = ascii_recipient or mail.recipient
    message["Subject"] = sanitize_header_text(mail.subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text, cte="quoted-printable")
    message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
    return message


def sanitize_header_text(text: str) -> str:
    """Remove line breaks, and split the "=?" that would start an RFC 2047 encoded word."""
    return " ".join(text.split()).replace("=?", "= ?")


def is_permanent_failure(error: Exception) -> bool:
    """A refused login or sender is not permanent: it ends when the settings are corrected."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].code >= MIN_PERMANENT_REPLY_CODE
    return isinstance(error, aiosmtplib.SMTPDataError) and error.code >= MIN_PERMANENT_REPLY_CODE
