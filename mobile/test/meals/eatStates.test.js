import { screen } from '@testing-library/react-native';

import { runTransaction, upsertRows } from '../../src/database/sql';
import { upsertWorkoutLog } from '../../src/database/workoutLogs';
import { applyTemplatePlan } from '../../src/services/meals/generateMealPlan';
import { DAY_MS, addDays } from '../../src/utils/dates';
import { Refusal } from '../fakes/api/refusal';
import { TODAY, createMemberContext } from '../support/context';
import { pressControl, runInAct, setDeviceState } from '../support/renderApp';
import {
    EXHAUSTIVE_ALLERGIES,
    WEEK_START,
    createPlannedContext,
    createPremiumContext,
    listMealRequests,
    loadTodayMeal,
    openEat,
    updateProfile,
} from './mealSupport';

const OFFER_HEADING = 'Plan your meals with Premium';

test('a free member gets the offer, and no plan is requested', async () => {
    const context = await createMemberContext();
    await openEat(context);

    await pressControl('Unlock meal plans');

    expect(await screen.findByText(OFFER_HEADING)).toBeOnTheScreen();
    expect(listMealRequests(context)).toEqual([]);
});

test('without a profile, Eat asks for one', async () => {
    const context = await createMemberContext();
    await context.database.execute('DELETE FROM profile');

    await openEat(context);

    expect(await screen.findByRole('button', { name: 'Set up profile' })).toBeOnTheScreen();
});

test('progress shows until the plan arrives', async () => {
    const context = await createPremiumContext();
    await openEat(context);
    let releaseRequest;
    context.api.interceptors.request.use(
        (config) =>
            new Promise((resolve) => {
                releaseRequest = () => resolve(config);
            }),
    );

    await pressControl('Create my plan');
    expect(screen.getByText(/Choosing recipes/)).toBeOnTheScreen();
    await runInAct(releaseRequest);

    expect(await screen.findAllByRole('checkbox')).toHaveLength(4);
});

test('offline, generation says so and offers the template', async () => {
    const context = await createPremiumContext();
    await openEat(context);
    await setDeviceState(context.adapters, { isOnline: false });

    await pressControl('Create my plan');
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    await pressControl('Use offline plan');

    expect(await screen.findByText('Offline plan in use.')).toBeOnTheScreen();
});

test('a plan that the server refuses for lack of premium opens the offer', async () => {
    const context = await createPremiumContext();
    await openEat(context);
    context.adapters.server.grantPremium(context.accountId, { premium: false });

    await pressControl('Create my plan');

    expect(await screen.findByText(OFFER_HEADING)).toBeOnTheScreen();
});

test('a server failure offers the template', async () => {
    const context = await createPremiumContext();
    context.adapters.server.refusals['POST /meal-plans'] = new Refusal(503, 'database_unavailable');
    await openEat(context);

    await pressControl('Create my plan');

    expect(await screen.findByText('Use offline plan')).toBeOnTheScreen();
});

test('allergies that leave no recipe get an explanation', async () => {
    await openEat(
        await createPremiumContext({
            profile: { dietPref: 'vegan', allergies: EXHAUSTIVE_ALLERGIES },
        }),
    );

    await pressControl('Create my plan');

    expect(await screen.findByText(/we never relax an allergy/)).toBeOnTheScreen();
});

test('a slot without a safe recipe stays empty, and the missing kcal are shown', async () => {
    const context = await createPremiumContext({
        profile: { dietPref: 'vegan', allergies: ['beans', 'lentils', 'peas', 'lupin', 'soy'] },
    });
    await applyTemplatePlan(context, WEEK_START);

    await openEat(context);

    expect(await screen.findAllByText('No safe recipe')).toHaveLength(2);
    expect(screen.getByText(/^[\d,]+ kcal short of your target\.$/)).toBeOnTheScreen();
});

test.each([
    [{ allergies: ['brocolli'] }, 'No recipe mentions “brocolli”.'],
    [{ dietPref: 'vegan', weightKg: 120, activityLevel: 1 }, /^\d+ g short on protein\.$/],
])('the plan for %j shows the notice %s', async (profile, expectedText) => {
    await openEat(await createPlannedContext({ profile }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('after its week, the plan has ended and stays readable', async () => {
    const context = await createPlannedContext();
    const dinner = await loadTodayMeal(context, 'dinner');
    context.adapters.clock.advanceTime(3 * DAY_MS);
    await openEat(context);
    expect(await screen.findByText('Your last plan has ended')).toBeOnTheScreen();

    await pressControl('Previous week');
    await pressControl('Friday 8 January', 'radio');

    expect(await screen.findByText(dinner.title)).toBeOnTheScreen();
});

test('a changed weight updates the target and offers a new plan', async () => {
    const context = await createPlannedContext();
    await openEat(context);

    await runInAct(() => updateProfile(context, { weightKg: 70 }));

    expect(await screen.findByText('Daily target 2,104 kcal')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New plan' })).toBeOnTheScreen();
});

test('a new allergy removes a saved meal from the screen', async () => {
    const context = await createPlannedContext();
    const dinner = await loadTodayMeal(context, 'dinner');
    await openEat(context);

    await runInAct(() => updateProfile(context, { allergies: [dinner.ingredients[0].name] }));

    expect(await screen.findByRole('button', { name: 'Replace dinner' })).toBeOnTheScreen();
    expect(screen.queryByText(dinner.title)).toBeNull();
});

test('a training day names the meals around the chosen workout time', async () => {
    const context = await createPlannedContext();
    const log = {
        id: 'log',
        title: 'Run',
        date: TODAY,
        finishedAt: context.adapters.clock.getTime(),
        rpe: 6,
        durationMin: 30,
        exercises: [],
    };
    await runTransaction(context.database, (transaction) => upsertWorkoutLog(transaction, log));
    await openEat(context);
    expect(await screen.findByLabelText('Friday 8 January, training day')).toBeOnTheScreen();
    expect(screen.getByText(/snack before the workout. Refuel with dinner/)).toBeOnTheScreen();

    await pressControl('Workout time, Evening');
    await pressControl('Midday', 'radio');

    expect(
        await screen.findByText(/breakfast before the workout. Refuel with lunch/),
    ).toBeOnTheScreen();
});

test('a low-recovery day gives guidance and keeps the target', async () => {
    const context = await createPlannedContext();
    const summaries = [200, 480, 480].map((sleepMinutes, index) => ({
        date: addDays(TODAY, -index),
        sleepMinutes,
    }));
    await runTransaction(context.database, (transaction) =>
        upsertRows(transaction, 'daily_summaries', summaries),
    );

    await openEat(context);

    expect(await screen.findByText('Recovery is low today.')).toBeOnTheScreen();
    expect(screen.getByText('Daily target 2,259 kcal')).toBeOnTheScreen();
});
