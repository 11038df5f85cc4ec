import {
    createTimeAxis,
    formatTimelineRange,
    formatTimelineTime,
} from '../../components/tracking/chartProps';
import {
    loadActivityDetails,
    loadHeartDetails,
    loadSleepDetails,
} from '../../src/services/tracking/dayDetails';
import { HOUR_MS } from '../../src/utils/dates';
import { computeSum } from '../../src/utils/math';
import { STEPS_PER_HOUR, createLoggingRingContext } from './loggingRing';

/** Returns each tick as 'label@hours', with the real hours since the axis began. */
const listTicks = (timeline) =>
    createTimeAxis(timeline).ticks.map(
        ({ value, label }) => `${label}@${(value - timeline.start) / HOUR_MS}`,
    );

describe.each([
    {
        name: 'the start of summer time',
        date: '2027-03-28',
        times: ['2027-03-27T00:00+01:00', '2027-03-28T03:00+02:00', '2027-03-29T09:00+02:00'],
        hourCount: 23,
        expectedTicks: ['00:00@0', '06:00@5', '12:00@11', '18:00@17', '24:00@23'],
        expectedGapCount: 0,
        expectedIrregularHours: { 2: null },
    },
    {
        name: 'the end of summer time',
        date: '2027-10-31',
        times: ['2027-10-30T00:00+02:00', '2027-10-31T02:00+01:00', '2027-11-01T09:00+01:00'],
        hourCount: 25,
        expectedTicks: ['00:00@0', '06:00@7', '12:00@13', '18:00@19', '24:00@25'],
        expectedGapCount: 1,
        expectedIrregularHours: { 2: 120 },
    },
    {
        name: 'a flight east to a half-hour time zone',
        date: '2027-01-08',
        times: ['2027-01-07T00:00+01:00', '2027-01-08T14:30+05:30', '2027-01-09T09:00+05:30'],
        hourCount: 19.5,
        expectedTicks: ['00:00@0', '04:00@4', '08:00@8', '16:00@11.5', '20:00@15.5', '24:00@19.5'],
        expectedGapCount: 0,
        expectedIrregularHours: { 10: null, 11: null, 12: null, 13: null, 14: 30 },
    },
    {
        name: 'a flight west',
        date: '2027-01-08',
        times: ['2027-01-07T00:00-05:00', '2027-01-08T13:00-08:00', '2027-01-09T09:00-08:00'],
        hourCount: 27,
        expectedTicks: ['00:00@0', '06:00@6', '12:00@12', '18:00@21', '24:00@27'],
        expectedGapCount: 1,
        expectedIrregularHours: { 13: 120, 14: 120, 15: 120 },
    },
])('the day of $name', ({ date, times, hourCount, ...scenario }) => {
    const [pairingTime, ...syncTimes] = times;
    let context;

    beforeAll(async () => {
        const ring = await createLoggingRingContext(pairingTime);
        for (const syncTime of syncTimes) {
            await ring.advanceAndSync(syncTime);
        }
        context = ring.context;
    });

    test(`has a heart rate axis of ${hourCount} hours, with ticks on local hours`, async () => {
        const { timeline } = await loadHeartDetails(context, date);

        expect(timeline.end - timeline.start).toBe(hourCount * HOUR_MS);
        expect(listTicks(timeline)).toEqual(scenario.expectedTicks);
    });

    test('charts heart rate from the first local slot to the last', async () => {
        const { timeline, heartSeries } = await loadHeartDetails(context, date);

        const labels = heartSeries.points.map(({ x }) => formatTimelineTime(timeline, x));
        expect([labels[0], labels.at(-1)]).toEqual(['00:00', '23:55']);
    });

    test('has a gap in the line only where the ring reused its slots', async () => {
        const { heartSeries } = await loadHeartDetails(context, date);

        expect(heartSeries.points.filter(({ y }) => y === null)).toHaveLength(
            scenario.expectedGapCount,
        );
    });

    test('shows a skipped hour as a gap, and both passes of a repeated hour in one bar', async () => {
        const { hours } = await loadActivityDetails(context, date);

        const irregularHours = hours.filter(({ steps }) => steps !== STEPS_PER_HOUR);
        expect(Object.fromEntries(irregularHours.map(({ hour, steps }) => [hour, steps]))).toEqual(
            scenario.expectedIrregularHours,
        );
    });

    test('counts every step once, in the bars and in the total', async () => {
        const { hours, summary } = await loadActivityDetails(context, date);

        expect(summary.steps).toBe(hourCount * STEPS_PER_HOUR);
        expect(computeSum(hours.map(({ steps }) => steps))).toBe(summary.steps);
    });

    test('leaves the previous day at its own UTC offset', async () => {
        const { timeline, heartSeries } = await loadHeartDetails(context, pairingTime.slice(0, 10));

        expect(timeline.start).toBe(Date.parse(pairingTime));
        expect(listTicks(timeline).at(-1)).toBe('24:00@24');
        expect(heartSeries.points).toHaveLength(288);
    });
});

test.each([
    {
        times: ['2027-03-27T20:00+01:00', '2027-03-28T03:00+02:00', '2027-03-28T08:00+02:00'],
        sleepMinutes: 420,
        expectedTicks: ['00:00@1', '04:00@4', '06:00@6'],
    },
    {
        times: ['2027-10-30T20:00+02:00', '2027-10-31T02:00+01:00', '2027-10-31T08:00+01:00'],
        sleepMinutes: 540,
        expectedTicks: ['00:00@1', '02:00@3', '02:00@4', '04:00@6', '06:00@8'],
    },
])(
    'a night from 23:00 to 07:00 across a clock change lasts $sleepMinutes minutes',
    async ({ times, sleepMinutes, expectedTicks }) => {
        const [pairingTime, changeTime, morningTime] = times;
        const { context, sleepRecords, advanceAndSync } =
            await createLoggingRingContext(pairingTime);
        await advanceAndSync(changeTime);
        sleepRecords.push({
            startMinute: -60,
            endMinute: 420,
            segments: ['light', 'deep', 'rem'].map((stage) => ({
                stage,
                minutes: sleepMinutes / 3,
            })),
        });
        await advanceAndSync(morningTime);

        const { night, summary } = await loadSleepDetails(context, morningTime.slice(0, 10));

        expect(summary.sleepMinutes).toBe(sleepMinutes);
        expect(formatTimelineRange(night.timeline, night)).toBe('23:00–07:00');
        expect(listTicks(night.timeline)).toEqual(expectedTicks);
    },
);

test('an idle stretch across the start of summer time counts real hours', async () => {
    const { context, advanceAndSync } = await createLoggingRingContext('2027-03-28T00:00+01:00');
    await advanceAndSync('2027-03-28T03:20+02:00');
    await advanceAndSync('2027-03-28T06:00+02:00');

    const { idleStretch } = await loadActivityDetails(context, '2027-03-28');

    expect(idleStretch).toEqual({ startHour: 0, endHour: 6, hourCount: 5 });
});
