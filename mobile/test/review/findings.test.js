import { createSyntheticHistory, measureFindingRate } from '../../dev/sampleData/syntheticHistory';
import { assessFindings, isFound } from '../../src/domain/review/findings';
import { computeTwoSidedPValue } from '../../src/domain/review/statistics';
import { addDays } from '../../src/utils/dates';

const SEEDS = { firstSeed: 1, historyCount: 200 };

const assessComparison = (history, name) =>
    assessFindings(history).find((result) => result.name === name);

const mapDays = (history, getChanges) => ({
    ...history,
    dailySummaries: history.dailySummaries.map((day, index) => ({
        ...day,
        ...getChanges(day, index),
    })),
});

test.each([
    ['independent', {}],
    ['autocorrelated', { autocorrelation: 0.5 }],
    ['strongly autocorrelated', { autocorrelation: 0.9 }],
    ['incomplete autocorrelated', { autocorrelation: 0.5, missingFraction: 0.25 }],
])('at most 5% of 200 histories of %s noise have a finding', (_, options) => {
    expect(measureFindingRate({ ...SEEDS, ...options })).toBeLessThanOrEqual(0.05);
});

test('a planted 10-point effect over 90 days is found in at least 80% of 200 histories', () => {
    expect(measureFindingRate({ ...SEEDS, effectPoints: 10 })).toBeGreaterThanOrEqual(0.8);
});

test.each([
    [4.303, 2, 0.05],
    [-2.228, 10, 0.05],
    [2.66, 60, 0.01],
    [0, 30, 1],
])(
    't = %d with %d degrees of freedom has a p-value of %d',
    (tStatistic, degreesOfFreedom, expected) => {
        expect(computeTwoSidedPValue(tStatistic, degreesOfFreedom)).toBeCloseTo(expected, 4);
    },
);

test('a finding has the threshold, means and day counts of its groups', () => {
    const history = mapDays(createSyntheticHistory(1), (_, index) =>
        index % 3 === 0
            ? { bedtimeMinute: 30, recoveryScore: 58 }
            : { bedtimeMinute: -60, recoveryScore: 70 },
    );

    expect(assessComparison(history, 'lateBedtime').effect).toEqual({
        outcomeField: 'recoveryScore',
        threshold: 30,
        exposed: { dayCount: 30, mean: 58 },
        unexposed: { dayCount: 60, mean: 70 },
        difference: -12,
    });
});

test('effort is paired with the night before the workout', () => {
    const history = mapDays(createSyntheticHistory(1), (_, index) => ({
        sleepMinutes: index % 3 === 0 ? 330 : 460,
    }));
    history.workoutLogs = history.dailySummaries.map(({ date, sleepMinutes }) => ({
        date,
        rpe: sleepMinutes === 330 ? 9 : 7,
    }));

    expect(assessComparison(history, 'shortSleep').effect.difference).toBe(2);
});

test("a workout is paired with the next day's recovery", () => {
    const noise = createSyntheticHistory(1);
    const nextDates = noise.workoutLogs.map(({ date }) => addDays(date, 1));
    const history = mapDays(noise, ({ date }) => ({
        recoveryScore: nextDates.includes(date) ? 60 : 70,
    }));

    expect(assessComparison(history, 'workoutDay').effect.difference).toBe(-10);
});

test('steps are paired with the night that follows', () => {
    const history = mapDays(createSyntheticHistory(1), (_, index) => ({
        steps: index % 3 === 0 ? 14000 : 6000,
        sleepMinutes: index % 3 === 1 ? 470 : 430,
    }));

    expect(assessComparison(history, 'highSteps').effect.difference).toBe(40);
});

test('a constant outcome has no finding', () => {
    const history = mapDays(createSyntheticHistory(1), () => ({ recoveryScore: 75 }));

    expect(assessFindings(history).filter(isFound)).toEqual([]);
});

test.each([
    [0, 'collecting', 28],
    [20, 'collecting', 8],
    [28, 'inconclusive', 62],
    [90, 'notFound', 0],
])(
    '%d days of noise have the status %s and %d missing days',
    (dayCount, status, missingDayCount) => {
        const history = createSyntheticHistory(1, { dayCount });

        expect(assessComparison(history, 'lateBedtime')).toMatchObject({ status, missingDayCount });
    },
);

test('a group of 3 days needs 5 more, however long the history is', () => {
    const history = createSyntheticHistory(1);
    history.workoutLogs = history.workoutLogs.slice(0, 3);

    expect(assessComparison(history, 'workoutDay')).toMatchObject({
        status: 'collecting',
        missingDayCount: 5,
    });
});
