import pytest

from app.services.meals.allergies import ALLERGY_TERMS, normalize_text
from app.services.meals.catalog import INGREDIENTS, RECIPES
from app.services.meals.types import Aisle, Allergen, Diet, Slot
from tests.meals.helpers import RECIPES_BY_ID, is_servable

FOOD_WORDS = {term for term, exclusion in ALLERGY_TERMS.items() if term in exclusion.phrases}
GENERIC_FOOD_WORDS = set(normalize_text("flour juice milk oil powder").split())


def get_words(*texts):
    return set(normalize_text(" ".join(texts)).split())


def test_catalog_has_at_least_100_recipes():
    assert len(RECIPES) >= 100


def test_recipe_ids_and_titles_are_unique():
    assert len(RECIPES_BY_ID) == len({recipe.title for recipe in RECIPES}) == len(RECIPES)


def test_every_ingredient_is_used():
    assert {item.id for recipe in RECIPES for item in recipe.ingredients} == set(INGREDIENTS)


def test_nutrition_is_computed_from_ingredients():
    nutrition = RECIPES_BY_ID["boiled-eggs-and-grapes"].nutrition

    assert nutrition == pytest.approx((143 + 103.5, 12.56 + 1.08, 0.72 + 27.15, 9.51 + 0.24))


def test_recipe_kcal_agrees_with_its_macros():
    for recipe in RECIPES:
        kcal, protein_g, carb_g, fat_g = recipe.nutrition
        assert 4 * (protein_g + carb_g) + 9 * fat_g == pytest.approx(kcal, rel=0.15), recipe.id


def test_recipes_are_one_serving():
    for recipe in RECIPES:
        min_kcal, max_kcal = (150, 320) if Slot.SNACK in recipe.slots else (350, 750)
        assert min_kcal <= recipe.nutrition.kcal <= max_kcal, recipe.id


def test_recipe_amounts_are_servable():
    invalid_amounts = [
        (recipe.id, ingredient.id, grams)
        for recipe in RECIPES
        for ingredient, grams in recipe.portions
        if not is_servable(ingredient, grams) or grams > ingredient.max_g
    ]

    assert invalid_amounts == []


def test_steps_use_every_listed_ingredient():
    unused_ingredients = [
        (recipe.id, ingredient.id)
        for recipe in RECIPES
        for ingredient in recipe.ingredients
        if get_words(ingredient.name).isdisjoint(get_words(*recipe.steps))
    ]

    assert unused_ingredients == []


def test_steps_name_no_unlisted_food():
    unlisted_foods = [
        (recipe.id, word)
        for recipe in RECIPES
        for word in get_words(*recipe.steps) & (FOOD_WORDS | GENERIC_FOOD_WORDS)
        if word not in get_words(*(ingredient.name for ingredient in recipe.ingredients))
    ]

    assert unlisted_foods == []


@pytest.mark.parametrize(
    ("ingredient_id", "allergen"),
    [
        ("soy_sauce", "gluten"),
        ("miso", "gluten"),
        ("oats", "gluten"),
        ("couscous", "gluten"),
        ("bulgur", "gluten"),
        ("hummus", "sesame"),
        ("stock", "celery"),
        ("stock", "gluten"),
        ("stock", "soy"),
        ("curry_powder", "mustard"),
        ("mayonnaise", "eggs"),
        ("mayonnaise", "mustard"),
        ("bread", "soy"),
        ("dark_chocolate", "soy"),
        ("dark_chocolate", "milk"),
        ("apricots", "sulphites"),
        ("balsamic", "sulphites"),
    ],
)
def test_hidden_allergen_is_labelled(ingredient_id, allergen):
    assert allergen in INGREDIENTS[ingredient_id].allergens


def test_ingredient_named_after_an_allergen_is_labelled():
    unlabelled_ids = {
        ingredient.id
        for ingredient in INGREDIENTS.values()
        for word in get_words(ingredient.name) & ALLERGY_TERMS.keys()
        if not ALLERGY_TERMS[word].allergens <= ingredient.allergens
    }

    assert unlabelled_ids == {"chickpea_flour", "coconut_milk", "rice_milk", "soy_milk"}


def test_no_vegan_ingredient_has_milk_or_eggs():
    vegan_ingredients = [item for item in INGREDIENTS.values() if item.diet is Diet.VEGAN]

    assert not any(item.allergens & {Allergen.MILK, Allergen.EGGS} for item in vegan_ingredients)


def test_meat_and_fish_are_not_vegetarian():
    diets = {item.diet for item in INGREDIENTS.values() if item.aisle is Aisle.MEAT_FISH}

    assert diets == {Diet.PESCATARIAN, Diet.ANY}


@pytest.mark.parametrize(
    ("recipe_id", "expected_diet"),
    [
        ("chana-masala", Diet.VEGAN),
        ("berry-overnight-oats", Diet.VEGETARIAN),
        ("tuna-nicoise", Diet.PESCATARIAN),
        ("cottage-pie", Diet.ANY),
    ],
)
def test_diet_is_computed_from_ingredients(recipe_id, expected_diet):
    assert RECIPES_BY_ID[recipe_id].diet is expected_diet
