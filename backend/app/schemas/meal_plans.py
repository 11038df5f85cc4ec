import math
from typing import Annotated, Literal, Self

from pydantic import Field

from app.schemas.base import Schema, UserText
from app.services.meals.types import (
    Aisle,
    Allergen,
    Diet,
    Goal,
    HouseholdUnit,
    Meal,
    Nutrition,
    Portion,
    Slot,
)

MIN_DAILY_KCAL = 1200
# The highest target of a valid profile is 8,017: male, 13 years, 250 cm, 300 kg, level 4, +250.
MAX_DAILY_KCAL = 8100
MAX_ALLERGY_COUNT = 34
MAX_ALLERGY_LENGTH = 40


class MealTargets(Schema):
    kcal: float = Field(ge=1, le=MAX_DAILY_KCAL)
    protein_g: float = Field(ge=0, le=500)
    carb_g: float = Field(ge=0, le=1600)
    fat_g: float = Field(ge=0, le=300)

    def to_nutrition(self) -> Nutrition:
        return Nutrition(self.kcal, self.protein_g, self.carb_g, self.fat_g)


class DailyTargets(MealTargets):
    kcal: float = Field(ge=MIN_DAILY_KCAL, le=MAX_DAILY_KCAL)


class MealPreferences(Schema):
    goal: Goal
    diet: Diet
    allergies: list[Annotated[UserText, Field(max_length=MAX_ALLERGY_LENGTH)]] = Field(
        max_length=MAX_ALLERGY_COUNT, description="Allergen ids or free text"
    )


class MealPlanRequest(MealPreferences):
    targets: DailyTargets


class MealAlternativesRequest(MealPreferences):
    targets: MealTargets


class HouseholdMeasure(Schema):
    quantity: float = Field(description="A positive multiple of 0.25")
    unit: HouseholdUnit


class MealIngredient(Schema):
    id: str
    name: str
    aisle: Aisle
    grams: int
    measure: HouseholdMeasure | None

    @classmethod
    def from_portion(cls, portion: Portion) -> Self:
        ingredient, grams = portion
        # Rounds halves up, as the app's Math.round does for template meals.
        quantity = math.floor(grams / ingredient.unit_g * 4 + 0.5) / 4 if ingredient.unit_g else 0
        return cls(
            id=ingredient.id,
            name=ingredient.name,
            aisle=ingredient.aisle,
            grams=grams,
            measure=HouseholdMeasure(quantity=quantity, unit=ingredient.unit) if quantity else None,
        )


class MealResponse(Schema):
    recipe_id: str
    slot: Slot
    title: str
    illustration: str = Field(description="Icon name in @iconify-json/fluent-emoji-flat")
    prep_minutes: int
    diet: Diet = Field(description="The strictest diet that permits the meal")
    allergens: list[Allergen]
    kcal: int
    protein_g: int
    carb_g: int
    fat_g: int
    ingredients: list[MealIngredient]
    steps: list[str]

    @classmethod
    def from_meal(cls, meal: Meal) -> Self:
        recipe = meal.recipe
        kcal, protein_g, carb_g, fat_g = map(round, meal.nutrition)
        return cls(
            recipe_id=recipe.id,
            slot=meal.slot,
            title=recipe.title,
            illustration=recipe.illustration,
            prep_minutes=recipe.prep_minutes,
            diet=recipe.diet,
            allergens=sorted(recipe.allergens),
            kcal=kcal,
            protein_g=protein_g,
            carb_g=carb_g,
            fat_g=fat_g,
            ingredients=[MealIngredient.from_portion(portion) for portion in meal.portions],
            steps=recipe.steps,
        )


class MealPlanDay(Schema):
    meals: list[MealResponse] = Field(description="Breakfast, lunch, dinner, then 1 to 5 snacks")


class EmptySlot(Schema):
    slot: Slot
    reason: Literal["no_safe_recipe"]


class MealPlanResponse(Schema):
    days: list[MealPlanDay] = Field(description="Seven days, Monday first")
    empty_slots: list[EmptySlot] = Field(description="Slots that have no meal on any day")
    unmatched_allergies: list[str] = Field(description="Entries or words that exclude no recipe")


class MealAlternativesResponse(Schema):
    alternatives: list[MealResponse] = Field(description="Three, or as many as are safe")
