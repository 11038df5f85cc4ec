from collections import Counter

import pytest

from app.services.accounts import load_account
from dev import coaching_routes
from dev.seed import seed_database
from tests.coaching.helpers import WEEK_START, User


@pytest.fixture
async def sample_trainer(app, session_factory, create_client):
    await seed_database(app)
    async with session_factory() as session:
        account = await load_account(session, email="maya@example.com")
    return User(account, await create_client(account))


async def test_seeding_again_changes_nothing(app, sample_trainer):
    expected_inbox = await sample_trainer.get_json("/connections")

    await seed_database(app)

    assert await sample_trainer.get_json("/connections") == expected_inbox


async def test_sample_trainers_are_listed(sample_trainer, member):
    assert len(await member.list_trainer_names()) == 12


async def test_sample_trainer_has_clients_and_a_request(sample_trainer):
    inbox = await sample_trainer.get_json("/connections")

    assert Counter(connection["state"] for connection in inbox) == {"active": 4, "requested": 1}


async def test_sample_summaries_cover_8_weeks_up_to_this_week(sample_trainer):
    latest = (await sample_trainer.get_json("/summaries"))[0]

    history = await sample_trainer.get_json(f"/summaries/{latest['connectionId']}")

    assert (len(history), history[0]["weekStart"]) == (8, str(WEEK_START))


async def test_dev_routes_change_the_review_status(app, client, new_trainer):
    app.include_router(coaching_routes.router)
    body = {"email": new_trainer.account.email}

    responses = [
        await client.post("/dev/trainers", json=body),
        await client.post("/dev/trainers/rejection", json=body | {"reason": "Blurred"}),
        await client.post("/dev/trainers/approval", json=body),
    ]

    assert [item.json()["status"] for item in responses] == ["verified", "rejected", "verified"]
