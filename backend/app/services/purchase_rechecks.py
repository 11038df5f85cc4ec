"""Polls the stores for renewals, expiries and refunds."""

import asyncio
import logging
from datetime import UTC, datetime

from sqlalchemy import select

from app.database import SessionFactory
from app.errors import ApiError
from app.models.purchase import Purchase
from app.services.purchases import (
    RETRY_INTERVAL,
    await_store_status,
    compute_next_check,
    get_verifier,
    record_status,
)
from app.services.stores.verifier import PurchaseStatus, StoreUnavailableError, Verifiers

BATCH_SIZE = 500
MAX_CONCURRENT_CHECKS = 5

logger = logging.getLogger(__name__)


async def fetch_check_result(verifiers: Verifiers, purchase: Purchase) -> PurchaseStatus | ApiError:
    try:
        verifier = get_verifier(verifiers, purchase.store)
        return await await_store_status(verifier.recheck_purchase(purchase))
    except ApiError as error:
        return error
    except Exception as error:
        # Unless it is rescheduled, this purchase stays first in every batch.
        logger.exception("Re-check of a purchase from store %s failed", purchase.store)
        return StoreUnavailableError(type(error).__name__)


def record_failure(purchase: Purchase, *, error: ApiError, checked_at: datetime) -> None:
    if isinstance(error, StoreUnavailableError):
        purchase.next_check_at = checked_at + RETRY_INTERVAL
        return
    # A wrong setting also makes a store deny a purchase, so the paid period is honoured.
    logger.warning("Store %s did not confirm a stored purchase: %s", purchase.store, error.detail)
    purchase.is_active = purchase.is_active and purchase.expires_at > checked_at
    purchase.next_check_at = compute_next_check(
        is_active=purchase.is_active, expires_at=purchase.expires_at, now=checked_at
    )


async def recheck_purchase(
    session_factory: SessionFactory, verifiers: Verifiers, due_purchase: Purchase
) -> None:
    checked_at = datetime.now(UTC)
    result = await fetch_check_result(verifiers, due_purchase)
    async with session_factory.begin() as session:
        primary_key = (due_purchase.store, due_purchase.store_purchase_id)
        purchase = await session.get(Purchase, primary_key, with_for_update=True)
        if purchase is None or not purchase.accepts_check(checked_at):
            return
        if isinstance(result, ApiError):
            record_failure(purchase, error=result, checked_at=checked_at)
        else:
            await record_status(session, purchase=purchase, status=result, checked_at=checked_at)


async def recheck_due_purchases(session_factory: SessionFactory, verifiers: Verifiers) -> None:
    query = (
        select(Purchase)
        .where(Purchase.next_check_at <= datetime.now(UTC))
        .order_by(Purchase.next_check_at)
        .limit(BATCH_SIZE)
    )
    async with session_factory() as session:
        due_purchases = iter((await session.scalars(query)).all())

    async def consume_batch() -> None:
        for purchase in due_purchases:
            await recheck_purchase(session_factory, verifiers, purchase)

    async with asyncio.TaskGroup() as tasks:
        for _ in range(MAX_CONCURRENT_CHECKS):
            tasks.create_task(consume_batch())
