import asyncio

import pytest

from app.services.coaching.connections import REQUEST_LIMIT
from tests.coaching.helpers import create_connection
from tests.helpers import get_error


async def list_states(user):
    return [connection["state"] for connection in await user.get_json("/connections")]


async def test_trainer_receives_the_request_with_its_note(member, trainer):
    await member.request_connection(trainer, note=" Back after a year off. ")

    [connection] = await trainer.get_json("/connections")

    assert (connection["state"], connection["note"]) == ("requested", "Back after a year off.")
    assert connection["otherParty"]["displayName"] == "Sam Rivera"


async def test_accept_can_be_retried(member, trainer, connection_id):
    assert (await trainer.apply_action(connection_id, "accept")).json()["state"] == "active"


async def test_declined_request_is_listed_for_the_member_only(member, trainer, request_id):
    await trainer.apply_action(request_id, "decline")

    assert (await list_states(member), await list_states(trainer)) == (["declined"], [])


async def test_cancelled_request_leaves_both_inboxes(member, trainer, request_id):
    await member.apply_action(request_id, "cancel")

    assert (await list_states(member), await list_states(trainer)) == ([], [])


async def test_cancelled_request_cannot_be_accepted(member, trainer, request_id):
    await member.apply_action(request_id, "cancel")

    response = await trainer.apply_action(request_id, "accept")

    assert get_error(response) == (409, "invalid_transition")


@pytest.mark.parametrize("role", ["member", "trainer"])
async def test_either_party_can_end_the_connection(member, trainer, connection_id, role):
    await {"member": member, "trainer": trainer}[role].apply_action(connection_id, "end")

    assert await list_states(member) == await list_states(trainer) == ["ended"]


async def test_pair_can_connect_again_after_ending(member, trainer, connection_id):
    await member.apply_action(connection_id, "end")

    await create_connection(member, trainer)

    assert await list_states(member) == ["active", "ended"]


async def test_concurrent_requests_open_one_connection(member, trainer):
    responses = await asyncio.gather(*(member.request_connection(trainer) for _ in range(5)))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "already_connected")] * 4


async def test_trainer_who_takes_no_clients_gets_no_request(member, trainer):
    await trainer.edit_profile(isAcceptingClients=False)

    assert get_error(await member.request_connection(trainer)) == (409, "not_accepting_clients")


async def test_unverified_trainer_gets_no_request(member, new_trainer):
    assert get_error(await member.request_connection(new_trainer)) == (404, "not_found")


async def test_unlisted_trainer_cannot_accept(trainer, request_id):
    await trainer.edit_profile(displayName="Maya Smith")

    response = await trainer.apply_action(request_id, "accept")

    assert get_error(response) == (409, "trainer_not_verified")


async def test_fourth_request_is_rejected(member, trainer, create_trainer):
    for _ in range(3):
        await create_connection(member, await create_trainer())

    assert get_error(await member.request_connection(trainer)) == (403, "connection_limit")


async def test_ended_connection_does_not_count_towards_the_limit(member, trainer, create_trainer):
    connection_ids = [await create_connection(member, await create_trainer()) for _ in range(3)]

    await member.apply_action(connection_ids[0], "end")

    assert (await member.request_connection(trainer)).status_code == 201


async def test_concurrent_accepts_never_exceed_the_limit(member, create_trainer):
    trainers = await asyncio.gather(*(create_trainer() for _ in range(10)))
    requests = [(item, (await member.request_connection(item)).json()["id"]) for item in trainers]

    responses = await asyncio.gather(
        *(trainer.apply_action(request_id, "accept") for trainer, request_id in requests)
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(403, "connection_limit")] * 7
    assert (await list_states(member)).count("active") == 3


async def test_requests_are_rate_limited(member, trainer):
    for _ in range(REQUEST_LIMIT.max_requests):
        await member.apply_action((await member.request_connection(trainer)).json()["id"], "cancel")

    assert get_error(await member.request_connection(trainer)) == (429, "rate_limited")


@pytest.mark.parametrize("note", ["\x00", "\ud800", "💪" * 2000], ids=["NUL", "surrogate", "long"])
async def test_invalid_note_is_refused(member, trainer, note):
    assert (await member.request_connection(trainer, note=note)).status_code == 422


@pytest.mark.parametrize("body", [{}, {"action": "end", "sharing": {"sleep": True}}])
async def test_update_requires_either_action_or_sharing(member, connection_id, body):
    response = await member.send_json("PATCH", f"/connections/{connection_id}", body)

    assert response.status_code == 422


async def test_inbox_is_ordered_by_last_message(member, connection_id, create_trainer):
    await create_connection(member, await create_trainer())
    await member.send_message(connection_id, "First")
    await member.send_message(connection_id, "Last")

    first, second = await member.get_json("/connections")

    assert (first["lastMessage"]["body"], second["lastMessage"]) == ("Last", None)


async def test_inbox_shows_a_rating_only_to_its_author(member, trainer, connection_id):
    await member.rate_trainer(trainer, 4)

    ratings = [(await user.get_json("/connections"))[0]["ownRating"] for user in (member, trainer)]

    assert ratings == [4, None]
