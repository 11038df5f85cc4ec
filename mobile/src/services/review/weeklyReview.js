import { listDailySummaries } from '../../database/dailySummaries';
import { getFirstHistoryDate } from '../../database/historyRange';
import { countMealsFollowed } from '../../database/mealPlans';
import { listWorkoutLogs } from '../../database/workoutLogs';
import { FINDINGS_WINDOW_DAYS, assessFindings } from '../../domain/review/findings';
import {
    buildWeeklyReview,
    countFinishedDays,
    listTrendWeekStarts,
} from '../../domain/review/weeklyReview';
import { getWeekEnd } from '../../domain/weeklySummary';
import { addDays, getWeekStart } from '../../utils/dates';
import { countPlannedWorkouts } from '../training/schedule';
import { loadWeightTrend } from './weight';

const loadDays = async ({ database }, firstDate, lastDate) => {
    const [dailySummaries, workoutLogs] = await Promise.all([
        listDailySummaries(database, firstDate, lastDate),
        listWorkoutLogs(database, firstDate, lastDate),
    ]);
    return { dailySummaries, workoutLogs };
};

export const loadWeeklyReview = async (context, { weekStart, today, stepGoal }) => {
    const { database } = context;
    const weekStarts = listTrendWeekStarts(weekStart);
    const weekEnd = getWeekEnd(weekStart);
    const lastMealDayIndex = countFinishedDays(weekStart, today) - 1;
    const [firstDate, days, weightEntries, plannedWorkoutCount, ...mealCounts] = await Promise.all([
        getFirstHistoryDate(database),
        loadDays(context, weekStarts[0], weekEnd),
        loadWeightTrend(context, weekStarts[0], weekEnd),
        countPlannedWorkouts(context, weekStart),
        ...weekStarts.map((start) =>
            countMealsFollowed(database, start, addDays(start, lastMealDayIndex)),
        ),
    ]);
    return {
        ...buildWeeklyReview(
            { ...days, weightEntries, plannedWorkoutCount, mealCounts },
            { weekStart, today, stepGoal },
        ),
        firstWeekStart: getWeekStart(firstDate ?? today),
    };
};

export const loadFindings = async (context, today) =>
    assessFindings(await loadDays(context, addDays(today, 1 - FINDINGS_WINDOW_DAYS), today));
