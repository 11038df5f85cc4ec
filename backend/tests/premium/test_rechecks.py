from datetime import timedelta

import pytest

from app.services.purchase_rechecks import recheck_due_purchases
from app.services.purchases import compute_next_check
from tests.premium.helpers import (
    NEXT_MONTH,
    NEXT_YEAR,
    START_TIME,
    YEARLY,
    YESTERDAY,
    get_entitlement,
    get_expiry,
    has_premium,
    post_receipt,
)


@pytest.fixture
def refund_before_next_response(store, subscription, member_client):
    async def record_refund():
        store.refund_subscription(subscription)
        await post_receipt(member_client, subscription.receipt)

    store.run_before_next_response(record_refund)


async def test_renewal_extends_the_expiry(subscription, member_client, run_recheck):
    subscription.expires_at = NEXT_YEAR

    await run_recheck()

    assert await get_expiry(member_client) == NEXT_YEAR


async def test_plan_change_updates_the_product(subscription, member_client, run_recheck):
    subscription.product_id = YEARLY

    await run_recheck()

    assert (await get_entitlement(member_client))["productId"] == YEARLY


async def test_expiry_removes_premium(subscription, member_client, run_recheck):
    subscription.state, subscription.expires_at = "EXPIRED", YESTERDAY

    await run_recheck()

    assert not await has_premium(member_client)


async def test_refund_removes_premium(store, subscription, member_client, run_recheck):
    store.refund_subscription(subscription)

    await run_recheck()

    assert not await has_premium(member_client)


async def test_late_payment_restores_premium(store, member_client, run_recheck):
    subscription = store.create_subscription(state="EXPIRED", expires_at=YESTERDAY)
    await post_receipt(member_client, subscription.receipt)
    subscription.state, subscription.expires_at = "ACTIVE", NEXT_MONTH

    await run_recheck()

    assert await has_premium(member_client)


async def test_outage_that_spans_the_expiry_keeps_premium(
    store, subscription, member_client, run_recheck
):
    store.override_response(503)

    await run_recheck(expires_at=YESTERDAY)

    assert await has_premium(member_client)


async def test_unexpected_exception_postpones_the_check(
    store, subscription, run_recheck, load_purchases
):
    async def raise_error():
        raise RuntimeError("Unexpected failure")

    store.run_before_next_response(raise_error)

    await run_recheck()

    [purchase] = await load_purchases()
    assert purchase.is_active
    assert purchase.next_check_at > purchase.checked_at + timedelta(minutes=5)


@pytest.mark.parametrize(("expires_at", "expected"), [(NEXT_MONTH, True), (YESTERDAY, False)])
class TestUnconfirmedPurchaseLastsUntilItsExpiry:
    async def test_unknown_to_the_store(
        self, store, subscription, member_client, run_recheck, expires_at, expected
    ):
        store.subscriptions.clear()

        await run_recheck(expires_at=expires_at)

        assert await has_premium(member_client) is expected

    async def test_store_not_configured(
        self, verifiers, subscription, member_client, run_recheck, expires_at, expected
    ):
        verifiers.clear()

        await run_recheck(expires_at=expires_at)

        assert await has_premium(member_client) is expected


async def test_purchase_that_is_not_due_is_skipped(
    store, subscription, run_recheck, session_factory, verifiers
):
    await run_recheck()
    store.requests.clear()

    await recheck_due_purchases(session_factory, verifiers)

    assert store.requests == []


async def test_every_due_purchase_is_checked_once(app_store, member_client, run_recheck):
    subscriptions = [app_store.create_subscription() for _ in range(12)]
    for subscription in subscriptions:
        await post_receipt(member_client, subscription.receipt)
    app_store.requests.clear()

    await run_recheck()

    checked_ids = [request.url.path.rsplit("/", 1)[1] for request in app_store.requests]
    assert sorted(checked_ids) == sorted(subscription.id for subscription in subscriptions)


async def test_delayed_recheck_does_not_undo_a_refund(
    refund_before_next_response, member_client, run_recheck
):
    await run_recheck()

    assert not await has_premium(member_client)


async def test_delayed_verification_does_not_undo_a_refund(
    refund_before_next_response, subscription, member_client
):
    response = await post_receipt(member_client, subscription.receipt)

    assert response.json()["premium"] is False


async def test_deletion_during_a_check_leaves_no_purchase(
    store, subscription, delete_member, run_recheck, load_purchases
):
    store.run_before_next_response(delete_member)

    await run_recheck()

    assert await load_purchases() == []


@pytest.mark.parametrize(
    ("is_active", "time_to_expiry", "expected_delay"),
    [
        (True, timedelta(days=20), timedelta(hours=6)),
        (True, timedelta(seconds=30), timedelta(seconds=30)),
        (True, timedelta(hours=-1), timedelta(minutes=5)),
        (False, timedelta(seconds=-1), timedelta(minutes=5)),
        (False, timedelta(hours=-2), timedelta(hours=2)),
        (False, timedelta(days=-90), timedelta(days=1)),
        (False, timedelta(days=300), timedelta(days=1)),
    ],
)
def test_next_check_follows_state_and_expiry(is_active, time_to_expiry, expected_delay):
    next_check_at = compute_next_check(
        is_active=is_active, expires_at=START_TIME + time_to_expiry, now=START_TIME
    )

    assert next_check_at == START_TIME + expected_delay


def test_checks_stop_after_the_reactivation_window():
    assert compute_next_check(is_active=False, expires_at=YESTERDAY, now=NEXT_YEAR) is None
