import { expect, test } from './support/fixtures.js';
import {
    dragOnChart,
    getChart,
    signInWithEmptyRing,
    signInWithHistory,
    tapOnChart,
} from './support/tracking.js';

const BASE_SCORE = 50;
const EARLIER_NIGHT = /^\w{3} night · /;

test('Sleep shows last night, and a drag reads a stage', async ({ app }) => {
    await signInWithHistory(app);
    await app.openTab('Sleep');

    await expect(app.getText(/^\d+% efficiency$/)).toBeVisible();
    await expect(getChart(app, /^Overnight heart rate, from \d+ to \d+/)).toBeVisible();
    await expect(getChart(app, /^Bed and wake times over 7 days/)).toBeVisible();

    await dragOnChart(app, /^Sleep stages/, 0.6);
    await expect(app.getText(/^(Awake|REM|Light|Deep) · \d\d:\d\d–\d\d:\d\d$/)).toBeVisible();
});

test('Sleep opens another night by arrow, bar and calendar', async ({ app }) => {
    await signInWithHistory(app);
    await app.openTab('Sleep');
    await expect(app.getControl('Next night')).toBeDisabled();

    await app.pressControl('Previous night');
    await expect(app.getText(EARLIER_NIGHT)).toBeVisible();

    await tapOnChart(app, /^Time asleep over 7 days/, 0.88);
    await app.pressControl(/^Last night/);
    await app.pressControl('Previous month');
    await app.pressControl(/^\w+ 15 \w+, \dh/);
    await expect(app.getText(/^\w{3} night · 14–15 /)).toBeVisible();
});

test('the Sleep tile returns to last night', async ({ app }) => {
    await signInWithHistory(app);
    await app.openTab('Sleep');
    await app.pressControl('Previous night');
    await app.openTab('Today');

    await app.pressControl(/^Sleep, \d/);

    await expect(app.getText(/^Last night · /)).toBeVisible();
});

test('Heart & Recovery shows points that add up to the score, trends and the method', async ({
    app,
}) => {
    await signInWithHistory(app);
    await app.pressControl(/^Resting HR, /);

    const scoreSummary = await getChart(app, /^Recovery scores/).getAttribute('aria-label');
    const points = await app.page
        .getByRole('group', { name: / points?$/ })
        .getByText(/^([+−]\d+|0)$/)
        .allTextContents();
    const total = points.reduce((sum, text) => sum + Number(text.replace('−', '-')), BASE_SCORE);
    expect(scoreSummary.split(' ').at(-1)).toBe(String(total));

    await expect(getChart(app, /^Heart rate, from \d+ to \d+/)).toBeVisible();
    await app.pressControl('30 days', 'radio');
    await expect(getChart(app, /^Resting heart rate over 30 days/)).toBeVisible();

    await app.pressControl('How your score works');
    await expect(app.getText(/Ringside is not a medical device/)).toBeVisible();
});

test('Measure now asks for the ring to be worn, then counts down to a heart rate', async ({
    app,
}) => {
    await signInWithEmptyRing(app);
    await app.pressControl(/^Resting HR, /);
    await app.setRingState({ isWorn: false, liveBpm: 77 });

    await app.pressControl('Measure now');
    await expect(app.getText('Put your ring on')).toBeVisible();

    await app.setRingState({ isWorn: true });
    await app.pressControl('Try again');
    await expect(app.getText('seconds left')).toBeVisible();

    await app.setDeviceState({ packetDelayMs: 0 });
    await expect(app.getText('77')).toBeVisible();
});

test('Activity reads an hour by drag, and opens a day by tap but not by drag', async ({ app }) => {
    await signInWithHistory(app);
    await app.pressControl(/^Steps, /);
    await expect(app.getText('Longest idle')).toBeVisible();

    await dragOnChart(app, /^Steps by hour/, 0.48);
    await expect(app.getText(/^[\d,]+ steps · 1\d:00–1\d:00$/)).toBeVisible();
    await app.page.mouse.up();

    await dragOnChart(app, /^Steps by day/, 0.4);
    await app.page.mouse.up();
    await expect(app.getText(/^Today · /)).toBeVisible();

    await tapOnChart(app, /^Steps by day/, 0.7);
    await expect(app.getText(/^Yesterday · /)).toBeVisible();
});

test('an edited step goal shows on Activity and on Today', async ({ app }) => {
    await signInWithHistory(app);
    await app.pressControl(/^Steps, /);

    await app.pressControl(/Edit step goal/);
    await app.enterText('Steps a day', '12 500');
    await app.pressControl('Save');

    await expect(app.getText('Goal 12,500')).toBeVisible();
    await app.pressControl('Back');
    await expect(app.getText(/^\d+% of 12,500$/)).toBeVisible();
});

test('a ring without data leaves each screen in its empty state', async ({ app }) => {
    await signInWithEmptyRing(app);

    await app.pressControl(/^Steps, /);
    await expect(app.getText('No activity recorded yet')).toBeVisible();
    await app.pressControl('Back');

    await app.pressControl(/^Resting HR, /);
    await expect(app.getControl('Calibrating (0/3)', 'heading')).toBeVisible();
    await expect(app.getText(/^No heart rate recorded/)).toBeVisible();
    await app.pressControl('Back');

    await app.openTab('Sleep');
    await expect(app.getText('No sleep recorded yet')).toBeVisible();
});

test('Sleep without a ring leads to pairing', async ({ app }) => {
    await app.signIn();
    await app.openTab('Sleep');
    await expect(app.getText('No sleep recorded yet')).toBeVisible();

    await app.pressControl('Pair ring');

    await expect(app.getControl(/R02_4F1A/)).toBeVisible();
});
