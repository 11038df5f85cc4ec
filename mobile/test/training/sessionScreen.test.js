import { screen } from '@testing-library/react-native';

import SetRow from '../../components/training/SetRow';
import TimerBar from '../../components/training/TimerBar';
import WorkoutSessionScreen from '../../screens/member/WorkoutSessionScreen';
import { getWorkoutDraft } from '../../src/database/workoutDraft';
import { countDoneSets, listSets } from '../../src/domain/training/draft';
import { SECOND_MS } from '../../src/utils/dates';
import { restartApp } from '../support/context';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { PLANK, createEnrolledContext, fillDisk, saveSquatLog } from './fixtures';

const openSession = async (programmeFields) => {
    const context = await createEnrolledContext(programmeFields);
    await saveSquatLog(context);
    await renderApp(context.adapters);
    await pressControl('Start workout');
    await screen.findByRole('button', { name: 'Finish' });
    return context;
};

const completeSet = (number) => pressControl(`Set ${number} done`, 'checkbox');

const submitWorkout = async () => {
    await pressControl('Finish');
    await pressControl('7', 'radio');
    await pressControl('Save workout');
};

/** Returns the screen's elements that got a new props object, as each render's output does. */
const listRenderedElements = async (action) => {
    const listElements = () => screen.UNSAFE_getByType(WorkoutSessionScreen).findAll(() => true);
    const previousProps = new Set(listElements().map(({ props }) => props));
    await action();
    return listElements().filter(({ props }) => !previousProps.has(props));
};

const countElementsOutside = (elements, container) => {
    const descendants = new Set(container.findAll(() => true));
    return elements.filter((element) => !descendants.has(element)).length;
};

test('a proposed load is explained, logged in one tap and shown as a record', async () => {
    await openSession();
    expect(screen.getByText('Up 2.5 kg: you hit every rep at RPE 8')).toBeOnTheScreen();

    await completeSet(1);
    await submitWorkout();

    expect(await screen.findByText('Was 60 kg × 8')).toBeOnTheScreen();
    expect(screen.getAllByText('62.5 kg × 8')).toHaveLength(2);
});

test('typing in a set renders only its row', async () => {
    await openSession();

    const elements = await listRenderedElements(() => enterText('Set 2 weight', '65'));

    expect(elements.length).toBeGreaterThan(0);
    expect(countElementsOutside(elements, screen.UNSAFE_getAllByType(SetRow)[1])).toBe(0);
});

test('the ticking clocks render nothing but themselves', async () => {
    const { adapters } = await openSession();
    await completeSet(1);

    const elements = await listRenderedElements(async () => {
        adapters.clock.advanceTime(5 * SECOND_MS);
        await screen.findByText('0:05');
        await screen.findByText('1:55');
    });

    expect(elements.length).toBeGreaterThan(0);
    expect(countElementsOutside(elements, screen.UNSAFE_getByType(TimerBar))).toBe(0);
});

test('a restart keeps the sets, the typed text and the rest timer', async () => {
    const context = await openSession();
    await completeSet(1);
    await enterText('Set 2 weight', '63,');
    screen.unmount();
    context.adapters.clock.advanceTime(36 * SECOND_MS);

    await renderApp(restartApp(context));
    await pressControl('Resume workout');

    expect(await screen.findByRole('checkbox', { name: 'Set 1 done' })).toBeChecked();
    expect(screen.getByLabelText('Set 2 weight')).toHaveDisplayValue('63,');
    expect(screen.getByText('1:24')).toBeOnTheScreen();
});

test('an impossible number shows an inline error and blocks only its own set', async () => {
    await openSession();
    await completeSet(1);

    await enterText('Set 2 weight', '6250');
    await completeSet(2);

    expect(screen.getByText('Enter a weight between 0 and 600 kg')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Set 1 done' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Set 2 done' })).not.toBeChecked();
});

test('Finish opens the exercise whose completed set has become invalid', async () => {
    await openSession();
    await completeSet(1);
    await enterText('Set 1 reps', '0');
    await pressControl(/^Plank/);

    await pressControl('Finish');

    expect(screen.getByText('Check the highlighted number in Back squat.')).toBeOnTheScreen();
    expect(screen.getByText('Enter whole reps between 1 and 1,000')).toBeOnTheScreen();
});

describe('with a full disk', () => {
    const countStoredSets = async ({ database }) =>
        countDoneSets(listSets(await getWorkoutDraft(database)));

    test('a failed save is shown, keeps the earlier sets, and Retry stores the rest', async () => {
        const context = await openSession();
        await completeSet(1);
        const freeDisk = fillDisk(context);

        await completeSet(2);
        await completeSet(3);
        expect(screen.getByText(/Your phone may be full/)).toBeOnTheScreen();
        expect(await countStoredSets(context)).toBe(1);

        freeDisk();
        await pressControl('Retry');
        expect(screen.queryByText(/Your phone may be full/)).toBeNull();
        expect(await countStoredSets(context)).toBe(3);
        expect(context.adapters.crashReporter.errors.splice(0)).toHaveLength(1);
    });

    test('a failed Finish is shown, and keeps the effort for the next attempt', async () => {
        const context = await openSession();
        await completeSet(1);
        const freeDisk = fillDisk(context);

        await submitWorkout();
        expect(await screen.findByText(/That couldn't be saved/)).toBeOnTheScreen();

        freeDisk();
        await pressControl('Finish');
        await pressControl('Save workout');
        expect(await screen.findByText('Workout saved')).toBeOnTheScreen();
        expect(context.adapters.crashReporter.errors.splice(0)).toHaveLength(1);
    });
});

test('an added set copies the one before it', async () => {
    await openSession();
    await enterText('Set 3 weight', '70');

    await pressControl('Add set');

    expect(screen.getByLabelText('Set 4 weight')).toHaveDisplayValue('70');
});

test('Remove set spares a completed set', async () => {
    await openSession();
    await completeSet(3);

    await pressControl('Remove set');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    expect(screen.getByRole('checkbox', { name: 'Set 2 done' })).toBeChecked();
});

test('a swap keeps completed sets and hands the rest to the substitute', async () => {
    await openSession();
    await completeSet(1);

    await pressControl('Options for Back squat');
    await pressControl('Swap exercise');
    await pressControl(/^Leg press/);

    expect(await screen.findByText('2 × 8 · rest 2:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Back squat/ })).toHaveTextContent(/1 of 1 set done/);
});

test('removing an exercise can be undone', async () => {
    await openSession();
    await completeSet(1);
    await pressControl('Options for Back squat');
    await pressControl('Remove exercise');
    await screen.findByRole('button', { name: 'About Plank' });

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /Back squat/ })).toHaveTextContent(
        /1 of 3 sets done/,
    );
});

test('undoing a removal keeps a set that was added since', async () => {
    await openSession();
    await pressControl('Options for Back squat');
    await pressControl('Remove exercise');
    await screen.findByRole('button', { name: 'About Plank' });
    await pressControl('Add set');
    await completeSet(3);

    await pressControl('Undo');

    expect(screen.getByRole('checkbox', { name: 'Set 3 done' })).toBeChecked();
});

test('removing a completed set can be undone', async () => {
    await openSession({ exercises: [PLANK] });
    await completeSet(1);
    await completeSet(2);
    await pressControl('Remove set');

    await pressControl('Undo');

    expect(screen.getByRole('checkbox', { name: 'Set 2 done' })).toBeChecked();
});

test('switching to pounds and back leaves the weight unchanged', async () => {
    await openSession();

    await pressControl('lb', 'radio');
    expect(screen.getByLabelText('Set 1 weight')).toHaveDisplayValue('137.8');

    await pressControl('kg', 'radio');
    expect(screen.getByLabelText('Set 1 weight')).toHaveDisplayValue('62.5');
});

test('an exercise that the library lacks can be logged', async () => {
    await openSession({
        exercises: [{ ...PLANK, exerciseId: 'sled-push', name: 'Sled push', reps: null }],
    });
    await enterText('Set 1 weight', '40');

    await completeSet(1);
    await submitWorkout();

    expect(await screen.findByText('40 kg × 45 s')).toBeOnTheScreen();
});
