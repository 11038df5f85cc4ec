import asyncio

import httpx
import pytest

from app.errors import PremiumRequiredError
from app.models.account import Role
from app.services.entitlements import require_premium
from app.services.purchases import VERIFICATION_LIMIT
from tests.helpers import get_error
from tests.premium.helpers import (
    MONTHLY,
    NEXT_MONTH,
    NEXT_YEAR,
    YEARLY,
    YESTERDAY,
    create_receipt,
    get_entitlement,
    get_expiry,
    has_premium,
    post_receipt,
)


async def test_new_member_has_no_premium(member_client):
    assert await get_entitlement(member_client) == {
        "premium": False,
        "productId": None,
        "expiresAt": None,
        "source": None,
    }


async def test_entitlement_requires_sign_in(client):
    assert (await client.get("/entitlements")).status_code == 401


async def test_trainer_has_premium_without_a_purchase(
    create_account, create_client, session_factory
):
    trainer = await create_account(Role.TRAINER)

    async with session_factory() as session:
        await require_premium(session, account=trainer)
    assert await has_premium(await create_client(trainer))


async def test_trainer_cannot_claim_a_purchase(create_account, create_client, google_play):
    trainer_client = await create_client(await create_account(Role.TRAINER))

    response = await post_receipt(trainer_client, google_play.create_subscription().receipt)

    assert get_error(response) == (403, "wrong_role")


async def test_premium_check_passes_until_a_refund(
    store, subscription, member, session_factory, run_recheck
):
    async with session_factory() as session:
        await require_premium(session, account=member)
        store.refund_subscription(subscription)
        await run_recheck()

        with pytest.raises(PremiumRequiredError):
            await require_premium(session, account=member)


async def test_active_purchase_grants_premium(store, member_client):
    response = await post_receipt(member_client, store.create_subscription().receipt)

    assert response.json() == {
        "premium": True,
        "productId": MONTHLY,
        "expiresAt": f"{NEXT_MONTH:%Y-%m-%dT%H:%M:%SZ}",
        "source": "store",
    }


async def test_product_comes_from_the_store_and_not_the_request(store, member_client):
    receipt = store.create_subscription(product_id=MONTHLY).receipt

    response = await post_receipt(member_client, receipt | {"productId": YEARLY})

    assert response.json()["productId"] == MONTHLY


async def test_entitlement_is_the_purchase_that_expires_last(app_store, google_play, member_client):
    await post_receipt(member_client, app_store.create_subscription(expires_at=NEXT_YEAR).receipt)
    await post_receipt(member_client, google_play.create_subscription().receipt)

    assert await get_expiry(member_client) == NEXT_YEAR


async def test_restoring_an_expired_purchase_keeps_an_active_one(
    store, subscription, member_client
):
    expired_subscription = store.create_subscription(state="EXPIRED", expires_at=YESTERDAY)

    response = await post_receipt(member_client, expired_subscription.receipt)

    assert response.json()["premium"] is True


async def test_receipt_issued_before_a_refund_grants_nothing(store, subscription, member_client):
    store.refund_subscription(subscription)

    response = await post_receipt(member_client, subscription.receipt)

    assert response.json()["premium"] is False


async def test_purchase_of_another_product_is_invalid(store, member_client):
    receipt = store.create_subscription(product_id="other.product").receipt

    assert get_error(await post_receipt(member_client, receipt)) == (400, "invalid_purchase")


async def test_purchase_unknown_to_the_store_is_invalid(store, member_client):
    receipt = store.create_subscription().receipt
    store.subscriptions.clear()

    assert get_error(await post_receipt(member_client, receipt)) == (400, "invalid_purchase")


@pytest.mark.parametrize("status_code", [200, 401, 403, 429, 500])
async def test_error_page_from_the_store_keeps_premium(
    store, subscription, member_client, status_code
):
    store.override_response(status_code, html="<h1>Error</h1>")

    response = await post_receipt(member_client, subscription.receipt)

    assert get_error(response) == (503, "store_unavailable")
    assert await has_premium(member_client)


async def test_connection_error_is_an_outage(store, member_client):
    async def refuse_connection(_):
        raise httpx.ConnectError("Connection refused")

    store.interceptor = refuse_connection

    response = await post_receipt(member_client, store.create_subscription().receipt)

    assert get_error(response) == (503, "store_unavailable")


async def test_store_timeout_is_an_outage(store, subscription, member_client, monkeypatch):
    monkeypatch.setattr("app.services.purchases.STORE_TIMEOUT_SECONDS", 0.1)
    store.interceptor = lambda _: asyncio.Event().wait()

    response = await post_receipt(member_client, subscription.receipt)

    assert get_error(response) == (503, "store_unavailable")


async def test_store_request_holds_no_database_connection(app, google_play, member_client):
    connection_counts = []

    async def count_connections(response):
        connection_counts.append(app.state.engine.pool.checkedout())
        return response

    google_play.interceptor = count_connections

    await post_receipt(member_client, google_play.create_subscription().receipt)

    assert connection_counts == [0]


async def test_refused_receipts_count_towards_the_limit_of_their_account(
    member_client, other_client
):
    receipt = create_receipt("google", "unknown")
    for _ in range(VERIFICATION_LIMIT.max_requests):
        await post_receipt(member_client, receipt)

    assert get_error(await post_receipt(member_client, receipt)) == (429, "rate_limited")
    assert get_error(await post_receipt(other_client, receipt)) == (400, "invalid_purchase")


@pytest.mark.parametrize(
    "fields",
    [
        {"store": "amazon"},
        {"productId": "other.product"},
        {"purchaseToken": ""},
        {"purchaseToken": "a\x00b"},
        {"purchaseToken": "a" * 20_000},
    ],
)
async def test_malformed_request_is_rejected(member_client, fields):
    response = await post_receipt(member_client, create_receipt("google", "token") | fields)

    assert get_error(response) == (422, "invalid_request")
