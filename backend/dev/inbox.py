"""A local SMTP server that keeps the messages it receives in memory."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import Message

from aiosmtpd.handlers import Message as MessageHandler
from aiosmtpd.smtp import SMTP

from app.config import SmtpSettings

LOOPBACK_HOST = "127.0.0.1"


class Inbox(MessageHandler):
    smtp_settings: SmtpSettings

    def __init__(self, is_verbose: bool) -> None:
        super().__init__()
        self.is_verbose = is_verbose
        self.messages: list[Message] = []

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)
        if self.is_verbose:
            print(f"Mail to {message['To']}: {message['Subject']}", flush=True)

    def find_latest_code(self, email: str | None = None) -> str | None:
        for message in reversed(self.messages):
            match = re.search(r"\d{6}", message["Subject"])
            if match and email in (None, message["To"]):
                return match.group()
        return None


@asynccontextmanager
async def run_inbox(*, is_verbose: bool = False) -> AsyncIterator[Inbox]:
    inbox = Inbox(is_verbose)
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(inbox, hostname=LOOPBACK_HOST), LOOPBACK_HOST, 0
    ) as server:
        inbox.smtp_settings = SmtpSettings(
            host=LOOPBACK_HOST,
            port=server.sockets[0].getsockname()[1],
            security="none",
            sender="Ringside <hello@example.com>",
            username=None,
            password=None,
        )
        yield inbox
