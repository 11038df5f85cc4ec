"""Resolves allergy entries to exclusions. The app applies the same rule to the same terms."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field

from app.services.meals.catalog import CONTENT_DIRECTORY, INGREDIENTS, RECIPES, read_toml
from app.services.meals.types import DIET_RANKS, Allergen, Diet, Recipe

VOCABULARY = read_toml(CONTENT_DIRECTORY / "allergy_terms.toml")


@dataclass
class Exclusion:
    """Rules out meals tagged with one of `allergens`, or naming one of the normalized `phrases`."""

    allergens: set[Allergen] = field(default_factory=set)
    phrases: set[str] = field(default_factory=set)


def normalize_text(text: str) -> str:
    """Reduces `text` to lowercase stems without accents, equal for singular and plural."""
    unaccented_text = re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text).lower())
    words = re.findall("[a-z]+", unaccented_text)
    return " ".join(re.sub(r"\B(es|e|s)$", "", re.sub("ies$", "y", word)) for word in words)


def contains_phrase(normalized_text: str, phrase: str) -> bool:
    return f" {phrase} " in f" {normalized_text} "


def build_allergy_terms() -> dict[str, Exclusion]:
    generic_words = set(map(normalize_text, VOCABULARY["generic_words"]))
    terms: defaultdict[str, Exclusion] = defaultdict(Exclusion)
    for allergen in Allergen:
        for synonym in (allergen, *VOCABULARY["allergen_synonyms"][allergen]):
            terms[normalize_text(synonym)].allergens.add(allergen)
    for ingredient in INGREDIENTS.values():
        name = normalize_text(ingredient.name)
        for word in set(name.split()) - generic_words:
            terms[word].phrases.add(word)
        for keyword in ingredient.keywords:
            terms[normalize_text(keyword)].phrases.add(name)
    return dict(terms)


def build_search_text(recipe: Recipe) -> str:
    names = [recipe.title, *(ingredient.name for ingredient in recipe.ingredients)]
    return " | ".join(map(normalize_text, names))


ALLERGY_TERMS = build_allergy_terms()
STOP_WORDS = set(map(normalize_text, VOCABULARY["stop_words"] + VOCABULARY["generic_words"]))
SEARCH_TEXTS = {recipe: build_search_text(recipe) for recipe in RECIPES}


def parse_entry(entry: str) -> tuple[list[str], list[str]]:
    """Returns the terms and the unknown texts: the other words, or `entry` if it has no term."""
    normalized_entry = normalize_text(entry)
    terms = [term for term in ALLERGY_TERMS if contains_phrase(normalized_entry, term)]
    if not terms:
        return [], [entry]
    known_words = STOP_WORDS.union(*map(str.split, terms))
    return terms, [
        word for word in entry.split() if set(normalize_text(word).split(" ")) - known_words
    ]


def resolve_allergies(allergies: Iterable[str]) -> Exclusion:
    """Applies every term that occurs in an entry. Each unknown text is its own phrase."""
    exclusion = Exclusion()
    for terms, unknown_texts in map(parse_entry, allergies):
        exclusion.phrases.update(filter(None, map(normalize_text, unknown_texts)))
        for term in terms:
            exclusion.allergens |= ALLERGY_TERMS[term].allergens
            exclusion.phrases |= ALLERGY_TERMS[term].phrases
    return exclusion


def is_excluded(recipe: Recipe, exclusion: Exclusion) -> bool:
    return not recipe.allergens.isdisjoint(exclusion.allergens) or any(
        contains_phrase(SEARCH_TEXTS[recipe], phrase) for phrase in exclusion.phrases
    )


def find_safe_recipes(diet: Diet, allergies: Iterable[str]) -> list[Recipe]:
    exclusion = resolve_allergies(allergies)
    return [
        recipe
        for recipe in RECIPES
        if DIET_RANKS[recipe.diet] <= DIET_RANKS[diet] and not is_excluded(recipe, exclusion)
    ]


def find_unmatched_allergies(allergies: Iterable[str]) -> list[str]:
    """Returns the unknown texts that exclude no recipe: foods that none uses, and misspellings."""
    exclusions = {
        text: resolve_allergies([text])
        for _, unknown_texts in map(parse_entry, allergies)
        for text in unknown_texts
    }
    return [
        text
        for text, exclusion in exclusions.items()
        if not any(is_excluded(recipe, exclusion) for recipe in RECIPES)
    ]
