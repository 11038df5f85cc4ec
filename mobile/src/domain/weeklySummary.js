import { addDays } from '../utils/dates';
import { computeMean, computeSum, roundToDecimals } from '../utils/math';

export const SUMMARY_CATEGORIES = ['sleep', 'recovery', 'activity', 'workouts'];

export const addWeeks = (weekStart, weekCount) => addDays(weekStart, 7 * weekCount);

export const getWeekEnd = (weekStart) => addDays(weekStart, 6);

export const findWeek = (summaries, weekStart) =>
    summaries.find((summary) => summary.weekStart === weekStart);

const computeAverage = (rows, column, decimalCount = 0) => {
    const mean = computeMean(rows.map((row) => row[column]));
    return mean === null ? null : roundToDecimals(mean, decimalCount);
};

const countDaysWithData = (dailySummaries, ...columns) =>
    dailySummaries.filter((day) => columns.some((column) => Number.isFinite(day[column]))).length;

/**
 * Aggregates the rows of one week. An average covers only the days that have its value, and is
 * null when there is none.
 *
 * @returns {Required<import('../api/schema').SummaryFields>}
 */
export const summarizeWeek = ({ dailySummaries, workoutLogs }) => ({
    sleep: {
        dayCount: countDaysWithData(dailySummaries, 'sleepMinutes'),
        averageMinutes: computeAverage(dailySummaries, 'sleepMinutes'),
        averageEfficiencyPct: computeAverage(dailySummaries, 'efficiencyPct'),
    },
    recovery: {
        dayCount: countDaysWithData(dailySummaries, 'recoveryScore', 'restingHr', 'hrvMs'),
        averageScore: computeAverage(dailySummaries, 'recoveryScore'),
        averageRestingHr: computeAverage(dailySummaries, 'restingHr'),
        averageHrvMs: computeAverage(dailySummaries, 'hrvMs'),
    },
    activity: {
        dayCount: countDaysWithData(dailySummaries, 'steps'),
        averageSteps: computeAverage(dailySummaries, 'steps'),
        averageActiveMinutes: computeAverage(dailySummaries, 'activeMinutes'),
    },
    workouts: {
        dayCount: new Set(workoutLogs.map((log) => log.date)).size,
        workoutCount: workoutLogs.length,
        totalMinutes: computeSum(workoutLogs.map((log) => log.durationMin)),
        averageRpe: computeAverage(workoutLogs, 'rpe', 1),
    },
});
