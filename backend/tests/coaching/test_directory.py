import asyncio

import pytest

from tests.coaching.helpers import create_connection
from tests.helpers import get_error


@pytest.fixture
def add_ratings(create_member):
    async def add_rating(trainer, stars):
        rater = await create_member()
        await create_connection(rater, trainer)
        await rater.rate_trainer(trainer, stars)

    return lambda trainer, ratings: asyncio.gather(*(add_rating(trainer, item) for item in ratings))


async def test_unverified_trainer_is_hidden(member, new_trainer):
    await new_trainer.get_json("/trainer-profile")

    assert await member.list_trainer_names() == []
    assert (await member.client.get(f"/trainers/{new_trainer.id}")).status_code == 404


async def test_specialty_and_language_filters_combine(member, create_trainer):
    for specialty, language in [("yoga", "de"), ("yoga", "en"), ("strength", "de")]:
        trainer = await create_trainer(f"{specialty} {language}")
        await trainer.edit_profile(specialties=[specialty], languages=[language])

    assert await member.list_trainer_names(specialty="yoga", language="de") == ["yoga de"]


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Lucía Paredes", "LUCIA"),
        ("Lucia Paredes", "lucía"),
        ("Lucía Paredes", "luci\u0301a"),
        ("Lucía Paredes", " paredes  luc "),
        ("Søren Małecki", "soren malecki"),
        ("Nguyễn Thị", "nguyen thi"),
        ("Jan Weiß", "weiss"),
        ("Ирина", "ИРИНА"),
        ("김민준", "민준"),
        ("Pat O'Neil", "o\u2019neil"),
        ("100% Fit", "%"),
        ("fit_coach", "_"),
        ("Fit\\Coach", "\\"),
    ],
)
async def test_search_matches_only_the_named_trainer(member, trainer, create_trainer, name, search):
    await create_trainer(name)

    assert await member.list_trainer_names(search=search) == [name]


@pytest.mark.parametrize(
    "query", ["search=%00", "cursor=1_2", "limit=51", "language=xx", "specialty=juggling"]
)
async def test_invalid_query_is_refused(member, query):
    assert get_error(await member.client.get(f"/trainers?{query}")) == (422, "invalid_request")


async def test_pages_contain_each_trainer_once(member, create_trainer):
    expected_ids = [(await create_trainer()).id for _ in range(4)]

    first_page = await member.get_json("/trainers", limit=2)
    last_page = await member.get_json("/trainers", limit=2, cursor=first_page["nextCursor"])

    items = first_page["items"] + last_page["items"]
    assert sorted(item["id"] for item in items) == sorted(expected_ids)
    assert last_page["nextCursor"] is None


async def test_best_rated_trainers_come_first(member, create_trainer, add_ratings):
    for name, ratings in [("Good", [4, 4, 5]), ("New", [5, 5]), ("Best", [5, 5, 4])]:
        await add_ratings(await create_trainer(name), ratings)

    items = (await member.get_json("/trainers"))["items"]

    assert [(item["displayName"], item["rating"]) for item in items] == [
        ("Best", 14 / 3),
        ("Good", 13 / 3),
        ("New", None),
    ]


async def test_detail_omits_the_certification_number(member, trainer):
    detail = await member.get_json(f"/trainers/{trainer.id}")

    assert detail["certification"].keys() == {"issuer", "expiresOn"}


async def test_rating_requires_an_accepted_connection(member, trainer, request_id):
    assert get_error(await member.rate_trainer(trainer, 5)) == (409, "rating_not_allowed")


async def test_second_rating_replaces_the_first(member, trainer, connection_id, add_ratings):
    await add_ratings(trainer, [5, 5])
    await member.rate_trainer(trainer, 5)

    detail = (await member.rate_trainer(trainer, 2)).json()

    assert (detail["rating"], detail["ratingCount"], detail["ownRating"]) == (4, 3, 2)


@pytest.mark.parametrize("stars", [0, 6, 4.5])
async def test_rating_must_be_an_integer_from_1_to_5(member, trainer, connection_id, stars):
    assert (await member.rate_trainer(trainer, stars)).status_code == 422
