from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import PremiumRequiredError
from app.models.account import Account, Role
from app.models.purchase import Purchase
from app.schemas.entitlement import EntitlementResponse

GRANTS_PREMIUM = (Purchase.account_id == bindparam("account_id")) & Purchase.is_active
SELECT_HAS_PREMIUM = select(exists().where(GRANTS_PREMIUM))
SELECT_ACTIVE_PURCHASE = (
    select(Purchase).where(GRANTS_PREMIUM).order_by(Purchase.expires_at.desc()).limit(1)
)


async def load_entitlement(session: AsyncSession, *, account: Account) -> EntitlementResponse:
    purchase = await session.scalar(SELECT_ACTIVE_PURCHASE, {"account_id": account.id})
    if purchase is None:
        return EntitlementResponse(
            premium=account.role is Role.TRAINER, product_id=None, expires_at=None, source=None
        )
    return EntitlementResponse(
        premium=True, product_id=purchase.product_id, expires_at=purchase.expires_at, source="store"
    )


async def require_premium(session: AsyncSession, *, account: Account) -> None:
    if account.role is Role.TRAINER:
        return
    if not await session.scalar(SELECT_HAS_PREMIUM, {"account_id": account.id}):
        raise PremiumRequiredError("Account has no active premium purchase")
