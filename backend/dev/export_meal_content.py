"""Writes the app's offline meal content: `python -m dev.export_meal_content`."""

import json
from pathlib import Path
from typing import Any

from app.schemas.meal_plans import MealResponse
from app.services.meals.allergies import ALLERGY_TERMS, STOP_WORDS
from app.services.meals.catalog import INGREDIENTS, RECIPES
from app.services.meals.planner import MAIN_MEAL_WEIGHTS, SNACK_THRESHOLDS_KCAL, SNACK_WEIGHTS
from app.services.meals.types import Goal, Ingredient, Meal, Slot

MEAL_CONTENT_PATH = Path(__file__).parents[2] / "mobile/src/content/mealContent.json"
CREDIT = (
    "Nutrients: USDA National Nutrient Database for Standard Reference, Release 28. "
    "Diet and allergen labels are model-labelled."
)
TEMPLATE_RECIPE_IDS = {
    Slot.BREAKFAST: (
        "berry-overnight-oats",
        "scrambled-eggs-with-spinach-on-toast",
        "chickpea-pancake-with-mushrooms",
        "pineapple-cottage-cheese-bowl",
        "blueberry-quinoa-porridge",
        "smoky-beans-with-potato-wedges",
        "creamy-millet-with-raspberries",
    ),
    Slot.LUNCH: (
        "green-pea-and-basil-soup",
        "chicken-and-quinoa-salad",
        "lentil-and-roast-squash-salad",
        "lemon-tuna-pasta",
        "black-bean-and-sweet-potato-bowl",
        "chicken-burrito-bowl",
        "green-buckwheat-bowl-with-hemp-pesto",
        "ginger-egg-fried-rice",
        "sticky-tempeh-quinoa-bowl",
        "mujaddara-with-cucumber-salad",
    ),
    Slot.DINNER: (
        "aubergine-and-lupini-stew",
        "lemon-tofu-with-warm-lentils",
        "roast-cauliflower-with-lentils-and-tahini",
        "baked-salmon-with-potatoes-and-asparagus",
        "red-lentil-and-coconut-dal",
        "lemon-chicken-traybake",
        "lentil-shepherds-pie",
        "crispy-tofu-and-broccoli-stir-fry",
        "beef-and-bean-chilli",
        "mung-bean-khichdi",
        "fish-tacos-with-mango-slaw",
        "spinach-and-ricotta-pasta-bake",
        "smoky-two-bean-chilli",
    ),
    Slot.SNACK: (
        "yogurt-with-banana",
        "crunchy-paprika-chickpeas",
        "cottage-cheese-rice-cakes",
        "lemony-white-bean-dip",
        "blueberry-soy-shake",
        "pea-and-basil-rice-cakes",
    ),
}


def serialize_ingredient(ingredient: Ingredient) -> dict[str, Any]:
    kcal, protein_g, carb_g, fat_g = (round(value * 100, 2) for value in ingredient.per_gram)
    return {
        "name": ingredient.name,
        "diet": ingredient.diet,
        "allergens": sorted(ingredient.allergens),
        "per100G": {"kcal": kcal, "proteinG": protein_g, "carbG": carb_g, "fatG": fat_g},
        "stepG": ingredient.step_g,
        "unit": ingredient.unit,
        "unitG": ingredient.unit_g,
    }


def build_meal_content() -> dict[str, Any]:
    recipes = {recipe.id: recipe for recipe in RECIPES}
    meals = [
        Meal(slot, recipes[recipe_id], tuple(recipes[recipe_id].portions))
        for slot, recipe_ids in TEMPLATE_RECIPE_IDS.items()
        for recipe_id in recipe_ids
    ]
    return {
        "credit": CREDIT,
        "illustrations": sorted({recipe.illustration for recipe in RECIPES}),
        "slotWeights": MAIN_MEAL_WEIGHTS | {Slot.SNACK: SNACK_WEIGHTS[Goal.GENERAL_HEALTH]},
        "snackThresholdsKcal": list(SNACK_THRESHOLDS_KCAL),
        "ingredients": {key: serialize_ingredient(item) for key, item in INGREDIENTS.items()},
        "allergyTerms": {
            term: {"allergens": sorted(exclusion.allergens), "phrases": sorted(exclusion.phrases)}
            for term, exclusion in sorted(ALLERGY_TERMS.items())
        },
        "stopWords": sorted(STOP_WORDS),
        "templateMeals": [MealResponse.from_meal(meal).model_dump(by_alias=True) for meal in meals],
    }


if __name__ == "__main__":
    content = json.dumps(build_meal_content(), indent=2, ensure_ascii=False)
    MEAL_CONTENT_PATH.write_text(content + "\n", encoding="utf-8")
