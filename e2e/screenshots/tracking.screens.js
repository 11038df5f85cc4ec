import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import {
    dragOnChart,
    getChart,
    signInWithEmptyRing,
    signInWithHistory,
} from '../support/tracking.js';

const MINUTE_MS = 60000;
const DAY_MS = 1440 * MINUTE_MS;

const createBrokenNightBatch = (utcMidnight, utcOffset) => {
    const date = new Date(utcMidnight).toISOString().slice(0, 10);
    const toTimestamp = (minute) => utcMidnight + (minute - utcOffset) * MINUTE_MS;
    const segments = [
        ['light', 0, 70],
        ['deep', 70, 140],
        ['light', 140, 210],
        ['rem', 210, 240],
        ['light', 300, 370],
        ['rem', 370, 400],
    ].map(([stage, start, end]) => ({ stage, start: toTimestamp(start), end: toTimestamp(end) }));
    return {
        date,
        heartSamples: [],
        hrvSlots: [],
        stepBuckets: [
            {
                date,
                utcOffset,
                hour: 9,
                hourStart: toTimestamp(540),
                steps: 10400,
                activeKcal: 416,
            },
        ],
        sleepRecords: [
            { date, utcOffset, endUtcOffset: utcOffset, start: toTimestamp(0), segments },
        ],
    };
};

const scrollToChart = (app, name) =>
    getChart(app, name).evaluate((chart) => chart.scrollIntoView({ block: 'center' }));

test('Sleep, Heart & Recovery and Activity with history', async ({ app }) => {
    await signInWithHistory(app);
    await app.openTab('Sleep');
    await captureScreen(app, 'tracking/sleep');
    await scrollToChart(app, /^Bed and wake times/);
    await app.pressControl('30 days', 'radio');
    await dragOnChart(app, /^Bed and wake times/, 0.5);
    await captureScreen(app, 'tracking/sleep-bedtime');
    await app.page.mouse.up();
    await app.pressControl(/^Last night/);
    await captureScreen(app, 'tracking/sleep-calendar');
    await app.pressControl('Close');

    await app.openTab('Today');
    await app.pressControl(/^Steps, /);
    await captureScreen(app, 'tracking/activity');
    await app.pressControl(/Edit step goal/);
    await app.enterText('Steps a day', '500');
    await app.pressControl('Save');
    await captureScreen(app, 'tracking/activity-goal');
    await app.pressControl('Close');
    await app.pressControl('Back');

    await app.pressControl(/^Resting HR, /);
    await captureScreen(app, 'tracking/heart');
    await scrollToChart(app, /^Heart rate variability/);
    await app.pressControl('30 days', 'radio');
    await dragOnChart(app, /^Heart rate, /, 0.35);
    await captureScreen(app, 'tracking/heart-trends');
    await app.page.mouse.up();
    await app.pressControl('How your score works');
    await captureScreen(app, 'tracking/heart-method');
});

test('empty states and a live measurement', async ({ app }) => {
    await signInWithEmptyRing(app);
    await app.openTab('Sleep');
    await captureScreen(app, 'tracking/empty-sleep');
    await app.openTab('Today');
    await app.pressControl(/^Steps, /);
    await captureScreen(app, 'tracking/empty-activity');
    await app.pressControl('Back');
    await app.pressControl(/^Resting HR, /);
    await captureScreen(app, 'tracking/empty-heart');
    await app.callService('dev/sampleData/ringHistory.js', 'seedRingHistory', 2);
    await captureScreen(app, 'tracking/heart-calibrating');

    await app.setRingState({ isWorn: false });
    await app.pressControl('Measure now');
    await expect(app.getText('Put your ring on')).toBeVisible();
    await captureScreen(app, 'tracking/measure-not-worn');
    await app.setRingState({ isWorn: true });
    await app.pressControl('Try again');
    await expect(app.getText('Keep your hand still')).toBeVisible();
    await captureScreen(app, 'tracking/measure-countdown');
    await app.setDeviceState({ packetDelayMs: 0 });
    await expect(app.getText('Your heart rate right now')).toBeVisible();
    await captureScreen(app, 'tracking/measure-result');
});

test('a broken night, a missing night, no HRV and a high step goal', async ({ app }) => {
    await signInWithEmptyRing(app);
    const { date, utcOffset } = await app.page.evaluate(() => ({
        date: new Date().toLocaleDateString('sv'),
        utcOffset: window.devTools.adapters.clock.getUtcOffset(),
    }));
    const batches = [4, 3, 2, 0].map((daysAgo) =>
        createBrokenNightBatch(Date.parse(date) - daysAgo * DAY_MS, utcOffset),
    );
    await app.callService('dev/sampleData/ringHistory.js', 'storeRingBatches', batches);
    await app.callService('src/services/settings.js', 'saveSettings', { stepGoal: 50000 });

    await app.pressControl(/^Steps, /);
    await captureScreen(app, 'tracking/activity-high-goal');
    await app.pressControl('Back');
    await app.pressControl(/^Resting HR, /);
    await captureScreen(app, 'tracking/heart-no-hrv');
    await app.pressControl('Previous day');
    await captureScreen(app, 'tracking/heart-no-night');
    await app.pressControl('Back');
    await app.openTab('Sleep');
    await captureScreen(app, 'tracking/sleep-broken');
    await app.pressControl('Previous night');
    await captureScreen(app, 'tracking/sleep-no-night');
});
