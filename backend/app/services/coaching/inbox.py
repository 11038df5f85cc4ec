"""Reads connections as one party sees them, in a single statement."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, bindparam, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, defer

from app.models.account import Account
from app.models.connection import Connection, ConnectionState
from app.models.message import Message
from app.models.trainer import IS_TRAINER_VERIFIED, Rating, Trainer
from app.schemas.connection import ConnectionResponse, Party, Sharing
from app.services.coaching.access import IS_CONNECTION_VISIBLE, VIEWER_ID
from app.services.coaching.uploads import build_photo_url

IS_MEMBER = Connection.member_id == VIEWER_ID
OTHER_ID = case((IS_MEMBER, Connection.trainer_id), else_=Connection.member_id)
OWN_READ_SEQ = case((IS_MEMBER, Connection.member_read_seq), else_=Connection.trainer_read_seq)
OTHER_READ_SEQ = case((IS_MEMBER, Connection.trainer_read_seq), else_=Connection.member_read_seq)
LAST_MESSAGE = aliased(Message, name="last_message")
COUNT_UNREAD = select(func.count()).where(
    Message.connection_id == Connection.id,
    Message.seq > OWN_READ_SEQ,
    Message.sender_id != VIEWER_ID,
)

SELECT_ENTRIES = (
    select(
        Connection,
        LAST_MESSAGE,
        Account.id.label("other_id"),
        Account.display_name,
        Trainer.photo_file_name,
        and_(IS_TRAINER_VERIFIED, Account.suspended_at.is_(None)).label("is_verified"),
        COUNT_UNREAD.label("unread_count"),
        OWN_READ_SEQ.label("own_read_seq"),
        OTHER_READ_SEQ.label("other_read_seq"),
        Rating.stars,
    )
    .join_from(Connection, Account, Account.id == OTHER_ID)
    .outerjoin(Trainer, Trainer.id == Account.id)
    .outerjoin(Rating, and_(Rating.trainer_id == Trainer.id, Rating.member_id == VIEWER_ID))
    .outerjoin(
        LAST_MESSAGE,
        and_(LAST_MESSAGE.connection_id == Connection.id, LAST_MESSAGE.seq == Connection.last_seq),
    )
    .options(defer(LAST_MESSAGE.payload, raiseload=True))
    .where(IS_CONNECTION_VISIBLE)
)
SELECT_ENTRY = SELECT_ENTRIES.where(Connection.id == bindparam("connection_id"))
SELECT_INBOX = SELECT_ENTRIES.where(
    or_(
        Connection.accepted_at.is_not(None),
        Connection.state == ConnectionState.REQUESTED,
        and_(Connection.state == ConnectionState.DECLINED, IS_MEMBER),
    )
).order_by(
    func.coalesce(LAST_MESSAGE.sent_at, Connection.accepted_at, Connection.created_at).desc(),
    Connection.id,
)


def describe_entry(row: Row[*tuple[Any, ...]]) -> ConnectionResponse:
    connection: Connection = row.Connection
    return ConnectionResponse(
        id=connection.id,
        member_id=connection.member_id,
        trainer_id=connection.trainer_id,
        state=connection.state,
        note=connection.note,
        sharing={name: name in connection.shared_categories for name in Sharing.model_fields},
        created_at=connection.created_at,
        accepted_at=connection.accepted_at,
        other_party=Party(
            id=row.other_id,
            display_name=row.display_name,
            photo_url=build_photo_url(row.other_id, row.photo_file_name),
            is_verified=bool(row.is_verified),
        ),
        last_message=row.last_message,
        unread_count=row.unread_count,
        own_read_seq=row.own_read_seq,
        other_read_seq=row.other_read_seq,
        own_rating=row.stars,
    )


async def load_inbox(session: AsyncSession, *, account: Account) -> list[ConnectionResponse]:
    rows = await session.execute(SELECT_INBOX, {"viewer_id": account.id})
    return [describe_entry(row) for row in rows]


async def load_inbox_entry(
    session: AsyncSession, *, account: Account, connection_id: UUID
) -> ConnectionResponse:
    """The caller has created or locked the connection in this transaction."""
    parameters = {"viewer_id": account.id, "connection_id": connection_id}
    return describe_entry((await session.execute(SELECT_ENTRY, parameters)).one())
