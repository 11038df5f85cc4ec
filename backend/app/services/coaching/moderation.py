"""Blocks and reports."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from app.errors import NotFoundError
from app.models.account import Account, Role
from app.models.connection import Connection
from app.models.message import Message
from app.models.moderation import Block, Report
from app.models.trainer import IS_TRAINER_VERIFIED, Trainer
from app.schemas.moderation import BlockResponse, ReportRequest
from app.services.account_lock import lock_account
from app.services.coaching.access import has_party
from app.services.coaching.connections import end_connections
from app.services.rate_limits import RateLimit, consume_rate_limit

REPORT_LIMIT = RateLimit("reports_per_day", 20, timedelta(days=1))
REPORT_MESSAGE_COUNT = 20

SELECT_REPORTS = select(Report).options(joinedload(Report.reporter), joinedload(Report.reported))


async def require_known_party(session: AsyncSession, *, account: Account, other_id: UUID) -> None:
    """Ignores blocks, so that blocking someone first does not prevent their report or block."""
    conditions = [exists().where(has_party(account.id), has_party(other_id))]
    if account.role is Role.MEMBER:
        conditions.append(exists().where(Trainer.id == other_id, IS_TRAINER_VERIFIED))
    if other_id == account.id or not await session.scalar(select(or_(*conditions))):
        raise NotFoundError(f"Account {other_id} does not exist")


async def create_block(session: AsyncSession, *, blocker: Account, blocked_id: UUID) -> None:
    member_id = blocker.id if blocker.role is Role.MEMBER else blocked_id
    await lock_account(session, member_id)
    await require_known_party(session, account=blocker, other_id=blocked_id)
    await session.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    await end_connections(session, has_party(blocker.id), has_party(blocked_id))


async def delete_block(session: AsyncSession, *, blocker: Account, blocked_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=blocked_id))


async def load_blocks(session: AsyncSession, *, blocker: Account) -> list[BlockResponse]:
    rows = await session.execute(
        select(Account.id.label("account_id"), Account.display_name, Block.created_at)
        .join_from(Block, Account, Account.id == Block.blocked_id)
        .where(Block.blocker_id == blocker.id)
        .order_by(Block.created_at.desc())
    )
    return [BlockResponse.model_validate(row) for row in rows]


async def create_report(
    session: AsyncSession, *, reporter: Account, request: ReportRequest
) -> None:
    await require_known_party(session, account=reporter, other_id=request.account_id)
    await consume_rate_limit(session, REPORT_LIMIT, subject=str(reporter.id))
    session.add(
        Report(
            reporter_id=reporter.id,
            reported_id=request.account_id,
            reason=request.reason,
            details=request.details,
        )
    )


async def load_open_reports(session: AsyncSession) -> Sequence[Report]:
    statement = SELECT_REPORTS.where(Report.resolved_at.is_(None)).order_by(Report.created_at)
    return (await session.scalars(statement)).all()


async def load_report(session: AsyncSession, *, report_id: UUID) -> Report:
    report = await session.scalar(SELECT_REPORTS.where(Report.id == report_id))
    if report is None:
        raise NotFoundError(f"Report {report_id} does not exist")
    return report


async def load_report_messages(session: AsyncSession, *, report: Report) -> Sequence[Message]:
    """Returns the latest messages between the report's two accounts, oldest first."""
    messages = await session.scalars(
        select(Message)
        .join(Connection)
        .where(has_party(report.reporter_id), has_party(report.reported_id))
        .order_by(Message.sent_at.desc())
        .limit(REPORT_MESSAGE_COUNT)
    )
    return messages.all()[::-1]


async def load_report_notes(session: AsyncSession, *, report: Report) -> Sequence[str]:
    """Returns the notes of the coaching requests between the report's two accounts."""
    notes = await session.scalars(
        select(Connection.note)
        .where(has_party(report.reporter_id), has_party(report.reported_id), Connection.note != "")
        .order_by(Connection.created_at)
    )
    return notes.all()


async def resolve_report(session: AsyncSession, *, report_id: UUID) -> None:
    report = await load_report(session, report_id=report_id)
    report.resolved_at = datetime.now(UTC)
