import { computeAverageSteps } from '../../src/domain/activity';
import { loadActivityDetails } from '../../src/services/tracking/dayDetails';
import { addDays } from '../../src/utils/dates';
import { TODAY } from '../support/context';
import { createHeartSamples, createSleepRecord, createStepBucket } from '../support/ringData';
import { createContextWithDay } from './storedDays';

const SAMPLES_PER_HOUR = 12;

const loadDetails = async ({ stepsByHour = {}, time, ...contents }) => {
    const stepBuckets = Object.entries(stepsByHour).map(([hour, steps]) =>
        createStepBucket(TODAY, Number(hour), steps),
    );
    return loadActivityDetails(
        await createContextWithDay({ stepBuckets, ...contents }, time),
        TODAY,
    );
};

test('a worn hour without steps is 0, and an hour without data is null', async () => {
    const { hours } = await loadDetails({
        heartSamples: createHeartSamples(TODAY, SAMPLES_PER_HOUR),
        stepsByHour: { 2: 40 },
    });

    expect(hours.slice(0, 3).map(({ steps }) => steps)).toEqual([0, null, 40]);
});

test('an hour with 100 steps ends an idle stretch', async () => {
    const { idleStretch } = await loadDetails({
        stepsByHour: { 8: 5, 9: 100, 10: 99, 11: 20, 12: 900 },
    });

    expect(idleStretch).toEqual({ startHour: 10, endHour: 12, hourCount: 2 });
});

test('an hour without data ends an idle stretch', async () => {
    const { idleStretch } = await loadDetails({ stepsByHour: { 8: 5, 10: 5 } });

    expect(idleStretch.hourCount).toBe(1);
});

test('sleep in the morning and in the evening is not idle', async () => {
    const { idleStretch } = await loadDetails({
        heartSamples: createHeartSamples(TODAY, 24 * SAMPLES_PER_HOUR),
        sleepRecords: [
            createSleepRecord(`${TODAY}T00:00Z`, [['light', 450]]),
            createSleepRecord(`${TODAY}T20:00Z`, [['light', 230]]),
        ],
    });

    expect(idleStretch).toEqual({ startHour: 8, endHour: 20, hourCount: 12 });
});

test('an incomplete hour is not idle', async () => {
    const { idleStretch } = await loadDetails({ time: '09:05', stepsByHour: { 8: 500, 9: 10 } });

    expect(idleStretch).toBeNull();
});

test('the average excludes today and days without data', () => {
    const summaries = [9000, null, 7000, 200].map((steps, index) => ({
        date: addDays(TODAY, index - 3),
        steps,
    }));

    expect(computeAverageSteps(summaries, TODAY)).toBe(8000);
});
