from dataclasses import replace

from app.services.meals.catalog import RECIPES
from app.services.meals.types import Diet, Goal
from dev.meal_profiles import Profile

RECIPES_BY_ID = {recipe.id: recipe for recipe in RECIPES}


def create_profile(**changes):
    return replace(Profile("male", 30, 180, 80, 1.55, Goal.LOSE_FAT, Diet.ANY, []), **changes)


def is_servable(ingredient, grams):
    """Allows for the rounding of a fractional `step_g` to whole grams."""
    step_count = round(grams / ingredient.step_g)
    return step_count >= 1 and abs(grams - step_count * ingredient.step_g) <= 0.5
