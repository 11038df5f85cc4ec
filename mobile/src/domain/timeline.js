// A timeline is a range of real time together with the UTC offsets that applied in it, so a day
// with a clock change has its true length and each instant keeps the local time that it had.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/dates';

/** @typedef {{start: number, end: number, periods: {start: number, utcOffset: number}[]}} Timeline */

// Above the 30-minute interval at which a ring logs before its first sync.
const MAX_SAMPLE_INTERVAL_MS = 35 * MINUTE_MS;
const TICK_STEP_HOURS = [1, 2, 3, 4, 6];
const MAX_TICK_INTERVALS = 5;

/** `readings` are sorted {ts, utcOffset}. A new offset applies right after the last old reading. */
export const createTimeline = ({ start, end }, readings) => ({
    start,
    end,
    periods: readings.flatMap(({ utcOffset }, index) => {
        const previous = readings[index - 1];
        return previous?.utcOffset === utcOffset
            ? []
            : [{ start: previous ? previous.ts + 1 : start, utcOffset }];
    }),
});

/** From local midnight to local midnight. `samples` must not be empty. */
export const createDayTimeline = (date, samples) =>
    createTimeline(
        {
            start: Date.parse(date) - samples[0].utcOffset * MINUTE_MS,
            end: Date.parse(date) + DAY_MS - samples.at(-1).utcOffset * MINUTE_MS,
        },
        samples,
    );

export const getUtcOffsetAt = ({ periods }, timestamp) =>
    periods.findLast(({ start }) => start <= timestamp).utcOffset;

export const getTickStepHours = (spanHours) =>
    TICK_STEP_HOURS.find((hours) => spanHours / hours <= MAX_TICK_INTERVALS) ??
    TICK_STEP_HOURS.at(-1);

/** Returns the timestamps of evenly spaced whole local hours. */
export const listHourTicks = ({ start, end, periods }) => {
    const stepMs = getTickStepHours((end - start) / HOUR_MS) * HOUR_MS;
    const ticks = [];
    for (const [index, period] of periods.entries()) {
        const offsetMs = period.utcOffset * MINUTE_MS;
        const periodEnd = periods[index + 1]?.start ?? end;
        const firstTick = Math.ceil((period.start + offsetMs) / stepMs) * stepMs - offsetMs;
        for (let tick = firstTick; tick <= periodEnd; tick += stepMs) {
            ticks.push(tick);
        }
    }
    return ticks;
};

/** Returns null without samples. A point with a null `y` stands in each gap between samples. */
export const createHeartSeries = (samples) => {
    if (samples.length === 0) {
        return null;
    }
    const bpms = samples.map(({ bpm }) => bpm);
    return {
        minBpm: Math.min(...bpms),
        maxBpm: Math.max(...bpms),
        points: samples.flatMap(({ ts, bpm }, index) => {
            const previousTs = samples[index - 1]?.ts ?? ts;
            const point = { x: ts, y: bpm };
            return ts - previousTs > MAX_SAMPLE_INTERVAL_MS
                ? [{ x: (previousTs + ts) / 2, y: null }, point]
                : [point];
        }),
    };
};
