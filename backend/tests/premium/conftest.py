"""Runs the production verifiers. Their HTTP libraries are patched, so no request leaves."""

from datetime import UTC, datetime

import pytest
from sqlalchemy import delete, select, update

from app.models.account import Account
from app.models.purchase import Purchase
from app.services.purchase_rechecks import recheck_due_purchases
from app.services.stores.factory import create_store_verifiers
from tests.premium.helpers import post_receipt
from tests.premium.mock_stores import MockAppStore, MockGooglePlay


@pytest.fixture
def app_store(tmp_path):
    return MockAppStore(tmp_path)


@pytest.fixture
def google_play(tmp_path):
    return MockGooglePlay(tmp_path)


@pytest.fixture(params=["app_store", "google_play"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture(autouse=True)
def install_mock_stores(monkeypatch, app_store, google_play):
    handlers = {
        "api.storekit.apple.com": app_store.handle_request,
        "api.storekit-sandbox.apple.com": app_store.handle_request,
        "androidpublisher.googleapis.com": google_play.handle_request,
        "oauth2.googleapis.com": google_play.handle_oauth_request,
    }
    monkeypatch.setattr(
        "httpx.AsyncHTTPTransport.handle_async_request",
        lambda _, request: handlers[request.url.host](request),
    )
    monkeypatch.setattr("requests.post", app_store.handle_ocsp_request)
    for mock_store in (app_store, google_play):
        for name, value in mock_store.environment_variables.items():
            monkeypatch.setenv(name, value)


@pytest.fixture
def verifiers(install_mock_stores):
    return create_store_verifiers()


@pytest.fixture
async def subscription(store, member, member_client):
    """An active subscription that `member` bought and verified."""
    created_subscription = store.create_subscription(account_id=member.id)
    (await post_receipt(member_client, created_subscription.receipt)).raise_for_status()
    return created_subscription


@pytest.fixture
async def other_client(create_account, create_client):
    return await create_client(await create_account())


@pytest.fixture
def delete_member(session_factory, member):
    async def delete_account():
        async with session_factory.begin() as session:
            await session.execute(delete(Account).where(Account.id == member.id))

    return delete_account


@pytest.fixture
def load_purchases(session_factory):
    async def load():
        async with session_factory() as session:
            return (await session.scalars(select(Purchase))).all()

    return load


@pytest.fixture
def run_recheck(session_factory, verifiers):
    """Makes every purchase due, sets its `columns` and runs the job."""

    async def run(**columns):
        async with session_factory.begin() as session:
            values = {"next_check_at": datetime.now(UTC), **columns}
            await session.execute(update(Purchase).values(values))
        await recheck_due_purchases(session_factory, verifiers)

    return run
