"""Loads the ingredient table and the recipes.

Nutrients per 100 g and `ndb_number`: USDA Agricultural Research Service, National Nutrient
Database for Standard Reference, Release 28 (public domain). The diet, allergen and keyword
columns are model-labelled.
"""

import csv
import tomllib
from pathlib import Path
from typing import Any

from app.services.meals.types import (
    Aisle,
    Allergen,
    Component,
    Diet,
    HouseholdUnit,
    Ingredient,
    Nutrition,
    Portion,
    Recipe,
    Slot,
)

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"
COMPONENT_KEYS = ("protein", "carb", "fat")


def read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def split_cell(cell: str) -> list[str]:
    return cell.split(";") if cell else []


def parse_ingredient(row: dict[str, str]) -> Ingredient:
    return Ingredient(
        id=row["id"],
        name=row["name"],
        per_gram=Nutrition(*(float(row[column]) / 100 for column in Nutrition._fields)),
        aisle=Aisle(row["aisle"]),
        diet=Diet(row["diet"]),
        allergens=frozenset(map(Allergen, split_cell(row["allergens"]))),
        step_g=float(row["step_g"]),
        max_g=float(row["max_g"]),
        unit=HouseholdUnit(row["unit"]) if row["unit"] else None,
        unit_g=float(row["unit_g"]) if row["unit"] else None,
        keywords=tuple(split_cell(row["keywords"])),
    )


def load_ingredients() -> dict[str, Ingredient]:
    with (CONTENT_DIRECTORY / "ingredients.csv").open(encoding="utf-8", newline="") as file:
        return {row["id"]: parse_ingredient(row) for row in csv.DictReader(file)}


INGREDIENTS = load_ingredients()


def parse_component(grams_by_id: dict[str, int]) -> Component:
    return Component(tuple(Portion(INGREDIENTS[key], grams) for key, grams in grams_by_id.items()))


def parse_recipe(recipe_id: str, table: dict[str, Any]) -> Recipe:
    """Raises TypeError for an unknown key, whose ingredients would otherwise go unlabelled."""
    return Recipe(
        id=recipe_id,
        slots=tuple(map(Slot, table.pop("slots"))),
        components=tuple(parse_component(table.pop(key)) for key in COMPONENT_KEYS if key in table),
        base=parse_component(table.pop("base", {})),
        steps=tuple(table.pop("steps")),
        **table,
    )


RECIPES = [
    parse_recipe(recipe_id, table)
    for path in sorted(CONTENT_DIRECTORY.glob("recipes/*.toml"))
    for recipe_id, table in read_toml(path).items()
]
