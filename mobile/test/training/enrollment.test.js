import {
    getActiveEnrollment,
    getEnrollment,
    listActiveEnrollments,
    upsertEnrollments,
} from '../../src/database/enrollments';
import { runTransaction } from '../../src/database/sql';
import { countRows } from '../../src/database/tableScan';
import { createEnrollment } from '../../src/domain/training/enrollment';
import {
    abandonProgramme,
    pauseExtraEnrollments,
    pauseProgramme,
    resumeProgramme,
    skipWorkout,
    startProgramme,
} from '../../src/services/training/enrollments';
import { countPlannedWorkouts, listTrainingDates } from '../../src/services/training/schedule';
import { addDays } from '../../src/utils/dates';
import {
    advanceDays,
    createEnrolledContext,
    createProgramme,
    finishAllSets,
    logPlannedWorkout,
    openPlannedWorkout,
} from './fixtures';

const MONDAY = '2027-01-04';
const TRANSITIONS = {
    pause: pauseProgramme,
    resume: resumeProgramme,
    abandon: abandonProgramme,
    skip: skipWorkout,
};

const enrollOnMonday = async (programmeFields) => {
    const context = await createEnrolledContext(programmeFields, {
        isoTime: `${MONDAY}T09:00:00Z`,
    });
    const { id } = await getActiveEnrollment(context.database);
    return { context, id, loadEnrollment: () => getEnrollment(context.database, id) };
};

const enrollInState = async (state) => {
    const fixture = await enrollOnMonday();
    const enrollment = { ...(await fixture.loadEnrollment()), state };
    await runTransaction(fixture.context.database, (transaction) =>
        upsertEnrollments(transaction, [enrollment]),
    );
    return fixture;
};

describe('transitions', () => {
    test.each([
        ['pause', 'active', 'paused'],
        ['abandon', 'active', 'abandoned'],
        ['skip', 'active', 'active'],
        ['resume', 'paused', 'active'],
        ['abandon', 'paused', 'abandoned'],
    ])('%s takes %s to %s', async (transition, state, expectedState) => {
        const { context, id, loadEnrollment } = await enrollInState(state);

        await TRANSITIONS[transition](context, id);

        expect(await loadEnrollment()).toMatchObject({ state: expectedState });
    });

    test.each([
        ['resume', 'active'],
        ['pause', 'paused'],
        ['skip', 'paused'],
        ...Object.keys(TRANSITIONS).flatMap((transition) => [
            [transition, 'completed'],
            [transition, 'abandoned'],
        ]),
    ])('%s is rejected when %s', async (transition, state) => {
        const { context, id } = await enrollInState(state);

        await expect(TRANSITIONS[transition](context, id)).rejects.toMatchObject({
            code: 'invalid_enrollment_state',
        });
    });

    test('starting makes the earliest day due, in whatever order the days are listed', async () => {
        const { loadEnrollment } = await enrollOnMonday({ dayIndexes: [4, 1, 3] });

        expect(await loadEnrollment()).toMatchObject({
            state: 'active',
            currentDay: 1,
            dueOn: '2027-01-05',
        });
    });

    test('starting the active programme again creates no second enrollment', async () => {
        const { context } = await enrollOnMonday();

        await startProgramme(context, createProgramme());

        expect(await countRows(context.database, 'enrollments')).toBe(1);
    });

    test('starting a second programme pauses the first', async () => {
        const { context, loadEnrollment } = await enrollOnMonday();

        await startProgramme(context, createProgramme({ id: 'second' }));

        expect(await loadEnrollment()).toMatchObject({ state: 'paused' });
    });

    test('resuming keeps currentDay and pauses the other programme', async () => {
        const { context, id } = await enrollOnMonday();
        await logPlannedWorkout(context);
        await startProgramme(context, createProgramme({ id: 'second' }));
        advanceDays(context, 30);

        await resumeProgramme(context, id);

        expect(await listActiveEnrollments(context.database)).toMatchObject([
            { id, currentDay: 2 },
        ]);
    });

    test.each([
        ['finishing', (context) => logPlannedWorkout(context)],
        ['skipping', skipWorkout],
    ])('%s the last workout completes the programme', async (_name, endWorkout) => {
        const { context, id, loadEnrollment } = await enrollOnMonday({ dayIndexes: [0] });

        await endWorkout(context, id);

        expect(await loadEnrollment()).toMatchObject({ state: 'completed' });
    });

    test.each([
        ['pause', { state: 'paused', currentDay: 2 }],
        ['abandon', { state: 'abandoned', currentDay: 0 }],
        ['skip', { state: 'active', currentDay: 2 }],
    ])('a workout that was open during %s is still logged', async (transition, expectedFields) => {
        const { context, id, loadEnrollment } = await enrollOnMonday();
        await openPlannedWorkout(context);
        await TRANSITIONS[transition](context, id);

        await finishAllSets(context);

        expect(await countRows(context.database, 'workout_logs')).toBe(1);
        expect(await loadEnrollment()).toMatchObject(expectedFields);
    });

    test('after a merge, only the most recently changed enrollment stays active', async () => {
        const { context, id } = await enrollOnMonday();

        await runTransaction(context.database, async (transaction) => {
            await upsertEnrollments(transaction, [
                createEnrollment('restored', createProgramme(), '2026-12-01'),
            ]);
            await pauseExtraEnrollments(transaction, MONDAY);
        });

        expect(await listActiveEnrollments(context.database)).toMatchObject([{ id }]);
        expect(await getEnrollment(context.database, 'restored')).toMatchObject({
            state: 'paused',
        });
    });
});

describe('training dates', () => {
    const listWeekDates = (context) => listTrainingDates(context, MONDAY, addDays(MONDAY, 6));

    test('include logged and projected workouts', async () => {
        const { context } = await enrollOnMonday();
        await logPlannedWorkout(context);
        advanceDays(context, 1);

        expect(await listWeekDates(context)).toEqual([MONDAY, '2027-01-06', '2027-01-08']);
    });

    test('move with a missed workout', async () => {
        const { context } = await enrollOnMonday();
        advanceDays(context, 1);

        expect(await listWeekDates(context)).toEqual(['2027-01-05', '2027-01-07', '2027-01-09']);
    });

    test('stay when a workout is skipped ahead of its date', async () => {
        const { context, id } = await enrollOnMonday();
        await logPlannedWorkout(context);

        await skipWorkout(context, id);

        expect(await listWeekDates(context)).toEqual([MONDAY, '2027-01-08']);
    });
});

describe('planned workouts of the weeks before, of and after the start', () => {
    const countByWeek = (context) =>
        Promise.all(
            [-7, 0, 7].map((offset) => countPlannedWorkouts(context, addDays(MONDAY, offset))),
        );

    test('include missed workouts', async () => {
        const { context } = await enrollOnMonday();
        advanceDays(context, 20);

        expect(await countByWeek(context)).toEqual([0, 3, 3]);
    });

    test('end with the programme', async () => {
        const { context } = await enrollOnMonday({ dayIndexes: [0, 2] });
        await logPlannedWorkout(context);
        advanceDays(context, 1);
        await logPlannedWorkout(context);

        expect(await countByWeek(context)).toEqual([0, 2, 0]);
    });

    test('exclude the dates of a pause', async () => {
        const { context, id } = await enrollOnMonday();
        await logPlannedWorkout(context);
        await pauseProgramme(context, id);
        advanceDays(context, 11);
        await resumeProgramme(context, id);

        expect(await countByWeek(context)).toEqual([0, 1, 2]);
    });

    test('count a workout once when it is due before and after a pause', async () => {
        const { context, id } = await enrollOnMonday();
        advanceDays(context, 1);
        await pauseProgramme(context, id);
        await resumeProgramme(context, id);

        expect(await countByWeek(context)).toEqual([0, 3, 3]);
    });
});
