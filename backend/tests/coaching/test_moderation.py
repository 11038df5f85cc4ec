import pytest

from tests.helpers import get_error


async def test_block_hides_the_chat_from_both_parties(member, trainer, connection_id):
    await trainer.block_user(member)

    assert await member.get_json("/connections") == await trainer.get_json("/connections") == []


async def test_blocked_member_does_not_find_the_trainer(member, trainer, request_id):
    await trainer.block_user(member)

    assert await member.list_trainer_names() == []


async def test_blocked_trainer_stays_listed_for_other_members(member, trainer, create_member):
    await member.block_user(trainer)

    assert await member.list_trainer_names() == []
    assert await (await create_member()).list_trainer_names() == ["Maya Okafor"]


async def test_repeated_block_is_listed_once(member, trainer):
    await member.block_user(trainer)
    await member.block_user(trainer)

    [block] = await member.get_json("/blocks")

    assert (block["accountId"], block["displayName"]) == (trainer.id, "Maya Okafor")


async def test_unblock_restores_the_chat_as_ended(member, trainer, connection_id):
    await member.block_user(trainer)

    await member.client.delete(f"/blocks/{trainer.id}")

    assert (await member.get_json("/connections"))[0]["state"] == "ended"


async def test_blocked_party_cannot_remove_the_block(member, trainer, connection_id):
    await member.block_user(trainer)

    await trainer.client.delete(f"/blocks/{member.id}")

    assert len(await member.get_json("/blocks")) == 1


async def test_blocked_party_can_still_report(member, trainer, connection_id):
    await trainer.block_user(member)

    assert (await member.report_user(trainer)).status_code == 204


async def test_trainer_cannot_block_or_report_a_stranger(member, trainer):
    responses = [await trainer.block_user(member), await trainer.report_user(member)]

    assert {get_error(response) for response in responses} == {(404, "not_found")}


async def test_account_cannot_block_itself(member, connection_id):
    assert get_error(await member.block_user(member)) == (404, "not_found")


@pytest.mark.parametrize("text", ["\x00", "\ud800", "💪" * 2000], ids=["NUL", "surrogate", "long"])
async def test_invalid_report_details_are_refused(member, trainer, text):
    assert (await member.report_user(trainer, details=text)).status_code == 422
