import logging
from dataclasses import replace

import pytest
from sqlalchemy import select

from app.models.account import Role
from app.models.base import Base
from app.routes import meal_plans

PLAN_PATH = "/meal-plans"
ALTERNATIVES_PATH = "/meal-plans/alternatives?slot=dinner&replacedRecipeId=chana-masala"
TARGETS = {"kcal": 2259, "proteinG": 130, "carbG": 300, "fatG": 63}
REQUEST = {"goal": "lose_fat", "targets": TARGETS, "diet": "any", "allergies": []}
SWAP_REQUEST = REQUEST | {"targets": {"kcal": 700, "proteinG": 42, "carbG": 90, "fatG": 20}}
NO_SAFE_SNACK = {"diet": "vegan", "allergies": ["fruit", "seeds", "chickpeas"]}
NO_SAFE_RECIPE = {"diet": "vegan", "allergies": ["legumes", "fruit"]}

both_paths = pytest.mark.parametrize("path", [PLAN_PATH, ALTERNATIVES_PATH])


def get_meals(plan):
    return [meal for day in plan["days"] for meal in day["meals"]]


async def test_week_has_four_slots_on_seven_days(premium_member_client):
    plan = (await premium_member_client.post(PLAN_PATH, json=REQUEST)).json()

    slots = [[meal["slot"] for meal in day["meals"]] for day in plan["days"]]

    assert slots == [["breakfast", "lunch", "dinner", "snack"]] * 7


async def test_repeated_request_gives_another_week(premium_member_client):
    plans = [(await premium_member_client.post(PLAN_PATH, json=REQUEST)).json() for _ in range(2)]

    first_ids, second_ids = ([meal["recipeId"] for meal in get_meals(plan)] for plan in plans)

    assert first_ids != second_ids


@both_paths
async def test_typed_allergies_are_applied(premium_member_client, path):
    request = REQUEST | {"allergies": ["Tomatoes", " mushroom", "wheat"]}

    response = await premium_member_client.post(path, json=request)

    assert response.status_code == 200
    assert not any(word in response.text.lower() for word in ("tomato", "mushroom", "gluten"))


async def test_slot_without_a_safe_recipe_is_empty_with_a_reason(premium_member_client):
    plan = (await premium_member_client.post(PLAN_PATH, json=REQUEST | NO_SAFE_SNACK)).json()

    assert plan["emptySlots"] == [{"slot": "snack", "reason": "no_safe_recipe"}]
    assert {meal["slot"] for meal in get_meals(plan)} == {"breakfast", "lunch", "dinner"}


async def test_no_safe_recipe_has_an_error_code(premium_member_client):
    response = await premium_member_client.post(PLAN_PATH, json=REQUEST | NO_SAFE_RECIPE)

    assert (response.status_code, response.json()["code"]) == (422, "too_few_safe_recipes")


async def test_misspelled_allergy_is_reported(premium_member_client):
    response = await premium_member_client.post(
        PLAN_PATH, json=REQUEST | {"allergies": ["tomatoo"]}
    )

    assert response.json()["unmatchedAllergies"] == ["tomatoo"]


async def test_swap_offers_three_meals_for_the_slot(premium_member_client):
    response = await premium_member_client.post(ALTERNATIVES_PATH, json=SWAP_REQUEST)

    assert [meal["slot"] for meal in response.json()["alternatives"]] == ["dinner"] * 3


async def test_swap_without_a_safe_recipe_offers_nothing(premium_member_client):
    request = SWAP_REQUEST | NO_SAFE_RECIPE

    response = await premium_member_client.post(ALTERNATIVES_PATH, json=request)

    assert response.json() == {"alternatives": []}


@both_paths
async def test_token_is_required(client, path):
    assert (await client.post(path, json=REQUEST)).status_code == 401


@both_paths
async def test_premium_is_required(member_client, path):
    response = await member_client.post(path, json=REQUEST)

    assert (response.status_code, response.json()["code"]) == (403, "premium_required")


@both_paths
async def test_trainer_is_refused(create_account, create_client, path):
    trainer_client = await create_client(await create_account(role=Role.TRAINER))

    assert (await trainer_client.post(path, json=REQUEST)).json()["code"] == "wrong_role"


@pytest.mark.parametrize(
    ("path", "limit_name"), [(PLAN_PATH, "PLAN_LIMIT"), (ALTERNATIVES_PATH, "ALTERNATIVES_LIMIT")]
)
async def test_request_without_a_result_counts_towards_the_rate_limit(
    premium_member_client, monkeypatch, path, limit_name
):
    limit = replace(getattr(meal_plans, limit_name), max_requests=1)
    monkeypatch.setattr(meal_plans, limit_name, limit)
    await premium_member_client.post(path, json=REQUEST | NO_SAFE_RECIPE)

    response = await premium_member_client.post(path, json=REQUEST)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("weightKg", 80),
        ("diet", "keto"),
        ("targets", TARGETS | {"kcal": 1199}),
        ("targets", TARGETS | {"kcal": 8101}),
        ("targets", TARGETS | {"carbG": -10}),
        ("allergies", ["milk"] * 35),
        ("allergies", ["a" * 41]),
    ],
)
async def test_invalid_request_error_names_the_field(premium_member_client, field, value):
    response = await premium_member_client.post(PLAN_PATH, json=REQUEST | {field: value})

    assert response.json()["code"] == "invalid_request"
    assert field in response.json()["detail"]


@pytest.mark.parametrize("schema_name", ["MealPlanRequest", "MealAlternativesRequest"])
async def test_request_holds_only_goal_targets_diet_and_allergies(app, schema_name):
    schema = app.openapi()["components"]["schemas"][schema_name]

    assert schema["properties"].keys() == {"goal", "targets", "diet", "allergies"}


@both_paths
async def test_request_is_neither_stored_nor_logged(
    premium_member_client, session_factory, caplog, path
):
    with caplog.at_level(logging.DEBUG):
        response = await premium_member_client.post(path, json=REQUEST | {"allergies": ["kiwi"]})

    async with session_factory() as session:
        rows = [
            (await session.execute(select(table))).all() for table in Base.metadata.sorted_tables
        ]

    assert response.status_code == 200
    assert not any(value in f"{rows} {caplog.text}" for value in ("kiwi", "lose_fat"))
