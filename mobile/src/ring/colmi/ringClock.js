// The ring keeps a wall clock without a time zone. A wall time is that clock's reading, encoded
// as milliseconds as though it were UTC. The driver remembers each offset that it wrote.

import { DAY_MS, MINUTE_MS } from '../../utils/dates';
import { HISTORY_DAYS } from './protocol';

/**
 * @typedef {object} ClockPeriod
 * @property {number} utcOffset
 * @property {number} start When the offset was written.
 * @property {number[]} earlierSleepStarts Wall times of the sleep records read before that.
 */

// Two extra days cover the largest offset change and a night that began before the history.
const RETENTION_MS = (HISTORY_DAYS + 2) * DAY_MS;

export const toTimestamp = (wallTime, { utcOffset }) => wallTime - utcOffset * MINUTE_MS;

export const getWallTime = (periods, now) => now + periods.at(-1).utcOffset * MINUTE_MS;

export const getRingDayNumber = (periods, now) => Math.floor(getWallTime(periods, now) / DAY_MS);

/** @returns {ClockPeriod[]} */
export const createClockPeriods = (utcOffset) => [{ utcOffset, start: 0, earlierSleepStarts: [] }];

export const appendClockPeriod = (periods, period) => {
    if (periods.at(-1).utcOffset === period.utcOffset) {
        return periods;
    }
    const oldestIndex = periods.findLastIndex(({ start }) => start < period.start - RETENTION_MS);
    return [...periods.slice(Math.max(oldestIndex, 0)), period];
};

/** A slot that began before a clock change keeps its first offset, also in a repeated hour. */
export const findSlotPeriod = (periods, wallTime) =>
    periods.find(
        (period, index) => toTimestamp(wallTime, period) < (periods[index + 1]?.start ?? Infinity),
    );

/** In a repeated hour, a sleep record is new unless it was read before the clock change. */
export const findSleepPeriods = (periods, startWallTime, endWallTime) => {
    const startIndex = periods.findLastIndex(
        (period, index) =>
            index === 0 ||
            (toTimestamp(startWallTime, period) >= period.start &&
                !period.earlierSleepStarts.includes(startWallTime)),
    );
    return {
        startPeriod: periods[startIndex],
        endPeriod: findSlotPeriod(periods.slice(startIndex), endWallTime),
    };
};
