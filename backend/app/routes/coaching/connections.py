from uuid import UUID

from fastapi import APIRouter

from app.dependencies import CurrentMember, DatabaseSession, RegisteredAccount
from app.schemas.connection import ConnectionRequest, ConnectionResponse, ConnectionUpdateRequest
from app.services.coaching.connections import apply_action, request_connection, update_sharing
from app.services.coaching.inbox import load_inbox, load_inbox_entry

router = APIRouter(prefix="/connections", tags=["connections"])


@router.get("")
async def list_connections(
    account: RegisteredAccount, session: DatabaseSession
) -> list[ConnectionResponse]:
    """The inbox, latest activity first. Omits cancelled requests, and a trainer's declined ones."""
    return await load_inbox(session, account=account)


@router.post("", status_code=201)
async def create_connection(
    body: ConnectionRequest, member: CurrentMember, session: DatabaseSession
) -> ConnectionResponse:
    connection = await request_connection(
        session, member=member, trainer_id=body.trainer_id, note=body.note
    )
    return await load_inbox_entry(session, account=member, connection_id=connection.id)


@router.patch("/{connection_id}")
async def update_connection(
    connection_id: UUID,
    body: ConnectionUpdateRequest,
    account: RegisteredAccount,
    session: DatabaseSession,
) -> ConnectionResponse:
    if body.action is not None:
        await apply_action(
            session, account=account, connection_id=connection_id, action=body.action
        )
    if body.sharing is not None:
        await update_sharing(
            session, account=account, connection_id=connection_id, sharing=body.sharing
        )
    return await load_inbox_entry(session, account=account, connection_id=connection_id)
