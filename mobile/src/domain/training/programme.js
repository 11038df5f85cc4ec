import { computeSum } from '../../utils/math';

/**
 * The server's programme payload with an `id`. A bundled programme also has `description`,
 * `setting`, `level`, `icon` and `premium`.
 *
 * @typedef {import('../../api/schema').ProgrammePayload & {id: string}} Programme
 */

export const DAYS_PER_WEEK = 7;

/** The limits of the server's programme payload. */
export const SETS_RANGE = { min: 1, max: 50 };
export const MAX_EXERCISE_COUNT = 30;
export const MAX_TITLE_LENGTH = 80;

const SECONDS_PER_REP = 4;
const EXERCISE_SETUP_SECONDS = 60;
const ESTIMATE_STEP_MINUTES = 5;

/** The first week is 1. */
export const getWeekNumber = (dayIndex) => Math.floor(dayIndex / DAYS_PER_WEEK) + 1;

/** The first day of each week is 1. */
export const getDayNumber = (dayIndex) => (dayIndex % DAYS_PER_WEEK) + 1;

/** A payload may list its days in any order. */
export const sortDays = (days) =>
    [...days].sort((first, second) => first.dayIndex - second.dayIndex);

export const listWeekDays = ({ days }, weekNumber) =>
    sortDays(days.filter(({ dayIndex }) => getWeekNumber(dayIndex) === weekNumber));

export const findDay = ({ days }, dayIndex) => days.find((day) => day.dayIndex === dayIndex);

export const isLighterWeek = ({ lighterWeeks = [] }, weekNumber) =>
    lighterWeeks.includes(weekNumber);

export const countWeeklyWorkouts = ({ days, weeks }) => Math.ceil(days.length / weeks);

export const estimateMinutes = ({ exercises }) => {
    const totalSeconds = computeSum(
        exercises.map(
            ({ sets, reps, seconds, restSec }) =>
                EXERCISE_SETUP_SECONDS + sets * ((seconds ?? reps * SECONDS_PER_REP) + restSec),
        ),
    );
    const stepCount = Math.round(totalSeconds / 60 / ESTIMATE_STEP_MINUTES);
    return Math.max(1, stepCount) * ESTIMATE_STEP_MINUTES;
};
