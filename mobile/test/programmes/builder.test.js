import { screen } from '@testing-library/react-native';

import { findProgramme } from '../../dev/sampleData/findProgramme';
import { createDailyProgramme } from '../../dev/sampleData/trainerProgrammes';
import { restartApp } from '../support/context';
import { enterText, pressControl } from '../support/renderApp';
import {
    PLANK,
    PROGRAMME,
    SQUAT,
    listSavedPayloads,
    openProgrammesTab,
    renderTrainerProgrammes,
} from './support';

const addExercise = async (name) => {
    await pressControl('Add exercise');
    await enterText('Search exercises', name);
    await pressControl(new RegExp(`^${name}`));
    await screen.findByLabelText(`Remove ${name}`);
};

const renderBuilder = async (programme = PROGRAMME) => {
    const { context } = await renderTrainerProgrammes([programme]);
    await pressControl(new RegExp(`^${programme.title}`));
    return context;
};

const renderFirstWorkout = async (programme) => {
    const context = await renderBuilder(programme);
    await pressControl(/^Week 1, day 1/);
    return context;
};

const getSavedDays = async (context) => (await listSavedPayloads(context))[0].days;

describe('a new programme', () => {
    let context;

    beforeEach(async () => {
        ({ context } = await renderTrainerProgrammes([]));
        await pressControl('New programme');
    });

    test('is built from blank by planning one week and copying it', async () => {
        await pressControl(/^Start from blank/);
        await enterText('Programme title', 'Base');
        await pressControl('Endurance', 'radio');
        await pressControl('Remove a week');
        await pressControl('Week 1, day 2, Rest day');
        await addExercise('Back squat');
        await enterText('Reps per set', '8');
        await enterText('Rest in seconds', '120');
        await pressControl('Done');
        await pressControl('Options for week 1');
        await pressControl(/^Copy to weeks 2–3/);
        await screen.findByText('Week 1 copied');

        const days = [1, 8, 15].map((dayIndex) => ({
            dayIndex,
            title: 'Workout',
            exercises: [SQUAT],
        }));
        expect(await listSavedPayloads(context)).toEqual([
            { title: 'Base', goal: 'endurance', weeks: 3, lighterWeeks: [], days },
        ]);
    });

    test('adapts a premium bundled programme', async () => {
        await pressControl(/^First 5K/);
        await enterText('Programme title', 'Alex runs');

        expect(await listSavedPayloads(context)).toMatchObject([
            { title: 'Alex runs', days: findProgramme('first-5k').days },
        ]);
    });

    test('is not saved when it is left unedited', async () => {
        await pressControl(/^Start from blank/);
        await pressControl('Back');

        expect(await screen.findByText('Build it once, use it again')).toBeOnTheScreen();
        expect(await listSavedPayloads(context)).toEqual([]);
    });

    test('names what is missing only once Send is pressed', async () => {
        await pressControl(/^Start from blank/);
        await enterText('Programme title', 'Base');
        expect(screen.queryByText('Plan at least one workout first')).toBeNull();

        await pressControl('Send to a client');

        expect(screen.getByText('Plan at least one workout first')).toBeOnTheScreen();
    });
});

test.each([
    ['Mark as a lighter week', [], [3]],
    ['Mark as a normal week', [3], []],
])('"%s" changes the badge and the saved programme', async (label, lighterWeeks, expectedWeeks) => {
    const context = await renderBuilder({ ...PROGRAMME, lighterWeeks });

    await pressControl('Options for week 3');
    await pressControl(new RegExp(`^${label}`));
    await screen.findByText(/^Week 3 is a/);

    expect(screen.queryAllByText('Lighter')).toHaveLength(expectedWeeks.length);
    expect(await listSavedPayloads(context)).toEqual([
        { ...PROGRAMME, lighterWeeks: expectedWeeks },
    ]);
});

describe('typed input', () => {
    test('survives a restart while it is invalid', async () => {
        const context = await renderFirstWorkout();
        await pressControl(/^Back squat/);
        await enterText('Sets', '51');
        screen.unmount();

        await openProgrammesTab(restartApp(context));
        await pressControl(/^Spring block/);
        await pressControl('Send to a client');
        await pressControl('Fix');
        await pressControl(/^Back squat/);

        expect(screen.getByDisplayValue('51')).toBeOnTheScreen();
        expect(screen.getByText('Enter whole sets between 1 and 50')).toBeOnTheScreen();
    });

    test('survives removing its week and adding it again', async () => {
        const context = await renderBuilder();

        await pressControl('Remove a week');
        expect(screen.getByText(/^1 workout after week 2 won't be sent/)).toBeOnTheScreen();
        await pressControl('Add a week');

        expect(await listSavedPayloads(context)).toEqual([PROGRAMME]);
    });

    test('survives a failed save, and Retry writes it', async () => {
        const context = await renderBuilder();
        jest.spyOn(context.database, 'transaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
        await enterText('Programme title', 'Summer block');
        expect(screen.getByText(/Your latest changes aren't saved/)).toBeOnTheScreen();

        await pressControl('Retry');

        expect(screen.queryByText(/Your latest changes aren't saved/)).toBeNull();
        expect(await listSavedPayloads(context)).toEqual([{ ...PROGRAMME, title: 'Summer block' }]);
        expect(context.adapters.crashReporter.errors.splice(0)).toHaveLength(1);
    });

    test('that failed to save is not left without a question', async () => {
        const { adapters, database } = await renderBuilder();
        await database.execute('PRAGMA query_only = ON');
        await enterText('Programme title', 'Summer block');

        await pressControl('Back');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
        expect(adapters.crashReporter.errors.splice(0)).toHaveLength(1);
    });

    test('withdraws an earlier Undo, which would discard it', async () => {
        await renderFirstWorkout();
        await pressControl(/^Plank/);
        await pressControl('Remove Plank');

        await enterText('Workout name', 'Legs');

        expect(screen.queryByText('Undo')).toBeNull();
    });
});

describe('the workout editor', () => {
    test.each([
        [['Move Plank up'], [PLANK, SQUAT]],
        [
            ['Move Plank up', 'Move Plank down'],
            [SQUAT, PLANK],
        ],
        [['Remove Plank'], [SQUAT]],
        [
            ['Remove Plank', 'Undo'],
            [SQUAT, PLANK],
        ],
    ])('saves the result of %j', async (controlNames, expectedExercises) => {
        const context = await renderFirstWorkout();
        await pressControl(/^Plank/);

        for (const name of controlNames) {
            await pressControl(name);
        }

        expect((await getSavedDays(context))[0].exercises).toEqual(expectedExercises);
    });

    test('changes an exercise from reps to seconds', async () => {
        await renderFirstWorkout();
        await pressControl(/^Back squat/);

        await pressControl('Seconds', 'radio');
        await enterText('Seconds per set', '40');

        expect(screen.getByText('3 × 40 s · rest 2:00')).toBeOnTheScreen();
    });

    test('moves a workout to another day', async () => {
        const context = await renderFirstWorkout();

        await pressControl('Workout options');
        await pressControl('Move to another day');
        await pressControl(/^Day 3/);
        await screen.findByText('Moved to day 3');

        expect((await getSavedDays(context)).map(({ dayIndex }) => dayIndex)).toEqual([2, 16]);
    });

    test('explains why a 31st exercise cannot be added', async () => {
        const days = [{ ...PROGRAMME.days[0], exercises: Array(30).fill(SQUAT) }];
        await renderFirstWorkout({ ...PROGRAMME, days });

        expect(screen.getByText(/^A workout can have 30 exercises/)).toBeOnTheScreen();
        expect(screen.queryByText('Add exercise')).toBeNull();
    });
});

test('the size limit shows before Send is pressed, until the programme fits', async () => {
    await renderBuilder({ ...createDailyProgramme(30), weeks: 4 });
    expect(screen.getByText(/too big to send: \d+ KB, and the limit is 64 KB/)).toBeOnTheScreen();

    await pressControl('Remove a week');

    expect(screen.queryByText(/too big to send/)).toBeNull();
});
