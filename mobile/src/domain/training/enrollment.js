import { addDays } from '../../utils/dates';
import { AppError } from '../../utils/errors';
import { DAYS_PER_WEEK, findDay, sortDays } from './programme';

/**
 * @typedef {object} Enrollment
 * @property {import('./programme').Programme} programme Its own copy, with sorted days.
 * @property {'active' | 'paused' | 'completed' | 'abandoned'} state
 * @property {number} currentDay The `dayIndex` of the next workout.
 * @property {string} dueOn The first date on which that workout is due.
 * @property {{dayIndex: number, date: string, status: 'done' | 'skipped'}[]} outcomes
 * @property {{firstDate: string, endDate: ?string}[]} activePeriods `endDate` is excluded.
 */

const getLaterDate = (firstDate, secondDate) => (firstDate > secondDate ? firstDate : secondDate);

const requireState = ({ state }, expectedStates) => {
    if (!expectedStates.includes(state)) {
        throw new AppError(
            'invalid_enrollment_state',
            `Enrollment state is ${state}, expected ${expectedStates.join(' or ')}`,
        );
    }
};

const getFirstSchedule = ({ days }, startedOn) => ({
    currentDay: days[0].dayIndex,
    dueOn: addDays(startedOn, days[0].dayIndex),
});

/** Keeps the programme's gap between two workouts. Returns undefined after the last one. */
const getScheduleAfter = ({ days }, { dayIndex, date }) => {
    const nextDay = days.find((day) => day.dayIndex > dayIndex);
    return (
        nextDay && {
            currentDay: nextDay.dayIndex,
            dueOn: addDays(date, nextDay.dayIndex - dayIndex),
        }
    );
};

export const createEnrollment = (id, programme, today) => {
    const sortedProgramme = { ...programme, days: sortDays(programme.days) };
    return {
        id,
        programmeId: programme.id,
        programme: sortedProgramme,
        state: 'active',
        startedOn: today,
        updatedOn: today,
        ...getFirstSchedule(sortedProgramme, today),
        outcomes: [],
        activePeriods: [{ firstDate: today, endDate: null }],
    };
};

const stopEnrollment = (enrollment, state, today) => {
    const endDate = enrollment.outcomes.at(-1)?.date === today ? addDays(today, 1) : today;
    const activePeriods = enrollment.activePeriods.map((period) => ({
        ...period,
        endDate: period.endDate ?? endDate,
    }));
    return { ...enrollment, state, updatedOn: today, activePeriods };
};

export const pauseEnrollment = (enrollment, today) => {
    requireState(enrollment, ['active']);
    return stopEnrollment(enrollment, 'paused', today);
};

export const abandonEnrollment = (enrollment, today) => {
    requireState(enrollment, ['active', 'paused']);
    return stopEnrollment(enrollment, 'abandoned', today);
};

export const resumeEnrollment = (enrollment, today) => {
    requireState(enrollment, ['paused']);
    const activePeriods = [...enrollment.activePeriods, { firstDate: today, endDate: null }];
    return { ...enrollment, state: 'active', updatedOn: today, activePeriods };
};

const recordOutcome = (enrollment, { status, date }, today) => {
    const outcome = { dayIndex: enrollment.currentDay, date, status };
    return {
        ...enrollment,
        ...(getScheduleAfter(enrollment.programme, outcome) ?? { state: 'completed' }),
        updatedOn: getLaterDate(enrollment.updatedOn, today),
        outcomes: [...enrollment.outcomes, outcome],
    };
};

/** A workout that began before its programme was paused still counts. */
export const canFinishDay = ({ state, currentDay }, dayIndex) =>
    ['active', 'paused'].includes(state) && currentDay === dayIndex;

export const finishCurrentDay = (enrollment, date) => {
    requireState(enrollment, ['active', 'paused']);
    return recordOutcome(enrollment, { status: 'done', date }, date);
};

/** Skipping ahead of the due date leaves the later workouts on their dates. */
export const skipCurrentDay = (enrollment, today) => {
    requireState(enrollment, ['active']);
    const date = getLaterDate(enrollment.dueOn, today);
    return recordOutcome(enrollment, { status: 'skipped', date }, today);
};

export const rescheduleCurrentDay = (enrollment, today, dueOn) => {
    requireState(enrollment, ['active']);
    return { ...enrollment, updatedOn: today, dueOn };
};

/** Searches the active and the paused enrollments of a training overview. */
export const findOpenEnrollment = ({ enrollment, pausedEnrollments }, programmeId) =>
    [enrollment, ...pausedEnrollments].find((candidate) => candidate?.programmeId === programmeId);

export const getCurrentWorkout = ({ programme, currentDay }) => findDay(programme, currentDay);

/** @returns {'rest' | 'done' | 'skipped' | 'next' | 'upcoming'} */
export const getDayStatus = ({ programme, outcomes, currentDay }, dayIndex) => {
    if (!findDay(programme, dayIndex)) {
        return 'rest';
    }
    const status = outcomes.find((outcome) => outcome.dayIndex === dayIndex)?.status;
    return status ?? (dayIndex === currentDay ? 'next' : 'upcoming');
};

/** The remaining workouts' dates if none is missed from `firstDate` on. */
export const projectWorkouts = ({ programme, currentDay, dueOn }, firstDate) =>
    programme.days
        .filter(({ dayIndex }) => dayIndex >= currentDay)
        .map(({ dayIndex }) => ({
            dayIndex,
            date: addDays(getLaterDate(dueOn, firstDate), dayIndex - currentDay),
        }));

/** The projection as it stood at the start of `date`. */
const projectWorkoutsAsOf = ({ programme, startedOn, outcomes }, date) => {
    const lastOutcome = outcomes.findLast((outcome) => outcome.date < date);
    const schedule = lastOutcome
        ? getScheduleAfter(programme, lastOutcome)
        : getFirstSchedule(programme, startedOn);
    return schedule ? projectWorkouts({ programme, ...schedule }, date) : [];
};

/** Counts the workouts that the week held at its start, on dates when the enrollment was active. */
export const countWeekWorkouts = (enrollment, weekStart) => {
    const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
    const workouts = enrollment.activePeriods.flatMap(({ firstDate, endDate }) =>
        projectWorkoutsAsOf(enrollment, getLaterDate(firstDate, weekStart)).filter(
            ({ date }) => date < nextWeekStart && (endDate === null || date < endDate),
        ),
    );
    return new Set(workouts.map(({ dayIndex }) => dayIndex)).size;
};
