"""An SMTP server on loopback that records the messages it accepts."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

SENDER = "Pinroute <no-reply@pinroute.test>"


class SmtpInbox:
    def __init__(self):
        self.messages = []
        self.recipients = []
        # Replies to the next RCPT commands, such as "451 Try again later".
        self.refusals = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.refusals:
            return self.refusals.pop(0)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.recipients.extend(envelope.rcpt_tos)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_listener(port):
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


def get_plain_text(message):
    return message.get_body(["plain"]).get_content().replace("\r\n", "\n")
