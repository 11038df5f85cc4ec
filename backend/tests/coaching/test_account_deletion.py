import asyncio

import pytest
from sqlalchemy import select

from app import dependencies
from app.models.base import Base
from app.services.account_deletion import delete_account
from app.services.tokens import authenticate_token
from tests.coaching.helpers import PDF, PROFILE, SLEEP, create_connection, encode_image
from tests.premium.helpers import MONTHLY, create_receipt, post_receipt

RECEIPT = create_receipt("apple", f"fake:active:{MONTHLY}:1")
REGISTRATION = {"displayName": "Sam", "role": "member", "acceptsTerms": True}
# Each takes the sender, the other party and their connection's id. Some refuse one of the roles.
WRITES = {
    "renew": lambda user, *_: user.client.post("/auth/renew"),
    "register": lambda user, *_: user.send_json("PUT", "/account/registration", REGISTRATION),
    "purchase": lambda user, *_: post_receipt(user.client, RECEIPT),
    "request": lambda user, other, _: user.request_connection(other),
    "rate": lambda user, other, _: user.rate_trainer(other, 5),
    "report": lambda user, other, _: user.report_user(other),
    "send": lambda user, _, connection_id: user.send_message(connection_id),
    "read": lambda user, _, connection_id: user.mark_read(connection_id, 1),
    "share": lambda user, _, connection_id: user.set_sharing(connection_id, sleep=True),
    "summary": lambda user, _, connection_id: user.upload_summary(connection_id, sleep=SLEEP),
    "rename": lambda user, *_: user.send_json("PATCH", "/account", {"displayName": "Jo"}),
    "profile": lambda user, *_: user.send_json("PUT", "/trainer-profile", PROFILE),
    "photo": lambda user, *_: user.upload_file("photo", encode_image()),
    "certificate": lambda user, *_: user.upload_file("certificate", PDF),
    "block": lambda user, other, _: user.block_user(other),
}


@pytest.fixture(params=["member", "trainer"])
def parties(request, member, trainer, connection_id):
    """The user whose account is deleted, and the other party of the connection."""
    return (member, trainer) if request.param == "member" else (trainer, member)


@pytest.fixture
def list_stored_data(execute_statement, settings):
    """Returns a function that lists every row of every table, and every uploaded path, as text."""

    async def list_data():
        rows = [
            f"{table.name} {tuple(row)}"
            for table in Base.metadata.sorted_tables
            for row in await execute_statement(select(table))
        ]
        return rows + [str(path) for path in settings.upload_directory.rglob("*")]

    return list_data


async def test_no_row_or_file_of_the_account_remains(
    parties, member, trainer, connection_id, create_member, create_trainer, list_stored_data
):
    user, other = parties
    await member.block_user(await create_trainer())
    await (await create_member()).block_user(trainer)
    for name, send_write in WRITES.items():
        if name != "block":
            await send_write(user, other, connection_id)
            await send_write(other, user, connection_id)

    response = await user.client.delete("/account")

    stored_data = "\n".join(await list_stored_data())
    assert response.status_code == 204
    assert other.id in stored_data
    for identifier in (user.id, user.account.email, connection_id):
        assert identifier not in stored_data


async def test_unregistered_account_leaves_only_the_ip_rate_limit(client, inbox, list_stored_data):
    body = {"email": "new@example.com"}
    await client.post("/auth/code", json=body)
    response = await client.post("/auth/verify", json=body | {"code": inbox.find_latest_code()})

    await client.delete("/account", headers={"Authorization": f"Bearer {response.json()['token']}"})

    [remaining_row] = await list_stored_data()
    assert "codes_per_ip" in remaining_row


async def test_pending_code_is_deleted(member, client, inbox):
    body = {"email": member.account.email}
    await client.post("/auth/code", json=body)

    await member.client.delete("/account")

    response = await client.post("/auth/verify", json=body | {"code": inbox.find_latest_code()})
    assert response.json()["code"] == "expired_code"


async def test_every_token_stops_working(member, create_client):
    other_device = await create_client(member.account)

    await member.client.delete("/account")

    for client in (member.client, other_device):
        assert (await client.get("/account")).status_code == 401


async def test_rating_excludes_a_deleted_member(member, trainer, create_member):
    for stars in (5, 4, 3, 1):
        rater = await create_member()
        await create_connection(rater, trainer)
        await rater.rate_trainer(trainer, stars)

    await rater.client.delete("/account")

    detail = await member.get_json(f"/trainers/{trainer.id}")
    assert (detail["rating"], detail["ratingCount"]) == (4, 3)


@pytest.mark.parametrize("name", WRITES)
async def test_write_authenticated_just_before_the_deletion_is_refused(
    name, parties, connection_id, session_factory, settings, list_stored_data, monkeypatch
):
    user, other = parties

    async def authenticate_and_delete(session, claims):
        account = await authenticate_token(session, claims=claims)
        async with session_factory() as other_session:
            await delete_account(other_session, settings, email=user.account.email)
        return account

    monkeypatch.setattr(dependencies, "authenticate_token", authenticate_and_delete)

    response = await WRITES[name](user, other, connection_id)

    assert response.is_client_error
    assert user.id not in "\n".join(await list_stored_data())


async def test_concurrent_writes_of_both_parties_cause_no_500(
    parties, connection_id, list_stored_data
):
    user, other = parties
    writes = [
        send_write(sender, recipient, connection_id)
        for send_write in WRITES.values()
        for sender, recipient in [(user, other), (other, user)]
    ]
    deletions = [user.client.delete("/account") for _ in range(2)]

    responses = await asyncio.gather(*writes[:12], *deletions, *writes[12:])

    assert 500 not in [response.status_code for response in responses]
    assert user.id not in "\n".join(await list_stored_data())
