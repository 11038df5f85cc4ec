import { listDailySummaries } from '../database/dailySummaries';
import { listWorkoutLogs } from '../database/workoutLogs';
import { getWeekEnd, summarizeWeek } from '../domain/weeklySummary';

export const loadWeeklySummary = async ({ database }, weekStart) => {
    const weekEnd = getWeekEnd(weekStart);
    const [dailySummaries, workoutLogs] = await Promise.all([
        listDailySummaries(database, weekStart, weekEnd),
        listWorkoutLogs(database, weekStart, weekEnd),
    ]);
    return summarizeWeek({ dailySummaries, workoutLogs });
};
