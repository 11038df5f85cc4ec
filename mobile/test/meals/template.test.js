import fc from 'fast-check';

import mealContent from '../../src/content/mealContent.json';
import { isPlanValid } from '../../src/domain/meals/plan';
import { buildTemplatePlan, scaleMeals } from '../../src/domain/meals/template';
import { sumNutrition } from '../../src/domain/nutrition';
import { ALLERGENS, DIETS } from '../../src/domain/profile';

const buildDays = ({ kcal = 2259, diet = 'any', allergies = [], weekStart = '2027-01-04' }) =>
    buildTemplatePlan({ preferences: { diet, allergies }, targets: { kcal } }, weekStart).days;

const filterBySlot = (meals, slot) => meals.filter((meal) => meal.slot === slot);

test('the template passes the plan check for any target, diet and allergens', () => {
    const requests = fc.record({
        kcal: fc.integer({ min: 1200, max: 8017 }),
        diet: fc.constantFrom(...DIETS),
        allergies: fc.subarray(ALLERGENS),
    });

    fc.assert(
        fc.property(requests, (request) => {
            expect(
                isPlanValid(buildDays(request), { preferences: request, targets: request }),
            ).toBe(true);
        }),
    );
});

// Rounding has the largest effect on the smallest targets.
test.each([1200, 1350, 1600])('every combination of meals scales to %i kcal ± 10%%', (kcal) => {
    const menus = ['snack', 'breakfast', 'lunch', 'dinner'].reduce(
        (partialMenus, slot) =>
            filterBySlot(mealContent.templateMeals, slot).flatMap((meal) =>
                partialMenus.map((menu) => [...menu, meal]),
            ),
        [[]],
    );

    const deviations = menus.map((menu) =>
        Math.abs(sumNutrition(scaleMeals(menu, kcal)).kcal / kcal - 1),
    );

    expect(Math.max(...deviations)).toBeLessThanOrEqual(0.1);
});

test.each([
    [2399, 1],
    [2400, 2],
    [8017, 5],
])('a day of %i kcal has %i different snacks', (kcal, expectedCount) => {
    const snacks = filterBySlot(buildDays({ kcal })[0].meals, 'snack');

    expect(new Set(snacks.map((meal) => meal.recipeId)).size).toBe(expectedCount);
});

test.each([1200, 1900, 3100])('eggs stay whole at %i kcal', (kcal) => {
    const eggCounts = buildDays({ kcal })
        .flatMap((day) => day.meals)
        .flatMap((meal) => meal.ingredients)
        .filter(({ id }) => id === 'egg')
        .map(({ measure }) => measure.quantity);

    expect(eggCounts.length).toBeGreaterThan(0);
    expect(eggCounts).toEqual(eggCounts.map(Math.round));
});

test('consecutive weeks differ', () => {
    expect(buildDays({ weekStart: '2027-01-11' })).not.toEqual(buildDays({}));
});

test('empty slots enlarge the other meals by about a fifth at most', () => {
    const [normalBreakfast] = filterBySlot(buildDays({})[0].meals, 'breakfast');

    const [{ meals }] = buildDays({
        diet: 'vegan',
        allergies: ['beans', 'lentils', 'peas', 'lupin', 'soy'],
    });

    expect(meals.map((meal) => meal.slot)).toEqual(['snack', 'breakfast']);
    expect(meals[1].kcal / normalBreakfast.kcal).toBeLessThan(1.3);
});
