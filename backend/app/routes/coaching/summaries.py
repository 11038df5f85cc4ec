from uuid import UUID

from fastapi import APIRouter

from app.dependencies import CurrentMember, CurrentTrainer, DatabaseSession, RegisteredAccount
from app.schemas.summary import SummaryFields, SummaryResponse, WeekStart
from app.services.coaching.summaries import (
    load_latest_summaries,
    load_summary_history,
    save_summary,
)

router = APIRouter(prefix="/summaries", tags=["summaries"])


@router.get("")
async def list_latest_summaries(
    trainer: CurrentTrainer, session: DatabaseSession
) -> list[SummaryResponse]:
    """Returns the latest 3 weeks of every client, newest first."""
    return await load_latest_summaries(session, trainer=trainer)


@router.get("/{connection_id}")
async def list_summaries(
    connection_id: UUID, account: RegisteredAccount, session: DatabaseSession
) -> list[SummaryResponse]:
    """Returns the latest 52 weeks of one connection to either party, newest first."""
    return await load_summary_history(session, account=account, connection_id=connection_id)


@router.put("/{connection_id}/{week_start}", status_code=204)
async def upload_summary(
    connection_id: UUID,
    week_start: WeekStart,
    body: SummaryFields,
    member: CurrentMember,
    session: DatabaseSession,
) -> None:
    """Drops categories that are not shared. An omitted category keeps its stored values."""
    await save_summary(
        session, member=member, connection_id=connection_id, week_start=week_start, summary=body
    )
