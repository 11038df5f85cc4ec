"""Weekly summaries. Every write holds the connection's lock, so none can race a toggle."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Text, delete, func, literal, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.errors import InvalidRequestError
from app.models.account import Account
from app.models.connection import Connection, ConnectionState, SharedSummary
from app.schemas.event import ChangeEvent
from app.schemas.summary import SummaryFields, SummaryResponse
from app.services.coaching.access import load_connection, require_active
from app.services.events import publish_event

HISTORY_WEEK_COUNT = 52
# The week in progress, and two finished weeks to compare.
LATEST_WEEK_COUNT = 3


async def publish_summary_change(session: AsyncSession, connection: Connection) -> None:
    event = ChangeEvent(type="summary", connection_id=connection.id)
    await publish_event(session, event, account_ids=connection.party_ids)


async def set_shared_categories(
    session: AsyncSession, connection: Connection, *, categories: set[str]
) -> None:
    """Deletes the stored copies of every category that is no longer shared."""
    removed_categories = list(set(connection.shared_categories) - categories)
    connection.shared_categories = sorted(categories)
    if not removed_categories:
        return
    await session.execute(
        update(SharedSummary)
        .filter_by(connection_id=connection.id)
        .values(fields=SharedSummary.fields.op("-")(literal(removed_categories, ARRAY(Text))))
    )
    await session.execute(delete(SharedSummary).filter_by(connection_id=connection.id, fields={}))
    await publish_summary_change(session, connection)


def validate_week_start(week_start: date) -> None:
    # East of UTC, a week starts while it is still Sunday on the server.
    latest = datetime.now(UTC).date() + timedelta(days=1)
    earliest = latest - timedelta(weeks=HISTORY_WEEK_COUNT)
    if not earliest <= week_start <= latest:
        raise InvalidRequestError(f"week_start must be {earliest} to {latest}, got {week_start}")


async def save_summary(
    session: AsyncSession,
    *,
    member: Account,
    connection_id: UUID,
    week_start: date,
    summary: SummaryFields,
) -> None:
    validate_week_start(week_start)
    connection = await load_connection(
        session, account=member, connection_id=connection_id, for_update=True
    )
    require_active(connection)
    fields = {
        category: values.model_dump()
        for category, values in summary
        if values is not None and category in connection.shared_categories
    }
    if not fields:
        return
    await session.execute(
        insert(SharedSummary)
        .values(connection_id=connection_id, week_start=week_start, fields=fields)
        .on_conflict_do_update(
            constraint="pk_shared_summaries",
            set_={"fields": SharedSummary.fields.concat(fields), "updated_at": func.now()},
        )
    )
    await publish_summary_change(session, connection)


def describe_summary(summary: SharedSummary) -> SummaryResponse:
    return SummaryResponse(
        **summary.fields,
        connection_id=summary.connection_id,
        week_start=summary.week_start,
        updated_at=summary.updated_at,
    )


async def load_summary_history(
    session: AsyncSession, *, account: Account, connection_id: UUID
) -> list[SummaryResponse]:
    await load_connection(session, account=account, connection_id=connection_id)
    summaries = await session.scalars(
        select(SharedSummary)
        .filter_by(connection_id=connection_id)
        .order_by(SharedSummary.week_start.desc())
        .limit(HISTORY_WEEK_COUNT)
    )
    return [describe_summary(summary) for summary in summaries]


async def load_latest_summaries(
    session: AsyncSession, *, trainer: Account
) -> list[SummaryResponse]:
    latest_summary = aliased(
        SharedSummary,
        select(SharedSummary)
        .where(SharedSummary.connection_id == Connection.id)
        .order_by(SharedSummary.week_start.desc())
        .limit(LATEST_WEEK_COUNT)
        .lateral(),
    )
    summaries = await session.scalars(
        select(latest_summary)
        .join_from(Connection, latest_summary, true())
        .where(Connection.trainer_id == trainer.id, Connection.state == ConnectionState.ACTIVE)
        .order_by(latest_summary.week_start.desc(), Connection.id)
    )
    return [describe_summary(summary) for summary in summaries]
