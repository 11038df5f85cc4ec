import mealContent from '../../src/content/mealContent.json';
import { createSafetyCheck, findUnmatchedAllergies } from '../../src/domain/meals/safety';

/** The meal has no tags of its own, so only its ingredient can exclude it. */
const createMeal = (id, overrides) => ({
    title: 'Bowl',
    diet: 'vegan',
    allergens: [],
    ingredients: [{ id, name: mealContent.ingredients[id].name }],
    ...overrides,
});

const isSafeFor = (entry, meal) => createSafetyCheck({ diet: 'any', allergies: [entry] })(meal);

test.each([
    ['gluten', 'soy_sauce'],
    ['sésame', 'hummus'],
    ['Lactose intolerant', 'yogurt'],
    ['shellfish', 'mussels'],
    ['nuts', 'peanut_butter'],
    ['Tomatoes', 'salsa'],
    ['strawberry', 'strawberries'],
    ['zucchini', 'courgette'],
    ['garlic', 'stock'],
    ['allergic to kiwis and bananas 🍌', 'banana'],
])('the entry %j excludes %s', (entry, ingredientId) => {
    expect(isSafeFor(entry, createMeal(ingredientId))).toBe(false);
});

test.each([
    ['milk', 'coconut_milk'],
    ['nuts', 'butternut'],
    ['wheat', 'buckwheat'],
    ['apple', 'pineapple'],
    ['.*', 'apple'],
    ['constructor', 'apple'],
])('the entry %j permits %s', (entry, ingredientId) => {
    expect(isSafeFor(entry, createMeal(ingredientId))).toBe(true);
});

test('a tag excludes a meal', () => {
    expect(isSafeFor('lupin', createMeal('apple', { allergens: ['lupin'] }))).toBe(false);
});

test.each(['Pesto', 'kiwi pesto'])('the entry %j excludes a meal by its title', (entry) => {
    expect(isSafeFor(entry, createMeal('basil', { title: 'Pesto bowl' }))).toBe(false);
});

test.each([
    ['papayas', 'Papaya, ripe'],
    ['milk', 'Evaporated milk'],
    ['nuts', 'Hazelnuts'],
])('the entry %j excludes the unbundled ingredient %j by its name', (entry, name) => {
    expect(isSafeFor(entry, createMeal('apple', { ingredients: [{ id: 'new', name }] }))).toBe(
        false,
    );
});

test.each([
    ['vegan', 'honey', false],
    ['vegetarian', 'honey', true],
    ['vegetarian', 'salmon', false],
    ['pescatarian', 'salmon', true],
    ['pescatarian', 'ham', false],
])('for a %s diet, the check of %s gives %s', (diet, ingredientId, expected) => {
    expect(createSafetyCheck({ diet, allergies: [] })(createMeal(ingredientId))).toBe(expected);
});

test('entries that match nothing are reported', () => {
    const entries = ['lupin', 'pesto', 'brocolli', 'молоко'];

    expect(findUnmatchedAllergies(entries, mealContent.templateMeals)).toEqual([
        'brocolli',
        'молоко',
    ]);
});

test('unknown words beside a term are reported, and stop words are not', () => {
    const entries = ['kiwi penuts молоко', "allergic to cow's milk", 'tree nuts', 'gluten-free'];

    expect(findUnmatchedAllergies(entries, mealContent.templateMeals)).toEqual([
        'penuts',
        'молоко',
    ]);
});
