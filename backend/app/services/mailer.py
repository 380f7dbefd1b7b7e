"""Composes and sends the sign-in email."""

import logging
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from pathlib import Path
from string import Template
from typing import Protocol

import aiosmtplib
from pydantic import NameEmail

from app.errors import MailUnavailableError
from app.limits import CODE_LIFETIME
from app.settings import SmtpSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10

_TEMPLATE_DIRECTORY = Path(__file__).parent.parent / "templates"
_TEXT_TEMPLATE = Template((_TEMPLATE_DIRECTORY / "sign_in_code.txt").read_text(encoding="utf-8"))
_HTML_TEMPLATE = Template((_TEMPLATE_DIRECTORY / "sign_in_code.html").read_text(encoding="utf-8"))


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str) -> None:
        """Deliver `code` to `email`, or raise MailUnavailableError."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_sign_in_code(self, email: str, code: str) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                _compose_message(settings.smtp_sender, email, code),
                recipients=[email],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                # True makes STARTTLS mandatory; aiosmtplib's default falls back to plain text.
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The reply text is not logged: it can quote the subject, which holds the code.
            reply_code = getattr(error, "code", None)
            logger.error("SMTP delivery failed: %s (reply code %s)", type(error).__name__, reply_code)
            raise MailUnavailableError from None


def _compose_message(sender: NameEmail, recipient: str, code: str) -> EmailMessage:
    values = {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)}
    message = EmailMessage()
    message["Subject"] = f"{code} is your Sixfold sign-in code"
    message["From"] = formataddr((sender.name, sender.email))
    message["To"] = recipient
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(_TEXT_TEMPLATE.substitute(values))
    message.add_alternative(_HTML_TEMPLATE.substitute(values), subtype="html")
    return message
