from dataclasses import replace

import pytest

from pinroute.mail.errors import PermanentMailError, TemporaryMailError
from pinroute.mail.mailer import Mail
from pinroute.mail.smtp import SmtpMailer
from pinroute.settings import SmtpSettings
from tests.smtp_listener import SENDER, get_plain_text, run_smtp_listener

MAIL = Mail("dana@example.com", "招待が届いています", "Grüße\n", "<p>Grüße</p>")


@pytest.fixture
def inbox(free_tcp_port):
    with run_smtp_listener(free_tcp_port) as smtp_inbox:
        yield smtp_inbox


@pytest.fixture
def mailer(free_tcp_port):
    return create_mailer(port=free_tcp_port, security="none")


def create_mailer(**fields):
    return SmtpMailer(SmtpSettings(host="127.0.0.1", sender=SENDER, **fields))


def test_mail_arrives_with_its_headers(mailer, inbox):
    mailer.send_mail(MAIL)

    [message] = inbox.messages
    assert (message["From"], message["Subject"]) == (SENDER, MAIL.subject)


def test_mail_arrives_with_both_bodies(mailer, inbox):
    mailer.send_mail(MAIL)

    [message] = inbox.messages
    assert get_plain_text(message) == MAIL.text
    assert message.get_body(["html"]).get_content().strip() == MAIL.html


def test_international_domain_is_sent_in_punycode(mailer, inbox):
    mailer.send_mail(replace(MAIL, recipient="dana@bücher.example"))

    assert inbox.recipients == ["dana@xn--bcher-kva.example"]


@pytest.mark.parametrize(
    "subject",
    [
        "Sales\r\nBcc: eve@example.com",
        "Sales\u2028Bcc: eve@example.com",
        "=?utf-8?q?Sales=0D=0ABcc:_eve@example.com?=",
    ],
)
def test_subject_cannot_add_a_header(mailer, inbox, subject):
    mailer.send_mail(replace(MAIL, subject=subject))

    assert "eve@example.com" in inbox.messages[0]["Subject"]
    assert (inbox.recipients, inbox.messages[0]["Bcc"]) == ([MAIL.recipient], None)


def test_server_without_tls_gets_no_mail_by_default(inbox, free_tcp_port):
    with pytest.raises(TemporaryMailError):
        create_mailer(port=free_tcp_port).send_mail(MAIL)

    assert inbox.messages == []


def test_unreachable_server_is_a_temporary_failure(mailer):
    with pytest.raises(TemporaryMailError):
        mailer.send_mail(MAIL)


def test_unresponsive_server_is_a_temporary_failure(unresponsive_port):
    with pytest.raises(TemporaryMailError, match="Timeout"):
        create_mailer(port=unresponsive_port, timeout_seconds=0.1).send_mail(MAIL)


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("451 Try dana@example.com later", TemporaryMailError),
        ("530 Authenticate before sending to dana@example.com", TemporaryMailError),
        ("<html>dana@example.com</html>", TemporaryMailError),
        ("550 No mailbox dana@example.com", PermanentMailError),
    ],
)
def test_refusal_is_classified_without_quoting_the_address(mailer, inbox, reply, expected_error):
    inbox.refusals = [reply]

    with pytest.raises(expected_error, match=r"^SMTP delivery failed with \w+$"):
        mailer.send_mail(MAIL)
