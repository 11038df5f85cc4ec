import { seedTrainingHistory } from '../../dev/sampleData/trainingHistory';
import { loadWeeklyReview } from '../../src/services/review/weeklyReview';
import { saveWeight } from '../../src/services/review/weight';
import { TODAY, createMemberContext } from '../support/context';
import { PREVIOUS_WEEK_START, WEEK_START, storeDays, storeDinners, storeWorkouts } from './support';

const PREVIOUS_THURSDAY = '2026-12-31';
const PREVIOUS_FRIDAY = '2027-01-01';
const PREVIOUS_SATURDAY = '2027-01-02';
const PREVIOUS_SUNDAY = '2027-01-03';

let context;

const loadReview = (weekStart = WEEK_START) =>
    loadWeeklyReview(context, { weekStart, today: TODAY, stepGoal: 8000 });

const listLastTwoWeeks = ({ summaries }, category) =>
    summaries.slice(-2).map((summary) => summary[category]);

beforeEach(async () => {
    context = await createMemberContext();
    await storeDays(context, PREVIOUS_WEEK_START, TODAY, { sleepMinutes: 420, steps: 8000 });
    await storeDays(context, PREVIOUS_SATURDAY, PREVIOUS_SUNDAY, {
        sleepMinutes: 560,
        steps: 15000,
    });
});

describe('an unfinished week', () => {
    test('is compared with the same nights of the week before', async () => {
        const expected = { dayCount: 5, averageMinutes: 420 };

        expect(listLastTwoWeeks(await loadReview(), 'sleep')).toMatchObject([expected, expected]);
    });

    test("excludes today's steps", async () => {
        await storeDays(context, TODAY, TODAY, { steps: 300 });
        const expected = { dayCount: 4, averageSteps: 8000 };

        expect(listLastTwoWeeks(await loadReview(), 'activity')).toMatchObject([
            expected,
            expected,
        ]);
    });

    test("has no workout deficit before today's workout", async () => {
        await storeWorkouts(context, [PREVIOUS_WEEK_START, PREVIOUS_FRIDAY, WEEK_START]);

        expect((await loadReview()).workouts).toMatchObject({ value: 1, change: 0 });
    });

    test("counts today's workout once it is logged", async () => {
        await storeWorkouts(context, [PREVIOUS_FRIDAY, PREVIOUS_SUNDAY, TODAY]);

        expect((await loadReview()).workouts).toMatchObject({ value: 1, change: 0 });
    });

    test('counts the meals of finished days only', async () => {
        await storeDinners(context, PREVIOUS_WEEK_START, PREVIOUS_THURSDAY, { isEaten: true });
        await storeDinners(context, PREVIOUS_FRIDAY, WEEK_START, { isEaten: false });
        await storeDinners(context, '2027-01-05', '2027-01-07', { isEaten: true });
        await storeDinners(context, TODAY, '2027-01-10', { isEaten: false });

        expect((await loadReview()).meals).toMatchObject({
            eatenCount: 3,
            plannedCount: 4,
            value: 75,
            change: -25,
        });
    });
});

describe('a finished week', () => {
    test('covers its 7 days', async () => {
        const review = await loadReview(PREVIOUS_WEEK_START);

        expect(review.summaries.at(-1)).toMatchObject({
            sleep: { dayCount: 7, averageMinutes: 460 },
            activity: { dayCount: 7, averageSteps: 10000 },
        });
    });

    test('has its done and planned workouts', async () => {
        await seedTrainingHistory(context, { isPremium: true });

        expect((await loadReview(PREVIOUS_WEEK_START)).workouts).toMatchObject({
            value: 3,
            plannedCount: 3,
        });
    });
});

test('the weight change is that of the trend', async () => {
    await saveWeight(context, { date: PREVIOUS_SUNDAY, weightKg: 83 });

    expect((await loadReview()).weight).toMatchObject({ value: 81, change: -2 });
});

test('the weight has no change when the week before has no entry', async () => {
    expect((await loadReview()).weight).toMatchObject({ value: 80, change: null });
});
