import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate

import aiosmtplib

from app.config import SmtpSettings
from app.errors import ApiError

# Below the app's 10 s request timeout, so that the app receives the error response.
SEND_TIMEOUT_SECONDS = 7

logger = logging.getLogger(__name__)


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"


class Mailer:
    def __init__(
        self, settings: SmtpSettings, timeout_seconds: float = SEND_TIMEOUT_SECONDS
    ) -> None:
        self.settings = settings
        self.timeout_seconds = timeout_seconds

    async def send_message(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message.set_content(body)
        try:
            async with asyncio.timeout(self.timeout_seconds):
                await aiosmtplib.send(
                    message,
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    start_tls=settings.security == "starttls",
                    use_tls=settings.security == "tls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception's message can contain the recipient, so only its type is logged.
            logger.warning("SMTP delivery via %s failed: %s", settings.host, type(error).__name__)
            raise MailUnavailableError("SMTP server did not accept the message") from error
