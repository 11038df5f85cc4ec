import json
from itertools import combinations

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
