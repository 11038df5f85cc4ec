import { addDays, countDaysBetween, getWeekStart } from '../../utils/dates';
import { clampValue } from '../../utils/math';
import { TREND_WEEK_COUNT } from '../clientTrends';
import { DAYS_PER_WEEK } from '../training/programme';
import { addWeeks, summarizeWeek } from '../weeklySummary';

export const SUFFICIENT_SLEEP_MINUTES = 420;

/** A week can be reviewed once its first day has ended. */
export const getLatestReviewWeekStart = (today) => getWeekStart(addDays(today, -1));

export const countFinishedDays = (weekStart, today) =>
    clampValue(countDaysBetween(weekStart, today), 0, DAYS_PER_WEEK);

/** The weeks that end with `weekStart`, oldest first. */
export const listTrendWeekStarts = (weekStart) =>
    Array.from({ length: TREND_WEEK_COUNT }, (_, index) =>
        addWeeks(weekStart, index + 1 - TREND_WEEK_COUNT),
    );

const filterFirstDays = (rows, weekStart, dayCount) => {
    const endDate = addDays(weekStart, Math.min(dayCount, DAYS_PER_WEEK));
    return rows.filter(({ date }) => date >= weekStart && date < endDate);
};

/** `values` has one value per week, or null for a week without data. */
const createSeries = (values) => {
    const [previousValue, value] = values.slice(-2);
    const change = value === null || previousValue === null ? null : value - previousValue;
    return { values, value, change };
};

const countGoalDays = (days, { today, stepGoal }) => ({
    sleep: days.filter(({ sleepMinutes }) => sleepMinutes >= SUFFICIENT_SLEEP_MINUTES).length,
    recovery: days.filter(({ advice }) => advice === 'trainHard').length,
    activity: days.filter(({ date, steps }) => date < today && steps >= stepGoal).length,
});

/**
 * For an unfinished week, every earlier week is limited to the same weekdays. Today's night counts,
 * today's steps and meals do not, and today counts for workouts once it has one.
 *
 * @param {object} history
 * @param {{plannedCount: number, eatenCount: number}[]} history.mealCounts One per trend week.
 */
export const buildWeeklyReview = (history, { weekStart, today, stepGoal }) => {
    const { dailySummaries, workoutLogs, plannedWorkoutCount, mealCounts, weightEntries } = history;
    const weekStarts = listTrendWeekStarts(weekStart);
    const finishedDayCount = countFinishedDays(weekStart, today);
    const workoutDayCount =
        finishedDayCount + Number(workoutLogs.some((log) => log.date === today));

    const summarizeFirstDays = (start, dayCount) =>
        summarizeWeek({
            dailySummaries: filterFirstDays(dailySummaries, start, dayCount),
            workoutLogs: filterFirstDays(workoutLogs, start, workoutDayCount),
        });
    const summaries = weekStarts.map((start) => ({
        weekStart: start,
        ...summarizeFirstDays(start, finishedDayCount + 1),
        activity: summarizeFirstDays(start, finishedDayCount).activity,
    }));
    const mealPercentages = mealCounts.map(({ eatenCount, plannedCount }) =>
        plannedCount > 0 ? Math.round((100 * eatenCount) / plannedCount) : null,
    );
    const trendWeightsKg = weekStarts.map(
        (start) => filterFirstDays(weightEntries, start, DAYS_PER_WEEK).at(-1)?.trendKg ?? null,
    );

    return {
        weekStart,
        isFinished: finishedDayCount === DAYS_PER_WEEK,
        stepGoal,
        summaries,
        goalDayCounts: countGoalDays(filterFirstDays(dailySummaries, weekStart, DAYS_PER_WEEK), {
            today,
            stepGoal,
        }),
        workouts: {
            ...createSeries(summaries.map(({ workouts }) => workouts.workoutCount)),
            plannedCount: plannedWorkoutCount,
        },
        meals: { ...createSeries(mealPercentages), ...mealCounts.at(-1) },
        weight: createSeries(trendWeightsKg),
    };
};
