import { summarizeWeek } from '../../src/domain/weeklySummary';

test('averages only the days that have a value', () => {
    const dailySummaries = [
        { sleepMinutes: 400, efficiencyPct: 90, steps: null, activeMinutes: null },
        { sleepMinutes: 451, efficiencyPct: 93, steps: 9000, activeMinutes: 90 },
        { sleepMinutes: null, efficiencyPct: null, steps: 0, activeMinutes: 0 },
    ];

    expect(summarizeWeek({ dailySummaries, workoutLogs: [] })).toMatchObject({
        sleep: { dayCount: 2, averageMinutes: 426, averageEfficiencyPct: 92 },
        activity: { dayCount: 2, averageSteps: 4500, averageActiveMinutes: 45 },
    });
});

test('keeps the heart values of a night that has no score yet', () => {
    const dailySummaries = [{ recoveryScore: null, restingHr: 54, hrvMs: 48.6 }];

    expect(summarizeWeek({ dailySummaries, workoutLogs: [] }).recovery).toEqual({
        dayCount: 1,
        averageScore: null,
        averageRestingHr: 54,
        averageHrvMs: 49,
    });
});

test('counts two workouts on one date as one day', () => {
    const workoutLogs = [
        { date: '2027-01-04', durationMin: 40, rpe: 7 },
        { date: '2027-01-04', durationMin: 50, rpe: 7 },
        { date: '2027-01-06', durationMin: 48, rpe: 8 },
    ];

    expect(summarizeWeek({ dailySummaries: [], workoutLogs }).workouts).toEqual({
        dayCount: 2,
        workoutCount: 3,
        totalMinutes: 138,
        averageRpe: 7.3,
    });
});

test('gives an empty week null averages, not zeros', () => {
    expect(summarizeWeek({ dailySummaries: [], workoutLogs: [] })).toMatchObject({
        sleep: { dayCount: 0, averageMinutes: null },
        workouts: { dayCount: 0, averageRpe: null },
    });
});
