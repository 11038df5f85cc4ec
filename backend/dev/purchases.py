"""Purchases without a store, for development, tests and benchmarks."""

import re
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.purchase import ProductId, Purchase, Store
from app.services.stores.verifier import (
    InvalidPurchaseError,
    PurchasePendingError,
    PurchaseStatus,
    ReceiptVerifier,
    StoreUnavailableError,
    Verifiers,
    parse_product_id,
)

BILLING_PERIODS = {ProductId.MONTHLY: timedelta(days=30), ProductId.YEARLY: timedelta(days=365)}
RECEIPT_PATTERN = re.compile(
    r"fake:(active|expired|pending|unavailable|unavailable-once):([\w.]+):([\w-]{1,64})"
)


def create_status(purchase_id: str, product_id: ProductId, *, is_active: bool) -> PurchaseStatus:
    now = datetime.now(UTC)
    return PurchaseStatus(
        store_purchase_id=purchase_id,
        product_id=product_id,
        is_sandbox=True,
        is_active=is_active,
        expires_at=now + BILLING_PERIODS[product_id] if is_active else now,
    )


class FakeVerifier(ReceiptVerifier):
    """Accepts receipts of the form `fake:<outcome>:<productId>:<purchaseId>`."""

    def __init__(self) -> None:
        self.failed_receipts: set[str] = set()

    async def verify_receipt(self, purchase_token: str) -> PurchaseStatus:
        match = RECEIPT_PATTERN.fullmatch(purchase_token)
        if match is None:
            raise InvalidPurchaseError(f"purchaseToken does not match {RECEIPT_PATTERN.pattern}")
        outcome, product_id, purchase_id = match.groups()
        if outcome == "pending":
            raise PurchasePendingError("purchaseToken has outcome pending")
        is_first_attempt = purchase_token not in self.failed_receipts
        if outcome == "unavailable" or (outcome == "unavailable-once" and is_first_attempt):
            self.failed_receipts.add(purchase_token)
            raise StoreUnavailableError(f"purchaseToken has outcome {outcome}")
        is_active = outcome != "expired"
        return create_status(purchase_id, parse_product_id(product_id), is_active=is_active)

    async def recheck_purchase(self, purchase: Purchase) -> PurchaseStatus:
        return create_status(
            purchase.store_purchase_id, purchase.product_id, is_active=purchase.is_active
        )

    async def aclose(self) -> None:
        """The fake holds no connections."""


def create_fake_verifiers() -> Verifiers:
    return {store: FakeVerifier() for store in Store}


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
