// Converts one day's decoded logs from the ring's wall clock to timestamps.

import { DAY_MS, MINUTE_MS, fromDayNumber, toLocalDate } from '../../utils/dates';
import { findSleepPeriods, findSlotPeriod, toTimestamp } from './ringClock';

export const toWallTime = (dayNumber, minute) => dayNumber * DAY_MS + minute * MINUTE_MS;

const locateSlot = (periods, dayNumber, minute) => {
    const wallTime = toWallTime(dayNumber, minute);
    const period = findSlotPeriod(periods, wallTime);
    return { start: toTimestamp(wallTime, period), utcOffset: period.utcOffset };
};

const sumRowsByHour = (stepRows) => {
    const totals = new Map();
    for (const { minute, steps, kcal } of stepRows) {
        const hour = Math.floor(minute / 60);
        const total = totals.get(hour) ?? { steps: 0, activeKcal: 0 };
        totals.set(hour, { hour, steps: total.steps + steps, activeKcal: total.activeKcal + kcal });
    }
    return [...totals.values()];
};

const createSleepRecord = (periods, record) => {
    const startWallTime = toWallTime(record.dayNumber, record.startMinute);
    const endWallTime = toWallTime(record.dayNumber, record.endMinute);
    const { startPeriod, endPeriod } = findSleepPeriods(periods, startWallTime, endWallTime);
    const recordStart = toTimestamp(startWallTime, startPeriod);
    const recordEnd = toTimestamp(endWallTime, endPeriod);

    const segments = [];
    let start = recordStart;
    for (const { stage, minutes } of record.segments) {
        const end = start + minutes * MINUTE_MS;
        // Some rings append invalid segments, under a valid CRC, that run past the record's end.
        if (end > recordEnd) {
            break;
        }
        if (stage && minutes > 0) {
            segments.push({ stage, start, end });
        }
        start = end;
    }
    return {
        start: recordStart,
        utcOffset: startPeriod.utcOffset,
        endUtcOffset: endPeriod.utcOffset,
        date: toLocalDate(recordStart, startPeriod.utcOffset),
        segments,
    };
};

/** @returns {import('../ringTransport').RingBatch} */
export const createBatch = ({ periods, dayNumber, daysAgo, logs }) => {
    const date = fromDayNumber(dayNumber);
    return {
        seq: dayNumber,
        date,
        isOpen: daysAgo === 0,
        remainingCount: daysAgo,
        heartSamples: logs.heartRate.map(({ minute, value }) => {
            const { start, utcOffset } = locateSlot(periods, dayNumber, minute);
            return { ts: start, bpm: value, utcOffset, date };
        }),
        hrvSlots: logs.hrv.map(({ minute, slotMinutes, value }) => {
            const { start } = locateSlot(periods, dayNumber, minute);
            return { start, end: start + slotMinutes * MINUTE_MS, hrvMs: value };
        }),
        stepBuckets: sumRowsByHour(logs.steps).map((total) => {
            const { start, utcOffset } = locateSlot(periods, dayNumber, total.hour * 60);
            return { ...total, date, hourStart: start, utcOffset };
        }),
        sleepRecords: logs.sleep
            .map((record) => createSleepRecord(periods, record))
            .filter(({ segments }) => segments.length > 0),
    };
};
