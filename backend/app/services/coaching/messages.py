from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Executable, Integer, Text, Uuid, bindparam, func, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.errors import WrongRoleError
from app.models.account import Account, Role
from app.models.connection import Connection
from app.models.message import Message, MessageKind
from app.schemas.event import ReadEvent
from app.schemas.message import MessagePage, MessageQuery, MessageRequest, MessageResponse
from app.services.coaching.access import IS_CONNECTION_VISIBLE, load_connection, require_active
from app.services.entitlements import require_premium
from app.services.events import CHANNEL, encode_message_event, publish_event
from app.services.rate_limits import RateLimit, consume_rate_limit

SENDER_ROLES = {
    MessageKind.TEXT: (Role.MEMBER, Role.TRAINER),
    MessageKind.CHECK_IN: (Role.MEMBER,),
    MessageKind.PROGRAMME: (Role.TRAINER,),
}

# Pydantic parses and serializes a UUID's text faster than it serializes asyncpg's UUID subclass.
COLUMNS = [
    column.cast(Text) if isinstance(column.type, Uuid) else column
    for column in Message.__table__.columns
]
SELECT_MESSAGES = select(*COLUMNS).where(Message.connection_id == bindparam("connection_id"))
SELECT_BY_CLIENT_ID = SELECT_MESSAGES.where(
    Message.sender_id == bindparam("sender_id"), Message.client_id == bindparam("client_id")
)
# seq has no gaps, so a page is a closed range, which no query plan can turn into a longer scan.
BEFORE = bindparam("before", type_=Integer)
SELECT_VISIBLE = (
    SELECT_MESSAGES.join(Connection)
    .where(IS_CONNECTION_VISIBLE, Message.seq < BEFORE)
    .order_by(Message.seq)
)
SELECT_NEWER = SELECT_VISIBLE.where(Message.seq > bindparam("after"))
SELECT_OLDER = SELECT_VISIBLE.where(
    Message.seq >= func.least(BEFORE, Connection.last_seq + 1) - bindparam("limit", type_=Integer)
)
# One round trip, because sending is the most frequent write.
APPEND_MESSAGE = text("""
    WITH inserted AS (
        INSERT INTO messages
            (id, connection_id, seq, sender_id, client_id, kind, body, payload, sent_at)
        VALUES
            (:id, :connection_id, :seq, :sender_id, :client_id, :kind, :body, :payload, :sent_at)
    ), updated AS (
        UPDATE connections SET last_seq = :seq WHERE id = :connection_id
    )
    SELECT pg_notify(:channel, :notification)
""")


async def store_message(
    session: AsyncSession,
    settings: Settings,
    *,
    sender: Account,
    connection_id: UUID,
    request: MessageRequest,
) -> MessageResponse:
    """Returns the stored message for a repeated client id, even if a new one would be refused."""
    # The lock makes seq follow commit order, so a reader's cursor never skips a message.
    connection = await load_connection(
        session, account=sender, connection_id=connection_id, for_update=True
    )
    key = {"connection_id": connection_id, "sender_id": sender.id, "client_id": request.client_id}
    stored_row = (await session.execute(SELECT_BY_CLIENT_ID, key)).one_or_none()
    if stored_row is not None:
        return MessageResponse.model_validate(stored_row)

    if sender.role not in SENDER_ROLES[request.kind]:
        raise WrongRoleError(f"Role {sender.role} cannot send kind {request.kind}")
    require_active(connection)
    if sender.role is Role.MEMBER:
        await require_premium(session, account=sender)
    max_requests = settings.messages_per_account_per_minute
    rate_limit = RateLimit("messages_per_minute", max_requests, timedelta(minutes=1))
    await consume_rate_limit(session, rate_limit, subject=str(sender.id))

    message = MessageResponse(
        **dict(request),
        id=uuid4(),
        connection_id=connection_id,
        seq=connection.last_seq + 1,
        sender_id=sender.id,
        sent_at=datetime.now(UTC),
        read_at=None,
    )
    parameters = dict(message) | {
        "payload": message.payload.model_dump_json(exclude_none=True) if message.payload else None,
        "channel": CHANNEL,
        "notification": encode_message_event(message, connection.party_ids),
    }
    await session.execute(APPEND_MESSAGE, parameters)
    return message


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: dict[str, Any]
) -> list[dict[str, Any]]:
    """Builds the dictionaries directly, because `Row._asdict` takes four times as long."""
    result = await session.execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def load_message_page(
    session: AsyncSession, *, account: Account, connection_id: UUID, query: MessageQuery
) -> MessagePage:
    parameters = dict(query, connection_id=connection_id, viewer_id=account.id)
    if query.after is None:
        rows = await fetch_rows(session, SELECT_OLDER, parameters)
        has_more = bool(rows) and rows[0]["seq"] > 1
    else:
        parameters["before"] = min(query.before, query.after + query.limit + 2)
        rows = await fetch_rows(session, SELECT_NEWER, parameters)
        has_more = len(rows) > query.limit
    if not rows:
        # Distinguishes an empty page from a connection that `account` cannot see.
        await load_connection(session, account=account, connection_id=connection_id)
    return MessagePage(items=rows[: query.limit], has_more=has_more)


async def advance_read_cursor(
    session: AsyncSession, *, reader: Account, connection_id: UUID, seq: int
) -> None:
    """The cursor never moves backwards or past the last message."""
    connection = await load_connection(
        session, account=reader, connection_id=connection_id, for_update=True
    )
    is_member = reader.id == connection.member_id
    previous_seq = connection.member_read_seq if is_member else connection.trainer_read_seq
    read_seq = min(seq, connection.last_seq)
    if read_seq <= previous_seq:
        return

    if is_member:
        connection.member_read_seq = read_seq
    else:
        connection.trainer_read_seq = read_seq
    await session.execute(
        update(Message)
        .where(Message.connection_id == connection_id, Message.sender_id != reader.id)
        .where(Message.seq > previous_seq, Message.seq <= read_seq)
        .values(read_at=datetime.now(UTC))
    )
    event = ReadEvent(connection_id=connection_id, reader_id=reader.id, seq=read_seq)
    await publish_event(session, event, account_ids=connection.party_ids)
