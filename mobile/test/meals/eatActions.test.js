import { screen } from '@testing-library/react-native';

import { loadMealAlternatives, swapMeal } from '../../src/services/meals/mealSwaps';
import { Refusal } from '../fakes/api/refusal';
import { pressControl } from '../support/renderApp';
import {
    EXHAUSTIVE_ALLERGIES,
    createPlannedContext,
    getTemplateMeal,
    loadTodayMeal,
    openEat,
    updateProfile,
} from './mealSupport';

const OATS = getTemplateMeal('berry-overnight-oats');
const ALTERNATIVES_ROUTE = 'POST /meal-plans/alternatives';

const createOatsContext = async (options) => {
    const context = await createPlannedContext(options);
    await swapMeal(context, { meal: await loadTodayMeal(context, 'breakfast'), replacement: OATS });
    return context;
};

const openEatWithoutSafeMeals = async () => {
    const context = await createPlannedContext();
    await updateProfile(context, { dietPref: 'vegan', allergies: EXHAUSTIVE_ALLERGIES });
    await openEat(context);
};

test('an eaten meal counts against the kcal and macro targets', async () => {
    await openEat(await createOatsContext());

    await pressControl(`Eaten: ${OATS.title}`, 'checkbox');

    expect(await screen.findByText('1,806')).toBeOnTheScreen();
    expect(screen.getByLabelText('Protein, 28 of 128 g')).toBeOnTheScreen();
});

test('Today shows the next meal and the kcal eaten', async () => {
    const context = await createOatsContext();
    const lunch = await loadTodayMeal(context, 'lunch');
    await openEat(context);
    await pressControl(`Eaten: ${OATS.title}`, 'checkbox');

    await pressControl('Today', /button|tab/);

    expect(await screen.findByText(`Next: ${lunch.title}`)).toBeOnTheScreen();
    expect(screen.getByText('453 of 2,259 kcal eaten')).toBeOnTheScreen();
});

test('a swap replaces the meal and can be undone', async () => {
    const context = await createOatsContext();
    const [alternative] = await loadMealAlternatives(context, OATS);
    await openEat(context);

    await pressControl(`Swap ${OATS.title}`);
    await pressControl(new RegExp(alternative.title));
    expect(await screen.findByLabelText(`Eaten: ${alternative.title}`)).toBeOnTheScreen();
    await pressControl('Undo');

    expect(await screen.findByLabelText(`Eaten: ${OATS.title}`)).toBeOnTheScreen();
});

test('a swap that the server refuses for lack of premium opens the offer', async () => {
    const context = await createOatsContext();
    await openEat(context);
    context.adapters.server.grantPremium(context.accountId, { premium: false });

    await pressControl(`Swap ${OATS.title}`);

    expect(await screen.findByText('Plan your meals with Premium')).toBeOnTheScreen();
});

test('a swap without a safe alternative shows the empty state', async () => {
    await openEatWithoutSafeMeals();

    await pressControl('Replace dinner');

    expect(await screen.findByText('No safe alternative')).toBeOnTheScreen();
});

test('Retry loads the alternatives after a server error', async () => {
    const context = await createOatsContext();
    const { refusals } = context.adapters.server;
    refusals[ALTERNATIVES_ROUTE] = new Refusal(500, 'internal_error');
    await openEat(context);
    await pressControl(`Swap ${OATS.title}`);
    await screen.findByText('Retry');
    delete refusals[ALTERNATIVES_ROUTE];

    await pressControl('Retry');

    expect(await screen.findAllByLabelText(/^\d+ min, /)).toHaveLength(3);
});

test('a misspelt allergy that is added after planning is reported', async () => {
    const context = await createPlannedContext();
    await updateProfile(context, { allergies: ['penuts'] });

    await openEat(context);

    expect(await screen.findByText('No recipe mentions “penuts”.')).toBeOnTheScreen();
});

test('after premium expires, a saved meal can still be read and marked eaten', async () => {
    const context = await createOatsContext();
    context.adapters.server.grantPremium(context.accountId, { premium: false });
    await openEat(context);
    await pressControl(/^Breakfast, /);
    expect(await screen.findByText(OATS.steps[0])).toBeOnTheScreen();

    await pressControl('Mark as eaten');

    expect(await screen.findByText('Eaten')).toBeOnTheScreen();
});

test.each([
    ['metric', '150 g', '300 g'],
    ['imperial', '5.3 oz', '10.6 oz'],
])('a recipe shows %s amounts for one or two portions', async (units, singleText, doubleText) => {
    await openEat(await createOatsContext({ units }));
    await pressControl(/^Breakfast, /);
    expect(await screen.findByText(singleText)).toBeOnTheScreen();

    await pressControl('× 2', 'radio');

    expect(screen.getByText(doubleText)).toBeOnTheScreen();
});

test('the shared shopping list holds the unticked items by aisle', async () => {
    const context = await createOatsContext();
    await openEat(context);
    await pressControl('Shopping list');
    await pressControl(/^Blueberries/, 'checkbox');

    await pressControl('Share list');

    const [{ text }] = context.adapters.share.sharedItems;
    expect(text).toMatch(/Rice, pasta and grains\n(• .*\n)*• Rolled oats: \d+ g/);
    expect(text).not.toContain('Blueberries');
});

test('an empty shopping list has no share button', async () => {
    await openEatWithoutSafeMeals();

    await pressControl('Shopping list');

    expect(await screen.findByText('Nothing to buy')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Share list')).toBeNull();
});

test('next week is planned without changing this week', async () => {
    const context = await createOatsContext();
    await openEat(context);
    await pressControl('Next week');

    await pressControl('Plan next week');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(4);
    expect((await loadTodayMeal(context, 'breakfast')).title).toBe(OATS.title);
});
