from pinroute.mail.mailer import Mail


class ConsoleMailer:
    """Prints each mail and keeps it in memory."""

    def __init__(self) -> None:
        self.sent_mail: list[Mail] = []

    def send_mail(self, mail: Mail) -> None:
        self.sent_mail.append(mail)
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}\n", flush=True)

    def list_mail(self, recipient: str) -> list[Mail]:
        """Return the mail sent to `recipient`, oldest first."""
        return [mail for mail in self.sent_mail if mail.recipient == recipient.lower()]
