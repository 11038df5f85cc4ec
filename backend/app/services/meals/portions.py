"""Sizes the ingredients of a menu so that its total meets the nutrition targets."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from app.services.meals.types import (
    Component,
    Ingredient,
    Meal,
    MenuItem,
    Nutrition,
    Portion,
    sum_nutrition,
)

# Bounds of a component's scale relative to its meal's, within which the dish keeps its character.
MIN_COMPONENT_RATIO = 0.5
MAX_COMPONENT_RATIO = 1.7
# An ingredient's `max_g` holds for meals up to this size, and grows in proportion above it.
LARGE_MEAL_KCAL = 1000
FIT_ITERATION_COUNT = 8
# Deviations that each add 1 to `compute_error`, as fractions of the target.
RELATIVE_TOLERANCES = Nutrition(kcal=0.01, protein_g=0.04, carb_g=0.07, fat_g=0.07)
MACRO_ERROR_SCALE = 10


@dataclass(slots=True)
class ScaledComponent:
    component: Component
    scale: float
    min_scale: float
    max_scale: float

    def set_scale(self, scale: float) -> None:
        self.scale = max(self.min_scale, min(scale, self.max_scale))


@dataclass(slots=True)
class RoundedPortion:
    """`grams` and `other_grams` are the servable amounts on either side of the exact amount."""

    ingredient: Ingredient
    grams: int
    other_grams: int


def compute_error(total: Nutrition, targets: Nutrition) -> float:
    """Macro errors count logarithmically, so an unreachable one never outweighs the kcal error."""
    kcal_error, *macro_errors = [
        ((value - target) / max(target * tolerance, 1)) ** 2
        for value, target, tolerance in zip(total, targets, RELATIVE_TOLERANCES, strict=True)
    ]
    return kcal_error + MACRO_ERROR_SCALE * math.log1p(sum(macro_errors) / MACRO_ERROR_SCALE)


def create_scaled_components(item: MenuItem) -> list[ScaledComponent]:
    size = item.serving_count
    # Vegetables and seasoning grow more slowly than the meal.
    base_scale = math.sqrt(size)
    bounds = [
        (component, size * MIN_COMPONENT_RATIO, size * MAX_COMPONENT_RATIO)
        for component in item.recipe.components
    ]
    if item.recipe.base.portions:
        bounds.append((item.recipe.base, base_scale, base_scale))

    parts = []
    for component, min_scale, max_scale in bounds:
        scale_limit = component.max_scale * max(1, item.kcal / LARGE_MEAL_KCAL)
        min_scale = min(max(min_scale, component.min_scale), scale_limit)
        part = ScaledComponent(component, size, min_scale, min(max_scale, scale_limit))
        part.set_scale(size)
        parts.append(part)
    return parts


def fit_nutrient(parts: Sequence[ScaledComponent], amounts: Sequence[float], target: float) -> None:
    """Moves one nutrient's total to `target`, scaling most the parts that are densest in it."""
    deficit = target - sum(part.scale * amount for part, amount in zip(parts, amounts, strict=True))
    adjustable_parts = [
        (part, amount, part.scale * amount / part.component.nutrition.kcal)
        for part, amount in zip(parts, amounts, strict=True)
        if amount and (part.scale < part.max_scale if deficit > 0 else part.scale > part.min_scale)
    ]
    slope = sum(amount * weight for _, amount, weight in adjustable_parts)
    for part, _, weight in adjustable_parts:
        part.set_scale(part.scale + deficit * weight / slope)


def fit_scales(parts: Sequence[ScaledComponent], targets: Nutrition) -> None:
    """Projects onto each macro target in turn (Kaczmarz method), and last onto the kcal target."""
    kcal, protein_g, carb_g, fat_g = zip(*(part.component.nutrition for part in parts), strict=True)
    for _ in range(FIT_ITERATION_COUNT):
        fit_nutrient(parts, carb_g, targets.carb_g)
        fit_nutrient(parts, fat_g, targets.fat_g)
        fit_nutrient(parts, protein_g, targets.protein_g)
    # Repeated, because a part that reaches a bound leaves a remainder.
    for _ in range(3):
        fit_nutrient(parts, kcal, targets.kcal)


def round_portion(ingredient: Ingredient, exact_grams: float) -> RoundedPortion:
    # Ignores the drift of a recipe's whole grams against a fractional `step_g`.
    step_count = max(1, round(exact_grams / ingredient.step_g, 1))
    nearest_count = round(step_count)
    other_count = math.floor(step_count) + math.ceil(step_count) - nearest_count
    return RoundedPortion(
        ingredient, round(nearest_count * ingredient.step_g), round(other_count * ingredient.step_g)
    )


def reduce_rounding_error(portions: Sequence[RoundedPortion], targets: Nutrition) -> None:
    """Rounds a portion in the other direction wherever that brings the total closer."""
    total = sum_nutrition(item.ingredient.per_gram.scale_by(item.grams) for item in portions)
    error = compute_error(total, targets)
    coarsest_first = sorted(
        portions, key=lambda item: -item.ingredient.step_g * item.ingredient.per_gram.kcal
    )
    for portion in coarsest_first:
        change = portion.ingredient.per_gram.scale_by(portion.other_grams - portion.grams)
        new_total = sum_nutrition((total, change))
        new_error = compute_error(new_total, targets)
        if new_error < error:
            portion.grams, total, error = portion.other_grams, new_total, new_error


def portion_menu(menu: Sequence[MenuItem], targets: Nutrition) -> list[Meal]:
    parts_by_meal = [create_scaled_components(item) for item in menu]
    fit_scales([part for parts in parts_by_meal for part in parts], targets)
    portions_by_meal = [
        [
            round_portion(ingredient, grams * part.scale)
            for part in parts
            for ingredient, grams in part.component.portions
        ]
        for parts in parts_by_meal
    ]
    reduce_rounding_error([item for portions in portions_by_meal for item in portions], targets)
    return [
        Meal(slot, recipe, tuple(Portion(item.ingredient, item.grams) for item in portions))
        for (slot, recipe, _), portions in zip(menu, portions_by_meal, strict=True)
    ]
