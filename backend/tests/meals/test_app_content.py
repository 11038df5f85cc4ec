import json
from bisect import bisect_right
from itertools import combinations, product

import pytest

from app.services.meals.types import DIET_RANKS, Allergen, Diet, Slot
from dev.export_meal_content import MEAL_CONTENT_PATH, build_meal_content

CONTENT = build_meal_content()


def find_template_meals(slot, diet, allergens):
    return [
        meal
        for meal in CONTENT["templateMeals"]
        if meal["slot"] == slot
        and DIET_RANKS[meal["diet"]] <= DIET_RANKS[diet]
        and set(meal["allergens"]).isdisjoint(allergens)
    ]


def compute_scaled_kcal(meal, target_kcal):
    kcal = 0
    for item in meal["ingredients"]:
        ingredient = CONTENT["ingredients"][item["id"]]
        step_count = round(item["grams"] * target_kcal / meal["kcal"] / ingredient["stepG"])
        kcal += max(1, step_count) * ingredient["stepG"] * ingredient["per100G"]["kcal"] / 100
    return kcal


def compute_day_kcal(meals, target_kcal):
    """The app's rule: each meal takes its weight's share of the kcal that remain."""
    weights = [CONTENT["slotWeights"][meal["slot"]] for meal in meals]
    kcal = 0
    for index, meal in enumerate(meals):
        kcal += compute_scaled_kcal(
            meal, (target_kcal - kcal) * weights[index] / sum(weights[index:])
        )
    return kcal


def test_exported_file_is_current():
    exported_content = json.loads(MEAL_CONTENT_PATH.read_text(encoding="utf-8"))

    assert exported_content == CONTENT, "Run `python -m dev.export_meal_content`"


@pytest.mark.parametrize("slot", Slot)
def test_template_fills_the_slot_for_a_vegan_with_every_allergy(slot):
    assert find_template_meals(slot, Diet.VEGAN, Allergen)


@pytest.mark.parametrize("slot", [Slot.LUNCH, Slot.DINNER])
def test_template_has_four_vegan_main_meals_for_any_three_allergies(slot):
    for allergens in combinations(Allergen, 3):
        assert len(find_template_meals(slot, Diet.VEGAN, allergens)) >= 4, allergens


@pytest.mark.parametrize("target_kcal", [1200, 1350, 1600, 2259, 4500, 8017])
def test_every_template_day_scales_to_within_10_percent_of_kcal(target_kcal):
    snack_count = 1 + bisect_right(CONTENT["snackThresholdsKcal"], target_kcal)
    snack_sets = combinations(find_template_meals(Slot.SNACK, Diet.ANY, []), snack_count)
    pools = [find_template_meals(slot, Diet.ANY, []) for slot in Slot if slot is not Slot.SNACK]

    daily_kcal = [
        compute_day_kcal([*snacks, *main_meals], target_kcal)
        for snacks, *main_meals in product(snack_sets, *pools)
    ]

    assert (min(daily_kcal), max(daily_kcal)) == pytest.approx((target_kcal,) * 2, rel=0.1)
