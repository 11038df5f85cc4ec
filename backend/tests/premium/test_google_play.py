import pytest

from app.services.purchase_rechecks import recheck_due_purchases
from tests.helpers import get_error
from tests.premium.helpers import (
    MONTHLY,
    NEXT_MONTH,
    NEXT_YEAR,
    YEARLY,
    YESTERDAY,
    get_expiry,
    has_premium,
    post_receipt,
)


@pytest.mark.parametrize(
    ("state", "expires_at", "expected"),
    [
        ("ACTIVE", NEXT_MONTH, True),
        ("IN_GRACE_PERIOD", NEXT_MONTH, True),
        ("CANCELED", NEXT_MONTH, True),
        ("CANCELED", YESTERDAY, False),
        ("PAUSED", NEXT_MONTH, False),
        ("ON_HOLD", NEXT_MONTH, False),
        ("EXPIRED", NEXT_MONTH, False),
        ("UNSPECIFIED", NEXT_MONTH, False),
    ],
)
async def test_state_decides_premium(google_play, member_client, state, expires_at, expected):
    receipt = google_play.create_subscription(state=state, expires_at=expires_at).receipt

    assert (await post_receipt(member_client, receipt)).json()["premium"] is expected


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("PENDING", (409, "purchase_pending")),
        ("PENDING_PURCHASE_CANCELED", (400, "invalid_purchase")),
    ],
)
async def test_unpaid_plan_change_is_refused_and_replaces_nothing(
    google_play, member_client, state, expected
):
    original = google_play.create_subscription()
    await post_receipt(member_client, original.receipt)
    replacement = google_play.create_subscription(
        state=state, expires_at=NEXT_YEAR, extra_fields={"linkedPurchaseToken": original.id}
    )

    assert get_error(await post_receipt(member_client, replacement.receipt)) == expected
    assert await get_expiry(member_client) == NEXT_MONTH


async def test_replaced_purchase_cannot_be_restored(google_play, member_client):
    original = google_play.create_subscription(expires_at=NEXT_YEAR)
    replacement = google_play.create_subscription(extra_fields={"linkedPurchaseToken": original.id})

    for subscription in (original, replacement, original):
        await post_receipt(member_client, subscription.receipt)

    assert await get_expiry(member_client) == NEXT_MONTH


async def test_deferred_plan_change_keeps_the_current_product(google_play, member_client):
    items = [{"productId": YEARLY}, {"productId": MONTHLY, "expiryTime": NEXT_MONTH.isoformat()}]
    receipt = google_play.create_subscription(extra_fields={"lineItems": items}).receipt

    assert (await post_receipt(member_client, receipt)).json()["productId"] == MONTHLY


async def test_play_store_resubscription_belongs_to_the_earlier_account(
    google_play, member, other_client
):
    context = {"expiredExternalAccountIdentifiers": {"obfuscatedExternalAccountId": str(member.id)}}
    subscription = google_play.create_subscription(
        extra_fields={"outOfAppPurchaseContext": context}
    )

    response = await post_receipt(other_client, subscription.receipt)

    assert get_error(response) == (409, "purchase_owned_by_other_account")


async def test_licence_tester_purchase_is_recorded_as_sandbox(
    google_play, member_client, load_purchases
):
    subscription = google_play.create_subscription(extra_fields={"testPurchase": {}})

    await post_receipt(member_client, subscription.receipt)

    assert [purchase.is_sandbox for purchase in await load_purchases()] == [True]


@pytest.mark.parametrize("status_code", [400, 410])
async def test_refused_token_is_invalid(google_play, member_client, status_code):
    google_play.override_response(status_code)
    receipt = google_play.create_subscription().receipt

    assert get_error(await post_receipt(member_client, receipt)) == (400, "invalid_purchase")


async def test_token_is_sent_as_one_path_segment(google_play, member_client):
    await post_receipt(member_client, google_play.create_subscription(id="a/../b?c#d%41").receipt)

    assert await has_premium(member_client)


async def test_next_job_run_acknowledges_a_purchase(
    google_play, member_client, session_factory, verifiers
):
    subscription = google_play.create_subscription()
    await post_receipt(member_client, subscription.receipt)

    await recheck_due_purchases(session_factory, verifiers)

    assert google_play.acknowledged_ids == {subscription.id}


async def test_failed_acknowledgement_is_retried(
    google_play, member_client, session_factory, verifiers
):
    await post_receipt(member_client, google_play.create_subscription().receipt)
    acknowledged_counts = []

    for is_failing in (True, False):
        google_play.is_acknowledgement_failing = is_failing
        await recheck_due_purchases(session_factory, verifiers)
        acknowledged_counts.append(len(google_play.acknowledged_ids))

    assert acknowledged_counts == [0, 1]


async def test_access_token_is_reused(google_play, member_client):
    for _ in range(2):
        await post_receipt(member_client, google_play.create_subscription().receipt)

    assert len(google_play.access_tokens) == 1


async def test_revoked_access_token_is_replaced(google_play, member_client):
    receipt = google_play.create_subscription().receipt
    await post_receipt(member_client, receipt)
    google_play.access_tokens.clear()

    status_codes = [(await post_receipt(member_client, receipt)).status_code for _ in range(2)]

    assert status_codes == [503, 200]


async def test_refused_service_account_is_an_outage(google_play, member_client):
    google_play.oauth_status_code = 400
    receipt = google_play.create_subscription().receipt

    assert get_error(await post_receipt(member_client, receipt)) == (503, "store_unavailable")
