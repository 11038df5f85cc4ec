import pytest

from tests.helpers import get_error
from tests.premium.certificates import CertificateChain
from tests.premium.helpers import (
    NEXT_MONTH,
    NEXT_YEAR,
    YESTERDAY,
    create_receipt,
    get_expiry,
    has_premium,
    post_receipt,
)


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", True),
        ("GRACE_PERIOD", True),
        ("EXPIRED", False),
        ("BILLING_RETRY", False),
        ("REVOKED", False),
    ],
)
async def test_status_decides_premium(app_store, member_client, state, expected):
    response = await post_receipt(member_client, app_store.create_subscription(state=state).receipt)

    assert response.json()["premium"] is expected


async def test_grace_period_extends_the_expiry(app_store, member_client):
    subscription = app_store.create_subscription(state="GRACE_PERIOD", expires_at=YESTERDAY)

    await post_receipt(member_client, subscription.receipt)

    assert await get_expiry(member_client) == NEXT_MONTH


async def test_sandbox_purchase_is_verified_and_rechecked_in_sandbox(
    app_store, member_client, run_recheck
):
    subscription = app_store.create_subscription(extra_fields={"environment": "Sandbox"})
    await post_receipt(member_client, subscription.receipt)
    subscription.expires_at = NEXT_YEAR

    await run_recheck()

    assert await get_expiry(member_client) == NEXT_YEAR


@pytest.mark.parametrize(
    "extra_fields",
    [{"bundleId": "other.app"}, {"environment": "Xcode"}, {"environment": "LocalTesting"}],
)
async def test_other_app_or_environment_is_invalid(app_store, member_client, extra_fields):
    receipt = app_store.create_subscription(extra_fields=extra_fields).receipt

    assert get_error(await post_receipt(member_client, receipt)) == (400, "invalid_purchase")
    assert app_store.requests == []


async def test_untrusted_root_is_invalid(app_store, member_client):
    app_store.chain = CertificateChain()
    receipt = app_store.create_subscription().receipt

    assert get_error(await post_receipt(member_client, receipt)) == (400, "invalid_purchase")


async def test_revoked_certificate_is_invalid(app_store, member_client):
    app_store.chain.is_revoked = True
    receipt = app_store.create_subscription().receipt

    assert get_error(await post_receipt(member_client, receipt)) == (400, "invalid_purchase")


async def test_signature_of_another_transaction_is_invalid(app_store, member_client):
    content, _ = app_store.create_subscription().receipt["purchaseToken"].rsplit(".", 1)
    _, signature = app_store.create_subscription().receipt["purchaseToken"].rsplit(".", 1)

    response = await post_receipt(member_client, create_receipt("apple", f"{content}.{signature}"))

    assert get_error(response) == (400, "invalid_purchase")


async def test_ocsp_failure_is_an_outage(app_store, member_client):
    app_store.ocsp_status_code = 503
    receipt = app_store.create_subscription().receipt

    assert get_error(await post_receipt(member_client, receipt)) == (503, "store_unavailable")


@pytest.mark.parametrize("error_code", [4040002, 4040004, 4040006])
async def test_retryable_not_found_is_an_outage(app_store, member_client, error_code):
    app_store.override_response(404, json={"errorCode": error_code, "errorMessage": "Retry"})
    receipt = app_store.create_subscription().receipt

    assert get_error(await post_receipt(member_client, receipt)) == (503, "store_unavailable")


async def test_untrusted_api_response_changes_nothing(app_store, member_client, run_recheck):
    subscription = app_store.create_subscription()
    await post_receipt(member_client, subscription.receipt)
    app_store.refund_subscription(subscription)
    app_store.chain = CertificateChain()

    await run_recheck(expires_at=YESTERDAY)

    assert await has_premium(member_client)
