from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import AppSettings, DatabaseSession, RegisteredAccount
from app.schemas.message import (
    MessagePage,
    MessageQuery,
    MessageRequest,
    MessageResponse,
    ReadCursorRequest,
)
from app.services.coaching.messages import advance_read_cursor, load_message_page, store_message

router = APIRouter(prefix="/connections/{connection_id}", tags=["messages"])


@router.get("/messages")
async def list_messages(
    connection_id: UUID,
    query: Annotated[MessageQuery, Query()],
    account: RegisteredAccount,
    session: DatabaseSession,
) -> MessagePage:
    """Without a cursor, returns the latest messages."""
    return await load_message_page(
        session, account=account, connection_id=connection_id, query=query
    )


@router.post("/messages")
async def send_message(
    connection_id: UUID,
    body: MessageRequest,
    account: RegisteredAccount,
    session: DatabaseSession,
    settings: AppSettings,
) -> MessageResponse:
    """A repeated `clientId` returns the stored message."""
    return await store_message(
        session, settings, sender=account, connection_id=connection_id, request=body
    )


@router.put("/read-cursor", status_code=204)
async def update_read_cursor(
    connection_id: UUID,
    body: ReadCursorRequest,
    account: RegisteredAccount,
    session: DatabaseSession,
) -> None:
    """Marks the other party's messages up to `seq` as read."""
    await advance_read_cursor(session, reader=account, connection_id=connection_id, seq=body.seq)
