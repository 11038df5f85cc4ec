import { assessBedtimeRegularity } from '../../src/domain/sleepDetail';
import { loadSleepDetails } from '../../src/services/tracking/dayDetails';
import { TODAY } from '../support/context';
import { createHeartSamples, createSleepRecord } from '../support/ringData';
import { createContextWithDay } from './storedDays';

/** `records` maps a start time on TODAY to its [stage, minutes] pairs. */
const loadDetails = async (records, heartSamples = []) => {
    const sleepRecords = Object.entries(records).map(([time, stages]) =>
        createSleepRecord(`${TODAY}T${time}Z`, stages),
    );
    return loadSleepDetails(await createContextWithDay({ sleepRecords, heartSamples }), TODAY);
};

const getStageMinutes = (night) =>
    Object.fromEntries(night.stageTotals.map(({ stage, minutes }) => [stage, minutes]));

const createSummaries = (bedtimes) =>
    bedtimes.map((bedtimeMinute) => ({
        bedtimeMinute,
        wakeMinute: bedtimeMinute + 480,
        sleepMinutes: 480,
    }));

test('the break in a broken night counts as awake', async () => {
    const { night, summary } = await loadDetails({
        '00:00': [['deep', 240]],
        '05:00': [['rem', 100]],
    });

    expect(getStageMinutes(night)).toEqual({ awake: 60, rem: 100, light: 0, deep: 240 });
    expect(summary.efficiencyPct).toBe(100 - night.stageTotals[0].sharePct);
});

test('the hours between two nights of one date are a gap in the stages and the heart rate', async () => {
    const { night } = await loadDetails(
        { '00:00': [['light', 180]], '10:00': [['light', 180]] },
        createHeartSamples(TODAY, 200),
    );

    expect(getStageMinutes(night)).toMatchObject({ awake: 0, light: 360 });
    expect(night.heartSeries.points.filter(({ y }) => y !== null)).toHaveLength(360 / 5);
});

test('adjacent segments of one stage merge', async () => {
    const { night } = await loadDetails({
        '00:00': [
            ['light', 100],
            ['light', 100],
            ['rem', 20],
        ],
    });

    expect(night.stages.map(({ stage }) => stage)).toEqual(['light', 'rem']);
});

test.each([
    ['02:00', false],
    ['08:00', true],
])('7 hours of sleep from %s has isDaySleep %s', async (time, expected) => {
    const { night } = await loadDetails({ [time]: [['light', 420]] });

    expect(night.isDaySleep).toBe(expected);
});

test.each([
    [[-30, 30, -30, 30], 30, 'regular'],
    [[-60, 60, -60, 60], 60, 'fair'],
    [[-120, 60, -120, 60], 90, 'irregular'],
])('bedtimes %j deviate by %i minutes and are %s', (bedtimes, deviationMinutes, rating) => {
    expect(assessBedtimeRegularity(createSummaries(bedtimes))).toMatchObject({
        deviationMinutes,
        rating,
    });
});

test('bedtimes at 10:00 are equal whether the sleep ends before or after 18:00', () => {
    const regularity = assessBedtimeRegularity(createSummaries([600, 600 - 1440, 600]));

    expect(regularity.deviationMinutes).toBe(0);
});

test('two nights give no regularity', () => {
    expect(assessBedtimeRegularity([...createSummaries([-60, -60]), { date: TODAY }])).toBeNull();
});
