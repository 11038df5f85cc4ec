import pytest
from pydantic import ValidationError

from app.main import create_production_app
from tests.helpers import connect_client, get_error
from tests.premium.helpers import MONTHLY, create_receipt, has_premium, post_receipt

pytestmark = pytest.mark.usefixtures("production_environment")

FAKE_TOKEN = f"fake:active:{MONTHLY}:1"


@pytest.fixture
def post_to_production_app(member_client):
    async def post(receipt):
        app = create_production_app()
        async with app.router.lifespan_context(app), connect_client(app) as client:
            client.headers["Authorization"] = member_client.headers["Authorization"]
            return await post_receipt(client, receipt)

    return post


async def test_store_receipt_is_accepted(store, post_to_production_app):
    response = await post_to_production_app(store.create_subscription().receipt)

    assert response.json()["premium"] is True


async def test_fake_receipt_is_rejected(store, post_to_production_app, member_client):
    response = await post_to_production_app(create_receipt(store.name, FAKE_TOKEN))

    assert get_error(response) == (400, "invalid_purchase")
    assert not await has_premium(member_client)


async def test_store_without_settings_grants_nothing(
    store, post_to_production_app, member_client, monkeypatch
):
    for name in store.environment_variables:
        monkeypatch.setenv(name, "")

    response = await post_to_production_app(create_receipt(store.name, FAKE_TOKEN))

    assert get_error(response) == (503, "store_not_configured")
    assert not await has_premium(member_client)


def test_partly_configured_store_prevents_the_start(store, monkeypatch):
    for name in store.environment_variables:
        field_name = name.removeprefix("APP_STORE_").removeprefix("GOOGLE_PLAY_").lower()
        with monkeypatch.context() as patch:
            patch.delenv(name)

            with pytest.raises(ValidationError, match=field_name):
                create_production_app()


@pytest.mark.parametrize(
    ("file_name", "expected_message"),
    [
        ("key.p8", "PEM"),
        ("root.cer", "root_certificate_path"),
        ("service-account.json", "ServiceAccountKey"),
    ],
)
def test_malformed_credential_prevents_the_start(tmp_path, file_name, expected_message):
    (tmp_path / file_name).write_text("malformed")

    with pytest.raises(ValueError, match=expected_message):
        create_production_app()
