import pytest

from tests.helpers import get_error

CHECK_IN = {"weekStart": "2027-01-04", "energy": 4, "soreness": 2}
EXERCISE = {
    "exerciseId": "back-squat",
    "name": "Back squat",
    "sets": 4,
    "reps": 6,
    "seconds": None,
    "restSec": 120,
}


def build_programme(day_indexes=(0, 6), exercises=(EXERCISE,), **changes):
    days = [
        {"dayIndex": index, "title": "Legs", "exercises": list(exercises)} for index in day_indexes
    ]
    return {"title": "Base", "goal": "build_strength", "weeks": 1, "days": days} | changes


async def test_trainer_receives_a_check_in_without_a_note(member, trainer, connection_id):
    await member.send_message(connection_id, "", kind="check_in", payload=CHECK_IN)

    [message] = await trainer.list_messages(connection_id)

    assert (message["kind"], message["payload"]) == ("check_in", CHECK_IN)


async def test_member_receives_a_12_week_programme(member, trainer, connection_id):
    programme = build_programme(range(72), [EXERCISE] * 8, weeks=12, lighterWeeks=[4, 12])
    await trainer.send_message(connection_id, kind="programme", payload=programme)

    [message] = await member.list_messages(connection_id)

    assert (message["kind"], message["payload"]) == ("programme", programme)


async def test_lighter_weeks_default_to_an_empty_list(member, trainer, connection_id):
    await trainer.send_message(connection_id, kind="programme", payload=build_programme())

    [message] = await member.list_messages(connection_id)

    assert message["payload"]["lighterWeeks"] == []


async def test_trainer_cannot_send_a_check_in(trainer, connection_id):
    response = await trainer.send_message(connection_id, kind="check_in", payload=CHECK_IN)

    assert get_error(response) == (403, "wrong_role")


async def test_member_cannot_send_a_programme(member, connection_id):
    response = await member.send_message(connection_id, kind="programme", payload=build_programme())

    assert get_error(response) == (403, "wrong_role")


@pytest.mark.parametrize(
    ("kind", "payload"),
    [
        ("text", CHECK_IN),
        ("check_in", None),
        ("check_in", CHECK_IN | {"energy": 6}),
        ("check_in", CHECK_IN | {"weekStart": "2027-01-05"}),
        pytest.param("\ud800", None, id="surrogate"),
    ],
)
async def test_payload_must_be_valid_for_the_kind(member, connection_id, kind, payload):
    assert (await member.send_message(connection_id, kind=kind, payload=payload)).status_code == 422


@pytest.mark.parametrize(
    ("programme", "expected_detail"),
    [
        (build_programme([7]), "dayIndex must be below 7"),
        (build_programme([1, 1]), "dayIndex must be unique"),
        (build_programme([]), "days"),
        (build_programme(weeks=13), "weeks"),
        (build_programme(lighterWeeks=[0]), "lighterWeeks"),
        (build_programme(lighterWeeks=[2]), "lighterWeeks must be at most weeks=1"),
        (build_programme(title="\x00"), "title"),
        (build_programme(exercises=[EXERCISE | {"name": "\ud800"}]), "name"),
        (build_programme(exercises=[EXERCISE | {"reps": None}]), "reps and seconds"),
        (build_programme(range(84), [EXERCISE] * 11, weeks=12), "at most 65536 bytes"),
    ],
)
async def test_programme_error_names_the_cause(trainer, connection_id, programme, expected_detail):
    response = await trainer.send_message(connection_id, kind="programme", payload=programme)

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]
