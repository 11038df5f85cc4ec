// An independent check of the server's result, by the matching rules of its allergies.py.
import mealContent from '../../content/mealContent.json';

const DIET_RANKS = { vegan: 0, vegetarian: 1, pescatarian: 2, any: 3 };
const { allergyTerms, stopWords } = mealContent;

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

const findTerms = (text) => {
    const normalizedText = normalizeText(text);
    return Object.keys(allergyTerms).filter((term) => containsPhrase(normalizedText, term));
};

/** Returns the words of `entry` beside its terms and stop words, or `entry` if it has no term. */
const listUnknownTexts = (entry) => {
    const terms = findTerms(entry);
    const knownWords = new Set([...stopWords, ...terms.flatMap((term) => term.split(' '))]);
    const isUnknown = (word) =>
        normalizeText(word)
            .split(' ')
            .some((stem) => !knownWords.has(stem));
    return terms.length > 0 ? entry.match(/\S+/g).filter(isUnknown) : [entry];
};

/** Every term in `entry` applies. Each unknown text is its own phrase. */
const resolveEntry = (entry) => [
    ...findTerms(entry).map((term) => allergyTerms[term]),
    { allergens: [], phrases: listUnknownTexts(entry).map(normalizeText) },
];

/** An ingredient from a newer server has no bundled labels, so its name supplies the allergens. */
const getIngredientLabels = ({ id, name }, mealDiet) =>
    mealContent.ingredients[id] ?? {
        diet: mealDiet,
        allergens: findTerms(name).flatMap((term) => allergyTerms[term].allergens),
    };

/**
 * Returns `isSafe(meal)`. It also reads the bundled labels of each ingredient, so a meal with a
 * missing tag is still rejected.
 */
export const createSafetyCheck = ({ diet, allergies }) => {
    const exclusions = allergies.flatMap(resolveEntry);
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

/** Returns the unknown texts in `allergies` that exclude none of `meals`, such as misspellings. */
export const findUnmatchedAllergies = (allergies, meals) =>
    allergies
        .flatMap(listUnknownTexts)
        .filter((text) => meals.every(createSafetyCheck({ diet: 'any', allergies: [text] })));
