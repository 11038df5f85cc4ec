"""Decides which connections an account can see."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    exists,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError, NotFoundError
from app.models.account import Account
from app.models.connection import Connection, ConnectionState
from app.models.moderation import Block

AccountId = UUID | SQLColumnExpression[UUID]


class ConnectionNotActiveError(ApiError):
    status_code = 409
    code = "connection_not_active"


def has_block_between(first_id: AccountId, second_id: AccountId) -> ColumnElement[bool]:
    return or_(
        exists().where(Block.blocker_id == first_id, Block.blocked_id == second_id),
        exists().where(Block.blocker_id == second_id, Block.blocked_id == first_id),
    )


def has_party(account_id: AccountId) -> ColumnElement[bool]:
    return or_(Connection.member_id == account_id, Connection.trainer_id == account_id)


VIEWER_ID = bindparam("viewer_id", type_=Uuid)
IS_CONNECTION_VISIBLE = and_(
    has_party(VIEWER_ID), ~has_block_between(Connection.member_id, Connection.trainer_id)
)
SELECT_CONNECTION = select(Connection).where(
    Connection.id == bindparam("connection_id"), IS_CONNECTION_VISIBLE
)
LOCK_CONNECTION = SELECT_CONNECTION.with_for_update(key_share=True).execution_options(
    populate_existing=True
)


async def load_connection(
    session: AsyncSession, *, account: Account, connection_id: UUID, for_update: bool = False
) -> Connection:
    connection = await session.scalar(
        LOCK_CONNECTION if for_update else SELECT_CONNECTION,
        {"connection_id": connection_id, "viewer_id": account.id},
    )
    if connection is None:
        raise NotFoundError(f"Connection {connection_id} does not exist")
    return connection


def require_active(connection: Connection) -> None:
    if connection.state is not ConnectionState.ACTIVE:
        raise ConnectionNotActiveError(f"Connection state must be active, got {connection.state}")
