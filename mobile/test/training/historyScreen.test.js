import { screen, waitFor } from '@testing-library/react-native';

import { getActiveEnrollment } from '../../src/database/enrollments';
import { countRows } from '../../src/database/tableScan';
import { getWorkoutLog } from '../../src/database/workoutLogs';
import { enterText, pressControl } from '../support/renderApp';
import { createEnrolledContext, saveSquatLog } from './fixtures';
import { openTrainTab } from './openTrainTab';

let context;
let log;

beforeEach(async () => {
    context = await createEnrolledContext();
    await saveSquatLog(context, { daysAgo: 5, weightKg: 55, title: 'First squats' });
    log = await saveSquatLog(context);
    await openTrainTab(context);
    await pressControl('History');
});

test('a calendar day lists only its own workouts', async () => {
    await pressControl('Sunday 3 January, First squats');

    expect(screen.getByText('First squats')).toBeOnTheScreen();
    expect(screen.queryByText('Leg day')).toBeNull();
});

test("a log's exercise opens its chart", async () => {
    await pressControl(/^Leg day/);

    await pressControl(/^Back squat/);

    expect(
        await screen.findByLabelText(
            'Heaviest set (kg), from Sun 3 Jan · 55 kg × 8 to Wed 6 Jan · 60 kg × 8',
        ),
    ).toBeOnTheScreen();
});

describe('with an edited set', () => {
    beforeEach(async () => {
        await pressControl(/^Leg day/);
        await pressControl('Edit');
        await enterText('Set 3 reps', '6');
    });

    test('Save changes that set and nothing else', async () => {
        await pressControl('Save');

        expect(await screen.findByText('60 kg × 6')).toBeOnTheScreen();
        log.exercises[0].sets[2].reps = 6;
        expect(await getWorkoutLog(context.database, log.id)).toMatchObject(log);
    });

    test('Back asks before discarding it', async () => {
        await pressControl('Back');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
});

test('a past workout offers no swap, which would log a set that was not done', async () => {
    await pressControl(/^Leg day/);
    await pressControl('Edit');

    await pressControl('Options for Back squat');

    expect(screen.getByText('Remove exercise')).toBeOnTheScreen();
    expect(screen.queryByText('Swap exercise')).toBeNull();
});

test('a deleted log loses its sets, and Undo restores them', async () => {
    await pressControl(/^Leg day/);
    await pressControl('Delete workout');
    await pressControl('Delete');
    await screen.findByText('Workout deleted');
    expect(await countRows(context.database, 'workout_sets')).toBe(3);

    await pressControl('Undo');

    await waitFor(async () =>
        expect(await getWorkoutLog(context.database, log.id)).toMatchObject(log),
    );
});

test('a workout added on a past date is listed and leaves the programme alone', async () => {
    await pressControl('Thursday 7 January');
    await pressControl('Add a workout on 7 Jan');
    await pressControl('Add exercise');
    await pressControl(/^Calf raise/);
    await enterText('Set 1 reps', '20');
    await pressControl('4', 'radio');
    await enterText('Duration', '12');

    await pressControl('Save');

    expect(await screen.findByText('Thu 7 Jan · 12 min · RPE 4')).toBeOnTheScreen();
    expect(await getActiveEnrollment(context.database)).toMatchObject({ currentDay: 0 });
});
