import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.connection import SharedSummary
from tests.coaching.helpers import SLEEP, WEEK_START, WORKOUTS, create_connection
from tests.helpers import get_error

WEEK_STARTS = [str(WEEK_START - timedelta(weeks=index)) for index in range(8)]


@pytest.fixture
async def shared_id(member, connection_id):
    await member.set_sharing(connection_id, sleep=True, workouts=True)
    return connection_id


@pytest.fixture
def list_stored_categories(execute_statement):
    async def list_categories():
        rows = await execute_statement(select(SharedSummary.fields))
        return [sorted(row.fields) for row in rows]

    return list_categories


async def test_nothing_is_shared_by_default(member, connection_id, list_stored_categories):
    response = await member.upload_summary(connection_id, sleep=SLEEP)

    assert (response.status_code, await list_stored_categories()) == (204, [])


async def test_omitted_toggles_keep_their_values(member, shared_id):
    sharing = (await member.set_sharing(shared_id, sleep=False, activity=True)).json()["sharing"]

    assert sharing == {"sleep": False, "recovery": False, "activity": True, "workouts": True}


async def test_upload_replaces_only_the_categories_it_contains(member, trainer, shared_id):
    await member.upload_summary(shared_id, sleep=SLEEP | {"dayCount": 1}, workouts=WORKOUTS)

    await member.upload_summary(shared_id, sleep=SLEEP)

    [summary] = await trainer.get_json(f"/summaries/{shared_id}")
    assert (summary["sleep"], summary["workouts"], summary["recovery"]) == (SLEEP, WORKOUTS, None)


async def test_week_without_data_is_stored(member, trainer, shared_id):
    sleep = {"dayCount": 0, "averageMinutes": None, "averageEfficiencyPct": None}

    await member.upload_summary(shared_id, sleep=sleep)

    assert (await trainer.get_json("/summaries"))[0]["sleep"] == sleep


async def test_toggle_off_deletes_the_category(member, shared_id, list_stored_categories):
    await member.upload_summary(shared_id, WEEK_STARTS[0], sleep=SLEEP, workouts=WORKOUTS)
    await member.upload_summary(shared_id, WEEK_STARTS[1], sleep=SLEEP)

    await member.set_sharing(shared_id, sleep=False)

    assert await list_stored_categories() == [["workouts"]]


async def test_late_upload_drops_a_category_that_is_off(member, shared_id, list_stored_categories):
    await member.set_sharing(shared_id, sleep=False)

    await member.upload_summary(shared_id, sleep=SLEEP, workouts=WORKOUTS)

    assert await list_stored_categories() == [["workouts"]]


async def test_uploads_racing_a_toggle_off_leave_nothing(member, shared_id, list_stored_categories):
    for toggle_index in range(len(WEEK_STARTS) + 1):
        await member.set_sharing(shared_id, sleep=True)
        requests = [member.upload_summary(shared_id, week, sleep=SLEEP) for week in WEEK_STARTS]
        requests.insert(toggle_index, member.set_sharing(shared_id, sleep=False))

        responses = await asyncio.gather(*requests)

        assert all(response.is_success for response in responses)
        assert await list_stored_categories() == []


async def test_ending_deletes_the_summaries(member, trainer, shared_id, list_stored_categories):
    await member.upload_summary(shared_id, sleep=SLEEP, workouts=WORKOUTS)

    await trainer.apply_action(shared_id, "end")

    assert await list_stored_categories() == []


async def test_blocking_deletes_the_summaries(member, trainer, shared_id, list_stored_categories):
    await member.upload_summary(shared_id, sleep=SLEEP)

    await member.block_user(trainer)

    assert await list_stored_categories() == []


async def test_toggle_off_succeeds_after_the_connection_ended(member, trainer, shared_id):
    await trainer.apply_action(shared_id, "end")

    assert (await member.set_sharing(shared_id, sleep=False)).status_code == 200


async def test_history_is_ordered_newest_first(member, trainer, shared_id):
    for week_start in reversed(WEEK_STARTS):
        await member.upload_summary(shared_id, week_start, sleep=SLEEP)

    summaries = await trainer.get_json(f"/summaries/{shared_id}")

    assert [summary["weekStart"] for summary in summaries] == WEEK_STARTS


async def test_overview_has_3_weeks_of_each_own_client(trainer, create_member, create_trainer):
    for recipient in (trainer, trainer, await create_trainer()):
        member = await create_member()
        connection_id = await create_connection(member, recipient)
        await member.set_sharing(connection_id, sleep=True)
        for week_start in WEEK_STARTS[:4]:
            await member.upload_summary(connection_id, week_start, sleep=SLEEP)

    week_starts = [summary["weekStart"] for summary in await trainer.get_json("/summaries")]

    assert week_starts == sorted(WEEK_STARTS[:3] * 2, reverse=True)


@pytest.mark.parametrize("offset_days", [-1, 14, -7 * 53])
async def test_week_start_must_be_a_recent_monday(member, shared_id, offset_days):
    week_start = WEEK_START + timedelta(days=offset_days)

    assert (await member.upload_summary(shared_id, week_start, sleep=SLEEP)).status_code == 422


@pytest.mark.parametrize(
    "changes", [{"dayCount": 8}, {"averageMinutes": float("nan")}, {"samples": [61, 62]}]
)
async def test_invalid_or_unknown_field_is_refused(member, shared_id, changes):
    response = await member.upload_summary(shared_id, sleep=SLEEP | changes)

    assert get_error(response) == (422, "invalid_request")
