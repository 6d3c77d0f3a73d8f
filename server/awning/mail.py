import smtplib
import ssl
from email import policy
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

from awning.config import ConfigError

SMTP_TIMEOUT_SECONDS = 10
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
# smtplib sends an 8-bit body without negotiating 8BITMIME.
MESSAGE_POLICY = policy.SMTP.clone(cte_type="7bit")


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    """Sends through `smtp://`, `smtp+starttls://` or `smtps://[user:password@]host[:port]`."""

    def __init__(self, url: str, sender: str) -> None:
        self.url = urlsplit(url)
        self.sender = sender
        self.sender_domain = parseaddr(sender)[1].partition("@")[2]
        self.username = unquote(self.url.username or "")
        self.password = unquote(self.url.password or "")
        if self.url.scheme not in DEFAULT_PORTS:
            raise ConfigError(f"SMTP_URL scheme={self.url.scheme!r} is not in {[*DEFAULT_PORTS]}")
        if not self.url.hostname:
            raise ConfigError("SMTP_URL has no host")
        if not (self.username + self.password).isascii():
            raise ConfigError("SMTP_URL has non-ASCII credentials, which smtplib cannot send")
        if not self.sender_domain:
            raise ConfigError(f"SMTP_SENDER={sender!r} is not an email address")
        self.address = (self.url.hostname, self.url.port or DEFAULT_PORTS[self.url.scheme])

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage(MESSAGE_POLICY)
        message["From"] = self.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.sender_domain)
        message.set_content(body)
        with self._open_connection() as connection:
            if self.url.scheme == "smtp+starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.username:
                connection.login(self.username, self.password)
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        # Without a local hostname, smtplib makes a DNS lookup that `timeout` does not cover.
        arguments = (*self.address, self.sender_domain)
        if self.url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(*arguments, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(*arguments, timeout=SMTP_TIMEOUT_SECONDS)
