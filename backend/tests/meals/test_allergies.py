import pytest

from app.services.meals.allergies import (
    find_safe_recipes,
    find_unmatched_allergies,
    resolve_allergies,
)
from app.services.meals.catalog import INGREDIENTS, RECIPES
from app.services.meals.types import Allergen, Diet


def find_safe_ingredient_ids(*allergies):
    recipes = find_safe_recipes(Diet.ANY, allergies)
    return {ingredient.id for recipe in recipes for ingredient in recipe.ingredients}


@pytest.mark.parametrize("allergen", Allergen)
def test_allergen_id_excludes_tagged_recipes(allergen):
    recipes = find_safe_recipes(Diet.ANY, [allergen.value])

    assert recipes
    assert not any(allergen in recipe.allergens for recipe in recipes)


@pytest.mark.parametrize(
    ("entry", "expected_allergens"),
    [
        ("dairy", {"milk"}),
        ("Lactose intolerant", {"milk"}),
        ("cow's milk", {"milk"}),
        ("shellfish", {"crustaceans", "molluscs"}),
        ("Seafood", {"crustaceans", "fish", "molluscs"}),
        ("prawns", {"crustaceans"}),
        ("soya", {"soy"}),
        ("WHEAT", {"gluten"}),
        ("gluten-free", {"gluten"}),
        ("Egg", {"eggs"}),
        ("nuts", {"nuts", "peanuts"}),
        ("hazelnuts", {"nuts"}),
        ("peanut butter", {"peanuts"}),
        ("sulfites", {"sulphites"}),
        ("sésame", {"sesame"}),
        ("eggs, soya & celeriac", {"eggs", "soy", "celery"}),
    ],
)
def test_free_text_resolves_to_allergens(entry, expected_allergens):
    assert resolve_allergies([entry]).allergens == expected_allergens


@pytest.mark.parametrize(
    ("entry", "ingredient_ids"),
    [
        ("Tomatoes", {"tomato", "tinned_tomatoes", "passata", "tomato_paste", "salsa"}),
        ("tomatos", {"tomato"}),
        (" mushroom", {"mushrooms"}),
        ("strawberry", {"strawberries"}),
        ("berries", {"blueberries", "raspberries", "strawberries"}),
        ("zucchini", {"courgette"}),
        ("egg plant", {"aubergine"}),
        ("houmous", {"hummus"}),
        ("sunflower", {"sunflower_butter", "raisins", "sardines"}),
        ("garlic", {"garlic", "hummus", "stock", "curry_powder"}),
        ("chick peas", {"chickpeas", "chickpea_flour", "hummus"}),
        ("corn", {"sweetcorn", "polenta", "popcorn", "corn_tortilla"}),
        ("pork", {"pork", "ham"}),
        ("allergic to kiwis and bananas 🍌", {"kiwi", "banana"}),
    ],
)
def test_free_text_excludes_ingredients(entry, ingredient_ids):
    assert ingredient_ids <= INGREDIENTS.keys() - find_safe_ingredient_ids(entry)


def test_every_ingredient_is_excluded_by_its_name():
    for ingredient in INGREDIENTS.values():
        assert ingredient.id not in find_safe_ingredient_ids(ingredient.name)


@pytest.mark.parametrize(
    ("entry", "ingredient_id"),
    [
        ("nuts", "butternut"),
        ("milk", "coconut_milk"),
        ("eggs", "aubergine"),
        ("wheat", "buckwheat"),
        ("peas", "peach"),
        ("apple", "pineapple"),
    ],
)
def test_similar_name_is_not_excluded(entry, ingredient_id):
    assert ingredient_id in find_safe_ingredient_ids(entry)


@pytest.mark.parametrize("entry", ["Pesto", "kiwi pesto"])
def test_free_text_matches_titles(entry):
    titles = [recipe.title for recipe in find_safe_recipes(Diet.ANY, [entry])]

    assert "Chicken pasta with basil pesto" not in titles


def test_entries_without_letters_exclude_nothing():
    assert find_safe_recipes(Diet.ANY, ["", " ", ".*", "|"]) == RECIPES


def test_entries_that_exclude_nothing_are_reported():
    assert find_unmatched_allergies(["milk", "brocolli", "молоко"]) == ["brocolli", "молоко"]


def test_unknown_words_beside_a_term_are_reported():
    assert find_unmatched_allergies(["kiwi penuts молоко"]) == ["penuts", "молоко"]


def test_stop_words_are_not_reported():
    assert find_unmatched_allergies(["allergic to cow's milk", "tree nuts", "gluten-free"]) == []
