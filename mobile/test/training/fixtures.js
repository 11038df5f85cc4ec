import { v4 as createUuid } from 'uuid';

import { listSets } from '../../src/domain/training/draft';
import { markAllSetsDone } from '../../src/domain/training/draftEdits';
import { startProgramme } from '../../src/services/training/enrollments';
import { saveLog } from '../../src/services/training/history';
import {
    finishWorkout,
    openWorkout,
    startPlannedWorkout,
    updateWorkout,
} from '../../src/services/training/workoutSession';
import { getWorkoutStore } from '../../src/stores/workoutStore';
import { DAY_MS, addDays } from '../../src/utils/dates';
import { TODAY, createMemberContext } from '../support/context';
import { flushPromises } from '../support/timers';

export const SQUAT = {
    exerciseId: 'back-squat',
    name: 'Back squat',
    sets: 3,
    reps: 8,
    restSec: 120,
};
export const PLANK = { exerciseId: 'plank', name: 'Plank', sets: 2, seconds: 45, restSec: 30 };

export const createProgramme = ({
    dayIndexes = [0, 2, 4, 7, 9, 11],
    exercises = [SQUAT, PLANK],
    ...fields
} = {}) => ({
    id: 'squat-block',
    title: 'Squat block',
    goal: 'build_strength',
    weeks: 2,
    days: dayIndexes.map((dayIndex) => ({ dayIndex, title: `Workout ${dayIndex}`, exercises })),
    ...fields,
});

/** A member whose first workout is due today. */
export const createEnrolledContext = async (programmeFields, contextOptions) => {
    const context = await createMemberContext(contextOptions);
    await startProgramme(context, createProgramme(programmeFields));
    return context;
};

export const advanceDays = ({ adapters }, dayCount) =>
    adapters.clock.advanceTime(dayCount * DAY_MS);

export const getDraft = (context) => getWorkoutStore(context).getState().draft;

export const listDraftSets = (context) => listSets(getDraft(context));

export const openPlannedWorkout = async (context, options) => {
    await startPlannedWorkout(context, options);
    await openWorkout(context);
};

/** Applies `editSet(draft, setId, now)` to the set at `setIndex` of the open workout. */
export const updateSetAt = (context, setIndex, editSet) =>
    updateWorkout(context, (draft, now) => editSet(draft, listSets(draft)[setIndex].id, now));

export const finishAllSets = async (context) => {
    await updateWorkout(context, markAllSetsDone);
    return finishWorkout(context, { rpe: 7, durationMin: 40 });
};

export const logPlannedWorkout = async (context, options) => {
    await openPlannedWorkout(context, options);
    return finishAllSets(context);
};

/** Saves a workout of `SQUAT` with one set per item of `reps`, and returns it. */
export const saveSquatLog = async (
    context,
    { daysAgo = 2, weightKg = 60, reps = [8, 8, 8], ...fields } = {},
) => {
    const date = addDays(TODAY, -daysAgo);
    const sets = reps.map((count) => ({ id: createUuid(), reps: count, seconds: null, weightKg }));
    const log = {
        id: createUuid(),
        title: 'Leg day',
        date,
        finishedAt: Date.parse(date),
        rpe: 8,
        durationMin: 45,
        exercises: [
            {
                exerciseId: SQUAT.exerciseId,
                name: SQUAT.name,
                targetSets: SQUAT.sets,
                targetReps: SQUAT.reps,
                sets,
            },
        ],
        ...fields,
    };
    await saveLog(context, log);
    return log;
};

export const listScheduledNotices = async ({ adapters }, expectedKind) => {
    await flushPromises();
    return adapters.notifications.listScheduled().filter(({ kind }) => kind === expectedKind);
};

/** Makes every transaction fail at its commit. Returns the function that frees the disk. */
export const fillDisk = ({ database }) => {
    const { transaction } = database;
    const spy = jest.spyOn(database, 'transaction').mockImplementation((operation) =>
        transaction(async (executor) => {
            await operation(executor);
            throw new Error('database or disk is full');
        }),
    );
    return () => spy.mockRestore();
};
