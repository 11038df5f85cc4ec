"""Verifies receipts, assigns each purchase to one account and records its status."""

import asyncio
import logging
from collections.abc import Awaitable
from datetime import UTC, datetime, timedelta
from json import JSONDecodeError
from uuid import UUID

import httpx
from pydantic import ValidationError
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError, UnauthorizedError
from app.models.account import Account
from app.models.purchase import Purchase, Store
from app.services.rate_limits import RateLimit, commit_rate_limit
from app.services.stores.verifier import (
    PurchaseStatus,
    ReceiptVerifier,
    StoreUnavailableError,
    Verifiers,
)

# Below the app's 10 s request timeout, so that the app receives the error response.
STORE_TIMEOUT_SECONDS = 7
VERIFICATION_LIMIT = RateLimit("purchase_verifications", 30, timedelta(minutes=10))
RETRY_INTERVAL = timedelta(minutes=5)
ACTIVE_CHECK_INTERVAL = timedelta(hours=6)
MAX_INACTIVE_CHECK_INTERVAL = timedelta(days=1)
# Longer than Apple's billing retry (60 days) and Google's longest pause (3 months).
REACTIVATION_WINDOW = timedelta(days=120)

logger = logging.getLogger(__name__)


class PurchaseOwnershipError(ApiError):
    status_code = 409
    code = "purchase_owned_by_other_account"


class StoreNotConfiguredError(ApiError):
    status_code = 503
    code = "store_not_configured"


def get_verifier(verifiers: Verifiers, store: Store) -> ReceiptVerifier:
    if store not in verifiers:
        raise StoreNotConfiguredError(f"Server has no credentials for store {store}")
    return verifiers[store]


async def await_store_status(request: Awaitable[PurchaseStatus]) -> PurchaseStatus:
    """Reports a timeout, a transport error or a malformed response as StoreUnavailableError."""
    try:
        return await asyncio.wait_for(request, STORE_TIMEOUT_SECONDS)
    except StoreUnavailableError as error:
        logger.warning("Store request failed: %s", error.detail)
        raise
    except (TimeoutError, httpx.HTTPError, JSONDecodeError, ValidationError) as error:
        # The exception's message can contain a purchase token, so only its type is reported.
        logger.warning("Store request failed: %s", type(error).__name__)
        raise StoreUnavailableError(f"Store request failed: {type(error).__name__}") from error


def compute_next_check(*, is_active: bool, expires_at: datetime, now: datetime) -> datetime | None:
    if is_active:
        renewal_check_at = expires_at if expires_at > now else now + RETRY_INTERVAL
        return min(renewal_check_at, now + ACTIVE_CHECK_INTERVAL)
    if now - expires_at > REACTIVATION_WINDOW:
        return None
    # Exponential backoff: a late renewal is most likely just after `expires_at`.
    return now + min(max(abs(now - expires_at), RETRY_INTERVAL), MAX_INACTIVE_CHECK_INTERVAL)


async def record_status(
    session: AsyncSession, *, purchase: Purchase, status: PurchaseStatus, checked_at: datetime
) -> None:
    """The caller holds the row lock of `purchase`."""
    purchase.product_id = status.product_id
    purchase.is_active = status.is_active
    purchase.expires_at = status.expires_at
    purchase.checked_at = checked_at
    purchase.next_check_at = (
        checked_at
        if status.needs_acknowledgement
        else compute_next_check(
            is_active=status.is_active, expires_at=status.expires_at, now=checked_at
        )
    )
    if status.replaced_purchase_id:
        await session.execute(
            update(Purchase)
            .filter_by(store=purchase.store, store_purchase_id=status.replaced_purchase_id)
            .values(is_replaced=True, is_active=False, next_check_at=None)
        )


async def claim_purchase(
    session: AsyncSession,
    *,
    account_id: UUID,
    store: Store,
    status: PurchaseStatus,
    checked_at: datetime,
) -> Purchase:
    """Assigns the purchase to `account_id` and locks its row.

    It belongs to the buyer named by the store while that account exists, otherwise to the first
    account that claims it.
    """
    existing_account_ids = set(
        await session.scalars(
            select(Account.id)
            .where(Account.id.in_([account_id, status.buyer_account_id]))
            .with_for_update(read=True, key_share=True)
        )
    )
    if account_id not in existing_account_ids:
        raise UnauthorizedError("Account was deleted during verification")
    if existing_account_ids != {account_id}:
        raise PurchaseOwnershipError("purchaseToken was bought by another account")

    # Apple reuses the id when one Apple ID subscribes again, possibly for a different account.
    is_buyer = status.buyer_account_id == account_id
    purchase = await session.scalar(
        insert(Purchase)
        .values(
            store=store,
            store_purchase_id=status.store_purchase_id,
            account_id=account_id,
            product_id=status.product_id,
            is_sandbox=status.is_sandbox,
            is_active=status.is_active,
            expires_at=status.expires_at,
            checked_at=checked_at,
        )
        .on_conflict_do_update(
            index_elements=[Purchase.store, Purchase.store_purchase_id],
            set_={"account_id": account_id},
            where=None if is_buyer else Purchase.account_id == account_id,
        )
        .returning(Purchase)
    )
    if purchase is None:
        raise PurchaseOwnershipError("purchaseToken was claimed by another account")
    return purchase


async def verify_purchase(
    session: AsyncSession,
    verifiers: Verifiers,
    *,
    account_id: UUID,
    store: Store,
    purchase_token: str,
) -> None:
    verifier = get_verifier(verifiers, store)
    await commit_rate_limit(session, VERIFICATION_LIMIT, account_id=account_id)

    checked_at = datetime.now(UTC)
    status = await await_store_status(verifier.verify_receipt(purchase_token))
    purchase = await claim_purchase(
        session, account_id=account_id, store=store, status=status, checked_at=checked_at
    )
    if purchase.accepts_check(checked_at):
        await record_status(session, purchase=purchase, status=status, checked_at=checked_at)
