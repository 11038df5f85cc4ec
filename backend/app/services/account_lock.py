from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import NotFoundError
from app.models.account import Account


async def lock_account(session: AsyncSession, account_id: UUID) -> None:
    """Serializes an account's changes and its deletion. Precedes a profile or connection lock."""
    statement = select(Account.id).filter_by(id=account_id).with_for_update(key_share=True)
    if await session.scalar(statement) is None:
        raise NotFoundError(f"Account {account_id} does not exist")
