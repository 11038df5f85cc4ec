// Builders of ring batches. All of them use a UTC offset of 0.

import { MINUTE_MS, toDayNumber, toLocalDate } from '../../src/utils/dates';
import { TODAY } from './context';

/** `stages` lists [stage, minutes] pairs. */
export const createSleepRecord = (isoStart, stages) => {
    const start = Date.parse(isoStart);
    let end = start;
    const segments = stages.map(([stage, minutes]) => {
        end += minutes * MINUTE_MS;
        return { stage, start: end - minutes * MINUTE_MS, end };
    });
    return { start, utcOffset: 0, endUtcOffset: 0, date: toLocalDate(start, 0), segments };
};

/** One sample every 5 minutes from midnight. */
export const createHeartSamples = (date, count, bpm = 55) =>
    Array.from({ length: count }, (_, index) => ({
        ts: Date.parse(date) + index * 5 * MINUTE_MS,
        bpm,
        utcOffset: 0,
        date,
    }));

export const createStepBucket = (date, hour, steps) => ({
    date,
    hour,
    hourStart: Date.parse(date) + hour * 60 * MINUTE_MS,
    utcOffset: 0,
    steps,
    activeKcal: steps / 25,
});

export const createDayBatch = (date, contents) => ({
    seq: toDayNumber(date),
    date,
    isOpen: date === TODAY,
    remainingCount: toDayNumber(TODAY) - toDayNumber(date),
    heartSamples: [],
    hrvSlots: [],
    stepBuckets: [],
    sleepRecords: [],
    ...contents,
});

/** A night that begins at midnight, with a constant heart rate and HRV. */
export const createNightBatch = (date, { sleepMinutes = 480, bpm = 55, hrvMs = 50 } = {}) => {
    const heartSamples = createHeartSamples(date, 12, bpm);
    return createDayBatch(date, {
        heartSamples,
        hrvSlots: hrvMs
            ? heartSamples.map(({ ts }) => ({ start: ts, end: ts + MINUTE_MS, hrvMs }))
            : [],
        sleepRecords: [createSleepRecord(date, [['light', sleepMinutes]])],
    });
};
