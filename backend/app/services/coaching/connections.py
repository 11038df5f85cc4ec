"""The life cycle of a connection. Lock order: the member's account, then the connection."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError, WrongRoleError
from app.models.account import Account, Role
from app.models.connection import OPEN_STATES, Connection, ConnectionState
from app.models.trainer import IS_TRAINER_VERIFIED, Trainer
from app.schemas.connection import ConnectionAction, SharingUpdate
from app.schemas.event import ChangeEvent
from app.services.account_lock import lock_account
from app.services.coaching.access import load_connection, require_active
from app.services.coaching.directory import load_trainer_detail
from app.services.coaching.summaries import set_shared_categories
from app.services.events import publish_event
from app.services.rate_limits import RateLimit, consume_rate_limit

MAX_ACTIVE_CONNECTIONS = 3
REQUEST_LIMIT = RateLimit("connection_requests_per_day", 20, timedelta(days=1))


class ConnectionLimitError(ApiError):
    status_code = 403
    code = "connection_limit"


class AlreadyConnectedError(ApiError):
    status_code = 409
    code = "already_connected"


class NotAcceptingClientsError(ApiError):
    status_code = 409
    code = "not_accepting_clients"


class TrainerNotVerifiedError(ApiError):
    status_code = 409
    code = "trainer_not_verified"


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"


@dataclass(frozen=True)
class Transition:
    source: ConnectionState
    target: ConnectionState
    roles: tuple[Role, ...]


TRANSITIONS = {
    ConnectionAction.ACCEPT: Transition(
        ConnectionState.REQUESTED, ConnectionState.ACTIVE, (Role.TRAINER,)
    ),
    ConnectionAction.DECLINE: Transition(
        ConnectionState.REQUESTED, ConnectionState.DECLINED, (Role.TRAINER,)
    ),
    ConnectionAction.CANCEL: Transition(
        ConnectionState.REQUESTED, ConnectionState.ENDED, (Role.MEMBER,)
    ),
    ConnectionAction.END: Transition(
        ConnectionState.ACTIVE, ConnectionState.ENDED, (Role.MEMBER, Role.TRAINER)
    ),
}


async def publish_connection_change(session: AsyncSession, connection: Connection) -> None:
    event = ChangeEvent(type="connection", connection_id=connection.id)
    await publish_event(session, event, account_ids=connection.party_ids)


async def validate_activation(session: AsyncSession, *, member_id: UUID, trainer_id: UUID) -> None:
    """The caller holds the member's lock."""
    if not await session.scalar(select(IS_TRAINER_VERIFIED).where(Trainer.id == trainer_id)):
        raise TrainerNotVerifiedError(f"Trainer {trainer_id} is not verified")
    count_active = select(func.count()).where(
        Connection.member_id == member_id, Connection.state == ConnectionState.ACTIVE
    )
    if (await session.scalars(count_active)).one() >= MAX_ACTIVE_CONNECTIONS:
        raise ConnectionLimitError(f"Member has {MAX_ACTIVE_CONNECTIONS} active connections")


async def request_connection(
    session: AsyncSession, *, member: Account, trainer_id: UUID, note: str
) -> Connection:
    await lock_account(session, member.id)
    trainer = await load_trainer_detail(session, member=member, trainer_id=trainer_id)
    select_pair = select(Connection.id).filter_by(member_id=member.id, trainer_id=trainer_id)
    if await session.scalar(select_pair.where(Connection.state.in_(OPEN_STATES))):
        raise AlreadyConnectedError(f"Member has an open connection with trainer {trainer_id}")
    if not trainer.is_accepting_clients:
        raise NotAcceptingClientsError(f"Trainer {trainer_id} does not accept new clients")
    await validate_activation(session, member_id=member.id, trainer_id=trainer_id)
    await consume_rate_limit(session, REQUEST_LIMIT, subject=str(member.id))

    connection = Connection(
        member_id=member.id, trainer_id=trainer_id, state=ConnectionState.REQUESTED, note=note
    )
    session.add(connection)
    await session.flush()
    await publish_connection_change(session, connection)
    return connection


async def apply_action(
    session: AsyncSession, *, account: Account, connection_id: UUID, action: ConnectionAction
) -> None:
    """Repeating an `action` changes nothing, so a client can retry."""
    transition = TRANSITIONS[action]
    connection = await load_connection(session, account=account, connection_id=connection_id)
    if account.role not in transition.roles:
        raise WrongRoleError(f"Role {account.role} cannot apply action {action}")
    await lock_account(session, connection.member_id)
    connection = await load_connection(
        session, account=account, connection_id=connection_id, for_update=True
    )
    if connection.state is transition.target:
        return
    if connection.state is not transition.source:
        raise InvalidTransitionError(
            f"Action {action} requires state {transition.source}, got {connection.state}"
        )

    if transition.target is ConnectionState.ACTIVE:
        await validate_activation(
            session, member_id=connection.member_id, trainer_id=connection.trainer_id
        )
        connection.accepted_at = datetime.now(UTC)
    else:
        await set_shared_categories(session, connection, categories=set())
    connection.state = transition.target
    await publish_connection_change(session, connection)


async def end_connections(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Ends the matching connections that are open, and notifies the parties of all matches."""
    statement = select(Connection).where(*conditions).order_by(Connection.id)
    for connection in await session.scalars(statement.with_for_update(key_share=True)):
        if connection.state in OPEN_STATES:
            connection.state = ConnectionState.ENDED
            await set_shared_categories(session, connection, categories=set())
        await publish_connection_change(session, connection)


async def update_sharing(
    session: AsyncSession, *, account: Account, connection_id: UUID, sharing: SharingUpdate
) -> None:
    """Turning a category off succeeds in every state, so that a client's retries end."""
    connection = await load_connection(
        session, account=account, connection_id=connection_id, for_update=True
    )
    if account.role is not Role.MEMBER:
        raise WrongRoleError(f"Role {account.role} cannot change sharing")
    toggles = dict.fromkeys(connection.shared_categories, True)
    toggles |= sharing.model_dump(exclude_none=True)
    categories = {category for category, is_shared in toggles.items() if is_shared}
    if categories:
        require_active(connection)
    await set_shared_categories(session, connection, categories=categories)
    await publish_connection_change(session, connection)
