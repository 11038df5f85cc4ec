import json

import pytest

from app.services.accounts import get_or_create_account

REGISTRATION = {"displayName": "Sam Rivera", "role": "member", "acceptsTerms": True}


@pytest.fixture
async def new_client(create_client, session_factory):
    async with session_factory.begin() as session:
        account = await get_or_create_account(session, email="new@example.com")
    return await create_client(account)


async def register_account(client, **changes):
    # json.dumps escapes lone surrogates, which httpx's encoder rejects.
    return await client.put(
        "/account/registration",
        content=json.dumps(REGISTRATION | changes),
        headers={"Content-Type": "application/json"},
    )


async def test_registration_stores_name_and_role(new_client):
    await register_account(new_client, role="trainer")

    account = (await new_client.get("/account")).json()

    assert (account["displayName"], account["role"]) == ("Sam Rivera", "trainer")


async def test_registration_can_be_retried(new_client):
    await register_account(new_client)

    assert (await register_account(new_client)).status_code == 200


async def test_role_cannot_change(member_client):
    response = await register_account(member_client, role="trainer")

    assert (response.status_code, response.json()["code"]) == (409, "already_registered")


async def test_registration_requires_accepted_terms(new_client):
    assert (await register_account(new_client, acceptsTerms=False)).status_code == 422


async def test_whitespace_in_a_name_is_collapsed(new_client):
    response = await register_account(new_client, displayName="  Sam \n Rivera ")

    assert response.json()["displayName"] == "Sam Rivera"


@pytest.mark.parametrize("name", ["", "  ", "a" * 61, "a\x00b", "a\ud800b"], ids=ascii)
async def test_invalid_name_error_names_the_field(new_client, name):
    response = await register_account(new_client, displayName=name)

    assert response.status_code == 422
    assert "displayName" in response.json()["detail"]


async def test_rename_stores_text_unchanged(member_client):
    name = "Zoë O'Neil; -- 💪"
    await member_client.patch("/account", json={"displayName": name})

    assert (await member_client.get("/account")).json()["displayName"] == name


async def test_rename_requires_registration(new_client):
    response = await new_client.patch("/account", json={"displayName": "Sam"})

    assert response.json()["code"] == "wrong_role"
