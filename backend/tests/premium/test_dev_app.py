import pytest

from dev.main import create_dev_app
from tests.helpers import connect_client
from tests.premium.helpers import MONTHLY, create_receipt, has_premium, post_receipt


@pytest.fixture
async def dev_client(database_url, tmp_path, inbox, member):
    app = create_dev_app(database_url, tmp_path, inbox)
    async with app.router.lifespan_context(app), connect_client(app) as client:
        await sign_in(client, member)
        yield client


async def sign_in(client, account, **fields):
    login = {"email": account.email, "displayName": account.display_name, "role": account.role}
    response = await client.post("/dev/sessions", json=login | fields)
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"


async def post_fake_receipt(client, outcome):
    return await post_receipt(client, create_receipt("apple", f"fake:{outcome}:{MONTHLY}:1"))


async def test_session_is_free_by_default(dev_client):
    assert not await has_premium(dev_client)


async def test_premium_session_can_be_created_repeatedly(dev_client, member):
    for _ in range(2):
        await sign_in(dev_client, member, isPremium=True)

    assert await has_premium(dev_client)


@pytest.mark.parametrize(("outcome", "expected"), [("active", True), ("expired", False)])
async def test_fake_outcome_decides_premium(dev_client, outcome, expected):
    assert (await post_fake_receipt(dev_client, outcome)).json()["premium"] is expected


@pytest.mark.parametrize(
    ("outcome", "expected_codes"),
    [
        ("pending", ["purchase_pending", "purchase_pending"]),
        ("invalid", ["invalid_purchase", "invalid_purchase"]),
        ("unavailable", ["store_unavailable", "store_unavailable"]),
        ("unavailable-once", ["store_unavailable", None]),
    ],
)
async def test_fake_outcome_decides_the_error_and_its_retry(dev_client, outcome, expected_codes):
    responses = [await post_fake_receipt(dev_client, outcome) for _ in range(2)]

    assert [response.json().get("code") for response in responses] == expected_codes
