import { countMealsFollowed } from '../../src/database/mealPlans';
import { applyTemplatePlan, generateMealPlan } from '../../src/services/meals/generateMealPlan';
import { loadMealAlternatives, swapMeal } from '../../src/services/meals/mealSwaps';
import { setMealEaten } from '../../src/services/meals/mealWeek';
import { DAY_MS } from '../../src/utils/dates';
import { TODAY } from '../support/context';
import {
    EXHAUSTIVE_ALLERGIES,
    WEEK_START,
    createPlannedContext,
    createPremiumContext,
    getTemplateMeal,
    listMealRequests,
    loadTodayMeal,
    loadWeek,
    updateProfile,
} from './mealSupport';

const loadBreakfasts = async (context) =>
    (await loadWeek(context)).meals.filter(({ slot }) => slot === 'breakfast');

describe('generation', () => {
    test('the request holds only goal, rounded targets, diet and allergies', async () => {
        const context = await createPlannedContext({
            profile: { dietPref: 'pescatarian', allergies: ['kiwi', 'sesame'] },
        });

        const [{ body, query }] = listMealRequests(context);

        expect(query).toEqual({});
        expect(body).toEqual({
            goal: 'lose_fat',
            targets: { kcal: 2259, proteinG: 130, carbG: 300, fatG: 63 },
            diet: 'pescatarian',
            allergies: ['kiwi', 'sesame'],
        });
    });

    test.each([
        [[], 1, 'planner'],
        [['allergen'], 2, 'planner'],
        [['kcal'], 2, 'planner'],
        [['kcal', 'allergen'], 2, 'template'],
    ])(
        'the defects %j cause %i requests and a plan from the %s',
        async (defects, count, source) => {
            const context = await createPremiumContext({ profile: { allergies: ['milk'] } });
            context.adapters.server.mealDefects = [...defects];

            await generateMealPlan(context, WEEK_START);

            expect(listMealRequests(context)).toHaveLength(count);
            expect((await loadWeek(context)).plan.source).toBe(source);
        },
    );

    test('a new plan keeps eaten meals and replaces the others', async () => {
        const context = await createPlannedContext();
        const lunch = await loadTodayMeal(context, 'lunch');
        const dinner = await loadTodayMeal(context, 'dinner');
        await setMealEaten(context, { meal: lunch, isEaten: true });

        await generateMealPlan(context, WEEK_START);

        expect(await loadTodayMeal(context, 'lunch')).toEqual({ ...lunch, isEaten: true });
        expect((await loadTodayMeal(context, 'dinner')).recipeId).not.toBe(dinner.recipeId);
    });

    test('a new plan leaves past days unchanged', async () => {
        const context = await createPlannedContext();
        const dinner = await loadTodayMeal(context, 'dinner');
        context.adapters.clock.advanceTime(DAY_MS);

        await generateMealPlan(context, WEEK_START);

        expect((await loadWeek(context)).meals).toContainEqual(dinner);
    });

    test('a template without a safe recipe is refused, and the saved plan stays', async () => {
        const context = await createPlannedContext();
        await updateProfile(context, { dietPref: 'vegan', allergies: EXHAUSTIVE_ALLERGIES });

        await expect(applyTemplatePlan(context, WEEK_START)).rejects.toMatchObject({
            code: 'too_few_safe_recipes',
        });
        expect((await loadWeek(context)).meals).toHaveLength(12);
    });
});

describe('a saved plan', () => {
    test('a new allergy excludes the uneaten meals that contain it', async () => {
        const context = await createPlannedContext();
        const [eatenMeal, uneatenMeal] = await loadBreakfasts(context);
        for (const meal of [eatenMeal, uneatenMeal]) {
            await swapMeal(context, { meal, replacement: getTemplateMeal('berry-overnight-oats') });
        }
        await setMealEaten(context, { meal: eatenMeal, isEaten: true });

        await updateProfile(context, { allergies: ['oats'] });

        const breakfasts = await loadBreakfasts(context);
        expect(breakfasts.slice(0, 2)).toMatchObject([{ isExcluded: false }, { isExcluded: true }]);
    });

    test.each([
        [{ weightKg: 78 }, 'targets'],
        [{ goal: 'endurance' }, 'targets'],
        [{ dietPref: 'vegan' }, 'preferences'],
        [{}, undefined],
    ])('the profile change %j is reported as %s', async (changes, expectedInput) => {
        const context = await createPlannedContext();

        await updateProfile(context, changes);

        expect((await loadWeek(context)).changedInput).toBe(expectedInput);
    });

    test('a past week keeps the targets of its plan', async () => {
        const context = await createPlannedContext();
        context.adapters.clock.advanceTime(7 * DAY_MS);

        await updateProfile(context, { weightKg: 70 });

        expect((await loadWeek(context)).targets.kcal).toBe(2259);
    });

    test.each([
        [TODAY, { plannedCount: 4, eatenCount: 1 }],
        [WEEK_START, { plannedCount: 0, eatenCount: 0 }],
    ])('the meals followed up to %s are %j', async (lastDate, expectedCounts) => {
        const context = await createPlannedContext();
        await setMealEaten(context, { meal: await loadTodayMeal(context, 'lunch'), isEaten: true });

        expect(await countMealsFollowed(context.database, WEEK_START, lastDate)).toEqual(
            expectedCounts,
        );
    });

    test('the snacks of one day are ticked separately', async () => {
        const context = await createPlannedContext({ profile: { goal: 'build_strength' } });

        await setMealEaten(context, { meal: await loadTodayMeal(context, 'snack'), isEaten: true });

        const snacks = (await loadWeek(context)).meals.filter(
            ({ date, slot }) => date === TODAY && slot === 'snack',
        );
        expect(snacks.map((snack) => snack.isEaten)).toEqual([true, false]);
    });
});

describe('alternatives', () => {
    test("the request holds only goal, the meal's nutrition, diet and allergies", async () => {
        const context = await createPlannedContext();

        await loadMealAlternatives(context, getTemplateMeal('berry-overnight-oats'));

        const { body, query } = listMealRequests(context).at(-1);
        expect(query).toEqual({ slot: 'breakfast', replacedRecipeId: 'berry-overnight-oats' });
        expect(body).toEqual({
            goal: 'lose_fat',
            targets: { kcal: 453, proteinG: 28, carbG: 66, fatG: 10 },
            diet: 'any',
            allergies: [],
        });
    });

    test.each([
        ["the server's unsafe alternative is dropped", true, 2],
        ['the template supplies safe ones offline', false, 3],
    ])('%s', async (_, isOnline, expectedCount) => {
        const context = await createPlannedContext({ profile: { allergies: ['milk'] } });
        context.adapters.server.mealDefects = ['allergen'];
        context.adapters.deviceStore.setState({ isOnline });

        const meals = await loadMealAlternatives(context, await loadTodayMeal(context, 'dinner'));

        expect(meals).toHaveLength(expectedCount);
        expect(meals.flatMap((meal) => meal.allergens)).not.toContain('milk');
    });
});
