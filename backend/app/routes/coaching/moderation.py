from uuid import UUID

from fastapi import APIRouter

from app.dependencies import DatabaseSession, RegisteredAccount
from app.schemas.moderation import BlockResponse, ReportRequest
from app.services.coaching.moderation import create_block, create_report, delete_block, load_blocks

router = APIRouter(tags=["moderation"])


@router.get("/blocks")
async def list_blocks(account: RegisteredAccount, session: DatabaseSession) -> list[BlockResponse]:
    return await load_blocks(session, blocker=account)


@router.put("/blocks/{account_id}", status_code=204)
async def block_account(
    account_id: UUID, account: RegisteredAccount, session: DatabaseSession
) -> None:
    """Ends the open connection, and hides the two accounts and their chats from each other."""
    await create_block(session, blocker=account, blocked_id=account_id)


@router.delete("/blocks/{account_id}", status_code=204)
async def unblock_account(
    account_id: UUID, account: RegisteredAccount, session: DatabaseSession
) -> None:
    await delete_block(session, blocker=account, blocked_id=account_id)


@router.post("/reports", status_code=204)
async def report_account(
    body: ReportRequest, account: RegisteredAccount, session: DatabaseSession
) -> None:
    """The operator sees the report with the latest 20 messages between the two accounts."""
    await create_report(session, reporter=account, request=body)
