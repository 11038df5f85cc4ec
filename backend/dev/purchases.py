"""Purchases without a store, for development, tests and benchmarks."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.purchase import ProductId, Purchase, Store

BILLING_PERIODS = {ProductId.MONTHLY: timedelta(days=30), ProductId.YEARLY: timedelta(days=365)}


async def grant_premium(session: AsyncSession, *, account_id: UUID) -> None:
    """Stores a yearly purchase for `account_id` in the caller's transaction. Idempotent."""
    now = datetime.now(UTC)
    purchase = insert(Purchase).values(
        store=Store.APPLE,
        store_purchase_id=f"granted:{account_id}",
        account_id=account_id,
        product_id=ProductId.YEARLY,
        is_sandbox=True,
        is_active=True,
        expires_at=now + BILLING_PERIODS[ProductId.YEARLY],
        checked_at=now,
    )
    await session.execute(purchase.on_conflict_do_nothing())
