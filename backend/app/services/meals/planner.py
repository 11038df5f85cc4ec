"""Selects recipes for a week or a swap. Callers pass only recipes that are safe for the member."""

from bisect import bisect_right
from collections import Counter
from collections.abc import Sequence
from random import Random

from app.errors import ApiError
from app.services.meals.portions import compute_error, portion_menu
from app.services.meals.types import (
    DIET_RANKS,
    Goal,
    Ingredient,
    Meal,
    MenuItem,
    Nutrition,
    Recipe,
    Slot,
    sum_nutrition,
)

DAY_COUNT = 7
MAX_WEEKLY_USES = 2
MAX_KCAL_DEVIATION = 0.1
MAX_MEAL_KCAL = 2200
MAX_SNACK_KCAL = 700
# Each threshold that the daily target reaches adds a snack to the first.
SNACK_THRESHOLDS_KCAL = (2400, 3200, 4000, 5500)
MAIN_MEAL_WEIGHTS = {Slot.BREAKFAST: 25, Slot.LUNCH: 31, Slot.DINNER: 33}
SNACK_WEIGHTS = {
    Goal.LOSE_FAT: 10,
    Goal.GENERAL_HEALTH: 11,
    Goal.BUILD_STRENGTH: 13,
    Goal.ENDURANCE: 13,
}
# Most recipes are meat-free, so a wider diet would otherwise get few of its own foods.
DIET_RANK_BONUS = 0.08
ACCEPTABLE_ERROR = 1.8
MAX_REPLACEMENTS_PER_DAY = 5
CANDIDATE_SAMPLE_SIZE = 6
ALTERNATIVE_COUNT = 3
ALTERNATIVE_SAMPLE_SIZE = 24

Day = list[Meal]


class TooFewSafeRecipesError(ApiError):
    status_code = 422
    code = "too_few_safe_recipes"


def compute_total(meals: Sequence[Meal]) -> Nutrition:
    return sum_nutrition(meal.nutrition for meal in meals)


def meets_kcal_target(meals: Sequence[Meal], targets: Nutrition) -> bool:
    return abs(compute_total(meals).kcal / targets.kcal - 1) <= MAX_KCAL_DEVIATION


def allocate_kcal(goal: Goal, kcal: float, slots: set[Slot]) -> list[tuple[Slot, float]]:
    """Divides `kcal` among the meals of `slots`, which also cover the share of any other slot."""
    snack_count = 1 + bisect_right(SNACK_THRESHOLDS_KCAL, kcal)
    weights = [*MAIN_MEAL_WEIGHTS.items(), *[(Slot.SNACK, SNACK_WEIGHTS[goal])] * snack_count]
    total_weight = sum(weight for slot, weight in weights if slot in slots)
    limits = dict.fromkeys(Slot, MAX_MEAL_KCAL) | {Slot.SNACK: MAX_SNACK_KCAL}
    return [
        (slot, min(kcal * weight / total_weight, limits[slot]))
        for slot, weight in weights
        if slot in slots
    ]


class WeekPlanner:
    def __init__(
        self, recipes: Sequence[Recipe], goal: Goal, targets: Nutrition, random: Random
    ) -> None:
        self.targets = targets
        self.random = random
        self.pools = {slot: [recipe for recipe in recipes if slot in recipe.slots] for slot in Slot}
        self.budgets = allocate_kcal(goal, targets.kcal, set(filter(self.pools.get, Slot)))
        self.use_counts: Counter[Recipe] = Counter()
        self.previous_recipes: set[Recipe] = set()
        self.used_ingredients: set[Ingredient] = set()

    def sample_candidates(self, slot: Slot, menu: Sequence[MenuItem]) -> list[Recipe]:
        """Samples the recipes that repeat least, so variety is relaxed only for a small pool."""
        menu_recipes = {item.recipe for item in menu}
        exhausted_recipes = {
            recipe for recipe, count in self.use_counts.items() if count >= MAX_WEEKLY_USES
        }
        candidates = self.pools[slot]
        for repeats in (menu_recipes, exhausted_recipes, self.previous_recipes):
            candidates = [recipe for recipe in candidates if recipe not in repeats] or candidates
        return self.random.sample(candidates, min(len(candidates), CANDIDATE_SAMPLE_SIZE))

    def compute_cost(self, recipe: Recipe) -> float:
        """Favours ingredients that the week already uses, which shortens the shopping list."""
        new_count = len(set(recipe.ingredients) - self.used_ingredients)
        return new_count / len(recipe.ingredients) - DIET_RANK_BONUS * DIET_RANKS[recipe.diet]

    def draw_menu(self) -> list[MenuItem]:
        menu: list[MenuItem] = []
        for slot, kcal in self.budgets:
            recipe = min(self.sample_candidates(slot, menu), key=self.compute_cost)
            menu.append(MenuItem(slot, recipe, kcal))
        return menu

    def replace_recipe(self, menu: list[MenuItem], total: Nutrition) -> list[MenuItem]:
        """Returns `menu` with the one replacement that is estimated to correct `total` best."""
        best_menu, best_error = menu, float("inf")
        for index, item in enumerate(menu):
            removal = item.recipe.nutrition.scale_by(-item.serving_count)
            other_items = menu[:index] + menu[index + 1 :]
            for recipe in self.sample_candidates(item.slot, other_items):
                new_item = MenuItem(item.slot, recipe, item.kcal)
                addition = recipe.nutrition.scale_by(new_item.serving_count)
                error = compute_error(sum_nutrition((total, removal, addition)), self.targets)
                if recipe is not item.recipe and error < best_error:
                    best_menu, best_error = [*menu[:index], new_item, *menu[index + 1 :]], error
        return best_menu

    def plan_day(self) -> Day:
        menu = self.draw_menu()
        meals = portion_menu(menu, self.targets)
        error = compute_error(compute_total(meals), self.targets)
        for _ in range(MAX_REPLACEMENTS_PER_DAY):
            if error <= ACCEPTABLE_ERROR:
                break
            new_menu = self.replace_recipe(menu, compute_total(meals))
            new_meals = portion_menu(new_menu, self.targets)
            new_error = compute_error(compute_total(new_meals), self.targets)
            if new_error < error:
                menu, meals, error = new_menu, new_meals, new_error
        self.use_counts.update(item.recipe for item in menu)
        self.previous_recipes = {item.recipe for item in menu}
        self.used_ingredients.update(*(item.recipe.ingredients for item in menu))
        return meals


def plan_week(
    recipes: Sequence[Recipe], *, goal: Goal, targets: Nutrition, random: Random
) -> list[Day]:
    if not recipes:
        raise TooFewSafeRecipesError("diet and allergies leave no recipe")
    planner = WeekPlanner(recipes, goal, targets, random)
    days = [planner.plan_day() for _ in range(DAY_COUNT)]
    if not all(meets_kcal_target(meals, targets) for meals in days):
        raise TooFewSafeRecipesError(
            f"diet and allergies leave {len(recipes)} recipes, which cannot reach targets.kcal"
        )
    return days


def find_alternatives(
    recipes: Sequence[Recipe],
    *,
    slot: Slot,
    replaced_recipe_id: str,
    targets: Nutrition,
    random: Random,
) -> list[Meal]:
    """Returns up to ALTERNATIVE_COUNT meals, the closest to `targets` first."""
    pool = [
        recipe for recipe in recipes if slot in recipe.slots and recipe.id != replaced_recipe_id
    ]
    meals = [
        portion_menu([MenuItem(slot, recipe, targets.kcal)], targets)[0]
        for recipe in random.sample(pool, min(len(pool), ALTERNATIVE_SAMPLE_SIZE))
    ]
    meals.sort(key=lambda meal: compute_error(meal.nutrition, targets))
    return meals[:ALTERNATIVE_COUNT]
