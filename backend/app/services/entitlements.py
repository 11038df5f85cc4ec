from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import PremiumRequiredError
from app.models.account import Account, Role
from app.models.purchase import Purchase

GRANTS_PREMIUM = (Purchase.account_id == bindparam("account_id")) & Purchase.is_active
SELECT_HAS_PREMIUM = select(exists().where(GRANTS_PREMIUM))
SELECT_ACTIVE_PURCHASE = (
    select(Purchase).where(GRANTS_PREMIUM).order_by(Purchase.expires_at.desc()).limit(1)
)


async def find_active_purchase(session: AsyncSession, *, account_id: UUID) -> Purchase | None:
    """Returns the active purchase of `account_id` that expires last."""
    return (await session.scalars(SELECT_ACTIVE_PURCHASE, {"account_id": account_id})).first()


async def require_premium(session: AsyncSession, *, account: Account) -> None:
    if account.role is Role.TRAINER:
        return
    if not await session.scalar(SELECT_HAS_PREMIUM, {"account_id": account.id}):
        raise PremiumRequiredError("Account has no active premium purchase")
