import { screen } from '@testing-library/react-native';

import { findProgramme } from '../../dev/sampleData/findProgramme';
import { seedLowRecovery } from '../../dev/sampleData/recoveryNights';
import { getActiveEnrollment } from '../../src/database/enrollments';
import { pauseProgramme, startProgramme } from '../../src/services/training/enrollments';
import { createMemberContext } from '../support/context';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { advanceDays, createEnrolledContext, logPlannedWorkout, saveSquatLog } from './fixtures';
import { openTrainTab } from './openTrainTab';

describe("Today's card", () => {
    test('leaves the plan as it is without a ring', async () => {
        await renderApp((await createEnrolledContext()).adapters);

        expect(await screen.findByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
        expect(screen.queryByText('Go lighter')).toBeNull();
    });

    test.each([
        [0, 'Done · 40 min · RPE 7'],
        [1, 'Rest day'],
        [2, 'Workout 2'],
        [9, 'Workout 2'],
    ])('%i days after a workout shows "%s"', async (dayCount, expectedText) => {
        const context = await createEnrolledContext();
        await logPlannedWorkout(context);
        advanceDays(context, dayCount);

        await renderApp(context.adapters);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });
});

describe('after a poor night', () => {
    beforeEach(async () => {
        const context = await createEnrolledContext();
        await saveSquatLog(context);
        await seedLowRecovery(context);
        await renderApp(context.adapters);
    });

    test.each([
        ['Go lighter', 2, '55'],
        ['As planned', 3, '62.5'],
    ])('"%s" starts %i sets at %s kg', async (choice, expectedCount, expectedWeight) => {
        expect(await screen.findByText(/You slept 5h 36m/)).toBeOnTheScreen();

        await pressControl(choice);

        expect(await screen.findAllByDisplayValue(expectedWeight)).toHaveLength(expectedCount);
    });

    test('"Rest" moves the workout to tomorrow until it is undone', async () => {
        await pressControl('Rest');
        expect(await screen.findByText('Next: Workout 0, Sat 9 Jan')).toBeOnTheScreen();

        await pressControl('Undo');
        expect(await screen.findByText('Go lighter')).toBeOnTheScreen();
    });
});

test('a goal filter keeps its programmes and the free starter', async () => {
    await openTrainTab(await createMemberContext());

    await pressControl('Endurance', 'radio');

    const labels = screen
        .getAllByLabelText(/\d weeks/)
        .map(({ props }) => props.accessibilityLabel.split(',')[0]);
    expect(labels).toEqual(['Fresh Start', 'First 5K', 'Home Stamina']);
});

test('a free member can page through a premium programme, and starting it opens the offer', async () => {
    const context = await createMemberContext();
    await openTrainTab(context);
    await pressControl(/^First 5K/);
    await pressControl('Next week');
    expect(screen.getByText('7 × 90 s · rest 1:30')).toBeOnTheScreen();

    await pressControl('Start with Premium');

    expect(await screen.findByText('Unlock every programme with Premium')).toBeOnTheScreen();
    expect(await getActiveEnrollment(context.database)).toBeNull();
});

test('a paused premium programme resumes without premium', async () => {
    const context = await createMemberContext();
    await pauseProgramme(context, (await startProgramme(context, findProgramme('first-5k'))).id);
    await openTrainTab(context);

    await pressControl('Resume First 5K');

    expect(await screen.findByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
});

test('starting a second programme asks to pause the first', async () => {
    await openTrainTab(await createEnrolledContext());
    await pressControl(/^Fresh Start/);

    await pressControl('Start programme');
    expect(screen.getByText('Pause Squat block?')).toBeOnTheScreen();
    await pressControl('Pause and switch');

    expect(await screen.findByRole('button', { name: 'Resume Squat block' })).toBeOnTheScreen();
});

test.each(['push ups', 'Pushup', ' PRESS-UP '])(
    'searching the library for "%s" finds the press-up guide',
    async (query) => {
        await openTrainTab(await createMemberContext());
        await pressControl(/^Exercises/);

        await enterText('Search exercises', query);
        await pressControl(/^Press-up/);

        expect(
            await screen.findByText('Set your hands just wider than your shoulders.'),
        ).toBeOnTheScreen();
    },
);
