import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/database/settings';
import { addDays } from '../../src/utils/dates';
import { TODAY, createPairedContext } from '../support/context';
import {
    enterText,
    pressControl,
    pullToRefresh,
    renderApp,
    setDeviceState,
} from '../support/renderApp';
import {
    createDayBatch,
    createNightBatch,
    createSleepRecord,
    createStepBucket,
} from '../support/ringData';

const TILES = { sleep: /^Sleep, (\d|No)/, heart: /^Resting HR, /, activity: /^Steps, / };
const BASELINE_BATCHES = [-3, -2, -1].map((dayCount) => createNightBatch(addDays(TODAY, dayCount)));
const STEP_BATCHES = [createDayBatch(TODAY, { stepBuckets: [createStepBucket(TODAY, 8, 2500)] })];

const openScreen = async (name, batches) => {
    const context = await createPairedContext({ batches, isoTime: `${TODAY}T17:00:00Z` });
    await renderApp(context.adapters);
    await screen.findByText(/Synced just now/);
    await pressControl(TILES[name]);
    return context;
};

const createSleepBatch = (minutesByStartTime) =>
    createDayBatch(TODAY, {
        sleepRecords: Object.entries(minutesByStartTime).map(([time, minutes]) =>
            createSleepRecord(`${TODAY}T${time}Z`, [['light', minutes]]),
        ),
    });

describe('Sleep', () => {
    test('a broken night spans both parts and marks its nap', async () => {
        await openScreen('sleep', [createSleepBatch({ '00:00': 240, '05:00': 100 })]);

        expect(await screen.findByText('00:00–06:40')).toBeOnTheScreen();
        expect(screen.getByText('Nap, counted with the night')).toBeOnTheScreen();
    });

    test('day sleep is not called last night', async () => {
        await openScreen('sleep', [createSleepBatch({ '08:00': 420 })]);

        expect(await screen.findByText('Day sleep · Fri 8 Jan')).toBeOnTheScreen();
    });

    test('a date with only a nap lists it and has no night', async () => {
        await openScreen('sleep', [createSleepBatch({ '14:10': 26 })]);

        expect(await screen.findByText('No full night recorded')).toBeOnTheScreen();
        expect(screen.getByText('Fri, 14:10–14:36')).toBeOnTheScreen();
    });

    test('a missing night offers the latest one', async () => {
        await openScreen('sleep', BASELINE_BATCHES.slice(0, 1));

        await pressControl('See your latest sleep');

        expect(await screen.findByText('Mon night · 4–5 Jan')).toBeOnTheScreen();
    });

    test('pull to refresh shows a new night', async () => {
        const { adapters } = await openScreen('sleep', []);
        await screen.findByText('No sleep recorded yet');
        adapters.ringTransport.batches = [createNightBatch(TODAY)];

        await pullToRefresh();

        expect(await screen.findByText('100% efficiency')).toBeOnTheScreen();
    });
});

describe('Heart & Recovery', () => {
    test('each input shows its value, its usual and its points', async () => {
        await openScreen('heart', [
            ...BASELINE_BATCHES,
            createNightBatch(TODAY, { hrvMs: 40, bpm: 44 }),
        ]);

        expect(
            await screen.findByLabelText('Sleep, 8 h 00 m, Target 8h, +25 points'),
        ).toBeOnTheScreen();
        expect(
            screen.getByLabelText('Heart rate variability, 40 ms, Your usual 50 ms, −10 points'),
        ).toBeOnTheScreen();
        expect(
            screen.getByLabelText('Resting heart rate, 44 bpm, Your usual 55 bpm, +10 points'),
        ).toBeOnTheScreen();
        expect(screen.queryByText('Score limit')).not.toBeOnTheScreen();
    });

    test('a clamped score shows the points that the limit removed', async () => {
        await openScreen('heart', [...BASELINE_BATCHES, createNightBatch(TODAY, { hrvMs: 90 })]);

        expect(await screen.findByLabelText(/^Score limit, .*, −15 points$/)).toBeOnTheScreen();
    });

    test('a missing HRV is shown as 0 points', async () => {
        await openScreen('heart', [...BASELINE_BATCHES, createNightBatch(TODAY, { hrvMs: null })]);

        expect(
            await screen.findByLabelText(/^Heart rate variability, Not recorded.*, 0 points$/),
        ).toBeOnTheScreen();
    });

    test.each([
        ['No score yet', BASELINE_BATCHES],
        ['Calibrating (2/3)', BASELINE_BATCHES.slice(1)],
    ])('"%s" shows no points', async (title, batches) => {
        await openScreen('heart', batches);

        expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
        expect(screen.queryByText('What made your score')).not.toBeOnTheScreen();
    });

    test('a measurement with Bluetooth off succeeds after turning it on', async () => {
        const { adapters } = await openScreen('heart', []);
        await setDeviceState(adapters, { isBluetoothOn: false });
        await pressControl('Measure now');

        await pressControl('Open Settings');
        await pressControl('Try again');

        expect(await screen.findByText('68')).toBeOnTheScreen();
    });
});

describe('Activity', () => {
    const submitGoal = async (text) => {
        const { database } = await openScreen('activity', STEP_BATCHES);
        await pressControl(/Edit step goal/);
        await enterText('Steps a day', text);
        await pressControl('Save');
        return database;
    };

    test.each(['10,000', '10 000'])('the step goal accepts "%s"', async (text) => {
        await submitGoal(text);

        expect(await screen.findByText('Step goal set to 10,000')).toBeOnTheScreen();
    });

    test.each(['999', '50001', '8.5'])('the step goal rejects "%s"', async (text) => {
        const database = await submitGoal(text);

        expect(
            await screen.findByText('Enter a goal between 1,000 and 50,000 steps'),
        ).toBeOnTheScreen();
        expect(await getSettings(database)).not.toHaveProperty('stepGoal');
    });
});
