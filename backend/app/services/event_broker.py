"""One worker's LISTEN connection, and the fan-out from it to the worker's sockets."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from enum import IntEnum
from uuid import UUID

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine

from app.database import DATABASE_TIMEOUT_SECONDS
from app.schemas.event import ControlEvent
from app.services.events import CHANNEL, Notification

MAX_QUEUED_FRAMES = 256
RECONNECT_DELAY_SECONDS = 0.5
HEALTH_CHECK_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_FRAME = 4400
    UNAUTHORIZED = 4401
    AUTHENTICATION_TIMEOUT = 4408


class Subscription:
    """The outgoing queue of one socket. A close code in the queue ends the socket."""

    def __init__(self, token_id: UUID) -> None:
        self.token_id = token_id
        self.queue: asyncio.Queue[str | CloseCode] = asyncio.Queue()
        self.is_closed = False

    def send_frame(self, frame: str) -> None:
        if self.queue.qsize() >= MAX_QUEUED_FRAMES:
            self.close(CloseCode.TRY_AGAIN_LATER)
        if not self.is_closed:
            self.queue.put_nowait(frame)

    def close(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            self.queue.put_nowait(code)


class EventBroker:
    def __init__(self, engine: AsyncEngine) -> None:
        _, self.connect_arguments = engine.dialect.create_connect_args(engine.url)
        self.subscriptions: dict[UUID, set[Subscription]] = {}
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, account_id: UUID, token_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(token_id)
        self.subscriptions.setdefault(account_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions[account_id].remove(subscription)
            if not self.subscriptions[account_id]:
                del self.subscriptions[account_id]

    async def run_listener(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except Exception as error:
                # Any error that ended this loop would stop live events until a restart.
                logger.warning("LISTEN connection failed: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            **self.connect_arguments,
            timeout=DATABASE_TIMEOUT_SECONDS,
            command_timeout=DATABASE_TIMEOUT_SECONDS,
            server_settings={"application_name": CHANNEL},
        )
        try:
            is_terminated = asyncio.Event()
            connection.add_termination_listener(lambda _: is_terminated.set())
            await connection.add_listener(CHANNEL, self.dispatch_notification)
            await self.recover_subscriptions(connection)
            self.is_listening.set()
            while not is_terminated.is_set():
                # Only a query detects a half-open TCP connection.
                await connection.execute("SELECT 1")
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEALTH_CHECK_INTERVAL_SECONDS):
                        await is_terminated.wait()
        finally:
            self.is_listening.clear()
            connection.terminate()

    def dispatch_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        notification = Notification.model_validate_json(payload)
        for account_id in notification.account_ids:
            for subscription in self.subscriptions.get(account_id, ()):
                if notification.frame is not None:
                    subscription.send_frame(notification.frame)
                elif notification.token_id in (None, subscription.token_id):
                    subscription.close(CloseCode.UNAUTHORIZED)

    async def recover_subscriptions(self, connection: asyncpg.Connection) -> None:
        """PostgreSQL replays nothing, so events and revocations since the disconnect are lost."""
        subscriptions = [item for items in self.subscriptions.values() for item in items]
        rows = await connection.fetch(
            "SELECT id FROM access_tokens WHERE id = ANY($1)",
            [subscription.token_id for subscription in subscriptions],
        )
        valid_token_ids = {row["id"] for row in rows}
        for subscription in subscriptions:
            if subscription.token_id in valid_token_ids:
                subscription.send_frame(ControlEvent(type="catch_up").model_dump_json())
            else:
                subscription.close(CloseCode.UNAUTHORIZED)
