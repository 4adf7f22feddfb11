"""Builds and sends email over SMTP."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate
from functools import cache
from uuid import UUID, uuid4

from saltbush.config import Settings, get_settings

SENDER_NAME = "Saltbush"
FIRST_PERMANENT_SMTP_CODE = 500


class MailError(Exception):
    """Its message holds no address or content, so it may be logged."""


class TransientMailError(MailError):
    """The same message may succeed later."""


class PermanentMailError(MailError):
    """The SMTP server refused the recipient or the message for good."""


def build_email(
    *, to: Address, subject: str, text: str, html: str, message_id: UUID | None = None
) -> EmailMessage:
    """Build a text and HTML message. Pass the same `message_id` when a message is sent again."""
    sender = _get_sender()
    message = EmailMessage(policy=SMTP.clone(cte_type="7bit"))
    message["From"] = sender
    message["To"] = to
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = f"<{message_id or uuid4()}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(text)
    message.add_alternative(html, subtype="html")
    return message


def send_email(message: EmailMessage) -> None:
    """Deliver `message` to the SMTP server, or raise a MailError."""
    settings = get_settings()
    try:
        with closing(_connect(settings)) as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=_load_tls_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)
            # The message is accepted by now; reporting a failed QUIT would get it sent twice.
            with suppress(OSError):
                connection.quit()
    except smtplib.SMTPRecipientsRefused as error:
        raise _classify_refusal(min(code for code, _ in error.recipients.values())) from None
    except smtplib.SMTPDataError as error:
        raise _classify_refusal(error.smtp_code) from None
    except OSError as error:
        raise TransientMailError(f"SMTP delivery failed with {type(error).__name__}") from error


def _connect(settings: Settings) -> smtplib.SMTP:
    host, port, timeout = settings.smtp_host, settings.smtp_port, settings.smtp_timeout_seconds
    # Without it, smtplib makes a reverse DNS lookup that `timeout` does not bound.
    local_hostname = _get_sender().domain
    if settings.smtp_security == "tls":
        context = _load_tls_context()
        return smtplib.SMTP_SSL(host, port, local_hostname, timeout=timeout, context=context)
    return smtplib.SMTP(host, port, local_hostname, timeout=timeout)


@cache
def _load_tls_context() -> ssl.SSLContext:
    """Cached, because parsing the CA certificates blocks every greenlet of the worker."""
    return ssl.create_default_context()


def _get_sender() -> Address:
    return Address(SENDER_NAME, addr_spec=get_settings().mail_from)


def _classify_refusal(smtp_code: int) -> MailError:
    is_permanent = smtp_code >= FIRST_PERMANENT_SMTP_CODE
    error_type = PermanentMailError if is_permanent else TransientMailError
    return error_type(f"SMTP server refused the message with code {smtp_code}")
