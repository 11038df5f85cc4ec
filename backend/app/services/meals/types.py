from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property
from typing import NamedTuple


class Goal(StrEnum):
    LOSE_FAT = "lose_fat"
    BUILD_STRENGTH = "build_strength"
    ENDURANCE = "endurance"
    GENERAL_HEALTH = "general_health"


class Diet(StrEnum):
    """Declared from strictest to widest: a diet permits its own foods and all earlier ones."""

    VEGAN = "vegan"
    VEGETARIAN = "vegetarian"
    PESCATARIAN = "pescatarian"
    ANY = "any"


DIET_RANKS = {diet: rank for rank, diet in enumerate(Diet)}


class Allergen(StrEnum):
    """The 14 allergens of Regulation (EU) No 1169/2011, Annex II."""

    GLUTEN = "gluten"
    CRUSTACEANS = "crustaceans"
    EGGS = "eggs"
    FISH = "fish"
    PEANUTS = "peanuts"
    SOY = "soy"
    MILK = "milk"
    NUTS = "nuts"
    CELERY = "celery"
    MUSTARD = "mustard"
    SESAME = "sesame"
    SULPHITES = "sulphites"
    LUPIN = "lupin"
    MOLLUSCS = "molluscs"


class Slot(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"
    SNACK = "snack"


class Aisle(StrEnum):
    PRODUCE = "produce"
    BAKERY = "bakery"
    MEAT_FISH = "meat_fish"
    DAIRY_EGGS = "dairy_eggs"
    CHILLED = "chilled"
    GRAINS = "grains"
    TINS_PULSES = "tins_pulses"
    NUTS_SEEDS = "nuts_seeds"
    PANTRY = "pantry"
    FROZEN = "frozen"


class HouseholdUnit(StrEnum):
    PIECE = "piece"
    SLICE = "slice"
    CLOVE = "clove"
    TEASPOON = "teaspoon"
    TABLESPOON = "tablespoon"
    CUP = "cup"


class Nutrition(NamedTuple):
    kcal: float
    protein_g: float
    carb_g: float
    fat_g: float

    def scale_by(self, factor: float) -> "Nutrition":
        kcal, protein_g, carb_g, fat_g = self
        return Nutrition(kcal * factor, protein_g * factor, carb_g * factor, fat_g * factor)


def sum_nutrition(items: Iterable[Nutrition]) -> Nutrition:
    return Nutrition(*map(sum, zip((0, 0, 0, 0), *items, strict=True)))


@dataclass(frozen=True, eq=False)
class Ingredient:
    """A serving is a multiple of `step_g`. `keywords` are other names and hidden components."""

    id: str
    name: str
    per_gram: Nutrition
    aisle: Aisle
    diet: Diet
    allergens: frozenset[Allergen]
    step_g: float
    max_g: float
    unit: HouseholdUnit | None
    unit_g: float | None
    keywords: tuple[str, ...]


class Portion(NamedTuple):
    ingredient: Ingredient
    grams: int


def compute_nutrition(portions: Iterable[Portion]) -> Nutrition:
    return sum_nutrition(ingredient.per_gram.scale_by(grams) for ingredient, grams in portions)


@dataclass(frozen=True, eq=False)
class Component:
    """Ingredients that are scaled by one factor, such as oats and the milk that they cook in."""

    portions: tuple[Portion, ...]

    @cached_property
    def nutrition(self) -> Nutrition:
        return compute_nutrition(self.portions)

    @cached_property
    def min_scale(self) -> float:
        return min(ingredient.step_g / grams for ingredient, grams in self.portions)

    @cached_property
    def max_scale(self) -> float:
        return min(ingredient.max_g / grams for ingredient, grams in self.portions)


@dataclass(frozen=True, eq=False)
class Recipe:
    """One serving. `components` are scaled to meet macro targets; `base` follows the meal size."""

    id: str
    title: str
    slots: tuple[Slot, ...]
    prep_minutes: int
    illustration: str
    components: tuple[Component, ...]
    base: Component
    steps: tuple[str, ...]

    @cached_property
    def portions(self) -> list[Portion]:
        return [portion for part in (*self.components, self.base) for portion in part.portions]

    @cached_property
    def ingredients(self) -> list[Ingredient]:
        return [portion.ingredient for portion in self.portions]

    @cached_property
    def nutrition(self) -> Nutrition:
        return compute_nutrition(self.portions)

    @cached_property
    def diet(self) -> Diet:
        return max((ingredient.diet for ingredient in self.ingredients), key=DIET_RANKS.__getitem__)

    @cached_property
    def allergens(self) -> frozenset[Allergen]:
        return frozenset().union(*(ingredient.allergens for ingredient in self.ingredients))


class MenuItem(NamedTuple):
    """A recipe selected for a slot, with its share of the day's energy, before portioning."""

    slot: Slot
    recipe: Recipe
    kcal: float

    @property
    def serving_count(self) -> float:
        return self.kcal / self.recipe.nutrition.kcal


@dataclass(frozen=True)
class Meal:
    slot: Slot
    recipe: Recipe
    portions: tuple[Portion, ...]

    @cached_property
    def nutrition(self) -> Nutrition:
        return compute_nutrition(self.portions)
