import { buildShoppingList } from '../../src/domain/meals/shoppingList';
import { formatIngredientAmount } from '../../src/utils/mealText';

const DATE = '2027-01-08';
const RICE = {
    id: 'rice',
    name: 'Rice',
    aisle: 'grains',
    grams: 90,
    measure: { quantity: 0.5, unit: 'cup' },
};
const ONION = {
    id: 'onion',
    name: 'Onion',
    aisle: 'produce',
    grams: 83,
    measure: { quantity: 0.75, unit: 'piece' },
};

const createMeal = (overrides) => ({ date: DATE, ingredients: [RICE], ...overrides });

const listItems = (meals, ticks = []) =>
    buildShoppingList(meals, ticks, DATE).flatMap((section) => section.items);

test('amounts are summed by aisle, and counted foods keep their unit', () => {
    const meal = createMeal({ ingredients: [RICE, ONION] });

    expect(buildShoppingList([meal, meal], [], DATE)).toMatchObject([
        { aisle: 'produce', items: [{ grams: 166, measure: { quantity: 1.5, unit: 'piece' } }] },
        { aisle: 'grains', items: [{ grams: 180, measure: null }] },
    ]);
});

test.each([{ isEaten: true }, { isExcluded: true }, { date: '2027-01-07' }])(
    'a meal with %j is left out',
    (overrides) => {
        expect(listItems([createMeal(), createMeal(overrides)])).toMatchObject([{ grams: 90 }]);
    },
);

test('an ingredient of an unknown aisle is still listed', () => {
    const meal = createMeal({ ingredients: [{ ...RICE, aisle: 'world_foods' }] });

    expect(listItems([meal])).toMatchObject([{ id: 'rice', aisle: 'pantry' }]);
});

describe('a tick', () => {
    const ticks = [{ ingredientId: 'rice', weekGrams: 180 }];
    const meals = [createMeal({ isEaten: true }), createMeal()];

    test('stays when a meal is eaten', () => {
        expect(listItems(meals, ticks)[0].isTicked).toBe(true);
    });

    test('lapses when the week needs more than was bought', () => {
        expect(listItems([...meals, createMeal()], ticks)[0].isTicked).toBe(false);
    });

    test('lapses when the replacement of an excluded meal has the same ingredient', () => {
        const [{ weekGrams }] = listItems([createMeal(), createMeal({ isExcluded: true })]);

        const [item] = listItems(
            [createMeal(), createMeal()],
            [{ ingredientId: 'rice', weekGrams }],
        );

        expect(item.isTicked).toBe(false);
    });
});

test.each([
    [150, null, '150 g', '5.3 oz'],
    [1250, null, '1.25 kg', '2.8 lb'],
    [1, null, '1 g', '0.1 oz'],
    [100, { quantity: 2, unit: 'piece' }, '2 (100 g)', '2 (3.5 oz)'],
    [64, { quantity: 2, unit: 'slice' }, '2 slices', '2 slices'],
    [7, { quantity: 1.5, unit: 'teaspoon' }, '1½ tsp', '1½ tsp'],
    [60, { quantity: 0.75, unit: 'cup' }, '60 g', '¾ cup (2.1 oz)'],
    [30, { quantity: 1, unit: 'scoop' }, '30 g', '1.1 oz'],
])('%i g with the measure %j reads %j or %j', (grams, measure, metricText, imperialText) => {
    expect(formatIngredientAmount({ grams, measure }, 'metric')).toBe(metricText);
    expect(formatIngredientAmount({ grams, measure }, 'imperial')).toBe(imperialText);
});
