import {
    getActiveEnrollment,
    listEnrollmentsBetween,
    listPausedEnrollments,
} from '../../database/enrollments';
import { getWorkoutDraft } from '../../database/workoutDraft';
import { listWorkoutLogs } from '../../database/workoutLogs';
import { countWeekWorkouts, projectWorkouts } from '../../domain/training/enrollment';
import { DAYS_PER_WEEK } from '../../domain/training/programme';
import { addDays, getToday } from '../../utils/dates';
import { computeSum } from '../../utils/math';

export const loadTrainingOverview = async ({ database }, today) => {
    const [enrollment, pausedEnrollments, draft, todayLogs] = await Promise.all([
        getActiveEnrollment(database),
        listPausedEnrollments(database),
        getWorkoutDraft(database),
        listWorkoutLogs(database, today, today),
    ]);
    return { enrollment, pausedEnrollments, draft, todayLog: todayLogs.at(-1) ?? null };
};

/** The sorted dates from `firstDate` to `lastDate` with a logged or a projected workout. */
export const listTrainingDates = async ({ adapters, database }, firstDate, lastDate) => {
    const [logs, enrollment] = await Promise.all([
        listWorkoutLogs(database, firstDate, lastDate),
        getActiveEnrollment(database),
    ]);
    const workouts = enrollment ? projectWorkouts(enrollment, getToday(adapters.clock)) : [];
    const dates = new Set([...logs, ...workouts].map(({ date }) => date));
    return [...dates].filter((date) => date >= firstDate && date <= lastDate).sort();
};

export const countPlannedWorkouts = async ({ database }, weekStart) => {
    const lastDate = addDays(weekStart, DAYS_PER_WEEK - 1);
    const enrollments = await listEnrollmentsBetween(database, weekStart, lastDate);
    return computeSum(enrollments.map((enrollment) => countWeekWorkouts(enrollment, weekStart)));
};
