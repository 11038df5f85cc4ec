import asyncio
from uuid import uuid4

import pytest

from tests.coaching.helpers import create_connection
from tests.helpers import get_error

CLIENT_ID = str(uuid4())


@pytest.fixture
async def five_messages(trainer, connection_id):
    for _ in range(5):
        await trainer.send_message(connection_id)


async def test_other_party_reads_the_message_as_sent(member, trainer, connection_id):
    response = await member.send_message(connection_id, "'; DROP TABLE messages; --\n<b>")

    assert await trainer.list_messages(connection_id) == [response.json()]


async def test_free_member_reads_but_cannot_send(create_member, trainer):
    member = await create_member(is_premium=False)
    connection_id = await create_connection(member, trainer)
    await trainer.send_message(connection_id)

    assert get_error(await member.send_message(connection_id)) == (403, "premium_required")
    assert len(await member.list_messages(connection_id)) == 1


async def test_sending_requires_an_accepted_request(member, request_id):
    assert get_error(await member.send_message(request_id)) == (409, "connection_not_active")


async def test_retry_after_a_lost_reply_keeps_the_order(member, connection_id):
    original = await member.send_message(connection_id, "First", clientId=CLIENT_ID)
    await member.send_message(connection_id, "Second")

    retry = await member.send_message(connection_id, "First", clientId=CLIENT_ID)

    messages = await member.list_messages(connection_id)
    assert retry.json() == original.json()
    assert [message["body"] for message in messages] == ["First", "Second"]


async def test_concurrent_duplicates_are_stored_once(member, connection_id):
    responses = await asyncio.gather(
        *(member.send_message(connection_id, clientId=CLIENT_ID) for _ in range(10))
    )

    [message] = await member.list_messages(connection_id)
    assert [response.json() for response in responses] == [message] * 10


async def test_retry_succeeds_after_the_connection_ended(member, trainer, connection_id):
    original = await member.send_message(connection_id, clientId=CLIENT_ID)
    await trainer.apply_action(connection_id, "end")

    assert (await member.send_message(connection_id, clientId=CLIENT_ID)).json() == original.json()


async def test_client_ids_are_scoped_to_the_sender(member, trainer, connection_id):
    await member.send_message(connection_id, clientId=CLIENT_ID)

    assert (await trainer.send_message(connection_id, clientId=CLIENT_ID)).json()["seq"] == 2


async def test_cursor_reader_misses_no_concurrent_message(member, trainer, connection_id):
    sends = asyncio.gather(*(user.send_message(connection_id) for user in [member, trainer] * 15))
    received_seqs = [0]

    is_finished = False
    while not is_finished:
        is_finished = sends.done()
        messages = await member.list_messages(connection_id, after=received_seqs[-1])
        received_seqs += [message["seq"] for message in messages]

    assert received_seqs == list(range(31))


@pytest.mark.parametrize(
    ("cursor", "expected_seqs", "has_more"),
    [
        ({}, [4, 5], True),
        ({"before": 4}, [2, 3], True),
        ({"before": 3}, [1, 2], False),
        ({"before": 0}, [], False),
        ({"after": 0}, [1, 2], True),
        ({"after": 2}, [3, 4], True),
        ({"after": 3}, [4, 5], False),
        ({"after": 2**31 - 1}, [], False),
        ({"after": 1, "before": 3}, [2], False),
    ],
)
async def test_page_follows_the_cursor(
    member, connection_id, five_messages, cursor, expected_seqs, has_more
):
    page = await member.get_json(f"/connections/{connection_id}/messages", limit=2, **cursor)

    assert ([item["seq"] for item in page["items"]], page["hasMore"]) == (expected_seqs, has_more)


async def test_cursor_beyond_the_integer_range_is_refused(member, connection_id):
    response = await member.client.get(f"/connections/{connection_id}/messages?after={2**31}")

    assert response.status_code == 422


async def test_2000_emoji_are_stored(member, connection_id):
    await member.send_message(connection_id, "💪" * 2000)

    assert (await member.list_messages(connection_id))[0]["body"] == "💪" * 2000


@pytest.mark.parametrize(
    "body", [" \n", "a" * 2001, "a\x00", "a\ud83d"], ids=["blank", "long", "NUL", "surrogate"]
)
async def test_invalid_body_is_refused(member, connection_id, body):
    assert get_error(await member.send_message(connection_id, body)) == (422, "invalid_request")


async def test_sending_is_rate_limited_per_account(member, trainer, connection_id, settings):
    settings.messages_per_account_per_minute = 2

    responses = [await user.send_message(connection_id) for user in [member] * 3 + [trainer]]

    assert [response.status_code for response in responses] == [200, 200, 429, 200]


async def test_unread_count_excludes_read_and_own_messages(member, connection_id, five_messages):
    await member.send_message(connection_id)

    await member.mark_read(connection_id, 2)

    assert (await member.get_json("/connections"))[0]["unreadCount"] == 3


async def test_sender_sees_the_read_receipt(member, trainer, connection_id):
    for sender in (trainer, member, trainer):
        await sender.send_message(connection_id)

    await member.mark_read(connection_id, 2)

    messages = await trainer.list_messages(connection_id)
    assert [message["readAt"] is not None for message in messages] == [True, False, False]
    assert (await trainer.get_json("/connections"))[0]["otherReadSeq"] == 2


@pytest.mark.parametrize(("seq", "expected_seq"), [(1, 3), (99, 5)])
async def test_read_cursor_is_clamped(member, connection_id, five_messages, seq, expected_seq):
    await member.mark_read(connection_id, 3)

    await member.mark_read(connection_id, seq)

    assert (await member.get_json("/connections"))[0]["ownReadSeq"] == expected_seq
