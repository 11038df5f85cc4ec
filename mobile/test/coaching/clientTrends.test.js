import { assessClients, computeChange, listTrendValues } from '../../src/domain/clientTrends';
import { addWeeks } from '../../src/domain/weeklySummary';
import {
    CURRENT_WEEK,
    LAST_WEEK,
    createRecoveryFields,
    createSleepFields,
} from '../support/coaching';

const ALL_SHARED = { sleep: true, recovery: true, activity: true, workouts: true };

const createWorkoutFields = (workoutCount) => ({
    workouts: { dayCount: workoutCount, workoutCount },
});

const createActivityFields = (averageSteps) => ({ activity: { dayCount: 7, averageSteps } });

/** `weeks` runs backwards from the current week. */
const createSummaries = (weeks) =>
    weeks.map((fields, index) => ({
        connectionId: 'id',
        weekStart: addWeeks(CURRENT_WEEK, -index),
        ...fields,
    }));

const findFlag = (weeks, sharing = ALL_SHARED) =>
    assessClients([{ id: 'id', state: 'active', sharing }], createSummaries(weeks), CURRENT_WEEK)[0]
        .flag;

test.each([
    ['recovery', createRecoveryFields, 70, 60],
    ['sleep', createSleepFields, 445, 400],
    ['workouts', createWorkoutFields, 3, 1],
    ['activity', createActivityFields, 9000, 6000],
])('flags a drop in %s from its threshold on', (category, createFields, previousValue, value) => {
    const previousWeek = createFields(previousValue);

    expect(findFlag([{}, createFields(value), previousWeek])).toEqual({
        category,
        weekStart: LAST_WEEK,
        change: value - previousValue,
        value,
    });
    expect(findFlag([{}, createFields(value + 1), previousWeek])).toBeNull();
});

test.each([
    ['a week without sleep data', [{}, createSleepFields(null, 0), createSleepFields(450)]],
    ['a week without workout data', [{}, createWorkoutFields(0), createWorkoutFields(4)]],
    ['an average of two nights', [createSleepFields(300, 2), createSleepFields(450)]],
    ['the workout count of an unfinished week', [createWorkoutFields(1), createWorkoutFields(4)]],
    ['a drop two weeks ago', [{}, {}, createSleepFields(300), createSleepFields(450)]],
    [
        'a drop that was reversed',
        [createSleepFields(450), createSleepFields(300), createSleepFields(450)],
    ],
])('does not flag %s', (_description, weeks) => {
    expect(findFlag(weeks)).toBeNull();
});

test('does not flag a category that is no longer shared', () => {
    const weeks = [createSleepFields(300), createSleepFields(450)];

    expect(findFlag(weeks, { ...ALL_SHARED, sleep: false })).toBeNull();
});

test('leaves gaps in the trend for missing and empty weeks', () => {
    const summaries = createSummaries([
        createSleepFields(400),
        {},
        createSleepFields(null, 0),
        createSleepFields(430),
    ]);

    expect(listTrendValues(summaries, 'sleep', CURRENT_WEEK).slice(4)).toEqual([
        430,
        null,
        null,
        400,
    ]);
});

test('computes no change across a missing week', () => {
    const summaries = createSummaries([createSleepFields(400), {}, createSleepFields(430)]);

    expect(computeChange(summaries, 'sleep', CURRENT_WEEK)).toBeNull();
});
