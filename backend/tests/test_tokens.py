from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import jwt
from sqlalchemy import select, update

from app.models.account import AccessToken, Account
from app.services import tokens


def sign_token_again(client, key, **changed_claims):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False}) | changed_claims
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, jwt.Key.load(key, 'HS256'))}"


async def test_missing_token_is_unauthorized(client):
    response = await client.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_token_with_another_signing_key_is_unauthorized(member_client):
    sign_token_again(member_client, "another-key-" * 4)

    assert (await member_client.get("/account")).status_code == 401


async def test_expired_token_is_unauthorized(member_client, settings):
    expired_at = datetime.now(UTC) - timedelta(seconds=1)
    sign_token_again(member_client, settings.secret_key.get_secret_value(), exp=expired_at)

    assert (await member_client.get("/account")).status_code == 401


async def test_token_in_use_still_expires(member_client, monkeypatch):
    await member_client.get("/account")
    expiry_timestamp = (datetime.now(UTC) + tokens.TOKEN_LIFETIME).timestamp()

    monkeypatch.setattr(tokens, "time", Mock(time=lambda: expiry_timestamp))

    assert (await member_client.get("/account")).status_code == 401


async def test_sign_out_revokes_the_token(member_client):
    await member_client.delete("/auth/session")

    assert (await member_client.get("/account")).status_code == 401


async def test_sign_out_leaves_other_devices_signed_in(create_client, member, member_client):
    second_client = await create_client(member)

    await member_client.delete("/auth/session")

    assert (await second_client.get("/account")).status_code == 200


async def test_suspended_account_is_unauthorized(member_client, session_factory):
    async with session_factory.begin() as session:
        await session.execute(update(Account).values(suspended_at=datetime.now(UTC)))

    assert (await member_client.get("/account")).status_code == 401


async def test_renewal_extends_the_stored_expiry(member_client, session_factory):
    now = datetime.now(UTC)
    async with session_factory.begin() as session:
        await session.execute(update(AccessToken).values(expires_at=now + timedelta(days=1)))

    await member_client.post("/auth/renew")

    async with session_factory() as session:
        assert await session.scalar(select(AccessToken.expires_at)) >= now + timedelta(days=90)


async def test_renewal_returns_a_working_token(client, member_client):
    token = (await member_client.post("/auth/renew")).json()["token"]

    response = await client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200
