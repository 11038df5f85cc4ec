// An independent check of the server's result, by the matching rules of its allergies.py.
import mealContent from '../../content/mealContent.json';

const DIET_RANKS = { vegan: 0, vegetarian: 1, pescatarian: 2, any: 3 };
const ALLERGY_TERMS = Object.entries(mealContent.allergyTerms);

/** Reduces `text` to lowercase stems without accents, equal for singular and plural. */
const normalizeText = (text) =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .split(/[^a-z]+/)
        .filter(Boolean)
        .map((word) => word.replace(/ies$/, 'y').replace(/\B(es|e|s)$/, ''))
        .join(' ');

const containsPhrase = (normalizedText, phrase) =>
    phrase !== '' && ` ${normalizedText} `.includes(` ${phrase} `);

const findTermExclusions = (normalizedText) =>
    ALLERGY_TERMS.filter(([term]) => containsPhrase(normalizedText, term)).map(
        ([, exclusion]) => exclusion,
    );

/** Every known term in the entry applies. An entry without one is its own phrase. */
const resolveEntry = (normalizedEntry) => {
    const exclusions = findTermExclusions(normalizedEntry);
    return exclusions.length > 0 ? exclusions : [{ allergens: [], phrases: [normalizedEntry] }];
};

/** An ingredient from a newer server has no bundled labels, so its name supplies the allergens. */
const getIngredientLabels = ({ id, name }, mealDiet) =>
    mealContent.ingredients[id] ?? {
        diet: mealDiet,
        allergens: findTermExclusions(normalizeText(name)).flatMap(({ allergens }) => allergens),
    };

/**
 * Returns `isSafe(meal)`. It also reads the bundled labels of each ingredient, so a meal with a
 * missing tag is still rejected.
 */
export const createSafetyCheck = ({ diet, allergies }) => {
    const exclusions = allergies.map(normalizeText).flatMap(resolveEntry);
    const allergens = new Set(exclusions.flatMap((exclusion) => exclusion.allergens));
    const phrases = exclusions.flatMap((exclusion) => exclusion.phrases);

    const hasSafeLabels = (food) =>
        DIET_RANKS[food.diet] <= DIET_RANKS[diet] &&
        !food.allergens.some((allergen) => allergens.has(allergen));
    const isSafeName = (name) => {
        const normalizedName = normalizeText(name);
        return !phrases.some((phrase) => containsPhrase(normalizedName, phrase));
    };

    return (meal) => {
        const ingredientLabels = meal.ingredients.map((item) =>
            getIngredientLabels(item, meal.diet),
        );
        const names = [meal.title, ...meal.ingredients.map(({ name }) => name)];
        return [meal, ...ingredientLabels].every(hasSafeLabels) && names.every(isSafeName);
    };
};

/** Returns the entries that hold no known term and exclude none of `meals`, such as misspellings. */
export const findUnmatchedAllergies = (allergies, meals) =>
    allergies.filter(
        (entry) =>
            findTermExclusions(normalizeText(entry)).length === 0 &&
            meals.every(createSafetyCheck({ diet: 'any', allergies: [entry] })),
    );
