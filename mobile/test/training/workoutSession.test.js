import { getActiveEnrollment } from '../../src/database/enrollments';
import { countRows } from '../../src/database/tableScan';
import { getWorkoutDraft } from '../../src/database/workoutDraft';
import { getWorkoutLog } from '../../src/database/workoutLogs';
import { suggestDurationMin } from '../../src/domain/training/draft';
import { markAllSetsDone } from '../../src/domain/training/draftEdits';
import {
    advanceTimer,
    clearTimer,
    completeSet,
    endSetEarly,
    extendRest,
    skipRest,
    startSetTimer,
} from '../../src/domain/training/timer';
import {
    discardWorkout,
    finishWorkout,
    saveWorkout,
    startEmptyWorkout,
    updateWorkout,
} from '../../src/services/training/workoutSession';
import { SECOND_MS } from '../../src/utils/dates';
import { TODAY } from '../support/context';
import {
    PLANK,
    SQUAT,
    advanceDays,
    createEnrolledContext,
    finishAllSets,
    getDraft,
    listDraftSets,
    listScheduledNotices,
    openPlannedWorkout,
    updateSetAt,
} from './fixtures';

const EFFORT = { rpe: 7, durationMin: 40 };
const INTERVALS = {
    exerciseId: 'run-walk',
    name: 'Run and walk',
    sets: 3,
    seconds: 60,
    restSec: 90,
};

const createOpenWorkout = async (exercises) => {
    const context = await createEnrolledContext({ exercises });
    await openPlannedWorkout(context);
    return context;
};

const advanceSeconds = ({ adapters }, seconds) => adapters.clock.advanceTime(seconds * SECOND_MS);

const listNoticeDelays = async (context) =>
    (await listScheduledNotices(context, 'restTimer'))
        .map(({ timestamp }) => (timestamp - context.adapters.clock.getTime()) / SECOND_MS)
        .filter((seconds) => seconds > 0);

describe('finishing', () => {
    test('logs only the completed sets', async () => {
        const context = await createOpenWorkout();
        await updateSetAt(context, 0, completeSet);

        const { logId } = await finishWorkout(context, EFFORT);

        expect(await getWorkoutLog(context.database, logId)).toMatchObject({
            ...EFFORT,
            exercises: [{ exerciseId: 'back-squat', sets: [{ reps: 8 }] }],
        });
    });

    test('twice logs once and advances the programme once', async () => {
        const context = await createOpenWorkout();

        await Promise.all([finishAllSets(context), finishAllSets(context)]);

        expect(await countRows(context.database, 'workout_sets')).toBe(5);
        expect(await getActiveEnrollment(context.database)).toMatchObject({ currentDay: 2 });
    });

    test('is not undone by a late save', async () => {
        const context = await createOpenWorkout();
        await finishAllSets(context);

        await saveWorkout(context);

        expect(await getWorkoutDraft(context.database)).toBeNull();
    });

    test('the next day keeps the date and duration of the training', async () => {
        const context = await createOpenWorkout();
        advanceSeconds(context, 1800);
        await updateSetAt(context, 0, completeSet);
        advanceDays(context, 1);

        const durationMin = suggestDurationMin(getDraft(context), context.adapters.clock.getTime());
        const { logId } = await finishWorkout(context, { rpe: 7, durationMin });

        expect(await getWorkoutLog(context.database, logId)).toMatchObject({
            date: TODAY,
            durationMin: 30,
        });
    });

    test.each([0, 11, null])('with RPE %s is rejected', async (rpe) => {
        const context = await createOpenWorkout();
        await updateSetAt(context, 0, completeSet);

        await expect(finishWorkout(context, { ...EFFORT, rpe })).rejects.toMatchObject({
            code: 'invalid_rpe',
        });
    });

    test('when SQLite runs out of pages changes nothing', async () => {
        const context = await createOpenWorkout([
            { ...SQUAT, sets: 50 },
            { ...PLANK, sets: 50 },
        ]);
        const { adapters, database } = context;
        await updateWorkout(context, markAllSetsDone);
        // VACUUM drops the free pages, and SQLite raises the limit to the file's current size.
        await database.execute('VACUUM');
        await database.execute('PRAGMA max_page_count = 1');

        await expect(finishWorkout(context, EFFORT)).rejects.toMatchObject({
            code: 'write_failed',
        });

        expect(adapters.crashReporter.errors.splice(0)).toHaveLength(1);
        expect(await getWorkoutDraft(database)).toEqual(getDraft(context));
        expect(await countRows(database, 'workout_logs')).toBe(0);
        expect(await getActiveEnrollment(database)).toMatchObject({ currentDay: 0 });
    });
});

test('starting a workout never replaces the one in progress', async () => {
    const context = await createOpenWorkout();

    await startEmptyWorkout(context);

    expect(await getWorkoutDraft(context.database)).toMatchObject({ title: 'Workout 0' });
});

describe('the rest notice', () => {
    test.each([
        ['is scheduled by a completed set', () => {}, [120]],
        ['moves with an extension', (context) => updateWorkout(context, extendRest), [135]],
        ['is cancelled by Skip', (context) => updateWorkout(context, skipRest), []],
        ['is cancelled by Finish', finishAllSets, []],
        ['is cancelled by Discard', discardWorkout, []],
    ])('%s', async (_name, runAction, expectedDelays) => {
        const context = await createOpenWorkout();
        await updateSetAt(context, 0, completeSet);

        await runAction(context);

        expect(await listNoticeDelays(context)).toEqual(expectedDelays);
    });

    test('does not follow the last set', async () => {
        const context = await createOpenWorkout([{ ...SQUAT, sets: 1 }]);

        await updateSetAt(context, 0, completeSet);

        expect(await listNoticeDelays(context)).toEqual([]);
    });
});

describe('a set timer', () => {
    const startFirstTimer = async (exercise) => {
        const context = await createOpenWorkout([exercise]);
        await updateSetAt(context, 0, startSetTimer);
        return context;
    };

    test('completes a hold and leaves the next one for the member to start', async () => {
        const context = await startFirstTimer(PLANK);
        advanceSeconds(context, 600);

        await updateWorkout(context, advanceTimer);

        expect(listDraftSets(context)).toMatchObject([{ isDone: true }, { isDone: false }]);
        expect(getDraft(context).timer).toBeNull();
    });

    test('logs the time held when it is ended early', async () => {
        const context = await startFirstTimer(PLANK);
        advanceSeconds(context, 32);

        await updateWorkout(context, endSetEarly);

        expect(listDraftSets(context)[0]).toMatchObject({ isDone: true, amountText: '32' });
    });

    test('keeps running when another set is completed', async () => {
        const context = await startFirstTimer(PLANK);
        const { timer } = getDraft(context);

        await updateSetAt(context, 1, completeSet);

        expect(getDraft(context).timer).toEqual(timer);
    });

    test('schedules a notice for every phase of intervals', async () => {
        expect(await listNoticeDelays(await startFirstTimer(INTERVALS))).toEqual([
            60, 150, 210, 300, 360,
        ]);
    });

    test('catches up with the intervals that passed behind the lock screen', async () => {
        const context = await startFirstTimer(INTERVALS);
        advanceSeconds(context, 310);

        await updateWorkout(context, advanceTimer);

        expect(listDraftSets(context).map(({ isDone }) => isDone)).toEqual([true, true, false]);
        expect(getDraft(context).timer).toMatchObject({
            phase: 'work',
            endsAt: context.adapters.clock.getTime() + 50 * SECOND_MS,
        });
    });

    test('leaves no notice behind when intervals are cancelled midway', async () => {
        const context = await startFirstTimer(INTERVALS);
        advanceSeconds(context, 160);

        await updateWorkout(context, clearTimer);

        expect(await listNoticeDelays(context)).toEqual([]);
    });
});
