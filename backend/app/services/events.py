"""Publishes to every worker's sockets by NOTIFY, which PostgreSQL delivers on commit only."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.schemas.event import ChangeEvent, MessageEvent, ReadEvent
from app.schemas.message import MessageResponse

CHANNEL = "ringside_events"
# PostgreSQL's limit for a NOTIFY payload.
MAX_NOTIFICATION_BYTES = 7999

NOTIFY = select(func.pg_notify(CHANNEL, bindparam("notification", type_=Text)))


class Notification(BaseModel):
    """Sends `frame` to the sockets of `account_ids`, or closes them when it is None."""

    account_ids: list[UUID]
    token_id: UUID | None = None
    frame: str | None = None


def encode_event(event: ChangeEvent | MessageEvent | ReadEvent, account_ids: list[UUID]) -> str:
    frame = event.model_dump_json(by_alias=True)
    return Notification(account_ids=account_ids, frame=frame).model_dump_json()


def encode_message_event(message: MessageResponse, account_ids: list[UUID]) -> str:
    """Omits a `message` that exceeds the NOTIFY limit; the client then fetches it by cursor."""
    event = MessageEvent(connection_id=message.connection_id, seq=message.seq, message=message)
    notification = encode_event(event, account_ids)
    if len(notification.encode()) <= MAX_NOTIFICATION_BYTES:
        return notification
    return encode_event(event.model_copy(update={"message": None}), account_ids)


async def publish_event(
    session: AsyncSession, event: ChangeEvent | ReadEvent, *, account_ids: list[UUID]
) -> None:
    await session.execute(NOTIFY, {"notification": encode_event(event, account_ids)})


async def close_sockets(
    session: AsyncSession, *, account_id: UUID, token_id: UUID | None = None
) -> None:
    """Closes the account's sockets as unauthorized; `token_id` limits that to one device."""
    notification = Notification(account_ids=[account_id], token_id=token_id)
    await session.execute(NOTIFY, {"notification": notification.model_dump_json()})
