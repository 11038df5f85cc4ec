from collections import Counter
from itertools import pairwise
from random import Random

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from app.services.meal_plans import build_meal_plan
from app.services.meals.catalog import INGREDIENTS, RECIPES
from app.services.meals.planner import TooFewSafeRecipesError, find_alternatives, plan_week
from app.services.meals.types import DIET_RANKS, Allergen, Diet, Goal, Nutrition, Slot
from dev.meal_profiles import ACTIVITY_FACTORS, SEX_CONSTANTS, Profile
from tests.meals.helpers import RECIPES_BY_ID, create_profile, is_servable

HIGHEST_KCAL_PROFILE = Profile(
    "male", 13, 250, 300, 1.725, Goal.BUILD_STRENGTH, Diet.VEGAN, list(Allergen)
)
ZERO_CARB_PROFILE = Profile("female", 100, 100, 150, 1.2, Goal.LOSE_FAT, Diet.VEGAN, ["soy"])
DINNER_TARGETS = Nutrition(kcal=700, protein_g=42, carb_g=90, fat_g=20)

property_settings = settings(max_examples=40, deadline=None)
seeds = st.integers(0, 2**32)
profiles = st.builds(
    Profile,
    sex=st.sampled_from(list(SEX_CONSTANTS)),
    age=st.integers(13, 100),
    height_cm=st.integers(100, 250),
    weight_kg=st.integers(30, 300),
    activity_factor=st.sampled_from(ACTIVITY_FACTORS),
    allergies=st.lists(st.sampled_from(Allergen), unique=True),
)


def plan_days(profile, seed=0):
    return [day.meals for day in build_meal_plan(profile.create_request(), Random(seed)).days]


def plan_meals(profile, seed=0):
    return [meal for meals in plan_days(profile, seed) for meal in meals]


def plan_portions(profile, seed=0):
    meals = plan_meals(profile, seed)
    return [(INGREDIENTS[item.id], item.grams) for meal in meals for item in meal.ingredients]


def plan_from_recipes(recipes):
    targets = create_profile().compute_targets()
    return plan_week(recipes, goal=Goal.LOSE_FAT, targets=targets, random=Random(0))


def find_dinners(recipes):
    return find_alternatives(
        recipes,
        slot=Slot.DINNER,
        replaced_recipe_id="chana-masala",
        targets=DINNER_TARGETS,
        random=Random(0),
    )


@property_settings
@given(profiles, seeds)
@example(HIGHEST_KCAL_PROFILE, 0)
@example(ZERO_CARB_PROFILE, 0)
def test_every_valid_profile_gets_seven_days_within_10_percent_of_kcal(profile, seed):
    daily_kcal = [sum(meal.kcal for meal in meals) for meals in plan_days(profile, seed)]

    assert daily_kcal == pytest.approx([profile.compute_targets().kcal] * 7, rel=0.1)


@property_settings
@given(profiles, seeds)
def test_no_ingredient_violates_diet_or_allergies(profile, seed):
    for ingredient, _ in plan_portions(profile, seed):
        assert ingredient.allergens.isdisjoint(profile.allergies)
        assert DIET_RANKS[ingredient.diet] <= DIET_RANKS[profile.diet]


@property_settings
@given(profiles, seeds)
def test_portions_are_servable(profile, seed):
    assert all(is_servable(*portion) for portion in plan_portions(profile, seed))


@pytest.mark.parametrize("seed", range(3))
def test_portions_respect_ingredient_limits(seed):
    portions = plan_portions(create_profile(), seed)

    assert all(grams <= ingredient.max_g for ingredient, grams in portions)


def test_eggs_and_slices_are_whole():
    meals = [meal for seed in range(3) for meal in plan_meals(create_profile(), seed)]
    ingredients = [item for meal in meals for item in meal.ingredients]

    assert {item.measure.quantity % 1 for item in ingredients if item.id in ("egg", "bread")} == {0}


@pytest.mark.parametrize("diet", Diet)
@pytest.mark.parametrize("macro", ["protein_g", "carb_g", "fat_g"])
def test_daily_macro_is_within_10_percent(diet, macro):
    profile = create_profile(diet=diet)

    totals = [sum(getattr(meal, macro) for meal in meals) for meals in plan_days(profile)]

    assert totals == pytest.approx([getattr(profile.compute_targets(), macro)] * 7, rel=0.1)


@property_settings
@given(seeds)
def test_restricted_vegan_has_no_lunch_or_dinner_more_than_twice(seed):
    meals = plan_meals(create_profile(diet=Diet.VEGAN, allergies=["soy", "gluten", "nuts"]), seed)

    use_counts = Counter(meal.recipe_id for meal in meals if meal.slot in ("lunch", "dinner"))

    assert max(use_counts.values()) <= 2


def test_consecutive_days_share_no_recipe():
    daily_ids = [{meal.recipe_id for meal in meals} for meals in plan_days(create_profile())]

    assert all(ids.isdisjoint(next_ids) for ids, next_ids in pairwise(daily_ids))


def test_high_kcal_target_adds_snacks():
    meals = plan_days(create_profile(activity_factor=1.725, goal=Goal.BUILD_STRENGTH))[0]

    assert [meal.slot for meal in meals] == ["breakfast", "lunch", "dinner", *["snack"] * 3]


def test_only_safe_breakfast_is_repeated_every_day():
    breakfast = RECIPES_BY_ID["berry-overnight-oats"]
    other_recipes = [recipe for recipe in RECIPES if Slot.BREAKFAST not in recipe.slots]

    days = plan_from_recipes([breakfast, *other_recipes])

    assert [meals[0].recipe for meals in days] == [breakfast] * 7


def test_snacks_alone_are_too_few_recipes():
    with pytest.raises(TooFewSafeRecipesError):
        plan_from_recipes([recipe for recipe in RECIPES if Slot.SNACK in recipe.slots])


def test_three_alternatives_match_the_meal_targets():
    nutrition = [meal.nutrition for meal in find_dinners(RECIPES)]

    assert nutrition == [pytest.approx(DINNER_TARGETS, rel=0.1)] * 3


def test_alternatives_omit_the_replaced_recipe_and_other_slots():
    recipes = [RECIPES_BY_ID[key] for key in ("chana-masala", "cottage-pie", "yogurt-with-banana")]

    assert [meal.recipe.id for meal in find_dinners(recipes)] == ["cottage-pie"]
